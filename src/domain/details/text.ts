import type { Span } from './detail';

/** For character classes. `\b` and `\w` take é and ß for punctuation. */
export const UPPER = 'A-ZÀ-ÖØ-Þ';
export const LETTER = `${UPPER}a-zß-öø-ž`;

/** Fills what one rule has claimed, so that no later rule reads it or reads across it. */
export const CLAIMED = '¤';

/** No rule looks further than this from a value, which keeps long texts quick. */
const REACH = 100;

/** A list of patterns, set apart by white space, as one group. In a pattern, `~` is a gap between words. */
export function anyOf(list: string): string {
  return `(?:${list.trim().split(/\s+/).join('|').replace(/~/g, '[\\s-]')})`;
}

/** `anyOf`, as whole words. */
export function words(list: string): string {
  return `(?<![${LETTER}])${anyOf(list)}(?![${LETTER}])`;
}

/** A template tag for a regular expression that ignores case. Line breaks and their indent are layout. */
export function pattern(source: TemplateStringsArray, ...parts: string[]): RegExp {
  return new RegExp(String.raw(source, ...parts).replace(/\n */g, ''), 'i');
}

export type Match = Span & { groups: (string | undefined)[]; text: string };

const globalTwins = new WeakMap<RegExp, RegExp>();

/** The same expression with flag g. Hermes compiles on each `new RegExp`, so it is made once. */
export function everywhere(regex: RegExp): RegExp {
  const twin = globalTwins.get(regex) ?? new RegExp(regex.source, `${regex.flags}g`);
  globalTwins.set(regex, twin);
  return twin;
}

export function matchesOf(text: string, regex: RegExp): Match[] {
  const twin = everywhere(regex);
  const matches: Match[] = [];
  for (let match = twin.exec(text); match; match = twin.exec(text)) {
    matches.push({
      start: match.index,
      end: twin.lastIndex,
      text: match[0],
      groups: match.slice(1),
    });
  }
  return matches;
}

/** Plain spaces, hyphens, apostrophes and full-width forms, at the same offsets. */
export function tidy(text: string): string {
  return text
    .replace(/[^\S\n ]|[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, ' ')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\uff01-\uff5e]/g, wide => String.fromCharCode(wide.charCodeAt(0) - 0xfee0))
    .replace(/’/g, "'");
}

export function claim(text: string, spans: Span[]): string {
  return spans.reduce(
    (rest, { start, end }) => rest.slice(0, start) + CLAIMED.repeat(end - start) + rest.slice(end),
    text,
  );
}

/** Of spans that overlap, keeps the one listed first. The result is in reading order. */
export function withoutOverlaps<T extends Span>(spans: T[]): T[] {
  const taken = new Uint8Array(spans.reduce((length, { end }) => Math.max(length, end), 0));
  const kept: T[] = [];
  for (const span of spans) {
    if (taken.subarray(span.start, span.end).includes(1)) continue;
    taken.fill(1, span.start, span.end);
    kept.push(span);
  }
  return kept.sort((a, b) => a.start - b.start);
}

/** The `length` characters that end at `end`. */
export function upTo(text: string, end: number, length: number): string {
  return text.slice(Math.max(0, end - length), end);
}

export function oneLine(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

export function linesOf(text: string): string[] {
  return text.split('\n').map(oneLine).filter(Boolean);
}

export interface Surroundings {
  /** On the same line. */
  before: string;
  after: string;
  above: string;
  below: string;
  /** What introduces the value: the words before it, or else the line above. */
  lead: string;
  /** Whether no other word shares its line. */
  isAlone: boolean;
}

export const WORD = pattern`[${LETTER}]{2}|[\u0370-\u1fff\u3040-\ud7af]`;

export function around(text: string, { start, end }: Span): Surroundings {
  const [before = '', above = ''] = text
    .slice(Math.max(0, start - REACH), start)
    .split('\n')
    .reverse();
  const [after = '', below = ''] = text.slice(end, end + REACH).split('\n');
  const opensLine = !WORD.test(before);
  const lead = opensLine ? `${above} ${before}` : before;
  return { before, after, above, below, lead, isAlone: opensLine && !WORD.test(after) };
}

/** Highest first; equals stay in order. */
export function rankBy<T>(items: T[], score: (item: T) => number): T[] {
  return items
    .map(item => ({ item, score: score(item) }))
    .sort((a, b) => b.score - a.score)
    .map(({ item }) => item);
}
