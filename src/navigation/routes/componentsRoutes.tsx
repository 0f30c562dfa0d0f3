import type { RenderProblem } from '../../../engine/protocol/rendering';
import { ComponentEditorScreen } from '../../screens/components/ComponentEditorScreen';
import type { StackRoutes } from '../types';

export { ComponentsTab } from '../../screens/components/ComponentsTab';

export type ComponentsParamList = {
  ComponentEditor: {
    databaseId: string;
    componentId: string;
    /** The tab to open and the line to mark. */
    position?: Pick<RenderProblem, 'source' | 'line'>;
  };
};

export const componentsRoutes: StackRoutes<ComponentsParamList> = {
  ComponentEditor: {
    component: ComponentEditorScreen,
    titleKey: 'components.editorTitle',
  },
};
