import { useId, useLayoutEffect } from 'react';
import { useOverlayStore } from '../../context/OverlayContext';
import { useIsScreenCovered } from '../../hooks/useIsScreenCovered';
import { OverlayOutlet } from './overlays/OverlayOutlet';
import { SheetModal } from './overlays/SheetModal';
import { SheetPanel, type SheetPanelProps } from './overlays/SheetPanel';

interface SheetProps extends SheetPanelProps {
  visible: boolean;
  /** Called once the sheet has left the screen, when a native picker can be presented. */
  onClosed?: () => void;
}

/** A bottom sheet. Its children are mounted only while it is on screen. */
export function Sheet({ visible, onClosed, ...panelProps }: SheetProps) {
  // iOS cannot present from a covered screen, where a slow response can open a sheet.
  const isOpen = !useIsScreenCovered() && visible;

  return (
    <SheetModal
      visible={isOpen}
      onClose={panelProps.onClose}
      onClosed={onClosed}
    >
      <SheetPanel {...panelProps} />
      <SheetOutlet isClosing={!isOpen} />
    </SheetModal>
  );
}

function SheetOutlet({ isClosing }: { isClosing: boolean }) {
  const store = useOverlayStore();
  const sheetId = useId();
  useLayoutEffect(
    () => store.getState().registerSheet(sheetId),
    [store, sheetId],
  );
  return isClosing ? null : <OverlayOutlet sheetId={sheetId} />;
}
