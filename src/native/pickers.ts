/** A temporary copy, which the caller discards. */
export interface PickedFile {
  uri: string;
  name: string;
}

export interface PickedImage {
  /** A temporary copy, which the caller discards. */
  uri: string;
  /** 0 when the picker doesn't know. */
  width: number;
  height: number;
}

/** The system's pickers, which need no permission. Null means that the user cancelled. */
export interface Pickers {
  pickImage(): Promise<PickedImage | null>;
  pickFile(): Promise<PickedFile | null>;
}
