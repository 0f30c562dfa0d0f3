import {
  getStatementError,
  selectColumn,
  selectRows,
} from '../../../test/sql/fixtures';
import { InMemoryDatabase } from '../../../test/sql/InMemoryDatabase';
import fc from 'fast-check';

describe('ORDER BY', () => {
  it('sorts by a column without returning it', () => {
    expect(selectRows('SELECT name FROM dishes ORDER BY id DESC')).toEqual([
      ['Soup'],
      ['Bun'],
      ['Tea'],
    ]);
  });

  it.each([
    ['stock', [2, 1, 3]],
    ['stock DESC', [3, 1, 2]],
    ['stock NULLS LAST', [1, 3, 2]],
    ['stock DESC NULLS FIRST', [2, 3, 1]],
    ['LENGTH(name), 1 DESC', [2, 1, 3]],
    ['LENGTH(name) DESC', [3, 1, 2]],
  ])('sorts by %s', (terms, expected) => {
    expect(selectColumn(`SELECT id FROM dishes ORDER BY ${terms}`)).toEqual(
      expected,
    );
  });

  it('prefers an alias to a column', () => {
    expect(selectColumn('SELECT -id AS id FROM dishes ORDER BY id')).toEqual([
      -3, -2, -1,
    ]);
  });

  it('puts NULL before numbers, and numbers before text', () => {
    expect(
      selectColumn("VALUES ('a'), ('B'), (10), (NULL), (9) ORDER BY 1"),
    ).toEqual([null, 9, 10, 'B', 'a']);
  });

  it('ignores case with COLLATE NOCASE', () => {
    expect(
      selectColumn("VALUES ('B'), ('a') ORDER BY 1 COLLATE NOCASE"),
    ).toEqual(['a', 'B']);
  });

  it('sorts many texts as a stable comparison sort does, with or without LIMIT', () => {
    const text = fc.option(
      fc.string({
        unit: fc.constantFrom(
          'a',
          'tea ',
          '\0',
          '\uffff',
          '😀',
          'é'.repeat(130),
        ),
        maxLength: 5,
      }),
    );
    const texts = fc.array(text, { minLength: 300, maxLength: 400 });
    const database = new InMemoryDatabase().runScript(
      'CREATE TABLE t (label TEXT, position INT)',
    );

    fc.assert(
      fc.property(
        texts,
        fc.constantFrom('ASC', 'DESC'),
        fc.constantFrom(3, 70, 1000),
        (labels, direction, limit) => {
          const rows = labels.map((label, index) => [label, index]);
          const ascendingLabels = [
            null,
            ...new Set(labels.filter(label => label !== null).sort()),
          ];
          const orderedLabels =
            direction === 'ASC' ? ascendingLabels : ascendingLabels.reverse();
          const expected = orderedLabels
            .flatMap(label => rows.filter(row => row[0] === label))
            .slice(0, limit);
          database.loadRows('t', rows);

          expect(
            selectRows(
              `SELECT * FROM t ORDER BY label ${direction} LIMIT ${limit}`,
              database,
            ),
          ).toEqual(expected);
        },
      ),
      { seed: 1, numRuns: 20 },
    );
  });
});

describe('LIMIT', () => {
  it.each([
    ['LIMIT 2', [1, 2]],
    ['LIMIT 0', []],
    ['LIMIT 1 OFFSET 1', [2]],
    ['LIMIT 2, 1', [3]],
    ['LIMIT -1 OFFSET 1', [2, 3]],
    ['OFFSET 2', [3]],
    ['ORDER BY id DESC LIMIT 1 OFFSET 2', [1]],
  ])('applies %s', (clause, expected) => {
    expect(selectColumn(`SELECT id FROM dishes ${clause}`)).toEqual(expected);
  });

  it.each(['1.5', "'many'", 'NULL'])('refuses LIMIT %s', limit => {
    expect(
      getStatementError(`SELECT id FROM dishes LIMIT ${limit}`).message,
    ).toMatch(/^LIMIT takes a whole number/);
  });
});
