import type { StackRoutes } from '../types';

export type RowsParamList = {
  DataGrid: { databaseId: string; tableId: string };
};

export const rowsRoutes: StackRoutes<RowsParamList> = {};
