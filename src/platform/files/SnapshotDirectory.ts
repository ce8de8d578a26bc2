/** A directory in the app's private storage. */
export interface SnapshotDirectory {
  /** Lists complete files only. */
  listFileNames(): Promise<string[]>;
  readTextFile(fileName: string): Promise<string>;
  /** Atomic: the file appears complete or not at all. */
  writeTextFile(fileName: string, text: string): Promise<void>;
  deleteFile(fileName: string): Promise<void>;
}
