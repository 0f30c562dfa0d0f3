import { useTranslation } from 'react-i18next';
import type { FailingRow } from '../../../api/tablesApi';
import { Section, Text } from '../../ui';
import { ImpactItem } from './ImpactItem';

interface FailingRowListProps {
  failingRows: FailingRow[];
  failingRowCount: number;
}

export function FailingRowList({
  failingRows,
  failingRowCount,
}: FailingRowListProps) {
  const { t } = useTranslation();
  return (
    <Section
      title={t('tables.impact.failingRows', { count: failingRowCount })}
      footer={
        failingRowCount > failingRows.length
          ? t('tables.impact.firstFailingRowsHint', {
              count: failingRows.length,
            })
          : t('tables.impact.failingRowsHint')
      }
    >
      {failingRows.map(({ rowId, rowNumber, rowLabel, value, message }) => (
        <ImpactItem key={rowId} description={message}>
          <Text variant="label" numberOfLines={1}>
            {t('tables.impact.rowNumber', { rowNumber })}
            {rowLabel && rowLabel !== value ? ` · ${rowLabel}` : ''}
          </Text>
          <Text variant="code" color="danger" numberOfLines={2}>
            {value || t('common.null')}
          </Text>
        </ImpactItem>
      ))}
    </Section>
  );
}
