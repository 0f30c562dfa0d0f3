import type {
  ComponentSource,
  RenderAnalysis,
  RenderAnalysisRequest,
} from '../protocol/rendering';
import type { Catalog } from '../protocol/schema';
import type { ResultColumn } from '../protocol/statements';
import { analyzeBoundQuery } from './analyzeBoundQuery';
import { compileCss } from './css/compileCss';
import { parseScript } from './js/componentScript';
import { parseTarget } from './parseTarget';
import type { ParsedComponent, ParsedTemplate } from './parseTarget';
import { ProblemLog } from './ProblemLog';
import { getScope } from './scope';
import { normalizeFilePath } from './template/evaluateTemplate';
import { findNameWarnings } from './template/findNameWarnings';
import { flattenNodes } from './template/parseTemplate';

type PartialAnalysis = Partial<RenderAnalysis>;

function mergeAnalyses(parts: PartialAnalysis[]): RenderAnalysis {
  return {
    componentIds: parts.flatMap(part => part.componentIds ?? []),
    tableIdsByComponentId: Object.assign(
      {},
      ...parts.map(part => part.tableIdsByComponentId),
    ),
    columns: parts.flatMap(part => part.columns ?? []),
    filePaths: parts.flatMap(part => part.filePaths ?? []),
    errors: parts.flatMap(part => part.errors ?? []),
    warnings: parts.flatMap(part => part.warnings ?? []),
  };
}

/** `columns` is null if the bound query has an error, in which case names cannot be checked. */
function analyzeTemplate(
  template: ParsedTemplate,
  columns: ResultColumn[] | null,
): PartialAnalysis {
  const problems = new ProblemLog();
  const nodes = template.nodes ?? [];
  for (const { message, line } of columns
    ? findNameWarnings(nodes, columns)
    : []) {
    problems.addWarning(template, message, line);
  }
  const filePaths = flattenNodes(nodes).flatMap(node =>
    node.type === 'fileUrl' &&
    node.children.length === 1 &&
    node.children[0].type === 'text'
      ? [normalizeFilePath(node.children[0].text)]
      : [],
  );
  return { filePaths, warnings: problems.warnings };
}

function analyzeCss(
  css: string,
  component: ComponentSource | null,
): PartialAnalysis {
  const problems = new ProblemLog();
  const filePaths: string[] = [];
  const resolveFileUrl = (path: string): undefined => {
    filePaths.push(path);
  };
  const scope = component ? getScope(component.id) : '';
  problems.catchError({ component, source: 'css' }, () =>
    compileCss(css, { path: '/', scope, resolveFileUrl }),
  );
  return { filePaths, errors: problems.errors };
}

function analyzeComponent(
  template: ParsedComponent,
  catalog: Catalog,
): PartialAnalysis {
  const { component, nodes } = template;
  const { id, sql } = component;
  const problems = new ProblemLog();
  const query = sql
    ? problems.catchError({ component, source: 'query' }, () =>
        analyzeBoundQuery(catalog, sql, nodes ?? []),
      )
    : null;
  problems.catchError({ component, source: 'js' }, () =>
    parseScript(component.js),
  );

  return mergeAnalyses([
    { componentIds: [id], errors: problems.errors },
    query
      ? {
          tableIdsByComponentId: { [id]: query.tableIds },
          columns: query.usedColumns,
        }
      : {},
    analyzeTemplate(template, sql ? (query?.resultColumns ?? null) : []),
    analyzeCss(component.css, component),
  ]);
}

/** Finds what each target uses and the errors in its sources. It reads no rows and runs no user code. */
export function analyzeRendering(
  { targets, components }: RenderAnalysisRequest,
  catalog: Catalog,
): RenderAnalysis[] {
  // A site's pages share its CSS and most of their components.
  const sharedParts = new Map<unknown, PartialAnalysis>();
  const analyzeOnce = (
    source: unknown,
    analyze: () => PartialAnalysis,
  ): PartialAnalysis => {
    const part = sharedParts.get(source) ?? analyze();
    sharedParts.set(source, part);
    return part;
  };

  return targets.map(target => {
    const problems = new ProblemLog();
    const { page, components: templates } = parseTarget(
      target,
      components,
      problems,
    );
    const parts: PartialAnalysis[] = [{ errors: problems.errors }];
    if (page && target.type === 'page') {
      const { css } = target.page;
      parts.push(
        analyzeTemplate(page.head, []),
        analyzeTemplate(page.body, []),
        analyzeOnce(css, () => analyzeCss(css, null)),
      );
    }
    for (const template of templates) {
      parts.push(
        analyzeOnce(template.component, () =>
          analyzeComponent(template, catalog),
        ),
      );
    }
    return mergeAnalyses(parts);
  });
}
