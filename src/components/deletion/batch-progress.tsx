import { View } from 'react-native';
import { useApp } from '@/components/app-context';
import { Label, PillButton, Spoken } from '@/components/ui';
import { BATCH_SIZE, type Progress } from '@/services/deletion/delete-originals';

export function BatchProgress({ done, total }: Progress) {
  const { deletion, device } = useApp();
  const progress = `Deleting: ${done} of ${total}`;
  return (
    <View className="gap-2 rounded-card bg-card px-4 pb-4 pt-3">
      <View className="flex-row items-center gap-3">
        <Spoken text={progress} className="flex-1">
          <Label variant="strong">{progress}</Label>
          {device.photos.deletion.systemConfirms && (
            <Label variant="small" tone="secondary">
              {`One prompt per ${BATCH_SIZE}`}
            </Label>
          )}
        </Spoken>
        <PillButton compact look="neutral" title="Stop" onPress={deletion.stop} />
      </View>
      <View
        accessible
        role="progressbar"
        aria-label="Deleting"
        aria-valuemin={0}
        aria-valuemax={total}
        aria-valuenow={done}
        className="h-1.5 overflow-hidden rounded-full bg-chip">
        <View className="h-full bg-accent" style={{ width: `${(done / total) * 100}%` }} />
      </View>
    </View>
  );
}
