import type { Images, OpenImage } from '@/native/images';
import type { TextRecognizer } from '@/native/text';

/** A fake image file holds no pixels: only its size, and which text stands at which row. */
export interface Picture {
  width: number;
  height: number;
  text: Record<number, string>;
}

export function pictureBytes({ width = 1170, height = 2532, text = {} }: Partial<Picture> = {}) {
  return new Uint8Array(Buffer.from(JSON.stringify({ width, height, text })));
}

const pictureOf = (bytes: Uint8Array): Picture => JSON.parse(Buffer.from(bytes).toString());

export function createFakeImages(
  find: (uri: string) => Uint8Array | undefined,
  addTemporary: (name: string, bytes: Uint8Array) => string,
) {
  const opened = new Set<OpenImage>();
  let renders = 0;

  function openPicture({ width, height, text }: Picture) {
    const image: OpenImage = {
      size: { width, height },
      async render({ rows: { top, bottom }, size = { width, height: bottom - top } }) {
        if (!opened.has(image)) throw new Error('The image is closed');
        const inside = Object.entries(text)
          .filter(([row]) => Number(row) >= top && Number(row) < bottom)
          .map(([row, line]) => [Number(row) - top, line]);
        const bytes = pictureBytes({ ...size, text: Object.fromEntries(inside) });
        return { ...size, uri: addTemporary(`render-${++renders}.jpg`, bytes) };
      },
      close: async () => void opened.delete(image),
    };
    opened.add(image);
    return image;
  }

  const images: Images = {
    async open(uri) {
      const bytes = find(uri);
      if (!bytes) return { outcome: 'unavailable' };
      try {
        return { outcome: 'opened', image: openPicture(pictureOf(bytes)) };
      } catch {
        return { outcome: 'unreadable' };
      }
    },
    async clearCaches() {},
  };

  const recognizer: TextRecognizer = {
    recognize: async uri => Object.values(pictureOf(find(uri)!).text),
  };

  return { images: { ...images, opened }, recognizer };
}
