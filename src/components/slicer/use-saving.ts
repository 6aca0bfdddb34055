import { useRef, useState } from 'react';
import { useApp } from '@/components/app-context';
import { clearNotice, DOUBLE_TAP_MS, notifyFailure } from '@/components/ui';
import { bandRefusal } from '@/domain/band-limits';
import type { Screenshot } from '@/domain/screenshot';
import type { Task } from '@/domain/task';
import type { Slicing } from './use-slicing';

/** What follows a save. */
export type Afterwards = 'leave' | 'stay';
export type OnSaved = (task: Task, afterwards: Afterwards) => void;

export function useSaving(slicing: Slicing | null, source: Screenshot | null, onSaved: OnSaved) {
  const { saveSlice, device } = useApp();
  const [underWay, setUnderWay] = useState<Afterwards | null>(null);
  // Two taps can arrive before the buttons have been drawn as busy.
  const isLocked = useRef(false);

  async function save(afterwards: Afterwards, markOriginal: boolean): Promise<void> {
    if (!slicing || isLocked.current) return;
    const { editor, picture } = slicing;
    const band = editor.commit({ suggestNext: afterwards === 'stay' });
    const refusal = bandRefusal(band);
    if (refusal) return notifyFailure(refusal);

    clearNotice();
    isLocked.current = true;
    setUnderWay(afterwards);
    // A save can be over before the second half of a double tap lands.
    const doubleTapOver = new Promise(resolve => setTimeout(resolve, DOUBLE_TAP_MS));
    try {
      const task = await picture.withSource(image =>
        saveSlice({ image, band, source, markOriginal }),
      );
      device.system.haptic('success');
      onSaved(task, afterwards);
      if (afterwards === 'leave') return;
    } catch (error) {
      notifyFailure("Couldn't save the slice.", error);
    }
    await doubleTapOver;
    isLocked.current = false;
    setUnderWay(null);
  }

  return { save, underWay };
}
