import { ApiKeysScreen } from '../../screens/keys/ApiKeysScreen';
import { CreateApiKeyScreen } from '../../screens/keys/CreateApiKeyScreen';
import type { StackRoutes } from '../types';

export type KeysParamList = {
  ApiKeys: { databaseId: string };
  CreateApiKey: { databaseId: string };
};

export const keysRoutes: StackRoutes<KeysParamList> = {
  ApiKeys: { component: ApiKeysScreen, titleKey: 'keys.title' },
  CreateApiKey: { component: CreateApiKeyScreen, titleKey: 'keys.newKey' },
};
