import { WEEKDAY } from './english-dates';
import type { Locale } from './locale';
import { anyOf, CLAIMED, everywhere, LETTER, pattern, words } from './text';

export const MONTH = `${anyOf(`
  jan ene gen f[eé][bv] m[aä]a?r a[pbv]r ma[yijg] mei ju[nli] giu lug aug ago ao[uû] se[pt]
  o[cktu]t nov d[eéi][cz]
`)}[${LETTER}]{0,7}`;
export const DAY = '\\d\\d?(?:st|nd|rd|th)?';

// A number next to a whole date is not part of it: "(8 Sep 12, 2010", "15 Oct 12 guests".
const NUMBER_BEFORE_MONTH = pattern`\b(
  \d{1,4}(?= ${MONTH} ${DAY}, ?20\d\d)|
  \d\d?(?= ${MONTH} ${DAY}(?:\n|$))(?<=\b${MONTH} \d\d?)|
  (?!20)\d{4}(?= ${MONTH})
) `;
const NUMBER_AFTER_DATE = pattern`\b((?:(?<![:.])${DAY}\.? ${MONTH}|${MONTH}\.? ${DAY}),?)
  [ ](?=(\d{1,4}\b%?)(?![:.]\d| ?[ap]m))`;
const SHORT_DOTTED_DATE = pattern`(?<![\d.])(?=\d)(?<!${words('at um om kl v version')}\.? ?)
  (\d\d?)\.(0?[1-9]|1[0-2])\.(\d\d)?(?!\.?\d)`;
const WEEK_THEN_DAY = /\b(next week),?(?: on)? ([a-z]{3,6}day)\b/gi;
// In "Quiz night Friday" and "now until Friday", chrono-node reads today and loses the Friday.
const NOT_TODAY = pattern`\b(?:
  (?:night|evening|morning|afternoon)(?<!(?:this|last|the|tomorrow|day|${WEEKDAY}) [a-z]{5,9})|
  now(?= (?:through|thru|until|till?|to)\b)
)`;
const DECIMAL = /(?<![\d.])\d{3,9}\.\d\d?(?![.\d])/g;
// Longer than any range of dates, and slow for chrono-node to rule out.
const CHAIN_OF_NUMBERS = /\b(?:\d{1,4}[-./]){8,}/g;
const WITHIN = /\binnerhalb von\b|\b(?:binnen|innert)(?= \d+ tagen)|\bsous(?= \d+ jours)/i;

// chrono-node's time multiplies with each length of time in a row, so "1 day 2 h 5 min" is cut after two.
const TIME_UNIT = words(`
  [smhdwy] (?:hr|mon?|yr|qtr|hour|day|month|quarter|year)s?
  (?:se[ck]|min|wee?k|maand|dag)[a-z]{0,6} uur uren jaar jaren jr or[ae] giorn[oi] settiman[ae]
  mes[ei] ann[oi] detik menit jam hari minggu bulan tahun
  (?:tun[nt]|päiv|viik|kuukau|vuo)[a-zä]{1,4}
`);
const TWO_UNITS_OF_MORE = pattern`(${TIME_UNIT}.{1,24}?${TIME_UNIT}).(?=.{0,24}?${TIME_UNIT})`;

/** Turns spellings that chrono-node misreads into ones that it knows, at the same offsets. */
export function respell(text: string, takenAt: Date, { dayFirst }: Locale): string {
  const isYear = (digits: string) =>
    /^(19|20)\d\d$/.test(digits) || Math.abs(2000 + Number(digits) - takenAt.getFullYear()) <= 1;
  const hide = (part: string) => CLAIMED.repeat(part.length);

  return text
    .replace(/\bnoon\b/gi, 'noon')
    .replace(/\b0(?=ct)/gi, 'O')
    .replace(
      WEEK_THEN_DAY,
      (whole, week: string, day: string) => day + week.padStart(whole.length - day.length),
    )
    .replace(/\bweds\b/gi, 'Wed ')
    .replace(/&(?<=\d &)(?= \d)/g, '-')
    .replace(DECIMAL, hide)
    .replace(CHAIN_OF_NUMBERS, hide)
    .replace(everywhere(NOT_TODAY), hide)
    .replace(everywhere(WITHIN), within =>
      /sous/i.test(within) ? 'dans' : 'in'.padEnd(within.length),
    )
    .replace(everywhere(TWO_UNITS_OF_MORE), `$1${CLAIMED}`)
    .replace(everywhere(NUMBER_BEFORE_MONTH), `$1${CLAIMED}`)
    .replace(everywhere(NUMBER_AFTER_DATE), (whole, day: string, number: string) =>
      isYear(number) ? whole : day + CLAIMED,
    )
    .replace(everywhere(SHORT_DOTTED_DATE), (whole, day: string, month: string, year?: string) => {
      if (!dayFirst || (year && !isYear(year))) return whole;
      return year ? `${day}/${month}/${year}` : `${day}/${month} `;
    });
}
