import { View } from 'react-native';
import { useStore } from 'zustand';
import { useApp } from '@/components/app-context';
import { Label, PillButton, RowGroup, Spoken } from '@/components/ui';
import { summaryObstacle } from '@/domain/summary';
import type { Task } from '@/domain/task';

const HINTS: Record<Task['summaryState'], string> = {
  none: 'Sends the recognized text, never the image.',
  done: 'Made from the recognized text.',
  pending: 'Summarizing…',
  failed: 'Summary failed. You may be offline, or the service busy.',
};

type Summarized = Pick<Task, 'id' | 'ocrText' | 'summary' | 'summaryState'>;

export function SummaryGroup({ task }: { task: Summarized }) {
  const { summaries, settings, device } = useApp();
  const isEnabled = useStore(settings, state => state.summariesEnabled);
  const obstacle = summaryObstacle(task, { isAvailable: device.summarizer !== null, isEnabled });
  const offersRetry = !obstacle && task.summaryState === 'failed';
  const hint = obstacle ?? HINTS[task.summaryState];

  return (
    <RowGroup title="Summary">
      {!!task.summary && (
        <Label selectable className="px-4 py-3">
          {task.summary}
        </Label>
      )}
      <View className="flex-row flex-wrap items-center justify-end gap-x-3 px-4 py-2">
        <Spoken text={hint} className="min-w-44 flex-1">
          <Label variant="small" tone={offersRetry ? 'danger' : 'secondary'}>
            {hint}
          </Label>
        </Spoken>
        <PillButton
          compact
          title={offersRetry ? 'Retry' : 'Summarize'}
          disabled={obstacle !== null}
          busy={task.summaryState === 'pending'}
          onPress={() => void summaries.summarize(task.id)}
        />
      </View>
    </RowGroup>
  );
}
