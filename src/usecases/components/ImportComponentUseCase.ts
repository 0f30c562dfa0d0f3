import { createComponent, type Component } from '../../api/componentsApi';
import {
  createQuery,
  getQueriesResource,
  type SavedQuery,
} from '../../api/queriesApi';
import type { SessionServices } from '../../sync/createSessionServices';
import { findUnusedQueryName } from '../queries/queryName';
import type { ComponentPackage } from './ComponentPackage';

type Services = Pick<SessionServices, 'api' | 'resources'>;

/** Reuses a saved query with the same text, so that a repeated import adds no second copy. */
async function findOrCreateQuery(
  { api, resources }: Services,
  databaseId: string,
  { name, sql }: ComponentPackage,
): Promise<SavedQuery> {
  const queriesResource = getQueriesResource(databaseId);
  const queries = await resources.fetchData(queriesResource);
  const query =
    queries.find(savedQuery => savedQuery.sql.trim() === sql.trim()) ??
    (await createQuery(api, {
      databaseId,
      name: findUnusedQueryName(name, queries),
      sql,
    }));
  resources.upsertItem(queriesResource, query);
  return query;
}

/** Adds the package as a draft component. Its SQL, if any, becomes the bound query and is not run. */
export async function importComponent(
  services: Services,
  databaseId: string,
  componentPackage: ComponentPackage,
): Promise<Component> {
  const { sql, ...fields } = componentPackage;
  const query = sql.trim()
    ? await findOrCreateQuery(services, databaseId, componentPackage)
    : undefined;
  return createComponent(services.api, {
    ...fields,
    databaseId,
    queryId: query?.id,
    source: 'imported',
  });
}
