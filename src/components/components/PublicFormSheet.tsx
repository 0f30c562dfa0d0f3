import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  generateForm,
  type Component,
  type FormDeclaration,
} from '../../api/componentsApi';
import { getTablesResource } from '../../api/tablesApi';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMutation } from '../../hooks/useMutation';
import { useResource } from '../../hooks/useResource';
import { Button, Card, ListRow, ResourceView, Sheet, SwitchRow } from '../ui';
import { applyGeneratedForm, hasFormElement } from './publicForm';
import { PublicFormFields } from './PublicFormFields';
import type { ComponentFields } from './useComponentEditor';

interface PublicFormSheetProps {
  visible: boolean;
  component: Component;
  onApply: (fields: Partial<ComponentFields>) => void;
  onClose: () => void;
}

/** Edits a component's form declaration, and writes the form's HTML from the chosen columns. */
export function PublicFormSheet({
  visible,
  component,
  onApply,
  onClose,
}: PublicFormSheetProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const tables = useResource(getTablesResource(component.databaseId));
  const [edits, setEdits] = useState<Partial<FormDeclaration>>({});
  const [replacesHtml, setReplacesHtml] = useState(false);
  const hasHtml = hasFormElement(component.html);
  const generatesHtml = !hasHtml || replacesHtml;
  const form: FormDeclaration = {
    tableId: '',
    columnIds: [],
    successMessage: t('components.form.defaultSuccessMessage'),
    notifyOwner: false,
    ...component.form,
    ...edits,
  };

  function applyAndClose(fields: Partial<ComponentFields>) {
    onApply(fields);
    setEdits({});
    setReplacesHtml(false);
    onClose();
  }

  const generation = useMutation(api => generateForm(api, form), {
    onSuccess: generatedForm =>
      applyAndClose({ form, ...applyGeneratedForm(component, generatedForm) }),
  });

  return (
    <Sheet
      visible={visible}
      title={t('components.form.title')}
      onClose={onClose}
      footer={
        <Button
          label={t(hasHtml ? 'components.form.update' : 'components.form.add')}
          disabled={form.columnIds.length === 0 || (generatesHtml && isOffline)}
          isLoading={generation.isPending}
          onPress={() =>
            generatesHtml ? generation.mutate() : applyAndClose({ form })
          }
        />
      }
    >
      <ResourceView resource={tables}>
        {tableList => (
          <PublicFormFields
            tables={tableList}
            form={form}
            onChange={changes => setEdits({ ...edits, ...changes })}
          />
        )}
      </ResourceView>
      {(hasHtml || component.form) && (
        <Card>
          {hasHtml && (
            <SwitchRow
              label={t('components.form.replaceHtml')}
              description={t('components.form.replaceHtmlHint')}
              value={replacesHtml}
              onChange={setReplacesHtml}
            />
          )}
          {component.form && (
            <ListRow
              title={t('components.form.remove')}
              subtitle={t('components.form.removeHint')}
              isDestructive
              onPress={() => applyAndClose({ form: null })}
            />
          )}
        </Card>
      )}
    </Sheet>
  );
}
