import { createStore } from 'zustand/vanilla';
import { causeOf } from '@/domain/failure';
import { rowsOfTile, sizeOfTile, type TileGrade } from '@/domain/tiles';
import type { Files } from '@/native/files';
import type { OpenImage } from '@/native/images';

const TILE_QUALITY = 0.92;
const MOST_URGENT_FIRST: TileGrade[] = ['sharp', 'rough'];

/** Each grade's files, by tile. */
interface TilesState extends Record<TileGrade, Record<number, string>> {
  /** Why work has stopped, until `retry`. */
  failure: string | null;
}

export type TileMaker = ReturnType<typeof createTileMaker>;

/** Cuts tiles from an open image, one at a time, so that those scrolled past are never made. */
export function createTileMaker(image: OpenImage, files: Files) {
  const made = createStore<TilesState>(() => ({ sharp: {}, rough: {}, failure: null }));
  const wanted: Record<TileGrade, readonly number[]> = { sharp: [], rough: [] };
  let underWay: Promise<void> | null = null;
  let isDiscarded = false;

  async function make(grade: TileGrade, tile: number): Promise<void> {
    const { uri } = await image.render({
      rows: rowsOfTile(image.size, tile),
      size: sizeOfTile(image.size, tile, grade),
      quality: TILE_QUALITY,
    });
    made.setState(state => ({ [grade]: { ...state[grade], [tile]: uri } }));
  }

  function makeNext(): void {
    const state = made.getState();
    if (underWay || isDiscarded || state.failure) return;
    for (const grade of MOST_URGENT_FIRST) {
      const tile = wanted[grade].find(index => !state[grade][index]);
      if (tile === undefined) continue;
      underWay = make(grade, tile)
        .catch((error: unknown) => {
          if (!isDiscarded) made.setState({ failure: causeOf(error) });
        })
        .then(() => {
          underWay = null;
          makeNext();
        });
      return;
    }
  }

  return {
    made,
    /** Takes the place of the last request for this grade. */
    want(grade: TileGrade, tiles: readonly number[]): void {
      wanted[grade] = tiles;
      makeNext();
    },
    retry(): void {
      made.setState({ failure: null });
      makeNext();
    },
    async discard(): Promise<void> {
      isDiscarded = true;
      await underWay;
      const uris = MOST_URGENT_FIRST.flatMap(grade => Object.values(made.getState()[grade]));
      await Promise.all(uris.map(uri => files.discard(uri)));
    },
  };
}
