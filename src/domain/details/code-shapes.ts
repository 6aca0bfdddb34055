import type { Found } from './detail';
import { anyOf, matchesOf, oneLine, pattern } from './text';

// UPS; the world's post offices; USPS; then Amazon, DHL and PostNL.
const TRACKING =
  /\b(?:1Z(?: ?[A-Z\d]){16}|[A-Z]{2}\d(?: ?\d){8} ?[A-Z]{2}|9[2-5](?: ?\d){18,20}|(?:TBA|J?JD|3S[A-Z]{4})\d{7,20})\b/i;
const AMAZON_ORDER = /\b\d{3}-\n?\d{7}-\n?\d{7}\b/;
const IBAN = /\b[A-Z]{2}\d\d\s?[A-Z\d]{4}(?:\s?(?=[A-Z]{0,3}\d)[A-Z\d]{4}){2,6}(?:\s?\d{1,3})?\b/i;
const UPI_ID = /(?<![\w.-])[\w.-]{2,40}@(?:ok[a-z]{3,8}|[yi]bl|a[xp]l|paytm|upi)\b/i;

// A date, a sum, a time or quantity, or the last digits of a hidden number.
const NOT_A_CODE = pattern`^(?:
  \d\d?([./])\d\d?(?:\1\d\d|\1\d{4})?|\d\d?[- ]\d\d?[- ]20[1-3]\d|20\d\d-\d\d-\d\d|\d+\.\d\d|
  \d\d?[-/]?${anyOf('jan feb mar apr may jun jul aug sep oct nov dec')}[-/]?\d*|
  [\d.-]{1,5}-?${anyOf('am pm h h\\d\\d st nd rd th x kg ml gb mb km mins? days? digits? stellig[a-z]*')}(?:-.*)?|
  (?:x{2,}|\*)-?\d{3,4}
)$`;

const NO_WORD = /\d|^[b-df-hj-np-tv-xz]{5,}$/i;

/** Codes that need no label. */
export function findByShape(text: string): Found[] {
  return [
    ...matchesOf(text, IBAN).flatMap(match => {
      const iban = withoutTrailingNumbers(match.text);
      return iban ? [code(iban, match.start, 'IBAN')] : [];
    }),
    ...matchesOf(text, TRACKING).map(match => code(match.text, match.start, 'Tracking number')),
    ...matchesOf(text, AMAZON_ORDER).map(match => code(match.text, match.start, 'Order')),
    ...matchesOf(text, UPI_ID).map(match => code(match.text, match.start, 'UPI ID')),
  ];
}

/** The checksum tells where an IBAN ends. One with a misread digit is kept if it is all on one line. */
function withoutTrailingNumbers(written: string): string | undefined {
  const candidates = matchesOf(written, /\S+/).map(group => written.slice(0, group.end));
  const longEnough = candidates
    .filter(candidate => candidate.replace(/\s/g, '').length >= 16)
    .reverse();
  return longEnough.find(hasIbanChecksum) ?? (/^[A-Z\d ]+$/.test(written) ? written : undefined);
}

function hasIbanChecksum(written: string): boolean {
  const iban = written.replace(/\s/g, '');
  const remainder = [...(iban.slice(4) + iban.slice(0, 4))].reduce(
    (rest, character) => Number(`${rest}${parseInt(character, 36)}`) % 97,
    0,
  );
  return remainder === 1;
}

export function looksLikeCode(value: string, minLength: number): boolean {
  return value.length >= minLength && NO_WORD.test(value) && !NOT_A_CODE.test(value);
}

/** The value leaves out spaces, which only help the eye and which a form would refuse. */
export function code(written: string, start: number, label: string): Found {
  const text = oneLine(written.replace(/-\n/g, '-'));
  return {
    kind: 'code',
    value: written.replace(/\s/g, ''),
    text,
    label,
    start,
    end: start + written.length,
  };
}
