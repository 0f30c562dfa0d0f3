/**
 * The server that the app signs in to unless the user enters another. Set it to the deployment's
 * https address for a release. On Android, `adb reverse tcp:8000 tcp:8000` forwards this default.
 */
export const DEFAULT_SERVER_URL = 'http://localhost:8000';

export const REQUEST_TIMEOUT_MS = 15_000;

/** For uploads, snapshots and other calls whose duration grows with the data. */
export const TRANSFER_TIMEOUT_MS = 5 * 60_000;

export const ROWS_PER_PAGE = 50;

export const MAX_BATCH_SIZE = 100;
