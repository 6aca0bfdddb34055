import { DAY, MONTH } from './date-spelling';
import { everywhere, pattern, words } from './text';

const ENDS_NO_SENTENCE = words(`
  in within next this at on of to and the between de le à (?<!\\d~?)am um zum om às alle las
`);
// "Enter this code to sign in" does end there.
const CODE_ALONE = '(?:[\\d -]{4,20}|\\d{0,8}[a-z]{1,8}\\d\\w{0,12})(?:\\n|$)';

// Not every break, or "Table 12" above "May 14" would be 12 May 2014.
const IN_DATE = pattern`\n(?:
  (?<= ${ENDS_NO_SENTENCE}\n)(?!${CODE_ALONE})|
  (?<=\d\n)(?=(?:[ap]m|uhr)\b(?! [a-z]+ \d+,))|
  (?<=(?:\b(?:by|on|due|until|before|in|within|[a-z]{3,6}day) |^|\n)${DAY}\n)|
  (?<=[^\n]{18} ${DAY}\.?\n)(?=${MONTH}\b(?!\.? ${DAY}\b(?![:.]\d| ?[ap]m)))|
  (?<=\b${MONTH}\n)(?=${DAY}(?:[,.!?]?(?:\n|$)|[,.!?] | at ))
)`;
const IN_NUMBER = pattern`\n(?:
  (?<=\(\d{3}\)\n)|
  (?<=[^\n]{18}\D \d{3}\n)(?=\d{3}(?:\.?\n|\.?$|\. ))|
  (?<=[^\n]{14} \d{4} \d{4}\n)(?=\d{4}(?: \d\d?)?(?:\n|$))
)`;
// A full line, and then one that starts in lower case.
const IN_SENTENCE = /\n(?=[a-zà-ÿа-я])(?<=[^\n]{19}[^\n.!?:]\n)(?<!\d:\d\d(?: [AP]M)?\n(?![ap]m))/g;

/** Joins the lines that only the width of the screen has split, at the same offsets. */
export function unwrap(text: string): string {
  return text
    .replace(everywhere(IN_DATE), ' ')
    .replace(everywhere(IN_NUMBER), ' ')
    .replace(IN_SENTENCE, ' ');
}
