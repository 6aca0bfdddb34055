/** The slices folder in the app's documents. Its files go by name, as iOS moves the folder. */
export interface SliceFolder {
  /** For showing or reading a file. The file need not exist. */
  uriOf(name: string): string;
  /** Moves a temporary file in. Rejects an empty one. */
  keep(temporaryUri: string, name: string): Promise<void>;
  names(): Promise<string[]>;
  /** False for a missing file, and for an empty one, which a power cut just after a save can leave. */
  hasBytes(name: string): boolean;
  /** A file that is already gone is no error. */
  remove(name: string): Promise<void>;
  removeAll(): Promise<void>;
}

export interface FileWriter {
  uri: string;
  write(bytes: Uint8Array): void;
  close(): Promise<void>;
}

export interface FileReader {
  size: number;
  /** Gives fewer bytes at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): void;
}

export interface Files {
  slices: SliceFolder;
  /** Reads a slice, or a temporary or picked file, whole. */
  read(uri: string): Promise<Uint8Array<ArrayBuffer>>;
  /** The same in pieces, for a file too large for memory. */
  openReader(uri: string): Promise<FileReader>;
  /** Starts a temporary file, replacing any of that name. */
  createTemporary(name: string): Promise<FileWriter>;
  /** Deletes a temporary or picked file. Never rejects: a sweep gets what is left. */
  discard(temporaryUri: string): Promise<void>;
  /** Deletes every temporary file: rendered images, picked copies and exports. */
  sweepTemporary(): Promise<void>;
}
