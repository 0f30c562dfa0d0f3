import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import type { ActiveUpload } from '../../hooks/useUploadTransfer';
import { spacing } from '../../theme/Theme';
import { Card, IconButton, ProgressBar, Text } from '../ui';

interface UploadProgressProps {
  upload: ActiveUpload;
  queuedFileCount?: number;
}

export function UploadProgress({
  upload: { file, progress, cancel },
  queuedFileCount = 0,
}: UploadProgressProps) {
  const { t } = useTranslation();
  const { formatByteSize } = useFormatters();

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.details}>
          <Text variant="code" numberOfLines={1} ellipsizeMode="middle">
            {file.name}
          </Text>
          <ProgressBar
            label={t('files.upload.label', { name: file.name })}
            progress={progress}
          />
          <View style={styles.captions}>
            <Text variant="caption" color="textMuted" isNumeric>
              {t('files.upload.progress', {
                sent: formatByteSize(Math.round(file.sizeBytes * progress)),
                size: formatByteSize(file.sizeBytes),
              })}
            </Text>
            {queuedFileCount > 0 && (
              <Text variant="caption" color="textMuted">
                {t('files.upload.queued', { count: queuedFileCount })}
              </Text>
            )}
          </View>
        </View>
        <IconButton
          icon="close"
          color="textMuted"
          label={t('files.upload.cancel')}
          onPress={cancel}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.lg, marginTop: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  details: {
    flex: 1,
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
