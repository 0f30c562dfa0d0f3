import { buildComponent, buildPage } from '../../test/support/renderRequests';
import { analyzeRendering } from './analyzeRendering';

function buildTable(name, columnNames) {
  return {
    id: name,
    name,
    version: 1,
    columns: columnNames.map(id => ({ id, name: id, type: 'varchar' })),
  };
}

const catalog = {
  tables: [
    buildTable('dishes', ['name', 'price', 'cost']),
    buildTable('bookings', ['guest']),
  ],
  functions: [{ name: 'spin', params: [], body: 'while (true) {}' }],
  timeZone: 'UTC',
  locale: 'en-US',
};

function analyzeComponent(fields) {
  const targets = [{ type: 'component', componentId: 'menu' }];
  return analyzeRendering(
    { components: [buildComponent('menu', fields)], targets },
    catalog,
  )[0];
}

it('lists the components and tables that a page includes at any depth', () => {
  const components = [
    buildComponent('layout', { html: '{{#rows}}{{> menu}}{{/rows}}' }),
    buildComponent('menu', { sql: 'SELECT spin() FROM dishes' }),
    buildComponent('unused', { sql: 'SELECT * FROM bookings' }),
  ];
  const targets = [{ type: 'page', page: buildPage({ html: '{{> layout}}' }) }];

  expect(analyzeRendering({ components, targets }, catalog)).toMatchObject([
    {
      componentIds: ['menu', 'layout'],
      tableIdsByComponentId: { menu: ['dishes'] },
      errors: [],
    },
  ]);
});

it.each([
  ['SELECT name FROM dishes ORDER BY price', '', ['name', 'price']],
  ['SELECT * FROM dishes', '{{#rows}}{{Name}}{{/rows}}', ['name']],
  ['SELECT price FROM (SELECT * FROM dishes)', '', ['price']],
  ['SELECT * FROM dishes UNION SELECT 1, 2, 3', '', ['cost', 'name', 'price']],
])(
  'finds the columns that %s uses with the template "%s"',
  (sql, html, expected) => {
    const { columns } = analyzeComponent({ sql, html });

    expect(columns.map(({ columnId }) => columnId).sort()).toEqual(expected);
  },
);

it('lists the file paths written in the template and the CSS', () => {
  const { filePaths } = analyzeComponent({
    html: '{{#fileUrl}}img/logo.png{{/fileUrl}} {{#fileUrl}}/img/{{name}}{{/fileUrl}}',
    css: '@import "/theme.css"; p { background: url(/img/paper.png) }',
  });

  expect(filePaths).toEqual(['/img/logo.png', '/theme.css', '/img/paper.png']);
});

it.each([
  ['html', { html: '\n{{#rows}}' }],
  ['css', { css: '\np {' }],
  ['js', { js: '\nif (' }],
  ['query', { sql: 'SELECT\nnmae FROM dishes' }],
])('reports an error in the %s with its line', (source, fields) => {
  expect(analyzeComponent(fields).errors).toMatchObject([
    { source, line: 2, componentId: 'menu' },
  ]);
});

it.each(['DELETE FROM dishes', 'SELECT 1; DELETE FROM dishes'])(
  'reports the bound query %s',
  sql => {
    expect(analyzeComponent({ sql }).errors).toMatchObject([
      { source: 'query' },
    ]);
  },
);

it('warns of a name that the query does not return', () => {
  expect(
    analyzeComponent({ html: '{{price}}', sql: 'SELECT name FROM dishes' })
      .warnings,
  ).toMatchObject([{ message: 'Unknown name "price".', line: 1 }]);
});
