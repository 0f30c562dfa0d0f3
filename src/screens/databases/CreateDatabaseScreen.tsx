import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  createDatabaseFromTemplate,
  type StarterTemplate,
} from '../../api/backupsApi';
import { createDatabase, databasesResource } from '../../api/databasesApi';
import { TemplateField } from '../../components/backups/TemplateField';
import { DatabaseLimitNotice } from '../../components/databases/DatabaseLimitNotice';
import {
  Card,
  FormField,
  FormScreen,
  ListRow,
  Notice,
} from '../../components/ui';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMutation } from '../../hooks/useMutation';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { ScreenProps } from '../../navigation/types';
import { applyFieldErrors } from '../../utils/applyFieldErrors';
import { isValidDatabaseName } from '../../utils/databaseName';

const INITIAL_TABS = {
  cafe: 'Sites',
  catalogue: 'Components',
  tutorial: 'Queries',
} as const;

interface DatabaseFormValues {
  name: string;
  description: string;
}

export function CreateDatabaseScreen({
  navigation,
}: ScreenProps<'CreateDatabase'>) {
  const { t } = useTranslation();
  const { device } = useDeviceServices();
  const isOffline = useIsOffline();
  const isFocused = useIsFocused();
  const form = useForm<DatabaseFormValues>({
    defaultValues: { name: '', description: '' },
  });
  const [template, setTemplate] = useState<StarterTemplate | null>(null);
  // RestoreBackupScreen pops this screen after a success, which needs no confirmation.
  const { allowRemoval } = useUnsavedChangesGuard(
    form.formState.isDirty && isFocused,
  );

  const creation = useMutation(
    (api, values: DatabaseFormValues) => {
      const body = {
        ...values,
        timeZone: device.getTimeZone(),
        locale: device.getLocale(),
      };
      return template
        ? createDatabaseFromTemplate(api, { ...body, template })
        : createDatabase(api, body);
    },
    {
      invalidates: [databasesResource.key],
      onError: error => applyFieldErrors(error, form),
      onSuccess: (database, resources) => {
        resources.upsertItem(databasesResource, database);
        if (navigation.isFocused()) {
          allowRemoval();
          navigation.replace('DatabaseHome', {
            databaseId: database.id,
            initialTab: template ? INITIAL_TABS[template] : undefined,
          });
        }
      },
    },
  );

  return (
    <FormScreen
      action={{
        label: t('databases.create.submit'),
        disabled: isOffline,
        isLoading: creation.isPending,
        onPress: form.handleSubmit(values => creation.mutate(values)),
      }}
    >
      {!creation.isPending && <DatabaseLimitNotice />}
      <FormField
        control={form.control}
        name="name"
        rules={{
          validate: name =>
            isValidDatabaseName(name) || t('databases.create.invalidName'),
        }}
        label={t('common.name')}
        placeholder={t('databases.create.namePlaceholder')}
        hint={t('databases.create.nameHint')}
        autoFocus
        enterKeyHint="done"
      />
      <TemplateField template={template} onChange={setTemplate} />
      <FormField
        control={form.control}
        name="description"
        label={t('databases.create.description')}
        annotation={t('common.optional')}
        placeholder={t('databases.create.descriptionPlaceholder')}
        multiline
      />
      <Card>
        <ListRow
          icon="backup-restore"
          title={t('backups.restore.title')}
          onPress={() =>
            navigation.navigate('RestoreBackup', {
              initialName: form.getValues('name'),
            })
          }
        />
      </Card>
      <Notice
        tone="primary"
        title={t('databases.create.planTitle')}
        message={t('databases.create.planLimits')}
      />
    </FormScreen>
  );
}
