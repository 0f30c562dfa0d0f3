import { BackupScreen } from '../../screens/backups/BackupScreen';
import { RestoreBackupScreen } from '../../screens/backups/RestoreBackupScreen';
import type { StackRoutes } from '../types';

export type BackupsParamList = {
  Backup: { databaseId: string };
  RestoreBackup: { initialName: string } | undefined;
};

export const backupsRoutes: StackRoutes<BackupsParamList> = {
  Backup: { component: BackupScreen, titleKey: 'backups.title' },
  RestoreBackup: {
    component: RestoreBackupScreen,
    titleKey: 'backups.restore.title',
  },
};
