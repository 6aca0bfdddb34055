import { getCalendars, getLocales } from 'expo-localization';
import type { Region } from '@/domain/region';

/** Xiaomi's region is a free-form system property, and Intl throws on a malformed locale. */
const isRegionCode = (code: string | null) => /^([A-Z]{2}|\d{3})$/.test(code ?? '');

/** The region is a setting of its own: a phone in US English can still put the day first. */
export function readRegion(): Region {
  const [{ languageCode, languageScriptCode, regionCode, languageRegionCode }] = getLocales();
  const [{ uses24hourClock }] = getCalendars();
  const region = [regionCode, languageRegionCode].find(isRegionCode);
  return {
    locale: [languageCode || 'en', languageScriptCode, region].filter(Boolean).join('-'),
    uses24HourClock: uses24hourClock,
  };
}
