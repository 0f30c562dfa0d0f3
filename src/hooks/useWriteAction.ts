import { usePermissions } from './usePermissions';

interface WriteAction {
  label: string;
  disabled: boolean;
  onPress: () => void;
}

/** Returns a factory of button props for `onPress`: undefined for a viewer, and disabled while offline. */
export function useWriteAction(
  databaseId: string,
  onPress: () => void,
): (label: string) => WriteAction | undefined {
  const { canEdit, canWrite } = usePermissions(databaseId);
  return label =>
    canEdit ? { label, disabled: !canWrite, onPress } : undefined;
}
