import { titleFromText } from './title';

const fromTop = { sliceTop: 0, sliceWidth: 1170 };
const fromMiddle = { sliceTop: 900, sliceWidth: 1170 };

test('the first line is the title, cut to 60 characters', () => {
  expect(titleFromText(['Invoice due 12 May', '$84.20'], fromMiddle)).toBe('Invoice due 12 May');
  expect(titleFromText(['x'.repeat(59) + '👍 more'], fromMiddle)).toBe('x'.repeat(59));
  expect(titleFromText([], fromMiddle)).toBeNull();
});

test.each([
  [['9:41']],
  [['9:41', '.ull', '5G', '87']],
  [['12:30 PM', 'LTE', '100%']],
  [['9:41 all = @']],
  [['21.03 © ® 4 WO 64%']],
  [['Verizon 9:41 AM 100%']],
])('the status bar %j is no title when the band covers it', bar => {
  expect(titleFromText([...bar, 'Your order'], fromTop)).toBe('Your order');
  expect(titleFromText(bar, fromTop)).toBeNull();
  expect(titleFromText([...bar, 'Your order'], fromMiddle)).toBe(bar[0]);
});

test.each(['Dentist at 9:41', '$84.20', '774120', 'Pay', '50% off shoes'])(
  '%s is a title even at the very top',
  line => expect(titleFromText([line, 'Next line'], fromTop)).toBe(line),
);
