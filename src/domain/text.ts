import { graphemeSegments } from 'unicode-segmenter/grapheme';

/** At most `limit` long by `String.length`, and never cut inside an emoji or an accented letter. */
export function cutText(text: string, limit: number): string {
  if (text.length <= limit) return text;
  for (const { index, segment } of graphemeSegments(text)) {
    if (index + segment.length > limit) return text.slice(0, index);
  }
  return text;
}

/** "1 task", "2 tasks". */
export function countOf(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
