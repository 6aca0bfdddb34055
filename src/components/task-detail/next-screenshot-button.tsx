import { StackActions, useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useNextCandidate } from '@/components/candidates/use-next-candidate';
import { PillButton } from '@/components/ui';

/** Shown while candidates remain. The Slicer takes this screen's place, so none pile up. */
export const NextScreenshotButton = memo(function NextScreenshotButton(props: {
  after: string | null;
}) {
  const navigation = useNavigation();
  const assetId = useNextCandidate()(props.after);
  if (assetId === null) return null;

  return (
    <PillButton
      grow
      look="outline"
      title="Next screenshot"
      onPress={() => navigation.dispatch(StackActions.replace('Slicer', { assetId }))}
    />
  );
});
