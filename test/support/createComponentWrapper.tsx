import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { DeviceServicesProvider } from '../../src/context/DeviceServicesContext';
import { createI18n } from '../../src/i18n/createI18n';
import type { DeviceServices } from '../../src/services/DeviceServices';

/** Returns a `wrapper` for rendering a component that needs neither a session nor navigation. */
export function createComponentWrapper(services: DeviceServices) {
  const i18n = createI18n();
  return ({ children }: { children: ReactNode }) => (
    <DeviceServicesProvider services={services}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </DeviceServicesProvider>
  );
}
