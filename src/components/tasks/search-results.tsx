import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, type Ref, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { EmptyMessage, Label, Spoken } from '@/components/ui';
import type { Task } from '@/domain/task';
import { searchOver, searchWords } from '@/domain/task-search';
import { LIST_FOOT } from '@/styles/theme';
import { SearchResult, SearchWordsContext } from './search-result';
import { useTaskCommands } from './use-task-commands';

const STAY_AT_TOP = { disabled: true };
const DRAWN_BEYOND_SCREEN = 100;
/** The list lays out every row that it is given, so it gets more only as it is scrolled. */
const ROWS_AT_FIRST = 40;

interface FoundProps {
  found: readonly Task[];
}

const Tally = memo(function Tally({ found, isFiltered }: FoundProps & { isFiltered: boolean }) {
  const open = found.findLastIndex(task => task.status === 'open') + 1;
  const tally = isFiltered
    ? `Found ${open} open · ${found.length - open} done`
    : 'All tasks, open and done';
  return (
    <Spoken text={tally} className="px-4 py-2.5">
      <Label variant="smallStrong" tone="secondary">
        {tally}
      </Label>
    </Spoken>
  );
});

interface ResultListProps extends FoundProps {
  ref: Ref<FlashListRef<Task>>;
  /** The query, if it found nothing. */
  missed: string | false;
  onEndReached(shownCount: number): void;
}

/** Rows go by their place and not by their task, so a keystroke changes only the text in them. */
const ResultList = memo(function ResultList({ ref, found, missed, onEndReached }: ResultListProps) {
  const run = useTaskCommands();
  return (
    <FlashList
      ref={ref}
      data={found}
      renderItem={({ item }) => <SearchResult task={item} run={run} />}
      ListEmptyComponent={
        <EmptyMessage
          icon="search-outline"
          message={`No task has “${missed}” in its title, note or text.`}
        />
      }
      contentContainerStyle={LIST_FOOT}
      onEndReached={() => onEndReached(found.length)}
      onEndReachedThreshold={1}
      drawDistance={DRAWN_BEYOND_SCREEN}
      maintainVisibleContentPosition={STAY_AT_TOP}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
    />
  );
});

interface SearchResultsProps {
  open: Task[];
  done: Task[];
  query: string;
}

export function SearchResults({ open, done, query }: SearchResultsProps) {
  const list = useRef<FlashListRef<Task>>(null);
  const search = useMemo(() => searchOver(open.concat(done)), [open, done]);
  const words = useMemo(() => searchWords(query), [query]);
  const found = search(words);

  const [limit, setLimit] = useState(ROWS_AT_FIRST);
  const [limitedQuery, setLimitedQuery] = useState(query);
  if (query !== limitedQuery) {
    setLimitedQuery(query);
    setLimit(ROWS_AT_FIRST);
  }
  const firstOf = useShallow((tasks: readonly Task[]) => tasks.slice(0, limit));
  const showMore = useCallback((shown: number) => setLimit(was => Math.max(was, 2 * shown)), []);

  useEffect(() => list.current?.scrollToTop({ animated: false }), [query]);

  return (
    <SearchWordsContext value={words}>
      <Tally found={found} isFiltered={words.length > 0} />
      <ResultList
        ref={list}
        found={firstOf(found)}
        missed={found.length === 0 && query}
        onEndReached={showMore}
      />
    </SearchWordsContext>
  );
}
