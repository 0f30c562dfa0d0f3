import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ApiError, hasErrorCode } from '../../../api/ApiError';
import {
  createCustomType,
  getCustomTypesResource,
  updateCustomType,
  type CustomType,
} from '../../../api/customTypesApi';
import { useSessionServices } from '../../../context/SessionContext';
import { useDraftEdits } from '../../../hooks/useDraftEdits';
import { useMutation } from '../../../hooks/useMutation';
import { useToast } from '../../../hooks/useToast';
import { invalidateRows } from '../../../sync/invalidateRows';
import { useEditorTabs } from '../../editor/useEditorTabs';
import { COLUMN_TYPES } from '../columnTypes';

const fieldsSchema = z.object({
  name: z.string(),
  baseType: z.enum(COLUMN_TYPES),
  validator: z.string(),
  inputHtml: z.string(),
});
const editsSchema = fieldsSchema.partial();

/** The `details` of a `migration_failed` error, which OpenAPI does not describe. */
const migrationFailureSchema = z.object({
  tableId: z.string(),
  tableName: z.string(),
  failingRowCount: z.number(),
  failingRows: z.array(
    z.object({
      rowId: z.string(),
      rowNumber: z.number(),
      rowLabel: z.string(),
      columnName: z.string(),
      value: z.string(),
      message: z.string(),
    }),
  ),
});

export type CustomTypeFields = z.infer<typeof fieldsSchema>;
type MigrationFailure = z.infer<typeof migrationFailureSchema>;
type FieldErrors = Partial<Record<keyof CustomTypeFields, string>>;

const EMPTY_FIELDS: CustomTypeFields = {
  name: '',
  baseType: 'varchar',
  validator: '',
  inputHtml: '',
};

/** The state of the datatype editor, and its Save. */
export function useCustomTypeForm(
  databaseId: string,
  savedType: CustomType | null,
  onSaved: (customType: CustomType) => void,
) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { resources } = useSessionServices();
  const tabs = useEditorTabs<'validator' | 'inputHtml', never>({
    source: 'validator',
    line: null,
  });
  const draft = useDraftEdits<CustomTypeFields>(
    databaseId,
    `customType/${savedType?.id ?? 'new'}`,
    savedType ?? EMPTY_FIELDS,
    editsSchema,
  );
  const [errors, setErrors] = useState<FieldErrors>({});
  const [failure, setFailure] = useState<
    MigrationFailure & { isVisible: boolean }
  >();

  /** Returns true if there is an error to show. */
  function showErrors(newErrors: FieldErrors): boolean {
    setErrors(newErrors);
    if (newErrors.validator || newErrors.inputHtml) {
      tabs.selectTab(newErrors.validator ? 'validator' : 'inputHtml');
    }
    return Object.values(newErrors).some(Boolean);
  }

  function handleError(error: unknown): boolean {
    if (hasErrorCode(error, 'migration_failed')) {
      setFailure({
        ...migrationFailureSchema.parse(error.details),
        isVisible: true,
      });
      return true;
    }
    const fieldErrors = error instanceof ApiError ? error.getFieldErrors() : [];
    return showErrors(
      Object.fromEntries(
        fieldErrors.filter(([field]) => field in EMPTY_FIELDS),
      ),
    );
  }

  const save = useMutation(
    async api => {
      tabs.hideKeyboard();
      const changes = draft.getChanges(await tabs.getSources());
      const fields = { ...draft.values, ...changes };
      const hasErrors = showErrors({
        name: fields.name.trim() ? undefined : t('common.nameRequired'),
        validator: fields.validator.trim()
          ? undefined
          : t('tables.customTypes.validatorRequired'),
      });
      if (hasErrors) {
        return;
      }
      const customType = savedType
        ? await updateCustomType(api, savedType.id, changes)
        : await createCustomType(api, { databaseId, ...fields });
      resources.upsertItem(getCustomTypesResource(databaseId), customType);
      // A new base type converts the columns that use the datatype.
      invalidateRows(resources, databaseId);
      draft.markSaved(changes);
      showToast(t('common.saved'));
      onSaved(customType);
    },
    { onError: handleError },
  );

  return {
    draft,
    tabs,
    errors,
    failure,
    save,
    closeFailure: () => setFailure(failure && { ...failure, isVisible: false }),
    editFields(fields: Partial<CustomTypeFields>): void {
      draft.setFields(fields);
      setErrors({});
    },
  };
}
