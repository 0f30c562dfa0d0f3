import { useTranslation } from 'react-i18next';
import {
  createQuery,
  deleteQuery,
  getQueriesResource,
  updateQuery,
  type SavedQuery,
} from '../../api/queriesApi';
import { useSessionServices } from '../../context/SessionContext';
import { useDialogs } from '../../hooks/useDialogs';
import { useMutation } from '../../hooks/useMutation';
import { useToast } from '../../hooks/useToast';
import { MAX_QUERY_NAME_LENGTH } from '../../usecases/queries/queryName';
import { EditorHeader } from '../editor/EditorHeader';

interface QueryEditorHeaderProps {
  databaseId: string;
  savedQuery: SavedQuery | null;
  canSave: boolean;
  readContent: () => Promise<Pick<SavedQuery, 'sql' | 'isScript'>>;
  onSaved: (query: SavedQuery) => void;
  onDeleted: () => void;
}

export function QueryEditorHeader({
  databaseId,
  savedQuery,
  canSave,
  readContent,
  onSaved,
  onDeleted,
}: QueryEditorHeaderProps) {
  const { t } = useTranslation();
  const { api, resources } = useSessionServices();
  const { confirm, prompt } = useDialogs();
  const { showToast } = useToast();
  const queriesResource = getQueriesResource(databaseId);

  function finishSave(query: SavedQuery) {
    resources.upsertItem(queriesResource, query);
    onSaved(query);
    showToast(t('common.saved'));
  }

  const update = useMutation(async (_api, id: string) =>
    finishSave(await updateQuery(api, id, await readContent())),
  );
  const deletion = useMutation(async (_api, id: string) => {
    await deleteQuery(api, id);
    resources.removeItem(queriesResource, id);
    onDeleted();
  });

  function validateName(name: string): string | undefined {
    if (name.trim().length > MAX_QUERY_NAME_LENGTH) {
      return t('queries.nameTooLong', { maxLength: MAX_QUERY_NAME_LENGTH });
    }
    return name.trim() ? undefined : t('common.nameRequired');
  }

  function promptForName(
    title: string,
    onSubmit: (name: string) => Promise<void>,
  ) {
    return prompt({
      title,
      label: t('common.name'),
      confirmLabel: t('common.save'),
      placeholder: t('queries.namePlaceholder'),
      initialValue: savedQuery?.name,
      validate: validateName,
      onSubmit,
    });
  }

  function saveNewQuery() {
    promptForName(t('queries.saveTitle'), async name => {
      const content = await readContent();
      finishSave(await createQuery(api, { databaseId, name, ...content }));
    });
  }

  function renameQuery({ id }: SavedQuery) {
    promptForName(t('queries.renameTitle'), async name =>
      resources.upsertItem(
        queriesResource,
        await updateQuery(api, id, { name }),
      ),
    );
  }

  async function confirmDeletion({ id, name }: SavedQuery) {
    const isConfirmed = await confirm({
      title: t('common.deleteTitle', { name }),
      message: t('queries.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(id);
    }
  }

  return (
    <EditorHeader
      databaseId={databaseId}
      title={savedQuery?.name ?? t('queries.newQuery')}
      canSave={canSave}
      isSaving={update.isPending}
      onSave={() =>
        savedQuery ? update.mutate(savedQuery.id) : saveNewQuery()
      }
      onRename={savedQuery ? () => renameQuery(savedQuery) : undefined}
      onDelete={savedQuery ? () => confirmDeletion(savedQuery) : undefined}
    />
  );
}
