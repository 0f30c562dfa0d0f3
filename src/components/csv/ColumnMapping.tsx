import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CsvColumn, CsvColumnOverride } from '../../api/csvApi';
import type { Table } from '../../api/tablesApi';
import { Badge, ListRow, OptionRow, Section, Sheet } from '../ui';
import { NewColumnForm, type ColumnEdits } from './NewColumnForm';

/** One of a title's two lines on the smallest phone, which leaves the other for the target. */
const MAX_SOURCE_LENGTH = 15;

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
  const [edits, setEdits] = useState<ColumnEdits>({});

  function getSourceName(column: CsvColumn): string {
    return (
      column.header || t('csv.columns.unnamed', { number: column.index + 1 })
    );
  }

  function getTitle(column: CsvColumn): string {
    const source = getSourceName(column);
    if (column.name === null || column.name === source) {
      return source;
    }
    return t('csv.columns.mapping', {
      source:
        source.length > MAX_SOURCE_LENGTH
          ? `${source.slice(0, MAX_SOURCE_LENGTH - 1)}…`
          : source,
      target: column.name,
    });
  }

  function openSheet(column: CsvColumn): void {
    setEditedColumn(column);
    setEdits({});
    setIsSheetVisible(true);
  }

  function applyChanges(
    index: number,
    changes: Partial<CsvColumnOverride>,
  ): void {
    const previousOverride = overrides.find(
      override => override.index === index,
    );
    const name = edits.name?.trim() || previousOverride?.name;
    setIsSheetVisible(false);
    onChange([
      ...overrides.filter(override => override !== previousOverride),
      { ...previousOverride, ...edits, name, ...changes, index },
    ]);
  }

  function closeSheet(index: number): void {
    if (edits.name || edits.type) {
      applyChanges(index, { isSkipped: false });
    } else {
      setIsSheetVisible(false);
    }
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
          onClose={() => closeSheet(editedColumn.index)}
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
              column={editedColumn}
              edits={edits}
              onChange={setEdits}
              onSubmit={changes => applyChanges(editedColumn.index, changes)}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
