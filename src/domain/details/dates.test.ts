import dayjs from 'dayjs';
import fc from 'fast-check';

import { findDetails, suggestDue } from './index';

// A Wednesday.
const takenAt = new Date(2026, 9, 7, 10, 20);
const due = (text, locale = 'en-US') => suggestDue(text, { takenAt, locale });

describe('the day', () => {
  test.each([
    ['Gas bill due 19 October', '2026-10-19'],
    ['RENEW BY OCT 22ND', '2026-10-22'],
    ['Expiry\n2026-11-30', '2026-11-30'],
    ['Premium payable 16-Oct-26', '2026-10-16'],
    ['Due 16/0ct/2026', '2026-10-16'],
    ['Bring the ladder tomorrow', '2026-10-08'],
    ['Essay in by Monday', '2026-10-12'],
    ['send it by fri', '2026-10-09'],
    ['Saturday\n24 October', '2026-10-24'],
    ['NOV\n14\nCraft fair', '2026-11-14'],
    ['we can keep it until 21\nOctober', '2026-10-21'],
    ['Rent is due on the 1st', '2026-11-01'],
    ['Quiz is Thursday 22nd', '2026-10-22'],
    ['Lunch next week on Friday', '2026-10-16'],
    ['Ring the vet this afternoon', '2026-10-07'],
    ['Slides by end of week please', '2026-10-09'],
    ['Need it by EOD', '2026-10-07'],
    ['Trial: 4 days left', '2026-10-11'],
    ['Appeal within 28 days', '2026-11-04'],
    ['Held for 5 days', '2026-10-12'],
    ['Renews in 2 months', '2026-12-07'],
    ['Dec 5, 2026 Winter Fair', '2026-12-05'],
    ['DEC 5, 2026 AT THE HALL', '2026-12-05'],
    ['Market Oct 17 Castle Square', '2026-10-17'],
    ['Market 17 Oct Castle Street', '2026-10-17'],
    ['Book fair Nov 3-6', '2026-11-03'],
    ['Pass valid Oct 1 - Oct 20', '2026-10-20'],
    ['Ski trip 6 February', '2027-02-06'],
    ['Wedding on 15 May', '2027-05-15'],
    ['Table 12\nOct 14', '2026-10-14'],
    ['Tasting 15 Oct 12 guests', '2026-10-15'],
    ['Tasting Oct 15, 12 guests', '2026-10-15'],
    ['Ends Oct 15 25% off', '2026-10-15'],
    ['Open evening 15 October', '2026-10-15'],
    ['On sale now through Oct 18', '2026-10-18'],
    ['Quiz night Friday', '2026-10-09'],
    ['Reply within 3 working days', '2026-10-12'],
    ['bins out 2moro', '2026-10-08'],
    ['the forms have to be back Tue 20\nOctober', '2026-10-20'],
    ['we can do the handover the day after\ntomorrow', '2026-10-09'],
  ])('%j is %s', (text, expected) => expect(due(text)).toBe(expected));

  test.each([
    ['en-US', 'Pay by 11/12/2026', '2026-11-12'],
    ['en-AU', 'Pay by 11/12/2026', '2026-12-11'],
    ['es-US', 'Vence el 11/12/2026', '2026-11-12'],
    ['en-US', 'Pay by 23/11/2026', '2026-11-23'],
    ['en-GB', 'Ends Nov 12', '2026-11-12'],
    ['de-DE', 'Abholen bis 14.10.', '2026-10-14'],
    ['de-DE', 'Gültig bis 1.12.26', '2026-12-01'],
    ['de-DE', 'Zahlbar innerhalb von 10 Tagen', '2026-10-17'],
    ['de-DE', 'Di., 20.10.2026\n08:15 Uhr', '2026-10-20T08:15'],
    ['de-DE', '15. Oktober 14 Uhr', '2026-10-15T14:00'],
    ['es-ES', 'Llega pasado mañana', '2026-10-09'],
    ['de-DE', 'Renews on October 30', '2026-10-30'],
    ['fr-FR', 'Visite vendredi 9 octobre à 17h30', '2026-10-09T17:30'],
    ['es-ES', 'Nos vemos mañana a las 18:00', '2026-10-08T18:00'],
    ['nl-NL', 'Monteur komt 13 oktober tussen 08:00 en 12:00', '2026-10-13T08:00'],
    ['it-IT', 'Concerto 17 ottobre ore 21', '2026-10-17T21:00'],
    ['pt-BR', 'Reunião amanhã às 14h', '2026-10-08T14:00'],
    ['sv-SE', 'Möte 15 oktober kl. 13.30', '2026-10-15T13:30'],
    ['ja-JP', '2026年10月20日まで', '2026-10-20'],
  ])('on a phone in %s, %j is %s', (locale, text, expected) =>
    expect(due(text, locale)).toBe(expected),
  );

  test('is the same in any spelling and letter case', () => {
    const format = fc.constantFrom(
      'D MMMM YYYY',
      'MMM D, YYYY',
      'ddd D MMM',
      'YYYY-MM-DD',
      'DD/MM/YYYY',
      'D.M.YYYY',
      'DD-MMM-YY',
    );
    const letterCase = fc.constantFrom('toUpperCase', 'toLowerCase', 'toString');
    fc.assert(
      fc.property(fc.nat(150), format, letterCase, (days, spelling, toCase) => {
        const day = dayjs(takenAt).add(days, 'day');
        expect(due(`Due ${day.format(spelling)}`[toCase](), 'en-GB')).toBe(
          day.format('YYYY-MM-DD'),
        );
      }),
    );
  });
});

describe('the time', () => {
  test.each([
    ['Eye test Oct 13 at 4:10 PM', '2026-10-13T16:10'],
    ['Fri 16 Oct · 7:30 PM', '2026-10-16T19:30'],
    ['Open evening\n15 October\n5.45pm', '2026-10-15T17:45'],
    ['Date: Oct 20\nRoom B\nTime: 9:15 AM', '2026-10-20T09:15'],
    ['23 Oct 2026\nBoarding\n06:52', '2026-10-23T06:52'],
    ['6:30 PM\nOctober 21', '2026-10-21T18:30'],
    ['Brunch Oct 11 · 11-2pm', '2026-10-11T11:00'],
    ['Come over tomorrow at 6', '2026-10-08T18:00'],
    ['Nov. 3rd, 11 a.m.', '2026-11-03T11:00'],
    ['Fair Oct 17, 10-2pm', '2026-10-17T10:00'],
    ["Tea Friday 4 o'clock", '2026-10-09T16:00'],
    ['Plant sale Sat 10-2', '2026-10-10T10:00'],
    ['Ring me at 4 tomorrow', '2026-10-08T16:00'],
    ['Sweep comes between 1 and 3 on Friday', '2026-10-09T13:00'],
    ['Picnic on Sunday! We meet at 11.', '2026-10-11T11:00'],
    ['Fri 16 Oct\n07:48 York', '2026-10-16T07:48'],
    ['The ferry leaves on Oct 16 at 5:40\nAM', '2026-10-16T05:40'],
    ['Today 8:05 AM\nPhone the garage at 4pm', '2026-10-07T16:00'],
    ['Flight tomorrow at 6', '2026-10-08T06:00'],
    ['Drinks Friday at 9', '2026-10-09T21:00'],
    ['Phone the garage at 4pm', '2026-10-07T16:00'],
    ['Webinar Oct 14, 11pm PST', '2026-10-14T23:00'],
    ['Entries close Friday midnight', '2026-10-09'],
    ['can you feed the cat tomorrow?\n10:15', '2026-10-08'],
    ['see you tomorrow 10:12', '2026-10-08'],
    ['10:15\nDue 19 October', '2026-10-19'],
  ])('%j is %s', (text, expected) => expect(due(text)).toBe(expected));
});

describe('among several dates', () => {
  test.each([
    ['Issued 6 Oct 2026\nDue 27 Oct 2026', '2026-10-27'],
    ['Invoice date Due date\nOct 1, 2026 Oct 31, 2026', '2026-10-31'],
    ['Issued Due\nOct 1 Oct 31', '2026-10-31'],
    ['Issued Due\n1 Oct 2026 31 Oct 2026', '2026-10-31'],
    ['Due date Invoice date\n10/31/2026 10/01/2026', '2026-10-31'],
    ['Entries open Oct 12\nDeadline: Nov 2', '2026-11-02'],
    ['Your visit on 9 Oct has been moved to 16 Oct', '2026-10-16'],
    ['Today 8:05 AM\nSaturday suits me', '2026-10-10'],
    ['10:20\nWednesday, October 7\nAda\nbring the tent tomorrow', '2026-10-08'],
    ['Class moved from Thursday to Saturday 9am', '2026-10-10T09:00'],
    ["I can't make Friday, is Monday at 3 ok?", '2026-10-12T15:00'],
    ['Issued 1 Oct 2026\nPay within 14 days', '2026-10-15'],
    ['Invoice date Oct 2\nTerms: Net 30', '2026-11-01'],
    ['Delivery Friday by end of day', '2026-10-09'],
    ['Yesterday 21:07\nReturn the drill by Sunday', '2026-10-11'],
  ])('%j gives %s', (text, expected) => expect(due(text)).toBe(expected));

  test('the others are listed after the due one', () => {
    const details = findDetails('Issued 6 Oct\nDue 27 Oct', { takenAt, locale: 'en-GB' });
    expect(details.map(detail => detail.value)).toEqual(['2026-10-27', '2026-10-06']);
  });
});

test.each([
  ['Payment due 18 September', '2026-09-18'],
  ['Was due 3 days ago', '2026-10-04'],
  ['6 days overdue', '2026-10-01'],
  ['Overdue since 2 May', '2026-05-02'],
  ['Due date\nMar 3, 2024', '2024-03-03'],
])('an overdue bill stays overdue: %j', (text, expected) => expect(due(text)).toBe(expected));

test.each([
  '10:20\nLTE 64%',
  'Today 8:47 AM\nthanks!',
  'Monday 19:43\nhaha',
  'May 29, 6:16 PM\nhello',
  'last seen at 11:05',
  'Today Games Apps Arcade',
  'MON TUE WED THU FRI SAT SUN',
  'Shop now',
  'Subscribe today',
  'Today I want to talk about bees',
  '7 min read',
  'Posted 2 days ago',
  'Simmer for 20 minutes',
  'Stir in 2/3 cup of oats',
  'Open Mon-Sat 8am-6pm',
  'Here for 24/7',
  'Closed · Opens 9 AM Thu',
  'Opening hours\nThursday 8am-6pm\nFriday 8am-4pm',
  'Open until 8 PM',
  'The Saturday Paper',
  'it was so windy today',
  'Happy Friday!',
  'I sat in the sun',
  'We met last Thursday',
  'Shipped October 2',
  'Version 3.11.26',
  'Mastercard 5100\nExp 11/28',
  'This code expires in 10 minutes',
  'Meet me on the 3rd floor',
  '(8 Nov 12, 2010 11:57 AM',
])('%j has no due date', text => expect(due(text)).toBeNull());

test.each([
  ['de-DE', 'Guten Morgen, das war so nett'],
  ['es-ES', 'Corro por la mañana'],
  ['sv-SE', 'Payment due on receipt'],
  ['de-DE', 'The best camera in a phone'],
  ['nl-NL', 'Dat is zo leuk'],
])('on a phone in %s, %j has no due date', (locale, text) => expect(due(text, locale)).toBeNull());

describe('a list of conversations', () => {
  test.each([
    'Priya Nair Tue\nYou: On my way\nOwen Marsh Mar 9\nThanks again!',
    'Priya Nair 8:14 AM\nOk\nshop2291 Jun 2\nYou:Stop',
    'Priya Nair\n8:14 AM >\nOk\nDad\nYesterday >\nGood luck\nOwen Marsh\nMar 9 >\nThanks again!',
    'Priya Nair Jun 2\nOk\nDad May 20\nGood luck\nOwen Marsh May 3\nThanks again!',
  ])('%j has no due date', text => expect(due(text)).toBeNull());

  test.each([
    'Priya Nair Tue\nYou: Dinner Oct 20\nOwen Marsh Mar 9\nThanks again!',
    'Dad Yesterday\nThe party is on Oct 20\nPriya Nair Mon\nOk\nOwen Marsh Mar 9\nThanks!',
    'Leeds Oct 20\nTown Hall\nYork Oct 22\nBarbican\nHull Oct 25\nCity Hall',
    'Yesterday\nAny plans?\n18:02\nConcert Oct 20\nCome along\n18:04',
    'Concert Oct 20\nPrinted Oct 5\nOrdered Oct 1',
    'You: Which day?\nOct 20',
  ])('%j keeps its plan', text => expect(due(text)).toBe('2026-10-20'));
});

test.each([
  ['Vet tomorrow at half past 3', '2026-10-08T15:30'],
  ['Friday, quarter past ten', '2026-10-09T10:15'],
  ['Dinner at a quarter to 8 on Friday', '2026-10-09T19:45'],
  ['Be there by quarter to one', '2026-10-07T12:45'],
  ['Sales rose last quarter to 5 million', null],
])('the spoken time in %j is %s', (text, time) => expect(due(text)).toBe(time));
