import { findDetails } from './index';

const find = text => findDetails(text, { takenAt: new Date(2026, 9, 7, 10, 20), locale: 'en-US' });
const values = text => find(text).map(detail => detail.value);

test.each(['10:18 &3 ¥» O4 852%', '10:18 © 3 ¥', '10:18\n3 ¥\nLTE\n52%'])(
  'the status bar %j gives no detail',
  bar => expect(values(`${bar}\nTotal $12.00`)).toEqual(['12.00']),
);

test.each([
  ['18:00 $5 50%', ['5']],
  ['18:00 20 €', ['20']],
  ['249 kr\n-20%', ['249']],
  ['18:00 Tue Oct 20\n50%', ['2026-10-20T18:00']],
  ['at 7:30 ok', ['2026-10-07T19:30']],
  ['Friday 18:00 50%', ['2026-10-09T18:00']],
  ['7:30 PM\nOct 20', ['2026-10-20T19:30']],
])('%j is no status bar', (text, expected) => expect(values(text)).toEqual(expected));
