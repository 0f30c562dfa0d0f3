import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FileEntry } from '../../api/filesApi';
import { ActionBar, Text } from '../ui';
import { useFileDetails } from './useFileDetails';

export function ImageDetails({ file }: { file: FileEntry }) {
  const { t } = useTranslation();
  const details = useFileDetails(file);
  const { width, height } = file;

  return (
    <ActionBar>
      <View style={styles.text}>
        <Text variant="code" numberOfLines={3} selectable>
          {file.path}
        </Text>
        <Text variant="caption" color="textMuted">
          {width === null
            ? details
            : t('files.imageDetails', { details, width, height })}
        </Text>
      </View>
    </ActionBar>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
