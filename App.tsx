import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AppProviders } from './src/context/AppProviders';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { DeviceServices } from './src/services/DeviceServices';

interface AppProps {
  services: DeviceServices;
  /** With null, Sign-in asks for the address. */
  defaultServerUrl: string | null;
}

export default function App({ services, defaultServerUrl }: AppProps) {
  return (
    <GestureHandlerRootView>
      <AppProviders services={services} defaultServerUrl={defaultServerUrl}>
        <RootNavigator />
      </AppProviders>
    </GestureHandlerRootView>
  );
}
