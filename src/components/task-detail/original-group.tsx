import { StackActions, useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useOriginalOf } from '@/components/deletion/use-original-of';
import { Disclosure, Row, RowGroup } from '@/components/ui';
import type { Task } from '@/domain/task';

/** Shown while the original exists. The Slicer takes this screen's place, so none pile up. */
export const OriginalGroup = memo(function OriginalGroup(
  source: Pick<Task, 'sourceAssetId' | 'sourceFileName'>,
) {
  const navigation = useNavigation();
  const { state, shot } = useOriginalOf(source);
  if (state !== 'present' || !shot) return null;

  return (
    <RowGroup title="Original screenshot">
      <Row
        icon="cut-outline"
        title="Slice again"
        onPress={() =>
          navigation.dispatch(StackActions.replace('Slicer', { assetId: shot.assetId }))
        }>
        <Disclosure />
      </Row>
    </RowGroup>
  );
});
