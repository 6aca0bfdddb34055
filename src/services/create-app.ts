import type { Device } from '@/native/device';
import { WIPE_KEY } from '@/stores/persistence/keys';
import { createBackup } from './backup';
import { createCalendarEvents } from './calendar-events';
import { createCore } from './core';
import { createDecide } from './decisions';
import { createDeletion } from './deletion';
import { createImageOpener } from './image-opener';
import { createImporter } from './importer';
import { createPhotoAccess } from './photo-access';
import { createRecognition } from './recognition';
import { createRecovery } from './recovery';
import { createSaveSlice } from './save-slice';
import { createSummaries } from './summaries';
import { createTaskEditing } from './task-editing';
import { createTaskRemoval } from './task-removal';
import { startWarmUp } from './warm-up';
import { createWidgetSync } from './widget-sync';
import { wipeData } from './wipe';

export type App = ReturnType<typeof createApp>;

/** Builds one run of the app. Calling it again on the same device is a restart. */
export function createApp(device: Device) {
  const core = createCore(device);
  const { disk, lifetime } = core;
  const decide = createDecide(core);
  const recognition = createRecognition(core);
  const services = {
    decide,
    recognition,
    photoAccess: createPhotoAccess(core),
    importer: createImporter(core),
    imageOpener: createImageOpener(core),
    saveSlice: createSaveSlice(core, decide, recognition),
    deletion: createDeletion(core),
    taskEditing: createTaskEditing(core),
    taskRemoval: createTaskRemoval(core, decide),
    calendarEvents: createCalendarEvents(core),
    summaries: createSummaries(core),
    widgetSync: createWidgetSync(core),
    recovery: createRecovery(core, recognition),
    backup: createBackup(core, recognition),
  };

  /** Reads what the first screen needs. A store from a newer version is left untouched. */
  async function open(): Promise<'opened' | 'newerFormat'> {
    if ((await disk.open()) === 'newerFormat') return 'newerFormat';
    if (disk.hadKey(WIPE_KEY)) return wipeData(device).then(open);
    await Promise.all([
      core.settings.load().then(services.photoAccess.refresh),
      core.removals.load(),
      core.screenshots.load(),
      // Leftovers cost only space, and the next launch sweeps again.
      device.files.sweepTemporary().catch(() => {}),
    ]);
    return 'opened';
  }

  /** Starts the work that runs behind the screens. Resolves once the tasks are in order. */
  async function start(): Promise<void> {
    lifetime.onEnd(device.lifecycle.onChange(disk.flushInBackground));
    services.photoAccess.start();
    services.importer.start();
    services.deletion.start();

    await core.tasks.load();
    if (lifetime.hasEnded()) return;
    services.summaries.start();
    services.widgetSync.start();
    recognition.resume();
    // Both keep what they couldn't finish for the next launch.
    await services.taskRemoval
      .finishInterrupted()
      .then(services.recovery.run)
      .catch(() => {});
    startWarmUp(core);
  }

  async function stop(): Promise<void> {
    await lifetime.end();
    await disk.close();
  }

  /** Ends this run first, so that work still in flight writes nothing afterwards. */
  async function wipe(): Promise<void> {
    await stop();
    await wipeData(device);
  }

  return { ...core, ...services, open, start, stop, wipe };
}
