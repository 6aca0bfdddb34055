import type { Size } from '@/domain/geometry';
import type { Images, OpenImage, RenderedImage, RenderRequest } from '@/native/images';
import { parseUri } from '../phone/blobs';
import type { Conditions } from '../phone/conditions';
import type { PhoneFiles } from './files';
import type { ImageJobs } from './image-worker';
import type { PhonePhotos } from './photo-library';

export function createImages(photos: PhonePhotos, files: PhoneFiles, conditions: Conditions) {
  const open = new Set<OpenImage>();

  // Like a phone's image library, this works off the app's thread.
  const worker = new Worker(new URL('./image-worker', window.location.href));

  function ask<Name extends keyof ImageJobs>(name: Name, ...args: Parameters<ImageJobs[Name]>) {
    const { port1, port2 } = new MessageChannel();
    worker.postMessage([name, args], [port2]);
    return new Promise<Awaited<ReturnType<ImageJobs[Name]>>>((resolve, reject) => {
      port1.onmessage = ({ data }) => (data.error ? reject(data.error) : resolve(data.result));
    }).finally(() => port1.close());
  }

  function hold(id: string, size: Size): OpenImage {
    const renders: Promise<RenderedImage>[] = [];

    async function render(request: RenderRequest): Promise<RenderedImage> {
      if (!open.has(image)) throw new Error('The image is closed');
      conditions.throwIfFaulty('rendering');
      const { file, ...rendered } = await ask('render', id, request);
      return { ...rendered, uri: files.addTemporary(file, `${crypto.randomUUID()}.jpg`) };
    }

    const image: OpenImage = {
      size,
      render(request) {
        const rendering = render(request);
        renders.push(rendering);
        return rendering;
      },
      async close() {
        open.delete(image);
        await Promise.allSettled(renders);
        await ask('close', id);
      },
    };
    open.add(image);
    return image;
  }

  const standIn: Images = {
    async open(uri) {
      const { place, name } = parseUri(uri);
      const blob = place === 'photos' ? photos.original(name) : files.find(uri);
      if (!blob) return { outcome: 'unavailable' };
      const id = crypto.randomUUID();
      const size = await ask('open', id, blob).catch(() => null);
      return size ? { outcome: 'opened', image: hold(id, size) } : { outcome: 'unreadable' };
    },
    // A deleted file's URL is revoked with it, so the browser keeps no copy.
    async clearCaches() {},
  };

  return { standIn, handles: { openImages: async () => open.size } };
}
