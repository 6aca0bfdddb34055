import fc from 'fast-check';
import { limitEdit, shorten } from './text-edit';

it.each([
  ['an edit that fits', 'abc', 'abXc', 'abXc'],
  ['a paste at the end', 'abc', 'abcdefgh', 'abcdef'],
  ['a paste in the middle', 'abcd', 'abWXYZcd', 'abWXcd'],
  ['typing at the start of a full field', 'abcdef', 'Xabcdef', 'abcdef'],
  ['a doubled letter in a full field', 'aaabbb', 'aaaabbb', 'aaabbb'],
  ['a paste over everything', 'abcdef', 'UVWXYZ12', 'UVWXYZ'],
  ['an emoji with room for half of it', 'abcde', 'abcde😀', 'abcde'],
  ['a family with room for one of them', 'ab', 'a👩‍👩‍👧b', 'ab'],
  ['a skin tone with no room', 'abcd👍', 'abcd👍🏽', 'abcd👍'],
])('holds %s to six characters', (_, before, after, kept) => {
  expect(limitEdit(before, after, 6)).toBe(kept);
});

it('keeps all that was there around a paste, and whole characters of the paste', () => {
  const old = fc.string({ unit: fc.constantFrom('a', 'e\u0301', '🙂'), maxLength: 5 });
  const pasted = fc.array(fc.constantFrom('x', '😀', '👩‍👩‍👧', '🇳🇴'), { maxLength: 20 });
  fc.assert(
    fc.property(old, pasted, old, (head, paste, tail) => {
      const fits = [...paste];
      while ((head + fits.join('') + tail).length > 20) fits.pop();
      expect(limitEdit(head + tail, head + paste.join('') + tail, 20)).toBe(
        head + fits.join('') + tail,
      );
    }),
  );
});

it('shortens only what is too long', () => {
  expect(shorten('Pay the bill', 12)).toBe('Pay the bill');
  expect(shorten('Pay the 😀 bill', 9)).toBe('Pay the…');
});
