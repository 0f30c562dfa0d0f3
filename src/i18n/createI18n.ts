// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import { abbreviateName } from '../utils/abbreviateName';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(): i18n {
  const instance = createInstance();
  instance.init({
    lng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    // React Native renders strings as text, so they need no escaping.
    interpolation: { escapeValue: false },
  });
  instance.services.formatter?.add('abbreviated', abbreviateName);
  return instance;
}
