import { isNumbered, type Mention } from './date-mentions';
import { roleOf } from './date-roles';
import type { Span } from './detail';
import { around, matchesOf } from './text';

const MIN_ROWS = 3;
const CLOCK = /\d\d?:\d\d(?: ?[ap]m)?/i;
const OWN_REPLY = /^(?:You|Du|Vous|Tú|Tu|Jij|Você) ?:/m;
const YESTERDAY = /^(?:Yesterday|Gestern|Hier|Ayer|Ieri|Gisteren|Ontem)$/;
// A row's date follows a name. "See you Friday" and "Anna: Friday" are what somebody wrote.
const IN_MESSAGE = /(?:^| )[a-zà-ÿ']+,? $|:/;

/** The dates in a list of conversations, which only say when each was last written in. */
export function findConversationDates(text: string, mentions: Mention[]): Mention[] {
  const endsRow = (span: Span) => {
    const near = around(text, span);
    const isLast = /^[ >›]*$/.test(near.after);
    return isLast && !IN_MESSAGE.test(near.before) && roleOf(near, span.start) === 'plain';
  };
  const days = mentions.filter(
    day => !CLOCK.test(day.text) && !/^on /i.test(day.text) && endsRow(day),
  );
  const lastDay = days[days.length - 1];
  if (!lastDay) return [];

  // The newest come first, so today's rows, which show a time, are never the last.
  const clocks = matchesOf(text, CLOCK).filter(endsRow);
  if (clocks.some(clock => clock.start > lastDay.start)) return [];

  const rows = clocks.length + days.length;
  const isList = OWN_REPLY.test(text)
    ? rows > 1
    : rows >= MIN_ROWS && (days.some(day => YESTERDAY.test(day.text)) || runsBackwards(days));
  return isList ? days : [];
}

function runsBackwards(days: Mention[]): boolean {
  const times = days.filter(isNumbered).map(day => day.first.date().getTime());
  return (
    new Set(times).size >= MIN_ROWS &&
    times.every((time, index) => time <= (times[index - 1] ?? time))
  );
}
