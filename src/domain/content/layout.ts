import { findDividers, type Divider } from './dividers';
import { findBoxes, type Box } from './boxes';
import { findCodes } from './codes';
import type { Picture } from './picture';
import type { Ink } from './ink';
import { findLines } from './lines';
import { findOutlines } from './outlines';
import { merged, type Span } from './span';

/** The things that blocks are made of, within a window of rows. */
export interface Layout {
  picture: Picture;
  ink: Ink;
  window: Span;
  /** From the top, and apart from each other. A code lies whole within one. */
  lines: Span[];
  codes: Span[];
  boxes: Box[];
  dividers: Divider[];
}

export function layoutOf(picture: Picture, ink: Ink, window: Span): Layout {
  const codes = findCodes(picture, ink, window);
  const lines = merged([...findLines(ink, picture.unit, window), ...codes]);
  const dividers = findDividers(picture, window);
  const boxes = [...findBoxes(picture, window), ...findOutlines(picture, dividers, lines)];
  return { picture, ink, window, codes, lines, boxes, dividers };
}
