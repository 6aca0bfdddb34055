import fc from 'fast-check';
import { aTask } from '../../test/a-task';
import type { Task } from './task';
import { matchedLine, searchOver, searchWords } from './task-search';

/** The line that a search shows, with its match in brackets. Null if the task isn't found. */
function shown(task: Task, query: string) {
  const words = searchWords(query);
  if (searchOver([task])(words).length === 0) return null;
  const { before, match, after } = matchedLine(task, words)!;
  return `${before}[${match}]${after}`;
}

it.each([
  ['Pickup code 774 120', '7741', 'Pickup code [774 1]20'],
  ['Pickup code 774-120', '774120', 'Pickup code [774-120]'],
  ['Pickup code 774120', '774 120', 'Pickup code [774120]'],
  ['Pickup code 774\u00a0120', '120', 'Pickup code 774\u00a0[120]'],
  ['Reference NW-20481', 'nw204', 'Reference [NW-204]81'],
  ['Total 1.249,90 €', '1249.90', 'Total [1.249,90] €'],
  ['Call (415) 555-0132', '4155550132', 'Call ([415) 555-0132]'],
  ['Meet at CAFÉ Müller', 'cafe muller', 'Meet at [CAFÉ Müller]'],
  ['Meet at cafe\u0301 Nero', 'CAFÉ', 'Meet at [cafe\u0301] Nero'],
  ['Hauptstraße 5, Łódź', 'strasse', 'Haupt[straße] 5, Łódź'],
  ['İSTANBUL ılık', 'istanbul ilik', '[İSTANBUL ılık]'],
  ['ΟΔΟΣ Ερμού', 'οδοσ', '[ΟΔΟΣ] Ερμού'],
  ['取件码 ８８１２', '8812', '取件码 [８８１２]'],
  ['Don’t forget 🎂 (a+b)*', "don't", '[Don’t] forget 🎂 (a+b)*'],
  ['Don’t forget 🎂 (a+b)*', '🎂', 'Don’t forget [🎂] (a+b)*'],
  ['Don’t forget 🎂 (a+b)*', 'a+b)*', 'Don’t forget 🎂 ([a+b)*]'],
  ['Seat 774\n120 minutes', '7741', null],
  ['Pickup code', 'pickup parcel', null],
])('in %j, %j shows %j', (ocrText, query, line) => {
  expect(shown(aTask({ title: 'Task', ocrText }), query)).toBe(line);
});

it('looks in the title, the note and the text, and shows the line with most of the words', () => {
  const task = aTask({
    title: 'Water bill',
    note: 'Ask Sam\nPay by card',
    ocrText: 'Pay the bill',
  });
  expect(shown(task, 'water')).toBe('[Water] bill');
  expect(shown(task, 'card')).toBe('Pay by [card]');
  expect(shown(task, 'bill pay')).toBe('Pay the [bill]');
  expect(shown(task, 'sam water')).toBe('[Water] bill');
  expect(matchedLine(task, ['water'])?.isTitle).toBe(true);
  expect(matchedLine(task, ['card'])?.isTitle).toBe(false);
});

it('starts a long line shortly before its match', () => {
  const task = aTask({ note: `${'and so on '.repeat(150)}the key is under the mat` });
  expect(shown(task, 'key')).toBe('…on and so on the [key] is under the mat');
});

it('follows an edit', () => {
  const task = aTask({ title: 'Old' });
  expect(shown(task, 'old')).toBe('[Old]');
  expect(shown({ ...task, title: 'New' }, 'old')).toBeNull();
});

it('lists every task for a query with no words', () => {
  expect(searchOver([aTask()])(searchWords(' .- '))).toHaveLength(1);
  expect(matchedLine(aTask(), [])).toBeNull();
});

it('finds any text by any piece of it, and marks a piece of that text', () => {
  const text = fc.string({
    unit: fc.oneof(fc.string({ unit: 'grapheme', maxLength: 1 }), fc.constantFrom(...'12 -.a\n')),
  });
  fc.assert(
    fc.property(text, text, text, (head, piece, tail) => {
      const words = searchWords(piece);
      fc.pre(words.length > 0);
      const task = aTask({ title: '', note: head + piece + tail });
      expect(searchOver([task])(words)).toEqual([task]);
      const { match } = matchedLine(task, words)!;
      expect(match).not.toBe('');
      expect(task.note).toContain(match);
    }),
  );
});

it('finds the same tasks whatever was typed before', () => {
  const text = fc.string({ unit: fc.constantFrom(...'ab1 '), maxLength: 5 });
  fc.assert(
    fc.property(fc.array(text), fc.array(text), (notes, queries) => {
      const tasks = notes.map(note => aTask({ title: '', note, ocrText: null }));
      const search = searchOver(tasks);
      for (const words of queries.map(searchWords)) {
        expect(search(words)).toEqual(searchOver(tasks)(words));
      }
    }),
  );
});
