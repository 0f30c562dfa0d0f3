import { FunctionEditorScreen } from '../../screens/queries/FunctionEditorScreen';
import { FunctionListScreen } from '../../screens/queries/FunctionListScreen';
import { QueryEditorScreen } from '../../screens/queries/QueryEditorScreen';
import type { StackRoutes } from '../types';

export { QueriesTab } from '../../screens/queries/QueriesTab';

export type QueriesParamList = {
  QueryEditor: { databaseId: string; queryId?: string; initialSql?: string };
  Functions: { databaseId: string };
  FunctionEditor: { databaseId: string; functionId?: string };
};

export const queriesRoutes: StackRoutes<QueriesParamList> = {
  QueryEditor: {
    component: QueryEditorScreen,
    titleKey: 'queries.editorTitle',
  },
  Functions: {
    component: FunctionListScreen,
    titleKey: 'queries.functions.title',
  },
  FunctionEditor: {
    component: FunctionEditorScreen,
    titleKey: 'queries.functions.editorTitle',
  },
};
