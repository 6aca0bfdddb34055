import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, type ImageRef } from 'expo-image-manipulator';
import type { Images, OpenImage } from '../images';
import { rethrowPlainly } from './failure';
import { libraryFileName } from './photos/photos';
import { renderAndRelease, renderJpeg } from './render-jpeg';

function holdOpen(source: ImageRef): OpenImage {
  let rendersSettled: Promise<unknown> = Promise.resolve();
  let closed: Promise<void> | null = null;

  return {
    size: { width: source.width, height: source.height },

    async render(request) {
      if (closed) throw new Error('The image is closed.');
      const rendered = renderJpeg(source, request);
      rendersSettled = Promise.all([rendersSettled, rendered.catch(() => null)]);
      return rendered.catch(rethrowPlainly);
    },

    close: () => (closed ??= rendersSettled.then(() => source.release()).catch(() => {})),
  };
}

/** A failed load reads the same for a missing file as for a broken one. */
async function isOnPhone(uri: string): Promise<boolean> {
  if (uri.startsWith('file:')) return new File(uri).exists;
  // An iOS asset that won't load is as likely to be in iCloud as to be broken.
  return uri.startsWith('content:') && (await libraryFileName(uri)) !== null;
}

export const images: Images = {
  async open(uri) {
    try {
      const source = await renderAndRelease(ImageManipulator.manipulate(uri));
      return { outcome: 'opened', image: holdOpen(source) };
    } catch {
      return { outcome: (await isOnPhone(uri).catch(() => false)) ? 'unreadable' : 'unavailable' };
    }
  },

  async clearCaches() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
