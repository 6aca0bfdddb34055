import { useApp } from '@/components/app-context';
import { useNextCandidate } from '@/components/candidates/use-next-candidate';
import { IconButton, type MenuItem, notify, notifyFailure, useOverlays } from '@/components/ui';
import { wholeOf } from '@/domain/band';
import { bandRefusal } from '@/domain/band-limits';
import type { Screenshot } from '@/domain/screenshot';
import type { BandEditor } from './band-editor';

type Choice = 'whole' | 'dismissed' | 'pendingDeletion';

const BAND_ITEMS: MenuItem<Choice>[] = [
  { value: 'whole', title: 'Whole screenshot', icon: 'expand-outline' },
];
const ORIGINAL_ITEMS: MenuItem<Choice>[] = [
  { value: 'dismissed', title: 'Dismiss', icon: 'eye-off-outline' },
  {
    value: 'pendingDeletion',
    title: 'Mark for deletion',
    icon: 'trash-outline',
    destructive: true,
  },
];
const NOTICES = { dismissed: 'Dismissed', pendingDeletion: 'Marked for deletion' };

interface SlicerMenuProps {
  /** Missing for an image that didn't open, which can still be dismissed or marked. */
  editor: BandEditor | undefined;
  shot: Screenshot | null;
  /** Is given the next screenshot to review, if there is one. */
  onDecided(nextAssetId: string | null): void;
}

function takeWhole(editor: BandEditor): void {
  const whole = wholeOf(editor.size);
  const refusal = bandRefusal(whole);
  if (refusal) notifyFailure(refusal);
  else editor.choose(whole);
}

export function SlicerMenu({ editor, shot, onDecided }: SlicerMenuProps) {
  const { decide } = useApp();
  const { choose } = useOverlays();
  const nextCandidate = useNextCandidate();
  const items = [...(editor ? BAND_ITEMS : []), ...(shot ? ORIGINAL_ITEMS : [])];

  async function open() {
    const choice = await choose({ title: 'This screenshot', items });
    if (choice === 'whole') return editor && takeWhole(editor);
    if (!choice || !shot) return;
    const next = nextCandidate(shot.assetId);
    const { undo } = decide([shot], choice);
    notify(NOTICES[choice], { title: 'Undo', onPress: undo });
    onDecided(next);
  }

  return (
    items.length > 0 && <IconButton bare icon="ellipsis-horizontal" label="More" onPress={open} />
  );
}
