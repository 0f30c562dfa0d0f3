import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons/static';
import { createStore, type StoreApi } from 'zustand';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** By default the dialog confirms a write, so its confirm button is disabled while offline. */
  isAllowedOffline?: boolean;
}

export interface PromptOptions extends ConfirmOptions {
  label: string;
  initialValue?: string;
  placeholder?: string;
  isMonospace?: boolean;
  isMultiline?: boolean;
  keyboardType?: 'default' | 'url' | 'email-address';
  /** Returns an error message for `value`, or undefined when it is valid. */
  validate?: (value: string) => string | undefined;
  /** Runs while the prompt is open. A rejection is displayed under the field and keeps the text. */
  onSubmit?: (value: string) => Promise<unknown>;
}

export interface SheetAction {
  label: string;
  description?: string;
  icon: MaterialDesignIconsIconName;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export interface ActionSheetOptions {
  title: string;
  /** `false` entries are skipped, so that an action can be conditional. */
  actions: (SheetAction | false)[];
  /** Called when the sheet closes without a selection. */
  onCancel?: () => void;
}

export type DialogRequest =
  | {
      type: 'confirm';
      options: ConfirmOptions;
      resolve: (isConfirmed: boolean) => void;
    }
  | {
      type: 'prompt';
      options: PromptOptions;
      resolve: (value: string | null) => void;
    }
  | { type: 'actions'; options: ActionSheetOptions };

export interface ToastRequest {
  message: string;
  tone: 'success' | 'warning' | 'danger';
  action?: { label: string; onPress: () => void };
}

export interface OverlayState {
  /** The mounted sheets, bottom first. The last one displays dialogs and toasts. */
  sheetIds: string[];
  /** The modals of sheets and dialogs, bottom first, including those that are closing. */
  modalIds: string[];
  /** A queue; only the first entry is displayed. */
  dialogs: (DialogRequest & { id: number })[];
  toast: ToastRequest | null;
  /** The session's connection status, for the dialogs that render outside its context. */
  isOffline: boolean;
  /** Returns the function that unregisters the sheet. */
  registerSheet: (sheetId: string) => () => void;
  /** Returns the function to call once the modal has closed. */
  registerModal: (modalId: string) => () => void;
  /** Returns the dialog's id. */
  enqueueDialog: (request: DialogRequest) => number;
  removeDialog: (dialogId: number) => void;
  setToast: (toast: ToastRequest | null) => void;
  hideErrorToast: () => void;
}

export type OverlayStore = StoreApi<OverlayState>;

export function createOverlayStore(): OverlayStore {
  let nextDialogId = 0;

  return createStore<OverlayState>((set, get) => ({
    sheetIds: [],
    modalIds: [],
    dialogs: [],
    toast: null,
    isOffline: false,
    registerSheet: sheetId => {
      const { sheetIds, toast } = get();
      // An error stays readable above the new sheet; a confirmation has served its purpose.
      set({
        sheetIds: [...sheetIds, sheetId],
        toast: toast?.tone === 'danger' ? toast : null,
      });
      return () =>
        set({ sheetIds: get().sheetIds.filter(id => id !== sheetId) });
    },
    registerModal: modalId => {
      set({ modalIds: [...get().modalIds, modalId] });
      return () =>
        set({ modalIds: get().modalIds.filter(id => id !== modalId) });
    },
    enqueueDialog: request => {
      const id = nextDialogId++;
      set({ dialogs: [...get().dialogs, { ...request, id }] });
      return id;
    },
    removeDialog: dialogId =>
      set({ dialogs: get().dialogs.filter(({ id }) => id !== dialogId) }),
    setToast: toast => set({ toast }),
    hideErrorToast: () => {
      if (get().toast?.tone === 'danger') {
        set({ toast: null });
      }
    },
  }));
}
