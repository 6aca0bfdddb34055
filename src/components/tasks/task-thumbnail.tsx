import { Image } from 'expo-image';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApp } from '@/components/app-context';
import { Icon } from '@/components/ui';
import type { Task } from '@/domain/task';

/** Fills its parent with the top of a slice. */
export const TaskThumbnail = memo(function TaskThumbnail({
  thumbUri,
  sliceUri,
}: Pick<Task, 'thumbUri' | 'sliceUri'>) {
  const uri = useApp().device.files.slices.uriOf(thumbUri ?? sliceUri);
  const [isLost, setIsLost] = useState(false);

  if (isLost) {
    return (
      <View className="flex-1 items-center justify-center">
        <Icon name="image-outline" tone="secondary" />
      </View>
    );
  }
  return (
    <Image
      source={{ uri }}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
      // Covering with a whole slice would decode it at its full height.
      contentFit={thumbUri ? 'cover' : 'contain'}
      cachePolicy="memory"
      enforceEarlyResizing
      draggable={false}
      onError={() => setIsLost(true)}
    />
  );
});
