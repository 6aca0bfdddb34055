import { useFocusEffect } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState } from 'react';
import { BackHandler, Keyboard, TextInput, View } from 'react-native';
import { EmptyMessage, Icon, Label, TextButton } from '@/components/ui';
import type { Task } from '@/domain/task';
import { matchedLine, searchTasks, searchWords } from '@/domain/task-search';
import { SearchResult } from './search-result';
import { useTaskCommands } from './use-task-commands';

const QUERY_LIMIT = 200;
const STAY_AT_TOP = { disabled: true };

interface TaskSearchProps {
  open: Task[];
  done: Task[];
  onClose(): void;
}

/** Searches both lists at once, and puts the open tasks first. */
export function TaskSearch({ open, done, onClose }: TaskSearchProps) {
  const run = useTaskCommands();
  const list = useRef<FlashListRef<Task>>(null);
  const [query, setQuery] = useState('');

  const { words, results, tally } = useMemo(() => {
    const words = searchWords(query);
    const [inOpen, inDone] = [searchTasks(open, words), searchTasks(done, words)];
    const tally = `${inOpen.length} open · ${inDone.length} done`;
    return { words, results: inOpen.concat(inDone), tally };
  }, [open, done, query]);

  useFocusEffect(
    useCallback(() => {
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => back.remove();
    }, [onClose]),
  );

  function search(text: string) {
    setQuery(text);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      <View className="flex-row items-center gap-1 pl-4 pr-2">
        <View className="flex-1 justify-center">
          <TextInput
            role="searchbox"
            aria-label="Search tasks"
            placeholder="Title, note or text"
            className="min-h-11 rounded-full border border-line bg-card py-2 pl-10 pr-4 text-[16px] text-ink placeholder:text-secondary"
            maxFontSizeMultiplier={1.5}
            value={query}
            onChangeText={search}
            maxLength={QUERY_LIMIT}
            autoFocus
            autoCapitalize="none"
            autoCorrect={false}
            clearButtonMode="while-editing"
            enterKeyHint="search"
          />
          <View pointerEvents="none" className="absolute left-3.5">
            <Icon name="search-outline" size={18} tone="secondary" />
          </View>
        </View>
        <TextButton title="Cancel" onPress={onClose} />
      </View>
      <Label aria-live="polite" variant="smallStrong" tone="secondary" className="px-4 py-2.5">
        {words.length > 0 ? `Found ${tally}` : 'All tasks, open and done'}
      </Label>
      <FlashList
        ref={list}
        data={results}
        keyExtractor={task => task.id}
        renderItem={({ item }) => (
          <SearchResult task={item} run={run} {...matchedLine(item, words)} />
        )}
        ListEmptyComponent={
          <EmptyMessage
            icon="search-outline"
            message={`No task has “${query.trim()}” in its title, note or text.`}
          />
        }
        maintainVisibleContentPosition={STAY_AT_TOP}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
      />
    </>
  );
}
