import type { ComponentType } from 'react';
import type { DatabaseTabProps, StackRoutes } from '../types';

export type TablesParamList = {
  TableDesigner: { databaseId: string; tableId?: string };
};

export const TablesTab: ComponentType<DatabaseTabProps> = () => null;

export const tablesRoutes: StackRoutes<TablesParamList> = {};
