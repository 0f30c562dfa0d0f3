import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { ApiClient } from '../../api/apiClient';
import {
  deployComponent,
  getComponentsResource,
  updateComponent,
  type Component,
} from '../../api/componentsApi';
import { getQueriesResource } from '../../api/queriesApi';
import { getSitesResource } from '../../api/sitesApi';
import { useSessionServices } from '../../context/SessionContext';
import { useDraftEdits } from '../../hooks/useDraftEdits';
import { useMutation } from '../../hooks/useMutation';
import { useReleaseErrors } from '../../hooks/useReleaseErrors';
import { useResource } from '../../hooks/useResource';
import type { EditorTabs } from '../editor/useEditorTabs';

export type ComponentFields = Pick<
  Component,
  'html' | 'css' | 'js' | 'queryId' | 'form'
>;
export type ComponentSourceName = 'html' | 'css' | 'js';
export type ComponentPaneName = 'query' | 'preview';
export type ComponentEditorTabs = EditorTabs<
  ComponentSourceName,
  ComponentPaneName
>;

const draftSchema = z
  .object({
    html: z.string(),
    css: z.string(),
    js: z.string(),
    queryId: z.string().nullable(),
    form: z
      .object({
        tableId: z.string(),
        columnIds: z.array(z.string()),
        successMessage: z.string(),
        notifyOwner: z.boolean(),
      })
      .nullable(),
  })
  .partial();

/** Holds the unsaved edits of `component`, and saves and deploys them. */
export function useComponentEditor(
  component: Component,
  tabs: ComponentEditorTabs,
) {
  const { id, databaseId } = component;
  const { t } = useTranslation();
  const { resources } = useSessionServices();
  const draft = useDraftEdits<ComponentFields>(
    databaseId,
    `component/${id}`,
    component,
    draftSchema,
  );
  const queries = useResource(getQueriesResource(databaseId)).data;
  const { releaseErrors, recordRefusal } = useReleaseErrors();

  const storeComponent = (updatedComponent: Component) =>
    resources.upsertItem(getComponentsResource(databaseId), updatedComponent);

  /** The server refuses a query that was deleted after it was chosen. */
  function unbindDeletedQuery(changes: Partial<ComponentFields>) {
    const { queryId } = changes;
    const isDeleted = queryId && queries?.every(query => query.id !== queryId);
    return isDeleted ? { ...changes, queryId: null } : changes;
  }

  async function saveChanges(api: ApiClient): Promise<void> {
    const changes = draft.getChanges(await tabs.getSources());
    if (Object.keys(changes).length > 0) {
      storeComponent(
        await updateComponent(api, id, unbindDeletedQuery(changes)),
      );
      draft.markSaved(changes);
      resources.invalidate(getSitesResource(databaseId).key);
    }
  }

  async function saveAndDeploy(api: ApiClient): Promise<void> {
    await saveChanges(api);
    storeComponent(await deployComponent(api, id));
  }

  const save = useMutation(saveChanges, { successMessage: t('common.saved') });
  const deployment = useMutation(saveAndDeploy, {
    onError: recordRefusal,
  });

  return { draft, save, deployment, releaseErrors };
}
