import { withDecimalMark } from './region';

test.each([
  ['en-US', '3971.63'],
  ['de-DE', '3971,63'],
  ['de-CH', '3971.63'],
])('an amount is copied in %s as %s', (locale, copied) => {
  expect(withDecimalMark('3971.63', { locale })).toBe(copied);
});
