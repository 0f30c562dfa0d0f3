import fc, { type Arbitrary } from 'fast-check';

type Sql = Arbitrary<string>;

const TABLE_NAMES = ['t1', 't2', 't3'];

/** A template tag that fills each placeholder with a generated fragment. */
function sql(strings: TemplateStringsArray, ...fragments: Sql[]): Sql {
  return fc.tuple(...fragments).map(values => String.raw(strings, ...values));
}

const oneOf = fc.constantFrom<string[]>;
const table = oneOf(...TABLE_NAMES);
const integerLiteral = oneOf('NULL', '-2', '0', '1', '2', '3', '7');
/** Multiples of 0.25, whose sums and products are exact in any order. */
const realLiteral = oneOf('NULL', '-1.5', '0.25', '1.0', '2.0', '2.5');
const textLiteral = oneOf(
  'NULL',
  "''",
  "'a'",
  "'A'",
  "'ab'",
  "'b a '",
  "'1'",
  "'2'",
);
const comparison = oneOf('=', '=', '<>', '<', '<=', '>', '>=', 'IS', 'IS NOT');
const optionalNot = oneOf('', 'NOT');
const optionalDistinct = oneOf('', '', 'DISTINCT');

interface Expressions {
  integer: Sql;
  number: Sql;
  text: Sql;
  condition: Sql;
}

function createLeafExpressions(aliases: string[]): Expressions {
  const alias = oneOf(...aliases);
  const integer = fc.oneof(sql`${alias}.i`, sql`${alias}.j`, integerLiteral);
  const number = fc.oneof(integer, sql`${alias}.r`, realLiteral);
  const text = fc.oneof(sql`${alias}.s`, textLiteral);
  return {
    integer,
    number,
    text,
    condition: sql`(${integer} ${comparison} ${number})`,
  };
}

/** Returns expressions of up to `depth` operators on the tables `aliases`. */
function createExpressions(aliases: string[], depth: number): Expressions {
  if (depth === 0) {
    return createLeafExpressions(aliases);
  }
  const { integer, number, text, condition } = createExpressions(
    aliases,
    depth - 1,
  );
  const inner = createExpressions([...aliases, `q${depth}`], depth - 1);
  const innerAlias = fc.constant(`q${depth}`);
  const innerRows = sql`FROM ${table} ${innerAlias} WHERE ${inner.condition}`;
  // A computed real number is never compared with text: SQLite prints 2.0 as '2.0', and the engine as '2'.
  const mixValues = (createSql: (value: Sql, column: Sql) => Sql) =>
    fc.oneof(
      createSql(number, oneOf('i', 'r')),
      createSql(fc.oneof(integer, text), oneOf('i', 'r', 's')),
    );
  return {
    integer: fc.oneof(
      integer,
      sql`(${integer} ${oneOf('+', '-', '*', '/', '%')} ${integer})`,
      sql`${oneOf('ABS', '- ')}(${integer})`,
      sql`${oneOf('COALESCE', 'NULLIF', 'MIN', 'MAX')}(${integer}, ${integer})`,
      sql`LENGTH(${text})`,
      sql`INSTR(${text}, ${text})`,
      sql`CAST(${fc.oneof(number, text)} AS INTEGER)`,
      sql`(SELECT ${oneOf('COUNT', 'SUM', 'MAX')}(${innerAlias}.i) ${innerRows})`,
    ),
    number: fc.oneof(
      number,
      sql`(${number} ${oneOf('+', '-', '*')} ${number})`,
      sql`(${number} / ${oneOf('2', '4.0', '0')})`,
      sql`${oneOf('ABS', 'ROUND', '- ')}(${number})`,
      sql`${oneOf('COALESCE', 'NULLIF')}(${number}, ${number})`,
      sql`CASE WHEN ${condition} THEN ${number} ELSE ${number} END`,
      mixValues(value => sql`CASE ${value} WHEN ${value} THEN ${number} END`),
    ),
    text: fc.oneof(
      text,
      sql`(${text} || ${fc.oneof(text, integer)})`,
      sql`${oneOf('UPPER', 'LOWER', 'TRIM')}(${text})`,
      sql`SUBSTR(${text}, ${integer}, ${integer})`,
      sql`REPLACE(${text}, 'a', ${text})`,
    ),
    condition: fc.oneof(
      condition,
      mixValues(value => sql`(${value} ${comparison} ${value})`),
      sql`(${optionalNot} ${condition} ${oneOf('AND', 'OR')} ${condition})`,
      mixValues(
        value => sql`(${value} ${optionalNot} BETWEEN ${value} AND ${value})`,
      ),
      mixValues(
        value => sql`(${value} ${optionalNot} IN (${value}, ${value}))`,
      ),
      mixValues(
        (value, column) =>
          sql`(${value} ${optionalNot} IN (SELECT ${innerAlias}.${column} ${innerRows}))`,
      ),
      sql`(${optionalNot} EXISTS (SELECT 1 ${innerRows}))`,
      sql`(${text} ${optionalNot} LIKE ${oneOf("'a%'", "'%A%'", "'_'", "'%b'", "'_%_'")})`,
    ),
  };
}

function createJoinCondition(aliases: string[]): Sql {
  const equality = sql`${oneOf(...aliases)}.i = ${oneOf(...aliases.slice(-1))}.${oneOf('i', 'j', 'r', 's')}`;
  const { condition } = createExpressions(aliases, 1);
  return fc.oneof(equality, sql`${equality} AND ${condition}`, condition);
}

function createSelect(aliases: string[], from: Sql): Sql {
  const { integer, number, text, condition } = createExpressions(aliases, 2);
  const leaves = createLeafExpressions(aliases);
  const value = fc.oneof(integer, number, text, condition);
  const rows = sql`FROM ${from} ${fc.oneof(oneOf(''), sql`WHERE ${condition}`)}`;
  const aggregate = sql`${oneOf('COUNT', 'SUM', 'AVG', 'MIN', 'MAX', 'TOTAL')}(${optionalDistinct} ${number})`;
  return fc.oneof(
    sql`SELECT ${optionalDistinct} ${value}, ${value}, ${value} ${rows}`,
    sql`SELECT COUNT(*), ${aggregate}, MIN(${text}) ${rows}`,
    sql`SELECT ${value}, ${aggregate}, ${aggregate} ${rows} GROUP BY 1`,
    sql`SELECT ${leaves.integer}, ${leaves.text}, ${aggregate} ${rows} GROUP BY 1, 2 HAVING ${aggregate} ${comparison} 1`,
  );
}

const source = fc.oneof(
  table,
  table,
  sql`(SELECT ${optionalDistinct} i, j, r, s FROM ${table} d WHERE ${createLeafExpressions(['d']).condition})`,
);
const join = oneOf('JOIN', 'LEFT JOIN', 'RIGHT JOIN');
const twoTables = sql`${source} a ${join} ${source} b ON ${createJoinCondition(['a', 'b'])}`;
const select = fc.oneof(
  createSelect(['a'], sql`${source} a`),
  createSelect(['a', 'b'], fc.oneof(twoTables, sql`${source} a, ${source} b`)),
  createSelect(
    ['a', 'b', 'c'],
    sql`${twoTables} ${join} ${source} c ON ${createJoinCondition(['a', 'b', 'c'])}`,
  ),
);
const compound = sql`${select} ${oneOf('UNION', 'UNION ALL', 'INTERSECT', 'EXCEPT')} ${select}`;
const direction = oneOf('', 'DESC', 'NULLS LAST');

/** A query of three columns that is sorted by all of them, so that it has one correct result. */
export const queryArbitrary = sql`${fc.oneof(select, select, compound)}
  ORDER BY 2 ${direction}, 1 ${direction}, 3 ${oneOf('', '', 'LIMIT 3', 'LIMIT 2 OFFSET 1')}`;

const target = createExpressions(['t1'], 1);
const targetLeaves = createLeafExpressions(['t1']);

/** A statement that writes to `t1`. */
export const writeArbitrary = fc.oneof(
  sql`UPDATE t1 SET i = ${targetLeaves.integer} + 1, s = ${targetLeaves.text} WHERE ${targetLeaves.condition}`,
  sql`DELETE FROM t1 WHERE ${target.condition}`,
  sql`INSERT INTO t1 (s, j, r) SELECT ${target.text}, ${target.integer}, ${target.number} FROM t1 WHERE ${target.condition}`,
);

const row = sql`(${integerLiteral}, ${integerLiteral}, ${realLiteral}, ${textLiteral})`;

/** A script that creates and fills the tables. */
export const setupArbitrary = fc
  .tuple(...TABLE_NAMES.map(() => fc.array(row, { maxLength: 6, size: 'max' })))
  .map(tableRows =>
    TABLE_NAMES.flatMap((name, index) => [
      `CREATE TABLE ${name} (i INTEGER, j INTEGER, r REAL, s TEXT);`,
      ...tableRows[index].map(
        values => `INSERT INTO ${name} VALUES ${values};`,
      ),
    ]).join(' '),
  );
