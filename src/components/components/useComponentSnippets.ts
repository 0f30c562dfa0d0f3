import { useTranslation } from 'react-i18next';
import { getComponentsResource } from '../../api/componentsApi';
import { useResource } from '../../hooks/useResource';
import type { SnippetGroup } from './InsertButton';

/** Returns the include tags of the database's components, except `excludedId`. */
export function useComponentSnippets(
  databaseId: string,
  excludedId?: string,
): SnippetGroup {
  const { t } = useTranslation();
  const { data: components = [] } = useResource(
    getComponentsResource(databaseId),
  );
  return {
    title: t('components.insert.components'),
    snippets: components
      .filter(({ id }) => id !== excludedId)
      .map(({ name }) => ({ label: name, text: `{{> ${name}}}\n` })),
  };
}
