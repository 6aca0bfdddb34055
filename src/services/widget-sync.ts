import type { Task } from '@/domain/task';
import { takeTurns } from '@/domain/turns';
import { snapshotOf } from '@/domain/widget-snapshot';
import type { Core } from './core';

/** Typing changes a task at every key, and the system rations a widget's redraws. */
const TYPING_PAUSE_MS = 300;

export function createWidgetSync({ device, tasks, lifetime }: Core) {
  const inTurn = takeTurns();
  let shown: Task | undefined;
  let pause: ReturnType<typeof setTimeout> | undefined;

  const topTask = () => tasks.getState().inOrder.find(task => task.status === 'open');

  async function publish(): Promise<void> {
    if (lifetime.hasEnded()) return;
    const task = topTask();
    const textOnly = snapshotOf(task, device.now());
    const publishTextOnly = () => device.widget.publish(textOnly, null);
    if (!task?.thumbUri) return publishTextOnly();

    const { thumbUri } = task;
    // A lost thumbnail must not leave another task on the home screen.
    await device.widget
      .publish({ ...textOnly, thumbUri }, device.files.slices.uriOf(thumbUri))
      .catch(publishTextOnly);
  }

  /** A failure never reaches the change that caused it, and the next change tries again. */
  function publishNow(): Promise<void> {
    clearTimeout(pause);
    pause = undefined;
    shown = topTask();
    return inTurn(publish).catch(() => {});
  }

  function onTasksChange(): void {
    const top = topTask();
    const hasRecognizedTitle = !top?.titleEdited && top?.title !== shown?.title;
    if (top?.id !== shown?.id || hasRecognizedTitle) return void publishNow();
    clearTimeout(pause);
    pause = setTimeout(publishNow, TYPING_PAUSE_MS);
  }

  return {
    /** Call it once the tasks have loaded, or the widget would say "All clear" too soon. */
    start(): void {
      lifetime.onEnd(tasks.subscribe(onTasksChange));
      // Timers don't run in the background, where the user is about to see the widget.
      lifetime.onEnd(device.lifecycle.onChange(() => pause && void publishNow()));
      lifetime.onEnd(() => {
        clearTimeout(pause);
        return inTurn(async () => {});
      });
      void publishNow();
    },
  };
}
