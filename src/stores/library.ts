import { createStore } from 'zustand/vanilla';
import type { PhotoAccess } from '@/native/photo-library';

/** What the app can see of the photo library right now. Not stored. */
export interface LibraryState {
  access: PhotoAccess;
  /** Goes up whenever what the app can see may have changed, so that watchers look again. */
  revision: number;
}

export function createLibraryStore() {
  return createStore<LibraryState>(() => ({ access: 'undetermined', revision: 0 }));
}
