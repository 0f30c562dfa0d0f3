import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { JsonValue } from '../../../engine/protocol/schema';
import type { ResultSet } from '../../../engine/protocol/statements';
import { useFormatters } from '../../hooks/useFormatters';
import {
  CellText,
  DataTable,
  estimateColumnWidth,
  Field,
  Sheet,
  Text,
  type DataTableColumn,
} from '../ui';
import { formatResultValue, isNumericColumn } from './resultValues';

const WIDTH_SAMPLE_ROW_COUNT = 50;
const MAX_DETAIL_LENGTH = 64 * 1024;

/** Memoized, because the editor above it renders on every keystroke. Tapping a row shows its full values. */
export const ResultGrid = memo(function ResultGridContent({
  resultSet,
}: {
  resultSet: ResultSet;
}) {
  const { columns, rows } = resultSet;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [detail, setDetail] = useState<{
    rowIndex: number;
    isVisible: boolean;
  }>();

  const gridColumns = useMemo(
    () =>
      resultSet.columns.map<DataTableColumn>(({ name, type }, index) => ({
        key: String(index),
        title: name,
        align: isNumericColumn(resultSet, index) ? 'right' : 'left',
        width: estimateColumnWidth(
          name,
          resultSet.rows
            .slice(0, WIDTH_SAMPLE_ROW_COUNT)
            .map(row => formatResultValue(row[index], type, formatters)),
        ),
      })),
    [resultSet, formatters],
  );

  const formatCell = (row: JsonValue[], index: number) =>
    formatResultValue(row[index], columns[index].type, formatters);

  return (
    <>
      <DataTable
        columns={gridColumns}
        rows={rows}
        renderCell={(row, index) => <CellText text={formatCell(row, index)} />}
        onRowPress={row =>
          setDetail({ rowIndex: rows.indexOf(row), isVisible: true })
        }
      />
      {detail && (
        <Sheet
          visible={detail.isVisible}
          title={t('queries.result.row', { number: detail.rowIndex + 1 })}
          onClose={() => setDetail({ ...detail, isVisible: false })}
        >
          {columns.map(({ name }, index) => {
            const text = formatCell(rows[detail.rowIndex], index);
            return (
              <Field key={index} label={name} isLabelMonospace>
                {text === null ? (
                  <CellText text={null} />
                ) : (
                  <Text selectable>{text.slice(0, MAX_DETAIL_LENGTH)}</Text>
                )}
              </Field>
            );
          })}
        </Sheet>
      )}
    </>
  );
});
