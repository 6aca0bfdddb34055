import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useApp } from '@/components/app-context';
import type { TaskSource } from '@/domain/task';
import type { Original } from '@/services/deletion';

/** What became of the screenshot that a task was sliced from. It follows the library's changes. */
export function useOriginalOf({ sourceAssetId, sourceFileName }: TaskSource): Original {
  const { deletion, library, screenshots } = useApp();
  const revision = useStore(library, state => state.revision);
  const record = useStore(screenshots, () => screenshots.get(sourceAssetId ?? ''));
  const [found, setFound] = useState<TaskSource & Pick<Original, 'state'>>();

  useEffect(() => {
    let isCurrent = true;
    const source = { sourceAssetId, sourceFileName };
    void deletion.originalOf(source).then(({ state }) => {
      if (isCurrent) setFound({ ...source, state });
    });
    return () => void (isCurrent = false);
  }, [deletion, sourceAssetId, sourceFileName, revision, record]);

  if (sourceAssetId === null) return { state: 'none', shot: null };
  const isAnswered =
    found?.sourceAssetId === sourceAssetId && found.sourceFileName === sourceFileName;
  return {
    state: isAnswered ? found.state : 'checking',
    shot: record?.fileName === sourceFileName ? record : null,
  };
}
