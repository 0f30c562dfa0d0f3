import type { ComponentType } from 'react';
import type { DatabaseTabProps, StackRoutes } from '../types';

export type QueriesParamList = {
  QueryEditor: { databaseId: string; queryId?: string; initialSql?: string };
};

export const QueriesTab: ComponentType<DatabaseTabProps> = () => null;

export const queriesRoutes: StackRoutes<QueriesParamList> = {};
