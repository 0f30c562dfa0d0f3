import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useToast } from '../../hooks/useToast';
import type { WebBrowserHandle } from '../../services/DeviceControls';
import { ActionBar, IconButton, ProgressBar, Text } from '../ui';

interface SiteBrowserProps {
  url: string;
  onError: () => void;
}

/** The published pages as a visitor gets them, above an address bar. */
export function SiteBrowser({ url, onError }: SiteBrowserProps) {
  const { t } = useTranslation();
  const { controls, sharing } = useDeviceServices();
  const { showError } = useToast();
  const browserRef = useRef<WebBrowserHandle>(null);
  const [location, setLocation] = useState({ url, canGoBack: false });
  const [progress, setProgress] = useState(0);

  return (
    <>
      <View style={styles.page}>
        <controls.WebBrowser
          ref={browserRef}
          initialUrl={url}
          accessibilityLabel={t('sites.live.title')}
          onNavigate={setLocation}
          onProgress={setProgress}
          onExternalLinkPress={linkUrl =>
            sharing.openUrl(linkUrl).catch(showError)
          }
          onError={onError}
        />
        {progress < 1 && (
          <View style={styles.progress}>
            <ProgressBar label={t('common.loading')} progress={progress} />
          </View>
        )}
      </View>
      <ActionBar>
        <IconButton
          icon="chevron-left"
          label={t('sites.live.previousPage')}
          disabled={!location.canGoBack}
          onPress={() => browserRef.current?.goBack()}
        />
        <Text
          variant="caption"
          color="textMuted"
          align="center"
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.address}
        >
          {location.url.replace(/^https?:\/\//, '')}
        </Text>
        <IconButton
          icon="refresh"
          label={t('sites.live.reload')}
          onPress={() => browserRef.current?.reload()}
        />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  progress: { position: 'absolute', right: 0, bottom: 0, left: 0 },
  address: { flex: 1 },
});
