import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Database } from '../../api/databasesApi';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing, type Tone } from '../../theme/Theme';
import { Badge, ProgressBar, Section, Text } from '../ui';

const WARNING_FRACTION = 0.8;

export function UsageSection({ database }: { database: Database }) {
  const { t } = useTranslation();
  const { formatNumber, formatByteSize } = useFormatters();
  return (
    <Section title={t('settings.usage.title')} isPadded>
      <UsageMeter
        label={t('settings.usage.tables')}
        used={database.tableCount}
        limit={database.limits.tableCount}
        formatAmount={formatNumber}
      />
      <UsageMeter
        label={t('settings.usage.rows')}
        used={database.rowCount}
        limit={database.limits.rowCount}
        formatAmount={formatNumber}
      />
      <UsageMeter
        label={t('settings.usage.files')}
        used={database.storageBytes}
        limit={database.limits.storageBytes}
        formatAmount={formatByteSize}
      />
    </Section>
  );
}

interface UsageMeterProps {
  label: string;
  used: number;
  limit: number;
  formatAmount: (amount: number) => string;
}

function UsageMeter({ label, used, limit, formatAmount }: UsageMeterProps) {
  const { t } = useTranslation();
  const fraction = used / limit;
  return (
    <View style={styles.meter}>
      <View style={styles.labelRow}>
        <Text variant="label">{label}</Text>
        {fraction >= 1 && (
          <Badge label={t('settings.usage.full')} tone="danger" />
        )}
        <Text
          variant="caption"
          color="textMuted"
          isNumeric
          style={styles.amount}
        >
          {t('settings.usage.amount', {
            used: formatAmount(used),
            limit: formatAmount(limit),
          })}
        </Text>
      </View>
      <ProgressBar label={label} progress={fraction} tone={getTone(fraction)} />
    </View>
  );
}

function getTone(fraction: number): Tone {
  if (fraction >= 1) {
    return 'danger';
  }
  return fraction >= WARNING_FRACTION ? 'warning' : 'primary';
}

const styles = StyleSheet.create({
  meter: { gap: spacing.sm },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  amount: { marginLeft: 'auto' },
});
