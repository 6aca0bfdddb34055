import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useApp } from '@/components/app-context';
import type { Band, Size } from '@/domain/geometry';
import type { Screenshot } from '@/domain/screenshot';
import type { PickedImage } from '@/native/pickers';
import { tasksSlicedFrom } from '@/stores/tasks';

interface SliceSource {
  uri: string;
  reportedSize: Size | undefined;
  /** Null for a picked image, which has no original to mark or dismiss. */
  shot: Screenshot | null;
}

/** What is being sliced. A picked image's temporary copy is discarded on leaving. */
export function useSliceSource(from: { assetId: string } | { picked: PickedImage }): SliceSource {
  const { device, screenshots } = useApp();

  const copyUri = 'picked' in from ? from.picked.uri : null;
  useEffect(() => {
    if (copyUri) return () => void device.files.discard(copyUri);
  }, [device, copyUri]);

  // The record is read once: a save is about the file that was opened, whichever has its id later.
  return useMemo(() => {
    if ('picked' in from) return { uri: from.picked.uri, reportedSize: from.picked, shot: null };
    const shot = screenshots.get(from.assetId);
    return { uri: device.photos.uriOf(from.assetId), reportedSize: shot, shot: shot ?? null };
  }, [device, screenshots, from]);
}

/** Where the source has been sliced. A picked image is known only by the tasks of this visit. */
export function useSavedBands(shot: Screenshot | null, taskIds: readonly string[]): Band[] {
  const tasks = useStore(
    useApp().tasks,
    useShallow(state =>
      shot ? tasksSlicedFrom(state, shot) : taskIds.flatMap(id => state.byId.get(id) ?? []),
    ),
  );
  return useMemo(
    () => tasks.map(task => ({ top: task.sliceTop, bottom: task.sliceBottom })),
    [tasks],
  );
}
