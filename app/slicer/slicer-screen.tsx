import { useState } from 'react';
import { PushedPage } from '@/components/shell/pushed-page';
import { SlicerControls } from '@/components/slicer/slicer-controls';
import { SlicerMenu } from '@/components/slicer/slicer-menu';
import { SlicerStage } from '@/components/slicer/slicer-stage';
import { useSavedBands } from '@/components/slicer/use-saved-bands';
import type { Afterwards } from '@/components/slicer/use-saving';
import { useSliceSource } from '@/components/slicer/use-slice-source';
import { useSlicing } from '@/components/slicer/use-slicing';
import { notify, TextButton } from '@/components/ui';
import { PictureFrame } from '@/components/viewer/picture-frame';
import { usePicture } from '@/components/viewer/use-picture';
import { GRIP } from '@/domain/band-drag';
import type { Screenshot } from '@/domain/screenshot';
import type { Task } from '@/domain/task';
import type { ScreenProps } from '../navigation/routes';

export function SlicerScreen({ route, navigation }: ScreenProps<'Slicer'>) {
  const { uri, reportedSize, shot } = useSliceSource(route.params);
  const opened = usePicture(uri, reportedSize);
  const slicing = useSlicing(opened.picture);
  const [saved, addSaved] = useSavedBands(shot);
  const [markOriginal, setMarkOriginal] = useState(true);

  function afterSave(task: Task, afterwards: Afterwards) {
    if (afterwards === 'leave' && navigation.isFocused()) {
      // Replacing this screen makes Back from the task skip it.
      return navigation.replace('TaskDetail', { taskId: task.id, justSaved: true });
    }
    addSaved(task);
    notify('Slice saved to Tasks');
  }

  function moveOn(next: Screenshot | undefined) {
    if (next) navigation.replace('Slicer', { assetId: next.assetId });
    else navigation.goBack();
  }

  return (
    <PushedPage
      title="Slice"
      leading={<TextButton title="Cancel" onPress={() => navigation.goBack()} />}
      actions={<SlicerMenu editor={slicing?.editor} shot={shot} onDecided={moveOn} />}
      footer={
        !opened.failure && (
          <SlicerControls
            slicing={slicing}
            shot={shot}
            markOriginal={markOriginal}
            onMarkOriginalChange={setMarkOriginal}
            onSaved={afterSave}
          />
        )
      }>
      <PictureFrame state={opened} margin={GRIP.height}>
        {layout => <SlicerStage uri={uri} layout={layout} slicing={slicing} saved={saved} />}
      </PictureFrame>
    </PushedPage>
  );
}
