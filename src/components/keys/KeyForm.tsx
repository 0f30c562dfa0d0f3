import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  createKey,
  getKeysResource,
  type ApiKey,
  type CreatedApiKey,
} from '../../api/keysApi';
import type { Table } from '../../api/tablesApi';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMutation } from '../../hooks/useMutation';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { applyFieldErrors } from '../../utils/applyFieldErrors';
import { Card, Field, FormField, FormScreen, OptionRow } from '../ui';
import { KeyTablesField } from './KeyTablesField';

const SCOPES = ['read', 'readwrite'] as const;

type KeyFormValues = Required<Pick<ApiKey, 'label' | 'scope' | 'tableIds'>>;

interface KeyFormProps {
  databaseId: string;
  tables: Table[];
  onCreated: (apiKey: CreatedApiKey) => void;
}

export function KeyForm({ databaseId, tables, onCreated }: KeyFormProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const form = useForm<KeyFormValues>({
    defaultValues: { label: '', scope: 'read', tableIds: [] },
  });
  const { control } = form;
  const scope = useController({ control, name: 'scope' });
  const tableIds = useController({
    control,
    name: 'tableIds',
    rules: { validate: ids => ids?.length !== 0 || t('keys.tablesRequired') },
  });
  useUnsavedChangesGuard(Boolean(form.formState.dirtyFields.label));

  const creation = useMutation(
    (api, { label, ...values }: KeyFormValues) =>
      createKey(api, {
        databaseId,
        label: label.trim() || undefined,
        ...values,
      }),
    {
      // The response holds the secret, so the persisted list is fetched again instead of updated.
      invalidates: [getKeysResource(databaseId).key],
      onError: error => applyFieldErrors(error, form),
      onSuccess: apiKey => onCreated(apiKey),
    },
  );

  return (
    <FormScreen
      action={{
        label: t('keys.create'),
        disabled: isOffline,
        isLoading: creation.isPending,
        onPress: form.handleSubmit(
          values => creation.mutate(values),
          // The keyboard would cover the error of the tables field.
          () => Keyboard.dismiss(),
        ),
      }}
    >
      <FormField
        control={control}
        name="label"
        label={t('keys.label')}
        annotation={t('common.optional')}
        hint={t('keys.labelHint')}
      />
      <Field label={t('keys.access')}>
        <Card>
          {SCOPES.map(value => (
            <OptionRow
              key={value}
              label={t(`keys.scopes.${value}`)}
              description={t(`keys.scopeDescriptions.${value}`)}
              isSelected={value === scope.field.value}
              onPress={() => scope.field.onChange(value)}
            />
          ))}
        </Card>
      </Field>
      <KeyTablesField
        tables={tables}
        tableIds={tableIds.field.value}
        error={tableIds.fieldState.error?.message}
        onChange={tableIds.field.onChange}
      />
    </FormScreen>
  );
}
