import { findDetails } from '@/domain/details';
import { foldedTextOf } from '@/domain/task-search';
import { inBatches } from '@/domain/turns';
import type { Core } from './core';

const AFTER_LAUNCH_MS = 300;
const BETWEEN_STEPS_MS = 16;
const TASKS_INDEXED_PER_STEP = 100;

/** Each of these makes one more of the parsers load and compile. */
const PRIMERS = [
  'Pay $8',
  'Due tomorrow',
  'Due 12 May 9:30',
  'See example.com',
  'Call +1 503 555 0100',
];

/** Pays for the first details and the first search in small steps, before the user waits on them. */
export function startWarmUp({ device, tasks, lifetime }: Core): void {
  const context = { takenAt: new Date(device.now()), locale: device.region.locale };
  const steps = [
    ...PRIMERS.map(text => () => findDetails(text, context)),
    ...inBatches(tasks.getState().inOrder, TASKS_INDEXED_PER_STEP).map(
      batch => () => batch.forEach(foldedTextOf),
    ),
  ];

  let timer = setTimeout(takeStep, AFTER_LAUNCH_MS);
  function takeStep(): void {
    if (lifetime.hasEnded()) return;
    steps.shift()?.();
    if (steps.length > 0) timer = setTimeout(takeStep, BETWEEN_STEPS_MS);
  }
  lifetime.onEnd(() => clearTimeout(timer));
}
