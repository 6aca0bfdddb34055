import type { Files } from '@/native/files';
import type { OpenImage } from '@/native/images';
import { createContentReader } from './content-reader';
import { createTileMaker } from './tile-maker';

export type Picture = ReturnType<typeof createPicture>;

/** A decoded image with what is made from it for the screen: tiles, and a map of its content. */
export function createPicture(source: OpenImage, files: Files) {
  let urgentWork: Promise<unknown> = Promise.resolve();
  const patient: OpenImage = {
    ...source,
    render: request => urgentWork.then(() => source.render(request)),
  };
  const tiles = createTileMaker(patient, files);
  const content = createContentReader(patient, files);

  return {
    size: source.size,
    tiles,
    content,
    /** Lends the source to a job that the user waits for. Tiles, analysis and closing wait too. */
    withSource<Result>(job: (image: OpenImage) => Promise<Result>): Promise<Result> {
      const result = job(source);
      urgentWork = Promise.allSettled([urgentWork, result]);
      return result;
    },
    async close(): Promise<void> {
      content.stop();
      await Promise.all([tiles.discard(), urgentWork.then(() => source.close())]);
    },
  };
}
