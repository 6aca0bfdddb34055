import { memo } from 'react';
import { View } from 'react-native';
import { useApp } from '@/components/app-context';
import { useMinute } from '@/components/tasks/use-minute';
import { Disclosure, PillButton, Row, useOverlays } from '@/components/ui';
import type { LocalTime } from '@/domain/local-time';
import type { Task } from '@/domain/task';
import { isOverdue, spelledOut } from '@/domain/task-due';
import { DueForm } from './due-form';
import { useChangeDue } from './use-change-due';

interface DueRowProps extends Pick<Task, 'id' | 'dueAt' | 'status'> {
  suggestedDue: LocalTime | null;
}

/** A date found in the text is offered as one tap, and never set unasked. */
export const DueRow = memo(function DueRow({ id, dueAt, status, suggestedDue }: DueRowProps) {
  const { dates, device, taskEditing } = useApp();
  const { sheet } = useOverlays();
  const changeDue = useChangeDue({ id, dueAt });
  const isLate = isOverdue({ dueAt, status }, useMinute());

  function setDue(due: LocalTime) {
    taskEditing.setDue(id, due);
    device.system.haptic('tick');
  }

  async function pick() {
    const due = await sheet<LocalTime>('Due date', close => (
      <DueForm start={dueAt ?? suggestedDue} onSave={close} />
    ));
    if (due) setDue(due);
  }

  const shortcut = dueAt ? (
    <PillButton
      compact
      look="neutral"
      title="Clear"
      aria-label="Clear due date"
      onPress={() => changeDue(null)}
    />
  ) : (
    suggestedDue && (
      <PillButton
        compact
        title={`Set ${spelledOut(suggestedDue, dates)}`}
        onPress={() => setDue(suggestedDue)}
      />
    )
  );

  return (
    <View className="flex-row items-center">
      <View className="min-w-[132px] flex-1">
        <Row
          icon={isLate ? 'alert-circle' : 'time-outline'}
          title={isLate ? 'Overdue' : 'Due'}
          detail={dueAt ? dates.localTime(dueAt) : undefined}
          destructive={isLate}
          accessibilityHint="Chooses a due date"
          onPress={pick}>
          {!shortcut && <Disclosure value="None" />}
        </Row>
      </View>
      {!!shortcut && <View className="shrink py-1 pr-4">{shortcut}</View>}
    </View>
  );
});
