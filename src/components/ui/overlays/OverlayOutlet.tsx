import { useStore } from 'zustand';
import { useOverlayStore } from '../../../context/OverlayContext';
import { InvertedThemeProvider } from '../../../context/ThemeContext';
import { Dialog } from './Dialog';
import { Toast } from './Toast';

interface OverlayOutletProps {
  /** Undefined for the outlet at the app's root. */
  sheetId?: string;
}

/**
 * Displays the current dialog and toast if this is the topmost outlet. Each sheet has an outlet,
 * because a modal covers the root's toast and iOS presents a second modal only from inside the first.
 */
export function OverlayOutlet({ sheetId }: OverlayOutletProps) {
  const { sheetIds, dialogs, toast, removeDialog } =
    useStore(useOverlayStore());
  const dialog = dialogs.at(0);

  if (sheetIds.at(-1) !== sheetId) {
    return null;
  }
  return (
    <>
      {toast && (
        <InvertedThemeProvider>
          <Toast toast={toast} isAboveSheet={sheetId !== undefined} />
        </InvertedThemeProvider>
      )}
      {dialog && (
        <Dialog
          key={dialog.id}
          request={dialog}
          onFinish={() => removeDialog(dialog.id)}
        />
      )}
    </>
  );
}
