import { code, looksLikeCode } from './code-shapes';
import type { Found } from './detail';
import { anyOf, around, CLAIMED, matchesOf, pattern, words } from './text';

const MAX_CANDIDATES = 100;

// Digits in groups, or one word of letters and digits.
const CANDIDATE =
  /\b(?<![.,/@*-]|\d[: ])(?=[A-Z/-]{0,12}\d)(?:\d+(?: \d+){1,5}|[A-Z\d]+(?:[-/][A-Z\d]+){0,5})(?![\w%@/-]|[.,: ]\d)/i;
// Up to four words, in any script, that open a line or a sentence.
const NAME_WORD = `[^\\s\\d.,:!?#+${CLAIMED}]{2,24}`;
const FIELD_NAME = pattern`(?:^|[.,!] )(${NAME_WORD}(?: ${NAME_WORD}){0,3})(\.?[ :#+]+)$`;
const SAYS_NUMBER = pattern`(?:\S ${anyOf('number no nr id')}|${anyOf('nummer numero nr')})(?: is)?$`;
/** Fields whose number nobody copies: counts, names, places and models. */
const OTHER_FIELD = pattern`${words(`
  total amount balance price score points steps views followers population mileage odometer count
  version build model style error name username ssid network wi~?fi wlan flight train seat room table
  zip postal postcode plz cep cp fax text ending isbn ean upc sku
`)}`;
// "FB-77120", "7KQ2-M9XP-4RTB"
const NEEDS_NO_LABEL = /^[A-Z]{2,5}[\d/-]*\d{5}|^(?=.*[A-Z]\d)[A-Z\d]{4,6}(?:-[A-Z\d]{4,6}){2,}$/;
// A round figure, a quantity, a range, a row of years or small numbers, or a foreign phone number.
const OTHER_VALUE = pattern`000$|^(?:
  \d+[a-z]{1,4}|\d{1,4}[a-z]?[-/ ]\d{1,4}[a-z]?|(?:(?:20\d\d|\d\d?0?)(?: |$))+|0[1-9]\d* [\d ]{6,9}
)$`;

/**
 * Codes under a label that no list has, or under none. They are looked for last, so what is left
 * with this many digits is no sum, phone number, postcode or date.
 */
export function findReferences(text: string): Found[] {
  return matchesOf(text, CANDIDATE)
    .filter(({ text: value }) => value.length <= 40 && looksLikeCode(value, 5))
    .slice(0, MAX_CANDIDATES)
    .flatMap(match => {
      const { lead, after } = around(text, match);
      const [, name = '', mark = ''] = FIELD_NAME.exec(lead) ?? [];
      if (OTHER_FIELD.test(name)) return [];
      if (name && /^ ?(?:[.,+]|$)/.test(after) && fillsField(match.text, name, mark)) {
        return [code(match.text, match.start, name.replace(/ is$/, ''))];
      }
      return NEEDS_NO_LABEL.test(match.text) ? [code(match.text, match.start, 'Reference')] : [];
    });
}

/** The less the label says, the more the value has to look like a code. */
function fillsField(value: string, name: string, mark: string): boolean {
  if (SAYS_NUMBER.test(name)) return true;
  if (/[a-z]/.test(value) || OTHER_VALUE.test(value)) return false;
  return /[:#]/.test(mark) || value.replace(/\D/g, '').length >= 7;
}
