import { readFileSync } from 'node:fs';
import { parseRecords } from './parseRecords';
import { runRecords } from './runRecords';

const MAX_REPORTED_FAILURES_PER_FILE = 10;

const paths = process.argv.slice(2);
if (paths.length === 0) {
  console.error('Usage: npm run test:conformance -- FILE...');
  process.exit(2);
}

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
  const skipped =
    skippedCount > 0 ? `, ${skippedCount} index statements skipped` : '';
  console.log(
    `${path}: ${passedCount} passed, ${failures.length} failed${skipped}`,
  );
  totalPassedCount += passedCount;
  totalFailedCount += failures.length;
}

console.log(`${totalPassedCount} passed, ${totalFailedCount} failed`);
process.exitCode = totalFailedCount === 0 ? 0 : 1;
