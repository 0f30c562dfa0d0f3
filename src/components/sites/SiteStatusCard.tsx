import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Site } from '../../api/sitesApi';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useToast } from '../../hooks/useToast';
import { spacing } from '../../theme/Theme';
import { Badge, Button, Card, Text } from '../ui';

interface SiteStatusCardProps {
  site: Site;
  onOpen: () => void;
}

export function SiteStatusCard({ site, onOpen }: SiteStatusCardProps) {
  const { t } = useTranslation();
  const { sharing } = useDeviceServices();
  const { formatRelativeTime } = useFormatters();
  const { showError } = useToast();
  const isOffline = useIsOffline();
  const isPublished = site.status === 'published';

  return (
    <Card isPadded>
      <View style={styles.row}>
        <Badge
          tone={isPublished ? 'success' : 'neutral'}
          label={t(`components.status.${site.status}`)}
        />
        {site.hasUnpublishedChanges && (
          <Badge tone="warning" label={t('sites.unpublishedChanges')} />
        )}
      </View>
      <View style={styles.address}>
        <Text variant="code" selectable>
          {site.url}
        </Text>
        <Text variant="caption" color="textMuted">
          {isPublished && site.publishedAt
            ? t('sites.publishedAt', {
                time: formatRelativeTime(site.publishedAt),
              })
            : t('sites.draftHint')}
        </Text>
      </View>
      {isPublished && (
        <View style={styles.row}>
          <Button
            label={t('common.open')}
            icon="web"
            variant="secondary"
            isCompact
            disabled={isOffline}
            style={styles.button}
            onPress={onOpen}
          />
          <Button
            label={t('sites.share')}
            icon="share-variant-outline"
            variant="secondary"
            isCompact
            style={styles.button}
            onPress={() => sharing.shareUrl(site.url).catch(showError)}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  address: { gap: spacing.xs },
  button: { flexGrow: 1 },
});
