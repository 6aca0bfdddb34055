import fc from 'fast-check';
import { countOf, cutText } from './text';

test('a cut keeps as many whole characters as fit', () => {
  const character = fc.constantFrom('a', ' ', 'e\u0301', '😀', '👍🏽', '👨‍👩‍👧', '🇳🇱', '1️⃣');
  fc.assert(
    fc.property(fc.array(character), fc.nat(30), (characters, limit) => {
      const prefixes = characters.map((_, index) => characters.slice(0, index + 1).join(''));
      const longest = prefixes.findLast(prefix => prefix.length <= limit) ?? '';
      expect(cutText(characters.join(''), limit)).toBe(longest);
    }),
  );
});

test('only one of a thing is singular', () => {
  expect([0, 1, 2].map(count => countOf(count, 'task'))).toEqual(['0 tasks', '1 task', '2 tasks']);
});
