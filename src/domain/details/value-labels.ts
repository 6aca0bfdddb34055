import type { Found } from './detail';
import { anyOf, around, CLAIMED, LETTER, pattern, UPPER, upTo, words } from './text';

const NAMES_AMOUNT = pattern`${words(`
  (?:sub-?)?total amount balance due payable paid payment fees? charges? tax(?:es)? vat gst tip
  shipping delivery postage discount savings deposit refund credit price fare rent premium interest
  to~pay [a-zäöü]*(?:betrag|summe|gebühr|preis|kosten) gesamt mwst versand montant ttc tva importe
  iva [a-z]*(?:totaal|bedrag) btw importo totale valor
`)}$`;
const NAMES_DATE = pattern`${words(`
  date due deadline issued ordered placed paid shipped delivered delivery arriv(?:al|es|ing)
  depart(?:ure|s) return check~?(?:in|out) pick~?up drop~?off starts? ends? expir(?:y|es|ation)
  renew(?:al|s) payment appointment (?:due|pay|return|collect|rsvp)~by valid~(?:from|until|thru|to)
  [a-zäöü]*datum fällig anreise abreise [ée]chéance fecha vencimi?ento scadenza
`)}$`;

const SHORT_NAME = pattern`^(?=.{3,28}$)[${LETTER}][${LETTER}/-]+(?: [${LETTER}&/-]+){0,2}$`;
const SENTENCE_WORD = pattern`${words(`
  i you he she it we they me us him them my your his her our their the an? this that is are was
  were be been has have had will not please only just now for of at with about but if so
`)}`;
// "VAT (20%):", "Issued on"
const AFTER_NAME = pattern`(?: \(?[\d.,]{1,5} ?%\)?| ${anyOf('on am')})?[ .:=-]*$`;
const STARTS_WITH_CAPITAL = new RegExp(`^[${UPPER}]`);
const NOTHING_BUT_A_TIME = pattern`^[ ,·>›(-]*(?:(?:[a-z]{2,6} )?\d\d?(?::\d\d| ?[ap]m)[\d:apm )-]*)?$`;

// Each line is a letter: L for a label, V for a value, and * for the value in question.
const COLUMNS_READ_APART = /LL\*V/;
const LABELS_BELOW_VALUES = /(?:^|-)(?:VL)+\*L(?:VL)*(?!V)/;

/**
 * Gives amounts, or dates, the labels that clearly belong to them: "Late fee", "Check-out".
 * In `text`, every detail is claimed.
 */
export function withLabels<T extends Found>(text: string, values: T[]): T[] {
  const starts = new Set(values.map(value => value.start));
  const readings = values.map(value => ({ value, ...readLabel(text, value, starts) }));
  // One "Guitar $20" may be a remark, and several are a list.
  const isList = readings.filter(({ name }) => name).length > 1;
  return readings.map(({ value, name, isItem }) =>
    name && (isList || !isItem) ? { ...value, label: asShown(name) } : value,
  );
}

function readLabel(
  text: string,
  value: Found,
  starts: Set<number>,
): { name?: string; isItem?: boolean } {
  const { before, after, above } = around(text, value);
  const written = (before || above).split(/[·•|] /).pop() ?? '';
  const name = nameIn(written);
  if (!name) return {};
  const isKnown = (value.kind === 'amount' ? NAMES_AMOUNT : NAMES_DATE).test(name);
  const endsLine = NOTHING_BUT_A_TIME.test(after);
  // In "Anna: tomorrow" the colon follows a speaker.
  const isField = endsLine && /: ?$/.test(written) && /\d/.test(value.text);

  if (before === '') {
    const headsSeveral = starts.has(value.end + after.length + 1);
    const isPair = endsLine && written === above && (isKnown || isField) && !headsSeveral;
    return isPair && !pairsOtherwise(text, value) ? { name } : {};
  }
  if (isKnown || isField) return { name };
  const isItem = value.kind === 'amount' && endsLine && STARTS_WITH_CAPITAL.test(name);
  return isItem ? { name, isItem } : {};
}

function nameIn(written: string): string {
  const name = written.replace(AFTER_NAME, '');
  return SHORT_NAME.test(name) && !SENTENCE_WORD.test(name) ? name : '';
}

/** Whether the lines around a value show that the label above it is another value's. */
function pairsOtherwise(text: string, { start, end }: Found): boolean {
  const above = upTo(text, start, 200).split('\n').slice(0, -1);
  const below = text
    .slice(end, end + 200)
    .split('\n')
    .slice(1);
  const layout = [...above.map(kindOfLine), '*', ...below.map(kindOfLine)].join('');
  return COLUMNS_READ_APART.test(layout) || LABELS_BELOW_VALUES.test(layout);
}

function kindOfLine(line: string): string {
  if (line.startsWith(CLAIMED)) return 'V';
  const name = nameIn(line);
  return NAMES_AMOUNT.test(name) || NAMES_DATE.test(name) ? 'L' : '-';
}

/** "LATE FEE" and "late fee" are both "Late fee". Mixed case may be a name, and stays. */
function asShown(name: string): string {
  const plain = name === name.toUpperCase() ? name.toLowerCase() : name;
  return plain.replace(/\b(?:vat|[cs]?gst|hst|tva|ttc|iva|btw|rsvp)\b|^./g, part =>
    part.toUpperCase(),
  );
}
