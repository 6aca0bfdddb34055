import type { Found, Span } from './detail';
import {
  anyOf,
  around,
  LETTER,
  matchesOf,
  pattern,
  rankBy,
  upTo,
  withoutOverlaps,
  words,
  type Match,
  type Surroundings,
} from './text';

const CURRENCY = anyOf(`
  (?:US|CA?|AU?|NZ|HK|MX|R|S)?[$] [€£¥￥₹₩₺₽₪₱₫฿₦₴円元원] USD EUR GBP INR CAD AUD NZD CHF JPY CNY SEK NOK
  DKK PLN CZK HUF BRL MXN ZAR SGD HKD AED SAR MYR IDR THB NGN KES KSh zł Kč руб грн
`);
const CURRENCY_BEFORE = pattern`(?<![${LETTER}])(?:${CURRENCY}|(?:Rs|Rp|kr)\.?|RM(?!\s)) {0,2}$`;
// "R2" and "PHP 8" are no sums.
const ONLY_WITH_CENTS = /\b(?:R|PHP) ?$/;
const CURRENCY_AFTER = pattern`^(?:[,.]-)? ?${anyOf(`
  ${CURRENCY} kr TL euros? dollars? bucks quid rupees reais pesos
`)}(?![${LETTER}\d])`;

// 1 054,30 and 1'200.50; then 1,23,450.00, 1.249,90 and 84.20, also with a stray space in it.
const NUMBER = pattern`(?=\d)(?<![\d/]|\d[.,:])(?:
  (?<![$£₹])\d{1,3}(?:[ ']\d{3}(?!\d)){1,3}(?:[.,]\d\d)?|
  \d+(?:[.,]\d+){0,6}(?:(?:\. | \.)\d\d(?= ?(?:\n|$)))?
)`;
const WHOLE_AND_CENTS = /^(\d+|[1-9]\d{0,2}([.,])(?:\d{2,3}\2)*\d{3})(?:[.,](\d\d?))?$/;
const CENTS = /[.,]\d\d$/;

const TOTAL = words(`
  total amount balance due pay owe payable betrag gesamt[a-z]* rechnungsbetrag summe zahlen
  montant régler payer importe pagar bedrag totaal betalen importo totale valor
`);
const NAMES_TOTAL = pattern`${TOTAL}`;
const ENDS_IN_TOTAL = pattern`${TOTAL}(?: is| of)?[ :]*$`;
const NAMES_PART = pattern`${words(`
  sub~?total tax vat gst mwst tva iva btw shipping delivery fee tip discount saved? was previous
  last min minimum available avl limit
`)}`;
const NOT_A_PRICE = pattern`^(?:[a-z%]|:\d| ?${words('million billion trillion bn mio mrd crore')})`;
const MISREAD_ICON = /(^|\n)[$£€]\d\)$|¥ ?\d\D?$/;
const PER_UNIT = /^ ?\/ ?(kwh|kg|g|l|lb|oz|km|mi|min|gal|100 ?\w+)\b/i;

/** Sums of money, totals first. */
export function findAmounts(text: string, language: string): Found[] {
  const amounts = matchesOf(text, NUMBER).flatMap(number =>
    readingsOf(text, number).flatMap(({ start, end }): Found[] => {
      const written = text.slice(start, end);
      // In English, "$3.459" is a price of fuel and not thousands of dollars.
      const hasMills = language === 'en' && /^[$£] ?\d+\.\d{3}$/.test(written);
      const value = hasMills ? number.text : toDecimal(number.text);
      return value ? [{ kind: 'amount', value, text: written, start, end }] : [];
    }),
  );
  return rankBy(withoutOverlaps(amounts), amount => {
    const label = around(text, amount).lead.split(/\d/).pop() ?? '';
    return NAMES_PART.test(label) ? -1 : Number(NAMES_TOTAL.test(label));
  });
}

/** The number with what marks it as money, the likeliest reading first. */
function readingsOf(text: string, number: Match): Span[] {
  const { start, end } = number;
  const preceding = upTo(text, start, 6);
  const following = text.slice(end, end + 16);
  const hasCents = CENTS.test(number.text);
  const [prefix] =
    CURRENCY_BEFORE.exec(preceding) ?? (hasCents ? ONLY_WITH_CENTS.exec(preceding) : null) ?? [];
  const [suffix = ''] = CURRENCY_AFTER.exec(following) ?? [];
  const rest = following.slice(suffix.length);
  if (end - start > 16 || NOT_A_PRICE.test(rest) || PER_UNIT.test(rest)) return [];
  if (MISREAD_ICON.test(preceding + number.text + following.charAt(0))) return [];

  const readings: Span[] = [];
  if (prefix) readings.push({ start: start - prefix.length, end });
  // In "Table 4 € 27,50" the sign belongs to the second number.
  const signsNext = !hasCents && /^ \d+[.,]\d\d(?![.\d])/.test(rest);
  if (suffix && !signsNext) readings.push({ start, end: end + suffix.length });
  if (hasCents && isBareTotal(number.text, around(text, number))) readings.push(number);
  return readings;
}

/** "Total 84.20" needs no sign, but "Due 12.05" may be a day. */
function isBareTotal(number: string, { lead, after }: Surroundings): boolean {
  const mayBeDay = /^\d\d?\.(0\d|1[0-2])$/.test(number) && /^\W*due\W*$/i.test(lead);
  return !mayBeDay && after.trim() === '' && ENDS_IN_TOTAL.test(lead);
}

/** The last mark is the decimal one unless three digits follow it, so no region is needed. */
function toDecimal(written: string): string | null {
  const [, whole, , cents] = WHOLE_AND_CENTS.exec(written.replace(/[ ']/g, '')) ?? [];
  if (!whole || !/[1-9]/.test(written)) return null;
  return whole.replace(/\D/g, '') + (cents ? `.${cents}` : '');
}
