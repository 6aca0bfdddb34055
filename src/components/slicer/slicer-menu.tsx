import { useApp } from '@/components/app-context';
import { choicesFor } from '@/components/candidates/choices';
import { useApplyChoice } from '@/components/candidates/use-apply-choice';
import { IconButton, notify, notifyFailure, useOverlays } from '@/components/ui';
import { wholeOf } from '@/domain/band';
import { bandRefusal } from '@/domain/band-limits';
import { nextToReview } from '@/domain/candidates';
import type { Screenshot } from '@/domain/screenshot';
import type { BandEditor } from './band-editor';

const WHOLE = { value: 'whole', title: 'Whole screenshot', icon: 'expand-outline' } as const;

interface SlicerMenuProps {
  /** Missing for an image that didn't open, which can still be dismissed or marked. */
  editor: BandEditor | undefined;
  shot: Screenshot | null;
  /** Is given the next screenshot to review, if there is one. */
  onDecided(next: Screenshot | undefined): void;
}

function takeWhole(editor: BandEditor): void {
  const whole = wholeOf(editor.size);
  const refusal = bandRefusal(whole);
  if (refusal) notifyFailure(refusal);
  else editor.choose(whole);
}

export function SlicerMenu({ editor, shot, onDecided }: SlicerMenuProps) {
  const apply = useApplyChoice();
  const { choose } = useOverlays();
  const { importer, screenshots } = useApp();

  async function open() {
    // A save, or a deletion elsewhere, may have changed it since the Slicer opened.
    const latest = shot && screenshots.recordOf(shot);
    const choices = latest ? choicesFor(latest).filter(({ value }) => value !== 'new') : [];
    const items = [...(editor ? [WHOLE] : []), ...choices];
    if (items.length === 0) return notify('There is nothing more to do with this image');

    const choice = await choose({ title: 'This screenshot', items });
    if (choice === 'whole') return editor && takeWhole(editor);
    if (!choice || !shot) return;
    const next = nextToReview(importer.lists.get('toReview'), shot);
    apply([shot], choice);
    onDecided(next);
  }

  return (
    (editor || shot) && <IconButton bare icon="ellipsis-horizontal" label="More" onPress={open} />
  );
}
