import { CODE_LABEL, findLabels, nameOf, type Label } from './code-labels';
import { code, findByShape, looksLikeCode } from './code-shapes';
import type { Found } from './detail';
import { anyOf, LETTER, matchesOf, pattern, rankBy, upTo, withoutOverlaps, words } from './text';

const BLOCK = '(?=[a-z]{0,3}\\d)[a-z\\d]{3,4}';
// Groups ("7KQ2 M9XP 4RTB", "482 913", "RF18 5390 0754 70"), or one word with marks inside it.
const VALUE = pattern`^(?:
  (?=\d{0,3}[a-z])${BLOCK}(?: ${BLOCK}){2,5}(?! \d)|
  (?:[a-z]{2}\d\d|\d{2,6})(?: \d{2,6}(?![.,:/-]\d|%| ?[ap]m\b)\b){1,7}|
  \*?[a-z\d]{1,40}(?:(?:[-/._]|-\n)[a-z\d]{1,20}){0,7}[#*]?
)(?![${LETTER}\d%'])`;

const IS = words('is ist lautet est(?:~le)? es(?:~el)? é è är');
const NEXT_TO_LABEL = pattern`^\.?(?: ?\([a-z ]{2,12}\))?
  (?:\s{1,3}${IS}| ?${anyOf('nr no n[.]?[°º] n(?=[.])')}\.?(?![a-z]))?
  [ :=#>"'“‘«[は-]{0,6}\n?[#"“]?`;
// "Your code for Northwind is 4821", "Enter this code to sign in:", "code for the shed 4821"
const LATER_IN_SENTENCE = pattern`^(?:[^.!?]|\.(?=\S)){1,70}?(?:${IS}:?|:)\s{1,3}|
  ^(?: (?!to )[${LETTER}]{2,14}){1,3} (?!20\d\d\b)(?=\d{4,8}#?\.?(?:\n|$))`;
// "482913 is your Northwind code"
const BEFORE_LABEL = pattern`(?<![\w-])((?:[a-z]{1,3}-)?\d{3}[ -]\d{3}|[a-z\d-]{4,12})
  \s(?:${IS}|as)\s${words(`
  your the dein ihr votre ton tu su je uw jouw il o din
`)}[^.!?]{1,40}$`;
// "Use 482913 to sign in"
const TO_ENTER = pattern`\b((?:use|enter|quote|show|apply)\s)
  (\d{4,8}|[a-z]{2,12}\d[a-z\d]{1,8})
  (?=\s(?:to|at|for|when|on|in)\s|\.(?:\s|$))`;
// "Show this at the counter: 7F3K9Q", "20% off with SPRING20"
const POINTED_OUT = pattern`(\b(?:use|enter|quote|show|give)\sthis[a-z ]{0,30}:\s|\boff\s[a-z ]{0,24}?(?:with|using)\s)
  (\d{4,8}|(?=\d*[a-z]+\d)[a-z\d]{5,16})(?![\w%/-]|[.,]\d)`;
const AT_CHECKOUT = /\b((?:[Uu]se|[Ee]nter|[Aa]pply|with) )([A-Z]{5,16})(?= at (?:the )?checkout)/;
// The sender's mark in "G-583920", which isn't typed in.
const SENDER_MARK = /^[A-Z]{1,2}-(?=\d{5,8}$)/i;
const ALONE_ON_LINE = /(?<=^#?)(?:[A-Z\d][A-Z\d-]{3,24}|\d{3} \d{3}|\d(?: \d){3,7})(?= ?$)/m;

const YEAR_FLIGHT_OR_PHONE = /^(20\d\d|[A-Z]{1,2}\d{2,4}|(1-)?\d{3}-\d{3}-\d{4})$/;
const BUTTON =
  /^(APPLY|COPY|COPIED|RESEND|VERIFY|SUBMIT|CONTINUE|NEXT|DONE|CANCEL|REDEEM|HERE|NEVER)$/;
// There # is a key to press, where elsewhere it stands for "number".
const ON_KEYPAD = /door|gate|entry|alarm|keypad/i;
const IS_TYPED_IN = /(?<!sort )code|pin|otp|pass|pnr|booking/i;

/** Codes to copy. Those to type in somewhere come before references. */
export function findCodes(text: string): Found[] {
  const labels = findLabels(text);
  const closest = labels.map(label => earlierInSentence(text, label) ?? nextTo(text, label));
  const codes = withoutOverlaps([
    ...findByShape(text),
    ...closest.flatMap(found => found ?? []),
    ...labels
      .filter((_, index) => !closest[index])
      .flatMap(label => laterInSentence(text, label) ?? []),
    ...[TO_ENTER, POINTED_OUT, AT_CHECKOUT]
      .flatMap(rule => matchesOf(text, rule))
      .map(({ start, groups: [verb = '', value = ''] }) =>
        code(value, start + verb.length, 'Code'),
      ),
  ]);
  if (codes.length === 0) return apartFrom(text, labels);
  return rankBy(codes, ({ label = '' }) => Number(IS_TYPED_IN.test(label)));
}

function nextTo(text: string, label: Label): Found | undefined {
  const { gap, value, start } = valueAfter(text, label, NEXT_TO_LABEL);
  const name = text.slice(label.start, label.end);
  const endsSentence = /^\.\s/.test(gap) && !/(r[eé]f|no|nr|conf|acct)$/i.test(name);
  if (endsSentence) return undefined;

  // In "RX-20931" the label's capitals are the start of the code.
  const [prefix] = (gap === '-' && /\b[A-Z]{2,3}$/.exec(name)) || [''];
  if (prefix && !IS_TYPED_IN.test(prefix) && looksLikeCode(value, 3)) {
    return code(`${prefix}-${value}`, label.end - prefix.length, 'Reference');
  }

  const isPointedAt = /[:#="“°º]|nr|no/i.test(gap) || /use $/i.test(upTo(text, label.start, 4));
  let isCode = looksLikeCode(value, isPointedAt || label.says === 'code' ? 3 : 4);
  if (label.says === 'thing') {
    // "Invoice 2027" names a year, and "order 1000 flyers" a quantity.
    isCode &&= isPointedAt || !/^(20\d\d|\d\d00)$/.test(value);
  } else if (/^[A-Z][A-Z-]{3,19}$/.test(value) && !CODE_LABEL.test(value) && !BUTTON.test(value)) {
    // Without a digit, capitals mark a code only where the words around it aren't in capitals too.
    const runsOn = /^ [A-Z]{2}/.test(text.slice(start + value.length));
    isCode ||= runsOn
      ? isPointedAt && label.says === 'code'
      : isPointedAt || /[a-z]|PNR/.test(name);
  }
  if (!isCode) return undefined;

  const shownAs = nameOf(text, label);
  const key = gap.endsWith('#') && ON_KEYPAD.test(shownAs) ? '#' : '';
  return code(key + value, start - key.length, shownAs);
}

function earlierInSentence(text: string, label: Label): Found | undefined {
  if (label.says === 'thing') return undefined;
  const [sentence = '', value = ''] = BEFORE_LABEL.exec(upTo(text, label.start, 70)) ?? [];
  if (!looksLikeCode(value, 4) || /code|otp/i.test(sentence)) return undefined;
  const found = code(value, label.start - sentence.length, nameOf(text, label));
  const isSignIn = /verif|confirm|security/i.test(found.label ?? '');
  return isSignIn ? { ...found, value: found.value.replace(SENDER_MARK, '') } : found;
}

function laterInSentence(text: string, label: Label): Found | undefined {
  if (label.says === 'thing') return undefined;
  const { gap, value, start } = valueAfter(text, label, LATER_IN_SENTENCE);
  const namesSomethingElse = /\n[A-Z][^\n]*:/.test(gap) || /phone|\btel\b|call|hours/i.test(gap);
  if (!looksLikeCode(value, 4) || namesSomethingElse) return undefined;
  return code(value, start, nameOf(text, label));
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
