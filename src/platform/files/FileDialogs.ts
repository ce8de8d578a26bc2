export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Reads the file as UTF-8. */
  readText(): Promise<string>;
}

/** The system's own dialogs for saving and opening a document. */
export interface FileDialogs {
  /** Returns false if the user cancels. */
  saveTextFile(fileName: string, text: string): Promise<boolean>;
  /** Returns null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
