import type { Row, TableScope } from '../../api/rowsApi';
import { DataGridScreen } from '../../screens/rows/DataGridScreen';
import { RecentChangesScreen } from '../../screens/rows/RecentChangesScreen';
import { RowFormScreen } from '../../screens/rows/RowFormScreen';
import { RowHistoryScreen } from '../../screens/rows/RowHistoryScreen';
import type { StackRoutes } from '../types';

export type RowsParamList = {
  DataGrid: TableScope;
  /** `cachedRow` is the grid's copy, with which the form opens before any response. */
  RowForm: TableScope & {
    rowId?: string;
    cachedRow?: Row;
    initialValues?: Row['values'];
  };
  RowHistory: TableScope & { rowId: string };
  RecentChanges: TableScope;
};

export const rowsRoutes: StackRoutes<RowsParamList> = {
  DataGrid: { component: DataGridScreen, titleKey: 'rows.grid.title' },
  RowForm: { component: RowFormScreen, titleKey: 'rows.form.viewTitle' },
  RowHistory: {
    component: RowHistoryScreen,
    titleKey: 'rows.history.rowTitle',
  },
  RecentChanges: {
    component: RecentChangesScreen,
    titleKey: 'rows.history.tableTitle',
  },
};
