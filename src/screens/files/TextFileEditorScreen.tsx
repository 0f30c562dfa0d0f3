import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { getFilesResource } from '../../api/filesApi';
import {
  CodeEditor,
  type CodeEditorHandle,
} from '../../components/editor/CodeEditor';
import { getCodeLanguage } from '../../components/files/fileTypes';
import { Button, ResourceView, ScreenHeader } from '../../components/ui';
import { useBottomInset } from '../../hooks/useBottomInset';
import { usePermissions } from '../../hooks/usePermissions';
import { useResourceItem } from '../../hooks/useResourceItem';
import { useTextFileEdit } from '../../hooks/useTextFileEdit';
import type { ScreenProps } from '../../navigation/types';
import { getBaseName } from '../../utils/filePaths';

export function TextFileEditorScreen({ route }: ScreenProps<'TextFileEditor'>) {
  const { databaseId, fileId } = route.params;
  const { t } = useTranslation();
  const { canEdit, canWrite } = usePermissions(databaseId);
  const { data: file } = useResourceItem(getFilesResource(databaseId), fileId);
  const { content, isDirty, setText, save } = useTextFileEdit(
    databaseId,
    fileId,
  );
  const paddingBottom = useBottomInset();
  const editorRef = useRef<CodeEditorHandle>(null);

  async function saveEditorText(): Promise<void> {
    if (editorRef.current) {
      await save.mutate(await editorRef.current.getValue());
    }
  }

  return (
    <>
      <ScreenHeader title={file && getBaseName(file.path)} isMonospace>
        {canEdit && (
          <Button
            label={t('common.save')}
            variant="plain"
            isCompact
            disabled={!isDirty || !canWrite}
            isLoading={save.isPending}
            onPress={saveEditorText}
          />
        )}
      </ScreenHeader>
      <ResourceView resource={content}>
        {({ text }) => (
          <CodeEditor
            ref={editorRef}
            value={text}
            onChange={setText}
            language={file ? getCodeLanguage(file) : 'text'}
            accessibilityLabel={t('files.editor.label')}
            readOnly={!canEdit}
            style={{ paddingBottom }}
          />
        )}
      </ResourceView>
    </>
  );
}
