import type { Band, Size } from '@/domain/geometry';

export interface RenderRequest {
  /** Rounded, and clamped to the image. */
  rows: Band;
  /** Scales the rows to exactly this size, which may change their aspect. */
  size?: Size;
  /** JPEG quality, from 0 to 1. */
  quality: number;
}

/** A temporary JPEG, which the caller keeps or discards. */
export interface RenderedImage extends Size {
  uri: string;
}

/** An image decoded once and held in memory, at 4 bytes a pixel, until it is closed. */
export interface OpenImage {
  size: Size;
  /** Rejects once the image is closed. */
  render(request: RenderRequest): Promise<RenderedImage>;
  /** Waits for renders under way, then frees the pixels. Never rejects, and is safe to repeat. */
  close(): Promise<void>;
}

export type OpenResult =
  | { outcome: 'opened'; image: OpenImage }
  /** Deleted, no longer shared, or in the cloud while offline: the system doesn't say which. */
  | { outcome: 'unavailable' }
  /** Not an image that the phone can decode. */
  | { outcome: 'unreadable' };

export interface Images {
  open(uri: string): Promise<OpenResult>;
  /** Drops the copies that were kept for display. */
  clearCaches(): Promise<void>;
}
