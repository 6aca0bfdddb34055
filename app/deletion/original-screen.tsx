import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useApp } from '@/components/app-context';
import { DeletionFooter } from '@/components/deletion/deletion-footer';
import { OriginalSummary } from '@/components/deletion/original-summary';
import { useDeletionActions } from '@/components/deletion/use-deletion-actions';
import { usePendingList } from '@/components/deletion/use-pending-list';
import { useSavedSlices } from '@/components/deletion/use-saved-slices';
import { PushedPage } from '@/components/shell/pushed-page';
import { LoadingState, PillButton } from '@/components/ui';
import { TallImageViewer } from '@/components/viewer/tall-image-viewer';
import { bandOf } from '@/domain/task';
import type { ScreenProps } from '../navigation/routes';

export function OriginalScreen({ navigation, route }: ScreenProps<'Original'>) {
  const { assetId } = route.params;
  const { photos } = useApp().device;
  const shot = usePendingList().listed.find(listed => listed.assetId === assetId);
  const slicesOf = useSavedSlices();
  const { restore } = useDeletionActions();

  // Restored, deleted or out of reach: the screen closes whenever its row leaves the list.
  const isListed = !!shot;
  useFocusEffect(
    useCallback(() => {
      if (!isListed) navigation.goBack();
    }, [isListed, navigation]),
  );
  if (!shot) return <PushedPage title="Original" />;

  const slices = slicesOf(shot);
  const footer = (
    <DeletionFooter shots={[shot]} slicesOf={slicesOf} title="Delete">
      <PillButton
        grow
        look="outline"
        title="Slice"
        onPress={() => navigation.navigate('Slicer', { assetId })}
      />
      <PillButton grow look="neutral" title="Restore" onPress={() => restore([shot])} />
    </DeletionFooter>
  );

  return (
    <PushedPage title="Original" footer={footer}>
      <OriginalSummary shot={shot} slices={slices} />
      {slices ? (
        <TallImageViewer
          testID="original-image"
          label="The original screenshot"
          uri={photos.uriOf(assetId)}
          size={shot}
          bands={slices.saved.map(bandOf)}
        />
      ) : (
        <LoadingState label="Checking what is saved" />
      )}
    </PushedPage>
  );
}
