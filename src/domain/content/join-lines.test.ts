import { joinLines } from './join-lines';

test('strips that share nothing keep every line', () => {
  expect(joinLines(['Hello', 'OK'], [], ['OK', 'Bye'])).toEqual(['Hello', 'OK', 'OK', 'Bye']);
});

test('lines in the overlap are kept once, in whatever order they were read', () => {
  const joined = joinLines(
    ['Rent', 'Total', '$84.20'],
    ['Total', '$84.20'],
    ['$84.20', 'Total', 'Pay'],
  );
  expect(joined).toEqual(['Rent', 'Total', '$84.20', 'Pay']);
});

test('a line that the picture repeats around the overlap stays repeated', () => {
  expect(joinLines(['OK', 'OK'], ['OK'], ['OK', 'OK'])).toEqual(['OK', 'OK', 'OK']);
});

test('two readings of a line may differ by a letter', () => {
  const line = 'Collect it from the locker';
  expect(joinLines([line], [line], ['Collect it from the Iocker', 'Thanks'])).toEqual([
    line,
    'Thanks',
  ]);
});

test('lines that differ in a digit are both kept', () => {
  const [first, second] = ['Invoice number 20481', 'Invoice number 20482'];
  expect(joinLines([first], [first], [second])).toEqual([first, second]);
});
