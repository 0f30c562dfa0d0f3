import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import {
  deleteEntry,
  getFilesResource,
  type FileEntry,
} from '../../api/filesApi';
import { useFiles } from '../../hooks/useFiles';
import { useFileUpload, type UploadSource } from '../../hooks/useFileUpload';
import { useMutation } from '../../hooks/useMutation';
import { usePermissions } from '../../hooks/usePermissions';
import { useToast } from '../../hooks/useToast';
import { spacing } from '../../theme/Theme';
import { Divider, ListRow, ResourceView, SearchField, Text } from '../ui';
import { FileRow } from './FileRow';
import { UploadProgress } from './UploadProgress';
import { UPLOAD_SOURCES } from './uploadSources';

const UPLOAD_DIRECTORY_PATH = '/uploads';

export interface FilePickerProps {
  databaseId: string;
  imagesOnly?: boolean;
  onSelect: (file: FileEntry) => void;
}

export function FilePicker({
  databaseId,
  imagesOnly,
  onSelect,
}: FilePickerProps) {
  const { t } = useTranslation();
  const { showError } = useToast();
  const { canEdit, canWrite } = usePermissions(databaseId);
  const files = useFiles(databaseId);
  const { activeUpload, pendingFileCount, uploadFrom } = useFileUpload(
    databaseId,
    { directoryPath: UPLOAD_DIRECTORY_PATH },
  );
  const [searchText, setSearchText] = useState('');
  const deletion = useMutation(
    (api, file: FileEntry) => deleteEntry(api, file, { force: false }),
    {
      invalidates: [getFilesResource(databaseId).key],
    },
  );

  // Otherwise an upload could call `onSelect` after the user has closed the picker.
  const cancelUpload = useEffectEvent(() => activeUpload?.cancel());
  useEffect(() => () => cancelUpload(), []);

  const isUploading = pendingFileCount > 0;
  const isSelectable = (file: FileEntry): boolean =>
    file.isImage || !imagesOnly;
  const selectableFiles = files.data?.filter(isSelectable) ?? [];

  async function uploadAndSelect(source: UploadSource): Promise<void> {
    const file = (await uploadFrom(source)).at(0);
    if (file && isSelectable(file)) {
      onSelect(file);
    } else if (file) {
      showError(t('files.picker.notAnImage'));
      deletion.mutate(file);
    }
  }

  const header = (
    <>
      {canEdit &&
        UPLOAD_SOURCES.map(({ source, icon }) => (
          <ListRow
            key={source}
            title={t(`files.sources.${source}`)}
            icon={icon}
            hasChevron={false}
            disabled={!canWrite || isUploading}
            onPress={() => uploadAndSelect(source)}
          />
        ))}
      <View style={styles.search}>
        <Divider />
        <Text role="heading" variant="label" color="textMuted">
          {t('files.picker.uploaded')}
        </Text>
        {selectableFiles.length > 0 && (
          <SearchField
            label={t('files.picker.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        )}
      </View>
    </>
  );

  return (
    <>
      {activeUpload && <UploadProgress upload={activeUpload} />}
      <FlatList
        data={searchFiles(selectableFiles, searchText)}
        keyExtractor={file => file.id}
        keyboardShouldPersistTaps="handled"
        // Only mounted rows load their thumbnails.
        windowSize={3}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <ResourceView resource={files}>
            {() => (
              <Text color="textMuted" align="center" style={styles.noMatches}>
                {t(
                  searchText ? 'files.picker.noMatches' : 'files.picker.empty',
                )}
              </Text>
            )}
          </ResourceView>
        }
        renderItem={({ item }) => (
          <FileRow
            file={item}
            title={item.path}
            disabled={isUploading}
            onPress={() => onSelect(item)}
          />
        )}
      />
    </>
  );
}

/** Returns the files whose path contains `searchText`, newest first. */
function searchFiles(files: FileEntry[], searchText: string): FileEntry[] {
  const searchTerm = searchText.trim().toLowerCase();
  return files
    .filter(file => file.path.toLowerCase().includes(searchTerm))
    .sort(
      (left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt),
    );
}

const styles = StyleSheet.create({
  search: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  noMatches: { padding: spacing.xl },
});
