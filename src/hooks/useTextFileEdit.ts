import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { ApiClient } from '../api/apiClient';
import { hasErrorCode } from '../api/ApiError';
import {
  getFilesResource,
  getFileTextResource,
  saveFileText,
  type FileEntry,
  type FileText,
} from '../api/filesApi';
import { useSessionServices } from '../context/SessionContext';
import { useDialogs } from './useDialogs';
import { useDraft } from './useDraft';
import { useMutation, type Mutation } from './useMutation';
import { useResource, type ResourceState } from './useResource';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

/** Unsaved text, with the `storageId` of the content that it is based on. */
const draftSchema = z.object({ text: z.string(), storageId: z.string() });

interface TextFileEdit {
  /** The unsaved text if there is any, and otherwise the stored text. */
  content: ResourceState<FileText>;
  isDirty: boolean;
  setText: (text: string) => void;
  save: Mutation<[text: string]>;
}

export function useTextFileEdit(
  databaseId: string,
  fileId: string,
): TextFileEdit {
  const { t } = useTranslation();
  const { resources } = useSessionServices();
  const { confirm } = useDialogs();
  const textResource = getFileTextResource(databaseId, fileId);
  const stored = useResource(textResource);
  const { isLoading, restoredDraft, saveDraft, clearDraft } = useDraft(
    databaseId,
    `file/${fileId}`,
    draftSchema,
  );
  // Undefined until the first edit, and null after a save.
  const [draft = restoredDraft, setDraft] = useState<FileText | null>();

  const unsavedDraft =
    draft && draft.text !== stored.data?.text ? draft : undefined;
  const data = isLoading ? undefined : (unsavedDraft ?? stored.data);
  useUnsavedChangesGuard(unsavedDraft !== undefined, clearDraft);

  useEffect(() => {
    if (unsavedDraft) {
      saveDraft(unsavedDraft);
    } else if (!isLoading) {
      clearDraft();
    }
  }, [unsavedDraft, isLoading, saveDraft, clearDraft]);

  function setText(text: string): void {
    setDraft(
      data && text !== stored.data?.text
        ? { text, storageId: data.storageId }
        : null,
    );
  }

  async function saveOrConfirmOverwrite(
    api: ApiClient,
    text: string,
  ): Promise<FileEntry> {
    try {
      return await saveFileText(api, fileId, {
        text,
        expectedStorageId: data?.storageId,
      });
    } catch (error) {
      const shouldOverwrite =
        hasErrorCode(error, 'file_changed') &&
        (await confirm({
          title: t('files.editor.conflictTitle'),
          message: t('files.editor.conflictMessage'),
          confirmLabel: t('files.editor.overwrite'),
          isDestructive: true,
        }));
      if (!shouldOverwrite) {
        throw error;
      }
      return saveFileText(api, fileId, { text });
    }
  }

  async function saveText(api: ApiClient, text: string): Promise<void> {
    const file = await saveOrConfirmOverwrite(api, text);
    const { storageId } = file;
    resources.upsertItem(getFilesResource(databaseId), file);
    resources.setData(textResource, { text, storageId });
    // Text typed during the request stays unsaved.
    setDraft(current =>
      current && current.text !== text
        ? { text: current.text, storageId }
        : null,
    );
  }

  const save = useMutation(saveText, {
    successMessage: t('common.saved'),
    onError: error => hasErrorCode(error, 'file_changed'),
  });

  return {
    content: { ...stored, data },
    isDirty: unsavedDraft !== undefined,
    setText,
    save,
  };
}
