const ENGINE_NAME = 'sqlite';

interface RecordBase {
  sql: string;
  lineNumber: number;
}

export interface StatementRecord extends RecordBase {
  kind: 'statement';
  expectsError: boolean;
}

export interface QueryRecord extends RecordBase {
  kind: 'query';
  /** One letter for each column: I for integer, R for real, T for text. */
  columnTypes: string;
  sortMode: string;
  /** Queries with the same label must have the same result. */
  label: string | undefined;
  /** Null if the record has no `----` line. */
  expectedLines: string[] | null;
}

export type TestRecord = StatementRecord | QueryRecord;

interface Block {
  lines: string[];
  lineNumber: number;
}

function splitIntoBlocks(text: string): Block[] {
  const blocks: Block[] = [];
  let block: Block | null = null;
  for (const [index, line] of text.split(/\r?\n/).entries()) {
    if (line.trim() === '') {
      block = null;
    } else if (!line.startsWith('#')) {
      if (block === null) {
        block = { lines: [], lineNumber: index + 1 };
        blocks.push(block);
      }
      block.lines.push(line);
    }
  }
  return blocks;
}

function isConditionMet(line: string): boolean {
  const [directive, engineName] = line.split(/\s+/);
  return (directive === 'onlyif') === (engineName === ENGINE_NAME);
}

/** Returns the records of a sqllogictest file that apply to SQLite, up to any `halt`. */
export function parseRecords(text: string): TestRecord[] {
  const records: TestRecord[] = [];
  for (const { lines, lineNumber } of splitIntoBlocks(text)) {
    const headerIndex = lines.findIndex(
      line => !/^(skipif|onlyif)\s/.test(line),
    );
    if (
      headerIndex === -1 ||
      !lines.slice(0, headerIndex).every(isConditionMet)
    ) {
      continue;
    }
    const [kind, ...options] = lines[headerIndex].trim().split(/\s+/);
    const body = lines.slice(headerIndex + 1);
    if (kind === 'halt') {
      break;
    }
    if (kind === 'statement') {
      records.push({
        kind,
        sql: body.join('\n'),
        expectsError: options[0] === 'error',
        lineNumber,
      });
    } else if (kind === 'query') {
      const [columnTypes, sortMode = 'nosort', label] = options;
      const separatorIndex = body.indexOf('----');
      const sql = (
        separatorIndex === -1 ? body : body.slice(0, separatorIndex)
      ).join('\n');
      const expectedLines =
        separatorIndex === -1 ? null : body.slice(separatorIndex + 1);
      records.push({
        kind,
        sql,
        columnTypes,
        sortMode,
        label,
        expectedLines,
        lineNumber,
      });
    } else if (kind !== 'hash-threshold') {
      throw new Error(`Unknown record type "${kind}" on line ${lineNumber}.`);
    }
  }
  return records;
}
