import type { LocalTime } from '../local-time';
import type { FoundDate } from './dates';
import type { Detail, DetailContext } from './detail';
import { scan } from './find-details';
import { withoutStatusBar } from './status-bar';
import { LETTER, linesOf, matchesOf, oneLine, pattern, rankBy, tidy } from './text';

const MAX_PARTS = 3;
const MAX_LINES = 20;
const MAX_LINE_LENGTH = 120;
/** A line with this many words says enough, so the first such line wins. */
const ENOUGH_WORDS = 4;
const WORD = pattern`[${LETTER}\u0370-\u1fff']{2,}|[\u3040-\ud7af]`;
const STAMP = /^(\S+ )?\d\d?:\d\d( ?[ap]m)?$/i;

interface GistOptions {
  title: string;
  /** Is given a day with no time. */
  formatDay(time: LocalTime): string;
  dueIsSet: boolean;
}

/** One line that tells what the title and the due date leave out: "$84.20 · due 12 May · NW-20481". */
export function gistOf(text: string, context: DetailContext, options: GistOptions): string {
  const { amounts, codes, addresses, links, phones, due } = scan(text, context);
  const news = ([best]: Detail[]) => (best && !says(options.title, best.text) ? best.text : '');

  const code = news(codes);
  const parts = [news(amounts), due ? when(due, options) : '', code, news(addresses)].filter(
    Boolean,
  );
  // On its own, "774120" could be anything.
  if (code && parts.length === 1) return `${codes[0]?.label} ${code}`;
  if (parts.length < 2) parts.push(news(phones) || news(links));
  return parts.filter(Boolean).slice(0, MAX_PARTS).join(' · ') || tellingLine(text, options.title);
}

function when(
  { value, text, clock, role }: FoundDate,
  { title, formatDay, dueIsSet }: GistOptions,
): string {
  const time = /\D/.test(clock) && !says(title, clock) ? clock : '';
  // "Tomorrow" in a title is out of date a day later, so only a numbered day counts as said.
  const dayOfMonth = String(Number(value.slice(8, 10)));
  if (dueIsSet || (says(title, text) && text.includes(dayOfMonth))) return time;
  const day = [formatDay(value.slice(0, 10)), time].filter(Boolean).join(', ');
  return role === 'due' || role === 'limit' ? `due ${day}` : day;
}

function tellingLine(text: string, title: string): string {
  const lines = withoutStatusBar(linesOf(text));
  // A long first line is cut short in the title.
  const titleLine = lines.findIndex(
    line => title !== '' && line.startsWith(oneLine(title).replace(/…$/, '')),
  );
  const candidates = lines
    .slice(titleLine + 1, titleLine + 1 + MAX_LINES)
    .map(line => line.slice(0, MAX_LINE_LENGTH))
    .filter(line => tellingWords(line) > 0 && !STAMP.test(line) && !says(title, line));
  return rankBy(candidates, tellingWords)[0] ?? '';
}

/** None for what a recognizer makes of icons and photos: "Ii ! FoR TT iil i". */
function tellingWords(line: string): number {
  const words = matchesOf(line, WORD).map(word => word.text);
  const isMostlyWords = words.join('').length >= 0.7 * line.replace(/[\s\d]/g, '').length;
  const hasLongWord = words.some(word => /.{4}|[\u3040-\ud7af]/.test(word));
  return isMostlyWords && hasLongWord ? Math.min(ENOUGH_WORDS, words.length) : 0;
}

function says(title: string, words: string): boolean {
  return oneLine(tidy(title)).toLowerCase().includes(tidy(words).toLowerCase());
}
