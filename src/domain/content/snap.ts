import { findCodes } from './codes';
import { WORD_OF_INK, type Ink } from './ink';
import type { Picture } from './picture';
import { bestOf, clip, holds, lengthOf, runAround, widen, type Span } from './span';

export type Edge = 'top' | 'bottom';

/** The furthest that an edge slides, as a share of the image's width. */
const REACH = 0.05;
/** About the margin that a tapped block gets. */
const BREATHING_ROOM = 0.022;
/** Enough to recognize a code that only just comes within reach. */
const CODE_SEARCH = 0.2;

/** Less ink than the faintest stroke. */
const CLEAR = 0.1;
/** A gap may still cross the outline of a bubble or an avatar. */
const NEARLY_CLEAR = 0.3;
/** Rows are compared by ratio, and this keeps a speck from counting as far worse than nothing. */
const SPECK = 1;
/** The tips of letters are faint, so a row answers in part for its neighbours, within limits. */
const NEIGHBOUR = { share: 0.3, limit: 4 };
/** Sliding the whole reach has to cut the ink by this factor. */
const WORTH_FULL_REACH = 1.3;
/** From the middle of a line, the edge goes the way that keeps the line in the band. */
const INWARD_HANDICAP = 1.1;

const clamp = (value: number, least: number, most: number) =>
  Math.min(most, Math.max(least, value));

/** Where an edge let go on a source row comes to rest, among the `known` rows of the copy. */
export function snapRow(picture: Picture, ink: Ink, known: Span, row: number, edge: Edge): number {
  const { source, step, unit } = picture;
  const reach = Math.floor(source.width * REACH);
  const copyRow = (sourceRow: number) => Math.floor(sourceRow / step);
  const origin = copyRow(row);
  const near = clip({ start: copyRow(row - reach), end: copyRow(row + reach) + 1 }, known);

  const codes = findCodes(picture, ink, known, clip(widen(near, CODE_SEARCH * unit), known));
  const inCode = (at: number) => codes.some(code => holds(code, at));
  if (!touchesInk(ink, origin) && !inCode(origin)) return row;

  /** A source row in the same gap that leaves breathing room, or else the gap's middle. */
  function withRoom(at: number) {
    const isOpen = (other: number) => ink.amount[other]! < NEARLY_CLEAR && !inCode(other);
    const gap = runAround(at, known, other => isOpen(at) && isOpen(other));
    const room = Math.min(BREATHING_ROOM * unit, lengthOf(gap) / 2);
    return Math.floor(clamp(at + 0.5, gap.start + room, gap.end - room) * step);
  }

  const inReach = (wanted: number) => clamp(wanted, row - reach, row + reach);

  function costOf(wanted: number) {
    const inward = edge === 'top' ? wanted > row : wanted < row;
    const distance = (Math.abs(wanted - row) / reach) * (inward ? INWARD_HANDICAP : 1);
    return severedAt(ink, copyRow(inReach(wanted))) * WORTH_FULL_REACH ** (distance ** 2);
  }

  const places = Array.from({ length: lengthOf(near) }, (_, index) => near.start + index)
    .filter(at => !inCode(at))
    .map(withRoom);
  const rest = inReach(bestOf(places, wanted => -costOf(wanted)) ?? row);
  return copyRow(rest) === origin ? row : rest;
}

/** A lone descender can vanish from the copy, so the rows just under a word count as its own. */
function touchesInk({ amount }: Ink, at: number): boolean {
  return amount[at]! >= CLEAR || [-2, -1, 1].some(away => (amount[at + away] ?? 0) >= WORD_OF_INK);
}

function severedAt({ amount }: Ink, at: number): number {
  const own = amount[at]! + SPECK;
  const shareOf = (row: number) =>
    NEIGHBOUR.share * Math.min(amount[row] ?? 0, NEIGHBOUR.limit * own);
  return own + shareOf(at - 1) + shareOf(at + 1);
}
