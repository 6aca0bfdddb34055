import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useRef,
  useState,
} from 'react';
import { Keyboard } from 'react-native';
import { type Overlay, OverlayModal, type OverlayModalProps } from './overlay-modal';

export type Present = <Answer>(overlay: Overlay<Answer>) => Promise<Answer | undefined>;

export const PresentContext = createContext<Present | null>(null);

type OverlayHostProps = PropsWithChildren<Pick<OverlayModalProps<unknown>, 'onInterruption'>>;

/**
 * Shows one sheet or dialog at a time. Its promise settles only once it has left the screen, as iOS
 * can't open a system prompt or a second sheet before that.
 */
export function OverlayHost({ children, onInterruption }: OverlayHostProps) {
  const [modal, setModal] = useState<ReactNode>(null);
  const isShowing = useRef(false);
  const shownCount = useRef(0);

  const present = useCallback<Present>(
    overlay => {
      // The second half of a double tap.
      if (isShowing.current) return Promise.resolve(undefined);
      isShowing.current = true;
      Keyboard.dismiss();
      return new Promise(resolve =>
        setModal(
          <OverlayModal
            key={shownCount.current++}
            {...overlay}
            onInterruption={onInterruption}
            onGone={answer => {
              isShowing.current = false;
              setModal(null);
              resolve(answer);
            }}
          />,
        ),
      );
    },
    [onInterruption],
  );

  return (
    <PresentContext value={present}>
      {children}
      {modal}
    </PresentContext>
  );
}
