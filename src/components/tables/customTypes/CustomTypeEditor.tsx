import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CustomType } from '../../../api/customTypesApi';
import { useTheme } from '../../../context/ThemeContext';
import { useKeyboardVisibility } from '../../../hooks/useKeyboardVisibility';
import { usePermissions } from '../../../hooks/usePermissions';
import { useVoiceOverAnnouncement } from '../../../hooks/useVoiceOverAnnouncement';
import { spacing } from '../../../theme/Theme';
import { EditorHeader } from '../../editor/EditorHeader';
import { TabbedEditor } from '../../editor/TabbedEditor';
import {
  ActionBar,
  Button,
  Field,
  Input,
  SelectField,
  Sheet,
  Skeleton,
  Text,
} from '../../ui';
import { getColumnTypeOptions } from '../columnTypes';
import { FailingRowList } from '../impact/FailingRowList';
import { CustomTypeTestSheet } from './CustomTypeTestSheet';
import { useCustomTypeDeletion } from './useCustomTypeDeletion';
import { useCustomTypeForm } from './useCustomTypeForm';

const SOURCES = [
  { name: 'validator', language: 'javascript' },
  { name: 'inputHtml', language: 'html' },
] as const;

interface CustomTypeEditorProps {
  databaseId: string;
  /** Null for a datatype that has not been saved yet. */
  savedType: CustomType | null;
  onSaved: (customType: CustomType) => void;
  onDeleted: () => void;
}

export function CustomTypeEditor({
  databaseId,
  savedType,
  onSaved,
  onDeleted,
}: CustomTypeEditorProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { canEdit, canWrite } = usePermissions(databaseId);
  const { draft, tabs, errors, failure, save, closeFailure, editFields } =
    useCustomTypeForm(databaseId, savedType, onSaved);
  const confirmDeletion = useCustomTypeDeletion(() => {
    draft.discardEdits();
    onDeleted();
  });
  const [isTesting, setIsTesting] = useState(false);
  const [isEditorFocused, setIsEditorFocused] = useState(false);
  const isTypingCode = useKeyboardVisibility() && isEditorFocused;
  const sourceError = errors[tabs.activeTab];
  useVoiceOverAnnouncement(errors.name);

  async function openTest(): Promise<void> {
    draft.setFields(await tabs.getSources());
    tabs.hideKeyboard();
    setIsTesting(true);
  }

  if (draft.isLoading) {
    return <Skeleton />;
  }
  return (
    <>
      <EditorHeader
        databaseId={databaseId}
        title={savedType?.name ?? t('tables.customTypes.newType')}
        isMonospace={savedType !== null}
        canSave={draft.hasChanges}
        isSaving={save.isPending}
        onSave={save.mutate}
        onDelete={savedType ? () => confirmDeletion(savedType) : undefined}
      />
      {!isTypingCode && (
        <View style={[styles.fields, { backgroundColor: colors.surface }]}>
          <View style={styles.fieldRow}>
            <View style={styles.fill}>
              <Field label={t('common.name')}>
                <Input
                  aria-label={t('common.name')}
                  placeholder={t('tables.customTypes.namePlaceholder')}
                  value={draft.values.name}
                  onChangeText={name => editFields({ name })}
                  isInvalid={Boolean(errors.name)}
                  disabled={!canEdit}
                  isMonospace
                />
              </Field>
            </View>
            <View style={styles.fill}>
              <SelectField
                label={t('tables.customTypes.baseType')}
                options={getColumnTypeOptions(t).map(option => ({
                  ...option,
                  icon: undefined,
                }))}
                value={draft.values.baseType}
                onChange={baseType => editFields({ baseType })}
                error={errors.baseType}
                disabled={!canEdit}
                isMonospace
              />
            </View>
          </View>
          {errors.name && (
            <Text
              role="alert"
              accessibilityLiveRegion="polite"
              variant="caption"
              color="danger"
            >
              {errors.name}
            </Text>
          )}
        </View>
      )}
      <TabbedEditor
        tabs={tabs}
        sources={SOURCES.map(({ name, language }) => ({
          name,
          language,
          label: t(`tables.customTypes.${name}`),
          placeholder: t(`tables.customTypes.${name}Placeholder`),
          onFocusChange: setIsEditorFocused,
        }))}
        panes={[]}
        values={draft.values}
        onChange={(name, source) => editFields({ [name]: source })}
        readOnly={!canEdit}
        header={
          <Text
            role={sourceError ? 'alert' : undefined}
            variant="caption"
            color={sourceError ? 'danger' : 'textMuted'}
            style={styles.hint}
          >
            {sourceError ?? t(`tables.customTypes.${tabs.activeTab}Hint`)}
          </Text>
        }
        footer={
          canEdit && (
            <ActionBar>
              <Button
                icon="play"
                label={t('tables.customTypes.test')}
                disabled={!canWrite || !draft.values.validator.trim()}
                onPress={openTest}
                style={styles.fill}
              />
            </ActionBar>
          )
        }
      />
      <CustomTypeTestSheet
        key={draft.values.baseType}
        databaseId={databaseId}
        fields={draft.values}
        isVisible={isTesting}
        onClose={() => setIsTesting(false)}
      />
      {failure && (
        <Sheet
          visible={failure.isVisible}
          title={t('tables.customTypes.failureTitle', {
            name: failure.tableName,
          })}
          onClose={closeFailure}
        >
          <FailingRowList
            {...failure}
            databaseId={databaseId}
            onOpenRow={closeFailure}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  fieldRow: { flexDirection: 'row', gap: spacing.md },
  fill: { flex: 1 },
  hint: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
