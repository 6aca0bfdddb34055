import { useAccessActions } from '@/components/access/use-access-actions';
import { Banner } from '@/components/ui';
import type { Screenshot } from '@/domain/screenshot';
import { countOf } from '@/domain/text';
import { useDeletionActions } from './use-deletion-actions';

/** Limited access can't tell unshared from deleted, so without Unmark these could wait for ever. */
export function OutOfReachBanner({ shots }: { shots: readonly Screenshot[] }) {
  const { chooseMore, openSettings } = useAccessActions();
  const { unmark } = useDeletionActions();
  const are = shots.length === 1 ? 'is' : 'are';
  return (
    <Banner
      tone="warning"
      message={`${countOf(shots.length, 'marked screenshot')} ${are} out of reach, as photo access is limited.`}
      actions={[
        { title: 'Unmark', onPress: () => unmark(shots, `${shots.length} unmarked.`) },
        { title: 'Choose more', onPress: chooseMore },
        { title: 'Allow all', onPress: openSettings },
      ]}
    />
  );
}
