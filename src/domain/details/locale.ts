/** Hermes has no `Intl.Locale`, and the tag may be anything: 'zh-Hant-TW', 'en_GB', 'es-419', ''. */
export function readLocale(tag: string): { language: string; region: string } {
  const [, language = 'en', region] =
    /^([a-z]{2,3})(?:[-_][a-z]{4})?(?:[-_]([a-z]{2}|\d{3}))?(?![a-z\d])/i.exec(tag) ?? [];
  const assumed = /^en$/i.test(language) ? 'US' : language;
  return { language: language.toLowerCase(), region: (region ?? assumed).toUpperCase() };
}
