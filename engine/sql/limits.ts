export const MAX_SQL_BYTES = 1024 * 1024;
export const MAX_EXPRESSION_DEPTH = 200;
export const MAX_RESULT_ROWS = 100_000;
export const MAX_RESULT_COLUMNS = 2000;
export const MAX_JOINED_TABLES = 64;
export const MAX_ARGUMENTS = 1000;

/** Bounds the memory of one sort, grouping, DISTINCT, hash index or subquery result. */
export const MAX_INTERMEDIATE_ROWS = 1_000_000;
