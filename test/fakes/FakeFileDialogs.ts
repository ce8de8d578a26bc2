import type { FileDialogs, PickedFile } from '../../src/platform/files/FileDialogs';

export class FakeFileDialogs implements FileDialogs {
  readonly savedFiles: { fileName: string; text: string }[] = [];
  isSaveCancelled = false;
  /** What the user picks next. Null cancels the dialog. */
  pickedFile: PickedFile | null = null;

  async saveTextFile(fileName: string, text: string): Promise<boolean> {
    if (!this.isSaveCancelled) {
      this.savedFiles.push({ fileName, text });
    }
    return !this.isSaveCancelled;
  }

  async pickFile(): Promise<PickedFile | null> {
    return this.pickedFile;
  }
}
