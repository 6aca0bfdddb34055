import type { ReactNode } from 'react';

/** The system's date or time control, small enough to sit at the end of a row. */
export interface DateFieldProps {
  mode: 'date' | 'time';
  /** Read by screen readers. */
  label: string;
  value: Date;
  /** Gives `value` with only this field's part changed. */
  onChange(value: Date): void;
  /** Draws the value where the system offers only a dialog, as Android does. */
  renderButton(openDialog: () => void): ReactNode;
}
