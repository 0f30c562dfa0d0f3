import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { getComponentsResource, type Component } from '../../api/componentsApi';
import { useSessionServices } from '../../context/SessionContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMutation } from '../../hooks/useMutation';
import { useResource } from '../../hooks/useResource';
import {
  InvalidPackageError,
  type PackageContents,
} from '../../usecases/components/ComponentPackage';
import { importComponent } from '../../usecases/components/ImportComponentUseCase';
import {
  Badge,
  Button,
  ListRow,
  Notice,
  Section,
  Sheet,
  TextField,
} from '../ui';
import { getComponentNameField } from './componentNamePrompt';
import type { PackagePicker } from './usePackagePicker';

interface ImportSheetProps {
  databaseId: string;
  picker: PackagePicker;
  onImported: (component: Component) => void;
}

/** Shows a picked package's name and files and asks before adding it, or says why it is invalid. */
export function ImportSheet({
  databaseId,
  picker,
  onImported,
}: ImportSheetProps) {
  const { t } = useTranslation();
  const { result, isSheetVisible, pickPackage, closeSheet } = picker;
  if (!result) {
    return null;
  }
  return (
    <Sheet
      visible={isSheetVisible}
      title={t('components.import.title')}
      onClose={closeSheet}
    >
      {result instanceof InvalidPackageError ? (
        <>
          <Notice
            tone="danger"
            title={t('components.import.invalid')}
            message={t(`components.import.reasons.${result.reason}`, {
              subject: result.subject,
            })}
          />
          <Button
            label={t('components.import.pickAnother')}
            variant="secondary"
            onPress={pickPackage}
          />
        </>
      ) : (
        <ImportConfirmation
          databaseId={databaseId}
          contents={result}
          onImported={component => {
            closeSheet();
            onImported(component);
          }}
        />
      )}
    </Sheet>
  );
}

interface ImportConfirmationProps {
  databaseId: string;
  contents: PackageContents;
  onImported: (component: Component) => void;
}

function ImportConfirmation({
  databaseId,
  contents,
  onImported,
}: ImportConfirmationProps) {
  const { t } = useTranslation();
  const services = useSessionServices();
  const isOffline = useIsOffline();
  const { data: components = [] } = useResource(
    getComponentsResource(databaseId),
  );
  const [name, setName] = useState(contents.component.name);
  const [nameError, setNameError] = useState<string>();
  const nameInputRef = useRef<TextInput>(null);
  const { validate, ...nameField } = getComponentNameField(t);

  const creation = useMutation(
    () =>
      importComponent(services, databaseId, {
        ...contents.component,
        name: name.trim(),
      }),
    {
      onSuccess: onImported,
    },
  );

  // Checked here, because the package's query is saved before the server sees the name.
  function submitPackage() {
    const isNameInUse = components.some(
      component => component.name.toLowerCase() === name.trim().toLowerCase(),
    );
    const error = isNameInUse
      ? t('components.import.nameInUse')
      : validate(name);
    setNameError(error);
    if (error) {
      // A long file list has scrolled the field out of view.
      nameInputRef.current?.focus();
    } else {
      creation.mutate();
    }
  }

  function changeName(newName: string) {
    setName(newName);
    setNameError(undefined);
  }

  return (
    <>
      <TextField
        {...nameField}
        ref={nameInputRef}
        value={name}
        error={nameError}
        onChangeText={changeName}
      />
      <Section
        title={t('components.import.files')}
        footer={t('components.import.trust')}
      >
        {contents.files.map(({ path, part }) => (
          <ListRow
            key={path}
            title={path}
            isMonospace
            trailing={
              <Badge
                tone={part ? 'primary' : 'neutral'}
                label={part?.toUpperCase() ?? t('components.import.skipped')}
              />
            }
          />
        ))}
      </Section>
      <Button
        label={t('components.import.confirm')}
        disabled={isOffline}
        isLoading={creation.isPending}
        onPress={submitPackage}
      />
    </>
  );
}
