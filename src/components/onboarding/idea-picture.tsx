import { useWindowDimensions, View } from 'react-native';
import { Icon, Label } from '@/components/ui';

const DRAWN_FOR = { width: 320, height: 568 };
const PICTURE_HEIGHT = 220;
const LARGEST_SCALE = 1.4;

function Bubble({ width, isOwn }: { width: number; isOwn?: boolean }) {
  return (
    <View
      className={`h-4 rounded-full ${isOwn ? 'self-end bg-accent-muted' : 'bg-chip'}`}
      style={{ width }}
    />
  );
}

function Screenshot() {
  return (
    <View className="w-[112px] overflow-hidden rounded-card border border-line bg-card">
      <View className="gap-1.5 p-2.5">
        <View className="mb-1 h-1.5 w-8 self-center rounded-full bg-chip" />
        <Bubble width={64} />
        <Bubble width={52} isOwn />
        <Bubble width={72} />
      </View>
      <View className="h-1.5 w-7 self-center rounded-t-full bg-accent" />
      <View className="border-y-2 border-accent px-2.5 py-1.5">
        <Label variant="tag" allowFontScaling={false}>
          Pickup code
        </Label>
        <Label variant="strong" allowFontScaling={false}>
          774 120
        </Label>
      </View>
      <View className="h-1.5 w-7 self-center rounded-b-full bg-accent" />
      <View className="gap-1.5 p-2.5">
        <Bubble width={60} isOwn />
        <Bubble width={44} />
      </View>
    </View>
  );
}

function TaskCard() {
  return (
    <View className="w-[132px] gap-2 rounded-card border border-line bg-card p-2">
      <View className="rounded-xl bg-accent px-2.5 py-2">
        <Label variant="tag" tone="on-fill" allowFontScaling={false}>
          Pickup code
        </Label>
        <Label variant="heading" tone="on-fill" allowFontScaling={false}>
          774 120
        </Label>
      </View>
      <View className="flex-row items-center gap-1 pb-1">
        <Icon name="checkmark-circle" size={20} tone="success" />
        <Label variant="tag" allowFontScaling={false}>
          Get the parcel
        </Label>
      </View>
    </View>
  );
}

/** Screenshot, strip, task: the whole idea in one picture. */
export function IdeaPicture() {
  const { width, height } = useWindowDimensions();
  const scale = Math.min(width / DRAWN_FOR.width, height / DRAWN_FOR.height, LARGEST_SCALE);
  return (
    <View
      accessible
      role="img"
      aria-label="One strip of a screenshot, with a pickup code, becomes a task"
      className="flex-row items-center gap-2 self-center"
      style={{ transform: [{ scale }], marginVertical: ((scale - 1) * PICTURE_HEIGHT) / 2 }}>
      <Screenshot />
      <Icon name="arrow-forward" tone="accent-ink" />
      <TaskCard />
    </View>
  );
}
