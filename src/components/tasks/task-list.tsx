import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { type FlatList, type ListRenderItemInfo, View } from 'react-native';
import ReorderableList, { type ReorderableListReorderEvent } from 'react-native-reorderable-list';
import { useApp } from '@/components/app-context';
import type { LocalTime } from '@/domain/local-time';
import type { Task } from '@/domain/task';
import { momentThatMatters } from '@/domain/task-due';
import { GUTTER, LIST_FOOT } from '@/styles/theme';
import { TaskCard } from './task-card';
import { useDragWindow } from './use-drag-window';
import { IsTouchedContext, useReorderPan } from './use-reorder-pan';
import { useSummaryLines } from './use-summary-lines';
import { useTaskCommands } from './use-task-commands';

const CARD_GAP = 10;

/**
 * The list learns where a row is from its layout events, and react-native-web sends one only when a
 * size changes. So the gap under a row differs, invisibly, with the row's place.
 */
const SLOTS = Array.from({ length: 8 }, (_, place) => ({
  paddingHorizontal: GUTTER,
  paddingBottom: CARD_GAP + place / 64,
}));

const idOf = (task: Task) => task.id;

export function TaskList({ tasks, now }: { tasks: Task[]; now: LocalTime }) {
  const { device, taskEditing } = useApp();
  const run = useTaskCommands();
  const summaryLineOf = useSummaryLines();
  const { pan, isTouched } = useReorderPan();
  const dragWindow = useDragWindow();
  const list = useRef<FlatList<Task>>(null);
  useScrollToTop(list);
  // Or a phone's scroll view would take over from a swipe that drifts a little.
  const [isSwiping, setIsSwiping] = useState(false);

  function reorder({ from, to }: ReorderableListReorderEvent) {
    dragWindow.narrow();
    const [moved, target] = [tasks[from], tasks[to]];
    if (!moved || !target) return;
    taskEditing.move(moved.id, target.id);
    device.system.haptic('tick');
  }

  const renderCard = ({ item, index }: ListRenderItemInfo<Task>) => (
    <View style={SLOTS[index % SLOTS.length]}>
      <TaskCard
        task={item}
        summaryLine={summaryLineOf(item)}
        now={momentThatMatters(item, now)}
        run={run}
        onSwipingChange={setIsSwiping}
      />
    </View>
  );

  return (
    <IsTouchedContext value={isTouched}>
      <ReorderableList
        ref={list}
        testID="tasks-list"
        data={tasks}
        keyExtractor={idOf}
        renderItem={renderCard}
        onReorder={reorder}
        panGesture={pan}
        scrollEnabled={!isSwiping}
        contentContainerStyle={LIST_FOOT}
        initialNumToRender={4}
        maxToRenderPerBatch={3}
        {...dragWindow.listProps}
      />
    </IsTouchedContext>
  );
}
