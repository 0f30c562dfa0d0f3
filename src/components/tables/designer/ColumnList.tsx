import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePermissions } from '../../../hooks/usePermissions';
import { sizes, spacing } from '../../../theme/Theme';
import { Button, Card, IconButton, IconTile, ListRow, Text } from '../../ui';
import { COLUMN_TYPE_ICONS } from '../columnTypes';
import type { ColumnDraft } from './columnDrafts';
import type { DesignError } from './designErrors';
import { useColumnSummary } from './useColumnSummary';

interface ColumnListProps {
  databaseId: string;
  columns: ColumnDraft[];
  errors: DesignError[];
  onOpen: (columnId: string) => void;
  onAdd: () => void;
  onReorder: (columns: ColumnDraft[]) => void;
}

export function ColumnList({
  databaseId,
  columns,
  errors,
  onOpen,
  onAdd,
  onReorder,
}: ColumnListProps) {
  const { t } = useTranslation();
  const { canEdit } = usePermissions(databaseId);
  const summarizeColumn = useColumnSummary(databaseId);
  const [isReordering, setIsReordering] = useState(false);
  const canReorder = canEdit && columns.length > 1;
  const listError = errors.find(({ field }) => field === 'columns');

  function moveColumn(index: number, newIndex: number): void {
    const reorderedColumns = [...columns];
    reorderedColumns[index] = columns[newIndex];
    reorderedColumns[newIndex] = columns[index];
    onReorder(reorderedColumns);
  }

  function renderMoveButtons(name: string, index: number) {
    return (
      <View style={styles.moveButtons}>
        <IconButton
          icon="arrow-up"
          label={t('tables.designer.moveUp', { name })}
          disabled={index === 0}
          onPress={() => moveColumn(index, index - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={t('tables.designer.moveDown', { name })}
          disabled={index === columns.length - 1}
          onPress={() => moveColumn(index, index + 1)}
        />
      </View>
    );
  }

  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text role="heading" variant="label">
          {t('tables.designer.columns')}
        </Text>
        {canReorder && (
          <Button
            variant="plain"
            isCompact
            label={t(isReordering ? 'common.done' : 'tables.designer.reorder')}
            onPress={() => setIsReordering(!isReordering)}
          />
        )}
      </View>
      <Card>
        {columns.map((column, index) => {
          const name = column.name || t('tables.column.unnamed');
          const error = errors.find(({ columnId }) => columnId === column.id);
          return (
            <ListRow
              key={column.id}
              leading={
                error ? (
                  <IconTile icon="alert-circle-outline" tone="danger" />
                ) : (
                  <IconTile
                    icon={COLUMN_TYPE_ICONS[column.type]}
                    tone="neutral"
                  />
                )
              }
              title={name}
              subtitle={error?.message ?? summarizeColumn(column)}
              accessory={
                canReorder && isReordering && renderMoveButtons(name, index)
              }
              isMonospace
              onPress={() => onOpen(column.id)}
            />
          );
        })}
        {canEdit && (
          <Button
            variant="plain"
            icon="plus"
            label={t('tables.designer.addColumn')}
            onPress={onAdd}
          />
        )}
      </Card>
      {listError && (
        <Text
          role="alert"
          variant="caption"
          color="danger"
          style={styles.error}
        >
          {listError.message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: -spacing.md },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.touchTarget,
  },
  moveButtons: { flexDirection: 'row' },
  error: { marginTop: spacing.xs },
});
