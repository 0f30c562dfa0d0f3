import { useMemo } from 'react';
import { useOverlayStore } from '../context/OverlayContext';
import type {
  ActionSheetOptions,
  ConfirmOptions,
  PromptOptions,
} from '../store/overlayStore';

export interface Dialogs {
  /** Aborting `signal` closes the dialog as cancelled. */
  confirm: (options: ConfirmOptions, signal?: AbortSignal) => Promise<boolean>;
  /** Resolves to the trimmed text, or to null when the user cancels. */
  prompt: (options: PromptOptions) => Promise<string | null>;
  showActions: (options: ActionSheetOptions) => void;
}

/** Results are delivered after the dialog has closed, so the caller can present a native picker at once. */
export function useDialogs(): Dialogs {
  const store = useOverlayStore();

  return useMemo(() => {
    const { enqueueDialog, removeDialog } = store.getState();
    return {
      confirm: (options, signal) =>
        new Promise(resolve => {
          const dialogId = enqueueDialog({ type: 'confirm', options, resolve });
          signal?.addEventListener('abort', () => {
            removeDialog(dialogId);
            resolve(false);
          });
        }),
      prompt: options =>
        new Promise(resolve =>
          enqueueDialog({ type: 'prompt', options, resolve }),
        ),
      showActions: options => enqueueDialog({ type: 'actions', options }),
    };
  }, [store]);
}
