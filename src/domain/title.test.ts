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
  [['Verizon', '9:41 AM', '100%']],
  [['.ill Vodafone UK 4G', '17:05', '38 %']],
  [['17:05', 'T-Mobile', '5G', '38%']],
  [['No Service', '9:41 AM']],
  [['9:41 AM Tue Jan 9', '100%']],
  [['615']],
  [['1148 @ \\ Fil']],
  [['10:15 QLTEAN']],
  [['10:15 PLUELR']],
  [['4:26 © A Fill']],
  [['¥4dl 20:47']],
  [['13:09 &2 4GA4 1']],
  [['Telco @ LTE4 B85%']],
])('the status bar %j is no title when the band covers it', bar => {
  expect(titleFromText([...bar, 'Your order'], fromTop)).toBe('Your order');
  expect(titleFromText(bar, fromTop)).toBeNull();
  expect(titleFromText([...bar, 'Your order'], fromMiddle)).toBe(bar[0]);
});

test.each([
  'Dentist at 9:41',
  'Meeting at 10:30',
  'Gym @ 7:30',
  '10:30 YOGA',
  '10:30 Call',
  '09:15 BA117',
  '8:00 - 9:00',
  'Invoice 837',
  '837 Elm St',
  '2027',
  '$84.20',
  '$5',
  '774120',
  'Pay',
  '会议',
  '50% off shoes',
  '5G plan 50% off',
])('%s is a title even at the very top', line =>
  expect(titleFromText([line, 'Next line'], fromTop)).toBe(line),
);

test.each(['Guest Wi-Fi', 'Save 50%', '10:30', '837'])('%s is a title under the clock', line =>
  expect(titleFromText(['9:41', line, 'Next line'], fromTop)).toBe(line),
);
