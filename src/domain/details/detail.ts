export type DetailKind = 'date' | 'amount' | 'code' | 'link' | 'email' | 'phone' | 'address';

export interface Detail {
  kind: DetailKind;
  /** What is copied or opened: a LocalTime, a plain decimal, a whole URL, a number to dial. */
  value: string;
  /** As written, on one line. */
  text: string;
  /** What the text calls it: "Reference", "Pickup code", "Late fee". */
  label?: string;
}

export interface DetailContext {
  /** "Tomorrow" counts from here. */
  takenAt: Date;
  /** The phone's language tag, such as 'en-GB'. */
  locale: string;
}

export interface Span {
  start: number;
  end: number;
}

/** A detail and where it stands in the text. */
export type Found = Detail & Span;
