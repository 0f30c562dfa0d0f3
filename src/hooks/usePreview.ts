import { useEffect, useState } from 'react';
import type {
  ComponentSource,
  RenderTarget,
} from '../../engine/protocol/rendering';
import { isConnectionError } from '../api/ApiError';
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

/** Loads the lists that a preview needs. A screen that leads to a preview calls it, so that they are cached offline. */
export function usePreviewSources(databaseId: string) {
  return {
    components: useResource(getComponentsResource(databaseId)),
    queries: useResource(getQueriesResource(databaseId)),
    // The table list carries each table's data revision, so it changes with every write.
    tables: useResource(getTablesResource(databaseId)),
    functions: useResource(getFunctionsResource(databaseId)),
  };
}

/** Renders `target`, and again when its sources or rows change. `editedComponent` replaces its saved version. */
export function usePreview(
  databaseId: string,
  target: RenderTarget,
  editedComponent?: Component,
): ResourceState<Preview> {
  const engine = useDatabaseEngine(databaseId);
  const { components, queries, tables, functions } =
    usePreviewSources(databaseId);
  const files = useFiles(databaseId);
  // Without a connection no file can load, so their URLs are not needed.
  const requiredLists = isConnectionError(files.error)
    ? [components, queries]
    : [components, queries, files];
  const isOffline = useIsOffline();
  const [refreshCount, setRefreshCount] = useState(0);
  const [outcome, setOutcome] = useState<{ data?: Preview; error?: unknown }>(
    {},
  );

  function createRequest(): PreviewRequest | null {
    if (requiredLists.some(list => !list.data)) {
      return null;
    }
    const { data: savedComponents = [] } = components;
    const { data: savedQueries = [] } = queries;
    const currentComponents = editedComponent
      ? [
          ...savedComponents.filter(({ id }) => id !== editedComponent.id),
          editedComponent,
        ]
      : savedComponents;
    return {
      target,
      components: currentComponents.map(component =>
        createComponentSource(component, savedQueries),
      ),
      fileUrls: files.data
        ? Object.fromEntries(files.data.map(file => [file.path, file.url]))
        : null,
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
  }, [
    engine,
    requestJson,
    tables.data,
    functions.data,
    isOffline,
    refreshCount,
  ]);

  const failedLists = requiredLists.filter(list => !list.data && list.error);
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
