import type { ComponentType } from 'react';
import type { DatabaseTabProps, StackRoutes } from '../types';

export type SettingsParamList = {
  Account: undefined;
};

export const SettingsTab: ComponentType<DatabaseTabProps> = () => null;

export const settingsRoutes: StackRoutes<SettingsParamList> = {};
