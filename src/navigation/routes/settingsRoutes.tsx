import type { RegionalSetting } from '../../api/regionsApi';
import { AccountScreen } from '../../screens/settings/AccountScreen';
import { InviteMemberScreen } from '../../screens/settings/InviteMemberScreen';
import { RegionalSettingScreen } from '../../screens/settings/RegionalSettingScreen';
import { SharingScreen } from '../../screens/settings/SharingScreen';
import type { StackRoutes } from '../types';

export { SettingsTab } from '../../screens/settings/SettingsTab';

export type SettingsParamList = {
  Account: undefined;
  InviteMember: { databaseId: string };
  RegionalSetting: { databaseId: string; setting: RegionalSetting };
  Sharing: { databaseId: string };
};

export const settingsRoutes: StackRoutes<SettingsParamList> = {
  Account: { component: AccountScreen, titleKey: 'settings.account.title' },
  InviteMember: {
    component: InviteMemberScreen,
    titleKey: 'settings.sharing.invite',
  },
  RegionalSetting: { component: RegionalSettingScreen },
  Sharing: { component: SharingScreen, titleKey: 'settings.sharing.title' },
};
