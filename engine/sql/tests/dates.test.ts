import {
  createMenuDatabase,
  getStatementError,
  selectValue,
} from '../../../test/sql/fixtures';
import { InMemoryDatabase } from '../../../test/sql/InMemoryDatabase';

describe('the current time of 2027-06-10T22:30:00Z', () => {
  it.each([
    ['CURRENT_DATE', 'UTC', '2027-06-10'],
    ['CURRENT_DATE', 'Europe/Berlin', '2027-06-11'],
    ['CURRENT_TIME', 'America/St_Johns', '20:00:00'],
    ['CURRENT_TIMESTAMP', 'Europe/Berlin', '2027-06-10T22:30:00Z'],
    ["DATE('now')", 'Europe/Berlin', '2027-06-10'],
    ["TIME('now', 'localtime')", 'Europe/Berlin', '00:30:00'],
    ["DATETIME('now', 'localtime')", 'Europe/Berlin', '2027-06-11 00:30:00'],
    [
      "DATETIME('now', 'localtime') = '2027-06-11 00:30'",
      'Europe/Berlin',
      true,
    ],
    ["DATETIME(CURRENT_DATE, 'utc')", 'Europe/Berlin', '2027-06-10T22:00:00Z'],
  ])('gives %s in %s as %s', (expression, timeZone, expected) => {
    expect(selectValue(expression, new InMemoryDatabase({ timeZone }))).toBe(
      expected,
    );
  });
});

describe('dates and datetimes', () => {
  it.each(['Pacific/Tongatapu', 'America/Los_Angeles'])(
    'leaves a date unchanged in %s',
    timeZone => {
      expect(
        selectValue(
          'DATE(added) FROM products',
          createMenuDatabase({ timeZone }),
        ),
      ).toBe('2027-03-01');
    },
  );

  it.each([
    "added = '2027-03-01'",
    "added = '2027-03-01T00:00:00Z'",
    "added < '2027-03-01 00:01'",
    'added < sold',
    "added >= '2027-03'",
    "added IN ('2027-03-01', '2027-03-02 10:00')",
    "sold = '2027-06-10 17:30'",
    "sold = '2027-06-10T19:30:00+02:00'",
    "sold IN ('2027-06-10 17:30')",
    "sold BETWEEN '2027-06-10 17:00' AND '2027-06-10 18:00'",
    'added = new Date(added)',
    "new Date(sold) < '2027-06-10 18:00'",
    "[0].map(() => new Date(sold))[0] < '2027-06-10 18:00'",
    "sold.slice(0, 10) = '2027-06-10'",
    "MONTH(added) = '03'",
    "added > ''",
    "added <> 'all'",
    "COALESCE(sold, added) < '2027-06-10 18:00'",
    "COALESCE(NULLIF(sold, sold), '2027-03-01') = added",
    "COALESCE('1.3.2027 ' || name, sold) <> ''",
    "COALESCE(NULLIF(added, added), 'none') = 'none'",
  ])('finds %s true', condition => {
    expect(selectValue(`${condition} FROM products`)).toBe(true);
  });

  it.each([
    ['CAST(sold AS DATE)', '2027-06-10'],
    ['CAST(added AS DATETIME)', '2027-03-01T00:00:00Z'],
    ["CAST('2027-02-30' AS DATE)", null],
    ["DATE('soon')", null],
    ["DATE(added, '-1 day')", '2027-02-28'],
    ["DATE(sold, 'start of month', '+1 month', '-1 day')", '2027-06-30'],
    ["DATE(added, '-1.5 months')", '2027-01-17'],
    ["DATE('86400', 'unixepoch')", '1970-01-02'],
    ["STRFTIME('%G-%V|%l %P|%k', '2027-01-01 09:30')", '2026-53| 9 am| 9'],
    ["DATE(added, 'weekday 0')", '2027-03-07'],
    ["DATE(added, '+99999999 years', 'localtime')", null],
    ["DATETIME(86400, 'unixepoch')", '1970-01-02T00:00:00Z'],
    [
      "STRFTIME('%d.%m.%Y %H:%M, day %j, week %W', sold)",
      '10.06.2027 17:30, day 161, week 23',
    ],
    ["JULIANDAY('2027-03-11') - JULIANDAY(added)", 10],
    ['YEAR(added)', 2027],
    ["GREATEST(sold, '2027-06-10 18:00')", '2027-06-10T18:00:00Z'],
  ])('evaluates %s to %p', (expression, expected) => {
    expect(selectValue(`${expression} FROM products`)).toBe(expected);
  });

  it.each(['name', 'name.trim()'])(
    'keeps the type of a datetime that falls back to %s',
    fallback => {
      const { columns } = createMenuDatabase().runQuery(
        `SELECT COALESCE(sold, ${fallback}) FROM products`,
      );

      expect(columns[0].type).toBe('datetime');
    },
  );

  it.each(['CURRENT_DATE - 7', '-CURRENT_DATE'])(
    'refuses %s and names the alternative',
    expression => {
      expect(getStatementError(`SELECT ${expression}`).message).toContain(
        "DATE(value, '+1 day')",
      );
    },
  );

  it.each(['3/1/2027', '1.3.2027', '2027-3-1', 'March 1', 'today'])(
    'refuses to compare a date with %p',
    text => {
      expect(
        getStatementError(`DELETE FROM products WHERE added <> '${text}'`)
          .message,
      ).toBe(`Write the date '${text}' as YYYY-MM-DD or YYYY-MM-DD HH:MM.`);
    },
  );

  it.each(['March 1, 2027', 'now', '2027-06-10 9:30', '20270301'])(
    'refuses to order a datetime against %p',
    text => {
      expect(
        getStatementError(`DELETE FROM products WHERE sold < '${text}'`)
          .message,
      ).toContain(`Write the date '${text}' as YYYY-MM-DD`);
    },
  );

  it.each([
    'added > 2028-01-01',
    'added <> 2027',
    'sold > Date.now()',
    'added NOT IN (2027-03-01)',
    'sold BETWEEN 2027 AND 2028',
  ])('refuses the comparison with a number in %s', condition => {
    expect(
      getStatementError(`DELETE FROM products WHERE ${condition}`).message,
    ).toContain('cannot be compared with a number');
  });

  it('refuses to subtract JavaScript dates, which would use their years alone', () => {
    expect(
      getStatementError('SELECT new Date(sold) - new Date(added) FROM products')
        .message,
    ).toContain('JULIANDAY(a) - JULIANDAY(b)');
  });

  it('refuses the average of dates', () => {
    expect(
      getStatementError('SELECT AVG(added) FROM products').message,
    ).toContain('JULIANDAY');
  });

  it('names an unknown modifier', () => {
    expect(
      getStatementError("SELECT DATE('now', 'next week')").message,
    ).toContain("'next week'");
  });
});
