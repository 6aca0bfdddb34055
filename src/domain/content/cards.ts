import type { Box } from './boxes';
import { listRowsOf, SHORTEST_DIVIDER } from './dividers';
import { COLUMNS } from './grid';
import { WORD_OF_INK } from './ink';
import type { Layout } from './layout';
import type { Picture } from './picture';
import { encloses, holds, lengthOf, overlap, runsIn, widen, without, type Span } from './span';

/** Narrower boxes are avatars and icons, which go with the text beside them, if there is any. */
const NARROWEST_CARD = 0.22 * COLUMNS;
const SHORTEST_CARD = 0.075;
/** Only a dialog lies over text. A smaller box that ends in mid-line is a chance likeness. */
const SHORTEST_DIALOG = 0.25;
/** One hairline sets off a card's heading. More make it a list. */
const FEWEST_LIST_DIVIDERS = 2;
/** How far a box's measured end may be from its border. */
const SLACK = 0.015;
const NEIGHBOUR_CONTRAST = 32;

/** The boxes that are blocks in themselves: bubbles, cards and dialogs, but not what is on them. */
export function findCards(
  { boxes, codes, dividers, ink, lines, picture }: Layout,
  tallest: number,
): Box[] {
  const slack = SLACK * picture.unit;
  const wide = boxes.filter(box => lengthOf(box.columns) >= SHORTEST_DIVIDER);
  const isOutline = (line: Span) =>
    wide.some(box => holds(widen(line, slack), box.start) || holds(widen(line, slack), box.end));
  const hairlines = dividers.filter(line => line.thin && !isOutline(line));
  const isList = (box: Box) =>
    hairlines.filter(line => encloses(widen(box, -2 * slack), line)).length >= FEWEST_LIST_DIVIDERS;
  const listRows = listRowsOf(dividers, picture.unit).filter(row => row.ruled);
  const isOnListRow = (box: Box) =>
    !wide.includes(box) && listRows.some(row => encloses(widen(row, slack), box));
  const cutsText = (box: Box) =>
    lengthOf(box) < SHORTEST_DIALOG * picture.unit &&
    [box.start, box.end].some(
      row => Math.min(ink.amount[row - 1]!, ink.amount[row]!) >= WORD_OF_INK,
    );
  const splitsCode = (box: Box) => codes.some(code => overlap(code, box) && !encloses(box, code));
  const isBroad = (box: Box) => lengthOf(box.columns) * picture.breadth >= NARROWEST_CARD;
  const isOn = (box: Box, other: Box) =>
    lengthOf(other) > lengthOf(box) && encloses(widen(other, slack), box);

  const outermost = boxes
    .filter(box => lengthOf(box) >= SHORTEST_CARD * picture.unit && lengthOf(box) <= tallest)
    .filter(box => isBroad(box) || standsAlone(picture, box))
    .filter(box => lines.some(line => encloses(widen(box, slack), line)))
    .filter(box => !isList(box) && !isOnListRow(box) && !cutsText(box) && !splitsCode(box))
    .filter((box, _, all) => !all.some(other => isOn(box, other)));

  const cards: Box[] = [];
  for (const box of outermost.sort((a, b) => prominenceOf(b) - prominenceOf(a))) {
    if (!cards.some(card => overlap(widen(card, -slack), box))) cards.push(box);
  }
  return cards;
}

/** Where two overlap in part, as a dialog does the dimmed cards behind it, this one is on top. */
function prominenceOf(box: Box): number {
  return lengthOf(box) * lengthOf(box.columns) * Math.sqrt(box.contrast);
}

function standsAlone({ luma }: Picture, box: Box): boolean {
  const sides = without({ start: 2, end: COLUMNS - 1 }, [widen(box.columns, 3)]);
  return [0.3, 0.5, 0.7].every(share => {
    const first = Math.floor(box.start + share * lengthOf(box)) * COLUMNS;
    const isEdge = (column: number) =>
      Math.abs(luma[first + column]! - luma[first + column - 1]!) >= NEIGHBOUR_CONTRAST;
    return sides.every(side => runsIn(side, isEdge).length === 0);
  });
}
