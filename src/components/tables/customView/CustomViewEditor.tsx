import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../../api/ApiError';
import {
  getTablesResource,
  updateTable,
  type Table,
} from '../../../api/tablesApi';
import { useSessionServices } from '../../../context/SessionContext';
import { useDraftEdits } from '../../../hooks/useDraftEdits';
import { useMutation } from '../../../hooks/useMutation';
import { usePermissions } from '../../../hooks/usePermissions';
import {
  buildRowListCss,
  buildRowListHtml,
} from '../../components/rowListTemplate';
import { StarterBar } from '../../components/StarterBar';
import { SaveButton } from '../../editor/SaveButton';
import { TabbedEditor } from '../../editor/TabbedEditor';
import { useEditorTabs } from '../../editor/useEditorTabs';
import { ScreenHeader, Skeleton } from '../../ui';
import { CustomViewPreview } from './CustomViewPreview';
import {
  CUSTOM_VIEW_SOURCES,
  customViewSchema,
  type CustomViewField,
} from './customViewSources';

const editsSchema = customViewSchema.partial();

interface CustomViewEditorProps {
  table: Table;
  initialField: CustomViewField;
}

export function CustomViewEditor({
  table,
  initialField,
}: CustomViewEditorProps) {
  const { id, databaseId, version, customHtml, customCss, customJs } = table;
  const { t } = useTranslation();
  const { resources } = useSessionServices();
  const { canEdit } = usePermissions(databaseId);
  const tabs = useEditorTabs<CustomViewField, 'preview'>({
    source: initialField,
    line: null,
  });
  const draft = useDraftEdits(
    databaseId,
    `customView/${id}`,
    { customHtml, customCss, customJs },
    editsSchema,
  );
  const tablesResource = getTablesResource(databaseId);

  const save = useMutation(
    async api => {
      const changes = draft.getChanges(await tabs.getSources());
      resources.upsertItem(
        tablesResource,
        await updateTable(api, id, { version, ...changes }),
      );
      draft.markSaved(changes);
    },
    {
      successMessage: t('common.saved'),
      onError: error => {
        if (hasErrorCode(error, 'stale_version')) {
          resources.invalidate(tablesResource.key);
        }
        return false;
      },
    },
  );

  function insertStarter(): void {
    draft.setFields({
      customHtml: buildRowListHtml(table.columns),
      customCss: buildRowListCss(draft.values.customCss),
    });
  }

  if (draft.isLoading) {
    return <Skeleton />;
  }
  return (
    <>
      <ScreenHeader>
        <SaveButton
          databaseId={databaseId}
          hasChanges={draft.hasChanges}
          save={save}
        />
      </ScreenHeader>
      <TabbedEditor
        tabs={tabs}
        sources={CUSTOM_VIEW_SOURCES.map(({ field, language }) => ({
          name: field,
          label: t(`tables.customView.${field}`),
          language,
        }))}
        panes={[
          {
            name: 'preview',
            label: t('editor.preview.title'),
            content: <CustomViewPreview table={table} {...draft.values} />,
          },
        ]}
        values={draft.values}
        onChange={(field, source) => draft.setFields({ [field]: source })}
        readOnly={!canEdit}
        header={
          canEdit &&
          tabs.activeTab === 'customHtml' &&
          !draft.values.customHtml && (
            <StarterBar
              actions={[
                {
                  label: t('components.starter.list'),
                  icon: 'format-list-text',
                  onPress: insertStarter,
                },
              ]}
            />
          )
        }
      />
    </>
  );
}
