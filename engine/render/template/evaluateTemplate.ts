import type { ResultSet } from '../../protocol/statements';
import { addStyleSheetScope } from '../fileUrls';
import type { FileUrlResolver } from '../fileUrls';
import { validateOutputSize } from '../outputLimit';
import { formatUntypedValue } from './createCellFormatter';
import type { CellFormatter } from './createCellFormatter';
import type { TemplateNode } from './parseTemplate';
import type { Placeholders } from './Placeholders';
import { TemplateContext } from './TemplateContext';

export interface TemplateEnvironment {
  resultSet: ResultSet;
  formatCell: CellFormatter;
  resolveFileUrl: FileUrlResolver;
  getComponentHtml: (name: string) => string;
}

/**
 * Returns the absolute path that the content of a `fileUrl` section names. It leaves `..` unresolved,
 * so that a cell in `/img/{{name}}` cannot name a file outside that directory.
 */
export function normalizeFilePath(text: string): string {
  return text.trim().normalize().replace(/^\/?/, '/');
}

/** Returns the output of `template`, with a placeholder for each text value and component. */
export function evaluateTemplate(
  template: TemplateNode[],
  environment: TemplateEnvironment,
  placeholders: Placeholders,
): string {
  let outputLength = 0;

  function addOutputLength(length: number): void {
    outputLength += length;
    validateOutputSize(outputLength);
  }

  function evaluateFileUrl(
    children: TemplateNode[],
    line: number,
    context: TemplateContext,
  ): string {
    const content = evaluateNodes(children, context, cell =>
      formatUntypedValue(cell.value),
    );
    const text = placeholders.fill(content, value => value).trim();
    // An `image` cell holds either a path or a web address.
    if (text === '' || /^https?:\/\//i.test(text)) {
      return text;
    }
    const path = normalizeFilePath(text);
    const url = environment.resolveFileUrl(path, line);
    return url === undefined ? '' : addStyleSheetScope(url, path, '');
  }

  function evaluateNode(
    node: TemplateNode,
    context: TemplateContext,
    formatCell: CellFormatter,
  ): string {
    switch (node.type) {
      case 'text':
        addOutputLength(node.text.length);
        return node.text;
      case 'variable': {
        const binding = context.findBinding(node.name);
        if (binding?.kind !== 'cell') {
          return '';
        }
        const text = formatCell(binding);
        addOutputLength(text.length);
        // A number needs no escaping in any context, and must stay a number in a script.
        return typeof binding.value === 'number'
          ? text
          : placeholders.add({ text });
      }
      case 'section': {
        const contexts = context.getSectionContexts(node.name);
        // Counting repetitions also bounds nested sections that print nothing.
        addOutputLength(contexts.length);
        if (node.isInverted) {
          return contexts.length === 0
            ? evaluateNodes(node.children, context, formatCell)
            : '';
        }
        return contexts
          .map(itemContext =>
            evaluateNodes(node.children, itemContext, formatCell),
          )
          .join('');
      }
      case 'fileUrl': {
        const url = evaluateFileUrl(node.children, node.line, context);
        addOutputLength(url.length);
        return placeholders.add({ text: url });
      }
      case 'include': {
        const componentHtml = environment.getComponentHtml(node.name);
        addOutputLength(componentHtml.length);
        return placeholders.add({ componentHtml });
      }
    }
  }

  function evaluateNodes(
    nodes: TemplateNode[],
    context: TemplateContext,
    formatCell: CellFormatter,
  ): string {
    return nodes.map(node => evaluateNode(node, context, formatCell)).join('');
  }

  return evaluateNodes(
    template,
    TemplateContext.fromResultSet(environment.resultSet),
    environment.formatCell,
  );
}
