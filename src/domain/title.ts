import type { Task } from './task';
import { cutText } from './text';

const DEFAULT_TITLE_LIMIT = 60;
/** Status-bar text starts above this share of the screen's width, on the tallest bars too. */
const STATUS_BAR_DEPTH = 0.08;
/** Recognizers give the clock, carrier, signal and battery as up to this many lines. */
const STATUS_BAR_LINES = 5;

const CLOCK = /(^|\s)([01]?\d|2[0-3])[:.][0-5]\d(\s?[ap]\.?m\.?)?(?=\s|$)/gi;
const INDICATOR = /\d{1,3}\s?%|\b([345]G|LTE|VoLTE|Wi-?Fi|VPN|SOS|No Service|No SIM|Carrier)\b/gi;
/** What icons are read as: a stray character or two, a battery level, or signal bars ("ull"). */
const ICON = /^(.{0,2}|100|[aiul1t]{1,3}l)$/i;

function isStatusBarLine(line: string): boolean {
  const withoutClock = line.replace(CLOCK, ' ');
  const rest = withoutClock.replace(INDICATOR, ' ');
  const words = rest.split(/\s+/).filter(word => !ICON.test(word.replace(/[^\p{L}\d$€£]/gu, '')));
  if (withoutClock === line) return words.length === 0;
  // Beside a clock and an indicator, a word or two is the carrier's name.
  return rest === withoutClock ? words.every(word => word.length <= 3) : words.length <= 2;
}

/** The first line of a slice's text, or null if it has none worth the name. */
export function titleFromText(
  lines: readonly string[],
  { sliceTop, sliceWidth }: Pick<Task, 'sliceTop' | 'sliceWidth'>,
): string | null {
  const barLines = sliceTop < sliceWidth * STATUS_BAR_DEPTH ? STATUS_BAR_LINES : 0;
  const first = lines.find((line, index) => index >= barLines || !isStatusBarLine(line));
  return first === undefined ? null : cutText(first, DEFAULT_TITLE_LIMIT).trim();
}

export function fallbackTitle(formattedDate: string): string {
  return `Screenshot task ${formattedDate}`;
}
