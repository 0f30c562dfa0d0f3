import type {
  ComponentSource,
  PageSource,
  RenderRequest,
  RenderResult,
} from '../../engine/protocol/rendering';
import type { ColumnType, JsonValue } from '../../engine/protocol/schema';
import type { ResultSet } from '../../engine/protocol/statements';
import { renderTarget } from '../../engine/render/renderTarget';

/** The component's id, and therefore its scope, is `name`. */
export function buildComponent(
  name: string,
  fields: Partial<ComponentSource> = {},
): ComponentSource {
  return { id: name, name, html: '', css: '', js: '', ...fields };
}

export function buildPage(fields: Partial<PageSource>): PageSource {
  return {
    path: '/',
    title: 'Home',
    html: '',
    css: '',
    headHtml: '',
    ...fields,
  };
}

export function buildResultSet(
  rows: Record<string, JsonValue>[],
  types: Record<string, ColumnType | null> = {},
): ResultSet {
  return {
    columns: Object.keys(rows[0]).map(name => ({
      name,
      type: Object.hasOwn(types, name) ? types[name] : 'text',
    })),
    rows: rows.map(row => Object.values(row)),
  };
}

/** Renders the first of `components` as an embed, unless `request` says otherwise. */
export function renderComponents(
  components: ComponentSource[],
  request: Partial<RenderRequest> = {},
): RenderResult {
  return renderTarget({
    components,
    target: { type: 'component', componentId: components[0]?.id },
    queryOutcomes: {},
    fileUrls: {},
    timeZone: 'UTC',
    locale: 'en-US',
    output: { type: 'embed', formUrl: 'https://example.com/embed/key' },
    ...request,
  });
}

export function renderPage(
  page: Partial<PageSource>,
  components: ComponentSource[] = [],
  request: Partial<RenderRequest> = {},
): RenderResult {
  return renderComponents(components, {
    target: { type: 'page', page: buildPage(page) },
    output: { type: 'page', basePath: '/s/cafe' },
    ...request,
  });
}

/** Renders the template `html` with `resultSet`. The result's HTML has no root element. */
export function renderTemplate(
  html: string,
  resultSet: ResultSet,
  request: Partial<RenderRequest> = {},
): RenderResult {
  const result = renderComponents([buildComponent('menu', { html })], {
    queryOutcomes: { menu: resultSet },
    ...request,
  });
  return {
    ...result,
    html: result.html.replace(/^<div data-rowpress="menu">|<\/div>$/g, ''),
  };
}
