import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  isFile,
  type FileEntry,
  type FileSystemEntry,
} from '../../api/filesApi';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useDialogs } from '../../hooks/useDialogs';
import { useFileSystem } from '../../hooks/useFileSystem';
import { useFileUpload } from '../../hooks/useFileUpload';
import { usePermissions } from '../../hooks/usePermissions';
import { useToast } from '../../hooks/useToast';
import type { RootNavigation } from '../../navigation/types';
import { getBaseName, getParentPath, ROOT_PATH } from '../../utils/filePaths';
import { IconTile, ListRow, ResourceList } from '../ui';
import { EntryMenu } from './EntryMenu';
import { FileRow } from './FileRow';
import { StorageUsage } from './StorageUsage';
import { UploadProgress } from './UploadProgress';
import { UPLOAD_SOURCES } from './uploadSources';
import { useCreationActions } from './useCreationActions';

interface DirectoryBrowserProps {
  databaseId: string;
  directoryPath: string;
}

export function DirectoryBrowser({
  databaseId,
  directoryPath,
}: DirectoryBrowserProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { sharing } = useDeviceServices();
  const { showActions } = useDialogs();
  const { showError } = useToast();
  const { canEdit, canWrite } = usePermissions(databaseId);
  const fileSystem = useFileSystem(databaseId);
  const creationActions = useCreationActions(
    databaseId,
    directoryPath,
    openFile,
  );
  const { activeUpload, pendingFileCount, uploadFrom } = useFileUpload(
    databaseId,
    { directoryPath, allowMultiple: true, offersReplacement: true },
  );

  function listChildren(path: string): FileSystemEntry[] | undefined {
    return fileSystem.data?.filter(entry => getParentPath(entry.path) === path);
  }

  function openFile(file: FileEntry): void {
    if (file.isImage) {
      navigation.navigate('ImageViewer', { databaseId, fileId: file.id });
    } else if (file.isText) {
      navigation.navigate('TextFileEditor', { databaseId, fileId: file.id });
    } else {
      sharing.openUrl(file.url).catch(showError);
    }
  }

  function showAddActions(): void {
    const uploadActions = UPLOAD_SOURCES.map(({ source, icon }) => ({
      label: t(`files.sources.${source}`),
      icon,
      disabled: pendingFileCount > 0,
      onPress: () => uploadFrom(source),
    }));
    showActions({
      title: t('files.add'),
      actions: [...uploadActions, ...creationActions],
    });
  }

  function renderEntry(entry: FileSystemEntry): ReactElement {
    const rowProps = {
      title: getBaseName(entry.path),
      accessory: <EntryMenu entry={entry} />,
    };
    return isFile(entry) ? (
      <FileRow {...rowProps} file={entry} onPress={() => openFile(entry)} />
    ) : (
      <ListRow
        {...rowProps}
        subtitle={t('files.itemCount', {
          count: listChildren(entry.path)?.length ?? 0,
        })}
        leading={<IconTile icon="folder-outline" />}
        isMonospace
        onPress={() =>
          navigation.push('Directory', { databaseId, directoryId: entry.id })
        }
      />
    );
  }

  const entries = listChildren(directoryPath);
  const addAction = canEdit
    ? { onPress: showAddActions, disabled: !canWrite }
    : undefined;

  return (
    <>
      {activeUpload && (
        <UploadProgress
          upload={activeUpload}
          queuedFileCount={pendingFileCount - 1}
        />
      )}
      <ResourceList
        resource={{ ...fileSystem, data: entries }}
        getKey={entry => entry.id}
        renderItem={renderEntry}
        addButton={addAction && { label: t('files.add'), ...addAction }}
        footer={
          entries?.length ? <StorageUsage databaseId={databaseId} /> : null
        }
        emptyState={{
          icon: 'folder-outline',
          title: t(
            directoryPath === ROOT_PATH
              ? 'files.empty.rootTitle'
              : 'files.empty.directoryTitle',
          ),
          message: t(
            canEdit ? 'files.empty.message' : 'files.empty.viewerMessage',
          ),
          action: addAction && { label: t('files.empty.action'), ...addAction },
        }}
      />
    </>
  );
}
