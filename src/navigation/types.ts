import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';
import type { BackupsParamList } from './routes/backupsRoutes';
import type { ComponentsParamList } from './routes/componentsRoutes';
import type { CsvParamList } from './routes/csvRoutes';
import type { DatabasesParamList } from './routes/databasesRoutes';
import type { FilesParamList } from './routes/filesRoutes';
import type { KeysParamList } from './routes/keysRoutes';
import type { QueriesParamList } from './routes/queriesRoutes';
import type { RowsParamList } from './routes/rowsRoutes';
import type { SettingsParamList } from './routes/settingsRoutes';
import type { SitesParamList } from './routes/sitesRoutes';
import type { TablesParamList } from './routes/tablesRoutes';

export type DatabaseTabName =
  'Tables' | 'Queries' | 'Components' | 'Sites' | 'Files' | 'Settings';

export type RootStackParamList = BackupsParamList &
  ComponentsParamList &
  CsvParamList &
  DatabasesParamList &
  FilesParamList &
  KeysParamList &
  QueriesParamList &
  RowsParamList &
  SettingsParamList &
  SitesParamList &
  TablesParamList;

export type RouteName = keyof RootStackParamList;

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export interface DatabaseTabProps {
  databaseId: string;
}

export interface StackRoute<Name extends RouteName> {
  component: ComponentType<ScreenProps<Name>>;
  /** The header's title, unless the screen sets one with `ScreenHeader`. */
  titleKey?: ParseKeys;
}

export type StackRoutes<ParamList> = {
  [Name in keyof ParamList & RouteName]?: StackRoute<Name>;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
