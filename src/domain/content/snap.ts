import { clamp, type BandEdge } from '../band';
import { findCodes } from './codes';
import { inkIn, WORD_OF_INK, type Ink } from './ink';
import { clutterIn } from './lines';
import type { Picture } from './picture';
import { bestOf, clip, holds, lengthOf, placesIn, runAround, widen, type Span } from './span';

/** The furthest that an edge slides, as a share of the image's width. */
const REACH = 0.05;
/** About the margin that a tapped block gets. */
const BREATHING_ROOM = 0.022;
/** Enough to recognize a code that only just comes within reach. */
const CODE_SEARCH = 0.2;

/** The rows this far either way show what the ground is like. */
const GROUND_SEARCH = 0.55;
const BUSY_CLUTTER = 0.6;
/**
 * The faintest edge that may be a letter's, and the ink that a clear row stays under. On a plain
 * ground the palest mark counts. On a wallpaper or a map, it would drown the gaps.
 */
const GROUNDS = { plain: { faintest: 8, clear: 0.1 }, busy: { faintest: 18, clear: 0.45 } };

/** A gap may still cross the outline of a bubble or an avatar. */
const NEARLY_CLEAR = 0.3;
/** Rows are compared by ratio, and this keeps a speck from counting as far worse than nothing. */
const SPECK = 1.5;
/** The tips of letters are faint, so a row answers in part for its neighbours, within limits. */
const NEIGHBOUR = { share: 0.3, limit: 4 };
/** Sliding the whole reach has to cut the ink by this factor. */
const WORTH_FULL_REACH = 1.3;
/** From the middle of a line, the edge goes the way that keeps the line in the band. */
const INWARD_HANDICAP = 1.1;

/** Where an edge let go on a source row comes to rest, among the `known` rows of the copy. */
export function snapRow(
  picture: Picture,
  ink: Ink,
  known: Span,
  row: number,
  edge: BandEdge,
): number {
  const { source, step, unit } = picture;
  const reach = Math.floor(source.width * REACH);
  const copyRow = (sourceRow: number) => Math.floor(sourceRow / step);
  const origin = copyRow(row);
  const near = clip({ start: copyRow(row - reach), end: copyRow(row + reach) + 1 }, known);
  const around = (share: number) => clip(widen(near, share * unit), known);

  const codes = findCodes(picture, ink, known, around(CODE_SEARCH));
  const inCode = (at: number) => codes.some(code => holds(code, at));
  const ground =
    clutterIn(ink, around(GROUND_SEARCH)) > BUSY_CLUTTER ? GROUNDS.busy : GROUNDS.plain;
  const weighed = around(3 * BREATHING_ROOM);
  const text = inkIn(picture, weighed, ground.faintest);
  if (!touchesInk(text, origin, ground.clear) && !inCode(origin)) return row;

  /** A source row in the same gap that leaves breathing room, or else the gap's middle. */
  function withRoom(at: number) {
    const isOpen = (other: number) => text.amount[other]! < NEARLY_CLEAR && !inCode(other);
    const gap = runAround(at, weighed, other => isOpen(at) && isOpen(other));
    const room = Math.min(BREATHING_ROOM * unit, lengthOf(gap) / 2);
    return Math.floor(clamp(at + 0.5, gap.start + room, gap.end - room) * step);
  }

  const inReach = (wanted: number) => clamp(wanted, row - reach, row + reach);

  function costOf(wanted: number) {
    const inward = edge === 'top' ? wanted > row : wanted < row;
    const distance = (Math.abs(wanted - row) / reach) * (inward ? INWARD_HANDICAP : 1);
    return severedAt(text, copyRow(inReach(wanted))) * WORTH_FULL_REACH ** (distance ** 2);
  }

  const places = placesIn(near)
    .filter(at => !inCode(at))
    .map(withRoom);
  const rest = inReach(bestOf(places, wanted => -costOf(wanted)) ?? row);
  return copyRow(rest) === origin ? row : rest;
}

/** A lone descender can vanish from the copy, so the rows just under a word count as its own. */
function touchesInk({ amount }: Ink, at: number, clear: number): boolean {
  return amount[at]! >= clear || [-2, -1, 1].some(away => (amount[at + away] ?? 0) >= WORD_OF_INK);
}

function severedAt({ amount }: Ink, at: number): number {
  const own = amount[at]! + SPECK;
  const shareOf = (row: number) =>
    NEIGHBOUR.share * Math.min(amount[row] ?? 0, NEIGHBOUR.limit * own);
  return own + shareOf(at - 1) + shareOf(at + 1);
}
