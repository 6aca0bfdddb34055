export interface TextRecognizer {
  /** The image file's lines, trimmed and without blanks. */
  recognize(uri: string): Promise<string[]>;
}

export interface Summarizer {
  summarize(text: string): Promise<string>;
}
