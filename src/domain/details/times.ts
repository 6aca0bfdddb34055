import type { Mention } from './date-mentions';
import type { Span } from './detail';
import { WEEKDAY } from './english-dates';
import {
  anyOf,
  around,
  everywhere,
  LETTER,
  matchesOf,
  pattern,
  words,
  type Surroundings,
} from './text';

interface TimeOfDay {
  hour: number;
  minute: number;
  /** As written: "7:30 PM". */
  text: string;
}

/** Nobody sets a meeting for 18:02: that is when a message was sent. */
export const ODD_MINUTE = /\d:(?!59)\d[1-46-9]/;

const MERIDIEM = '[ap]\\.?m\\b';
const AT = words('at around @ um ab om ore alle las kl[.]? klo às à');
/** "At 4 tomorrow" is a time, and "at 4 shops" isn't. */
const AFTER_HOUR = words(`
  at in for with on or then if so ok this next today tonight tomorrow ${WEEKDAY} de~la du~soir
`);
// 14:30, 6.30pm, 7-9pm, 14h30, 18 Uhr, "ore 21", and a bare 10-2 straight after its day
const CLOCK = pattern`(?<![${LETTER}\d:/]|\d[.,])([01]?\d|2[0-3])(?:[:.h]([0-5]\d))?(?:
  ( ?${MERIDIEM})|(?= ?(?:-|to|and) ?(\d\d?)(?:[:.]\d\d)? ?(${MERIDIEM}))|
  (?: ?(?:uhr|uur|h)\b)|(?= ?(?:-|und|bis|en|tot) ?[\d:.]{1,5} (?:uhr|uur))|(?<=[:h]\d\d)(?!\d)|
  (?<=${AT} [\d.]{1,5})(?=ish|[.,!?](?!\d)| ?$| ${AFTER_HOUR})|
  (?<=between \d\d?)(?= and \d\d?(?![\d ]*[a-z])| and \d\d? ${AFTER_HOUR})|(?=ish| o'?clock)|
  (?<=^\W{1,3}(?:from )?\d\d?)(?= ?(?:-|to) ?1?\d[.!?]?$)
)`;

/** Words that may stand between a day and its time. */
const FILLER = anyOf(`
  ${AT} by before after from between around about until time starts? starting begins?
  doors(?:~open)? kick~?off boarding boards gate~closes check~?in eta dep departs? departure
  arriv[a-z]+ von zwischen gegen uhrzeit beginn abfahrt einlass heure de entre vers a hora tussen
  van vanaf tijd dalle
`);
const ONLY_FILLER = pattern`^[^${LETTER}\d]{0,6}(?:${FILLER}(?:[^${LETTER}\d]{1,4}|$)){0,3}$`;
const SAME_CLAUSE = pattern`^[^.!?\d]{0,40}(?:${AT}|${words('between from tussen zwischen entre')}) $`;
const HAPPENS_AT = pattern`${words(`
  starts? starting begins? finish(?:es)? meet arrive come there you up doors(?:~open)? kick~?off
`)} (?:is )?${AT} $`;
const THEN_THE_DAY = /^(?: ?(?:-|and|to) ?[\d:.apm ]{1,8})?(?: [A-Z]{2,4})?\W*(on )?$/;
const ENDS_IN_PROSE = /(\b[a-z]+ (?!for |on )[a-z]+|\byou) (for |on )?$/;
const BEFORE_LONE_TIME = pattern`(?:${AT}|${words('by before until soir')})(?<!open until) (?=\d)`;
// Messengers put the time inside the bubble: "see you tomorrow 10:42".
const SENT_AT = /\b[a-z]+ [A-Za-z]*(?:day|morrow|night)[.!?]* \d\d?:\d\d(?: ?[APap][Mm])?\W*$/;
const STATION = /^ (?!Read|Seen|Sent|Delivered|Edited)[A-Z]\S{3}/;
const EVENING = pattern`${words(`
  dinner drinks party tonight tonite evening night pub movie concert tarde noche soir sera
`)}`;
const MORNING = pattern`${words('morning breakfast flight train bus departs? departure boarding alarm run gym')}`;

const HOURS = 'one two three four five six seven eight nine ten eleven twelve';
// Sales that "rose last quarter to 5 million" did so at no time of day.
const SPOKEN_CLOCK = pattern`\b(half[ -]past|(?:a )?quarter[ -]past|
  (?<=(?:at|by|around|until|day,?|tomorrow) )(?:a )?quarter[ -]to)
  [ ](1[0-2]|[1-9]|${anyOf(HOURS)})
  (?=[ap]m|\b)(?![:.,]\d|%)`;

/** "Half past 3" becomes "3:30", which every rule for times can read. */
export function withClocksInDigits(text: string): string {
  return text.replace(everywhere(SPOKEN_CLOCK), (_, part: string, named: string) => {
    const hour = Number(named) || HOURS.split(' ').indexOf(named.toLowerCase()) + 1;
    if (/to$/i.test(part)) return `${hour - 1 || 12}:45`;
    return `${hour}:${/half/i.test(part) ? 30 : 15}`;
  });
}

/** The time that goes with a day: part of its mention, or set apart from it as tickets do. */
export function timeOf(
  mention: Mention,
  near: Surroundings,
  linesBelow: string[],
): TimeOfDay | null {
  const { first, text } = mention;
  // "Friday midnight" is the end of Friday, where 00:00 would be its start.
  if (/midnight/i.test(text)) return null;
  const sentence = near.before + text + near.after;
  if (ODD_MINUTE.test(text + near.after) && SENT_AT.test(sentence)) return null;

  const time = first.isCertain('hour')
    ? {
        hour: first.get('hour') ?? 0,
        minute: first.get('minute') ?? 0,
        text: readClock(text)?.text ?? '',
      }
    : (timeOnLine(near) ??
      timeBelow(near, linesBelow) ??
      timeAbove(near) ??
      timeInNextSentence(near));
  return time && onFullClock(time, sentence);
}

/** "Call the dentist at 3pm" names no day, and means this one. */
export function findLoneTime(text: string): (TimeOfDay & Span) | null {
  for (const { text: cue, end: start } of matchesOf(text, BEFORE_LONE_TIME)) {
    const { before, after } = around(text, { start, end: start });
    const time = readClock(cue + after);
    if (time?.before !== cue) continue;
    return { ...onFullClock(time, before + after), start, end: start + time.text.length };
  }
  return null;
}

function timeOnLine({ before, after }: Surroundings): TimeOfDay | null {
  const later = readClock(after);
  if (later && (ONLY_FILLER.test(later.before) || SAME_CLAUSE.test(later.before))) return later;
  const earlier = readClock(before);
  return earlier && THEN_THE_DAY.test(earlier.after) ? earlier : null;
}

function timeBelow({ before, after }: Surroundings, lines: string[]): TimeOfDay | null {
  const distance = lines.findIndex(line => CLOCK.test(line));
  const time = readClock(lines[distance] ?? '');
  if (!time || !ONLY_FILLER.test(time.before)) return null;
  if (lines.slice(1, distance).some(line => /\d/.test(line))) return null;

  const labels = [time.before, lines[distance - 1] ?? ''];
  const isLabelled = labels.some(label => /[a-z]/i.test(label) && ONLY_FILLER.test(label));
  if (isLabelled || !time.text.includes(':')) return time;

  // A bare clock under a sentence is when that message was sent.
  const isSentence = /[a-z!?]/i.test(after) || ENDS_IN_PROSE.test(before);
  const isRange = /^( - |-| to )\d/.test(time.after);
  const isPlanned = !ODD_MINUTE.test(time.text) || STATION.test(time.after);
  return isRange || (isPlanned && !isSentence && distance === 0) ? time : null;
}

/** "Party on Saturday! It starts at 8." */
function timeInNextSentence({ after, below }: Surroundings): TimeOfDay | null {
  const time = readClock(`${after} ${below}`);
  return time && HAPPENS_AT.test(time.before) ? time : null;
}

/** The status bar's clock is above a date too, so this asks for a label or a round AM or PM time. */
function timeAbove({ above, before }: Surroundings): TimeOfDay | null {
  const time = before === '' ? readClock(above) : null;
  const isPlanned =
    time && (/[a-z]{3}/i.test(time.before) || (/m$/i.test(time.text) && time.minute % 15 === 0));
  return isPlanned && ONLY_FILLER.test(time.before) ? time : null;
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
  const isSpoken = /(\bat|around|@) \d/i.test(sentence);
  return hour <= (isSpoken ? 7 : 5) && !MORNING.test(sentence);
}
