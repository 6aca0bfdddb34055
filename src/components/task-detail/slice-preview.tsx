import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useApp } from '@/components/app-context';
import { Icon, IconButton, Label, Touchable } from '@/components/ui';
import type { SlicePicture } from '@/domain/slice-picture';
import { usePinchZoom } from './use-pinch-zoom';

interface SlicePreviewProps extends SlicePicture {
  taskId: string;
  onError(): void;
}

export const SlicePreview = memo(function SlicePreview(props: SlicePreviewProps) {
  const { taskId, fileName, aspectRatio, fit, isPartial, onError } = props;
  const uri = useApp().device.files.slices.uriOf(fileName);
  const navigation = useNavigation();
  const zoom = usePinchZoom();

  return (
    <View>
      <Touchable
        aria-label="See the whole slice"
        className="overflow-hidden rounded-card border border-line bg-card"
        onPress={() => navigation.navigate('SliceViewer', { taskId })}>
        <GestureDetector gesture={zoom.gesture} touchAction={zoom.isZoomed ? 'none' : 'pan-y'}>
          {/* A thin slice still leaves room for two fingers, and clears the round corners. */}
          <View
            collapsable={false}
            className="min-h-12 justify-center overflow-hidden"
            onLayout={zoom.measure}>
            <Animated.View style={[{ width: '100%', aspectRatio }, zoom.style]}>
              <Image
                testID="slice-image"
                source={{ uri }}
                accessibilityLabel="The slice"
                style={StyleSheet.absoluteFill}
                contentFit={fit}
                contentPosition="top"
                // Every pixel is kept for the zoom, unless the file is too large for that.
                allowDownscaling={fit === 'contain'}
                cachePolicy="memory"
                draggable={false}
                onError={onError}
              />
            </Animated.View>
          </View>
        </GestureDetector>
        {isPartial && (
          <View className="min-h-11 flex-row items-center justify-center gap-1.5 border-t border-line px-4">
            <Icon name="expand-outline" size={18} tone="accent-ink" />
            <Label variant="smallStrong" tone="accent-ink" className="shrink">
              See the whole slice
            </Label>
          </View>
        )}
      </Touchable>
      {zoom.isZoomed && (
        <View className="absolute right-1 top-1">
          <IconButton icon="contract-outline" label="Reset zoom" onPress={zoom.reset} />
        </View>
      )}
    </View>
  );
});
