import type { WidgetSnapshot } from '@/domain/widget-snapshot';

export interface Widget {
  /**
   * Stores the snapshot where the widget reads it, with a copy of the image at `thumbnailUri` named
   * `snapshot.thumbUri`, drops older thumbnails, and asks the system to redraw.
   */
  publish(snapshot: WidgetSnapshot, thumbnailUri: string | null): Promise<void>;
}
