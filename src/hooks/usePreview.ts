import { useEffect, useState } from 'react';
import type {
  ComponentSource,
  RenderTarget,
} from '../../engine/protocol/rendering';
import { getComponentsResource, type Component } from '../api/componentsApi';
import { getFunctionsResource } from '../api/functionsApi';
import { getQueriesResource, type SavedQuery } from '../api/queriesApi';
import { getTablesResource } from '../api/tablesApi';
import {
  renderPreview,
  type Preview,
  type PreviewRequest,
} from '../usecases/components/RenderPreviewUseCase';
import { useDatabaseEngine } from './useDatabaseEngine';
import { useFiles } from './useFiles';
import { useIsOffline } from './useIsOffline';
import { useResource, type ResourceState } from './useResource';

function createComponentSource(
  component: Component,
  queries: SavedQuery[],
): ComponentSource {
  const { id, name, html, css, js, queryId, form } = component;
  const sql = queries.find(query => query.id === queryId)?.sql;
  return { id, name, html, css, js, sql, hasForm: form !== null };
}

/** Renders `target`, and again when its sources or rows change. `editedComponent` replaces its saved version. */
export function usePreview(
  databaseId: string,
  target: RenderTarget,
  editedComponent?: Component,
): ResourceState<Preview> {
  const engine = useDatabaseEngine(databaseId);
  const components = useResource(getComponentsResource(databaseId));
  const queries = useResource(getQueriesResource(databaseId));
  const files = useFiles(databaseId);
  // The table list carries each table's data revision, so it changes with every write.
  const tables = useResource(getTablesResource(databaseId)).data;
  const functions = useResource(getFunctionsResource(databaseId)).data;
  const isOffline = useIsOffline();
  const [refreshCount, setRefreshCount] = useState(0);
  const [outcome, setOutcome] = useState<{ data?: Preview; error?: unknown }>(
    {},
  );

  function createRequest(): PreviewRequest | null {
    const savedQueries = queries.data;
    if (!components.data || !savedQueries || !files.data) {
      return null;
    }
    return {
      target,
      components: components.data
        .map(component =>
          component.id === editedComponent?.id ? editedComponent : component,
        )
        .map(component => createComponentSource(component, savedQueries)),
      fileUrls: Object.fromEntries(
        files.data.map(file => [file.path, file.url]),
      ),
    };
  }

  // Compared as JSON, so that callers need not memoize their arguments.
  const requestJson = JSON.stringify(createRequest());
  useEffect(() => {
    const request: PreviewRequest | null = JSON.parse(requestJson);
    if (!request) {
      return;
    }
    const controller = new AbortController();
    renderPreview(engine, request, controller.signal)
      .then(
        data => ({ data }),
        error => ({ error }),
      )
      .then(result => {
        if (!controller.signal.aborted) {
          setOutcome(result);
        }
      });
    return () => controller.abort();
  }, [engine, requestJson, tables, functions, isOffline, refreshCount]);

  const failedLists = [components, queries, files].filter(
    list => !list.data && list.error,
  );
  return {
    data: outcome.data,
    error: outcome.error ?? failedLists[0]?.error,
    isRefreshing: failedLists.some(list => list.isRefreshing),
    async refresh() {
      setOutcome({});
      setRefreshCount(count => count + 1);
      await Promise.all(failedLists.map(list => list.refresh()));
    },
  };
}
