import { useEffect, useMemo, useState } from 'react';
import { useApp } from '@/components/app-context';
import type { Size } from '@/domain/geometry';
import { needsTiles } from '@/domain/tiles';
import type { OpenFailure, Opening } from '@/services/image-opener';
import type { Picture } from '@/services/picture';

export interface PictureState {
  uri: string;
  /** Null until the image is decoded. */
  picture: Picture | null;
  /** Known before that for an image that needs no tiles, which can then be shown at once. */
  size: Size | null;
  failure: OpenFailure | null;
  retry(): void;
}

/** Holds an image open while the component is mounted and `isWanted`. */
export function usePicture(uri: string, size: Size | undefined, isWanted = true): PictureState {
  const { imageOpener } = useApp();
  const { width = 0, height = 0 } = size ?? {};
  const reported = useMemo(() => ({ width, height }), [width, height]);
  const [attempt, setAttempt] = useState(0);
  const [answer, setAnswer] = useState<{ uri: string; attempt: number; opening: Opening }>();

  useEffect(() => {
    if (!isWanted) return;
    let isHeld = true;
    const hold = imageOpener.open(uri, reported);
    void hold.opening.then(opening => isHeld && setAnswer({ uri, attempt, opening }));
    return () => {
      isHeld = false;
      hold.release();
    };
  }, [imageOpener, uri, reported, isWanted, attempt]);

  const opening = answer?.uri === uri && answer.attempt === attempt ? answer.opening : null;
  const picture = opening?.outcome === 'opened' ? opening.picture : null;
  const showsAtOnce = width > 0 && height > 0 && !needsTiles(reported);
  return {
    uri,
    picture,
    size: picture?.size ?? (showsAtOnce ? reported : null),
    failure: opening?.outcome === 'opened' ? null : opening,
    retry: () => setAttempt(attempt + 1),
  };
}
