import type { StackRoutes } from '../types';

export type KeysParamList = {
  ApiKeys: { databaseId: string };
};

export const keysRoutes: StackRoutes<KeysParamList> = {};
