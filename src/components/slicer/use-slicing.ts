import { useMemo } from 'react';
import { makeMutable, type SharedValue } from 'react-native-reanimated';
import { useApp } from '@/components/app-context';
import type { Band } from '@/domain/geometry';
import type { Picture } from '@/services/picture';
import { type BandEditor, createBandEditor } from './band-editor';

/** A decoded picture and the band on it. */
export interface Slicing {
  picture: Picture;
  editor: BandEditor;
  /** Where the band is drawn: under the finger, or on its way to rest. */
  shown: SharedValue<Band>;
  /** The editor's band, for the UI thread. */
  resting: SharedValue<Band>;
}

export function useSlicing(picture: Picture | null): Slicing | null {
  const { system } = useApp().device;
  return useMemo(() => {
    if (!picture) return null;
    const editor = createBandEditor(picture, system);
    const { band } = editor.state.getState();
    return { picture, editor, shown: makeMutable(band), resting: makeMutable(band) };
  }, [picture, system]);
}
