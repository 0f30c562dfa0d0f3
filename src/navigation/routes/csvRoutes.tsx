import { CsvImportScreen } from '../../screens/csv/CsvImportScreen';
import type { StackRoutes } from '../types';

export type CsvParamList = {
  CsvImport: { databaseId: string; tableId?: string };
};

export const csvRoutes: StackRoutes<CsvParamList> = {
  CsvImport: { component: CsvImportScreen, titleKey: 'csv.title' },
};
