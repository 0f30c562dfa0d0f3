import { readFileSync } from 'node:fs';
import path from 'node:path';
import { formatCurrency, outlineScript } from '../../engine/sql';
import { BUILT_IN_FUNCTION_NAMES } from '../../engine/sql/functions/builtInFunctions';
import { InMemoryDatabase } from './InMemoryDatabase';

const reference = readFileSync(
  path.join(__dirname, '../../docs/sql.md'),
  'utf8',
);
const examples = [...reference.matchAll(/```sql\n(.*?)```/gs)].map(
  ([, sql]) => sql,
);

function formatValue(value, type) {
  if (value === null) {
    return 'NULL';
  }
  return type === 'currency' ? formatCurrency(value) : String(value);
}

function formatResult({ columns, rows = [] }) {
  return rows.map(
    row =>
      `--> ${row.map((value, index) => formatValue(value, columns[index].type)).join(' | ')}`,
  );
}

describe('the SQL reference', () => {
  it.each(examples.map((sql, index) => [index, sql]))(
    'shows the result of example %i',
    (index, sql) => {
      const database = new InMemoryDatabase({
        functions: [{ name: 'double', params: ['x'], body: 'return x * 2' }],
      });
      database.runScript(examples.slice(0, index).join('\n'));

      const lines = outlineScript(sql).flatMap(source =>
        formatResult(database.runStatement(source)),
      );

      expect(lines).toEqual(sql.match(/^--> .*/gm) ?? []);
    },
  );

  it('lists every built-in function', () => {
    expect(
      BUILT_IN_FUNCTION_NAMES.filter(
        name => !reference.includes(`\`${name}\``),
      ),
    ).toEqual([]);
  });
});
