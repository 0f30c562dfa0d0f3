import type { AtRule, Node as CssNode, Root, Rule } from 'postcss';
import selectorParser from 'postcss-selector-parser';
import type { Node, Selector } from 'postcss-selector-parser';
import parseValue from 'postcss-value-parser';

import { EngineError } from '../../protocol/EngineError';
import { getRootSelector, SCOPE_ATTRIBUTE } from '../scope';
import { KEYFRAMES_PATTERN } from './scopeKeyframes';

const ROOT_NAMES = new Set(['html', 'body', ':root', ':host']);
const SELECTOR_LIST_PSEUDO_CLASSES = new Set([':is', ':where']);

function isRootNode(node: Node): boolean {
  const isNamed =
    node.type === 'tag' || (node.type === 'pseudo' && node.length === 0);
  return isNamed && ROOT_NAMES.has(node.value.toLowerCase());
}

/** Also true for `:where(html)` and `:is(:root, .theme)`, but not for `:not(html)`. */
function canMatchRoot(node: Node): boolean {
  if (
    node.type === 'pseudo' &&
    SELECTOR_LIST_PSEUDO_CLASSES.has(node.value.toLowerCase())
  ) {
    return node.nodes.some(selector => selector.nodes.some(canMatchRoot));
  }
  return isRootNode(node);
}

/**
 * Prints `nodes` with the component's root in place of `html`, `body` and `:root`. That one element
 * stands for all three, so `html.dark body p` becomes `ROOT.dark p`.
 */
function printNodes(nodes: Node[], rootSelector: string): string {
  const printNode = (node: Node): string => {
    if (node.type !== 'pseudo' || isRootNode(node) || !canMatchRoot(node)) {
      return node.toString();
    }
    const selectors = node.nodes.map(selector =>
      printNodes(selector.nodes, rootSelector),
    );
    return `${node.value}(${selectors.join(',')})`;
  };

  const rootNodeCount = nodes.map(isRootNode).lastIndexOf(true) + 1;
  const remainder = nodes.slice(rootNodeCount).map(printNode).join('');
  if (rootNodeCount === 0) {
    return remainder;
  }
  const qualifiers = nodes
    .slice(0, rootNodeCount)
    .filter(
      node =>
        !isRootNode(node) &&
        !['combinator', 'tag', 'universal'].includes(node.type),
    );
  // The type selector keeps `body` ahead of `html`, and `body p` ahead of `p`, in the cascade.
  const typeSelector =
    nodes[rootNodeCount - 1].value?.toLowerCase() === 'body' ? 'div' : '';
  return (
    typeSelector + rootSelector + qualifiers.map(printNode).join('') + remainder
  );
}

/** Outside a nested rule, `&` and `:scope` mean `:root`. */
function replaceScopeReferences(selector: Selector): void {
  selector.walk(node => {
    if (
      node.type === 'nesting' ||
      (node.type === 'pseudo' && node.value === ':scope')
    ) {
      node.replaceWith(selectorParser.pseudo({ value: ':root' }));
    }
  });
}

function hasNestingSelector(selector: Selector): boolean {
  let isFound = false;
  selector.walkNesting(() => {
    isFound = true;
  });
  return isFound;
}

function scopeSelector(
  selector: Selector,
  rootSelector: string,
  isRelative: boolean,
): string {
  if (!isRelative) {
    replaceScopeReferences(selector);
  }
  selector.first.spaces.before = '';
  selector.last.spaces.after = '';
  if (
    isRelative &&
    selector.some(isRootNode) &&
    !hasNestingSelector(selector)
  ) {
    // In `html { body {} }`, both are the root, so the implied `&` must not be an ancestor.
    selector.prepend(selectorParser.nesting());
  }
  const { nodes } = selector;
  const pseudoElementIndex = nodes.findIndex(selectorParser.isPseudoElement);
  const subjectEnd =
    pseudoElementIndex === -1 ? nodes.length : pseudoElementIndex;

  const prefix =
    isRelative || nodes.some(canMatchRoot) ? '' : `${rootSelector} `;
  const nestedRoot = `${rootSelector} [${SCOPE_ATTRIBUTE}]`;
  // The prefix alone would let `body + p` out of the component and `p` into a nested one.
  const boundary = `:where(:is(${rootSelector},${rootSelector} *):not(${nestedRoot},${nestedRoot} *))`;
  return (
    prefix +
    printNodes(nodes.slice(0, subjectEnd), rootSelector) +
    boundary +
    nodes.slice(subjectEnd).join('')
  );
}

function isAtRule(node: CssNode | undefined, namePattern: RegExp): boolean {
  return node?.type === 'atrule' && namePattern.test((node as AtRule).name);
}

/** True if the selectors of `node` are relative to an enclosing rule or `@scope`. */
function isNested({ parent }: CssNode): boolean {
  if (!parent) {
    return false;
  }
  return (
    parent.type === 'rule' || isAtRule(parent, /^scope$/i) || isNested(parent)
  );
}

function parseSelectors(selectorList: string, rule: AtRule | Rule): Selector[] {
  const error = new EngineError(
    'css_error',
    `Invalid selector "${selectorList}".`,
    {
      line: rule.source?.start?.line,
    },
  );
  let selectors: Selector[];
  try {
    selectors = selectorParser().astSync(selectorList).nodes;
  } catch {
    throw error;
  }
  if (selectors.some(selector => selector.length === 0)) {
    throw error;
  }
  return selectors;
}

function scopeSelectorList(
  selectorList: string,
  rule: AtRule | Rule,
  rootSelector: string,
): string {
  return parseSelectors(selectorList, rule)
    .map(selector => scopeSelector(selector, rootSelector, isNested(rule)))
    .join(', ');
}

/** Returns the parameters of the `@scope` rule `rule`, with its start limited to the component. */
function scopeStartSelectors(rule: AtRule, rootSelector: string): string {
  const [start, ...limit] = parseValue(rule.params).nodes;
  if (start?.type !== 'function' || start.value !== '') {
    return isNested(rule)
      ? rule.params
      : `(${rootSelector}) ${rule.params}`.trimEnd();
  }
  const selectorList = scopeSelectorList(
    parseValue.stringify(start.nodes),
    rule,
    rootSelector,
  );
  return `(${selectorList})${parseValue.stringify(limit)}`;
}

/** Limits each rule to the root of `scope` and its descendants, up to any nested component's root. */
export function scopeSelectors(styleSheet: Root, scope: string): void {
  const rootSelector = getRootSelector(scope);
  styleSheet.walkRules(rule => {
    if (!isAtRule(rule.parent, KEYFRAMES_PATTERN)) {
      rule.selector = scopeSelectorList(rule.selector, rule, rootSelector);
    }
  });
  styleSheet.walkAtRules(/^scope$/i, rule => {
    rule.params = scopeStartSelectors(rule, rootSelector);
  });
}
