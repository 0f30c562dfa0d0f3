import type { Site } from '../../api/sitesApi';
import type { RootNavigation } from '../../navigation/types';
import type { Problem } from '../preview/ProblemRow';

/** Opens the editor that holds the source of `problem`, at its line. */
export function openSiteProblem(
  navigation: Pick<RootNavigation, 'push'>,
  site: Site,
  problem: Problem,
): void {
  const { id: siteId, databaseId } = site;
  const { componentId, source, line } = problem;
  if (componentId) {
    navigation.push('ComponentEditor', {
      databaseId,
      componentId,
      position: { source, line },
    });
  } else if (source === 'css' || source === 'headHtml') {
    navigation.push('SiteCode', { databaseId, siteId, source, line });
  } else {
    const page = site.pages.find(({ path }) => path === problem.pagePath);
    navigation.push('PageEditor', {
      databaseId,
      siteId,
      pageId: page?.id,
      line,
    });
  }
}
