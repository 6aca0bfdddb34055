import { useEffect, useMemo } from 'react';
import { useApp } from '@/components/app-context';
import type { Size } from '@/domain/geometry';
import type { Screenshot } from '@/domain/screenshot';
import type { PickedImage } from '@/native/pickers';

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
