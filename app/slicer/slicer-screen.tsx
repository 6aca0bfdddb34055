import { PushedPage } from '@/components/shell/pushed-page';
import { SlicerControls } from '@/components/slicer/slicer-controls';
import { SlicerMenu } from '@/components/slicer/slicer-menu';
import { SlicerStage } from '@/components/slicer/slicer-stage';
import { useSavedBands } from '@/components/slicer/use-saved-bands';
import { useSaving } from '@/components/slicer/use-saving';
import { useSliceSource } from '@/components/slicer/use-slice-source';
import { useSlicing } from '@/components/slicer/use-slicing';
import { notify, TextButton } from '@/components/ui';
import { PictureFrame } from '@/components/viewer/picture-frame';
import { usePicture } from '@/components/viewer/use-picture';
import { GRIP } from '@/domain/band-drag';
import type { ScreenProps } from '../navigation/routes';

export function SlicerScreen({ route, navigation }: ScreenProps<'Slicer'>) {
  const { uri, reportedSize, shot } = useSliceSource(route.params);
  const opened = usePicture(uri, reportedSize);
  const slicing = useSlicing(opened.picture);

  const saving = useSaving(slicing, shot, (task, afterwards) => {
    if (afterwards === 'stay' || !navigation.isFocused()) return notify('Slice saved to Tasks');
    // Replacing this screen makes Back from the task skip it.
    navigation.replace('TaskDetail', { taskId: task.id, justSaved: true });
  });
  const saved = useSavedBands(shot, saving.taskIds);

  function moveOn(assetId: string | null) {
    if (assetId) navigation.replace('Slicer', { assetId });
    else navigation.goBack();
  }

  return (
    <PushedPage
      title="Slice"
      leading={<TextButton title="Cancel" onPress={() => navigation.goBack()} />}
      actions={<SlicerMenu editor={slicing?.editor} shot={shot} onDecided={moveOn} />}
      footer={
        !opened.failure && <SlicerControls slicing={slicing} saving={saving} hasOriginal={!!shot} />
      }>
      <PictureFrame state={opened} margin={GRIP.height}>
        {layout => <SlicerStage uri={uri} layout={layout} slicing={slicing} saved={saved} />}
      </PictureFrame>
    </PushedPage>
  );
}
