import { memo, useState } from 'react';
import { View } from 'react-native';
import { TabPage } from '@/components/shell/tab-page';
import { NoTasks } from '@/components/tasks/no-tasks';
import { TaskList } from '@/components/tasks/task-list';
import { TaskSearch } from '@/components/tasks/task-search';
import { useMinute } from '@/components/tasks/use-minute';
import { useTaskLists } from '@/components/tasks/use-task-lists';
import { Chips, IconButton, LoadingState } from '@/components/ui';
import type { Task } from '@/domain/task';
import { tallyOf } from '@/domain/task-due';

const FILTERS = [
  { value: 'open', title: 'Open' },
  { value: 'done', title: 'Done' },
] as const;

type Filter = Task['status'];

const Filters = memo(function Filters(props: { value: Filter; onChange(value: Filter): void }) {
  return (
    <View className="px-4 pb-2">
      <Chips label="Show" options={FILTERS} {...props} />
    </View>
  );
});

export function TasksScreen() {
  const { loaded, slicedCount, ...lists } = useTaskLists();
  const now = useMinute();
  const [filter, setFilter] = useState<Filter>('open');
  const [isSearching, setIsSearching] = useState(false);

  // A new task must not seem missing because the list was left on Done or in a search.
  const [knownCount, setKnownCount] = useState(slicedCount);
  const hasNew = slicedCount > knownCount;
  if (slicedCount !== knownCount) setKnownCount(slicedCount);
  if (hasNew) setFilter('open');

  const hasAny = lists.open.length + lists.done.length > 0;
  if (isSearching && (hasNew || !hasAny)) setIsSearching(false);

  return (
    <TabPage
      title="Tasks"
      subtitle={loaded ? tallyOf(lists.open, now) : 'Loading…'}
      actions={
        hasAny &&
        !isSearching && (
          <IconButton icon="search-outline" label="Search" onPress={() => setIsSearching(true)} />
        )
      }>
      {isSearching ? (
        <TaskSearch {...lists} onClose={() => setIsSearching(false)} />
      ) : (
        <>
          <Filters value={filter} onChange={setFilter} />
          {!loaded ? (
            <LoadingState label="Loading your tasks" />
          ) : lists[filter].length === 0 ? (
            <NoTasks filter={filter} hasAny={hasAny} />
          ) : (
            <TaskList key={filter} tasks={lists[filter]} now={now} />
          )}
        </>
      )}
    </TabPage>
  );
}
