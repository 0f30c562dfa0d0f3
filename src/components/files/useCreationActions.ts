import { useTranslation } from 'react-i18next';
import {
  createDirectory,
  getDirectoriesResource,
  getFilesResource,
  getFileTextResource,
  uploadFile,
  type FileEntry,
} from '../../api/filesApi';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useSessionServices } from '../../context/SessionContext';
import type { SheetAction } from '../../store/overlayStore';
import { joinPath } from '../../utils/filePaths';
import { useNamePrompt } from './useNamePrompt';

/** Returns the actions that create a directory or an empty text file in `directoryPath`. */
export function useCreationActions(
  databaseId: string,
  directoryPath: string,
  onFileCreated: (file: FileEntry) => void,
): SheetAction[] {
  const { t } = useTranslation();
  const { api, resources } = useSessionServices();
  const { files } = useDeviceServices();
  const showNamePrompt = useNamePrompt();

  async function addDirectory(name: string): Promise<void> {
    const directory = await createDirectory(
      api,
      databaseId,
      joinPath(directoryPath, name),
    );
    resources.upsertItem(getDirectoriesResource(databaseId), directory);
  }

  async function addTextFile(name: string): Promise<FileEntry> {
    const emptyFile = await files.createTextFile({
      fileName: 'empty.txt',
      mimeType: 'text/plain',
      text: '',
    });
    const file = await uploadFile(api, {
      databaseId,
      path: joinPath(directoryPath, name),
      part: files.createUploadPart(emptyFile),
      onConflict: 'fail',
    }).finally(() => files.deleteFile(emptyFile));
    resources.upsertItem(getFilesResource(databaseId), file);
    resources.setData(getFileTextResource(databaseId, file.id), {
      text: '',
      storageId: file.storageId,
    });
    return file;
  }

  function promptForDirectory(): void {
    showNamePrompt({
      title: t('files.newDirectory'),
      confirmLabel: t('common.create'),
      placeholder: 'img',
      onSubmit: addDirectory,
    });
  }

  async function promptForTextFile(): Promise<void> {
    let createdFile: FileEntry | undefined;
    await showNamePrompt({
      title: t('files.newTextFile'),
      confirmLabel: t('common.create'),
      placeholder: 'site.css',
      onSubmit: async name => {
        createdFile = await addTextFile(name);
      },
    });
    if (createdFile) {
      onFileCreated(createdFile);
    }
  }

  return [
    {
      label: t('files.newTextFile'),
      description: t('files.newTextFileHint'),
      icon: 'file-code-outline',
      onPress: promptForTextFile,
    },
    {
      label: t('files.newDirectory'),
      icon: 'folder-plus-outline',
      onPress: promptForDirectory,
    },
  ];
}
