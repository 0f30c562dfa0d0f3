import { useTranslation } from 'react-i18next';
import { Button, IconTile, ListRow, Section } from '../../ui';
import { COLUMN_TYPE_ICONS } from '../columnTypes';
import type { ColumnDraft } from './columnDrafts';

interface RemovedColumnsProps {
  baseColumns: ColumnDraft[];
  columns: ColumnDraft[];
  onChange: (columns: ColumnDraft[]) => void;
}

/** Lists the saved columns that the design no longer has, so that they can be restored before saving. */
export function RemovedColumns({
  baseColumns,
  columns,
  onChange,
}: RemovedColumnsProps) {
  const { t } = useTranslation();
  const removedColumns = baseColumns.filter(
    ({ id }) => !columns.some(column => column.id === id),
  );

  function restoreColumn(column: ColumnDraft): void {
    const index = baseColumns.indexOf(column);
    onChange([...columns.slice(0, index), column, ...columns.slice(index)]);
  }

  if (removedColumns.length === 0) {
    return null;
  }
  return (
    <Section title={t('tables.designer.removedColumns')}>
      {removedColumns.map(column => (
        <ListRow
          key={column.id}
          leading={
            <IconTile icon={COLUMN_TYPE_ICONS[column.type]} tone="danger" />
          }
          title={column.name}
          isMonospace
          accessory={
            <Button
              variant="plain"
              isCompact
              label={t('tables.designer.restore')}
              accessibilityLabel={t('tables.designer.restoreColumn', {
                name: column.name,
              })}
              onPress={() => restoreColumn(column)}
            />
          }
        />
      ))}
    </Section>
  );
}
