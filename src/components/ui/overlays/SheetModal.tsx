import {
  createContext,
  useContext,
  useEffect,
  useId,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { useStore } from 'zustand';
import { useOverlayStore } from '../../../context/OverlayContext';
import { useTheme } from '../../../context/ThemeContext';
import { showKeyboardForFocusedInput } from './showKeyboardForFocusedInput';

const ParentModalIdContext = createContext<string | undefined>(undefined);

interface SheetModalProps {
  visible: boolean;
  onClose: () => void;
  onClosed?: () => void;
  children: ReactNode;
}

/**
 * A transparent modal that waits until the modal around it, if any, is the topmost.
 * iOS ignores a presentation while a sibling modal is open or closing.
 */
export function SheetModal({
  visible,
  onClose,
  onClosed,
  children,
}: SheetModalProps) {
  const { isMotionReduced } = useTheme();
  const modalId = useId();
  const parentModalId = useContext(ParentModalIdContext);
  const canPresent = useStore(
    useOverlayStore(),
    state => visible && state.modalIds.at(-1) === parentModalId,
  );
  const [isPresented, setIsPresented] = useState(false);

  useEffect(() => {
    if (!visible) {
      setIsPresented(false);
    } else if (canPresent) {
      Keyboard.dismiss();
      setIsPresented(true);
    }
  }, [visible, canPresent]);

  return (
    <Modal
      visible={visible && isPresented}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
      onShow={
        Platform.OS === 'android' ? showKeyboardForFocusedInput : undefined
      }
    >
      <PresentationTracker modalId={modalId} onClosed={onClosed} />
      <ParentModalIdContext value={modalId}>{children}</ParentModalIdContext>
    </Modal>
  );
}

interface PresentationTrackerProps {
  modalId: string;
  onClosed?: () => void;
}

/** A modal unmounts its children when its dismissal ends; `onDismiss` reports the same on iOS only. */
function PresentationTracker({ modalId, onClosed }: PresentationTrackerProps) {
  const store = useOverlayStore();
  const onClosedRef = useRef(onClosed);

  useLayoutEffect(() => {
    onClosedRef.current = onClosed;
  });
  useLayoutEffect(
    () => store.getState().registerModal(modalId),
    [store, modalId],
  );
  useEffect(() => () => onClosedRef.current?.(), []);

  return null;
}
