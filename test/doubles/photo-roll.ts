import { freshState, isIos } from './native';
import { aPicture } from './picture';

const state = freshState(() => ({
  assets: new Map(),
  lastRow: 0,
  access: 'undetermined',
  /** The user's answers to the system's prompts. */
  accessAnswer: 'full',
  deleteAnswer: 'allow',
  /** Each prompt that the system showed: 'access', 'chooseMore' or 'delete'. */
  prompts: [] as string[],
  /** What iOS says on a cancel, in the phone's language. */
  cancelText: 'The operation couldn’t be completed. (PHPhotosErrorDomain error 3072.)',
  queriesFail: false,
  rowsRead: 0,
  listeners: new Set<(event: object) => void>(),
}));

function announceChange() {
  state.listeners.forEach(listener => listener(isIos ? { hasIncrementalChanges: false } : {}));
}

/** The phone's photos, as the user and other apps handle them. */
export const photoRoll = Object.assign(state, {
  /** Adds a screenshot, unless `isScreenshot` (for iOS) or `path` (for Android) says otherwise. */
  add({ takenAt = Date.now(), picture = aPicture(), path = '', ...overrides } = {}) {
    const row = ++state.lastRow;
    const id = isIos ? `A${row}-4F6B/L0/001` : String(row);
    const file = path || `/storage/emulated/0/Pictures/Screenshots/Screenshot_${row}.png`;
    state.assets.set(id, {
      id,
      row,
      filename: file.split('/').pop(),
      uri: isIos ? `ph://${id}` : `file://${file}`,
      mediaType: 'photo',
      width: picture?.width,
      height: picture?.height,
      creationTime: takenAt,
      modificationTime: takenAt,
      picture,
      isScreenshot: true,
      /** Chosen by the user under limited access. */
      isShared: false,
      isUndeletable: false,
      ...overrides,
    });
    announceChange();
    return id;
  },

  remove(id) {
    state.assets.delete(id);
    announceChange();
  },

  visible(id) {
    const asset = state.assets.get(id);
    const isVisible = state.access === 'full' || (state.access === 'limited' && asset?.isShared);
    return isVisible ? asset : undefined;
  },

  visibleAt(uri) {
    const prefix = isIos ? 'ph://' : 'content://media/external/images/media/';
    return uri.startsWith(prefix) ? photoRoll.visible(uri.slice(prefix.length)) : undefined;
  },
});
