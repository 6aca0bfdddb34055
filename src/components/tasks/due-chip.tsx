import { View } from 'react-native';
import { Icon, Label, type Tone } from '@/components/ui';
import type { Urgency } from '@/domain/task-due';

const TONES: Record<Urgency, Tone> = { overdue: 'on-fill', soon: 'warning', calm: 'secondary' };

export function DueChip({ due, urgency }: { due: string; urgency: Urgency }) {
  const isOverdue = urgency === 'overdue';
  return (
    <View
      className={`flex-row items-center gap-1 rounded-full px-2.5 py-1 ${isOverdue ? 'bg-danger-fill' : 'bg-background'}`}>
      {isOverdue && <Icon name="alert-circle" size={14} tone="on-fill" />}
      <Label variant="tag" tone={TONES[urgency]} maxFontSizeMultiplier={1.3}>
        {due}
      </Label>
    </View>
  );
}
