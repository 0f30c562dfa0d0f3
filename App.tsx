import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { DEFAULT_SERVER_URL } from './src/config';
import { AppProviders } from './src/context/AppProviders';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { DeviceServices } from './src/services/DeviceServices';

interface AppProps {
  services: DeviceServices;
  defaultServerUrl?: string;
}

export default function App({
  services,
  defaultServerUrl = DEFAULT_SERVER_URL,
}: AppProps) {
  return (
    <GestureHandlerRootView>
      <AppProviders services={services} defaultServerUrl={defaultServerUrl}>
        <RootNavigator />
      </AppProviders>
    </GestureHandlerRootView>
  );
}
