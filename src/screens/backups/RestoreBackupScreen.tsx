import { useEffect, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  createDatabaseFromBackup,
  MAX_BACKUP_BYTES,
} from '../../api/backupsApi';
import { hasErrorCode } from '../../api/ApiError';
import { databasesResource } from '../../api/databasesApi';
import { DatabaseLimitNotice } from '../../components/databases/DatabaseLimitNotice';
import {
  Field,
  FormField,
  FormScreen,
  Notice,
  PickerButton,
  ProgressBar,
} from '../../components/ui';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMutation } from '../../hooks/useMutation';
import { useToast } from '../../hooks/useToast';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import type { ScreenProps } from '../../navigation/types';
import type { LocalFile } from '../../services/DeviceServices';
import { applyFieldErrors } from '../../utils/applyFieldErrors';
import { isValidDatabaseName } from '../../utils/databaseName';

interface RestoreFormValues {
  file: LocalFile;
  name: string;
}

export function RestoreBackupScreen({
  navigation,
  route,
}: ScreenProps<'RestoreBackup'>) {
  const { t } = useTranslation();
  const { files, pickers } = useDeviceServices();
  const { showError } = useToast();
  const isOffline = useIsOffline();
  const [uploadProgress, setUploadProgress] = useState(0);
  const form = useForm<RestoreFormValues>({
    defaultValues: { name: route.params?.initialName ?? '' },
  });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'file',
    rules: {
      required: t('backups.restore.fileRequired'),
      validate: ({ sizeBytes }) =>
        sizeBytes <= MAX_BACKUP_BYTES || t('backups.restore.tooLarge'),
    },
  });
  const [pickedFile, setPickedFile] = useState<LocalFile>();

  useEffect(() => {
    return () => {
      if (pickedFile) {
        files.deleteFile(pickedFile);
      }
    };
  }, [files, pickedFile]);

  async function pickFile(): Promise<void> {
    const [file] = await pickers.pickDocuments();
    if (file) {
      setPickedFile(file);
      field.onChange(file);
    }
  }

  function showFieldError(error: unknown): boolean {
    if (hasErrorCode(error, 'invalid_backup')) {
      form.setError('file', { message: getErrorMessage(error, t) });
      return true;
    }
    return applyFieldErrors(error, form);
  }

  const restoration = useMutation(
    (api, { file, name }: RestoreFormValues) => {
      setUploadProgress(0);
      return createDatabaseFromBackup(
        api,
        { part: files.createUploadPart(file), name: name.trim() },
        { onUploadProgress: setUploadProgress },
      );
    },
    {
      successMessage: t('backups.restore.done'),
      onError: showFieldError,
      onSuccess(database, resources) {
        resources.upsertItem(databasesResource, database);
        // A long upload can end after the user has left this screen.
        if (navigation.isFocused()) {
          navigation.popToTop();
        }
      },
    },
  );

  return (
    <FormScreen
      action={{
        label: t('backups.restore.submit'),
        disabled: isOffline,
        isLoading: restoration.isPending,
        onPress: form.handleSubmit(values => restoration.mutate(values)),
      }}
    >
      {!restoration.isPending && <DatabaseLimitNotice />}
      <Field
        label={t('backups.restore.file')}
        error={fieldState.error?.message}
      >
        <PickerButton
          label={t('backups.restore.file')}
          icon="folder-zip-outline"
          valueText={pickedFile?.name}
          placeholder={t('backups.restore.chooseFile')}
          isInvalid={fieldState.invalid}
          disabled={restoration.isPending}
          onPress={() => pickFile().catch(showError)}
        />
      </Field>
      <FormField
        control={form.control}
        name="name"
        rules={{
          validate: name =>
            !name ||
            isValidDatabaseName(name) ||
            t('databases.create.invalidName'),
        }}
        label={t('common.name')}
        annotation={t('common.optional')}
        hint={t('backups.restore.nameHint')}
      />
      <Notice message={t('backups.restore.note')} />
      {restoration.isPending && (
        <ProgressBar
          label={t('backups.restore.uploading')}
          progress={uploadProgress}
        />
      )}
    </FormScreen>
  );
}
