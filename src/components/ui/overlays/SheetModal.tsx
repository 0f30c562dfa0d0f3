import {
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { Keyboard, Modal } from 'react-native';
import { useStore } from 'zustand';
import { useOverlayStore } from '../../../context/OverlayContext';
import { useTheme } from '../../../context/ThemeContext';

interface SheetModalProps {
  visible: boolean;
  onClose: () => void;
  onClosed?: () => void;
  children: ReactNode;
}

/** A transparent modal that waits for other modals to close, since iOS ignores a presentation during a dismissal. */
export function SheetModal({
  visible,
  onClose,
  onClosed,
  children,
}: SheetModalProps) {
  const { isMotionReduced } = useTheme();
  const store = useOverlayStore();
  const closingModalCount = useStore(store, state => state.closingModalCount);
  const [isPresented, setIsPresented] = useState(false);

  useEffect(() => {
    // The store is read again because a modal can start closing in the same commit.
    const canPresent = store.getState().closingModalCount === 0;
    if (!visible) {
      setIsPresented(false);
    } else if (canPresent && !isPresented) {
      Keyboard.dismiss();
      setIsPresented(true);
    }
  }, [visible, isPresented, closingModalCount, store]);

  return (
    <Modal
      visible={visible && isPresented}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <DismissalTracker isClosing={!visible} onClosed={onClosed} />
      {children}
    </Modal>
  );
}

interface DismissalTrackerProps {
  isClosing: boolean;
  onClosed?: () => void;
}

/** A modal unmounts its children when its dismissal ends; `onDismiss` reports the same on iOS only. */
function DismissalTracker({ isClosing, onClosed }: DismissalTrackerProps) {
  const store = useOverlayStore();
  const onClosedRef = useRef(onClosed);

  useLayoutEffect(() => {
    onClosedRef.current = onClosed;
  });
  useLayoutEffect(
    () => (isClosing ? store.getState().registerClosingModal() : undefined),
    [isClosing, store],
  );
  useEffect(() => () => onClosedRef.current?.(), []);

  return null;
}
