import fc, { type Arbitrary } from 'fast-check';

type Sql = Arbitrary<string>;

const TABLE_NAMES = ['t1', 't2', 't3'];

/** A template tag that fills each placeholder with a generated fragment. */
function combineSql(strings: TemplateStringsArray, ...fragments: Sql[]): Sql {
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
  const integer = fc.oneof(
    combineSql`${alias}.i`,
    combineSql`${alias}.j`,
    integerLiteral,
  );
  const number = fc.oneof(integer, combineSql`${alias}.r`, realLiteral);
  const text = fc.oneof(combineSql`${alias}.s`, textLiteral);
  return {
    integer,
    number,
    text,
    condition: combineSql`(${integer} ${comparison} ${number})`,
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
  const innerRows = combineSql`FROM ${table} ${innerAlias} WHERE ${inner.condition}`;
  // A computed real number is never compared with text: SQLite prints 2.0 as '2.0', and the engine as '2'.
  const mixValues = (createSql: (value: Sql, column: Sql) => Sql) =>
    fc.oneof(
      createSql(number, oneOf('i', 'r')),
      createSql(fc.oneof(integer, text), oneOf('i', 'r', 's')),
    );
  return {
    integer: fc.oneof(
      integer,
      combineSql`(${integer} ${oneOf('+', '-', '*', '/', '%')} ${integer})`,
      combineSql`${oneOf('ABS', '- ')}(${integer})`,
      combineSql`${oneOf('COALESCE', 'NULLIF', 'MIN', 'MAX')}(${integer}, ${integer})`,
      combineSql`LENGTH(${text})`,
      combineSql`INSTR(${text}, ${text})`,
      combineSql`CAST(${fc.oneof(number, text)} AS INTEGER)`,
      combineSql`(SELECT ${oneOf('COUNT', 'SUM', 'MAX')}(${innerAlias}.i) ${innerRows})`,
    ),
    number: fc.oneof(
      number,
      combineSql`(${number} ${oneOf('+', '-', '*')} ${number})`,
      combineSql`(${number} / ${oneOf('2', '4.0', '0')})`,
      combineSql`${oneOf('ABS', 'ROUND', '- ')}(${number})`,
      combineSql`${oneOf('COALESCE', 'NULLIF')}(${number}, ${number})`,
      combineSql`CASE WHEN ${condition} THEN ${number} ELSE ${number} END`,
      mixValues(
        value => combineSql`CASE ${value} WHEN ${value} THEN ${number} END`,
      ),
    ),
    text: fc.oneof(
      text,
      combineSql`(${text} || ${fc.oneof(text, integer)})`,
      combineSql`${oneOf('UPPER', 'LOWER', 'TRIM')}(${text})`,
      combineSql`SUBSTR(${text}, ${integer}, ${integer})`,
      combineSql`REPLACE(${text}, 'a', ${text})`,
    ),
    condition: fc.oneof(
      condition,
      mixValues(value => combineSql`(${value} ${comparison} ${value})`),
      combineSql`(${optionalNot} ${condition} ${oneOf('AND', 'OR')} ${condition})`,
      mixValues(
        value =>
          combineSql`(${value} ${optionalNot} BETWEEN ${value} AND ${value})`,
      ),
      mixValues(
        value => combineSql`(${value} ${optionalNot} IN (${value}, ${value}))`,
      ),
      mixValues(
        (value, column) =>
          combineSql`(${value} ${optionalNot} IN (SELECT ${innerAlias}.${column} ${innerRows}))`,
      ),
      combineSql`(${optionalNot} EXISTS (SELECT 1 ${innerRows}))`,
      combineSql`(${text} ${optionalNot} LIKE ${oneOf("'a%'", "'%A%'", "'_'", "'%b'", "'_%_'")})`,
    ),
  };
}

function createJoinCondition(aliases: string[]): Sql {
  const equality = combineSql`${oneOf(...aliases)}.i = ${oneOf(...aliases.slice(-1))}.${oneOf('i', 'j', 'r', 's')}`;
  const { condition } = createExpressions(aliases, 1);
  return fc.oneof(
    equality,
    combineSql`${equality} AND ${condition}`,
    condition,
  );
}

function createSelect(aliases: string[], from: Sql): Sql {
  const { integer, number, text, condition } = createExpressions(aliases, 2);
  const leaves = createLeafExpressions(aliases);
  const value = fc.oneof(integer, number, text, condition);
  const rows = combineSql`FROM ${from} ${fc.oneof(oneOf(''), combineSql`WHERE ${condition}`)}`;
  const aggregate = combineSql`${oneOf('COUNT', 'SUM', 'AVG', 'MIN', 'MAX', 'TOTAL')}(${optionalDistinct} ${number})`;
  return fc.oneof(
    combineSql`SELECT ${optionalDistinct} ${value}, ${value}, ${value} ${rows}`,
    combineSql`SELECT COUNT(*), ${aggregate}, MIN(${text}) ${rows}`,
    combineSql`SELECT ${value}, ${aggregate}, ${aggregate} ${rows} GROUP BY 1`,
    combineSql`SELECT ${leaves.integer}, ${leaves.text}, ${aggregate} ${rows} GROUP BY 1, 2 HAVING ${aggregate} ${comparison} 1`,
  );
}

const source = fc.oneof(
  table,
  table,
  combineSql`(SELECT ${optionalDistinct} i, j, r, s FROM ${table} d WHERE ${createLeafExpressions(['d']).condition})`,
);
const join = oneOf('JOIN', 'LEFT JOIN', 'RIGHT JOIN');
const twoTables = combineSql`${source} a ${join} ${source} b ON ${createJoinCondition(['a', 'b'])}`;
const select = fc.oneof(
  createSelect(['a'], combineSql`${source} a`),
  createSelect(
    ['a', 'b'],
    fc.oneof(twoTables, combineSql`${source} a, ${source} b`),
  ),
  createSelect(
    ['a', 'b', 'c'],
    combineSql`${twoTables} ${join} ${source} c ON ${createJoinCondition(['a', 'b', 'c'])}`,
  ),
);
const compound = combineSql`${select} ${oneOf('UNION', 'UNION ALL', 'INTERSECT', 'EXCEPT')} ${select}`;
const direction = oneOf('', 'DESC', 'NULLS LAST');

/** A query of three columns that is sorted by all of them, so that it has one correct result. */
export const queryArbitrary = combineSql`${fc.oneof(select, select, compound)}
  ORDER BY 2 ${direction}, 1 ${direction}, 3 ${oneOf('', '', 'LIMIT 3', 'LIMIT 2 OFFSET 1')}`;

const target = createExpressions(['t1'], 1);
const targetLeaves = createLeafExpressions(['t1']);

/** A statement that writes to `t1`. */
export const writeArbitrary = fc.oneof(
  combineSql`UPDATE t1 SET i = ${targetLeaves.integer} + 1, s = ${targetLeaves.text} WHERE ${targetLeaves.condition}`,
  combineSql`DELETE FROM t1 WHERE ${target.condition}`,
  combineSql`INSERT INTO t1 (s, j, r) SELECT ${target.text}, ${target.integer}, ${target.number} FROM t1 WHERE ${target.condition}`,
);

const row = combineSql`(${integerLiteral}, ${integerLiteral}, ${realLiteral}, ${textLiteral})`;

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
