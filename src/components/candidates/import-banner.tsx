import { View } from 'react-native';
import { useStore } from 'zustand';
import { LimitedAccessBanner } from '@/components/access/limited-access-banner';
import { useApp } from '@/components/app-context';
import { Banner } from '@/components/ui';

/** Says why screenshots may be missing from the grid. */
export function ImportBanner() {
  const { importer, library, photoAccess } = useApp();
  const failure = useStore(importer.scans, scans => scans.failure);
  const isLimited = useStore(library, state => state.access === 'limited');
  if (failure === null && !isLimited) return null;

  return (
    <View className="-mb-2 pt-2">
      {failure !== null && (
        <Banner
          tone="danger"
          message={`Couldn't check for new screenshots. ${failure}`}
          // Reads the access again before it scans, as losing it is one way to fail.
          actions={[{ title: 'Retry', onPress: photoAccess.refresh }]}
        />
      )}
      {isLimited && (
        <LimitedAccessBanner message="Tearoff sees only the photos you chose, so new screenshots won't appear." />
      )}
    </View>
  );
}
