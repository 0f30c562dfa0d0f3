import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasErrorCode } from '../../api/ApiError';
import { getFilesResource } from '../../api/filesApi';
import {
  CodeEditor,
  type CodeEditorHandle,
} from '../../components/editor/CodeEditor';
import { getCodeLanguage } from '../../components/files/fileTypes';
import { OversizedTextState } from '../../components/files/OversizedTextState';
import {
  Button,
  Notice,
  ResourceView,
  ScreenHeader,
} from '../../components/ui';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useCopyText } from '../../hooks/useCopyText';
import { usePermissions } from '../../hooks/usePermissions';
import { useResourceItem } from '../../hooks/useResourceItem';
import { useTextFileEdit } from '../../hooks/useTextFileEdit';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/Theme';
import { getBaseName } from '../../utils/filePaths';

export function TextFileEditorScreen({ route }: ScreenProps<'TextFileEditor'>) {
  const { databaseId, fileId } = route.params;
  const { t } = useTranslation();
  const copyText = useCopyText();
  const { canEdit, canWrite } = usePermissions(databaseId);
  const { data: file } = useResourceItem(getFilesResource(databaseId), fileId);
  const { content, isDirty, setText, save } = useTextFileEdit(
    databaseId,
    fileId,
  );
  const paddingBottom = useBottomInset();
  const editorRef = useRef<CodeEditorHandle>(null);
  const isDeleted = hasErrorCode(content.error, 'not_found');

  async function saveEditorText(): Promise<void> {
    if (editorRef.current) {
      await save.mutate(await editorRef.current.getValue());
    }
  }

  if (file && !isDirty && hasErrorCode(content.error, 'text_too_large')) {
    return (
      <>
        <ScreenHeader title={getBaseName(file.path)} isMonospace />
        <OversizedTextState file={file} error={content.error} />
      </>
    );
  }

  return (
    <>
      <ScreenHeader title={file && getBaseName(file.path)} isMonospace>
        {canEdit && (
          <Button
            label={t('common.save')}
            variant="plain"
            isCompact
            disabled={!isDirty || !canWrite || isDeleted}
            isLoading={save.isPending}
            onPress={saveEditorText}
          />
        )}
      </ScreenHeader>
      <ResourceView resource={content}>
        {({ text }) => (
          <>
            {isDeleted && (
              <View style={styles.notice}>
                <Notice
                  tone="warning"
                  title={t('files.editor.deletedTitle')}
                  message={t('files.editor.deletedMessage')}
                  action={{
                    label: t('files.editor.copyText'),
                    onPress: () => copyText(text),
                  }}
                />
              </View>
            )}
            <CodeEditor
              ref={editorRef}
              value={text}
              onChange={setText}
              language={file ? getCodeLanguage(file) : 'text'}
              accessibilityLabel={t('files.editor.label')}
              readOnly={!canEdit}
              style={{ paddingBottom }}
            />
          </>
        )}
      </ResourceView>
    </>
  );
}

const styles = StyleSheet.create({ notice: { padding: spacing.sm } });
