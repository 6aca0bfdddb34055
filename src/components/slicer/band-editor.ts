import { createStore } from 'zustand/vanilla';
import {
  type BandEdge,
  fitBand,
  heightOf,
  moveEdge,
  snapEdges,
  startingBand,
  wholeOf,
} from '@/domain/band';
import { type DragKind, isEdge } from '@/domain/band-drag';
import type { Band } from '@/domain/geometry';
import { spansScreens } from '@/domain/picture-layout';
import type { System } from '@/native/system';
import type { Picture } from '@/services/picture';

const EDGES: BandEdge[] = ['top', 'bottom'];
/** Rows between the probes for a neighbouring block: fewer than any block has. */
const PROBE_ROWS = 24;

/** How the band came to be where it is, which decides how the screen follows it. */
type Cause = 'drag' | 'snap' | 'nudge' | 'choice' | 'opening' | 'next';

interface EditorState {
  /** Where the band rests. During a drag, only the UI thread knows where it is. */
  band: Band;
  cause: Cause;
  /** The edge touched last, which the nudge buttons move. */
  edge: BandEdge;
  snaps: boolean;
  isDragging: boolean;
}

export type BandEditor = ReturnType<typeof createBandEditor>;

/** Everything that places the band, short of following a finger. */
export function createBandEditor(
  { size, content }: Pick<Picture, 'size' | 'content'>,
  system: Pick<System, 'haptic'>,
) {
  const state = createStore<EditorState>(() => ({
    band: startingBand(size),
    cause: 'opening',
    edge: 'bottom',
    snaps: true,
    isDragging: false,
  }));
  let actions = 0;
  let suggestsAs: Cause | null = 'opening';

  /** Starts something that the user did, and gives a check that they have done nothing since. */
  function act(): () => boolean {
    const action = ++actions;
    suggestsAs = null;
    return () => action === actions;
  }

  const place = (rows: Band, cause: Cause) => state.setState({ band: fitBand(rows, size), cause });
  const readAround = (row: number) => content.read({ top: row, bottom: row + 1 });

  function choose(rows: Band): void {
    act();
    place(rows, 'choice');
    system.haptic('tick');
  }

  function touchEdge(edge: BandEdge): void {
    suggestsAs = null;
    state.setState({ edge });
  }

  async function blockBeyond(edge: BandEdge, isWanted: () => boolean): Promise<Band | null> {
    const from = state.getState().band[edge];
    const way = edge === 'top' ? -1 : 1;
    for (let row = from + way; row >= 0 && row < size.height; row += way * PROBE_ROWS) {
      await readAround(row);
      if (!isWanted()) break;
      const block = content.blockAt(row);
      if (block && way * ((block.top + block.bottom) / 2 - from) > 0) return block;
    }
    return null;
  }

  return {
    state,
    size,
    choose,
    touchEdge,
    /** Analyses rows before they are needed, so that a snap or a tap there is instant. */
    prepare: content.read,
    toggleSnap: () => state.setState(({ snaps }) => ({ snaps: !snaps })),

    /** Puts the band on the likeliest block that isn't `taken`, unless the user has touched it. */
    async suggest(inView: () => Band, taken: readonly Band[]): Promise<void> {
      const [before, actionsBefore] = [inView(), actions];
      const searched = spansScreens(size) ? before : wholeOf(size);
      await content.read(searched);
      if (!suggestsAs || actions !== actionsBefore) return;
      const view = inView();
      // Someone who has scrolled meanwhile is not taken anywhere else.
      const best = view.top === before.top ? content.likelyBlock(searched, taken) : null;
      const block =
        best && heightOf(best) <= heightOf(view) ? best : content.likelyBlock(view, taken);
      if (block) place(block, suggestsAs);
    },

    /** Gives the band to be saved, and stops it moving by itself unless another is to follow. */
    commit({ suggestNext }: { suggestNext: boolean }): Band {
      act();
      if (suggestNext) suggestsAs = 'next';
      return state.getState().band;
    },

    /** A finger is on the band, which from now on stays where it is put. */
    hold(kind: DragKind): void {
      act();
      if (kind === 'draw') system.haptic('press');
      if (isEdge(kind)) touchEdge(kind);
    },

    startDrag: () => state.setState({ isDragging: true }),

    async endDrag(dropped: Band): Promise<void> {
      const isLatest = act();
      const { band: before, snaps } = state.getState();
      state.setState({ band: dropped, cause: 'drag', isDragging: false });
      if (!snaps) return;

      const moved = EDGES.filter(edge => dropped[edge] !== before[edge]);
      await Promise.all(moved.map(edge => readAround(dropped[edge])));
      if (!isLatest()) return;
      const snapped = snapEdges(dropped, moved, content.snap, size);
      if (EDGES.every(edge => snapped[edge] === dropped[edge])) return;
      place(snapped, 'snap');
      system.haptic('tick');
    },

    /** A tap on empty space changes nothing, so a stray one can't undo careful work. */
    async takeBlockAt(row: number): Promise<void> {
      if (row < 0 || row >= size.height) return;
      const isLatest = act();
      await readAround(row);
      const block = isLatest() && content.blockAt(row);
      if (block) choose(block);
    },

    /** Moves on to the block above or below, and gives it. */
    async takeBlockBeyond(edge: BandEdge): Promise<Band | null> {
      const block = await blockBeyond(edge, act());
      if (block) choose(block);
      return block;
    },

    /** Moves an edge exactly, without snapping. */
    nudge(rows: number, edge = state.getState().edge): void {
      act();
      const { band } = state.getState();
      state.setState({ band: moveEdge(band, edge, band[edge] + rows, size), cause: 'nudge', edge });
    },
  };
}
