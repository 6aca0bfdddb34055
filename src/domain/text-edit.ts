import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { cutText } from './text';

/**
 * Holds an edit to a field's limit by cutting what was just typed or pasted, never the text after
 * it. A field's own `maxLength` would cut inside an emoji.
 */
export function limitEdit(before: string, after: string, limit: number): string {
  if (after.length <= limit) return after;
  const old = [...splitGraphemes(before)];
  let headLength = 0;
  let headCount = 0;
  for (const character of old) {
    if (!after.startsWith(character, headLength)) break;
    headLength += character.length;
    headCount++;
  }
  let tailStart = after.length;
  for (const character of old.slice(headCount).reverse()) {
    if (!after.endsWith(character, tailStart)) break;
    tailStart -= character.length;
  }
  const tail = after.slice(tailStart);
  const edited = cutText(after.slice(0, tailStart), limit - tail.length);
  // An accent or a skin tone that doesn't fit must not take its letter or emoji with it.
  return (edited.length < headLength ? before.slice(0, headLength) : edited) + tail;
}

/** Cuts a text for display, with a sign that there is more. */
export function shorten(text: string, limit: number): string {
  return text.length > limit ? `${cutText(text, limit).trimEnd()}…` : text;
}
