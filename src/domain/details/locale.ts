// Where 5/12 is 12 May. That includes the regions that write the year first.
const MONTH_FIRST = /^(US|CA|PH|PR|GU|VI|AS|MP|FM|MH|JP|CN|TW|KR|HU|LT|MN)$/;
const HOME_REGIONS: Record<string, string> = {
  EN: 'US',
  JA: 'JP',
  KO: 'KR',
  SV: 'SE',
  UK: 'UA',
  VI: 'VN',
  ZH: 'CN',
};

export interface Locale {
  language: string;
  region: string;
  dayFirst: boolean;
}

/** Hermes has no `Intl.Locale`, and the tag may be anything: 'zh-Hant-TW', 'en_GB', 'es-419', ''. */
export function readLocale(tag: string): Locale {
  const [, language = 'EN', region = HOME_REGIONS[language] ?? language] =
    /^([A-Z]{2,3})(?:[-_][A-Z]{4})?(?:[-_]([A-Z]{2}|\d{3}))?(?![A-Z\d])/.exec(tag.toUpperCase()) ??
    [];
  return { language: language.toLowerCase(), region, dayFirst: !MONTH_FIRST.test(region) };
}
