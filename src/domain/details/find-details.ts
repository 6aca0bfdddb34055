import type { LocalTime } from '../local-time';
import { findAddresses } from './addresses';
import { findAmounts } from './amounts';
import { findCodes } from './codes';
import { findDates } from './dates';
import type { Detail, DetailContext, Found } from './detail';
import { findLinks } from './links';
import { readLocale } from './locale';
import { findPasswords } from './passwords';
import { findPhones } from './phones';
import { findReferences } from './references';
import { withoutStatusBar } from './status-bar';
import { claim, linesOf, tidy } from './text';
import { withClocksInDigits } from './times';
import { withLabels } from './value-labels';
import { unwrap } from './wraps';

/** A price list or a timetable would bury everything else. */
const MAX_OF_A_KIND = 6;

/** The surest rules go first and claim their part, so an order number is never also a phone number. */
export function scan(recognized: string, context: DetailContext) {
  const locale = readLocale(context.locale);
  let text = withClocksInDigits(withoutStatusBar(linesOf(tidy(recognized))).join('\n'));
  const take = <T extends Found>(found: T[]) => {
    text = claim(text, found);
    return found;
  };

  const passwords = take(findPasswords(text));
  const links = take(findLinks(text));
  text = unwrap(text);
  const amounts = take(findAmounts(text, locale.language));
  const labelled = take(findCodes(text));
  const addresses = take(findAddresses(text));
  const phones = take(findPhones(text, locale.region));
  const dates = take(findDates(text, context.takenAt, locale));
  const codes = [...passwords, ...labelled, ...findReferences(text)];
  const due = dates.find(date => date.fitness > 0);
  return { links, amounts, codes, addresses, phones, dates, due, rest: text };
}

/** What can be acted on in a text, the most useful first, and the due date that it suggests. */
export function findingsIn(text: string, context: DetailContext) {
  const { amounts, codes, addresses, links, phones, dates, due, rest } = scan(text, context);
  const labelledDates = withLabels(rest, dates);
  const details: Detail[] = [];
  for (const found of [
    ...withLabels(rest, amounts),
    ...codes,
    ...labelledDates.filter(date => date.start === due?.start),
    ...addresses,
    ...links,
    ...phones,
    ...labelledDates,
  ]) {
    const { kind, value, text, label } = found;
    const sameKind = details.filter(detail => detail.kind === kind);
    if (sameKind.length < MAX_OF_A_KIND && !sameKind.some(detail => repeats(found, detail))) {
      details.push({ kind, value, text, ...(label && { label }) });
    }
  }
  return { details, suggestedDue: due?.value ?? null };
}

export function findDetails(text: string, context: DetailContext): Detail[] {
  return findingsIn(text, context).details;
}

export function suggestDue(text: string, context: DetailContext): LocalTime | null {
  return findingsIn(text, context).suggestedDue;
}

function repeats({ kind, value }: Detail, earlier: Detail): boolean {
  switch (kind) {
    case 'amount':
      return Number(value) === Number(earlier.value);
    // A day adds nothing to that day with a time, nor a street to its whole address.
    case 'date':
    case 'address':
      return earlier.value.startsWith(value) && !/\d/.test(earlier.value.charAt(value.length));
    case 'email':
      return value.toLowerCase() === earlier.value.toLowerCase();
    default:
      return value === earlier.value;
  }
}
