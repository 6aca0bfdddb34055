import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import { EmptyMessage, Label, Spoken } from '@/components/ui';
import type { Task } from '@/domain/task';
import { matchedLine, searchTasks, searchWords } from '@/domain/task-search';
import { SearchResult } from './search-result';
import { useTaskCommands } from './use-task-commands';

const STAY_AT_TOP = { disabled: true };
const DRAWN_BEYOND_SCREEN = 100;

interface SearchResultsProps {
  open: Task[];
  done: Task[];
  query: string;
}

/** Rows go by their place and not by their task, so a keystroke changes only the text in them. */
export const SearchResults = memo(function SearchResults({
  open,
  done,
  query,
}: SearchResultsProps) {
  const run = useTaskCommands();
  const list = useRef<FlashListRef<Task>>(null);
  const words = searchWords(query);
  const [inOpen, inDone] = [searchTasks(open, words), searchTasks(done, words)];
  const tally =
    words.length > 0
      ? `Found ${inOpen.length} open · ${inDone.length} done`
      : 'All tasks, open and done';

  useEffect(() => list.current?.scrollToTop({ animated: false }), [query]);

  return (
    <>
      <Spoken text={tally} className="px-4 py-2.5">
        <Label variant="smallStrong" tone="secondary">
          {tally}
        </Label>
      </Spoken>
      <FlashList
        ref={list}
        data={inOpen.concat(inDone)}
        renderItem={({ item }) => (
          <SearchResult task={item} run={run} {...matchedLine(item, words)} />
        )}
        ListEmptyComponent={
          <EmptyMessage
            icon="search-outline"
            message={`No task has “${query.trim()}” in its title, note or text.`}
          />
        }
        drawDistance={DRAWN_BEYOND_SCREEN}
        maintainVisibleContentPosition={STAY_AT_TOP}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
      />
    </>
  );
});
