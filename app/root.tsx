import '@/styles/global.css';
import { useEffect } from 'react';
import { Text, View } from 'react-native';
import type { Device } from '@/native/device';

export function Root({ device }: { device: Device }) {
  useEffect(() => device.system.hideSplash(), [device]);
  return (
    <View className="flex-1 items-center justify-center bg-background">
      <Text className="text-ink">Tearoff</Text>
    </View>
  );
}
