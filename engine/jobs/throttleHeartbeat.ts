const HEARTBEAT_INTERVAL_MS = 50;

/** Returns a function that calls `sendHeartbeat` at most once per `HEARTBEAT_INTERVAL_MS`. */
export function throttleHeartbeat(sendHeartbeat: () => void): () => void {
  const getTime = Date.now;
  let lastSentAt = 0;
  return () => {
    const now = getTime();
    // The absolute value keeps heartbeats flowing when the system clock is set back.
    if (Math.abs(now - lastSentAt) >= HEARTBEAT_INTERVAL_MS) {
      lastSentAt = now;
      sendHeartbeat();
    }
  };
}
