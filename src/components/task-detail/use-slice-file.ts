import { useCallback, useEffect, useState } from 'react';
import { useApp } from '@/components/app-context';
import type { Task } from '@/domain/task';

/** Whether a task's slice is lost: it isn't there, or it turned out not to be a picture. */
export function useSliceFile({ sliceUri }: Pick<Task, 'sliceUri'>) {
  const { files } = useApp().device;
  const [lostName, setLostName] = useState<string | null>(null);
  const reportLost = useCallback(() => setLostName(sliceUri), [sliceUri]);

  // A very tall slice is shown by its thumbnail, which may outlive it.
  useEffect(() => {
    files.openReader(files.slices.uriOf(sliceUri)).then(reader => reader.close(), reportLost);
  }, [files, sliceUri, reportLost]);

  return { isLost: lostName === sliceUri, reportLost };
}
