import type { Task } from './task';

const ACCENTS_AND_PUNCTUATION = /[\u0300-\u036f\ufe0f\u2010-\u2015\u2018-\u201f.,:;/'"()-]/g;
const SPACE_IN_NUMBER = /(\d) +(?=\d)/g;
/** Letters that Unicode doesn't split into a plain one and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};
const SPECIAL_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');
/** How much of a long line is kept on either side of its match. */
const LEAD_LENGTH = 20;
const TAIL_LENGTH = 120;

/** Drops what people don't type when they search: case, accents, punctuation, gaps in a number. */
function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_PUNCTUATION, '')
    .replace(SPECIAL_LETTER, letter => PLAIN_LETTERS[letter] ?? letter)
    .replace(SPACE_IN_NUMBER, '$1');
}

const searchedText = (task: Task) => `${task.title}\n${task.note}\n${task.ocrText ?? ''}`;

// A task is replaced when it changes, so an entry can't go stale.
const foldedTexts = new WeakMap<Task, string>();

/** Worked out once per task. Calling it ahead of a search spares the first keystroke the work. */
export function foldedTextOf(task: Task): string {
  let folded = foldedTexts.get(task);
  if (folded === undefined) foldedTexts.set(task, (folded = fold(searchedText(task))));
  return folded;
}

export function searchWords(query: string): string[] {
  return query.split(/\s+/).flatMap(word => fold(word).match(/\S+/g) ?? []);
}

/**
 * Finds the tasks that hold every word, in their title, note or recognized text. One more letter
 * looks only among the last results, and gives the same array if it rules none of them out.
 */
export function searchOver(tasks: readonly Task[]) {
  let last = { words: [] as readonly string[], found: tasks };

  return (words: readonly string[]): readonly Task[] => {
    const narrows = last.words.every(earlier => words.some(word => word.includes(earlier)));
    const among = narrows ? last.found : tasks;
    const found = words
      .filter(word => !narrows || !last.words.includes(word))
      .reduce((left, word) => left.filter(task => foldedTextOf(task).includes(word)), among);
    last = { words, found: found.length === among.length ? among : found };
    return last.found;
  };
}

export interface MatchedLine {
  isTitle: boolean;
  before: string;
  match: string;
  after: string;
}

/** The first line with the most of the words, split around one of them. */
export function matchedLine(task: Task, words: readonly string[]): MatchedLine | null {
  let best = { index: 0, found: [] as string[] };
  for (const [index, line] of foldedTextOf(task).split('\n').entries()) {
    const found = words.filter(word => line.includes(word));
    if (found.length > best.found.length) best = { index, found };
    if (found.length === words.length) break;
  }
  if (best.found.length === 0) return null;

  const line = searchedText(task).split('\n')[best.index] ?? '';
  const folded = fold(line);
  const phrase = fold(best.found.join(' '));
  const sought = folded.includes(phrase) ? phrase : (best.found[0] ?? '');
  const at = folded.indexOf(sought);
  const characters = line.match(/[^][\udc00-\udfff]?[\u0300-\u036f\ufe0f]*/g) ?? [];
  const start = countThatFoldsTo(characters, at + 1) - 1;
  const end = countThatFoldsTo(characters, at + sought.length);
  const lead = characters.slice(Math.max(0, start - LEAD_LENGTH), start).join('');
  return {
    isTitle: best.index === 0,
    before: start > LEAD_LENGTH ? `…${lead.replace(/^\S* /, '')}` : lead,
    match: characters.slice(start, end).join(''),
    after: characters.slice(end, end + TAIL_LENGTH).join(''),
  };
}

/** Finds a place in folded text again in the text as written, by bisection. */
function countThatFoldsTo(characters: readonly string[], foldedLength: number): number {
  let [low, high] = [0, characters.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (fold(characters.slice(0, middle).join('')).trimEnd().length < foldedLength)
      low = middle + 1;
    else high = middle;
  }
  return low;
}
