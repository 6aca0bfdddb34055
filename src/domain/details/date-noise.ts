import { isNumbered, isWeekdayOnly, type Mention } from './date-mentions';
import type { DateRole } from './date-roles';
import { WEEKDAY } from './english-dates';
import { anyOf, LETTER, pattern, words, type Surroundings } from './text';
import { ODD_MINUTE } from './times';

const NOW = pattern`^${anyOf('now jetzt maintenant ahora nu ora adesso agora nyt sekarang')}$`;
const AGO = pattern`${words('ago geleden fa sedan il~y~a hace vor(?=~\\d+~[a-z])')}`;
// "On" is a Wednesday to the Swedish parser, and "in a" a year to the German one.
const VAGUE = pattern`^(?:the )?(?:this|next|last|past) ?(?:\d+ )?(?:week|month|year|quarter|day|hour)s?$|
  ^(?:on|in an?)$|weekday|^(?:on )?weekend$|\b(?:a|few) (?:sec|min)|^[+-]`;
const DURATION = pattern`^${words('for after für pendant pour por durante voor per')}`;
const FRACTION = /^\d\d?\/\d\d?$/;
const INTRODUCES_DAY = pattern`${words(`
  on for this next from you date (?<!\\d~)am le el op dia datum fecha
`)}[ :]*$`;
const MEASURE = pattern`^ ?${words(`
  cups? tsp tbsp teaspoons? tablespoons? inch(?:es)? lbs? oz miles? hours? of off price stars?
`)}`;
const KEPT = /\b(valid|held|(?:hold|keep) (?:it|them)|available|kept) $/i;
const CARD_EXPIRY = /\b(visa|mastercard|amex|card)\b.*\b(exp\w*|thru)\W*$/i;
const SHORT_WORD = pattern`^[${LETTER}]{2,3}\.?$`;
const VERSION = /\b(v|version|build|ios|android)\.? ?$/i;
const NAMED_DAY = pattern`${words('happy black cyber throwback')} $`;
const WEEKDAY_IN_TITLE = /^[A-Z][a-z]+day (?!(?:Morning|Afternoon|Evening|Night)\W*$)[A-Z][a-z]/;
const SALES_TALK = pattern`${words(`
  order shop buy join sign~up start started try download subscribe save apply us are~you usa
`)} $`;
// "Guten Morgen" and "por la mañana" are mornings, not tomorrow.
const MORNING = pattern`${words('guten goede la esta')} (?:morgen|mañana)$`;
const DAY_TO_DAY = pattern`${WEEKDAY} ?- ?${WEEKDAY}`;
const HOURS_ABOVE = pattern`${words(`
  hours opening~times öffnungszeiten horaires horarios? openingstijden orari
`)}:?$|^[${LETTER} .:-]{3,22}(?:\d[\d:. apmh]{0,8}- ?\d[\d:. apmuhr]{0,8}|closed)$`;
const RULED_OUT = pattern`${words(`can'?t~(?:do|make)(?:~it)? instead~of`)} $`;
const CALLED_OFF = pattern`^ (?:has been|was|is) ${words('moved rescheduled postponed cancell?ed')}`;

/** Whether words that read as a date are really prose, a number, or part of an app's own screen. */
export function isNoise(
  mention: Mention,
  near: Surroundings,
  role: DateRole,
  takenAt: Date,
): boolean {
  const { text, first } = mention;
  const isIntroduced = role !== 'plain' || INTRODUCES_DAY.test(near.lead) || /^on /i.test(text);

  if (NOW.test(text) || VAGUE.test(text) || VERSION.test(near.before)) return true;
  if (MORNING.test(near.before + text) || CALLED_OFF.test(near.after)) return true;
  if (RULED_OUT.test(near.before)) return true;
  // Outside a sentence, "2 days ago" is when something was posted.
  if (AGO.test(text))
    return role === 'record' || !(role === 'due' || /\b[a-z]+ $/.test(near.before));
  // "Held for 3 days" ends on a day, and "bake for 25 minutes" doesn't.
  if (DURATION.test(text)) return !KEPT.test(near.before) || first.isCertain('hour');
  if (FRACTION.test(text)) return !isIntroduced || isOtherFraction(text, near);
  if (/^today$/i.test(text) && isFigureOfSpeech(text, near, isIntroduced)) return true;

  if (isWeekdayOnly(mention)) {
    if ((role !== 'event' && isOpeningHours(mention, near)) || NAMED_DAY.test(near.before))
      return true;
    // "The Sunday Times"
    const isTitle = WEEKDAY_IN_TITLE.test(text + near.after) && !/\d/.test(near.after + near.below);
    if (isTitle && !isIntroduced) return true;
    // "Sun cream", "so gut"
    const isPlanned = isIntroduced || /^ \d\d?-\d/.test(near.after);
    if (SHORT_WORD.test(text) && (!isPlanned || /\b(the|el) $/i.test(near.before))) return true;
  }
  return !isIntroduced && isStamp(mention, near, takenAt);
}

function isOtherFraction(text: string, { above, before, after }: Surroundings): boolean {
  return text === '24/7' || MEASURE.test(after) || CARD_EXPIRY.test(`${above} ${before}`);
}

/** "Order today", "today's news", "it was hot today", "Today I want to talk about…" */
function isFigureOfSpeech(today: string, near: Surroundings, isIntroduced: boolean): boolean {
  const opensSentence =
    today === 'Today' &&
    !isIntroduced &&
    /^,? (?:[I|] )?[a-z]/.test(near.after) &&
    !/\d/.test(near.after);
  const isOver = /\b(?:was|were)\b(?! \w+ing)[^.,!?]*$/i.test(near.before) && !isIntroduced;
  return opensSentence || isOver || SALES_TALK.test(near.before) || /^'s/i.test(near.after);
}

function isOpeningHours(
  { text, first, last }: Mention,
  { above, before, after }: Surroundings,
): boolean {
  if (before === '' && HOURS_ABOVE.test(above)) return true;
  if (last && last.get('weekday') !== first.get('weekday')) return true;
  if (/^closed\W+opens $/i.test(before)) return true;
  return DAY_TO_DAY.test(before.slice(-12) + text + after.slice(0, 12));
}

/** "Today 9:12 AM" above a message, "Monday" above a list, "Today" in a tab bar. */
function isStamp(mention: Mention, near: Surroundings, takenAt: Date): boolean {
  const { text, first } = mention;
  const isOver = first.isCertain('day') && first.date() <= takenAt;
  const isTab =
    /^[A-Z]\w+$/.test(text) && /^\W*([A-Z][a-z]+\W*){2,6}$/.test(near.before + near.after);
  if (isTab && isOver) return true;
  if (!near.isAlone) return false;

  const hasClock = /\d:\d\d/.test(text + near.after);
  if (!isWeekdayOnly(mention)) {
    return isOver && !isNumbered(mention) && (!hasClock || first.isCertain('hour'));
  }
  if (hasClock) return ODD_MINUTE.test(text + near.after);
  return !/[\d ]/.test(text) && !/^\d\d?(:\d[05]| ?[ap]m)/i.test(near.below);
}
