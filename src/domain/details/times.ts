import type { Mention } from './date-mentions';
import type { Span } from './detail';
import { anyOf, around, LETTER, matchesOf, pattern, words, type Surroundings } from './text';

interface TimeOfDay {
  hour: number;
  minute: number;
  /** As written: "7:30 PM". */
  text: string;
}

/** Nobody sets a meeting for 18:02: that is when a message was sent. */
export const ODD_MINUTE = /\d:(?!59)\d[1-46-9]/;

const MERIDIEM = '[ap]\\.?m\\b';
const AT = words('at @ um ab om ore alle las kl[.]? klo [àa]s à');
// 14:30, 6.30pm, 7-9pm, 14h30, 18 Uhr, "ore 21"
const CLOCK = pattern`(?<![${LETTER}\d:/]|\d[.,])([01]?\d|2[0-3])(?:[:.h]([0-5]\d))?(?:
  ( ?${MERIDIEM})|(?= ?(?:-|to|and) ?(\d\d?)(?:[:.]\d\d)? ?(${MERIDIEM}))|
  (?: ?(?:uhr|uur|h)\b)|(?= ?(?:-|und|bis|en|tot) ?[\d:.]{1,5} (?:uhr|uur))|(?<=[:h]\d\d)(?!\d)|
  (?<=${AT} [\d.]{1,5})(?=ish|[.,!?](?!\d)| ?$| (?:at|in|for|with|on)\b)
)`;

const FILLER = anyOf(`
  ${AT} by before from between around about until time starts? starting start~time begins? doors(?:~open)?
  kick~?off boarding boards gate~closes check~?in eta dep departs? departure arriv[a-z]+ after von zwischen gegen uhrzeit beginn abfahrt einlass heure de entre vers
  a hora tussen van vanaf tijd dalle
`);
const ONLY_FILLER = pattern`^[^${LETTER}\d]{0,6}(?:${FILLER}(?:[^${LETTER}\d]{1,4}|$)){0,3}$`;
const SAME_CLAUSE = pattern`^[^.!?\d]{0,40}(?:${AT}|${words('between from tussen zwischen entre')}) $`;
const BEFORE_LONE_TIME = pattern`(?:${AT}|${words('by before until soir')}) (?=\d)`;
// Messengers put the time inside the bubble: "see you tomorrow 10:42".
const SENT_AT = /\b[a-z]+ [A-Za-z]*(?:day|morrow|night)[.!?]* \d\d?:\d\d(?: ?[APap][Mm])?\W*$/;
const EVENING = pattern`${words('dinner drinks party tonight evening night pub movie concert')}`;
const MORNING = pattern`${words('morning breakfast flight train bus departs? departure boarding alarm run gym')}`;

/** The time that goes with a day: part of its mention, or set apart from it as tickets do. */
export function timeOf(
  mention: Mention,
  near: Surroundings,
  linesBelow: string[],
): TimeOfDay | null {
  const { first, text } = mention;
  // "Friday midnight" is the end of Friday, where 00:00 would be its start.
  if (/midnight/i.test(text)) return null;
  if (ODD_MINUTE.test(text + near.after) && SENT_AT.test(near.before + text + near.after))
    return null;
  const time = first.isCertain('hour')
    ? {
        hour: first.get('hour') ?? 0,
        minute: first.get('minute') ?? 0,
        text: readClock(text)?.text ?? '',
      }
    : timeNearby(near, linesBelow);
  return time && onFullClock(time, near.before + text + near.after);
}

/** "Call the dentist at 3pm" names no day, and means this one. */
export function findLoneTime(text: string): (TimeOfDay & Span) | null {
  for (const { end: start } of matchesOf(text, BEFORE_LONE_TIME)) {
    const { before, after } = around(text, { start, end: start });
    const time = readClock(after);
    if (time?.before === '')
      return { ...onFullClock(time, before + after), start, end: start + time.text.length };
  }
  return null;
}

function timeNearby(
  { before, after, above }: Surroundings,
  linesBelow: string[],
): TimeOfDay | null {
  const later = readClock(after);
  if (later && (ONLY_FILLER.test(later.before) || SAME_CLAUSE.test(later.before))) return later;
  const earlier = readClock(before);
  if (earlier && /^(?: ?- ?[\d:.apm ]{1,8})?(?: [A-Z]{2,4})?\W*(on )?$/.test(earlier.after))
    return earlier;

  // A bare clock under a sentence is when that message was sent.
  const isHeading =
    !/[a-z!?]/i.test(after) && !/(\b[a-z]+ ){2}$|\byou $/.test(before.replace(/\b(for|on) $/, ''));
  for (const [distance, line] of linesBelow.entries()) {
    const time = readClock(line);
    if (!time) {
      if (/\d/.test(line) && distance > 0) break;
      continue;
    }
    if (!ONLY_FILLER.test(time.before)) break;
    const previous = linesBelow[distance - 1] ?? '';
    const isLabelled =
      /[a-z]/i.test(time.before) || (/[a-z]/i.test(previous) && ONLY_FILLER.test(previous));
    const couldBeStamp =
      time.text.includes(':') && (ODD_MINUTE.test(line) || !/^ ?(-|to) ?\d/.test(time.after));
    return isLabelled || !couldBeStamp || (isHeading && distance === 0 && time.minute % 5 === 0)
      ? time
      : null;
  }
  const heading = readClock(above);
  return heading &&
    !before &&
    /^\W*(time\W*)?$/i.test(heading.before) &&
    /m$/i.test(heading.text) &&
    heading.minute % 15 === 0
    ? heading
    : null;
}

function readClock(line: string): (TimeOfDay & { before: string; after: string }) | null {
  const match = CLOCK.exec(line);
  if (!match) return null;
  const [text, hours, minutes = 0, own, endHours, shared] = match;
  const meridiem = own ?? shared;
  let hour = Number(hours);
  if (meridiem && hour <= 12) {
    // "11-2pm" starts in the morning.
    const crossesNoon = !own && hour % 12 > Number(endHours) % 12;
    hour = (hour % 12) + (/p/i.test(meridiem) !== crossesNoon ? 12 : 0);
  }
  return {
    hour,
    minute: Number(minutes),
    text,
    before: line.slice(0, match.index),
    after: line.slice(match.index + text.length),
  };
}

function onFullClock(time: TimeOfDay, sentence: string): TimeOfDay {
  return meansAfternoon(time, sentence) ? { ...time, hour: time.hour + 12 } : time;
}

/** "At 7" is in the evening unless something says otherwise; "07:00" and "7:30 Uhr" are not. */
function meansAfternoon({ hour, text }: TimeOfDay, sentence: string): boolean {
  if (hour >= 12 || !/^[1-9][\d:.]*$/.test(text) || /\d ?a\.?m?\b/i.test(sentence)) return false;
  if (EVENING.test(sentence)) return true;
  const isSpoken = /\b(at|around) \d/i.test(sentence);
  return hour <= (isSpoken ? 7 : 5) && !MORNING.test(sentence);
}
