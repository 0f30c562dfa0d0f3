import { EngineError } from '../protocol/EngineError';
import type {
  ComponentSource,
  ProblemSource,
  RenderProblem,
} from '../protocol/rendering';

/** One source text. `component` is null for the page's and the site's own sources. */
export interface SourceLocation {
  component: ComponentSource | null;
  source: ProblemSource;
}

/** A template can warn once per row, so the list of warnings is bounded. */
const MAX_WARNING_COUNT = 50;

function buildProblem(
  { component, source }: SourceLocation,
  message: string,
  line: number | null,
): RenderProblem {
  return {
    message,
    source,
    componentId: component?.id ?? null,
    componentName: component?.name ?? null,
    line,
  };
}

/** Collects the errors and warnings of one target. */
export class ProblemLog {
  readonly errors: RenderProblem[] = [];
  private readonly warningsByKey = new Map<string, RenderProblem>();

  get warnings(): RenderProblem[] {
    return [...this.warningsByKey.values()];
  }

  addError(
    location: SourceLocation,
    message: string,
    line: number | null = null,
  ): void {
    this.errors.push(buildProblem(location, message, line));
  }

  addWarning(
    location: SourceLocation,
    message: string,
    line: number | null,
  ): void {
    if (this.warningsByKey.size < MAX_WARNING_COUNT) {
      const warning = buildProblem(location, message, line);
      this.warningsByKey.set(JSON.stringify(warning), warning);
    }
  }

  /** Returns the result of `operation`, or logs its error in the user's source and returns null. */
  catchError<Result>(
    location: SourceLocation,
    operation: () => Result,
  ): Result | null {
    try {
      return operation();
    } catch (error) {
      if (error instanceof EngineError) {
        this.addError(location, error.message, error.position.line);
      } else if (error instanceof RangeError) {
        // The parsers and serializers recurse once per nesting level.
        this.addError(
          location,
          'The code is nested too deeply. Check that everything opened is closed.',
        );
      } else {
        throw error;
      }
      return null;
    }
  }
}
