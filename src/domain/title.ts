import { countStatusBarLines } from './details/status-bar';
import type { Task } from './task';
import { cutText } from './text';

const DEFAULT_TITLE_LIMIT = 60;
/** Status-bar text starts above this share of the screen's width, on the tallest bars too. */
const STATUS_BAR_DEPTH = 0.08;

/** The first line of a slice's text, or null if it has none worth the name. */
export function titleFromText(
  lines: readonly string[],
  { sliceTop, sliceWidth }: Pick<Task, 'sliceTop' | 'sliceWidth'>,
): string | null {
  const coversStatusBar = sliceTop < sliceWidth * STATUS_BAR_DEPTH;
  const first = lines[coversStatusBar ? countStatusBarLines(lines) : 0];
  return first === undefined ? null : cutText(first, DEFAULT_TITLE_LIMIT).trim();
}

export function fallbackTitle(formattedDate: string): string {
  return `Screenshot task ${formattedDate}`;
}
