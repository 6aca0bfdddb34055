import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';
import type { Files, SliceFolder } from '../files';
import { ensured, fileIn, removeIfThere, scratchFolder } from './folders';

/** Where expo-image-manipulator and expo-image-picker leave their results. */
const LIBRARY_CACHES = ['ImageManipulator', 'ImagePicker'];

/** Kept as text, because every list row asks for a URI and each `File` is a native object. */
const SLICES_URI = `${Paths.document.uri}slices/`;

const sliceFolder = () => new Directory(SLICES_URI);

const slices: SliceFolder = {
  uriOf: name => SLICES_URI + encodeURIComponent(name),

  async keep(temporaryUri, name) {
    const file = new File(temporaryUri);
    if (!file.size) throw new Error('The image file is empty. The phone may be out of space.');
    await file.move(fileIn(ensured(sliceFolder()), name), { overwrite: true });
  },

  // Directory.list() would block while it makes a native object for each of thousands of files.
  names: async () => (sliceFolder().exists ? readDirectoryAsync(SLICES_URI) : []),

  hasBytes: name => fileIn(sliceFolder(), name).size > 0,

  remove: async name => removeIfThere(fileIn(sliceFolder(), name)),
  removeAll: async () => removeIfThere(sliceFolder()),
};

export const files: Files = {
  slices,

  read: async uri => new File(uri).bytes(),

  async openReader(uri) {
    const file = new File(uri);
    const handle = file.open(FileMode.ReadOnly);
    return {
      size: file.size,
      async read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: () => handle.close(),
    };
  },

  async createTemporary(name) {
    const file = fileIn(ensured(scratchFolder()), name);
    file.create({ overwrite: true });
    const handle = file.open(FileMode.Truncate);
    return {
      uri: file.uri,
      write: bytes => handle.writeBytes(bytes),
      close: async () => handle.close(),
    };
  },

  async discard(temporaryUri) {
    try {
      const file = new File(temporaryUri);
      // Anything outside the cache is a slice or the user's own file.
      if (file.uri.startsWith(Paths.cache.uri)) file.delete();
    } catch {
      // It is gone already, or the next sweep gets it.
    }
  },

  async sweepTemporary() {
    removeIfThere(scratchFolder());
    for (const name of LIBRARY_CACHES) removeIfThere(new Directory(Paths.cache, name));
  },
};
