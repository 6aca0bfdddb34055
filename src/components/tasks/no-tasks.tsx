import { useNavigation } from '@react-navigation/native';
import { EmptyState, PillButton } from '@/components/ui';
import type { Task } from '@/domain/task';

export function NoTasks({ filter, hasAny }: { filter: Task['status']; hasAny: boolean }) {
  const navigation = useNavigation();
  if (filter === 'done') {
    return (
      <EmptyState
        icon="checkmark-circle-outline"
        message="Nothing done yet. Tasks that you finish are kept here."
      />
    );
  }
  return (
    <EmptyState
      icon={hasAny ? 'checkmark-done-outline' : 'cut-outline'}
      message={
        hasAny
          ? 'All clear. Every task is done.'
          : 'No tasks yet. Slice a screenshot from Candidates.'
      }>
      <PillButton
        title="Go to Candidates"
        onPress={() => navigation.navigate('Tabs', { screen: 'Candidates' })}
      />
    </EmptyState>
  );
}
