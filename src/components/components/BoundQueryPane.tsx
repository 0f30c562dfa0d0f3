import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Component } from '../../api/componentsApi';
import { getQueriesResource } from '../../api/queriesApi';
import { getTablesResource } from '../../api/tablesApi';
import type { BoundQuery } from '../../hooks/useBoundQuery';
import { usePermissions } from '../../hooks/usePermissions';
import { useResource } from '../../hooks/useResource';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import type { RootNavigation } from '../../navigation/types';
import { summarizeCode } from '../queries/summarizeCode';
import {
  Card,
  FormScreen,
  ListRow,
  Notice,
  ResourceView,
  Section,
  SelectField,
  Text,
} from '../ui';
import { useQueryCreation } from './useQueryCreation';

interface BoundQueryPaneProps {
  component: Component;
  boundQuery: BoundQuery;
  onQueryChange: (queryId: string | null) => void;
  onOpenForm: () => void;
}

/** Shows the data that a component reads and the table that its form writes. */
export function BoundQueryPane({
  component,
  boundQuery: { query, analysis, error },
  onQueryChange,
  onOpenForm,
}: BoundQueryPaneProps) {
  const { databaseId, form } = component;
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { canEdit, canWrite } = usePermissions(databaseId);
  const queries = useResource(getQueriesResource(databaseId));
  const tables = useResource(getTablesResource(databaseId));
  const openNewQuery = useQueryCreation(databaseId, onQueryChange);
  const formTable = tables.data?.find(({ id }) => id === form?.tableId);
  const liveError = component.renderErrors.find(
    ({ source, componentId }) =>
      source === 'query' && componentId === component.id,
  );
  const isSelect = analysis?.kind === 'select';

  return (
    <ResourceView resource={queries}>
      {savedQueries => (
        <FormScreen>
          <SelectField
            label={t('components.query.label')}
            hint={t(
              savedQueries.length > 0
                ? 'components.query.hint'
                : 'components.query.noQueries',
            )}
            placeholder={t('components.query.none')}
            options={savedQueries.map(({ id, name }) => ({
              value: id,
              label: name,
            }))}
            value={component.queryId}
            onChange={onQueryChange}
            onClear={() => onQueryChange(null)}
            disabled={!canEdit || savedQueries.length === 0}
          />
          {error !== undefined && (
            <Notice tone="danger" message={getErrorMessage(error, t)} />
          )}
          {liveError && (
            <Notice
              tone="danger"
              title={t('components.liveErrors')}
              message={liveError.message}
            />
          )}
          {analysis && !isSelect && (
            <Notice tone="danger" message={t('components.query.notSelect')} />
          )}
          {(query || canEdit) && (
            <Card>
              {query && (
                <ListRow
                  icon="database-search-outline"
                  title={t('components.query.open')}
                  subtitle={summarizeCode(query.sql)}
                  isSubtitleMonospace
                  onPress={() =>
                    navigation.navigate('QueryEditor', {
                      databaseId,
                      queryId: query.id,
                    })
                  }
                />
              )}
              {canEdit && (
                <ListRow
                  icon="plus"
                  title={t('components.query.create')}
                  disabled={!canWrite}
                  onPress={openNewQuery}
                />
              )}
            </Card>
          )}
          {isSelect && (
            <Section title={t('components.query.tags')} isPadded>
              <Text variant="code" selectable>
                {analysis.resultColumns
                  .map(({ name }) => `{{${name}}}`)
                  .join(' ')}
              </Text>
            </Section>
          )}
          <Card>
            <ListRow
              icon="form-select"
              title={t('components.form.title')}
              subtitle={
                formTable
                  ? t('components.form.summary', { name: formTable.name })
                  : t('components.form.none')
              }
              onPress={canEdit ? onOpenForm : undefined}
            />
          </Card>
        </FormScreen>
      )}
    </ResourceView>
  );
}
