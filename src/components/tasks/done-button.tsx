import { memo } from 'react';
import { Icon, Touchable } from '@/components/ui';
import type { Task } from '@/domain/task';
import type { RunCommand } from './use-task-commands';
import { TOGGLES } from './use-toggle-done';

const MARKS = {
  open: <Icon name="ellipse-outline" size={24} tone="secondary" />,
  done: <Icon name="checkmark-circle" size={24} tone="success" />,
};

interface DoneButtonProps {
  task: Task;
  run: RunCommand;
}

export const DoneButton = memo(function DoneButton({ task, run }: DoneButtonProps) {
  return (
    <Touchable
      aria-label={`${TOGGLES[task.status].title}: ${task.title}`}
      className="h-14 w-11 items-center justify-center rounded-card"
      onPress={() => run('toggle', task)}>
      {MARKS[task.status]}
    </Touchable>
  );
});
