import type { ComponentType } from 'react';
import type { DatabaseTabProps, StackRoutes } from '../types';

export type SitesParamList = {
  SiteEditor: { databaseId: string; siteId?: string };
};

export const SitesTab: ComponentType<DatabaseTabProps> = () => null;

export const sitesRoutes: StackRoutes<SitesParamList> = {};
