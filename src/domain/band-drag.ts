import { type BandEdge, clamp, drawBand, heightOf, moveBand, moveEdge } from './band';
import type { Band } from './geometry';
import { type PictureLayout, rowAtY, yOfRow } from './picture-layout';

// Lengths are points, and `y` counts from the top of the scrolling content.

/** A grip's touch area. It lies outside the band, in the middle of its edge. */
export const GRIP = { width: 120, height: 44 };
/** A finger that strays no further has only tapped. */
export const TAP_SLOP = 5;

const SCROLL_ZONE = 56;
/** Points a millisecond at the frame's edge. Beyond it, the speed grows to four times that. */
const SCROLL_SPEED = 0.7;

/** What a drag does: resize by one edge, move the band, or draw a new one. */
export type DragKind = BandEdge | 'move' | 'draw';

export function isEdge(kind: DragKind | undefined): kind is BandEdge {
  'worklet';
  return kind === 'top' || kind === 'bottom';
}

export interface DragStart {
  kind: DragKind;
  band: Band;
  y: number;
}

/** What a touch takes hold of. A band that fills the frame lets it through, so it can scroll. */
export function partAt(
  layout: PictureLayout,
  band: Band,
  touch: { x: number; y: number },
): BandEdge | 'move' | null {
  'worklet';
  const above = yOfRow(layout, band.top) - touch.y;
  const below = touch.y - yOfRow(layout, band.bottom);
  if (above < 0 && below < 0) {
    const fillsFrame = heightOf(band) * layout.scale > layout.frame.height - 2 * GRIP.height;
    return fillsFrame ? null : 'move';
  }
  const isCentred = Math.abs(touch.x - layout.frame.width / 2) <= GRIP.width / 2;
  if (!isCentred || Math.max(above, below) > GRIP.height) return null;
  return above >= 0 ? 'top' : 'bottom';
}

/** The band once the finger has gone `travel` down the content, scrolling included. */
export function draggedBand(layout: PictureLayout, start: DragStart, travel: number): Band {
  'worklet';
  const { kind, band } = start;
  const rows = travel / layout.scale;
  if (kind === 'move') return moveBand(band, rows, layout.image);
  if (isEdge(kind)) return moveEdge(band, kind, band[kind] + rows, layout.image);
  const from = rowAtY(layout, start.y);
  return drawBand(from, from + rows, layout.image);
}

/**
 * Points a millisecond to scroll by, for a finger that went between two heights in the frame.
 * Taking hold of something near an end scrolls nothing until the finger heads for that end.
 */
export function autoScrollSpeed(frameHeight: number, from: number, to: number): number {
  'worklet';
  const zone = Math.min(SCROLL_ZONE, frameHeight / 4);
  const upper = Math.min(zone, from - 2 * TAP_SLOP);
  const lower = Math.max(frameHeight - zone, from + 2 * TAP_SLOP);
  const depth = clamp((to - clamp(to, upper, lower)) / zone, -2, 2);
  return depth * Math.abs(depth) * SCROLL_SPEED;
}
