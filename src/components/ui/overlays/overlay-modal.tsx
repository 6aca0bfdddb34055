import { type ReactNode, useCallback, useEffect, useMemo, useState } from 'react';
import { Platform, Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { ReactNativeModal } from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '@/styles/theme';
import { IconButton } from '../icon-button';
import { Label } from '../label';
import { useFirstTaps } from '../use-first-taps';

const TRANSITION_MS = 180;

export interface Overlay<Answer> {
  shape: 'sheet' | 'dialog';
  title: string;
  render(close: (answer?: Answer) => void): ReactNode;
  /** Buttons that stay in sight however long the body is. */
  renderFooter?: Overlay<Answer>['render'];
}

export interface OverlayModalProps<Answer> extends Overlay<Answer> {
  onGone(answer: Answer | undefined): void;
  /** Subscribes to whatever takes the user away from the screen that this belongs to. */
  onInterruption(dismiss: () => void): () => void;
}

export function OverlayModal<Answer>({
  shape,
  title,
  render,
  renderFooter,
  onGone,
  onInterruption,
}: OverlayModalProps<Answer>) {
  const [closing, setClosing] = useState<{ answer?: Answer } | null>(null);
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const duration = useReducedMotion() ? 1 : TRANSITION_MS;
  const isSheet = shape === 'sheet';

  const close = useCallback((answer?: Answer) => setClosing(first => first ?? { answer }), []);
  const body = useMemo(() => render(close), [render, close]);
  useEffect(() => onInterruption(() => close()), [onInterruption, close]);

  const dismiss = () => close();
  const dismissByBackdrop = useFirstTaps(dismiss);
  const report = () => onGone(closing?.answer);

  return (
    <ReactNativeModal
      aria-label={title}
      isVisible={!closing}
      // iOS can present nothing else until its own dismissal, which comes after the animation.
      {...(Platform.OS === 'ios' ? { onDismiss: report } : { onModalHide: report })}
      // The library's own backdrop is the first, nameless stop of a screen reader.
      customBackdrop={
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          className="flex-1 bg-black"
          onPress={dismissByBackdrop}
        />
      }
      onBackButtonPress={dismiss}
      onSwipeComplete={dismiss}
      swipeDirection={isSheet ? 'down' : undefined}
      propagateSwipe
      animationIn={isSheet ? 'slideInUp' : 'fadeIn'}
      animationOut={isSheet ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={duration}
      backdropOpacity={0.55}
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      style={{ margin: 0, paddingTop: insets.top + GUTTER }}>
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={{ flex: 1, justifyContent: isSheet ? 'flex-end' : 'center' }}>
        <View
          onAccessibilityEscape={dismiss}
          className={`shrink bg-background ${isSheet ? 'rounded-t-sheet' : 'm-6 rounded-sheet border border-line px-1 pt-5'}`}
          style={{ paddingBottom: GUTTER + (isSheet ? insets.bottom : 4) }}>
          {isSheet && (
            <View className="mt-2 h-1 w-10 self-center rounded-full bg-secondary opacity-40" />
          )}
          <View className={`flex-row items-center pb-2 pl-4 ${isSheet ? 'pr-3' : 'pr-4'}`}>
            <Label role="heading" variant="heading" maxFontSizeMultiplier={1.5} className="flex-1">
              {title}
            </Label>
            {isSheet && <IconButton icon="close" label="Close" onPress={dismiss} />}
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
            {/* Claims touches, so that the body scrolls and only the header drags the sheet. */}
            <View className="gap-3 px-4" onStartShouldSetResponder={() => true}>
              {body}
            </View>
          </ScrollView>
          {renderFooter && <View className="gap-2 px-4 pt-5">{renderFooter(close)}</View>}
        </View>
      </KeyboardAvoidingView>
    </ReactNativeModal>
  );
}
