import type { ExecutionMonitor } from '../sql';

const HEARTBEAT_INTERVAL_MS = 50;

/** Returns a monitor that calls `sendHeartbeat` outside user code, at most once per interval. */
export function createHeartbeatMonitor(
  sendHeartbeat: () => void,
): ExecutionMonitor {
  const getTime = Date.now;
  let lastSentAt = 0;

  function sendHeartbeatIfDue(): void {
    const now = getTime();
    // The absolute value keeps heartbeats flowing when the system clock is set back.
    if (Math.abs(now - lastSentAt) >= HEARTBEAT_INTERVAL_MS) {
      lastSentAt = now;
      sendHeartbeat();
    }
  }

  return {
    onProgress: sendHeartbeatIfDue,
    onUserCallStart() {},
    onUserCallEnd: sendHeartbeatIfDue,
  };
}
