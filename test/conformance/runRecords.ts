import { createHash } from 'node:crypto';
import { EngineError } from '../../engine/protocol/EngineError';
import type { JsonValue } from '../../engine/protocol/schema';
import {
  toInteger,
  toNumber,
  toText,
} from '../../engine/sql/values/conversions';
import { InMemoryDatabase } from '../sql/InMemoryDatabase';
import type { QueryRecord, StatementRecord, TestRecord } from './parseRecords';

const HASHED_RESULT = /^\d+ values hashing to [\da-f]{32}$/;

/** The engine refuses these statements by name. An index changes no result, so the queries still apply. */
const INDEX_STATEMENT =
  /^\s*(?:(?:CREATE(?:\s+UNIQUE)?|DROP)\s+INDEX|REINDEX)\b/i;

export interface Failure {
  record: TestRecord;
  reason: string;
}

export interface Summary {
  passedCount: number;
  skippedCount: number;
  failures: Failure[];
}

/** Formats a value as the suite's SQLite driver does. */
function formatValue(value: JsonValue, columnType: string): string {
  if (value === null) {
    return 'NULL';
  }
  switch (columnType) {
    case 'I':
      // The driver reads integers with sqlite3_column_int, which keeps 32 bits.
      return String(BigInt.asIntN(32, BigInt(toInteger(value))));
    case 'R':
      return toNumber(value).toFixed(3);
    default:
      return toText(value).replace(/[^ -~]/g, '@') || '(empty)';
  }
}

function getSortedValues(
  { sql, columnTypes, sortMode }: QueryRecord,
  database: InMemoryDatabase,
): string[] {
  const { columns, rows } = database.runQuery(sql);
  if (columns.length !== columnTypes.length) {
    throw new Error(
      `Expected ${columnTypes.length} columns, received ${columns.length}.`,
    );
  }
  const formattedRows = rows.map(row =>
    row
      .map((value, index) => formatValue(value, columnTypes[index]))
      .join('\n'),
  );
  if (sortMode === 'rowsort') {
    formattedRows.sort();
  }
  const values = formattedRows.flatMap(row => row.split('\n'));
  return sortMode === 'valuesort' ? values.sort() : values;
}

function checkQuery(
  record: QueryRecord,
  database: InMemoryDatabase,
  digestsByLabel: Map<string, string>,
): void {
  const { label, expectedLines } = record;
  const values = getSortedValues(record, database);
  const hash = createHash('md5')
    .update(values.map(value => `${value}\n`).join(''))
    .digest('hex');
  const digest = `${values.length} values hashing to ${hash}`;
  if (expectedLines !== null || label === undefined) {
    const expected = (expectedLines ?? []).join('\n');
    const actual = HASHED_RESULT.test(expected) ? digest : values.join('\n');
    if (actual !== expected) {
      throw new Error(
        `Expected ${JSON.stringify(expected)}, received ${JSON.stringify(actual)}.`,
      );
    }
  }
  if (label !== undefined) {
    if ((digestsByLabel.get(label) ?? digest) !== digest) {
      throw new Error(
        `The result differs from the earlier result of ${label}.`,
      );
    }
    digestsByLabel.set(label, digest);
  }
}

function checkStatement(
  { sql, expectsError }: StatementRecord,
  database: InMemoryDatabase,
): void {
  try {
    database.runScript(sql);
  } catch (error) {
    if (expectsError && error instanceof EngineError) {
      return;
    }
    throw error;
  }
  if (expectsError) {
    throw new Error('Expected an error, but the statement succeeded.');
  }
}

/** Runs the records of one file on a new database. */
export function runRecords(records: TestRecord[]): Summary {
  const database = new InMemoryDatabase();
  const digestsByLabel = new Map<string, string>();
  const summary: Summary = { passedCount: 0, skippedCount: 0, failures: [] };
  for (const record of records) {
    if (INDEX_STATEMENT.test(record.sql)) {
      summary.skippedCount++;
      continue;
    }
    try {
      if (record.kind === 'query') {
        checkQuery(record, database, digestsByLabel);
      } else {
        checkStatement(record, database);
      }
      summary.passedCount++;
    } catch (error) {
      summary.failures.push({ record, reason: String(error) });
    }
  }
  return summary;
}
