export type Bytes = Uint8Array<ArrayBuffer>;

/**
 * The app's own files. Paths are relative, because iOS moves the directory on an update. Writes
 * create missing directories, and throw if the disk is full.
 */
export interface FileStore {
  hasFile(path: string): boolean;
  /** Returns the names of a directory's files, or none if it does not exist. */
  listFiles(directory: string): string[];
  readBytes(path: string): Promise<Bytes>;
  /** Never leaves a partial file at path. */
  writeBytes(path: string, bytes: Uint8Array): void;
  appendBytes(path: string, bytes: Uint8Array): void;
  /** Does nothing if the file does not exist. */
  deleteFile(path: string): void;
  deleteDirectory(directory: string): void;
}
