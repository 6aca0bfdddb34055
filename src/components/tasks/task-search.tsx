import { memo, startTransition, useState } from 'react';
import { TextInput, View } from 'react-native';
import { Icon, TextButton, useBackToEnd } from '@/components/ui';
import type { Task } from '@/domain/task';
import { usePalette } from '@/styles/theme';
import { SearchResults } from './search-results';

const QUERY_LIMIT = 200;

interface SearchFieldProps {
  onQuery(query: string): void;
  onClose(): void;
}

const SearchField = memo(function SearchField({ onQuery, onClose }: SearchFieldProps) {
  const palette = usePalette();
  return (
    <View className="flex-row items-center gap-1 pl-4 pr-2">
      <View className="flex-1 justify-center">
        <TextInput
          role="searchbox"
          aria-label="Search tasks"
          placeholder="Title, note or text"
          className="min-h-11 rounded-full border border-line bg-card py-2 pl-10 pr-4 text-[16px] !text-ink"
          placeholderTextColor={palette.secondary}
          maxFontSizeMultiplier={1.5}
          // Results that the next letter overtakes are never drawn.
          onChangeText={text => startTransition(() => onQuery(text.trim()))}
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
  );
});

interface TaskSearchProps {
  open: Task[];
  done: Task[];
  onClose(): void;
}

/** Searches both lists at once, and puts the open tasks first. */
export function TaskSearch({ open, done, onClose }: TaskSearchProps) {
  const [query, setQuery] = useState('');
  useBackToEnd(onClose);

  return (
    <>
      <SearchField onQuery={setQuery} onClose={onClose} />
      <SearchResults open={open} done={done} query={query} />
    </>
  );
}
