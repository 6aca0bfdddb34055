import { type Ref, useContext, useImperativeHandle, useRef } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { Icon, Touchable } from '@/components/ui';
import { IsTouchedContext } from './use-reorder-pan';

const TAP_SLOP = 8;

/** Stands apart from the grip because the hook renders again whenever the row's index changes. */
function DragSource({ ref }: { ref: Ref<() => void> }) {
  const drag = useReorderableDrag();
  useImperativeHandle(ref, () => drag, [drag]);
  return null;
}

/** Drag it to move the row, or tap it for the same by menu. */
export function ReorderGrip({ label, onTap }: { label: string; onTap(): void }) {
  const isTouched = useContext(IsTouchedContext);
  const drag = useRef<() => void>(null);
  const touchedAtY = useRef(0);

  // On a touch and not on a press, which a key also makes: a row that is picked up with no finger
  // on it would never be put down.
  function pickUp({ nativeEvent }: GestureResponderEvent) {
    touchedAtY.current = nativeEvent.pageY;
    if (isTouched?.get()) drag.current?.();
    return false;
  }

  // The grip travels with the pointer, so letting go of it after a drag also counts as a press.
  function tapUnlessDragged({ nativeEvent }: GestureResponderEvent) {
    const isByKey = !nativeEvent.pageY;
    if (isByKey || Math.abs(nativeEvent.pageY - touchedAtY.current) < TAP_SLOP) onTap();
  }

  return (
    <View className="touch-none" onStartShouldSetResponderCapture={pickUp}>
      <DragSource ref={drag} />
      <Touchable
        aria-label={label}
        className="h-14 w-11 items-center justify-center rounded-card"
        cancelable={false}
        onPress={tapUnlessDragged}>
        <Icon name="reorder-two-outline" tone="secondary" />
      </Touchable>
    </View>
  );
}
