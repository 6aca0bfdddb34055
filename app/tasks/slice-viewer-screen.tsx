import { useApp } from '@/components/app-context';
import { PushedPage } from '@/components/shell/pushed-page';
import { useShownTask } from '@/components/task-detail/use-shown-task';
import { TallImageViewer } from '@/components/viewer/tall-image-viewer';
import type { ScreenProps } from '../navigation/routes';

export function SliceViewerScreen({ route }: ScreenProps<'SliceViewer'>) {
  const { slices } = useApp().device.files;
  const task = useShownTask(route.params.taskId, whole => whole);
  return (
    <PushedPage title="Slice">
      {task && (
        <TallImageViewer
          testID="whole-slice"
          label={`The slice of ${task.title}`}
          uri={slices.uriOf(task.sliceUri)}
          size={{ width: task.sliceWidth, height: task.sliceHeight }}
        />
      )}
    </PushedPage>
  );
}
