import type { Chrono, ParsedComponents, ParsedResult } from 'chrono-node';

import { respell } from './date-spelling';
import type { Span } from './detail';
import { englishDates, MAY_NAME_DAY } from './english-dates';
import { englishChrono, localChrono } from './libraries';
import type { Locale } from './locale';
import { matchesOf, rankBy, upTo, withoutOverlaps, WORD } from './text';

/** A day that chrono-node read, before any judgement of whether it matters. */
export interface Mention extends Span {
  text: string;
  first: ParsedComponents;
  /** The end of a range. */
  last?: ParsedComponents;
}

// chrono-node's time grows faster than the text does, so it gets short pieces.
const PIECE =
  /\S[^\n]{0,239}(?=\n|$)|\S[^\n]{120,239}[a-z]{4}[.!?](?= )|\S[^\n]{0,239}(?= )|\S{1,240}/;
const NUMERIC_DATE = /\d\/\d|\d[.-]\d\d?[.-]\d/;
// "Moved from Monday to Friday" is no range.
const MOVED_FROM = /\b(?:moved|rescheduled|changed|postponed) from $/i;
const RELATIVE = 'result/relativeDate';
/** Past this many it is a timetable, and reading on only costs time. */
const MAX_MENTIONS = 100;

/** Days in English and in the phone's language, in reading order. */
export function findMentions(text: string, takenAt: Date, locale: Locale): Mention[] {
  const mentions: Mention[] = [];
  for (const piece of matchesOf(respell(text, takenAt, locale), PIECE)) {
    const inPiece = readingsOf(piece.text, takenAt, locale).map((reading): Mention => {
      const offset = piece.start + reading.index;
      const start = offset + Math.max(0, reading.text.search(/[^\s,(]/));
      const end = offset + reading.text.replace(/[\s,)]+$/, '').length;
      const span = { start, end, text: text.slice(start, end) };
      return reading.end && MOVED_FROM.test(upTo(text, start, 20))
        ? { ...span, first: reading.end }
        : { ...span, first: reading.start, last: reading.end ?? undefined };
    });
    if (mentions.push(...withoutOverlaps(inPiece)) >= MAX_MENTIONS) break;
  }
  return joinWeekdays(text, mentions);
}

/** Every parser's readings, the most trusted first. */
function readingsOf(text: string, takenAt: Date, { language, dayFirst }: Locale): ParsedResult[] {
  const read = (parser?: Chrono) => (parser?.parse(text, takenAt) ?? []).filter(namesDay);
  const english = MAY_NAME_DAY.test(text) ? read(englishDates()) : [];
  // The region orders 05/06, whatever the language. The British parser can't read "May 12".
  const byRegion = dayFirst && NUMERIC_DATE.test(text) ? read(englishChrono().GB) : english;
  const local = WORD.test(text) ? read(localChrono(language)) : [];
  const longestFirst = rankBy([...english, ...local], reading => reading.text.length);
  return [
    ...byRegion.filter(reading => NUMERIC_DATE.test(reading.text)),
    ...rankBy(longestFirst, reading => Number(reading.start.isCertain('day'))),
  ];
}

function namesDay({ start, end, text }: ParsedResult): boolean {
  const years = [start.get('year'), (end ?? start).get('year')];
  if (!years.every(year => year && year >= 1900 && year <= 2200)) return false;
  if (/\bthis (morning|afternoon|evening)/i.test(text)) return true;
  return start.isCertain('day') || start.isCertain('weekday') || start.tags().has(RELATIVE);
}

export function isWeekdayOnly({ first }: Mention): boolean {
  return first.isCertain('weekday') && !first.isCertain('day');
}

/** "12 May", but not "today 9:12" or "in 3 days". */
export function isNumbered({ text, first }: Mention): boolean {
  return /\d/.test(text.replace(/\d\d?[:.]\d\d(?!\.)/, '')) && !first.tags().has(RELATIVE);
}

/** "Saturday" above "15 May" is that day, not the coming Saturday as well. */
function joinWeekdays(text: string, mentions: Mention[]): Mention[] {
  const joined: Mention[] = [];
  for (const mention of mentions) {
    const previous = joined[joined.length - 1];
    const isAdjacent = previous && /^\W{0,4}$/.test(text.slice(previous.end, mention.start));
    const day = isAdjacent && (dayNamedBy(previous, mention) ?? dayNamedBy(mention, previous));
    if (day) {
      const span = { start: previous.start, end: mention.end };
      joined[joined.length - 1] = { ...day, ...span, text: text.slice(span.start, span.end) };
    } else joined.push(mention);
  }
  return joined;
}

function dayNamedBy(weekday: Mention, day: Mention): Mention | undefined {
  if (!isWeekdayOnly(weekday) || weekday.first.isCertain('hour') || isWeekdayOnly(day))
    return undefined;
  const headsDay = weekday.start < day.start && isNumbered(day);
  return headsDay || day.first.date().getDay() === weekday.first.get('weekday') ? day : undefined;
}
