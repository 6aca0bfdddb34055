import { StackActions, useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useApp } from '@/components/app-context';
import { useCandidates } from '@/components/candidates/use-candidates';
import { PillButton } from '@/components/ui';
import { nextToReview } from '@/domain/candidates';

/** Shown while candidates remain. The Slicer takes this screen's place, so none pile up. */
export const NextScreenshotButton = memo(function NextScreenshotButton(props: {
  after: string | null;
}) {
  const navigation = useNavigation();
  const current = useApp().screenshots.get(props.after ?? '');
  const assetId = nextToReview(useCandidates('toReview'), current)?.assetId;
  if (!assetId) return null;

  return (
    <PillButton
      grow
      look="outline"
      title="Next screenshot"
      onPress={() => navigation.dispatch(StackActions.replace('Slicer', { assetId }))}
    />
  );
});
