import { type ReactNode, useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { EmptyState, LoadingState, PillButton, Spoken } from '@/components/ui';
import { layOut, type PictureLayout } from '@/domain/picture-layout';
import type { OpenFailure } from '@/services/image-opener';
import type { PictureState } from './use-picture';

function Failure({ failure, onRetry }: { failure: OpenFailure; onRetry(): void }) {
  switch (failure.outcome) {
    case 'tooLarge':
      return (
        <EmptyState
          icon="resize-outline"
          title="This image is too large"
          message={failure.reason}
        />
      );
    case 'unreadable':
      return (
        <EmptyState
          icon="alert-circle-outline"
          title="Couldn't open this image"
          message="The file is damaged, or in a format that this phone can't read."
        />
      );
    case 'unavailable':
      return (
        <EmptyState
          icon="cloud-offline-outline"
          title="Couldn't load this image"
          message="If it is stored in the cloud, go online and try again. It may also have been deleted, or no longer be shared with Tearoff.">
          <PillButton title="Retry" onPress={onRetry} />
        </EmptyState>
      );
  }
}

/** A view's size, known before its first frame is drawn. A layout event would come a frame later. */
function useMeasuredView() {
  const view = useRef<View>(null);
  const [size, setSize] = useState({ width: 0, height: 0 });

  const measure = useCallback(() => {
    const { width = 0, height = 0 } = view.current?.getBoundingClientRect() ?? {};
    // A covered screen can measure nothing, and should come back as it was left.
    if (width === 0 || height === 0) return;
    setSize(was => (was.width === width && was.height === height ? was : { width, height }));
  }, []);
  useLayoutEffect(measure, [measure]);

  return { view, size, measure };
}

interface PictureFrameProps {
  state: PictureState;
  /** Clear space above and below the picture. */
  margin?: number;
  children(layout: PictureLayout): ReactNode;
}

/** Fills its parent with a picture once that can be laid out, or says why there is none. */
export function PictureFrame({ state, margin = 0, children }: PictureFrameProps) {
  const { view, size: frame, measure } = useMeasuredView();
  const { width = 0, height = 0 } = state.size ?? {};
  const layout = useMemo(
    () => (width > 0 && frame.width > 0 ? layOut({ width, height }, frame, margin) : null),
    [width, height, frame, margin],
  );

  return (
    <View ref={view} className="flex-1" onLayout={measure}>
      {state.failure ? (
        <Spoken alert text="The image didn't open" className="flex-1">
          <Failure failure={state.failure} onRetry={state.retry} />
        </Spoken>
      ) : state.size ? (
        layout && children(layout)
      ) : (
        <LoadingState label="Opening the image" />
      )}
    </View>
  );
}
