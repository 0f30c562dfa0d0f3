import type { RootStackParamList, StackRoutes } from '../types';
import { backupsRoutes } from './backupsRoutes';
import { componentsRoutes } from './componentsRoutes';
import { csvRoutes } from './csvRoutes';
import { databasesRoutes } from './databasesRoutes';
import { filesRoutes } from './filesRoutes';
import { keysRoutes } from './keysRoutes';
import { queriesRoutes } from './queriesRoutes';
import { rowsRoutes } from './rowsRoutes';
import { settingsRoutes } from './settingsRoutes';
import { sitesRoutes } from './sitesRoutes';
import { tablesRoutes } from './tablesRoutes';

export const stackRoutes: StackRoutes<RootStackParamList> = {
  ...backupsRoutes,
  ...componentsRoutes,
  ...csvRoutes,
  ...databasesRoutes,
  ...filesRoutes,
  ...keysRoutes,
  ...queriesRoutes,
  ...rowsRoutes,
  ...settingsRoutes,
  ...sitesRoutes,
  ...tablesRoutes,
};
