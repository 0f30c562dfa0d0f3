import { serializeKey, type ResourceKey } from '../api/Resource';

const INITIAL_DELAY_MS = 50;
const MAX_DELAY_MS = 6_000;
const DELAY_GROWTH_FACTOR = 5;

/** Changes closer together than this belong to one burst. */
const BURST_GAP_MS = 2_000;

interface Schedule {
  delayMs: number;
  lastChangeTime: number;
  timer?: ReturnType<typeof setTimeout>;
}

/** Coalesces refreshes by key. A single change is refreshed almost at once; during a burst the delay grows. */
export class RefreshScheduler {
  private readonly schedules = new Map<string, Schedule>();

  constructor(private readonly refresh: (keyPrefix: ResourceKey) => void) {}

  scheduleRefresh(keyPrefix: ResourceKey): void {
    const key = serializeKey(keyPrefix);
    const schedule = this.schedules.get(key) ?? {
      delayMs: INITIAL_DELAY_MS,
      lastChangeTime: 0,
    };
    this.schedules.set(key, schedule);

    if (Date.now() - schedule.lastChangeTime > BURST_GAP_MS) {
      schedule.delayMs = INITIAL_DELAY_MS;
    }
    schedule.lastChangeTime = Date.now();
    schedule.timer ??= setTimeout(() => {
      schedule.timer = undefined;
      schedule.delayMs = Math.min(
        schedule.delayMs * DELAY_GROWTH_FACTOR,
        MAX_DELAY_MS,
      );
      this.refresh(keyPrefix);
    }, schedule.delayMs);
  }

  cancelRefreshes(): void {
    this.schedules.forEach(({ timer }) => clearTimeout(timer));
    this.schedules.clear();
  }
}
