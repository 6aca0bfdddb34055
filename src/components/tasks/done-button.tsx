import { memo } from 'react';
import { Icon, Touchable } from '@/components/ui';
import type { Task } from '@/domain/task';
import type { RunCommand } from './use-task-commands';
import { TOGGLES } from './use-toggle-done';

interface DoneButtonProps {
  task: Task;
  run: RunCommand;
}

export const DoneButton = memo(function DoneButton({ task, run }: DoneButtonProps) {
  const isDone = task.status === 'done';
  return (
    <Touchable
      aria-label={`${TOGGLES[task.status].title}: ${task.title}`}
      className="h-14 w-11 items-center justify-center rounded-card"
      onPress={() => run('toggle', task)}>
      <Icon
        name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        tone={isDone ? 'success' : 'secondary'}
      />
    </Touchable>
  );
});
