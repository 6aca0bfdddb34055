import { WEEKDAY } from './english-dates';
import { anyOf, CLAIMED, LETTER, pattern, UPPER, words } from './text';

const UNIT_WORD = words('apt apartment suite ste unit flat floor fl level shop plot no');
export const UNIT = `(?:${UNIT_WORD}[.]? ?#?|#)(?:\\d{1,5}[a-z]?|[a-z]\\d{0,3})\\b`;
export const WORD = `[${LETTER}][${LETTER}'.-]{0,24}`;

const TOWN = `[${UPPER}][${LETTER}'-]{1,24}(?:\\.? (?:am |an der |de |upon |sur )?[${UPPER}][${LETTER}'-]{1,24}){0,2}`;
const STATE = anyOf(`
  A[BKLRZ] BC C[AOT] D[CE] FL GA HI I[ADLN] K[SY] LA M[ABDEINOST] N[BCDEHJLMSTVY] O[HKNR] P[AER]
  QC RI S[ACDK] T[NX] UT V[AT] W[AIVY] NSW VIC QLD TAS ACT
`);

const BRITISH = '[a-z]{1,2}\\d[a-z\\d]? ?\\d(?![ap]m)[a-z]{2}';
const CANADIAN = '[a-z]\\d[a-z] ?\\d[a-z]\\d';
const WITH_STATE = `${STATE},? {1,2}(?:\\d{5}(?:-\\d{4})?|(?<!(?:in|on|or) )\\d{4})`;
// Not a year, as in "June 5, 2027 Summer Fair".
const EUROPEAN =
  '(?!20[1-4]\\d,? [A-Z][a-z])(?:\\d{4} ?[A-Z]{2}|\\d{4,5}|\\d{3} \\d\\d|\\d{4,5}-\\d{3})';
const INDIAN = '[1-8]\\d\\d ?\\d{3}(?![\\d-])';

/** Up to three short parts, such as a district, may stand between a street and its postcode. */
const BETWEEN = `^\\.?(?:[, \\n]{1,3}[^,\\s:!?${CLAIMED}][^,\\n:!?${CLAIMED}]{0,29}(?=[,\\n])){0,3}?[, \\n-]{1,3}`;
const TO_POSTCODE = [
  pattern`${BETWEEN}(?:${WORD} {1,2}){0,4}?(?:${BRITISH}|${CANADIAN}|${WITH_STATE})\b`,
  new RegExp(`${BETWEEN}(?:in |à )?${EUROPEAN},? ${TOWN}`),
  new RegExp(`${BETWEEN}${TOWN}[ ,-]{1,3}${INDIAN}`),
];
const TO_TOWN = new RegExp(`^\\.?,\\s?${TOWN}(?:, ${STATE})?(?= ?(?:[\\n,.!?)]|$| [a-z]))`);
const TO_DAY = pattern`^[.,\s]+(?:${WEEKDAY}|${words('today tomorrow tonight')})`;
const TO_UNIT = pattern`^\.?,?\s${UNIT}`;

/** Of the text that follows a street, the part up to the end of its postcode and town. */
export function throughPostcode(following: string): string | undefined {
  if (!/\d{3}|[a-z]\d/i.test(following)) return undefined;
  const readings = TO_POSTCODE.flatMap(postcode => postcode.exec(following) ?? []);
  return readings.sort((a, b) => a.length - b.length)[0];
}

/** Of the text that follows a street, the part that is still its address. */
export function restOfAddress(following: string): string {
  const [unit = ''] = TO_UNIT.exec(following) ?? [];
  const rest = following.slice(unit.length);
  if (TO_DAY.test(rest)) return unit;
  return unit + (throughPostcode(rest) ?? TO_TOWN.exec(rest)?.[0] ?? '');
}
