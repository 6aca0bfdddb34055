export interface Region {
  /** The phone's language with its region, such as 'en-GB'. */
  locale: string;
  /** Null leaves the choice to the locale. */
  uses24HourClock: boolean | null;
}
