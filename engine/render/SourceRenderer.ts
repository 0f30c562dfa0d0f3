import type { ComponentSource, RenderRequest } from '../protocol/rendering';
import type { ResultSet } from '../protocol/statements';
import { compileCss } from './css/compileCss';
import type { FileUrlResolver } from './fileUrls';
import { buildStyleElement } from './html/buildDocument';
import { FORM_MESSAGE_ID } from './html/connectForms';
import type { FormOptions } from './html/connectForms';
import { escapeHtml } from './html/escaping';
import { renderHtml } from './html/renderHtml';
import type { PageAddress } from './html/resolveLinks';
import { normalizeComponentName } from './parseTarget';
import type { ParsedComponent, ParsedTemplate } from './parseTarget';
import type { ProblemLog, SourceLocation } from './ProblemLog';
import { getScope, SCOPE_ATTRIBUTE } from './scope';
import { createCellFormatter } from './template/createCellFormatter';
import type { CellFormatter } from './template/createCellFormatter';
import { findNameWarnings } from './template/findNameWarnings';

const EMPTY_RESULT_SET: ResultSet = { columns: [], rows: [] };

function getPageAddress({ target, output }: RenderRequest): PageAddress | null {
  if (target.type !== 'page') {
    return null;
  }
  return {
    basePath: output.type === 'page' ? output.basePath : '',
    pagePath: target.page.path,
  };
}

/** Renders the templates and style sheets of one request. A source that fails gives empty output. */
export class SourceRenderer {
  private readonly htmlByComponentName = new Map<string, string>();
  private readonly formatCell: CellFormatter;
  private readonly pageAddress: PageAddress | null;

  constructor(
    private readonly request: RenderRequest,
    private readonly problems: ProblemLog,
    private readonly onProgress: () => void,
  ) {
    this.formatCell = createCellFormatter(request);
    this.pageAddress = getPageAddress(request);
  }

  /** Returns the component's root element, and keeps it for the templates rendered afterwards. */
  renderComponent(template: ParsedComponent): string | null {
    const { component } = template;
    const outcome =
      this.request.queryOutcomes[component.id] ?? EMPTY_RESULT_SET;
    if ('error' in outcome) {
      this.problems.addError(
        { component, source: 'query' },
        outcome.error.message,
        outcome.error.line,
      );
      return null;
    }
    const content = this.renderTemplate(template, outcome);
    if (content === null) {
      return null;
    }
    const html = `<div ${SCOPE_ATTRIBUTE}="${getScope(component.id)}">${content}</div>`;
    this.htmlByComponentName.set(normalizeComponentName(component.name), html);
    return html;
  }

  renderTemplate(
    template: ParsedTemplate,
    resultSet = EMPTY_RESULT_SET,
  ): string | null {
    const { nodes, component } = template;
    if (!nodes) {
      return null;
    }
    return this.problems.catchError(template, () => {
      for (const { message, line } of findNameWarnings(
        nodes,
        resultSet.columns,
      )) {
        this.problems.addWarning(template, message, line);
      }
      return renderHtml(nodes, {
        resultSet,
        formatCell: this.formatCell,
        resolveFileUrl: this.createFileUrlResolver(template),
        getComponentHtml: name =>
          this.htmlByComponentName.get(normalizeComponentName(name)) ?? '',
        pageAddress: this.pageAddress,
        onProgress: this.onProgress,
        form: component?.hasForm ? this.getFormOptions(component) : null,
      });
    });
  }

  /** Returns a `<style>` element. The CSS is scoped to `component`, or global if that is null. */
  renderStyleSheet(css: string, component: ComponentSource | null): string {
    const location: SourceLocation = { component, source: 'css' };
    const options = {
      path: '/',
      scope: component ? getScope(component.id) : '',
      resolveFileUrl: this.createFileUrlResolver(location),
    };
    return buildStyleElement(
      this.problems.catchError(location, () => compileCss(css, options)) ?? '',
    );
  }

  private createFileUrlResolver(location: SourceLocation): FileUrlResolver {
    return (path, line) => {
      const url =
        this.request.releasedFileUrls?.[path] ?? this.request.fileUrls[path];
      if (url === undefined) {
        this.problems.addWarning(location, `Unknown file "${path}".`, line);
      }
      return url;
    };
  }

  private getFormOptions({ id: componentId }: ComponentSource): FormOptions {
    const { output } = this.request;
    if (output.type === 'embed') {
      return { componentId, action: escapeHtml(output.formUrl), state: null };
    }
    const pageUrl = this.pageAddress
      ? this.pageAddress.basePath + this.pageAddress.pagePath
      : '';
    const state = output.type === 'page' ? output.formState : null;
    return {
      componentId,
      action: `${escapeHtml(pageUrl)}#${FORM_MESSAGE_ID}`,
      state: state ?? null,
    };
  }
}
