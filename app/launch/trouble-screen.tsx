import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState, PillButton } from '@/components/ui';

interface TroubleScreenProps {
  title: string;
  message: string;
  action?: { title: string; onPress(): void };
}

/** Shown in place of the whole app when it can't run. */
export function TroubleScreen({ action, ...text }: TroubleScreenProps) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1" style={{ paddingTop: top, paddingBottom: bottom }}>
      <EmptyState icon="construct-outline" {...text}>
        {action && <PillButton {...action} />}
      </EmptyState>
    </View>
  );
}
