import { useMemo, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createApiClient } from '../../api/apiClient';
import { createSession, requestSignInCode } from '../../api/authApi';
import { CodeForm } from '../../components/auth/CodeForm';
import { EmailForm } from '../../components/auth/EmailForm';
import { useAppContext, useSessionStore } from '../../context/AppContext';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useTheme } from '../../context/ThemeContext';

export function SignInScreen() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { device } = useDeviceServices();
  const { defaultServerUrl } = useAppContext();
  const serverUrl =
    useSessionStore(state => state.customServerUrl) ?? defaultServerUrl;
  const startSession = useSessionStore(state => state.startSession);
  const api = useMemo(() => createApiClient({ serverUrl }), [serverUrl]);
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  async function sendCode(recipient: string): Promise<void> {
    await requestSignInCode(api, recipient);
    setEmail(recipient);
    setIsCodeSent(true);
  }

  async function signInWithCode(code: string): Promise<void> {
    const deviceName = await device.getName();
    const { token, user } = await createSession(api, {
      email,
      code,
      deviceName,
    });
    startSession({ serverUrl, token, user });
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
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
      {isCodeSent ? (
        <CodeForm
          email={email}
          onSubmit={signInWithCode}
          onResend={() => sendCode(email)}
          onBack={() => setIsCodeSent(false)}
        />
      ) : (
        <EmailForm initialEmail={email} onSubmit={sendCode} />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
