import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlayStore } from '../context/OverlayContext';
import { getErrorMessage } from '../i18n/getErrorMessage';
import type { ToastRequest } from '../store/overlayStore';

export interface Toasts {
  showToast: (message: string, action?: ToastRequest['action']) => void;
  showWarning: (message: string) => void;
  /** `error` is a thrown value or a message. `onRetry` adds a Retry action. The next navigation hides it. */
  showError: (error: unknown, onRetry?: () => void) => void;
  hideToast: () => void;
}

export function useToast(): Toasts {
  const store = useOverlayStore();
  const { t } = useTranslation();

  return useMemo(() => {
    const { setToast } = store.getState();
    return {
      showToast: (message, action) =>
        setToast({ message, action, tone: 'success' }),
      showWarning: message => setToast({ message, tone: 'warning' }),
      showError: (error, onRetry) =>
        setToast({
          message: getErrorMessage(error, t),
          action: onRetry && { label: t('common.retry'), onPress: onRetry },
          tone: 'danger',
        }),
      hideToast: () => setToast(null),
    };
  }, [store, t]);
}
