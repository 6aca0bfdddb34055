import fc from 'fast-check';
import { withChanges } from './sorted-list';

const ascending = (one, other) => one - other;

test('few changes or many give what a full sort would', () => {
  const item = fc.tuple(fc.integer(), fc.constantFrom('stays', 'leaves', 'arrives'));
  const items = fc.uniqueArray(item, { selector: ([value]) => value, maxLength: 60, size: 'max' });

  fc.assert(
    fc.property(items, all => {
      const that = (...fates) =>
        all.filter(([, fate]) => fates.includes(fate)).map(([value]) => value);
      const before = Object.freeze(that('stays', 'leaves').sort(ascending));
      expect(withChanges(before, that('leaves'), that('arrives'), ascending)).toEqual(
        that('stays', 'arrives').sort(ascending),
      );
    }),
  );
});
