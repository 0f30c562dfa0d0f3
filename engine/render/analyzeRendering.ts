import { EngineError } from '../protocol/EngineError';
import type {
  ComponentSource,
  RenderAnalysis,
  RenderAnalysisRequest,
  RenderTarget,
} from '../protocol/rendering';
import type { Catalog, ColumnKey } from '../protocol/schema';
import type { ResultColumn, StatementAnalysis } from '../protocol/statements';
import { analyzeStatement } from '../sql';
import { compileCss } from './css/compileCss';
import { parseTarget } from './parseTarget';
import type { ParsedComponent, ParsedTemplate } from './parseTarget';
import { ProblemLog } from './ProblemLog';
import { getScope } from './scope';
import { parseScript } from './js/componentScript';
import { normalizeFilePath } from './template/evaluateTemplate';
import { findNameWarnings } from './template/findNameWarnings';
import { flattenNodes } from './template/parseTemplate';
import type { TemplateNode } from './template/parseTemplate';

function analyzeBoundQuery(catalog: Catalog, sql: string): StatementAnalysis {
  const analysis = analyzeStatement(catalog, { sql });
  if (analysis.kind !== 'select') {
    throw new EngineError(
      'invalid_statement',
      'A bound query must be a single SELECT statement.',
    );
  }
  return analysis;
}

/** True when `sql` is invalid without a column that it reaches through `*`, as a UNION can be. */
function isRequiredByQuery(
  catalog: Catalog,
  sql: string,
  { tableId, columnId }: ColumnKey,
): boolean {
  const tables = catalog.tables.map(table =>
    table.id === tableId
      ? { ...table, columns: table.columns.filter(({ id }) => id !== columnId) }
      : table,
  );
  try {
    analyzeStatement({ ...catalog, tables }, { sql });
    return false;
  } catch {
    return true;
  }
}

function isNamedByTemplate(
  catalog: Catalog,
  nodes: TemplateNode[],
  { tableId, columnId }: ColumnKey,
): boolean {
  const table = catalog.tables.find(({ id }) => id === tableId)!;
  const columnName = table.columns
    .find(({ id }) => id === columnId)!
    .name.toLowerCase();
  return nodes.some(
    node =>
      (node.type === 'variable' || node.type === 'section') &&
      node.name.toLowerCase().split('.').includes(columnName),
  );
}

function analyzeTarget(
  target: RenderTarget,
  sources: ComponentSource[],
  catalog: Catalog,
): RenderAnalysis {
  const problems = new ProblemLog();
  const tableIdsByComponentId: Record<string, string[]> = {};
  const columnsByKey = new Map<string, ColumnKey>();
  const filePaths = new Set<string>();

  function analyzeTemplate(
    template: ParsedTemplate,
    columns: ResultColumn[] | null,
  ): void {
    const nodes = template.nodes ?? [];
    for (const { message, line } of columns
      ? findNameWarnings(nodes, columns)
      : []) {
      problems.addWarning(template, message, line);
    }
    for (const node of flattenNodes(nodes)) {
      if (
        node.type === 'fileUrl' &&
        node.children.length === 1 &&
        node.children[0].type === 'text'
      ) {
        filePaths.add(normalizeFilePath(node.children[0].text));
      }
    }
  }

  function analyzeCss(css: string, component: ComponentSource | null): void {
    const resolveFileUrl = (path: string): undefined => {
      filePaths.add(path);
    };
    const scope = component ? getScope(component.id) : '';
    problems.catchError({ component, source: 'css' }, () =>
      compileCss(css, { path: '/', scope, resolveFileUrl }),
    );
  }

  /** Returns the result's columns, or null if the query has an error. */
  function analyzeQuery(
    { component, nodes }: ParsedComponent,
    sql: string,
  ): ResultColumn[] | null {
    const analysis = problems.catchError({ component, source: 'query' }, () =>
      analyzeBoundQuery(catalog, sql),
    );
    if (!analysis) {
      return null;
    }
    const templateNodes = flattenNodes(nodes ?? []);
    const usedWildcardColumns = analysis.wildcardColumns.filter(
      column =>
        isNamedByTemplate(catalog, templateNodes, column) ||
        isRequiredByQuery(catalog, sql, column),
    );
    for (const column of [...analysis.namedColumns, ...usedWildcardColumns]) {
      columnsByKey.set(`${column.tableId}.${column.columnId}`, column);
    }
    tableIdsByComponentId[component.id] = analysis.readTableIds;
    return analysis.resultColumns;
  }

  const { page, components } = parseTarget(target, sources, problems);
  if (page && target.type === 'page') {
    analyzeTemplate(page.head, []);
    analyzeTemplate(page.body, []);
    analyzeCss(target.page.css, null);
  }
  for (const template of components) {
    const { component } = template;
    analyzeTemplate(
      template,
      component.sql ? analyzeQuery(template, component.sql) : [],
    );
    analyzeCss(component.css, component);
    problems.catchError({ component, source: 'js' }, () =>
      parseScript(component.js),
    );
  }

  return {
    componentIds: components.map(({ component }) => component.id),
    tableIdsByComponentId,
    columns: [...columnsByKey.values()],
    filePaths: [...filePaths],
    errors: problems.errors,
    warnings: problems.warnings,
  };
}

/** Finds what each target uses and the errors in its sources. It reads no rows and runs no user code. */
export function analyzeRendering(
  { targets, components }: RenderAnalysisRequest,
  catalog: Catalog,
): RenderAnalysis[] {
  return targets.map(target => analyzeTarget(target, components, catalog));
}
