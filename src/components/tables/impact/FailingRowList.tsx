import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TableScope } from '../../../api/rowsApi';
import type { FailingRow } from '../../../api/tablesApi';
import type { RootNavigation } from '../../../navigation/types';
import { spacing } from '../../../theme/Theme';
import { Card, Text } from '../../ui';
import { ImpactItem } from './ImpactItem';

interface FailingRowListProps extends TableScope {
  failingRows: FailingRow[];
  failingRowCount: number;
  /** Called before a row's form opens, so that the enclosing sheet can close. */
  onOpenRow: () => void;
}

export function FailingRowList({
  databaseId,
  tableId,
  failingRows,
  failingRowCount,
  onOpenRow,
}: FailingRowListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();

  function openRow(rowId: string): void {
    onOpenRow();
    navigation.navigate('RowForm', { databaseId, tableId, rowId });
  }

  return (
    <View style={styles.list}>
      <View>
        <Text role="heading" variant="label">
          {t('tables.impact.failingRows', { count: failingRowCount })}
        </Text>
        <Text variant="caption" color="textMuted">
          {failingRowCount > failingRows.length
            ? t('tables.impact.firstFailingRowsHint', {
                count: failingRows.length,
              })
            : t('tables.impact.failingRowsHint')}
        </Text>
      </View>
      <Card>
        {failingRows.map(({ rowId, rowNumber, rowLabel, value, message }) => (
          <ImpactItem
            key={rowId}
            description={message}
            onPress={() => openRow(rowId)}
          >
            <Text variant="label" numberOfLines={1}>
              {t('tables.impact.rowNumber', { rowNumber })}
              {rowLabel && rowLabel !== value ? ` · ${rowLabel}` : ''}
            </Text>
            <Text variant="code" color="danger" numberOfLines={2}>
              {value || t('tables.impact.emptyValue')}
            </Text>
          </ImpactItem>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm } });
