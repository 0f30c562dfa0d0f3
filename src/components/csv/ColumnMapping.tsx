import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CsvColumn, CsvColumnOverride } from '../../api/csvApi';
import type { Table } from '../../api/tablesApi';
import { Badge, ListRow, OptionRow, Section, Sheet } from '../ui';
import { NewColumnForm } from './NewColumnForm';

interface ColumnMappingProps {
  columns: CsvColumn[];
  overrides: CsvColumnOverride[];
  /** Undefined for an import into a new table. */
  table: Table | undefined;
  onChange: (overrides: CsvColumnOverride[]) => void;
}

export function ColumnMapping({
  columns,
  overrides,
  table,
  onChange,
}: ColumnMappingProps) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [editedColumn, setEditedColumn] = useState<CsvColumn>();

  function getSourceName(column: CsvColumn): string {
    return (
      column.header || t('csv.columns.unnamed', { number: column.index + 1 })
    );
  }

  function getTitle(column: CsvColumn): string {
    const source = getSourceName(column);
    return column.name === null || column.name === source
      ? source
      : t('csv.columns.mapping', { source, target: column.name });
  }

  function openSheet(column: CsvColumn): void {
    setEditedColumn(column);
    setIsSheetVisible(true);
  }

  function applyChanges(
    index: number,
    changes: Partial<CsvColumnOverride>,
  ): void {
    const previousOverride = overrides.find(
      override => override.index === index,
    );
    setIsSheetVisible(false);
    onChange([
      ...overrides.filter(override => override !== previousOverride),
      { ...previousOverride, ...changes, index },
    ]);
  }

  return (
    <>
      <Section
        title={t('csv.columns.title')}
        footer={t(
          table
            ? 'csv.columns.existingTableFooter'
            : 'csv.columns.newTableFooter',
        )}
      >
        {columns.map(column => (
          <ListRow
            key={column.index}
            title={getTitle(column)}
            subtitle={column.samples.join(' · ') || t('csv.columns.noValues')}
            trailing={
              <Badge
                label={column.type ?? t('csv.columns.skipped')}
                tone={column.type ? 'neutral' : 'warning'}
              />
            }
            isMonospace
            onPress={() => openSheet(column)}
          />
        ))}
      </Section>
      {editedColumn && (
        <Sheet
          visible={isSheetVisible}
          title={getSourceName(editedColumn)}
          layout={table ? 'rows' : 'form'}
          onClose={() => setIsSheetVisible(false)}
        >
          {table ? (
            <>
              {table.columns.map(({ name, type }) => (
                <OptionRow
                  key={name}
                  label={name}
                  description={type}
                  isMonospace
                  isSelected={name === editedColumn.name}
                  onPress={() =>
                    applyChanges(editedColumn.index, { name, isSkipped: false })
                  }
                />
              ))}
              <OptionRow
                label={t('csv.columns.skip')}
                isSelected={editedColumn.name === null}
                onPress={() =>
                  applyChanges(editedColumn.index, { isSkipped: true })
                }
              />
            </>
          ) : (
            <NewColumnForm
              key={editedColumn.index}
              column={editedColumn}
              onSubmit={changes => applyChanges(editedColumn.index, changes)}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
