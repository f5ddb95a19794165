/**
 * A file inside the app's sandbox. It is relative, because iOS moves the sandbox on each update.
 * The system may delete `cache` files while the app is not running.
 */
export interface FileLocation {
  directory: 'documents' | 'cache';
  path: string;
}

export interface FileReader {
  /** Returns the next bytes, at most `byteCount`, and an empty array at the end of the file. */
  read(byteCount: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FileWriter {
  /** Appends `text` as UTF-8. */
  write(text: string): Promise<void>;
  close(): Promise<void>;
}

/** Operations that write a file create its parent directories and replace an existing file. */
export interface FileStore {
  /** Returns the file system path that native libraries open. It is valid for this launch only. */
  getAbsolutePath(location: FileLocation): string;
  /** Returns the size in bytes, or null when the file does not exist. */
  getSize(location: FileLocation): Promise<number | null>;
  getFreeByteCount(): Promise<number>;
  readBytes(location: FileLocation): Promise<Uint8Array>;
  writeText(location: FileLocation, text: string): Promise<void>;
  openReader(location: FileLocation): Promise<FileReader>;
  openWriter(location: FileLocation): Promise<FileWriter>;
  copy(source: FileLocation, destination: FileLocation): Promise<void>;
  move(source: FileLocation, destination: FileLocation): Promise<void>;
  /** Deletes a file, or a directory with its contents. A missing one is not an error. */
  delete(location: FileLocation): Promise<void>;
  copySampleDatabase(destination: FileLocation): Promise<void>;
}
