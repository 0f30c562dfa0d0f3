import type { ComponentType } from 'react';
import type { DatabaseTabProps, StackRoutes } from '../types';

export type ComponentsParamList = {
  ComponentEditor: { databaseId: string; componentId?: string };
};

export const ComponentsTab: ComponentType<DatabaseTabProps> = () => null;

export const componentsRoutes: StackRoutes<ComponentsParamList> = {};
