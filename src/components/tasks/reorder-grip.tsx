import { type ReactNode, useContext, useRef } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { Icon, Touchable } from '@/components/ui';
import { IsTouchedContext } from './use-reorder-pan';

const TAP_SLOP = 8;

interface DragStarterProps {
  onStart(event: GestureResponderEvent): void;
  children: ReactNode;
}

/**
 * Picks the row up on a touch, and not on a press, which a key also makes. It stands apart because
 * its hook renders again whenever the row's index changes.
 */
function DragStarter({ onStart, children }: DragStarterProps) {
  const drag = useReorderableDrag();
  const isTouched = useContext(IsTouchedContext);
  function start(event: GestureResponderEvent) {
    onStart(event);
    // A row picked up after the finger has gone would never be put down.
    if (isTouched?.get()) drag();
    return false;
  }
  return (
    <View className="touch-none" onStartShouldSetResponderCapture={start}>
      {children}
    </View>
  );
}

/** Drag it to move the row, or tap it for the same by menu. */
export function ReorderGrip({ label, onTap }: { label: string; onTap(): void }) {
  const touchedAtY = useRef<number | null>(null);

  // The grip travels with the pointer, so letting go of it after a drag also counts as a press.
  function tapUnlessDragged({ nativeEvent }: GestureResponderEvent) {
    const startY = touchedAtY.current;
    if (startY === null || Math.abs(nativeEvent.pageY - startY) < TAP_SLOP) onTap();
  }

  return (
    <DragStarter onStart={event => (touchedAtY.current = event.nativeEvent.pageY)}>
      <Touchable
        aria-label={label}
        className="h-14 w-11 items-center justify-center rounded-card"
        cancelable={false}
        onPress={tapUnlessDragged}
        onPressOut={() => setTimeout(() => (touchedAtY.current = null))}>
        <Icon name="reorder-two-outline" tone="secondary" />
      </Touchable>
    </DragStarter>
  );
}
