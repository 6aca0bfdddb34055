import { causeOf } from './failure';

test.each([
  'write failed: ENOSPC (No space left on device)',
  'database or disk is full (code 13 SQLITE_FULL)',
  'You can’t save the file “a.jpg” because the volume “User” is out of space.',
  'Error Domain=NSCocoaErrorDomain Code=640 "Nicht genügend Platz"',
])('a full disk is put plainly: %s', message => {
  expect(causeOf(new Error(message))).toBe('Your phone is out of storage space.');
});

test('any other cause is passed on as a sentence', () => {
  expect(causeOf(new Error('The image is closed'))).toBe('The image is closed.');
});
