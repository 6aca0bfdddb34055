import { casual, GB } from 'chrono-node/en';
import { findPhoneNumbersInText, isSupportedCountry } from 'libphonenumber-js';

import { toLocalTime, type LocalTime } from '../local-time';
import type { Detail, DetailContext } from './detail';
import { findLinks } from './links';
import { readLocale } from './locale';

const AMOUNT = /[$€£](\d[\d,]*(?:\.\d\d)?)/g;
const CODE = /\b((?:pickup )?code|reference|password)(?: is|:)?\s([A-Z-]*\d[\w-]{3,})/gi;
const ADDRESS = /\b\d{1,5} [A-Z]\w+ (?:Street|Road|Lane|Avenue)\b/g;

export function findDetails(text: string, { takenAt, locale }: DetailContext): Detail[] {
  const { region } = readLocale(locale);
  const dates = (region === 'US' ? casual : GB).parse(text, takenAt, { forwardDate: true });
  const phones = findPhoneNumbersInText(text, isSupportedCountry(region) ? region : undefined);
  return [
    ...[...text.matchAll(AMOUNT)].map(([text, number = '']): Detail => ({
      kind: 'amount',
      value: number.replace(/,/g, ''),
      text,
    })),
    ...[...text.matchAll(CODE)].map(([, label, value = '']): Detail => ({
      kind: 'code',
      value,
      text: value,
      label,
    })),
    ...dates.map(({ start, text }): Detail => ({
      kind: 'date',
      value: toLocalTime(start.date(), start.isCertain('hour')),
      text,
    })),
    ...[...text.matchAll(ADDRESS)].map(([text]): Detail => ({
      kind: 'address',
      value: text,
      text,
    })),
    ...findLinks(text),
    ...phones.map(({ number, startsAt, endsAt }): Detail => ({
      kind: 'phone',
      value: number.number,
      text: text.slice(startsAt, endsAt),
    })),
  ];
}

export function suggestDue(text: string, context: DetailContext): LocalTime | null {
  return findDetails(text, context).find(detail => detail.kind === 'date')?.value ?? null;
}
