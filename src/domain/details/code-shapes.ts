import type { Found } from './detail';
import { matchesOf, oneLine } from './text';

// UPS; the world's post offices; USPS; then Amazon, DHL and PostNL.
const TRACKING =
  /\b(?:1Z(?: ?[A-Z\d]){16}|[A-Z]{2}\d(?: ?\d){8} ?[A-Z]{2}|9[2-5](?: ?\d){18,20}|(?:TBA|J?JD|3S[A-Z]{4})\d{7,20})\b/i;
const AMAZON_ORDER = /\b\d{3}-\n?\d{7}-\n?\d{7}\b/;
const IBAN = /\b[A-Z]{2}\d\d\s?[A-Z\d]{4}(?:\s?(?=[A-Z]{0,3}\d)[A-Z\d]{4}){2,6}(?:\s?\d{1,3})?\b/i;

/** Codes that need no label. */
export function findByShape(text: string): Found[] {
  return [
    ...matchesOf(text, IBAN).flatMap(match => {
      const iban = withoutTrailingNumbers(match.text);
      return iban ? [code(iban, match.start, 'IBAN')] : [];
    }),
    ...matchesOf(text, TRACKING).map(match => code(match.text, match.start, 'Tracking number')),
    ...matchesOf(text, AMAZON_ORDER).map(match => code(match.text, match.start, 'Order')),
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
