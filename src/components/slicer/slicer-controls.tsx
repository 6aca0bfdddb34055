import { View } from 'react-native';
import { Label, PillButton, Toggle, useIsCramped } from '@/components/ui';
import type { Screenshot } from '@/domain/screenshot';
import { BandTools } from './band-tools';
import { type Afterwards, type OnSaved, useSaving } from './use-saving';
import type { Slicing } from './use-slicing';

const MARK_ORIGINAL = 'Mark original for deletion after saving';

interface SlicerControlsProps {
  /** Null while the image opens. The controls keep their room, so the picture doesn't shift. */
  slicing: Slicing | null;
  /** Null for a picked image. */
  shot: Screenshot | null;
  /** Held by the screen, as these controls go while a failure is shown. */
  markOriginal: boolean;
  onMarkOriginalChange(value: boolean): void;
  onSaved: OnSaved;
}

export function SlicerControls(props: SlicerControlsProps) {
  const { slicing, shot, markOriginal, onMarkOriginalChange, onSaved } = props;
  const saving = useSaving(slicing, shot, onSaved);
  const isNarrow = useIsCramped();
  const saves = (afterwards: Afterwards) => ({
    compact: isNarrow,
    busy: saving.underWay === afterwards,
    disabled: !slicing || (saving.underWay ?? afterwards) !== afterwards,
    onPress: () => saving.save(afterwards, markOriginal),
  });

  return (
    <View>
      <View className="min-h-11">{slicing && <BandTools slicing={slicing} />}</View>
      {shot && (
        <View className="flex-row items-center gap-3">
          <Label
            aria-hidden
            variant={isNarrow ? 'small' : 'body'}
            maxFontSizeMultiplier={1.4}
            className="flex-1">
            {MARK_ORIGINAL}
          </Label>
          <Toggle label={MARK_ORIGINAL} value={markOriginal} onChange={onMarkOriginalChange} />
        </View>
      )}
      <View className="flex-row gap-2 pt-1">
        <PillButton grow look="outline" title="Save and add another" {...saves('stay')} />
        <PillButton grow title="Save slice" {...saves('leave')} />
      </View>
    </View>
  );
}
