import { useStore } from 'zustand';
import { useOverlayStore } from '../../../context/OverlayContext';
import type { ConfirmOptions } from '../../../store/overlayStore';

export function useCanConfirm({
  isAllowedOffline = false,
}: ConfirmOptions): boolean {
  const isOffline = useStore(useOverlayStore(), state => state.isOffline);
  return isAllowedOffline || !isOffline;
}
