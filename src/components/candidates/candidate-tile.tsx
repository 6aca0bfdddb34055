import { memo } from 'react';
import { type PressableProps, View } from 'react-native';
import { useApp } from '@/components/app-context';
import { Label, SelectionMark, Touchable } from '@/components/ui';
import { useWhileInFront } from '@/components/use-while-in-front';
import { isLong } from '@/domain/candidates';
import { isNewSince } from '@/domain/import-rules';
import type { Screenshot } from '@/domain/screenshot';
import { countOf } from '@/domain/text';
import { tasksSlicedFrom } from '@/stores/tasks';
import { choicesFor } from './choices';
import { ScreenshotThumbnail } from './screenshot-thumbnail';
import type { CandidateActions } from './use-candidate-actions';
import { useDayName } from './use-day-name';

export const TILE_GAP = 6;
const HEIGHT_PER_WIDTH = 5 / 3;
const LONG_PRESS_MS = 350;

function Tag({ text, surface = 'bg-black/70' }: { text: string | false; surface?: string }) {
  if (!text) return null;
  return (
    <View className={`rounded-full px-1.5 py-0.5 ${surface}`}>
      <Label variant="tag" tone="on-fill" maxFontSizeMultiplier={1.2} selectable={false}>
        {text}
      </Label>
    </View>
  );
}

function asButton(shot: Screenshot, actions: CandidateActions): PressableProps {
  const choices = choicesFor(shot);
  return {
    onPress: () => actions.slice(shot),
    onLongPress: () => actions.openMenu(shot),
    delayLongPress: LONG_PRESS_MS,
    accessibilityHint: 'Opens the Slicer',
    accessibilityActions: choices.map(({ value, title }) => ({ name: value, label: title })),
    onAccessibilityAction({ nativeEvent }) {
      const choice = choices.find(({ value }) => value === nativeEvent.actionName);
      if (choice) actions.apply([shot], choice.value);
    },
  };
}

function asCheckbox(shot: Screenshot, actions: CandidateActions, checked: boolean): PressableProps {
  return {
    role: 'checkbox',
    'aria-checked': checked,
    onPress: () => actions.toggle([shot.assetId]),
  };
}

interface CandidateTileProps {
  shot: Screenshot;
  width: number;
  /** Undefined outside Select mode. */
  selected: boolean | undefined;
  actions: CandidateActions;
}

export const CandidateTile = memo(function CandidateTile(props: CandidateTileProps) {
  const { shot, width, selected, actions } = props;
  const { dates, settings, tasks } = useApp();
  const isNew = useWhileInFront(settings.subscribe, () =>
    isNewSince(shot, settings.getState().lastCandidatesVisit),
  );
  const taskCount = useWhileInFront(
    tasks.subscribe,
    () => tasksSlicedFrom(tasks.getState(), shot).length,
  );
  const day = useDayName(shot.createdAt);

  const tags = {
    time: dates.time(shot.createdAt),
    new: isNew && 'New',
    marked: shot.status === 'pendingDeletion' && 'To delete',
    long: isLong(shot) && 'Long',
    tasks: taskCount > 0 && countOf(taskCount, 'task'),
  } as const;

  return (
    <Touchable
      testID={`candidate-${shot.assetId}`}
      aria-label={['Screenshot', day, ...Object.values(tags)].filter(Boolean).join(', ')}
      className="overflow-hidden rounded-xl"
      style={{ width, margin: TILE_GAP / 2 }}
      {...(selected === undefined ? asButton(shot, actions) : asCheckbox(shot, actions, selected))}>
      <ScreenshotThumbnail
        shot={shot}
        width={width}
        height={Math.round(width * HEIGHT_PER_WIDTH)}
      />
      <View
        className={`absolute inset-0 justify-between rounded-xl ${selected ? 'border-[3px] border-accent p-[3px]' : 'border border-line p-[5px]'}`}>
        <View className="flex-row-reverse flex-wrap items-start justify-between gap-y-1">
          {selected !== undefined && <SelectionMark selected={selected} />}
          <Tag text={tags.new} surface="bg-accent" />
          <Tag text={tags.marked} surface="bg-danger-fill" />
        </View>
        <View className="flex-row flex-wrap-reverse justify-between gap-0.5">
          <Tag text={tags.time} />
          <Tag text={tags.long} />
          <Tag text={tags.tasks} />
        </View>
      </View>
    </Touchable>
  );
});
