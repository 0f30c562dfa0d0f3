import type { StackRoutes } from '../types';

export type BackupsParamList = {
  Backup: { databaseId: string };
};

export const backupsRoutes: StackRoutes<BackupsParamList> = {};
