import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DatabaseTabBar } from './DatabaseTabBar';
import { ComponentsTab } from './routes/componentsRoutes';
import { FilesTab } from './routes/filesRoutes';
import { QueriesTab } from './routes/queriesRoutes';
import { SettingsTab } from './routes/settingsRoutes';
import { SitesTab } from './routes/sitesRoutes';
import { TablesTab } from './routes/tablesRoutes';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';
import type { DatabaseTabName } from './types';

const Tabs = createBottomTabNavigator<Record<DatabaseTabName, undefined>>();

const TABS = [
  { name: 'Tables', titleKey: 'common.tabs.tables', Content: TablesTab },
  { name: 'Queries', titleKey: 'common.tabs.queries', Content: QueriesTab },
  {
    name: 'Components',
    titleKey: 'common.tabs.components',
    Content: ComponentsTab,
  },
  { name: 'Sites', titleKey: 'common.tabs.sites', Content: SitesTab },
  { name: 'Files', titleKey: 'common.tabs.files', Content: FilesTab },
  { name: 'Settings', titleKey: 'common.tabs.settings', Content: SettingsTab },
] as const;

interface DatabaseTabsProps {
  databaseId: string;
  initialTab?: DatabaseTabName;
}

export function DatabaseTabs({ databaseId, initialTab }: DatabaseTabsProps) {
  const { t } = useTranslation();
  return (
    <Tabs.Navigator
      initialRouteName={initialTab}
      backBehavior="none"
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      {TABS.map(({ name, titleKey, Content }) => (
        <Tabs.Screen key={name} name={name} options={{ title: t(titleKey) }}>
          {() => (
            <ScreenErrorBoundary>
              <Content databaseId={databaseId} />
            </ScreenErrorBoundary>
          )}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <DatabaseTabBar {...props} />;
}
