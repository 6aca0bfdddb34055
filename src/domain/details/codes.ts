import {
  CODE_LABEL,
  IS_CODE_WORD,
  IS_THING_ALONE,
  OTHER_KIND,
  OTHER_KIND_BEFORE,
  PASSWORD_LABEL,
  QUALIFIER,
} from './code-labels';
import { code, findByShape } from './code-shapes';
import type { Found, Span } from './detail';
import {
  anyOf,
  CLAIMED,
  LETTER,
  matchesOf,
  oneLine,
  pattern,
  rankBy,
  withoutOverlaps,
  words,
} from './text';

// Digits in groups ("482 913", "RF18 5390 0754 7034"), or one word with marks inside it.
const VALUE = pattern`^(?:
  (?:[a-z]{2}\d\d|\d{2,6})(?: \d{2,6}(?![.,:/-]\d|%| ?[ap]m\b)\b){1,7}|
  \*?[a-z\d]{1,40}(?:(?:[-/._]|-\n)[a-z\d]{1,20}){0,7}[#*]?
)(?![${LETTER}\d%'])`;

const IS = words('is ist lautet est es é è är');
const NEXT_TO_LABEL = pattern`^\.?(?: ?\([a-z ]{2,12}\))?(?:\s{1,3}${IS}| ?${anyOf('nr no n[.]?[°º] n(?=[.])')}\.?(?![a-z]))?[ :=#>"'“‘«-]{0,6}\n?[#"“]?`;
// "Your code for Northwind is 4821", "Enter this code to sign in:"
const LATER_IN_SENTENCE = pattern`^(?:[^.!?]|\.(?=\S)){1,70}?(?:${IS}:?|:)\s{1,3}`;
// "482913 is your Northwind code"
const BEFORE_LABEL = pattern`(?<![\w-])((?:[a-z]{1,3}-)?\d{3}[ -]\d{3}|[a-z\d-]{4,12})\s(?:${IS}|as)\s${words(`
  your the dein ihr votre ton tu su je uw jouw il o din
`)}[^.!?]{1,40}$`;
// "Use 482913 to sign in"
const TO_ENTER = pattern`\b((?:use|enter|quote|show)\s)(\d{4,8}|[a-z]{2,12}\d[a-z\d]{1,8})(?=\s(?:to|at|for|when|on)\s)`;
const ALONE_ON_LINE = /^#?(?=.*\d)([A-Z\d][A-Z\d-]{3,24}|\d{3} \d{3}|\d(?: \d){3,7}) ?$/m;

const NOT_A_CODE = pattern`^(?:
  \d\d?([./])\d\d?(?:\1\d\d|\1\d{4})?|\d\d?-\d\d?-20\d\d|20\d\d-\d\d-\d\d|\d+\.\d\d|
  \d\d?[-/]?${anyOf('jan feb mar apr may jun jul aug sep oct nov dec')}[-/]?\d*|
  [\d.-]{1,5}-?${anyOf('am pm h h\\d\\d st nd rd th x kg ml gb mb km mins? days? digits? stellig[a-z]*')}(?:-.*)?|
  (?:x{2,}|\*)-?\d{3,4}
)$`;

const PASSWORD = pattern`(${words(PASSWORD_LABEL)})((?: (?:for |del? |du )?(?:the )?wi-?fi)?(?:\s${IS})? ?[:=-]?\s{0,3}["“]?)([^\s"”${CLAIMED}]{4,63})(?=["”]?( ?$| ?\n)|[\s"”])`;
const NO_PASSWORD = pattern`^${words('incorrect wrong invalid required show hide cancel connect join share changed')}\W?$`;
const WIFI = /wi-?fi|wlan|ssid|network/i;

/** Codes to copy. Those to type in somewhere come before references. */
export function findCodes(text: string): Found[] {
  const labels = matchesOf(text, CODE_LABEL).filter(
    ({ start }) =>
      !OTHER_KIND_BEFORE.test(upTo(text, start, 12)) &&
      !OTHER_KIND.test(text.slice(start, start + 20)),
  );
  const codes = withoutOverlaps([
    ...findByShape(text),
    ...labels.flatMap(label => nextTo(text, label)),
    ...labels.flatMap(label => inSentenceOf(text, label)),
    ...passwords(text),
    ...matchesOf(text, TO_ENTER).map(({ start, groups: [verb = '', value = ''] }) =>
      code(value, start + verb.length, 'Code'),
    ),
  ]);
  if (codes.length === 0) return apartFrom(text, labels);
  return rankBy(codes, ({ label = '' }) =>
    Number(/(?<!sort )code|pin|otp|pass|pnr|booking/i.test(label)),
  );
}

function nextTo(text: string, label: Span): Found[] {
  const { gap, value, start, rest } = valueAfter(text, label, NEXT_TO_LABEL);
  const name = text.slice(label.start, label.end);
  const isPointedAt = /[:#="“°º]|nr|no/i.test(gap);
  if (/^\.\s/.test(gap) && !/(ref|réf|no|nr|conf|acct)$/i.test(name)) return [];

  let isCode = looksLikeCode(value, isPointedAt || IS_CODE_WORD.test(name) ? 3 : 4);
  if (IS_THING_ALONE.test(name)) {
    // "Invoice 2027" names a year, and "order 1000 flyers" a quantity.
    isCode &&= isPointedAt || !(/^20\d\d$/.test(value) || /^\d\d00$/.test(value));
  } else if (/^[A-Z][A-Z-]{3,19}$/.test(value) && !CODE_LABEL.test(value)) {
    // Without a digit, capitals mark a code only where the label isn't in capitals too.
    isCode = /[a-z]|PNR/.test(name)
      ? !/^ [A-Z]{2,}\b/.test(rest)
      : isPointedAt || /USE $/.test(upTo(text, label.start, 4));
  }
  return isCode ? [code(value, start, nameOf(text, label))] : [];
}

function inSentenceOf(text: string, label: Span): Found[] {
  if (IS_THING_ALONE.test(text.slice(label.start, label.end))) return [];
  const [sentence = '', earlier = ''] = BEFORE_LABEL.exec(upTo(text, label.start, 70)) ?? [];
  if (looksLikeCode(earlier, 4))
    return [code(earlier, label.start - sentence.length, nameOf(text, label))];

  const { gap, value, start } = valueAfter(text, label, LATER_IN_SENTENCE);
  const namesSomethingElse =
    /\n[A-Z][^\n]*:|phone|tel\b|call/.test(gap) || nextTo(text, label).length > 0;
  return looksLikeCode(value, 4) && !namesSomethingElse
    ? [code(value, start, nameOf(text, label))]
    : [];
}

/** Recognition can put other lines between a label and a code that is set large and alone. */
function apartFrom(text: string, labels: Span[]): Found[] {
  const label = labels.find(({ start, end }) => !IS_THING_ALONE.test(text.slice(start, end)));
  if (!label) return [];
  return matchesOf(text, ALONE_ON_LINE)
    .filter(
      line =>
        Math.abs(line.start - label.start) < 120 &&
        !/^(20\d\d|[A-Z]{1,2}\d{2,4}) ?$/.test(line.text),
    )
    .map(({ start, text: line, groups: [value = ''] }) =>
      code(value, start + line.indexOf(value), nameOf(text, label)),
    )
    .filter(({ value }) => looksLikeCode(value, 4))
    .slice(0, 1);
}

function passwords(text: string): Found[] {
  return matchesOf(text, PASSWORD).flatMap(
    ({ start, groups: [name = '', gap = '', word = '', lineEnd] }) => {
      const label = { start, end: start + name.length };
      const value = word.replace(/[.,]$/, '');
      const isUnusual = /\d|[a-z][A-Z]|\w[_@#$]/.test(value) && !/^\d\d?:\d\d/.test(value);
      const isPointedAt =
        lineEnd !== undefined &&
        (/[:=] ?$/.test(gap) || WIFI.test(upTo(text, label.end + gap.length, 90)));
      const isPassword =
        gap !== '' &&
        /[a-z\d]/i.test(value) &&
        !NO_PASSWORD.test(value) &&
        (isUnusual || isPointedAt);
      return isPassword
        ? [code(value, label.end + gap.length, nameOf(text, label))]
        : inSentenceOf(text, label);
    },
  );
}

function valueAfter(text: string, label: Span, gapPattern: RegExp) {
  const following = text.slice(label.end, label.end + 160);
  const [gap] = gapPattern.exec(following) ?? [''];
  const [value] = (gap && VALUE.exec(following.slice(gap.length))) || [''];
  return {
    gap,
    value,
    start: label.end + gap.length,
    rest: following.slice(gap.length + value.length),
  };
}

function looksLikeCode(value: string, minLength: number): boolean {
  return value.length >= minLength && /\d/.test(value) && !NOT_A_CODE.test(value);
}

function nameOf(text: string, { start, end }: Span): string {
  const [qualifier = ''] = QUALIFIER.exec(upTo(text, start, 16)) ?? [];
  const name = oneLine(qualifier + text.slice(start, end)).toLowerCase();
  return name.replace(
    /\b(otp|pin|tan|pnr|iban|bic|bsb|awb|utr|crn|rma|pcn|ifsc|ocr|id|po)\b|^.|(?<=wi-?)f/g,
    part => part.toUpperCase(),
  );
}

function upTo(text: string, end: number, length: number): string {
  return text.slice(Math.max(0, end - length), end);
}
