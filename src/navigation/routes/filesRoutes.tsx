import { DirectoryScreen } from '../../screens/files/DirectoryScreen';
import { ImageViewerScreen } from '../../screens/files/ImageViewerScreen';
import { TextFileEditorScreen } from '../../screens/files/TextFileEditorScreen';
import type { StackRoutes } from '../types';

export { FilesTab } from '../../screens/files/FilesTab';

export type FilesParamList = {
  Directory: { databaseId: string; directoryId: string };
  ImageViewer: { databaseId: string; fileId: string };
  TextFileEditor: { databaseId: string; fileId: string };
};

export const filesRoutes: StackRoutes<FilesParamList> = {
  Directory: { component: DirectoryScreen, titleKey: 'common.tabs.files' },
  ImageViewer: { component: ImageViewerScreen, titleKey: 'common.tabs.files' },
  TextFileEditor: {
    component: TextFileEditorScreen,
    titleKey: 'common.tabs.files',
  },
};
