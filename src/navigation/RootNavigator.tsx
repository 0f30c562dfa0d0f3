import { StatusBar } from 'react-native';
import { useSessionStore } from '../context/AppContext';
import { SandboxProvider } from '../context/SandboxContext';
import { SessionProvider } from '../context/SessionContext';
import { useTheme } from '../context/ThemeContext';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { StackNavigator, type StackNavigatorProps } from './StackNavigator';

export function RootNavigator({ initialState }: StackNavigatorProps) {
  const { isDark } = useTheme();
  const session = useSessionStore(state => state.session);

  return (
    <>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {session ? (
        <SessionProvider key={session.token} initialSession={session}>
          <SandboxProvider>
            <StackNavigator initialState={initialState} />
          </SandboxProvider>
        </SessionProvider>
      ) : (
        <SignInScreen />
      )}
    </>
  );
}
