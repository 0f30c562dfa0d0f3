import { useTranslation } from 'react-i18next';
import { useAppContext, useSessionStore } from '../context/AppContext';
import { useDialogs } from './useDialogs';
import { useToast } from './useToast';

const SERVER_URL_PATTERN = /^https?:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/;

interface ServerAddress {
  /** The server to sign in to. Null when the build has no default and the user has entered none. */
  serverUrl: string | null;
  /** Asks for another address. Resolves to the `serverUrl` that applies afterwards. */
  promptForServerUrl: () => Promise<string | null>;
}

export function useServerAddress(): ServerAddress {
  const { t } = useTranslation();
  const { prompt } = useDialogs();
  const { hideToast } = useToast();
  const { defaultServerUrl, sessionStore } = useAppContext();
  const customServerUrl = useSessionStore(state => state.customServerUrl);

  function validateAddress(text: string): string | undefined {
    // Only a debug build has an http default. The system blocks cleartext traffic in any other.
    if (text.startsWith('http:') && !defaultServerUrl?.startsWith('http:')) {
      return t('auth.server.notEncrypted');
    }
    const isValid =
      text === '' ? Boolean(defaultServerUrl) : SERVER_URL_PATTERN.test(text);
    return isValid ? undefined : t('auth.server.invalid');
  }

  async function promptForServerUrl(): Promise<string | null> {
    // A toast's Retry action would call the previous server.
    hideToast();
    const address = await prompt({
      title: t('auth.server.title'),
      message: t(
        defaultServerUrl ? 'auth.server.message' : 'auth.server.required',
      ),
      label: t('auth.server.label'),
      placeholder: t('auth.server.placeholder'),
      initialValue: customServerUrl ?? '',
      confirmLabel: t('common.save'),
      keyboardType: 'url',
      isMonospace: true,
      validate: validateAddress,
    });
    if (address !== null) {
      sessionStore
        .getState()
        .setCustomServerUrl(address.replace(/\/+$/, '') || null);
    }
    return sessionStore.getState().customServerUrl ?? defaultServerUrl;
  }

  return { serverUrl: customServerUrl ?? defaultServerUrl, promptForServerUrl };
}
