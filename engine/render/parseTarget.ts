import { EngineError } from '../protocol/EngineError';
import type { ComponentSource, RenderTarget } from '../protocol/rendering';
import type { ProblemLog, SourceLocation } from './ProblemLog';
import { flattenNodes, parseTemplate } from './template/parseTemplate';
import type { TemplateNode } from './template/parseTemplate';

export interface ParsedTemplate extends SourceLocation {
  /** Null after a syntax error. */
  nodes: TemplateNode[] | null;
}

export interface ParsedComponent extends ParsedTemplate {
  component: ComponentSource;
}

export interface ParsedTarget {
  /** Each component follows the components that it includes. */
  components: ParsedComponent[];
  page: { head: ParsedTemplate; body: ParsedTemplate } | null;
}

export function normalizeComponentName(name: string): string {
  return name.trim().toLowerCase();
}

/** Parses the templates of `target` and of every component that it includes, at any depth. */
export function parseTarget(
  target: RenderTarget,
  sources: ComponentSource[],
  problems: ProblemLog,
): ParsedTarget {
  const sourcesByName = new Map(
    sources.map(source => [normalizeComponentName(source.name), source]),
  );
  const parsedComponents = new Map<ComponentSource, ParsedComponent>();

  function parseSource(
    text: string,
    location: SourceLocation,
    ancestors: ComponentSource[],
  ): ParsedTemplate {
    const nodes = problems.catchError(location, () => parseTemplate(text));
    for (const node of flattenNodes(nodes ?? [])) {
      if (node.type !== 'include') {
        continue;
      }
      const included = sourcesByName.get(normalizeComponentName(node.name));
      if (!included) {
        problems.addError(
          location,
          `Unknown component "${node.name}".`,
          node.line,
        );
      } else if (ancestors.includes(included)) {
        const cycle = [
          ...ancestors.slice(ancestors.indexOf(included)),
          included,
        ].map(({ name }) => name);
        problems.addError(
          location,
          `A component cannot include itself: ${cycle.join(' > ')}.`,
          node.line,
        );
      } else if (!parsedComponents.has(included)) {
        parseComponent(included, ancestors);
      }
    }
    return { ...location, nodes };
  }

  function parseComponent(
    component: ComponentSource,
    ancestors: ComponentSource[],
  ): void {
    const template = parseSource(
      component.html,
      { component, source: 'html' },
      [...ancestors, component],
    );
    parsedComponents.set(component, { ...template, component });
  }

  if (target.type === 'page') {
    const head = parseSource(
      target.page.headHtml,
      { component: null, source: 'headHtml' },
      [],
    );
    const body = parseSource(
      target.page.html,
      { component: null, source: 'html' },
      [],
    );
    return { components: [...parsedComponents.values()], page: { head, body } };
  }
  const component = sources.find(({ id }) => id === target.componentId);
  if (!component) {
    throw new EngineError(
      'unknown_name',
      `No component has the id "${target.componentId}".`,
    );
  }
  parseComponent(component, []);
  return { components: [...parsedComponents.values()], page: null };
}
