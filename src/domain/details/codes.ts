import { CODE_LABEL, findLabels, nameOf, type Label } from './code-labels';
import { code, findByShape } from './code-shapes';
import type { Found } from './detail';
import { anyOf, LETTER, matchesOf, pattern, rankBy, upTo, withoutOverlaps, words } from './text';

// Digits in groups ("482 913", "RF18 5390 0754 7034"), or one word with marks inside it.
const VALUE = pattern`^(?:
  (?:[a-z]{2}\d\d|\d{2,6})(?: \d{2,6}(?![.,:/-]\d|%| ?[ap]m\b)\b){1,7}|
  \*?[a-z\d]{1,40}(?:(?:[-/._]|-\n)[a-z\d]{1,20}){0,7}[#*]?
)(?![${LETTER}\d%'])`;

const IS = words('is ist lautet est(?:~le)? es(?:~el)? é è är');
const NEXT_TO_LABEL = pattern`^\.?(?: ?\([a-z ]{2,12}\))?
  (?:\s{1,3}${IS}| ?${anyOf('nr no n[.]?[°º] n(?=[.])')}\.?(?![a-z]))?
  [ :=#>"'“‘«-]{0,6}\n?[#"“]?`;
// "Your code for Northwind is 4821", "Enter this code to sign in:"
const LATER_IN_SENTENCE = pattern`^(?:[^.!?]|\.(?=\S)){1,70}?(?:${IS}:?|:)\s{1,3}`;
// "482913 is your Northwind code"
const BEFORE_LABEL = pattern`(?<![\w-])((?:[a-z]{1,3}-)?\d{3}[ -]\d{3}|[a-z\d-]{4,12})
  \s(?:${IS}|as)\s${words(`
  your the dein ihr votre ton tu su je uw jouw il o din
`)}[^.!?]{1,40}$`;
// "Use 482913 to sign in"
const TO_ENTER = pattern`\b((?:use|enter|quote|show)\s)(\d{4,8}|[a-z]{2,12}\d[a-z\d]{1,8})
  (?=\s(?:to|at|for|when|on)\s|\.(?:\s|$))`;
// "Show this at the counter: 7F3K9Q", "20% off with SPRING20"
const POINTED_OUT = pattern`(\b(?:use|enter|quote|show|give)\sthis[a-z ]{0,30}:\s|\boff\s[a-z ]{0,24}?(?:with|using)\s)
  (\d{4,8}|(?=\d*[a-z]+\d)[a-z\d]{5,16})(?![\w%/-]|[.,]\d)`;
// The sender's mark in "G-583920", which isn't typed in.
const SENDER_MARK = /^[A-Z]{1,2}-(?=\d{5,8}$)/;
const ALONE_ON_LINE = /(?<=^#?)(?:[A-Z\d][A-Z\d-]{3,24}|\d{3} \d{3}|\d(?: \d){3,7})(?= ?$)/m;

// A date, a sum, a time or quantity, or the last digits of a hidden number.
const NOT_A_CODE = pattern`^(?:
  \d\d?([./])\d\d?(?:\1\d\d|\1\d{4})?|\d\d?[- ]\d\d?[- ]20\d\d|20\d\d-\d\d-\d\d|\d+\.\d\d|
  \d\d?[-/]?${anyOf('jan feb mar apr may jun jul aug sep oct nov dec')}[-/]?\d*|
  [\d.-]{1,5}-?${anyOf('am pm h h\\d\\d st nd rd th x kg ml gb mb km mins? days? digits? stellig[a-z]*')}(?:-.*)?|
  (?:x{2,}|\*)-?\d{3,4}
)$`;

const YEAR_FLIGHT_OR_PHONE = /^(20\d\d|[A-Z]{1,2}\d{2,4}|(1-)?\d{3}-\d{3}-\d{4})$/;
const BUTTON =
  /^(APPLY|COPY|COPIED|RESEND|VERIFY|SUBMIT|CONTINUE|NEXT|DONE|CANCEL|REDEEM|HERE|NEVER)$/;
const IS_TYPED_IN = /(?<!sort )code|pin|otp|pass|pnr|booking/i;

/** Codes to copy. Those to type in somewhere come before references. */
export function findCodes(text: string): Found[] {
  const labels = findLabels(text);
  const codes = withoutOverlaps([
    ...findByShape(text),
    ...labels.flatMap(label => nextTo(text, label)),
    ...labels.flatMap(label => inSentenceOf(text, label)),
    ...[TO_ENTER, POINTED_OUT]
      .flatMap(rule => matchesOf(text, rule))
      .map(({ start, groups: [verb = '', value = ''] }) =>
        code(value, start + verb.length, 'Code'),
      ),
  ]);
  if (codes.length === 0) return apartFrom(text, labels);
  return rankBy(codes, ({ label = '' }) => Number(IS_TYPED_IN.test(label)));
}

function nextTo(text: string, label: Label): Found[] {
  const { gap, value, start } = valueAfter(text, label, NEXT_TO_LABEL);
  const name = text.slice(label.start, label.end);
  const endsSentence = /^\.\s/.test(gap) && !/(r[eé]f|no|nr|conf|acct)$/i.test(name);
  if (endsSentence) return [];

  // In "RX-20931" the label's capitals are the start of the code.
  const [prefix] = (gap === '-' && /\b[A-Z]{2,3}$/.exec(name)) || [''];
  if (prefix && !IS_TYPED_IN.test(prefix) && looksLikeCode(value, 3)) {
    return [code(`${prefix}-${value}`, label.end - prefix.length, 'Reference')];
  }

  const isPointedAt = /[:#="“°º]|nr|no/i.test(gap) || /use $/i.test(upTo(text, label.start, 4));
  let isCode = looksLikeCode(value, isPointedAt || label.says === 'code' ? 3 : 4);
  if (label.says === 'thing') {
    // "Invoice 2027" names a year, and "order 1000 flyers" a quantity.
    isCode &&= isPointedAt || !/^(20\d\d|\d\d00)$/.test(value);
  } else if (/^[A-Z][A-Z-]{3,19}$/.test(value) && !CODE_LABEL.test(value) && !BUTTON.test(value)) {
    // Without a digit, capitals mark a code only where the words around it aren't in capitals too.
    const standsOut =
      /[a-z]|PNR/.test(name) && !/^ [A-Z]{2}/.test(text.slice(start + value.length));
    isCode = standsOut || isPointedAt;
  }
  return isCode ? [code(value, start, nameOf(text, label))] : [];
}

function inSentenceOf(text: string, label: Label): Found[] {
  if (label.says === 'thing') return [];
  const [sentence = '', earlier = ''] = BEFORE_LABEL.exec(upTo(text, label.start, 70)) ?? [];
  if (looksLikeCode(earlier, 4)) {
    const found = code(earlier, label.start - sentence.length, nameOf(text, label));
    const isSignIn = /verif|confirm|security/i.test(found.label ?? '');
    return [isSignIn ? { ...found, value: found.value.replace(SENDER_MARK, '') } : found];
  }

  const { gap, value, start } = valueAfter(text, label, LATER_IN_SENTENCE);
  const namesSomethingElse = /\n[A-Z][^\n]*:|[Pp]hone|[Tt]el\b|[Cc]all|[Hh]ours/.test(gap);
  if (!looksLikeCode(value, 4) || namesSomethingElse || nextTo(text, label).length > 0) return [];
  return [code(value, start, nameOf(text, label))];
}

/** Recognition can put other lines between a label and a code that is set large and alone. */
function apartFrom(text: string, labels: Label[]): Found[] {
  const label = labels.find(({ says }) => says !== 'thing');
  if (!label) return [];
  const line = matchesOf(text, ALONE_ON_LINE)
    .filter(({ start }) => Math.abs(start - label.start) < 120)
    .find(({ text: value }) => looksLikeCode(value, 4) && !YEAR_FLIGHT_OR_PHONE.test(value));
  return line ? [code(line.text, line.start, nameOf(text, label))] : [];
}

function valueAfter(text: string, label: Label, gapPattern: RegExp) {
  const following = text.slice(label.end, label.end + 160);
  const [gap] = gapPattern.exec(following) ?? [''];
  const [value] = (gap && VALUE.exec(following.slice(gap.length))) || [''];
  return { gap, value, start: label.end + gap.length };
}

function looksLikeCode(value: string, minLength: number): boolean {
  return value.length >= minLength && /\d/.test(value) && !NOT_A_CODE.test(value);
}
