import type { RenderRequest } from '../../../../engine/protocol/rendering';
import type { Database } from '../../../api/databasesApi';
import type { Row } from '../../../api/rowsApi';
import type { Table } from '../../../api/tablesApi';
import { toMajorUnits } from '../../../utils/cells/numberText';
import { getCell } from '../../../utils/cells/rowEdits';

/** Describes the table's custom view as a component whose bound query returned `rows`. */
export function buildCustomViewRequest(
  database: Database,
  table: Table,
  rows: Row[],
  files: { path: string; url: string }[],
): RenderRequest {
  const resultRows = rows.map(row =>
    table.columns.map(column => {
      const value = getCell(row.values, column) ?? null;
      return column.type === 'currency' && typeof value === 'number'
        ? toMajorUnits(value)
        : value;
    }),
  );
  return {
    components: [
      {
        id: table.id,
        name: table.name,
        html: table.customHtml,
        css: table.customCss,
        js: table.customJs,
      },
    ],
    target: { type: 'component', componentId: table.id },
    queryOutcomes: {
      [table.id]: {
        columns: table.columns.map(({ name, type }) => ({ name, type })),
        rows: resultRows,
      },
    },
    fileUrls: Object.fromEntries(files.map(({ path, url }) => [path, url])),
    timeZone: database.timeZone,
    locale: database.locale,
    output: { type: 'preview' },
  };
}
