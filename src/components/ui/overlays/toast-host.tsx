import { createContext, type ReactNode, useContext, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { createStore, useStore } from 'zustand';
import { causeOf } from '@/domain/failure';
import { Icon } from '../icon';
import { Label } from '../label';
import { TextButton } from '../text-button';

const GLANCE_MS = 3000;
const READ_AND_ACT_MS = 8000;
const GAP = 8;

interface Notice {
  message: string;
  isFailure?: boolean;
  action?: { title: string; onPress(): void };
}

function show(notice: Notice): void {
  const isBrief = !notice.action && !notice.isFailure && notice.message.length < 30;
  AccessibilityInfo.announceForAccessibility(notice.message);
  // Stops the last notice's timer, which could otherwise hide this one before it is drawn.
  Toast.hide();
  Toast.show({
    props: notice,
    visibilityTime: isBrief ? GLANCE_MS : READ_AND_ACT_MS,
  });
}

export function notify(message: string, action?: Notice['action']): void {
  show({ message, action });
}

/** `what` is a sentence such as "Couldn't share the slice." The cause follows it. */
export function notifyFailure(what: string, error?: unknown): void {
  show({ message: error === undefined ? what : `${what} ${causeOf(error)}`, isFailure: true });
}

/** For a notice that is no longer true, such as a failure that has since been made good. */
export function clearNotice(): void {
  Toast.hide();
}

const createClearance = () => createStore<number>(() => 0);

/** The screen in front says how much of its foot a toast must stay clear of. */
export const ToastClearanceContext = createContext(createClearance());

function NoticeCard({ message, isFailure, action }: Notice) {
  return (
    <View
      role="status"
      className="min-h-12 flex-row items-center gap-2 rounded-card border border-accent bg-card pl-4 pr-2">
      {isFailure && <Icon name="warning-outline" size={20} tone="danger" />}
      <Label variant="small" className="flex-1 py-2.5 pr-2">
        {message}
      </Label>
      {action && (
        <TextButton
          compact
          // The toast's own swipe would take over from a finger that moves by two points.
          cancelable={false}
          title={action.title}
          onPress={() => {
            clearNotice();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

function RaisedNotice(notice: Notice) {
  const clearance = useStore(useContext(ToastClearanceContext));
  // The library avoids the keyboard on iOS only.
  const keyboardHeight = useKeyboardState(keyboard => (keyboard.isVisible ? keyboard.height : 0));
  return (
    <View
      pointerEvents="box-none"
      className="w-full px-4"
      style={{ paddingBottom: Math.max(clearance, keyboardHeight) }}>
      <NoticeCard {...notice} />
    </View>
  );
}

const TOASTS = {
  // The library leaves a hidden toast mounted, where a screen reader would still find its Undo.
  notice: ({ isVisible, props }: ToastConfigParams<Notice>) =>
    isVisible && <RaisedNotice {...props} />,
};

export function ToastHost({ children }: { children: ReactNode }) {
  const [clearance] = useState(createClearance);
  const duration = useReducedMotion() ? 0 : 180;

  return (
    <ToastClearanceContext value={clearance}>
      {children}
      <Toast
        type="notice"
        position="bottom"
        avoidKeyboard={false}
        bottomOffset={GAP}
        animationConfig={{ type: 'timing', duration }}
        config={TOASTS}
      />
    </ToastClearanceContext>
  );
}
