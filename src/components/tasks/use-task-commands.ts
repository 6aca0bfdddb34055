import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useApp } from '@/components/app-context';
import { type MenuItem, useOverlays } from '@/components/ui';
import type { Task } from '@/domain/task';
import { type Move, moveTargets } from '@/domain/task-order';
import { quotedTitle } from './quoted-title';
import { useDeleteTask } from './use-delete-task';
import { TOGGLES, useToggleDone } from './use-toggle-done';

type Command = 'open' | 'menu' | 'toggle' | 'delete' | Move;
export type RunCommand = (command: Command, task: Task) => void;

const MOVES: MenuItem<Move>[] = [
  { value: 'top', title: 'Move to top', icon: 'arrow-up-circle-outline' },
  { value: 'up', title: 'Move up', icon: 'arrow-up-outline' },
  { value: 'down', title: 'Move down', icon: 'arrow-down-outline' },
  { value: 'bottom', title: 'Move to bottom', icon: 'arrow-down-circle-outline' },
];

/** Everything that a gesture does to a row, for its menu and for screen readers. */
export function commandsFor(task: Task, moves = MOVES): MenuItem<Command>[] {
  return [
    { value: 'toggle', ...TOGGLES[task.status] },
    ...moves,
    { value: 'delete', title: 'Delete', icon: 'trash-outline', destructive: true },
  ];
}

/** One function for all rows, which keeps its identity so that they needn't render again. */
export function useTaskCommands(): RunCommand {
  const { device, tasks, taskEditing } = useApp();
  const navigation = useNavigation();
  const overlays = useOverlays();
  const toggleDone = useToggleDone();
  const deleteTask = useDeleteTask();

  return useMemo(() => {
    const targetsOf = (task: Task) => moveTargets(tasks.getState().inOrder, task);

    function move(task: Task, where: Move) {
      const target = targetsOf(task)[where];
      const side = where === 'top' || where === 'up' ? 'above' : 'below';
      if (target) taskEditing.move(task.id, target.id);
      AccessibilityInfo.announceForAccessibility(
        target ? `Moved ${side} ${quotedTitle(target)}` : `There is no task ${side} this one`,
      );
    }

    async function showMenu(task: Task) {
      device.system.haptic('press');
      const targets = targetsOf(task);
      const moves = MOVES.filter(item => targets[item.value]);
      const command = await overlays.choose({
        title: quotedTitle(task),
        items: commandsFor(task, moves),
      });
      if (command) run(command, task);
    }

    function run(command: Command, task: Task): void {
      if (command === 'open') navigation.navigate('TaskDetail', { taskId: task.id });
      else if (command === 'menu') void showMenu(task);
      else if (command === 'toggle') toggleDone(task);
      else if (command === 'delete') void deleteTask(task);
      else move(task, command);
    }
    return run;
  }, [device, tasks, taskEditing, navigation, overlays, toggleDone, deleteTask]);
}
