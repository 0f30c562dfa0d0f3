import { LiveSiteScreen } from '../../screens/sites/LiveSiteScreen';
import { PageEditorScreen } from '../../screens/sites/PageEditorScreen';
import { SiteCodeScreen } from '../../screens/sites/SiteCodeScreen';
import { SiteEditorScreen } from '../../screens/sites/SiteEditorScreen';
import type { StackRoutes } from '../types';

export { SitesTab } from '../../screens/sites/SitesTab';

type SiteParams = { databaseId: string; siteId: string };

/** `line` is a line to mark. A page editor without `pageId` adds a page. */
export type SitesParamList = {
  SiteEditor: SiteParams;
  LiveSite: SiteParams;
  PageEditor: SiteParams & { pageId?: string; line?: number | null };
  SiteCode: SiteParams & { source: 'css' | 'headHtml'; line?: number | null };
};

export const sitesRoutes: StackRoutes<SitesParamList> = {
  SiteEditor: { component: SiteEditorScreen, titleKey: 'sites.editorTitle' },
  LiveSite: { component: LiveSiteScreen, titleKey: 'sites.live.title' },
  PageEditor: { component: PageEditorScreen, titleKey: 'sites.page.edit' },
  SiteCode: { component: SiteCodeScreen, titleKey: 'sites.code.title' },
};
