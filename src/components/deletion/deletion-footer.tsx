import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useApp } from '@/components/app-context';
import { Label, PillButton, type Tone } from '@/components/ui';
import { describeDeletion, describeLoss } from '@/domain/deletion-wording';
import type { Screenshot } from '@/domain/screenshot';
import { countOf } from '@/domain/text';
import { BATCH_SIZE } from '@/services/deletion/delete-originals';
import { BatchProgress } from './batch-progress';
import { useDeletionActions } from './use-deletion-actions';
import type { SlicesOf } from './use-saved-slices';

interface DeletionFooterProps {
  /** What the button deletes, and what the text beside it speaks of. */
  shots: readonly Screenshot[];
  slicesOf: SlicesOf;
  title: string;
  showsCount?: boolean;
  /** The buttons before Delete. */
  children?: ReactNode;
}

function countUnsaved(shots: readonly Screenshot[], slicesOf: SlicesOf): number | null {
  const all = shots.map(slicesOf);
  return all.includes(null) ? null : all.filter(slices => !slices?.saved.length).length;
}

/** The Delete button, which waits until the text under it can say exactly what it does. */
export function DeletionFooter({
  shots,
  slicesOf,
  title,
  showsCount,
  children,
}: DeletionFooterProps) {
  const { deletion, device } = useApp();
  const { deleteOriginals } = useDeletionActions();
  const progress = useStore(deletion.activity, activity => activity.progress);
  const auditFailure = useStore(deletion.sliceAudit.result, audit => audit.failure);
  const unsaved = useMemo(() => countUnsaved(shots, slicesOf), [shots, slicesOf]);
  const count = shots.length;

  if (progress && progress.total > BATCH_SIZE) return <BatchProgress {...progress} />;
  if (auditFailure) {
    return (
      <>
        <PillButton look="neutral" title="Check again" onPress={deletion.sliceAudit.run} />
        <Note
          tone="danger"
          headline="Couldn't check your saved slices."
          detail={`${auditFailure} Nothing is deleted until they are checked.`}
        />
      </>
    );
  }

  const canDelete = count > 0 && unsaved !== null;
  const waitingFor = count === 0 ? 'Select the originals to delete.' : 'Checking what is saved…';
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {children}
        <PillButton
          grow
          look="danger"
          title={showsCount ? `${title} (${count})` : title}
          aria-label={title}
          accessibilityHint={countOf(count, 'screenshot')}
          disabled={!canDelete}
          busy={!!progress}
          onPress={() => canDelete && deleteOriginals(shots, unsaved)}
        />
      </View>
      <Note
        tone={unsaved ? 'warning' : 'secondary'}
        headline={canDelete ? describeLoss(count, unsaved) : waitingFor}
        detail={describeDeletion(count, device.photos.deletion.recoverable)}
      />
    </>
  );
}

function Note({ tone, headline, detail }: { tone: Tone; headline: string; detail: string }) {
  // The footer doesn't scroll, so its text must leave room for the list.
  const style = { maxFontSizeMultiplier: 1.3, className: 'text-center' };
  return (
    <View accessible testID="deletion-note">
      <Label variant="smallStrong" tone={tone} {...style}>
        {headline}
      </Label>
      <Label variant="small" tone="secondary" {...style}>
        {detail}
      </Label>
    </View>
  );
}
