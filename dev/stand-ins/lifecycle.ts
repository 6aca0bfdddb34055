import type { AppPresence, Lifecycle } from '@/native/system';
import { createSignal } from '../phone/signal';

export function createLifecycle() {
  const changes = createSignal<AppPresence>();
  let presence: AppPresence = 'foreground';

  function moveTo(next: AppPresence) {
    if (next === presence) return;
    presence = next;
    changes.emit(next);
  }

  document.addEventListener('visibilitychange', () =>
    moveTo(document.hidden ? 'background' : 'foreground'),
  );

  return {
    standIn: { onChange: changes.subscribe } satisfies Lifecycle,
    /** The user leaves the app, does something elsewhere on the phone, and comes back. */
    async whileAway(errand: () => Promise<unknown>) {
      moveTo('background');
      await errand().finally(() => moveTo('foreground'));
    },
    handles: {
      leaveApp: async () => moveTo('background'),
      returnToApp: async () => moveTo('foreground'),
    },
  };
}

export type PhoneLifecycle = ReturnType<typeof createLifecycle>;
