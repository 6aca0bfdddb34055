import type { WidgetSnapshot } from '@/domain/widget-snapshot';
import type { Widget } from '@/native/widget';
import { toDataUrl } from '../phone/blobs';
import type { Conditions } from '../phone/conditions';
import { loadSaved } from '../phone/saved';
import type { PhoneFiles } from './files';

interface State {
  snapshot: WidgetSnapshot | null;
  /** The widget's own copy, as a data URL. */
  thumbnail: string | null;
}

export async function loadWidget(
  files: PhoneFiles,
  conditions: Conditions,
  openLink: (url: string) => Promise<void>,
) {
  const state = await loadSaved<State>('widget', { snapshot: null, thumbnail: null });

  const standIn: Widget = {
    async publish(snapshot, thumbnailUri) {
      conditions.throwIfFaulty('widget');
      const image = thumbnailUri && files.find(thumbnailUri);
      await state.save({ snapshot, thumbnail: image ? await toDataUrl(image) : null });
    },
  };

  return {
    standIn,
    state,
    handles: {
      widget: async () => state.getState().snapshot,
      widgetThumbnail: async () => state.getState().thumbnail,
      tapWidget() {
        const id = state.getState().snapshot?.taskId;
        return openLink(id ? `tearoff://task/${encodeURIComponent(id)}` : 'tearoff://tasks');
      },
    },
  };
}
