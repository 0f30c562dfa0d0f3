import type { StackRoutes } from '../types';

export type CsvParamList = {
  CsvImport: { databaseId: string; tableId?: string };
};

export const csvRoutes: StackRoutes<CsvParamList> = {};
