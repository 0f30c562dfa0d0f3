import { EngineError } from '../protocol/EngineError';
import type { Job } from '../protocol/jobs';
import type { TableSnapshot } from '../protocol/schema';
import { describeException } from './describeException';
import { setDefaultLocale } from './realm/intlDefaults';
import { serializeResponse } from './serializeResponse';
import { throttleHeartbeat } from './throttleHeartbeat';
import { validateValues } from './validateValues';

/** The engine as both sandbox hosts see it. */
export class JobRunner {
  constructor(private readonly sendHeartbeat: () => void) {}

  loadTable(_snapshot: TableSnapshot): void {}

  /** Returns the JobResponse as JSON. */
  runJob(job: Job): string {
    const heartbeat = throttleHeartbeat(this.sendHeartbeat);
    heartbeat();
    try {
      if (job.type !== 'validate') {
        throw new Error(`Unknown job type ${job.type}`);
      }
      setDefaultLocale(job.request.locale);
      return serializeResponse({
        result: validateValues(job.request, heartbeat),
      });
    } catch (exception) {
      const error =
        exception instanceof EngineError
          ? exception
          : new EngineError('sandbox_failure', describeException(exception));
      return serializeResponse({ error: error.toJSON() });
    }
  }
}
