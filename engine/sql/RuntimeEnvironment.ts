import type { ExecutionMonitor } from './ExecutionMonitor';
import type { UserFunction } from './javascript/userCalls';

/** What a function can depend on besides its arguments. Each run of a statement has its own. */
export interface RuntimeEnvironment {
  /** Epoch milliseconds. */
  currentTime: number;
  /** Returns the milliseconds by which the database's time zone is ahead of UTC at `time`. */
  getZoneOffset: (time: number) => number;
  customFunctions: Map<string, UserFunction>;
  monitor: ExecutionMonitor;
}
