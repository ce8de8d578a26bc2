import type { SnapshotDirectory } from '../../src/platform/files/SnapshotDirectory';

export class FakeSnapshotDirectory implements SnapshotDirectory {
  readonly files = new Map<string, string>();

  async listFileNames(): Promise<string[]> {
    return [...this.files.keys()];
  }

  async readTextFile(fileName: string): Promise<string> {
    const text = this.files.get(fileName);
    if (text === undefined) {
      throw new Error(`No such file: ${fileName}`);
    }
    return text;
  }

  async writeTextFile(fileName: string, text: string): Promise<void> {
    this.files.set(fileName, text);
  }

  async deleteFile(fileName: string): Promise<void> {
    this.files.delete(fileName);
  }
}
