import { AccessBlocked } from '@/components/access/access-blocked';
import { DeletionFooter } from '@/components/deletion/deletion-footer';
import { OutOfReachBanner } from '@/components/deletion/out-of-reach-banner';
import { PendingList } from '@/components/deletion/pending-list';
import { SelectionShortcuts } from '@/components/deletion/selection-shortcuts';
import { useDeletionActions } from '@/components/deletion/use-deletion-actions';
import { usePendingList } from '@/components/deletion/use-pending-list';
import { usePendingSelection } from '@/components/deletion/use-pending-selection';
import { useSavedSlices } from '@/components/deletion/use-saved-slices';
import { TabPage } from '@/components/shell/tab-page';
import { EmptyState, LoadingState, PillButton, SelectButton } from '@/components/ui';

export function PendingDeletionScreen() {
  const { state, listed, outOfReach } = usePendingList();
  const { selection, chosen } = usePendingSelection(listed);
  const slicesOf = useSavedSlices();
  const { restore } = useDeletionActions();
  const hasRows = listed.length > 0;
  const targets = chosen ?? listed;

  const banner = outOfReach.length > 0 ? <OutOfReachBanner shots={outOfReach} /> : null;
  const footer = (
    <DeletionFooter
      shots={targets}
      slicesOf={slicesOf}
      title={chosen ? 'Delete selected' : 'Delete all'}
      showsCount={!chosen}>
      {(chosen || listed.length > 1) && (
        <PillButton
          look="neutral"
          title={chosen ? 'Restore' : 'Restore all'}
          disabled={targets.length === 0}
          onPress={() => restore(targets)}
        />
      )}
    </DeletionFooter>
  );

  return (
    <TabPage
      title="Pending Deletion"
      subtitle={
        chosen
          ? `${chosen.length} of ${listed.length} selected`
          : 'Still in Photos until you delete'
      }
      actions={hasRows && <SelectButton selection={selection} />}
      footer={hasRows && footer}>
      {state === 'blocked' && (
        <AccessBlocked message="Tearoff needs it to show and delete the originals you marked. Your marks and tasks are kept." />
      )}
      {state === 'checking' && <LoadingState label="Looking for marked originals" />}
      {!hasRows && banner}
      {chosen && (
        <SelectionShortcuts
          shots={listed}
          slicesOf={slicesOf}
          hasAll={chosen.length === listed.length}
          onSelect={selection.select}
        />
      )}
      {hasRows && (
        <PendingList shots={listed} slicesOf={slicesOf} selection={selection} header={banner} />
      )}
      {state === 'ready' && !hasRows && (
        <EmptyState
          icon="trash-outline"
          message={
            banner
              ? 'Nothing within reach is waiting to be deleted.'
              : 'Nothing waiting to be deleted.'
          }
        />
      )}
    </TabPage>
  );
}
