// An in-memory media directory.
import type { FileStore } from '../../src/ports/FileStore';

export class FakeFileStore implements FileStore {
  readonly fileNames = new Set<string>();
  readonly shareCopyNames = new Set<string>();
  containerPath = '/containers/first';
  isDiskFull = false;

  async prepareDirectories(): Promise<void> {}

  getPath(fileName: string): string {
    return `${this.containerPath}/media/${fileName}`;
  }

  getUri(fileName: string): string {
    return `file://${this.getPath(fileName)}`;
  }

  /** Creates the file at `path`, as a recording camera does. A full disk creates nothing. */
  writeFile(path: string): void {
    if (!this.isDiskFull) this.fileNames.add(path.slice(path.lastIndexOf('/') + 1));
  }

  async importFile(_sourcePath: string, fileName: string): Promise<void> {
    this.assertFreeSpace();
    this.fileNames.add(fileName);
  }

  async hasContent(fileName: string): Promise<boolean> {
    return this.fileNames.has(fileName);
  }

  async getFreeSpaceBytes(): Promise<number> {
    return this.isDiskFull ? 0 : 8e9;
  }

  async createShareCopy(fileName: string): Promise<string> {
    this.assertFreeSpace();
    this.shareCopyNames.add(fileName);
    return `file://${this.containerPath}/cache/${fileName}`;
  }

  async deleteShareCopies(): Promise<void> {
    this.shareCopyNames.clear();
  }

  async deleteFile(fileName: string): Promise<void> {
    this.fileNames.delete(fileName);
    this.shareCopyNames.delete(fileName);
  }

  async deleteAllFiles(): Promise<void> {
    this.fileNames.clear();
    this.shareCopyNames.clear();
  }

  private assertFreeSpace(): void {
    if (this.isDiskFull) throw new Error('No space left on the fake disk.');
  }
}
