import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { PillButton, useOverlays } from '@/components/ui';
import { SavedStatus, type SavedStatusProps } from './saved-status';

/** What is kept of an original, and the way to its tasks. */
export function OriginalSummary({ shot, slices }: SavedStatusProps) {
  const navigation = useNavigation();
  const { choose } = useOverlays();
  const tasks = slices ? [...slices.saved, ...slices.lost] : [];

  const chooseTask = () =>
    choose({
      title: 'Tasks from this original',
      items: tasks.map(({ id, title, status }) => ({
        value: id,
        title,
        detail: status === 'done' ? 'Done' : undefined,
        icon: status === 'done' ? 'checkmark-circle-outline' : 'cut-outline',
      })),
    });

  async function openTask() {
    const taskId = tasks.length > 1 ? await chooseTask() : tasks[0]?.id;
    if (taskId) navigation.navigate('TaskDetail', { taskId });
  }

  return (
    <View className="mx-4 mb-2 flex-row items-center gap-2 rounded-card bg-card py-2.5 pl-4 pr-2.5">
      <SavedStatus shot={shot} slices={slices} />
      {tasks.length > 0 && (
        <PillButton
          compact
          look="neutral"
          title={tasks.length > 1 ? 'See tasks' : 'See task'}
          onPress={openTask}
        />
      )}
    </View>
  );
}
