import { useTranslation } from 'react-i18next';
import {
  getDirectoriesResource,
  moveEntry,
  type FileSystemEntry,
} from '../../api/filesApi';
import { useSessionServices } from '../../context/SessionContext';
import { useDialogs } from '../../hooks/useDialogs';
import { useMutation } from '../../hooks/useMutation';
import { useToast } from '../../hooks/useToast';
import type { SheetAction } from '../../store/overlayStore';
import { invalidateFiles } from '../../sync/invalidateFiles';
import {
  getBaseName,
  getParentPath,
  isDescendantPath,
  joinPath,
  ROOT_PATH,
} from '../../utils/filePaths';
import { useNamePrompt } from './useNamePrompt';

interface EntryMove {
  promptForName: () => void;
  promptForDestination: () => void;
  isPending: boolean;
}

export function useEntryMove(entry: FileSystemEntry): EntryMove {
  const { t } = useTranslation();
  const { api, resources } = useSessionServices();
  const { showActions } = useDialogs();
  const { showToast } = useToast();
  const showNamePrompt = useNamePrompt();
  const name = getBaseName(entry.path);
  const parentPath = getParentPath(entry.path);

  async function changePath(newPath: string): Promise<void> {
    await moveEntry(api, entry, newPath);
    await invalidateFiles(resources, entry.databaseId);
  }

  async function moveToDirectory(directoryPath: string): Promise<void> {
    const path = joinPath(directoryPath, name);
    await changePath(path);
    showToast(t('files.moved', { path }));
  }

  const move = useMutation((_api, directoryPath: string) =>
    moveToDirectory(directoryPath),
  );

  function promptForName(): void {
    showNamePrompt({
      title: t('common.rename'),
      confirmLabel: t('common.rename'),
      initialValue: name,
      onSubmit: newName => changePath(joinPath(parentPath, newName)),
    });
  }

  function promptForNewDirectory(): void {
    showNamePrompt({
      title: t('files.newDirectory'),
      confirmLabel: t('files.move'),
      onSubmit: directoryName =>
        moveToDirectory(joinPath(parentPath, directoryName)),
    });
  }

  async function promptForDestination(): Promise<void> {
    const directories =
      (await resources.readCachedData(
        getDirectoriesResource(entry.databaseId),
      )) ?? [];
    const destinationActions = [
      ROOT_PATH,
      ...directories.map(directory => directory.path),
    ]
      .filter(
        path =>
          path !== parentPath &&
          path !== entry.path &&
          !isDescendantPath(path, entry.path),
      )
      .map((path): SheetAction => ({
        label: path === ROOT_PATH ? t('files.rootDirectory') : path,
        icon: path === ROOT_PATH ? 'folder-home-outline' : 'folder-outline',
        onPress: () => move.mutate(path),
      }));
    showActions({
      title: t('files.moveTitle', { name }),
      actions: [
        ...destinationActions,
        {
          label: t('files.newDirectory'),
          icon: 'folder-plus-outline',
          onPress: promptForNewDirectory,
        },
      ],
    });
  }

  return { promptForName, promptForDestination, isPending: move.isPending };
}
