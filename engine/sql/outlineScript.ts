import type { StatementOutline } from '../protocol/statements';
import {
  type ExecutionMonitor,
  NULL_MONITOR,
  ProgressCounter,
} from './ExecutionMonitor';
import {
  parseStatement,
  skipToStatement,
  validateSqlSize,
} from './parser/parseStatement';
import type { Statement } from './parser/statementNodes';
import { TokenStream } from './parser/TokenStream';
import { advancePosition, runWithErrorPositions } from './positions';
import { SqlError } from './SqlError';

function isDestructive(statement: Statement): boolean {
  switch (statement.kind) {
    case 'update':
    case 'delete':
      return statement.where === null;
    case 'alterTable':
      return statement.actions.some(action => action.kind === 'dropColumn');
    default:
      return statement.kind === 'dropTable';
  }
}

function outlineStatement(
  tokens: TokenStream,
): Omit<StatementOutline, 'statementNumber' | 'line' | 'column'> {
  const { start } = tokens.current;
  try {
    const statement = parseStatement(tokens);
    return {
      sql: tokens.sql.slice(start, tokens.consumedEnd),
      kind: statement.kind,
      targetTableName:
        statement.kind === 'select' ? null : statement.table.name,
      isDestructive: isDestructive(statement),
    };
  } catch (error) {
    if (!(error instanceof SqlError)) {
      throw error;
    }
    // The end of an invalid statement is unknown, so it takes the rest of the script.
    return {
      sql: tokens.sql.slice(start),
      kind: 'invalid',
      targetTableName: null,
      isDestructive: false,
    };
  }
}

/** Splits `sql` into statements, up to and including the first one that does not parse. */
export function outlineScript(
  sql: string,
  monitor: ExecutionMonitor = NULL_MONITOR,
): StatementOutline[] {
  return runWithErrorPositions({ sql }, () => {
    validateSqlSize(sql);
    const tokens = new TokenStream(sql, new ProgressCounter(monitor));
    const outlines: StatementOutline[] = [];
    let position = { line: 1, column: 1 };
    let positionOffset = 0;
    while (outlines.at(-1)?.kind !== 'invalid' && skipToStatement(tokens)) {
      position = advancePosition(
        position,
        sql.slice(positionOffset, tokens.current.start),
      );
      positionOffset = tokens.current.start;
      outlines.push({
        statementNumber: outlines.length + 1,
        ...position,
        ...outlineStatement(tokens),
      });
    }
    return outlines;
  });
}
