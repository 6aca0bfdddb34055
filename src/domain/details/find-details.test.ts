import fc from 'fast-check';

import { localTimeSchema } from '../local-time';
import { findDetails, suggestDue } from './index';

const takenAt = new Date(2026, 9, 7, 10, 20);
const find = (text, locale = 'en-US') => findDetails(text, { takenAt, locale });
const found = (text, locale) => find(text, locale).map(({ kind, value }) => `${kind} ${value}`);

describe('amounts', () => {
  test.each([
    ['You owe $1,310.75.', '1310.75', '$1,310.75'],
    ['Summe 2.480,10 €', '2480.10', '2.480,10 €'],
    ['Total 3\u202f210,00\u00a0€', '3210.00', '3 210,00 €'],
    ['Fee Rs.2,45,000.50', '245000.50', 'Rs.2,45,000.50'],
    ["CHF 2'150.00", '2150.00', "CHF 2'150.00"],
    ['€ 1.200,-', '1200', '€ 1.200'],
    ['Table 4 € 31,50', '31.50', '€ 31,50'],
    ['it was 20 quid', '20', '20 quid'],
    ['Fare R120.00', '120.00', 'R120.00'],
    ['Total: $ 18. 60', '18.60', '$ 18. 60'],
    ['Amount due\n412.80', '412.80', '412.80'],
    ['Shirt $25 100% cotton', '25', '$25'],
    ['Diesel $3.459', '3.459', '$3.459'],
    ['$30.00 paid of $30', '30.00', '$30.00'],
  ])('%j is %s', (text, value, written) => {
    expect(find(text)).toMatchObject([{ kind: 'amount', value, text: written }]);
  });

  test('the total comes first', () => {
    expect(found('Tax $2.00\nLamp $25.00\nTotal\n$27.00')).toEqual([
      'amount 27.00',
      'amount 25.00',
      'amount 2.00',
    ]);
  });

  test("every region's way of writing a sum gives the same value", () => {
    const region = fc.constantFrom('en-US', 'en-IN', 'de-DE', 'de-CH', 'fr-FR', 'nl-NL', 'pt-BR');
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 1e9 }), region, (cents, locale) => {
        const written = (cents / 100).toLocaleString(locale, {
          style: 'currency',
          currency: 'EUR',
        });
        expect(found(written, locale)).toEqual([`amount ${(cents / 100).toFixed(2)}`]);
      }),
    );
  });
});

describe('codes', () => {
  test.each([
    ['906114 is your Fernbank security code', '906114', 'Security code'],
    ['Your OTP for the Fernbank app is 5530.', '5530', 'OTP'],
    ['Use 771920 to sign in', '771920', 'Code'],
    ['G-583920 is your Fernbank verification code', '583920', 'Verification code'],
    ['Take 20% off your order with SPRING20', 'SPRING20', 'Code'],
    ['Show this at the counter: 7F3K9Q', '7F3K9Q', 'Code'],
    ['Quote RX-20931 when you call', 'RX-20931', 'Reference'],
    ['lockbox combo is 0419', '0419', 'Lockbox combo'],
    ['SSID Lighthouse\nKey: b8Kq2-mmz91', 'b8Kq2-mmz91', 'Key'],
    ['PICKUP CODE\n310 442', '310442', 'Pickup code'],
    ['Your code\nKeep it to yourself\n5 0 1 9 2 2', '501922', 'Code'],
    ['gate code is 1066#', '1066#', 'Gate code'],
    ['booking reference: k4m9zt', 'k4m9zt', 'Booking reference'],
    ['Confirmation # QRVBNA', 'QRVBNA', 'Confirmation'],
    ['USE CODE AUTUMN AT CHECKOUT', 'AUTUMN', 'Code'],
    ['Invoice no. 2026/118', '2026/118', 'Invoice no'],
    ['Reference FB-\n77120', 'FB-77120', 'Reference'],
    ['Student ID 20418877', '20418877', 'Student ID'],
    ['Order number 4155550132', '4155550132', 'Order number'],
    ['Kundennummer 7710 2284', '77102284', 'Kundennummer'],
    ['Code de retrait 440192', '440192', 'Code de retrait'],
    ['Numéro de contrat : 88 4410 27', '88441027', 'Numéro de contrat'],
    ['RR482019375DE', 'RR482019375DE', 'Tracking number'],
    ['BE68 5390 0754 7034 25', 'BE68539007547034', 'IBAN'],
    ['gb82 west 1234 5698\n7654 32', 'gb82west12345698765432', 'IBAN'],
    ['wifi password is Otter4$12.io', 'Otter4$12.io', 'WiFi password'],
    ['Network\nAttic\nPassword\nmarmalade', 'marmalade', 'Password'],
    ['WLAN-Schlüssel\n8120 5531 9047 2268', '8120553190472268', 'Wlan-schlüssel'],
    ['side gate code is #7305', '#7305', 'Gate code'],
    ['the alarm is 6140', '6140', 'Alarm'],
    ['code for the shed 6140', '6140', 'Code'],
    ['Type this code to log in\n\n604 118', '604118', 'Code'],
    ['Your Fernbank sign-in code is 604\n118. Keep it safe.', '604118', 'Sign-in code'],
    ['604118 is your Fernbank code\nkQ7xPa2LmZ9', '604118', 'Code'],
    ['Enter HARVEST at checkout', 'HARVEST', 'Code'],
    ['booking reference: zkwrtb', 'zkwrtb', 'Booking reference'],
    ['Ваш код: 7305', '7305', 'Код'],
    ['確認コード：６０４１', '6041', 'コード'],
    ['Send it to meera.n@okicici', 'meera.n@okicici', 'UPI ID'],
    ['Voucher code 7KQ2 M9XP 4RTB', '7KQ2M9XP4RTB', 'Voucher code'],
    ['Here you go 7KQ2-M9XP-4RTB enjoy', '7KQ2-M9XP-4RTB', 'Reference'],
    ['Allotment number: 30518', '30518', 'Allotment number'],
    ['Gym card\n6 0412 88305', '6041288305', 'Gym card'],
    ['Expediente: 7K3QX9', '7K3QX9', 'Expediente'],
    ['Steuernummer 21/815/08150', '21/815/08150', 'Steuernummer'],
    ['We have closed FB-77120 for you', 'FB-77120', 'Reference'],
  ])('%j has %s', (text, value, label) => {
    expect(find(text)).toMatchObject([{ kind: 'code', value, label }]);
  });

  test('one to type in comes before a reference', () => {
    expect(found('Order 77120\nLocker code 5512')).toEqual(['code 5512', 'code 77120']);
  });
});

test.each([
  ['en-US', 'Dana 503.555.0177', '+15035550177'],
  ['en-US', '(503) 555-0177 ext. 12', '+15035550177,12'],
  ['en-US', 'Office +44 (0)20 7946 0321', '+442079460321'],
  ['en-US', 'Tel: 0113 496 0771', '01134960771'],
  ['en-GB', '0113 496 0771 24 hours a day', '+441134960771'],
  ['en-GB', 'give them a call on 0113 496\n0771', '+441134960771'],
  ['en-GB', 'Roofer 07700 900755', '+447700900755'],
  ['en-US', 'We have texted (503)\n555-0177', '+15035550177'],
  ['en-IN', 'Ravi 98860 44120', '+919886044120'],
  ['de-DE', 'Werkstatt 089 / 552 01 40', '+49895520140'],
  ['de-DE', '(503) 555-0177', '5035550177'],
  ['fr-FR', '01.99.00.12.40', '+33199001240'],
])('on a phone in %s, %j dials %s', (locale, text, value) => {
  expect(found(text, locale)).toEqual([`phone ${value}`]);
});

test.each([
  ['92 Larch Avenue, Apt 4\nBoise, ID 83702', '92 Larch Avenue, Apt 4, Boise, ID 83702'],
  ['700 W 12TH ST AUSTIN TX 78701', '700 W 12TH ST AUSTIN TX 78701'],
  ['meet at 6 tanner road if you can', '6 tanner road'],
  ['Flat 3, 18 Quarry Close\nYork\nYO1 7HH', 'Flat 3, 18 Quarry Close, York, YO1 7HH'],
  ['4 The Green, Bath BA1 2LP', '4 The Green, Bath BA1 2LP'],
  ['2/15 Banksia Pde, Manly NSW 2095', '2/15 Banksia Pde, Manly NSW 2095'],
  ['45 King St E, Hamilton, ON L8N 1A9', '45 King St E, Hamilton, ON L8N 1A9'],
  ['C-12, Sector 9, Noida 201301', 'C-12, Sector 9, Noida 201301'],
  ['Wir sind im Amselweg 3b, 50667 Köln', 'Amselweg 3b, 50667 Köln'],
  ['GartenstraBe 8', 'GartenstraBe 8'],
  ['Unter den Eichen 5\n12203 Berlin', 'Unter den Eichen 5, 12203 Berlin'],
  ['au 14 rue du Moulin pour les clés', '14 rue du Moulin'],
  ['Calle del Prado, 21, 28014 Madrid', 'Calle del Prado, 21, 28014 Madrid'],
  ['Kerkstraat 40, 3581 RD Utrecht', 'Kerkstraat 40, 3581 RD Utrecht'],
  ['Collect at 6 Castle Rise, York YO1 7HH', '6 Castle Rise, York YO1 7HH'],
  ['we live at 63 heron way', '63 heron way'],
  ['come to 8 quarry close', '8 quarry close'],
  ['Old Forge, Tanner Lane, York YO1 7HH', 'Tanner Lane, York YO1 7HH'],
  ['One Harbor Plaza, Boise, ID 83702', 'One Harbor Plaza, Boise, ID 83702'],
  ['9h avec Dr Roux\n3 rue Vauban, 69006 Lyon', '3 rue Vauban, 69006 Lyon'],
  ['Via dei Mille 7, Torino', 'Via dei Mille 7, Torino'],
])('%j has the address %s', (text, address) => {
  expect(found(text)).toEqual([`address ${address}`]);
});

test.each([
  '',
  'Balance $0.00',
  'They raised $12M, then $2 billion',
  '0.49 €/kWh',
  '£2) Ada Byron',
  'Postcode 2041',
  'Error code 50012',
  'The dress code is BLACK TIE',
  'Enter the 6-digit code',
  'Order 1000 flyers',
  'Account XX4410',
  'Password: required',
  'Guest Wi-Fi, no password necessary',
  'what is the wifi password again',
  'Forgot your password?',
  'a 15 minute walk, 3 doors down the road',
  'Day 3\n10482 Steps',
  'Promo code\nAPPLY',
  'Sitzplatz 61',
  '17 18 19 20 21 22 23',
  '70 68 75 71 69',
  '10.0.113.254',
  'Open notes.md and scan.pdf',
  'All done.It works',
  'down to 2 either way',
  'Best score: 4471902',
  'Network: FERN204118',
  'Dose: 250MG',
  'Seasons 2023 2024 2025',
  'ISBN 978-1-23-456789-7',
])('%j has no details', text => {
  expect(find(text)).toEqual([]);
  expect(find(text, 'de-DE')).toEqual([]);
});

test('details come in order of use, each once', () => {
  const text = `Call 503-555-0177 or see fernbank.com/pay
92 Larch Avenue
Reference FB-77120, due 19 October
$61.40
Quote reference FB-77120`;
  expect(found(text)).toEqual([
    'amount 61.40',
    'code FB-77120',
    'date 2026-10-19',
    'address 92 Larch Avenue',
    'link https://fernbank.com/pay',
    'phone +15035550177',
  ]);
});

test('a price list is cut short, and keeps its total', () => {
  const prices = Array.from({ length: 30 }, (_, index) => `Item $${index + 1}`);
  const amounts = found([...prices, 'Total $465'].join('\n'));
  expect(amounts).toHaveLength(6);
  expect(amounts[0]).toBe('amount 465');
});

const LANGUAGES = 'ar de es fi fr id it ja ko nl pt ru sv uk vi zh'.split(' ');
const ODD_TAGS = [
  '',
  'C',
  'und',
  'en_GB',
  'es-419',
  'zh-Hant-TW',
  'xx-ZZ',
  'constructor',
  'en-US-u-hc-h23',
];

test.each([...LANGUAGES, ...ODD_TAGS])('English works on a phone set to %j', locale => {
  expect(found('Pay $5 by 19 October, or call +1 503 555 0177', locale)).toEqual([
    'amount 5',
    'date 2026-10-19',
    'phone +15035550177',
  ]);
});

test('any jumble gives well-formed details', () => {
  const piece = fc.constantFrom(
    ...'due|code|May|31|2026|at|7|pm|Friday|$|€|1,5|.|/|-|:|\n| | | |+44|Road|a.com|@|\ud83d'.split(
      '|',
    ),
  );
  const jumble = fc.oneof(
    fc.string({ unit: piece, maxLength: 40, size: 'max' }),
    fc.string({ unit: 'binary' }),
  );
  fc.assert(
    fc.property(jumble, fc.constantFrom('en-US', 'en-GB', ...LANGUAGES), (text, locale) => {
      const details = find(text, locale);
      const valuesOf = kind =>
        details.filter(detail => detail.kind === kind).map(detail => detail.value);
      valuesOf('amount').forEach(value => expect(value).toMatch(/^\d+(\.\d+)?$/));
      valuesOf('date').forEach(value => localTimeSchema.parse(value));
      expect(suggestDue(text, { takenAt, locale }) ?? valuesOf('date')[0]).toBe(
        valuesOf('date')[0],
      );
    }),
  );
});

test.each(['due in 99999999999 days', 'due in 9000 years'])(
  '%j is no day that a task could have',
  text => {
    expect(find(text)).toEqual([]);
  },
);

test.each([
  '7',
  '.',
  'a',
  '1-',
  'code: ',
  '3 Oct ',
  'twee dagen ',
  'half an hour ',
  'http://a.com/-\n',
])('a code is still found after 10,000 characters of %j', filler => {
  const text = `${filler.repeat(10_000).slice(0, 10_000)} end.\nYour PIN is 4417`;
  expect(found(text, 'nl-NL')).toContain('code 4417');
});
