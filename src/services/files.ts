/**
 * The app's private file system. Paths are absolute and have no `file://`
 * scheme. iOS moves both directories when the app is updated, so persist only
 * names relative to them.
 */
export interface Files {
  /** Kept until the app deletes it. */
  documentDirectory: string;
  /** The system may empty it when storage is low. */
  cacheDirectory: string;
  hasFile(path: string): Promise<boolean>;
  getByteCount(path: string): Promise<number>;
  readFile(path: string): Promise<Uint8Array>;
  /** The range must be non-empty and lie within the file. */
  readRange(
    path: string,
    offset: number,
    byteCount: number,
  ): Promise<Uint8Array>;
  /** Returns a range as a body for `fetch`. It is valid until the next call. */
  createRangeBody(
    path: string,
    offset: number,
    byteCount: number,
  ): Promise<object>;
  /** Creates or replaces the file, and creates its directory. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Overwrites or extends an existing file. `offset` is at most its size. */
  writeRange(path: string, offset: number, bytes: Uint8Array): Promise<void>;
  /** Creates the destination's directory and replaces the destination. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file or a directory tree. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
}
