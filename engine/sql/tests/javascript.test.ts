import {
  createMenuDatabase,
  getStatementError,
  selectColumn,
  selectRows,
  selectValue,
} from '../../../test/sql/fixtures';

describe('JavaScript expressions', () => {
  it.each([
    ['name.toUpperCase()', 'GREEN  TEA'],
    ['p.name.length', 10],
    ['Math.round(AVG(price))', 1],
    ['Math.PI > 3', true],
    ['name.replace(/\\s+/g, "-")', 'Green-tea'],
    ["/^g[^';]+$/i.test(name)", true],
    ["tags.map(tag => tag.toUpperCase()).join(', ')", 'HOT, VEGAN'],
    ['tags.reduce((sum, tag) => sum + tag.length, LENGTH(name))', 18],
    ['tags.filter(function (tag) { return tag !== "hot"; })', ['vegan']],
    ['tags[1]', 'vegan'],
    ['tags[5]', null],
    ['CAST([1, null] AS TEXT)', '1,'],
    ["tags.join('\\n')", 'hot\nvegan'],
    ["name.concat('it''s').slice(-4)", "it's"],
    ['new Date(added).getUTCFullYear()', 2027],
    ['new Date(added)', '2027-03-01T00:00:00Z'],
    ['new Set([1, 1, 2])', [1, 2]],
    [
      "price.toLocaleString('de-DE', {style: 'currency', currency: 'EUR'})",
      '1,10\u00a0€',
    ],
    ["new Intl.ListFormat('en').format(tags)", 'hot and vegan'],
    ['(price * 2).toFixed(1)', '2.2'],
    ["parseInt('42px') + 1", 43],
    ['UPPER(name.trim()).slice(0, 2) || 1', 'GR1'],
    ["['1', ''].filter(Boolean).map(Number)", [1]],
    ['JSON.parse(\'{"a": [5]}\').a[0]', 5],
    [
      'JSON.stringify({price, label: p.name}, null, 0)',
      '{"price":1.1,"label":"Green  tea"}',
    ],
    ['tags.map(tag => `${tag} ${price}`)[0]', 'hot 1.1'],
    ['Math.floor("price")', 1],
    ['parseFloat(name)', null],
    ['Math.max.apply(NULL, [1, 3])', 3],
  ])('evaluates %s to %p', (expression, expected) => {
    expect(selectValue(`${expression} FROM products p WHERE active`)).toEqual(
      expected,
    );
  });

  it.each([
    "tags.join(',').length",
    'tags.length',
    'new Date(added).getUTCFullYear()',
    'Math.max(0, tags.length)',
    '/^[a-z]+$/.test(added)',
    'name.concat(added)',
    "new Intl.DateTimeFormat('en').format(new Date(added))",
  ])('gives NULL for %s on a NULL column', expression => {
    expect(
      selectValue(`${expression} FROM products WHERE NOT active`),
    ).toBeNull();
  });

  it.each([
    'tags.pop()',
    '[0].map(() => tags.pop())[0]',
    '[0].map(() => p.tags.pop())[0]',
  ])('does not let %s change the table', expression => {
    const database = createMenuDatabase();

    selectValue(`${expression} FROM products p WHERE active`, database);

    expect(
      selectValue(`${expression} FROM products p WHERE active`, database),
    ).toBe('vegan');
  });

  it.each([
    ["['a'].push(name)", [2, 2, 2]],
    ['/./g.exec(name).index', [0, 0, 0]],
  ])('creates the literal in %s again for each row', (expression, expected) => {
    expect(selectColumn(`SELECT ${expression} FROM dishes`)).toEqual(expected);
  });

  it('distinguishes the Date global from a column named date', () => {
    expect(
      selectRows(
        "SELECT Date.parse(date), Date.slice(0, 4) FROM (SELECT '1970-01-02' AS date)",
      ),
    ).toEqual([[86_400_000, '1970']]);
  });

  it.each([
    [
      'name.toUppercase()',
      'Unknown function "toUppercase". Did you mean "toUpperCase"?',
    ],
    ['name.lenght', 'Unknown property "lenght". Did you mean "length"?'],
    ['Math.rond(price)', 'Unknown function "rond". Did you mean "round"?'],
    [
      'math.round(price)',
      'Unknown table or column "math". Did you mean "Math"?',
    ],
    [
      'added.getFullYear()',
      'A date is text in JavaScript. Use new Date(value).getFullYear().',
    ],
    ['name.trim', '.trim failed: The result is a function. Add () to call it.'],
    ['tags.map(tag => missing)', 'map() failed: missing is not defined'],
    ['tags.map(tag => tag +)', 'Invalid JavaScript: Unexpected token.'],
  ])('explains the error in %s', (expression, expected) => {
    expect(
      getStatementError(`SELECT ${expression} FROM products`).message,
    ).toBe(expected);
  });
});

describe('a JavaScript result as a condition', () => {
  it.each([
    ['name.match(/tea/)', 'yes'],
    ['name.match(/bun/)', 'no'],
    ['NOT name.match(/tea/)', 'no'],
    ["tags.find(tag => tag === 'hot')", 'yes'],
    ['name.slice(99)', 'no'],
    ['COALESCE(name.match(/tea/), FALSE)', 'yes'],
  ])('follows JavaScript for %s', (condition, expected) => {
    expect(selectValue(`IIF(${condition}, 'yes', 'no') FROM products`)).toBe(
      expected,
    );
  });
});
