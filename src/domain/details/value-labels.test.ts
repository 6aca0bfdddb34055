import { findDetails } from './index';

const find = text => findDetails(text, { takenAt: new Date(2026, 9, 7, 10, 20), locale: 'en-US' });
const labels = text =>
  Object.fromEntries(find(text).flatMap(({ text, label }) => (label ? [[text, label]] : [])));

test.each([
  [
    'Subtotal $40.00\nLate fee: $6.00\nTotal $46.00',
    { '$40.00': 'Subtotal', '$6.00': 'Late fee', '$46.00': 'Total' },
  ],
  ['Subtotal\n$40.00\nVAT (20%)\n$8.00', { '$40.00': 'Subtotal', '$8.00': 'VAT' }],
  ['AMOUNT DUE .... $9.10', { '$9.10': 'Amount due' }],
  ['Flat white $4.50\nBagel $3.00', { '$4.50': 'Flat white', '$3.00': 'Bagel' }],
  ['Rechnungsbetrag 12,50 €', { '12,50 €': 'Rechnungsbetrag' }],
  [
    'Check-in\nOct 20\nCheck-out\nOct 23 (until 11:00)',
    { 'Oct 20': 'Check-in', 'Oct 23': 'Check-out' },
  ],
  ['Issued on Oct 1 · Pay by Oct 20', { 'Oct 1': 'Issued', 'Oct 20': 'Pay by' }],
  ['Dress rehearsal: Oct 20', { 'Oct 20': 'Dress rehearsal' }],
  ['$61.40\nDue date\nOct 20', { 'Oct 20': 'Due date' }],
])('%j is labelled %j', (text, expected) => expect(labels(text)).toEqual(expected));

test.each([
  ['a sentence', 'Your total is $40.00\nYou paid $6.00\nSee you Oct 20'],
  ['a remark', 'Bring cash $20'],
  ['a speaker', 'Anna: tomorrow\nOwen: $20 should do'],
  ['a sender', 'Owen Marsh\n$20.00'],
  ['two headings on a line', 'Total Balance\n$40.00 $0.00'],
  ['a column of labels', 'Subtotal\nTax\nTotal\n$40.00\n$6.00\n$46.00'],
  ['a column of mixed labels', 'Amount\nDue\n$40.00\nOct 20'],
  ['labels under their values', '$40.00\nBalance\n$6.00\nInterest'],
  ["another kind's label", 'Due date\n$40.00'],
])('no label comes from %s', (_, text) => {
  expect(find(text)).not.toEqual([]);
  expect(labels(text)).toEqual({});
});
