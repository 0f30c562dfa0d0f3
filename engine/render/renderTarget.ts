import type {
  ComponentSource,
  RenderRequest,
  RenderResult,
} from '../protocol/rendering';
import {
  buildDocument,
  buildScriptElement,
  buildStyleElement,
  joinLines,
} from './html/buildDocument';
import { FORM_CSS } from './html/connectForms';
import { countUtf8Bytes, validateOutputSize } from './outputLimit';
import { parseTarget } from './parseTarget';
import { ProblemLog } from './ProblemLog';
import { buildComponentScript, parseScript } from './js/componentScript';
import {
  buildPreviewRuntime,
  buildPreviewScript,
  labelHeadScripts,
} from './js/previewScripts';
import { SourceRenderer } from './SourceRenderer';

/** Stands in for the typography that a component inherits from a site or an embedding page. */
const COMPONENT_PREVIEW_CSS =
  'body{margin:16px;background:#fff;font:16px/1.4 system-ui,sans-serif}';

interface RenderedParts {
  title: string;
  headHtml: string;
  /** Null if the target's own template or query failed. */
  bodyHtml: string | null;
  styleElements: string[];
  scriptedComponents: ComponentSource[];
}

function renderParts(
  request: RenderRequest,
  problems: ProblemLog,
  onProgress: () => void,
): RenderedParts {
  const { target } = request;
  const parsedTarget = parseTarget(target, request.components, problems);
  const renderer = new SourceRenderer(request, problems, onProgress);

  const roots = parsedTarget.components.map(template =>
    renderer.renderComponent(template),
  );
  const components = parsedTarget.components
    .map(({ component }) => component)
    .filter((_component, index) => roots[index] !== null);
  const styleElements = [
    buildStyleElement(
      components.some(({ hasForm }) => hasForm) ? FORM_CSS : '',
    ),
    renderer.renderStyleSheet(
      target.type === 'page' ? target.page.css : '',
      null,
    ),
    ...components.map(component =>
      renderer.renderStyleSheet(component.css, component),
    ),
  ];
  const scriptedComponents = components.filter(
    component =>
      component.js.trim() !== '' &&
      problems.catchError({ component, source: 'js' }, () =>
        parseScript(component.js),
      ) !== null,
  );

  const { page } = parsedTarget;
  return {
    title: target.type === 'page' ? target.page.title : 'Preview',
    headHtml: page
      ? (renderer.renderTemplate(page.head) ?? '')
      : buildStyleElement(COMPONENT_PREVIEW_CSS),
    bodyHtml: page
      ? renderer.renderTemplate(page.body)
      : roots[roots.length - 1],
    styleElements,
    scriptedComponents,
  };
}

function assembleOutput(
  { output, locale }: RenderRequest,
  parts: RenderedParts,
): string {
  const { title, headHtml, bodyHtml, styleElements, scriptedComponents } =
    parts;
  if (bodyHtml === null) {
    return '';
  }
  const isPreview = output.type === 'preview';
  const scripts = scriptedComponents.map(
    isPreview ? buildPreviewScript : buildComponentScript,
  );
  const body = [bodyHtml, ...scripts.map(buildScriptElement)];
  if (output.type === 'embed') {
    return joinLines([...styleElements, ...body]);
  }
  const headElements = isPreview
    ? [
        buildScriptElement(buildPreviewRuntime(scriptedComponents)),
        labelHeadScripts(headHtml),
      ]
    : [headHtml];
  return buildDocument({
    locale,
    title,
    head: [...headElements, ...styleElements],
    body,
  });
}

/**
 * Renders a page or a component for Preview, for a published site or for an embed. `onProgress` is
 * called between steps, so that a sandbox can tell a large page from an endless function.
 */
export function renderTarget(
  request: RenderRequest,
  onProgress: () => void = () => {},
): RenderResult {
  const { target, components } = request;
  const problems = new ProblemLog();
  const component =
    components.find(
      ({ id }) => target.type === 'component' && id === target.componentId,
    ) ?? null;
  const html = problems.catchError({ component, source: 'html' }, () => {
    const output = assembleOutput(
      request,
      renderParts(request, problems, onProgress),
    );
    validateOutputSize(countUtf8Bytes(output));
    return output;
  });
  return {
    html: html ?? '',
    errors: problems.errors,
    warnings: problems.warnings,
  };
}
