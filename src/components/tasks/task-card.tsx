import { memo, useRef } from 'react';
import { type AccessibilityActionEvent, useWindowDimensions, View } from 'react-native';
import { useApp } from '@/components/app-context';
import { Label, Touchable } from '@/components/ui';
import type { LocalTime } from '@/domain/local-time';
import { thumbnailAspectRatio } from '@/domain/slice-picture';
import type { Task } from '@/domain/task';
import { briefDue } from '@/domain/task-due';
import { DoneButton } from './done-button';
import { DueChip } from './due-chip';
import { ReorderGrip } from './reorder-grip';
import { SwipeActions } from './swipe-actions';
import { TaskThumbnail } from './task-thumbnail';
import { commandsFor, type RunCommand } from './use-task-commands';
import { TOGGLES } from './use-toggle-done';

const LARGE_TEXT = 1.2;

interface TaskCardProps {
  task: Task;
  summaryLine: string;
  now: LocalTime;
  run: RunCommand;
  onSwipingChange(isSwiping: boolean): void;
}

export const TaskCard = memo(function TaskCard(props: TaskCardProps) {
  const { task, summaryLine, now, run, onSwipingChange } = props;
  const { due, urgency } = briefDue(task, now, useApp().dates);
  const lines = useWindowDimensions().fontScale > LARGE_TEXT ? 2 : 1;
  const spokenDue = due && `${urgency === 'overdue' ? 'overdue since' : 'due'} ${due}`;
  const pictureShape = { aspectRatio: thumbnailAspectRatio(task) };
  const commands = commandsFor(task);

  const isSwiping = useRef(false);
  const runUnlessSwiping: RunCommand = command => {
    if (!isSwiping.current) run(command, task);
  };

  function runForScreenReader({ nativeEvent }: AccessibilityActionEvent) {
    const command = commands.find(({ value }) => value === nativeEvent.actionName);
    if (command) run(command.value, task);
  }

  return (
    <SwipeActions
      right={{ ...TOGGLES[task.status], onSwipe: () => run('toggle', task) }}
      left={{ title: 'Delete', icon: 'trash-outline', onSwipe: () => run('delete', task) }}
      onSwipingChange={value => {
        isSwiping.current = value;
        onSwipingChange(value);
      }}>
      <View
        testID={`task-${task.id}`}
        className="select-none rounded-card bg-card [touch-action:pan-y]">
        <Touchable
          aria-label={[task.title, summaryLine, spokenDue].filter(Boolean).join(', ')}
          accessibilityActions={commands.map(({ value, title }) => ({ name: value, label: title }))}
          onAccessibilityAction={runForScreenReader}
          className="rounded-card px-2 pt-2"
          onPress={() => runUnlessSwiping('open', task)}
          onLongPress={() => runUnlessSwiping('menu', task)}>
          <View
            className="w-full overflow-hidden rounded-xl border border-line bg-chip"
            style={pictureShape}>
            <TaskThumbnail thumbUri={task.thumbUri} sliceUri={task.sliceUri} />
          </View>
          <View className="min-h-14 flex-row items-center gap-2 px-9 py-1.5">
            <View className="flex-1">
              <Label
                variant="strong"
                tone={task.status === 'done' ? 'secondary' : 'ink'}
                numberOfLines={2}>
                {task.title}
              </Label>
              {!!summaryLine && (
                <Label variant="small" tone="secondary" numberOfLines={lines}>
                  {summaryLine}
                </Label>
              )}
            </View>
            {!!due && <DueChip due={due} urgency={urgency} />}
          </View>
        </Touchable>
        {/* Laid over the card, as a screen reader can't reach a button inside another. */}
        <View pointerEvents="box-none" className="absolute inset-0">
          <View pointerEvents="none" className="px-2 pt-2">
            <View className="w-full" style={pictureShape} />
          </View>
          <View pointerEvents="box-none" className="flex-1 flex-row items-center justify-between">
            <DoneButton task={task} run={runUnlessSwiping} />
            <ReorderGrip label={`Move or delete: ${task.title}`} onTap={() => run('menu', task)} />
          </View>
        </View>
      </View>
    </SwipeActions>
  );
});
