import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { formatNumber, printTable } from '../../benchmarks/support/report';
import { parseRecords } from './parseRecords';
import { runRecords } from './runRecords';

const MAX_REPORTED_FAILURES_PER_FILE = 10;

const paths = process.argv.slice(2);
if (paths.length === 0) {
  console.error('Usage: npm run test:conformance -- FILE...');
  process.exit(2);
}

const rows: string[][] = [];
let totalPassedCount = 0;
let totalFailedCount = 0;
for (const path of paths) {
  const { passedCount, skippedCount, failures } = runRecords(
    parseRecords(readFileSync(path, 'utf8')),
  );
  for (const { record, reason } of failures.slice(
    0,
    MAX_REPORTED_FAILURES_PER_FILE,
  )) {
    console.log(`${path}:${record.lineNumber}\n  ${record.sql}\n  ${reason}`);
  }
  const counts = [passedCount, failures.length, skippedCount];
  rows.push([basename(path), ...counts.map(count => formatNumber(count))]);
  totalPassedCount += passedCount;
  totalFailedCount += failures.length;
}

printTable(['File', 'Passed', 'Failed', 'Skipped index statements'], rows).then(
  () => console.log(`${totalPassedCount} passed, ${totalFailedCount} failed`),
);
process.exitCode = totalFailedCount === 0 ? 0 : 1;
