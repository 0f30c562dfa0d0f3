import type { CellValue, ColumnType } from '../../protocol/schema';
import type { Query } from './statementNodes';

export type ComparisonOperator = '=' | '<>' | '<' | '<=' | '>' | '>=' | 'IS';
export type ArithmeticOperator = '+' | '-' | '*' | '/' | '%';

/** A syntax node. `offset` is the index in the statement's text that its errors point to. */
type Node<Kind extends string, Fields> = {
  kind: Kind;
  offset: number;
} & Fields;

/** A name that embedded JavaScript reads, and the property that it reads from it, if any. */
export interface JavaScriptReference {
  name: string;
  property: string | null;
}

export type Expression =
  | Node<'literal', { value: CellValue; isDecimal?: boolean }>
  | Node<'parameter', { label: string; key: number | string }>
  | Node<
      'name',
      { name: string; isDoubleQuoted: boolean; isInJavaScriptCall: boolean }
    >
  // `a.b` is a column of table `a` or a property of value `a`. The planner decides.
  | Node<'member', { object: Expression; name: string }>
  | Node<'index', { object: Expression; index: Expression }>
  | Node<
      'call',
      {
        name: string;
        args: Expression[];
        isDistinct: boolean;
        filter: Expression | null;
      }
    >
  | Node<'methodCall', { object: Expression; name: string; args: Expression[] }>
  | Node<'new', { path: string[]; args: Expression[] }>
  | Node<'javascript', { code: string; references: JavaScriptReference[] }>
  | Node<'unary', { operator: '-' | '+' | 'NOT'; operand: Expression }>
  | Node<'logical', { operator: 'AND' | 'OR'; operands: Expression[] }>
  | Node<
      'comparison',
      { operator: ComparisonOperator; left: Expression; right: Expression }
    >
  | Node<
      'arithmetic',
      { operator: ArithmeticOperator; left: Expression; right: Expression }
    >
  | Node<'concatenation', { left: Expression; right: Expression }>
  | Node<'between', { operand: Expression; low: Expression; high: Expression }>
  | Node<
      'like',
      { operand: Expression; pattern: Expression; escape: Expression | null }
    >
  | Node<'inList', { operand: Expression; items: Expression[] }>
  | Node<'inQuery', { operand: Expression; query: Query }>
  | Node<'exists', { query: Query }>
  | Node<'subquery', { query: Query }>
  | Node<
      'case',
      {
        operand: Expression | null;
        branches: CaseBranch[];
        fallback: Expression | null;
      }
    >
  | Node<'cast', { operand: Expression; type: ColumnType; scale?: number }>
  | Node<'noCase', { operand: Expression }>;

export interface CaseBranch {
  condition: Expression;
  result: Expression;
}

export type ExpressionOf<Kind extends Expression['kind']> = Extract<
  Expression,
  { kind: Kind }
>;
