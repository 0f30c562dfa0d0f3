export const REQUEST_TIMEOUT_MS = 15_000;

/** For uploads, snapshots and other calls whose duration grows with the data. */
export const TRANSFER_TIMEOUT_MS = 5 * 60_000;

export const ROWS_PER_PAGE = 50;

export const MAX_BATCH_SIZE = 100;
