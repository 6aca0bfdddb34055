import { memo } from 'react';
import { View } from 'react-native';
import { Label, Touchable } from '@/components/ui';
import type { Task } from '@/domain/task';
import type { MatchedLine } from '@/domain/task-search';
import { DoneButton } from './done-button';
import type { RunCommand } from './use-task-commands';

interface SearchResultProps extends Partial<MatchedLine> {
  task: Task;
  run: RunCommand;
}

export const SearchResult = memo(function SearchResult(props: SearchResultProps) {
  const { task, run, isTitle, before, match, after } = props;
  const line = (
    <>
      {before}
      <Label
        testID="search-match"
        variant={isTitle ? 'strong' : 'smallStrong'}
        tone="accent-ink"
        className="bg-accent-muted">
        {match}
      </Label>
      {after}
    </>
  );

  return (
    <View
      testID={`task-${task.id}`}
      className="mx-4 mb-2 flex-row items-center rounded-card bg-card">
      <DoneButton task={task} run={run} />
      <Touchable
        className="min-h-[68px] flex-1 justify-center rounded-card py-3 pr-4"
        onPress={() => run('open', task)}>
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
      </Touchable>
    </View>
  );
});
