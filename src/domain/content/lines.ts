import type { Ink } from './ink';
import { bestOf, hullOf, isWithin, lengthOf, runsIn, type Span } from './span';

const FAINTEST_TEXT = 12;
const WALLPAPER_CLUTTER = 0.4;
/** Text is drawn to stand out, so bolder strokes than this are content whatever lies behind. */
const BOLDEST_WALLPAPER = 32;
export const SHORTEST_LINE = 0.008;

/** Lines this close always belong together, and lines this far apart never do. */
const TIGHT_GAP = 0.031;
const WIDE_GAP = 0.058;
/** In between, a gap parts two blocks if it is this much wider than the one next to it. */
const PARTING_RATIO = 1.5;
/** An avatar joins its row's lines into one this tall. Two such rows are parted by a small gap. */
const ROW_HEIGHT = { least: 0.11, most: 0.25 };
const ROW_GAP = 0.015;

/** Any thinner, and a gap may be the one between an accent and its letter. */
const THINNEST_GAP_ROWS = 2;
/** A card's two sides. More may be the stems of a headline, which are too long to count as ink. */
const MOST_EDGES_IN_GAP = 2;

/** Unbroken rows of content: lines of text, but also icons and photos. */
export function findLines(ink: Ink, unit: number, window: Span): Span[] {
  const faintest = clutterIn(ink, window) > WALLPAPER_CLUTTER ? BOLDEST_WALLPAPER : FAINTEST_TEXT;
  return runsIn(window, row => ink.boldest[row]! >= faintest).filter(
    line => lengthOf(line) >= SHORTEST_LINE * unit,
  );
}

/** The share of the rows between lines that hold faint strokes: none on a plain page. */
export function clutterIn(ink: Ink, { start, end }: Span): number {
  const between = ink.boldest.subarray(start, end).filter(stroke => stroke < BOLDEST_WALLPAPER);
  return between.filter(stroke => stroke > 0).length / Math.max(1, between.length);
}

/** The widest run of rows that surely holds no text and, among ample ones, the lowest. */
export function widestGap(ink: Ink, unit: number, within: readonly Span[]): Span | undefined {
  const isBlank = (row: number) =>
    ink.boldest[row] === 0 && ink.hardEdges[row]! <= MOST_EDGES_IN_GAP;
  const gaps = within
    .flatMap(rows => runsIn(rows, isBlank))
    .filter(gap => lengthOf(gap) >= THINNEST_GAP_ROWS);
  return bestOf(gaps.reverse(), gap => Math.min(lengthOf(gap), TIGHT_GAP * unit));
}

/** Groups lines by their spacing, as a reader does, into paragraphs of at most `tallest` rows. */
export function paragraphsOf(lines: readonly Span[], unit: number, tallest: number): Span[] {
  const isWholeRow = (line?: Span) => !!line && isWithin(ROW_HEIGHT, lengthOf(line) / unit);
  const groups: Span[][] = [];
  lines.forEach((line, index) => {
    const gap = gapAbove(lines, index);
    const beside = Math.min(gapAbove(lines, index - 1), gapAbove(lines, index + 1));
    const standsOut = gap > TIGHT_GAP * unit && gap > beside * PARTING_RATIO + 1;
    const partsRows = gap > ROW_GAP * unit && isWholeRow(line) && isWholeRow(lines[index - 1]);
    if (gap > WIDE_GAP * unit || standsOut || partsRows) groups.push([]);
    groups.at(-1)?.push(line);
  });
  return groups.flatMap(group => splitToFit(group, tallest));
}

function gapAbove(lines: readonly Span[], index: number): number {
  return (lines[index]?.start ?? Infinity) - (lines[index - 1]?.end ?? -Infinity);
}

/** Parts at the widest gap and, among equals, at the one nearest the middle. */
function splitToFit(lines: readonly Span[], tallest: number): Span[] {
  const whole = hullOf(lines);
  if (lengthOf(whole) <= tallest) return [whole];
  const cut = bestOf(
    [...lines.keys()].slice(1),
    index => gapAbove(lines, index) - Math.abs(index / lines.length - 0.5),
  );
  if (cut === undefined) return [whole];
  return [lines.slice(0, cut), lines.slice(cut)].flatMap(part => splitToFit(part, tallest));
}
