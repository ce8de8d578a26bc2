import {
  errorCodes,
  isErrorWithCode,
  pick,
  releaseSecureAccess,
  saveDocuments,
} from '@react-native-documents/picker';
import { Dirs, FileSystem } from 'react-native-file-access';
import { logRejection } from '../../utils/errors';
import type { FileDialogs } from './FileDialogs';

export const deviceFileDialogs: FileDialogs = {
  async saveTextFile(fileName, text) {
    // Both dialogs export an existing file.
    const temporaryPath = `${Dirs.CacheDir}/${fileName}`;
    try {
      await FileSystem.writeFile(temporaryPath, text);
      const documents = await saveDocuments({
        sourceUris: [encodeURI(`file://${temporaryPath}`)],
        fileName,
        mimeType: 'application/json',
        copy: true,
      }).catch(ignoreCancellation);
      if (documents?.[0].error) {
        throw new Error(`Saving ${fileName} failed: ${documents[0].error}`);
      }
      return documents !== null;
    } finally {
      await logRejection('Deleting the temporary file', FileSystem.unlink(temporaryPath));
    }
  },

  async pickFile() {
    // `open` gives access to the original, whereas `import` first copies it, whatever its size.
    // There is no type filter, because Android providers disagree on the MIME type of JSON.
    const documents = await pick({ mode: 'open' }).catch(ignoreCancellation);
    if (documents === null) {
      return null;
    }
    const [{ uri, name, size, error }] = documents;
    if (size == null) {
      throw new Error(`The size of the picked file is unknown: ${error ?? 'no metadata'}`);
    }
    return {
      name: name ?? '',
      sizeBytes: size,
      readText: () => FileSystem.readFile(uri).finally(() => releaseSecureAccess([uri])),
    };
  },
};

function ignoreCancellation(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}
