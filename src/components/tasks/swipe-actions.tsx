import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { SwipeRow } from 'react-native-swipe-list-view';
import { useApp } from '@/components/app-context';
import { Icon, type IconName, Label } from '@/components/ui';

const STARTS_AFTER = 10;
const ACTS_AFTER = 96;

interface SwipeAction {
  title: string;
  icon: IconName;
  onSwipe(): void;
}

interface SwipeActionsProps {
  right: SwipeAction;
  /** The destructive one. */
  left: SwipeAction;
  onSwipingChange(isSwiping: boolean): void;
  children: ReactNode;
}

/** SwipeRow hands its own props to both of its children, which a plain view shouldn't get. */
function Layer({ children }: { children: ReactNode }) {
  return children;
}

function Hint({ title, icon }: SwipeAction) {
  return (
    <View className="w-24 items-center gap-1">
      <Icon name={icon} size={26} tone="on-fill" />
      <Label variant="smallStrong" tone="on-fill" maxFontSizeMultiplier={1.2}>
        {title}
      </Label>
    </View>
  );
}

/** Acts when the row is let go far enough to one side. A tick tells the finger when that is. */
export function SwipeActions({ right, left, onSwipingChange, children }: SwipeActionsProps) {
  const { system } = useApp().device;
  const [side, setSide] = useState(0);
  const tick = ({ isActivated }: { isActivated: boolean }) => isActivated && system.haptic('tick');

  return (
    <SwipeRow
      closeOnRowPress={false}
      disableHiddenLayoutCalculation
      directionalDistanceChangeThreshold={STARTS_AFTER}
      leftActivationValue={ACTS_AFTER}
      rightActivationValue={-ACTS_AFTER}
      onLeftActionStatusChange={tick}
      onRightActionStatusChange={tick}
      friction={14}
      tension={120}
      onSwipeValueChange={({ value }) => setSide(Math.abs(value) < 1 ? 0 : Math.sign(value))}
      swipeGestureBegan={() => onSwipingChange(true)}
      // The row's own action callbacks wait until its spring has come to rest.
      swipeGestureEnded={(_key, { translateX }) => {
        if (Math.abs(translateX) > ACTS_AFTER) (translateX > 0 ? right : left).onSwipe();
      }}
      // The click that ends a swipe by mouse comes after its release.
      onRowClose={() => setTimeout(() => onSwipingChange(false))}>
      <Layer>
        {side !== 0 && (
          <View
            aria-hidden
            className={`flex-1 justify-center rounded-card ${side > 0 ? 'items-start bg-accent' : 'items-end bg-danger-fill'}`}>
            <Hint {...(side > 0 ? right : left)} />
          </View>
        )}
      </Layer>
      <Layer>{children}</Layer>
    </SwipeRow>
  );
}
