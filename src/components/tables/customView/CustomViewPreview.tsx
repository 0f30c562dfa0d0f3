import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getRowPageResource } from '../../../api/rowsApi';
import type { Table } from '../../../api/tablesApi';
import { useResource } from '../../../hooks/useResource';
import { CustomView } from '../../rows/grid/CustomView';
import { hasCustomView } from '../../rows/grid/hasCustomView';
import { EmptyState, ResourceView } from '../../ui';
import type { CustomViewSources } from './customViewSources';

interface CustomViewPreviewProps extends CustomViewSources {
  table: Table;
}

/** Renders the first page of `table` through unsaved sources. */
export function CustomViewPreview({
  table,
  customHtml,
  customCss,
  customJs,
}: CustomViewPreviewProps) {
  const { t } = useTranslation();
  const scope = { databaseId: table.databaseId, tableId: table.id };
  const page = useResource(getRowPageResource(scope, { pageIndex: 0 }));
  const editedTable = useMemo(
    () => ({ ...table, customHtml, customCss, customJs }),
    [table, customHtml, customCss, customJs],
  );

  if (!hasCustomView(editedTable)) {
    return (
      <EmptyState
        icon="code-tags"
        title={t('tables.customView.emptyPreviewTitle')}
        message={t('tables.customView.emptyPreviewMessage')}
      />
    );
  }
  return (
    <ResourceView resource={page}>
      {({ rows }) =>
        rows.length > 0 ? (
          <CustomView table={editedTable} rows={rows} />
        ) : (
          <EmptyState
            icon="table-row-plus-after"
            title={t('tables.customView.emptyPreviewTitle')}
            message={t('tables.customView.noRowsMessage')}
          />
        )
      }
    </ResourceView>
  );
}
