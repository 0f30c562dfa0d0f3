import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { FunctionProblem } from '../../../../engine/protocol/jobs';
import type { FunctionDefinition } from '../../../../engine/protocol/schema';
import type { ApiClient } from '../../../api/apiClient';
import { hasErrorCode } from '../../../api/ApiError';
import {
  createFunction,
  deleteFunction,
  getFunctionsResource,
  updateFunction,
  type CustomFunction,
} from '../../../api/functionsApi';
import { useSessionServices } from '../../../context/SessionContext';
import { useDatabaseEngine } from '../../../hooks/useDatabaseEngine';
import { useDialogs } from '../../../hooks/useDialogs';
import { useDraftEdits } from '../../../hooks/useDraftEdits';
import { useMutation } from '../../../hooks/useMutation';
import { useToast } from '../../../hooks/useToast';
import type { CodeEditorHandle } from '../../editor/CodeEditor';

const fieldsSchema = z.object({
  name: z.string(),
  parameterList: z.string(),
  body: z.string(),
});
const draftSchema = fieldsSchema.partial();

type FunctionFields = z.infer<typeof fieldsSchema>;

export interface FunctionEditorProps {
  databaseId: string;
  /** Null for a function that has not been saved yet. */
  savedFunction: CustomFunction | null;
  onSaved: (customFunction: CustomFunction) => void;
  onDeleted: () => void;
}

function toFields(definition: FunctionDefinition | null): FunctionFields {
  const { name = '', params = [], body = '' } = definition ?? {};
  return { name, parameterList: params.join(', '), body };
}

export function useFunctionEditor({
  databaseId,
  savedFunction,
  onSaved,
  onDeleted,
}: FunctionEditorProps) {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const { showToast } = useToast();
  const { resources } = useSessionServices();
  const engine = useDatabaseEngine(databaseId);
  const editorRef = useRef<CodeEditorHandle>(null);
  const [problem, setProblem] = useState<FunctionProblem | null>(null);
  const draft = useDraftEdits(
    databaseId,
    `function/${savedFunction?.id ?? 'new'}`,
    toFields(savedFunction),
    draftSchema,
  );

  function editFields(fields: Partial<FunctionFields>) {
    draft.setFields(fields);
    setProblem(null);
  }

  /** Returns the edited function if it compiles. Otherwise sets `problem` and returns null. */
  async function readValidDefinition(): Promise<FunctionDefinition | null> {
    const definition = {
      name: draft.values.name.trim(),
      params: draft.values.parameterList.split(/[\s,]+/).filter(Boolean),
      body: (await editorRef.current?.getValue()) ?? draft.values.body,
    };
    draft.setFields(toFields(definition));
    const newProblem: FunctionProblem | null = definition.name
      ? await engine.runJob({ type: 'checkFunction', request: definition })
      : { field: 'name', message: t('common.nameRequired') };
    setProblem(newProblem);
    if (newProblem) {
      // The name and parameter fields, with their errors, are hidden while the body has focus.
      editorRef.current?.blur();
    }
    return newProblem ? null : definition;
  }

  async function saveFunction(api: ApiClient) {
    const definition = await readValidDefinition();
    if (definition) {
      const customFunction = savedFunction
        ? await updateFunction(api, savedFunction.id, definition)
        : await createFunction(api, { databaseId, ...definition });
      resources.upsertItem(getFunctionsResource(databaseId), customFunction);
      draft.markSaved(toFields(definition));
      onSaved(customFunction);
      showToast(t('common.saved'));
    }
  }

  function showNameConflict(error: unknown): boolean {
    const isNameInUse = hasErrorCode(error, 'name_in_use');
    setProblem(isNameInUse ? { field: 'name', message: error.message } : null);
    return isNameInUse;
  }

  async function confirmDeletion(api: ApiClient, { id, name }: CustomFunction) {
    const isConfirmed = await confirm({
      title: t('common.deleteTitle', { name }),
      message: t('queries.functions.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteFunction(api, id);
      resources.removeItem(getFunctionsResource(databaseId), id);
      draft.discardEdits();
      onDeleted();
    }
  }

  const save = useMutation(saveFunction, { onError: showNameConflict });
  const deletion = useMutation(confirmDeletion);
  return {
    engine,
    editorRef,
    draft,
    problem,
    editFields,
    readValidDefinition,
    save,
    deletion,
  };
}
