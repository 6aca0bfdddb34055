import { type Screenshot, withStatus } from '@/domain/screenshot';
import { sourceOf, type TaskSource } from '@/domain/task';
import { tasksSlicedFrom } from '@/stores/tasks';
import type { Core } from '../core';
import { startCacheClearing } from './cache-clearing';
import { createDeleteOriginals } from './delete-originals';
import { createLocator } from './locator';
import { createMarks } from './marks';
import { createSliceAudit } from './slice-audit';

export interface Original {
  /** 'none' for a task from the picker. 'present' means visible, and still the same file. */
  state: 'none' | 'checking' | 'present' | 'gone' | 'unknown';
  shot: Screenshot | null;
}

/** The one part of the app that deletes photos, and that settles the marks for their deletion. */
export function createDeletion(core: Core) {
  const { device, screenshots, tasks, lifetime } = core;
  const locator = createLocator(core);
  const marks = createMarks(core, locator);
  const sliceAudit = createSliceAudit(core);

  /** Asks the library what became of the screenshot that a task was sliced from. Never rejects. */
  async function originalOf(task: TaskSource): Promise<Original> {
    const file = sourceOf(task);
    if (!file) return { state: 'none', shot: null };
    const before = screenshots.recordOf(file);
    const [sliced] = tasksSlicedFrom(tasks.getState(), file);
    const [finding] = await locator.locate([file]);
    const relinked = sliced && tasks.get(sliced.id);
    if (relinked && relinked.sourceFileName !== file.fileName) return originalOf(relinked);
    const shot = screenshots.recordOf(file);

    switch (finding?.whereabouts) {
      case 'present':
        if (shot?.status !== 'deleted') return { state: 'present', shot };
        if (shot !== before || lifetime.hasEnded()) return { state: 'gone', shot };
        // Back from Recently Deleted, and perhaps too old for an import to notice.
        screenshots.put([withStatus(shot, 'new', device.now())]);
        return { state: 'present', shot: screenshots.recordOf(file) };
      case 'gone':
      case 'replaced':
        return { state: 'gone', shot };
      default:
        return { state: shot?.status === 'deleted' ? 'gone' : 'unknown', shot };
    }
  }

  return {
    ...createDeleteOriginals(core, locator, marks, sliceAudit),
    reach: marks.reach,
    sliceAudit,
    originalOf,
    start(): void {
      locator.start();
      startCacheClearing(core);
      marks.start();
    },
  };
}
