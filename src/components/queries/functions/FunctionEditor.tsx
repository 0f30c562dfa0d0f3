import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FunctionDefinition } from '../../../../engine/protocol/schema';
import { useTheme } from '../../../context/ThemeContext';
import { useKeyboardVisibility } from '../../../hooks/useKeyboardVisibility';
import { useMutation } from '../../../hooks/useMutation';
import { usePermissions } from '../../../hooks/usePermissions';
import { spacing } from '../../../theme/Theme';
import { CodeEditor } from '../../editor/CodeEditor';
import { ActionBar, Button, Notice, Skeleton, TextField } from '../../ui';
import { EditorHeader } from '../../editor/EditorHeader';
import { FunctionTestSheet } from './FunctionTestSheet';
import {
  useFunctionEditor,
  type FunctionEditorProps,
} from './useFunctionEditor';

export function FunctionEditor(props: FunctionEditorProps) {
  const { databaseId, savedFunction } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { canEdit } = usePermissions(databaseId);
  const isKeyboardVisible = useKeyboardVisibility();
  const {
    engine,
    editorRef,
    draft,
    problem,
    editFields,
    readValidDefinition,
    save,
    deletion,
  } = useFunctionEditor(props);
  const [isBodyFocused, setIsBodyFocused] = useState(false);
  const [test, setTest] = useState<{
    definition: FunctionDefinition;
    isVisible: boolean;
  }>();

  const openTest = useMutation(async () => {
    const definition = await readValidDefinition();
    editorRef.current?.blur();
    if (definition) {
      setTest({ definition, isVisible: true });
    }
  });

  if (draft.isLoading) {
    return <Skeleton />;
  }

  const getFieldError = (field: keyof FunctionDefinition) =>
    problem?.field === field ? problem.message : undefined;
  return (
    <>
      <EditorHeader
        databaseId={databaseId}
        title={savedFunction?.name ?? t('queries.functions.newFunction')}
        isMonospace={savedFunction !== null}
        canSave={draft.hasChanges}
        isSaving={save.isPending}
        onSave={() => save.mutate()}
        onDelete={
          savedFunction ? () => deletion.mutate(savedFunction) : undefined
        }
      />
      <View
        style={[
          styles.signature,
          { borderColor: colors.border },
          isBodyFocused && isKeyboardVisible && styles.hidden,
        ]}
      >
        <View style={styles.fill}>
          <TextField
            label={t('common.name')}
            placeholder={t('queries.functions.namePlaceholder')}
            value={draft.values.name}
            onChangeText={name => editFields({ name })}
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
            value={draft.values.parameterList}
            onChangeText={parameterList => editFields({ parameterList })}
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
        value={draft.values.body}
        onChange={body => editFields({ body })}
        errorLine={problem?.line}
        onFocusChange={setIsBodyFocused}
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
  hidden: { display: 'none' },
  problem: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
