import { codeBlock, findBlocks, TALLEST_BLOCK, type Block } from './blocks';
import { COLUMNS } from './grid';
import type { Layout } from './layout';
import { contentArea } from './screen-furniture';
import { bestOf, clip, encloses, lengthOf, middleOf, overlap, without, type Span } from './span';

/** Unbroken rows any taller are a picture, not a line of text. */
const TALLEST_LINE = 0.18;
const PICTURE_WEIGHT = 0.02;
/** A large photo beats the buttons around it, but not a few lines of text. */
const LARGE_PHOTO = { shortest: 0.5, interest: 0.4 };
/** About three full lines. More text than that makes a block no likelier. */
const AMPLE_INK = 2000;
const CARD_BONUS = 1.3;
const BUTTON_WEIGHT = 0.5;
/** One line alone is mostly a heading, a tab or a search field. */
const LONE_LINE = { tallest: 0.06, weight: 0.6 };
/** In a chat, even the shortest message beats a time stamp. Tasks mostly come from others. */
const BUBBLE_BONUS = { received: 0.8, sent: 0.5 };
/** A ticket's code is why the screenshot was taken. */
const CODE_BONUS = 4;
/** People bring what they want near the top before they take a screenshot. */
const FOCUS = 0.2;
/** In a chat it is the newest message, at the bottom. */
const CHAT_FOCUS = 0.9;
/** A bubble's middle is at least this far from the screen's. */
const OFF_CENTRE = 0.03 * COLUMNS;
/** It keeps to one side, with at most an avatar in between. */
const BUBBLE_INSET = 0.2 * COLUMNS;

/** The rows of the block in view that the screenshot was most likely taken for. */
export function likelyRows(layout: Layout, view: Span, taken: readonly Span[]): Span | null {
  const area = clip(contentArea(layout), view);
  const free = without(area, taken);
  const blocks = findBlocks(layout, Math.min(TALLEST_BLOCK * layout.picture.unit, lengthOf(area)));
  const isFree = (block: Block) => free.some(part => encloses(part, block));
  const whole = blocks.filter(isFree);
  const codes = layout.codes
    .filter(code => !whole.some(block => encloses(block, code)))
    .map(code => codeBlock(layout, code))
    .filter(isFree);
  const photos = largePhotos(layout, area).filter(isFree);

  const isChat = blocks.filter(block => encloses(area, block) && isBubble(block)).length >= 2;
  const best = bestOf([...whole, ...codes, ...photos], block => {
    const place = (middleOf(block) - area.start) / lengthOf(area);
    const interest = photos.includes(block)
      ? LARGE_PHOTO.interest
      : interestOf(layout, block) + (isChat ? bubbleBonus(block) : 0);
    return interest * (1 - Math.abs(place - (isChat ? CHAT_FOCUS : FOCUS)));
  });
  const room = best && free.find(part => encloses(part, best));
  return best && room ? clip(best.outer, room) : null;
}

/** A photo often runs under the bars, so it is trimmed to the area if most of it is there. */
function largePhotos({ codes, lines, picture }: Layout, area: Span): Block[] {
  return lines
    .filter(line => lengthOf(line) >= LARGE_PHOTO.shortest * picture.unit)
    .filter(line => !codes.some(code => overlap(code, line)))
    .map(line => ({ ...clip(line, area), outer: line }))
    .filter(photo => lengthOf(photo) > lengthOf(photo.outer) / 2);
}

function isBubble({ columns }: Block): boolean {
  return (
    columns !== undefined &&
    Math.abs(middleOf(columns) - COLUMNS / 2) >= OFF_CENTRE &&
    Math.min(columns.start, COLUMNS - columns.end) <= BUBBLE_INSET
  );
}

function bubbleBonus(block: Block): number {
  if (!block.columns || !isBubble(block)) return 0;
  return middleOf(block.columns) < COLUMNS / 2 ? BUBBLE_BONUS.received : BUBBLE_BONUS.sent;
}

function shapeWeight(block: Block): number {
  if (!block.columns) return 1;
  return isBubble(block) || lengthOf(block.columns) > COLUMNS / 2 ? CARD_BONUS : BUTTON_WEIGHT;
}

function interestOf({ codes, ink, lines, picture }: Layout, block: Block): number {
  if (codes.some(code => overlap(code, block))) return CODE_BONUS;
  let text = 0;
  let rows = 0;
  for (const line of lines.filter(line => overlap(line, block))) {
    const weight = lengthOf(line) > TALLEST_LINE * picture.unit ? PICTURE_WEIGHT : 1;
    const { start, end } = clip(line, block);
    rows += end - start;
    for (let row = start; row < end; row++) text += ink.amount[row]! * weight;
  }
  const isLone = rows <= LONE_LINE.tallest * picture.unit;
  return (
    Math.sqrt(Math.min(1, text / AMPLE_INK)) * (isLone ? LONE_LINE.weight : 1) * shapeWeight(block)
  );
}
