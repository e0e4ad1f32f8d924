// Media files in the app's private directory, addressed by file name.

export interface FileStore {
  /** Creates the media directory, and excludes it and the stored records from backups. */
  prepareDirectories(): Promise<void>;
  /** The absolute path with no scheme, for the camera to record into. */
  getPath(fileName: string): string;
  /** The URI for displaying the file. */
  getUri(fileName: string): string;
  /** Moves the temporary file at `sourcePath` into the media directory. */
  importFile(sourcePath: string, fileName: string): Promise<void>;
  /** True when the file exists and is not empty. */
  hasContent(fileName: string): Promise<boolean>;
  getFreeSpaceBytes(): Promise<number>;
  /** Copies the file to where other apps can read it, and returns the copy's URI. */
  createShareCopy(fileName: string): Promise<string>;
  deleteShareCopies(): Promise<void>;
  /** Deletes the file and its share copy. A missing file is not an error. */
  deleteFile(fileName: string): Promise<void>;
  /** Deletes every media file and share copy. */
  deleteAllFiles(): Promise<void>;
}
