import type { ResultColumn } from '../../protocol/statements';
import { findNearestName } from '../../sql';
import type { TemplateNode } from './parseTemplate';
import { findColumnIndex, ROWS_NAME } from './TemplateContext';

interface NameWarning {
  message: string;
  line: number;
}

const ROW_LIST_PATTERN = /^rows(\.length|\.\d+)?$/;
const ROW_PREFIX_PATTERN = /^rows\.\d+\./;

function isKnownName(name: string, columns: ResultColumn[]): boolean {
  const path = name.replace(ROW_PREFIX_PATTERN, '');
  if (
    name === '.' ||
    ROW_LIST_PATTERN.test(name) ||
    findColumnIndex(columns, path) !== -1
  ) {
    return true;
  }
  // Only a set and the result of a JavaScript call have properties.
  const ownerType = columns[findColumnIndex(columns, path.split('.')[0])]?.type;
  return (ownerType === 'set' || ownerType === null) && !path.includes('(');
}

function describeUnknownName(name: string, columns: ResultColumn[]): string {
  if (columns.length === 0) {
    return `Unknown name "${name}". Only a component with a bound query has columns.`;
  }
  if (name.includes('(')) {
    return `A template cannot run "${name}". Compute it in the bound query and name it with AS.`;
  }
  const suggestion = findNearestName(name, [
    ...columns.map(column => column.name),
    ROWS_NAME,
    'fileUrl',
  ]);
  return suggestion
    ? `Unknown name "${name}". Did you mean "${suggestion}"?`
    : `Unknown name "${name}".`;
}

/** Returns a warning for each name in `nodes` that `columns` lack, and for each unescaped tag. */
export function findNameWarnings(
  nodes: TemplateNode[],
  columns: ResultColumn[],
): NameWarning[] {
  return nodes.flatMap(node => {
    const warnings: NameWarning[] = [];
    if (
      (node.type === 'variable' || node.type === 'section') &&
      !isKnownName(node.name, columns)
    ) {
      warnings.push({
        message: describeUnknownName(node.name, columns),
        line: node.line,
      });
    }
    if (node.type === 'variable' && node.isUnescaped) {
      warnings.push({
        message: `Values are always inserted as text. Write {{${node.name}}}.`,
        line: node.line,
      });
    }
    // A JavaScript call can return objects, whose property names are not known before it runs.
    const isUntypedSection =
      node.type === 'section' &&
      columns[findColumnIndex(columns, node.name)]?.type === null;
    return 'children' in node && !isUntypedSection
      ? warnings.concat(findNameWarnings(node.children, columns))
      : warnings;
  });
}
