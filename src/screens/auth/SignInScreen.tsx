import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createApiClient } from '../../api/apiClient';
import { createSession, requestSignInCode } from '../../api/authApi';
import { CodeForm } from '../../components/auth/CodeForm';
import { EmailForm } from '../../components/auth/EmailForm';
import { KeyboardInsetView } from '../../components/ui';
import { useSessionStore } from '../../context/AppContext';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { useServerAddress } from '../../hooks/useServerAddress';

export function SignInScreen() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { device } = useDeviceServices();
  const { serverUrl, promptForServerUrl } = useServerAddress();
  const startSession = useSessionStore(state => state.startSession);
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  async function sendCode(recipient: string): Promise<void> {
    const url = serverUrl ?? (await promptForServerUrl());
    if (url) {
      await requestSignInCode(createApiClient({ serverUrl: url }), recipient);
      setEmail(recipient);
      setIsCodeSent(true);
    }
  }

  async function signInWithCode(url: string, code: string): Promise<void> {
    const api = createApiClient({ serverUrl: url });
    const deviceName = await device.getName();
    const { token, user } = await createSession(api, {
      email,
      code,
      deviceName,
    });
    startSession({ serverUrl: url, token, user });
  }

  return (
    <KeyboardInsetView
      style={[
        styles.screen,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {serverUrl && isCodeSent ? (
        <CodeForm
          email={email}
          onSubmit={code => signInWithCode(serverUrl, code)}
          onResend={() => sendCode(email)}
          onBack={() => setIsCodeSent(false)}
        />
      ) : (
        <EmailForm initialEmail={email} onSubmit={sendCode} />
      )}
    </KeyboardInsetView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
