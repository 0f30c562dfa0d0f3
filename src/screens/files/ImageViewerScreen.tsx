import { useTranslation } from 'react-i18next';
import { getFilesResource } from '../../api/filesApi';
import { EntryMenu } from '../../components/files/EntryMenu';
import { ImageCanvas } from '../../components/files/ImageCanvas';
import { ImageDetails } from '../../components/files/ImageDetails';
import { ResourceView, ScreenHeader } from '../../components/ui';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useResourceItem } from '../../hooks/useResourceItem';
import { useToast } from '../../hooks/useToast';
import { closeScreen } from '../../navigation/closeScreen';
import type { ScreenProps } from '../../navigation/types';
import { getBaseName } from '../../utils/filePaths';

export function ImageViewerScreen({
  navigation,
  route,
}: ScreenProps<'ImageViewer'>) {
  const { databaseId, fileId } = route.params;
  const { t } = useTranslation();
  const { sharing } = useDeviceServices();
  const { showError } = useToast();
  const isOffline = useIsOffline();
  const resource = useResourceItem(getFilesResource(databaseId), fileId);

  return (
    <ResourceView resource={resource}>
      {file => (
        <>
          <ScreenHeader title={getBaseName(file.path)} isMonospace>
            <EntryMenu
              entry={file}
              onDeleted={() => closeScreen(navigation)}
              leadingActions={[
                file.isText && {
                  label: t('files.openSource'),
                  icon: 'code-tags',
                  onPress: () =>
                    navigation.navigate('TextFileEditor', route.params),
                },
                {
                  label: t('common.openInBrowser'),
                  icon: 'open-in-new',
                  disabled: isOffline,
                  onPress: () => sharing.openUrl(file.url).catch(showError),
                },
              ]}
            />
          </ScreenHeader>
          <ImageCanvas key={file.url} file={file} />
          <ImageDetails file={file} />
        </>
      )}
    </ResourceView>
  );
}
