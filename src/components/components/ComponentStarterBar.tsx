import { useTranslation } from 'react-i18next';
import type { ResultColumn } from '../../../engine/protocol/statements';
import type { ApiClient } from '../../api/apiClient';
import type { Component } from '../../api/componentsApi';
import {
  createQuery,
  getQueriesResource,
  type SavedQuery,
} from '../../api/queriesApi';
import { getTablesResource, type Table } from '../../api/tablesApi';
import { useSessionServices } from '../../context/SessionContext';
import type { BoundQuery } from '../../hooks/useBoundQuery';
import { useDialogs } from '../../hooks/useDialogs';
import { useMutation } from '../../hooks/useMutation';
import { usePermissions } from '../../hooks/usePermissions';
import { useResource } from '../../hooks/useResource';
import { findUnusedQueryName } from '../../usecases/queries/queryName';
import { buildSelectAllSql } from '../queries/buildSelectAllSql';
import { buildRowListCss, buildRowListHtml } from './rowListTemplate';
import { StarterBar } from './StarterBar';
import type { ComponentFields } from './useComponentEditor';

interface ComponentStarterBarProps {
  component: Component;
  boundQuery: BoundQuery;
  onApply: (fields: Partial<ComponentFields>) => void;
  onOpenForm: () => void;
}

/** Starts an empty component as a public form, or as a list of its query's or a table's rows. */
export function ComponentStarterBar({
  component,
  boundQuery,
  onApply,
  onOpenForm,
}: ComponentStarterBarProps) {
  const { databaseId } = component;
  const { t } = useTranslation();
  const { resources } = useSessionServices();
  const { showActions } = useDialogs();
  const { canWrite } = usePermissions(databaseId);
  const { data: tables = [] } = useResource(getTablesResource(databaseId));
  const queriesResource = getQueriesResource(databaseId);

  function applyList(query: SavedQuery, columns: ResultColumn[]): void {
    onApply({
      queryId: query.id,
      html: buildRowListHtml(columns),
      css: buildRowListCss(component.css),
    });
  }

  async function listTable(api: ApiClient, table: Table): Promise<void> {
    const sql = buildSelectAllSql(table.name);
    const { data: queries } = await resources.loadData(queriesResource);
    const baseName = t('components.starter.queryName', {
      tableName: table.name,
    });
    const name = findUnusedQueryName(baseName, queries);
    const query =
      queries.find(savedQuery => savedQuery.sql === sql) ??
      (await createQuery(api, { databaseId, name, sql }));
    resources.upsertItem(queriesResource, query);
    applyList(query, table.columns);
  }

  const listing = useMutation(listTable);

  function startList(): void {
    const { query, analysis } = boundQuery;
    if (query && analysis?.kind === 'select') {
      applyList(query, analysis.resultColumns);
      return;
    }
    showActions({
      title: t('components.starter.chooseTable'),
      actions: tables.map(table => ({
        label: table.name,
        description: t('common.rowCount', { count: table.rowCount }),
        icon: 'table',
        onPress: () => listing.mutate(table),
      })),
    });
  }

  if (!canWrite || tables.length === 0) {
    return null;
  }
  return (
    <StarterBar
      actions={[
        {
          label: t('components.starter.list'),
          icon: 'format-list-text',
          isLoading: listing.isPending,
          onPress: startList,
        },
        {
          label: t('components.starter.form'),
          icon: 'form-select',
          onPress: onOpenForm,
        },
      ]}
    />
  );
}
