import type { EngineErrorData } from './EngineError';
import type { ColumnKey } from './schema';
import type { ResultSet } from './statements';

export interface ComponentSource {
  id: string;
  /** The name that `{{> name}}` includes, in any letter case. */
  name: string;
  html: string;
  css: string;
  js: string;
  /** The text of the bound query. Only analysis reads it. */
  sql?: string | null;
  /** True if the component declares a public form. */
  hasForm?: boolean;
}

export interface PageSource {
  path: string;
  title: string;
  html: string;
  /** The site-wide CSS, which is not scoped. */
  css: string;
  headHtml: string;
}

export type RenderTarget =
  | { type: 'component'; componentId: string }
  | { type: 'page'; page: PageSource };

export type ProblemSource = 'html' | 'css' | 'js' | 'query' | 'headHtml';

/** An error or warning for members. It never appears in rendered output. */
export interface RenderProblem {
  message: string;
  source: ProblemSource;
  /** Both are null for a problem in the page's or the site's own source. */
  componentId: string | null;
  componentName: string | null;
  /** The 1-based line in `source`, or null if the problem has no position. */
  line: number | null;
}

export interface RenderAnalysisRequest {
  /** Every component that a target may include, and the target components themselves. */
  components: ComponentSource[];
  targets: RenderTarget[];
}

/** What one target uses, with the components that it includes at any depth. */
export interface RenderAnalysis {
  /** The components to render, including a component target itself. */
  componentIds: string[];
  /** The tables that each valid bound query reads. */
  tableIdsByComponentId: Record<string, string[]>;
  /** The columns that the output depends on. Like `filePaths`, it can contain duplicates. */
  columns: ColumnKey[];
  /** The file paths written in templates and CSS. Paths in cells are not known before rendering. */
  filePaths: string[];
  errors: RenderProblem[];
  warnings: RenderProblem[];
}

export type QueryOutcome = ResultSet | { error: EngineErrorData };

/** The outcome of a public form's submission, to show in the form itself. */
export interface FormState {
  componentId: string;
  /** The position of the submitted form among the component's forms. */
  formIndex: number;
  isAccepted: boolean;
  message: string;
  /** The submitted values and the error messages, both by field name. */
  values: Record<string, string[]>;
  fieldErrors: Record<string, string[]>;
}

export type RenderOutput =
  /** A complete document that posts a PreviewMessage to its parent frame for each event. */
  | { type: 'preview' }
  /** A complete document. `basePath` precedes page paths in links: `/s/my-cafe`, or empty. */
  | { type: 'page'; basePath: string; formState?: FormState | null }
  /** An HTML fragment for the embed loader. Its forms post to `formUrl`. */
  | { type: 'embed'; formUrl: string };

/**
 * Rendering runs no user code. The caller first runs each bound query as a job of its own, so that
 * a query that times out removes only its component from the output.
 */
export interface RenderRequest {
  components: ComponentSource[];
  target: RenderTarget;
  /** By component id. A component without an entry has no rows. */
  queryOutcomes: Record<string, QueryOutcome>;
  /** Absolute URLs by file path. Only those that the templates print appear in the output. */
  fileUrls: Record<string, string>;
  /** Overrides `fileUrls` for paths written in templates and CSS, but not for cells. */
  releasedFileUrls?: Record<string, string>;
  timeZone: string;
  locale: string;
  output: RenderOutput;
}

export interface RenderResult {
  /**
   * Empty if the target's own template or query fails. An included component that fails is left
   * out, and so is CSS or JS with a syntax error.
   */
  html: string;
  errors: RenderProblem[];
  warnings: RenderProblem[];
}

/**
 * An uploaded style sheet whose `url()` and `@import` paths are to become file URLs. The renderer
 * adds a `scope` query parameter to the URL of each `.css` file; its value is passed here.
 */
export interface StyleSheetRequest {
  css: string;
  /** The style sheet's own path, which relative paths resolve against. */
  path: string;
  /** The scope of the component that imports the style sheet, or empty for none. */
  scope: string;
  fileUrls: Record<string, string>;
}

export interface StyleSheetResult {
  css: string;
  filePaths: string[];
  syntaxError?: EngineErrorData;
}

export type ConsoleLevel = 'log' | 'info' | 'warn' | 'error';

export interface ScriptPosition {
  /** `js` is a component's JS. The others are script elements in that source. */
  source: 'js' | 'html' | 'headHtml';
  /** Both are null when the call or error is outside a component's JS. */
  componentName: string | null;
  line: number | null;
}

/** Sent as an object by `parent.postMessage`. User code can forge one, so validate it. */
export type PreviewMessage =
  | ({ type: 'console'; level: ConsoleLevel; text: string } & ScriptPosition)
  | ({ type: 'scriptError'; text: string } & ScriptPosition)
  /** A link was activated. The preview does not navigate; a link to a page has its absolute path. */
  | { type: 'link'; href: string }
  /** A form was submitted. The preview sends nothing. */
  | { type: 'formSubmit' };
