import { View } from 'react-native';
import { useApp } from '@/components/app-context';
import { useDayName } from '@/components/candidates/use-day-name';
import { Icon, Label, useIsCramped } from '@/components/ui';
import type { Screenshot } from '@/domain/screenshot';
import { countOf } from '@/domain/text';
import type { SavedSlices } from '@/services/deletion/slice-audit';

/** It shares its line with a button, and above an original it must leave room for the picture. */
const LARGEST_TYPE = 1.5;

export interface SavedStatusProps {
  shot: Screenshot;
  /** Null while they are being checked. */
  slices: SavedSlices | null;
}

function verdictOn(slices: SavedSlices | null) {
  if (!slices) return { icon: 'time-outline', tone: 'secondary', text: 'Checking…' } as const;
  const { length } = slices.saved;
  if (length === 0)
    return { icon: 'alert-circle', tone: 'warning', text: 'Nothing saved' } as const;
  const text = `${countOf(length, 'slice')} saved`;
  return { icon: 'checkmark-circle', tone: 'success', text } as const;
}

/** "today", "yesterday" or "12 May". */
function useDayInSentence(moment: number) {
  const { dates } = useApp();
  const name = useDayName(moment);
  const isRecent = Math.abs(dates.daysFromToday(moment)) <= 1;
  return { isRecent, day: isRecent ? name.toLowerCase() : dates.day(moment) };
}

function DayTaken({ shot }: { shot: Screenshot }) {
  return `Taken ${useDayInSentence(shot.createdAt).day}`;
}

function detailOf({ shot, slices }: SavedStatusProps) {
  if (slices?.saved.length) return slices.saved.map(task => task.title).join(' · ');
  return slices?.lost.length ? 'Its slice is missing' : <DayTaken shot={shot} />;
}

function MarkedLine({ markedAt }: { markedAt: number }) {
  const { dates } = useApp();
  const { day, isRecent } = useDayInSentence(markedAt);
  const time = useIsCramped() || !isRecent ? '' : `, ${dates.time(markedAt)}`;
  return (
    <Label variant="small" tone="secondary" maxFontSizeMultiplier={LARGEST_TYPE}>
      Marked {day + time}
    </Label>
  );
}

/** What is kept of an original, and when it was marked. */
export function SavedStatus({ shot, slices }: SavedStatusProps) {
  const { icon, tone, text } = verdictOn(slices);
  return (
    <View className="flex-1 gap-0.5">
      <View className="flex-row items-center gap-1">
        <Icon name={icon} size={16} tone={tone} />
        <Label variant="strong" tone={tone} maxFontSizeMultiplier={LARGEST_TYPE} className="shrink">
          {text}
        </Label>
      </View>
      <Label variant="small" maxFontSizeMultiplier={LARGEST_TYPE} numberOfLines={2}>
        {detailOf({ shot, slices })}
      </Label>
      {shot.markedAt !== null && <MarkedLine markedAt={shot.markedAt} />}
    </View>
  );
}
