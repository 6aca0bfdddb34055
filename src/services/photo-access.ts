import { isGranted, type PhotoAccess } from '@/native/photo-library';
import type { Unsubscribe } from '@/native/system';
import type { Core } from './core';

/** One capture fires several change events within this time. */
const CHANGE_BURST_MS = 120;

/** Keeps the library store true: the access level, and a new revision after every change. */
export function createPhotoAccess({ device, library, settings, lifetime }: Core) {
  let stopListening: Unsubscribe | undefined;
  let burst: ReturnType<typeof setTimeout> | undefined;

  function onLibraryChange(): void {
    burst ??= setTimeout(() => {
      burst = undefined;
      void refresh();
    }, CHANGE_BURST_MS);
  }

  function adopt(access: PhotoAccess): void {
    if (lifetime.hasEnded()) return;
    if (isGranted(access)) {
      stopListening ??= device.photos.onChange(onLibraryChange);
      finishOnboarding();
    } else {
      stopListening?.();
      stopListening = undefined;
    }
    library.setState(({ revision }) => ({ access, revision: revision + 1 }));
  }

  function finishOnboarding(): void {
    if (!settings.getState().onboarded) settings.update({ onboarded: true });
  }

  async function refresh(): Promise<void> {
    adopt(await device.photos.access().catch(() => library.getState().access));
  }

  return {
    refresh,
    start(): void {
      lifetime.onEnd(
        device.lifecycle.onChange(presence => presence === 'foreground' && void refresh()),
      );
      lifetime.onEnd(() => {
        clearTimeout(burst);
        stopListening?.();
      });
    },
    async request(): Promise<void> {
      adopt(await device.photos.requestAccess());
      finishOnboarding();
    },
    async chooseMore(): Promise<void> {
      await device.photos.chooseMore();
      await refresh();
    },
  };
}
