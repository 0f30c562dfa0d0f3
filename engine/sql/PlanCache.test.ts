import { createMenuDatabase, selectValue } from '../../test/sql/fixtures';
import { PlanCache } from './PlanCache';

const CATALOG = { tables: [], functions: [], timeZone: 'UTC', locale: 'en-US' };

function getPlan(
  cache,
  { catalog = CATALOG, sql = 'SELECT ?', parameters = [1] } = {},
) {
  return cache.getOrCreatePlan(catalog, sql, parameters, () => ({}));
}

describe('PlanCache', () => {
  it('reuses a plan for an equal catalog', () => {
    const cache = new PlanCache();

    expect(getPlan(cache)).toBe(getPlan(cache, { catalog: { ...CATALOG } }));
  });

  it.each([
    { sql: 'SELECT -?' },
    { parameters: ['1'] },
    {
      catalog: { ...CATALOG, functions: [{ name: 'f', params: [], body: '' }] },
    },
  ])('plans again for %j', difference => {
    const cache = new PlanCache();

    expect(getPlan(cache)).not.toBe(getPlan(cache, difference));
  });

  it('evicts a plan after 100 others', () => {
    const cache = new PlanCache();
    const firstPlan = getPlan(cache);

    for (let index = 0; index < 100; index++) {
      getPlan(cache, { sql: `SELECT ${index}` });
    }

    expect(getPlan(cache)).not.toBe(firstPlan);
  });

  it.each([
    '(SELECT SUM(id) FROM dishes)',
    'SUM(b.id) FROM dishes a JOIN (SELECT id FROM dishes) b ON a.id = b.id',
  ])('reads current rows with the cached plan of %s', expression => {
    const database = createMenuDatabase();
    selectValue(expression, database);

    database.runScript(
      'DELETE FROM dishes WHERE id = 1; INSERT INTO dishes (id) VALUES (10)',
    );

    expect(selectValue(expression, database)).toBe(15);
  });

  it('reads the current time with a cached plan', () => {
    const database = createMenuDatabase();
    selectValue('CURRENT_DATE', database);

    database.currentTime = 0;

    expect(selectValue('CURRENT_DATE', database)).toBe('1970-01-01');
  });
});
