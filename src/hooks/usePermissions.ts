import type { Role } from '../api/databasesApi';
import { useDatabase } from './useDatabase';
import { useIsOffline } from './useIsOffline';

/** Hide what the role does not allow, and disable what needs a connection. */
export interface Permissions {
  role: Role | undefined;
  isOwner: boolean;
  /** The role is owner or editor. */
  canEdit: boolean;
  isOffline: boolean;
  /** `canEdit`, and the server is reachable. */
  canWrite: boolean;
}

export function usePermissions(databaseId: string): Permissions {
  const role = useDatabase(databaseId).data?.role;
  const isOffline = useIsOffline();
  const canEdit = role === 'owner' || role === 'editor';
  return {
    role,
    isOwner: role === 'owner',
    canEdit,
    isOffline,
    canWrite: canEdit && !isOffline,
  };
}
