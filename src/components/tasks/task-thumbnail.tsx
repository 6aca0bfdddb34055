import { Image } from 'expo-image';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApp } from '@/components/app-context';
import { Icon } from '@/components/ui';
import type { Task } from '@/domain/task';

/** Fills its parent with the top of a slice. */
export const TaskThumbnail = memo(function TaskThumbnail(
  files: Pick<Task, 'thumbUri' | 'sliceUri'>,
) {
  const name = files.thumbUri ?? files.sliceUri;
  const uri = useApp().device.files.slices.uriOf(name);
  const [missingName, setMissingName] = useState<string | null>(null);

  if (missingName === name) {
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
      contentFit={files.thumbUri ? 'cover' : 'contain'}
      contentPosition={files.thumbUri ? 'top left' : 'center'}
      cachePolicy="memory"
      recyclingKey={name}
      enforceEarlyResizing
      draggable={false}
      onError={() => setMissingName(name)}
    />
  );
});
