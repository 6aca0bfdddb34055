import { phone } from '../../../test/doubles';
import { readRegion } from './region';

test.each([
  [{ regionCode: 'GB' }, 'en-GB'],
  [{ languageCode: 'zh', languageScriptCode: 'Hant', regionCode: 'HK' }, 'zh-Hant-HK'],
  [{ languageCode: 'es', languageScriptCode: '', regionCode: '419' }, 'es-419'],
  [{ regionCode: 'GLOBAL_EEA' }, 'en-US'],
  [{ languageCode: null, regionCode: null, languageRegionCode: null }, 'en'],
])('%j reads as %s', (settings, locale) => {
  Object.assign(phone.shell.locale, settings);
  expect(readRegion().locale).toBe(locale);
});

test.each([true, false, null])('passes on the 24-hour setting %s', setting => {
  phone.shell.uses24hourClock = setting;
  expect(readRegion().uses24HourClock).toBe(setting);
});
