import { useCallback } from 'react';
import { useApp } from '@/components/app-context';
import { type IconName, notify } from '@/components/ui';
import type { Task } from '@/domain/task';
import { quotedTitle } from './quoted-title';

/** What the toggle is called, by the status that the task has now. */
export const TOGGLES = {
  open: { title: 'Mark done', icon: 'checkmark-circle-outline' },
  done: { title: 'Reopen', icon: 'arrow-undo-outline' },
} satisfies Record<Task['status'], { title: string; icon: IconName }>;

/** Finishes an open task or reopens a done one, with an Undo. */
export function useToggleDone() {
  const { device, taskEditing } = useApp();
  return useCallback(
    (task: Task) => {
      const finishes = task.status === 'open';
      taskEditing.setStatus(task.id, finishes ? 'done' : 'open');
      device.system.haptic(finishes ? 'success' : 'tick');
      notify(`${finishes ? 'Finished' : 'Reopened'} ${quotedTitle(task)}`, {
        title: 'Undo',
        onPress: () => taskEditing.setStatus(task.id, task.status),
      });
    },
    [device, taskEditing],
  );
}
