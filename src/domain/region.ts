export interface Region {
  /** The phone's language with its region, such as 'en-GB'. */
  locale: string;
  /** Null leaves the choice to the locale. */
  uses24HourClock: boolean | null;
}

/** A plain decimal as the region's payment forms take it. In many, a point groups thousands. */
export function withDecimalMark(decimal: string, { locale }: Pick<Region, 'locale'>): string {
  return (0.5).toLocaleString(locale).includes(',') ? decimal.replace('.', ',') : decimal;
}
