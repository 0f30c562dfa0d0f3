import { parseRecords } from './parseRecords';
import { runRecords } from './runRecords';

const HASH_OF_1_AND_2 = '6ddb4095eb719e2a9f0a3f95677d24e0';

function countOutcomes(text) {
  const { passedCount, skippedCount, failures } = runRecords(
    parseRecords(text),
  );
  return { passedCount, failedCount: failures.length, skippedCount };
}

describe('the sqllogictest runner', () => {
  it.each([
    'statement ok\nCREATE TABLE t (a INT)',
    'statement error\nDROP TABLE missing',
    "query IRTT nosort\nSELECT 1.9, 2, '', NULL\n----\n1\n2.000\n(empty)\nNULL",
    'query II rowsort\nVALUES (9, 1), (10, 2)\n----\n10\n2\n9\n1',
    `query II valuesort\nSELECT 2, 1\n----\n2 values hashing to ${HASH_OF_1_AND_2}`,
    'skipif mysql # comment\nonlyif sqlite\nquery I\nSELECT 1\n----\n1',
  ])('passes %j', text => {
    expect(countOutcomes(text)).toMatchObject({
      passedCount: 1,
      failedCount: 0,
    });
  });

  it.each([
    'statement ok\nDROP TABLE missing',
    'statement error\nSELECT 1',
    'query I\nSELECT 1\n----\n2',
    'query I\nSELECT 1\n----',
    'query I\nSELECT 1, 2\n----\n1\n2',
    `query II nosort\nSELECT 2, 1\n----\n2 values hashing to ${HASH_OF_1_AND_2}`,
  ])('fails %j', text => {
    expect(countOutcomes(text)).toMatchObject({
      passedCount: 0,
      failedCount: 1,
    });
  });

  it.each(['skipif sqlite\n', 'onlyif mysql\n', 'halt\n\n'])(
    'does not run a record after %j',
    prefix => {
      expect(countOutcomes(`${prefix}statement ok\nSELECT 1`).passedCount).toBe(
        0,
      );
    },
  );

  it('fails a query whose result differs from an earlier one with its label', () => {
    expect(
      countOutcomes(
        'query I nosort same\nSELECT 1\n\nquery I nosort same\nSELECT 2',
      ).failedCount,
    ).toBe(1);
  });

  it('counts an index statement as skipped and not as passed', () => {
    expect(countOutcomes('statement ok\nCREATE INDEX i ON t (a)')).toEqual({
      passedCount: 0,
      failedCount: 0,
      skippedCount: 1,
    });
  });
});
