import { createContext, memo, useContext } from 'react';
import { Text, View } from 'react-native';
import { Label, Touchable } from '@/components/ui';
import type { Task } from '@/domain/task';
import { matchedLine } from '@/domain/task-search';
import { DoneButton } from './done-button';
import type { RunCommand } from './use-task-commands';

/** Reaches the rows' text directly, past the list and the buttons around it. */
export const SearchWordsContext = createContext<readonly string[]>([]);

function MatchedText({ task }: { task: Task }) {
  const { isTitle, before, match, after } = matchedLine(task, useContext(SearchWordsContext)) ?? {};
  const line = (
    <>
      {before}
      <Text testID="search-match" className="bg-accent-muted font-semibold text-accent-ink">
        {match}
      </Text>
      {after}
    </>
  );

  return (
    <>
      <Label
        variant="strong"
        tone={task.status === 'done' ? 'secondary' : 'ink'}
        numberOfLines={match && !isTitle ? 1 : 2}>
        {isTitle ? line : task.title}
      </Label>
      {!!match && !isTitle && (
        <Label variant="small" tone="secondary" numberOfLines={2}>
          {line}
        </Label>
      )}
    </>
  );
}

interface SearchResultProps {
  task: Task;
  run: RunCommand;
}

export const SearchResult = memo(function SearchResult({ task, run }: SearchResultProps) {
  return (
    <View
      testID={`task-${task.id}`}
      className="mx-4 mb-2 flex-row items-center rounded-card bg-card">
      <DoneButton task={task} run={run} />
      <Touchable
        className="min-h-[68px] flex-1 justify-center rounded-card py-3 pr-4"
        onPress={() => run('open', task)}>
        <MatchedText task={task} />
      </Touchable>
    </View>
  );
});
