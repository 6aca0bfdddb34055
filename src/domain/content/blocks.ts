import { findCards } from './cards';
import { listRowsOf } from './dividers';
import type { Layout } from './layout';
import { paragraphsOf, SHORTEST_LINE } from './lines';
import {
  clip,
  encloses,
  holds,
  hullOf,
  inOrder,
  lengthOf,
  middleOf,
  overlap,
  widen,
  without,
  type Span,
} from './span';

/** A whole boarding pass. Anything taller is a page, and is taken in parts. */
export const TALLEST_BLOCK = 1.6;
/** What is left of a floating button or a photo where a divider or a card cuts it. */
const OFFCUT = 0.03;
const MARGIN = 0.025;
/** A margin stops this far short of a neighbour, so that no sliver of it shows. */
const CLEARANCE = 0.015;
/** Four modules of a QR code half as wide as the screen, near enough. */
const QUIET_ZONE = 0.06;
/** The number printed under a barcode is this close to it. */
const CAPTION_GAP = 0.035;

export interface Block extends Span {
  /** The block with its margin. */
  outer: Span;
  /** Set for a bubble or a card. */
  columns?: Span;
}

type Content = Omit<Block, 'outer'>;

/** Boxes come first, then the rows between dividers, and spacing settles the rest. */
export function findBlocks(layout: Layout, tallest: number): Block[] {
  const cards = findCards(layout, tallest);
  const dividers = layout.dividers.filter(line => !layout.codes.some(code => overlap(code, line)));
  const sections = without(layout.window, [...cards, ...dividers]);
  const loose = sections.flatMap(section => blocksOfSection(layout, section, tallest));
  return inOrder<Content>([...cards, ...loose]).map((content, index, all) => {
    const ground = sections.find(section => encloses(section, content)) ?? layout.window;
    const outer = withMargin(layout, content, all[index - 1], all[index + 1]);
    return { ...content, outer: clip(outer, ground) };
  });
}

/** A code with its caption and quiet zone, without the rest of the card that it is on. */
export function codeBlock(layout: Layout, code: Span): Block {
  const near = widen(code, CAPTION_GAP * layout.picture.unit);
  const content = hullOf(layout.lines.filter(line => overlap(line, near)));
  const above = layout.lines.filter(line => line.end <= content.start).at(-1);
  const below = layout.lines.find(line => line.start >= content.end);
  return { ...content, outer: withMargin(layout, content, above, below) };
}

function blocksOfSection(layout: Layout, section: Span, tallest: number): Span[] {
  const { unit } = layout.picture;
  const lines = layout.lines
    .filter(line => lengthOf(clip(line, section)) > Math.min(lengthOf(line) / 2, OFFCUT * unit))
    .map(line => clip(line, section))
    .filter(line => lengthOf(line) >= SHORTEST_LINE * unit);
  if (lines.length === 0) return [];

  const isListRow =
    lengthOf(section) <= tallest &&
    listRowsOf(layout.dividers, unit).some(row => encloses(row, section));
  const paragraphs = isListRow ? [hullOf(lines)] : paragraphsOf(lines, unit, tallest);

  // An avatar or a small bubble reaches past its text.
  const small = layout.boxes.filter(box => encloses(section, box));
  return paragraphs.map(paragraph =>
    hullOf([
      paragraph,
      ...small.filter(
        box =>
          holds(paragraph, middleOf(box)) &&
          paragraphs.every(other => other === paragraph || !overlap(other, box)),
      ),
    ]),
  );
}

function withMargin(layout: Layout, content: Span, above?: Span, below?: Span): Span {
  const { unit } = layout.picture;
  const quietZones = layout.codes
    .filter(code => overlap(code, content))
    .map(code => widen(code, QUIET_ZONE * unit));
  const roomIn = (gap: number) =>
    Math.max(0, Math.floor(gap / 2), gap - Math.ceil(CLEARANCE * unit));
  return clip(hullOf([widen(content, MARGIN * unit), ...quietZones]), {
    start: above ? content.start - roomIn(content.start - above.end) : layout.window.start,
    end: below ? content.end + roomIn(below.start - content.end) : layout.window.end,
  });
}
