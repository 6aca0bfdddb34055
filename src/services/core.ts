import { createDateFormats } from '@/domain/date-formats';
import { takeTurns } from '@/domain/turns';
import type { Device } from '@/native/device';
import { createLibraryStore } from '@/stores/library';
import { createDisk } from '@/stores/persistence/disk';
import { createRemovalsStore } from '@/stores/removals';
import { createScreenshotsStore } from '@/stores/screenshots';
import { createSettingsStore } from '@/stores/settings';
import { createTasksStore } from '@/stores/tasks';
import { createLifetime } from './lifetime';

/** What every service is built on. */
export type Core = ReturnType<typeof createCore>;

export function createCore(device: Device) {
  const disk = createDisk(device);
  const lifetime = createLifetime();
  const tasks = createTasksStore(disk);
  const inTurn = takeTurns();

  /**
   * Jobs that change tasks together with their files run one at a time, after the tasks have loaded,
   * so none of them sees a slice whose task is only half made or half deleted.
   */
  function withSlices<Result>(job: () => Promise<Result>): Promise<Result> {
    return inTurn(async () => {
      await tasks.load();
      lifetime.throwIfEnded();
      return job();
    });
  }
  lifetime.onEnd(() => inTurn(async () => {}));

  return {
    device,
    disk,
    lifetime,
    withSlices,
    tasks,
    screenshots: createScreenshotsStore(disk),
    settings: createSettingsStore(disk),
    removals: createRemovalsStore(disk),
    library: createLibraryStore(),
    dates: createDateFormats(device.region, device.now),
  };
}
