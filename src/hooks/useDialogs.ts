import { useMemo } from 'react';
import { useOverlayStore } from '../context/OverlayContext';
import type {
  ActionSheetOptions,
  ConfirmOptions,
  PromptOptions,
} from '../store/overlayStore';

export interface Dialogs {
  confirm: (options: ConfirmOptions) => Promise<boolean>;
  /** Resolves to the trimmed text, or to null when the user cancels. */
  prompt: (options: PromptOptions) => Promise<string | null>;
  showActions: (options: ActionSheetOptions) => void;
}

/** Results are delivered after the dialog has closed, so the caller can present a native picker at once. */
export function useDialogs(): Dialogs {
  const store = useOverlayStore();

  return useMemo(() => {
    const { enqueueDialog } = store.getState();
    return {
      confirm: options =>
        new Promise(resolve =>
          enqueueDialog({ type: 'confirm', options, resolve }),
        ),
      prompt: options =>
        new Promise(resolve =>
          enqueueDialog({ type: 'prompt', options, resolve }),
        ),
      showActions: options => enqueueDialog({ type: 'actions', options }),
    };
  }, [store]);
}
