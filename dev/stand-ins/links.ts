import type { IncomingLinks } from '@/native/system';
import { createSignal } from '../phone/signal';
import type { PhoneLifecycle } from './lifecycle';

export function createLinks(lifecycle: PhoneLifecycle, launchLink: string | null) {
  const opened = createSignal<string>();
  return {
    standIn: { initial: async () => launchLink, onOpen: opened.subscribe } satisfies IncomingLinks,
    handles: {
      async openLink(url: string) {
        await lifecycle.handles.returnToApp();
        opened.emit(url);
      },
    },
  };
}
