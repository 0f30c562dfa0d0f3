import type { CustomViewField } from '../../components/tables/customView/customViewSources';
import { CustomTypeEditorScreen } from '../../screens/tables/CustomTypeEditorScreen';
import { CustomTypeListScreen } from '../../screens/tables/CustomTypeListScreen';
import { CustomViewEditorScreen } from '../../screens/tables/CustomViewEditorScreen';
import { TableDesignerScreen } from '../../screens/tables/TableDesignerScreen';
import type { StackRoutes } from '../types';

export { TablesTab } from '../../screens/tables/TablesTab';

export type TablesParamList = {
  TableDesigner: { databaseId: string; tableId?: string };
  CustomViewEditor: {
    databaseId: string;
    tableId: string;
    initialField?: CustomViewField;
  };
  Datatypes: { databaseId: string };
  DatatypeEditor: { databaseId: string; customTypeId?: string };
};

export const tablesRoutes: StackRoutes<TablesParamList> = {
  TableDesigner: {
    component: TableDesignerScreen,
    titleKey: 'tables.designer.title',
  },
  CustomViewEditor: {
    component: CustomViewEditorScreen,
    titleKey: 'tables.customView.title',
  },
  Datatypes: {
    component: CustomTypeListScreen,
    titleKey: 'tables.customTypes.title',
  },
  DatatypeEditor: {
    component: CustomTypeEditorScreen,
    titleKey: 'tables.customTypes.editorTitle',
  },
};
