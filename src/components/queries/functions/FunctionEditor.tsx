import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import type { FunctionProblem } from '../../../../engine/protocol/jobs';
import type { FunctionDefinition } from '../../../../engine/protocol/schema';
import {
  createFunction,
  deleteFunction,
  getFunctionsResource,
  updateFunction,
  type CustomFunction,
} from '../../../api/functionsApi';
import { hasErrorCode } from '../../../api/ApiError';
import { useSessionServices } from '../../../context/SessionContext';
import { useTheme } from '../../../context/ThemeContext';
import { useDatabaseEngine } from '../../../hooks/useDatabaseEngine';
import { useDialogs } from '../../../hooks/useDialogs';
import { useDraftValue } from '../../../hooks/useDraftValue';
import { useMutation } from '../../../hooks/useMutation';
import { usePermissions } from '../../../hooks/usePermissions';
import { useToast } from '../../../hooks/useToast';
import { spacing } from '../../../theme/Theme';
import { CodeEditor, type CodeEditorHandle } from '../../editor/CodeEditor';
import { ActionBar, Button, Notice, Skeleton, TextField } from '../../ui';
import { EditorHeader } from '../EditorHeader';
import { FunctionTestSheet } from './FunctionTestSheet';

const functionDraftSchema = z.object({
  name: z.string(),
  parameterList: z.string(),
  body: z.string(),
});

interface FunctionEditorProps {
  databaseId: string;
  /** Null for a function that has not been saved yet. */
  savedFunction: CustomFunction | null;
  onSaved: (customFunction: CustomFunction) => void;
  onDeleted: () => void;
}

export function FunctionEditor({
  databaseId,
  savedFunction,
  onSaved,
  onDeleted,
}: FunctionEditorProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { confirm } = useDialogs();
  const { showToast } = useToast();
  const { resources } = useSessionServices();
  const { canEdit } = usePermissions(databaseId);
  const engine = useDatabaseEngine(databaseId);
  const editorRef = useRef<CodeEditorHandle>(null);
  const [problem, setProblem] = useState<FunctionProblem | null>(null);
  const [test, setTest] = useState<{
    definition: FunctionDefinition;
    isVisible: boolean;
  }>();
  const draft = useDraftValue(
    databaseId,
    `function/${savedFunction?.id ?? 'new'}`,
    functionDraftSchema,
    {
      name: savedFunction?.name ?? '',
      parameterList: savedFunction?.params.join(', ') ?? '',
      body: savedFunction?.body ?? '',
    },
  );

  /** Returns the edited function if it compiles. Otherwise shows the problem and returns null. */
  async function readValidDefinition(): Promise<FunctionDefinition | null> {
    const name = draft.value.name.trim();
    const params = draft.value.parameterList.split(/[\s,]+/).filter(Boolean);
    const body = (await editorRef.current?.getValue()) ?? draft.value.body;
    draft.updateValue({ name, parameterList: params.join(', ') });
    const newProblem = await engine.runJob({
      type: 'checkFunction',
      request: { name, params, body },
    });
    setProblem(newProblem);
    return newProblem ? null : { name, params, body };
  }

  const save = useMutation(
    async api => {
      const definition = await readValidDefinition();
      if (definition) {
        const customFunction = savedFunction
          ? await updateFunction(api, savedFunction.id, definition)
          : await createFunction(api, { databaseId, ...definition });
        resources.upsertItem(getFunctionsResource(databaseId), customFunction);
        onSaved(customFunction);
        showToast(t('common.saved'));
      }
    },
    {
      onError: error => {
        const isNameInUse = hasErrorCode(error, 'name_in_use');
        setProblem(
          isNameInUse ? { field: 'name', message: error.message } : null,
        );
        return isNameInUse;
      },
    },
  );

  const openTest = useMutation(async () => {
    const definition = await readValidDefinition();
    if (definition) {
      editorRef.current?.blur();
      setTest({ definition, isVisible: true });
    }
  });

  const deletion = useMutation(async (api, { id, name }: CustomFunction) => {
    const isConfirmed = await confirm({
      title: t('queries.deleteTitle', { name }),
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
  });

  function editDraft(update: Partial<typeof draft.value>) {
    draft.updateValue(update);
    setProblem(null);
  }

  if (draft.isLoading) {
    return <Skeleton />;
  }

  const getFieldError = (field: FunctionProblem['field']) =>
    problem?.field === field ? problem.message : undefined;
  return (
    <>
      <EditorHeader
        databaseId={databaseId}
        title={savedFunction?.name ?? t('queries.functions.newFunction')}
        isMonospace={savedFunction !== null}
        canSave={draft.isDirty}
        isSaving={save.isPending}
        onSave={() => save.mutate()}
        onDiscard={draft.isDirty ? draft.discardEdits : undefined}
        onDelete={
          savedFunction ? () => deletion.mutate(savedFunction) : undefined
        }
      />
      <View style={[styles.signature, { borderColor: colors.border }]}>
        <View style={styles.fill}>
          <TextField
            label={t('common.name')}
            placeholder={t('queries.functions.namePlaceholder')}
            value={draft.value.name}
            onChangeText={name => editDraft({ name })}
            error={getFieldError('name')}
            disabled={!canEdit}
            isMonospace
          />
        </View>
        <View style={styles.fill}>
          <TextField
            label={t('queries.functions.parameters')}
            placeholder={
              savedFunction
                ? undefined
                : t('queries.functions.parametersPlaceholder')
            }
            value={draft.value.parameterList}
            onChangeText={parameterList => editDraft({ parameterList })}
            error={getFieldError('params')}
            disabled={!canEdit}
            isMonospace
          />
        </View>
      </View>
      <CodeEditor
        ref={editorRef}
        language="javascript"
        accessibilityLabel={t('queries.functions.body')}
        placeholder={t('queries.functions.bodyPlaceholder')}
        value={draft.value.body}
        onChange={body => editDraft({ body })}
        errorLine={problem?.line}
        readOnly={!canEdit}
      />
      {problem?.field === 'body' && (
        <View style={styles.problem}>
          <Notice
            tone="danger"
            title={
              problem.line
                ? t('queries.failure.line', { line: problem.line })
                : undefined
            }
            message={problem.message}
          />
        </View>
      )}
      <ActionBar>
        <Button
          icon="play"
          label={t('queries.functions.test')}
          onPress={() => openTest.mutate()}
          style={styles.fill}
        />
      </ActionBar>
      {test && (
        <FunctionTestSheet
          engine={engine}
          definition={test.definition}
          savedName={savedFunction?.name}
          isVisible={test.isVisible}
          onClose={() => setTest({ ...test, isVisible: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  signature: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
  },
  fill: { flex: 1 },
  problem: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
