import { getDirectoriesResource } from '../../api/filesApi';
import { DirectoryBrowser } from '../../components/files/DirectoryBrowser';
import { EntryMenu } from '../../components/files/EntryMenu';
import { ResourceView, ScreenHeader } from '../../components/ui';
import { useResourceItem } from '../../hooks/useResourceItem';
import { closeScreen } from '../../navigation/closeScreen';
import type { ScreenProps } from '../../navigation/types';
import { getBaseName } from '../../utils/filePaths';

export function DirectoryScreen({
  navigation,
  route,
}: ScreenProps<'Directory'>) {
  const { databaseId, directoryId } = route.params;
  const resource = useResourceItem(
    getDirectoriesResource(databaseId),
    directoryId,
  );

  return (
    <ResourceView resource={resource}>
      {directory => (
        <>
          <ScreenHeader title={getBaseName(directory.path)} isMonospace>
            <EntryMenu
              entry={directory}
              onDeleted={() => closeScreen(navigation)}
            />
          </ScreenHeader>
          <DirectoryBrowser
            databaseId={databaseId}
            directoryPath={directory.path}
          />
        </>
      )}
    </ResourceView>
  );
}
