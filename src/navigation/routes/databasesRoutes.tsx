import { CreateDatabaseScreen } from '../../screens/databases/CreateDatabaseScreen';
import { DatabaseHomeScreen } from '../../screens/databases/DatabaseHomeScreen';
import { DatabaseListScreen } from '../../screens/databases/DatabaseListScreen';
import type { DatabaseTabName, StackRoutes } from '../types';

export type DatabasesParamList = {
  DatabaseList: undefined;
  CreateDatabase: undefined;
  DatabaseHome: { databaseId: string; initialTab?: DatabaseTabName };
};

export const databasesRoutes: StackRoutes<DatabasesParamList> = {
  DatabaseList: { component: DatabaseListScreen, titleKey: 'databases.title' },
  CreateDatabase: {
    component: CreateDatabaseScreen,
    titleKey: 'databases.create.title',
  },
  DatabaseHome: { component: DatabaseHomeScreen },
};
