import { useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { OverlayOutlet } from '../components/ui/overlays/OverlayOutlet';
import { createI18n } from '../i18n/createI18n';
import type { DeviceServices } from '../services/DeviceServices';
import { AppContextProvider } from './AppContext';
import { DeviceServicesProvider } from './DeviceServicesContext';
import { OverlayProvider } from './OverlayContext';
import { ThemeProvider } from './ThemeContext';

interface AppProvidersProps {
  services: DeviceServices;
  defaultServerUrl: string | null;
  children: ReactNode;
}

/** The contexts that exist whether or not a user is signed in. */
export function AppProviders({
  services,
  defaultServerUrl,
  children,
}: AppProvidersProps) {
  const [i18n] = useState(createI18n);
  return (
    <DeviceServicesProvider services={services}>
      <I18nextProvider i18n={i18n}>
        <SafeAreaProvider>
          <AppContextProvider defaultServerUrl={defaultServerUrl}>
            <ThemeProvider>
              <OverlayProvider>
                {children}
                <OverlayOutlet />
              </OverlayProvider>
            </ThemeProvider>
          </AppContextProvider>
        </SafeAreaProvider>
      </I18nextProvider>
    </DeviceServicesProvider>
  );
}
