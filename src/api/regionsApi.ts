import { ACCOUNT_SCOPE, type Resource } from './Resource';
import type { Schemas } from './types';

export type RegionalSetting = 'timeZone' | 'locale';
export type RegionalOption = Schemas['RegionalOption'];

export function getRegionalOptionsResource(
  setting: RegionalSetting,
): Resource<RegionalOption[]> {
  return {
    key: [ACCOUNT_SCOPE, 'regionalOptions', setting],
    fetch: api => api.get(setting === 'timeZone' ? '/time-zones' : '/locales'),
  };
}
