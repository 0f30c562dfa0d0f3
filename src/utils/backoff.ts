const BASE_DELAY_MS = 500;
const MAX_DELAY_MS = 20_000;

/** Returns an exponentially growing delay for the 0-based `retryCount`, of which the upper half is random. */
export function getBackoffDelay(retryCount: number): number {
  const ceilingMs = Math.min(BASE_DELAY_MS * 2 ** retryCount, MAX_DELAY_MS);
  return (ceilingMs * (1 + Math.random())) / 2;
}

export function waitForDelay(delayMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, delayMs));
}
