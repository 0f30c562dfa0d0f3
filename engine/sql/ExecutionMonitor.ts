/** Lets a host enforce time limits. Any method can throw an EngineError to abort the statement. */
export interface ExecutionMonitor {
  /** Called regularly from the engine's own loops, and never from inside user code. */
  onProgress(): void;
  /** Called before each call into user JavaScript that can take long. Calls do not nest. */
  onUserCallStart(): void;
  /** Called when that call returns or throws. */
  onUserCallEnd(): void;
}

export const NULL_MONITOR: ExecutionMonitor = {
  onProgress() {},
  onUserCallStart() {},
  onUserCallEnd() {},
};

const STEPS_PER_REPORT = 4096;

/** Counts units of work, such as tokens and rows, and reports progress at a fixed interval. */
export class ProgressCounter {
  private readonly monitor: ExecutionMonitor;
  private remainingStepCount = STEPS_PER_REPORT;

  constructor(monitor: ExecutionMonitor) {
    this.monitor = monitor;
  }

  countStep(): void {
    if (--this.remainingStepCount === 0) {
      this.remainingStepCount = STEPS_PER_REPORT;
      this.monitor.onProgress();
    }
  }
}
