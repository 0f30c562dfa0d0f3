import {
  buildResultSet,
  renderTemplate,
} from '../../../test/support/renderRequests';

const dishes = buildResultSet([
  { name: 'Tea', note: 'hot', tags: ['vegan', 'new'] },
  { name: 'Bun', note: null, tags: [] },
]);

describe('names and sections', () => {
  it.each([
    ['repeats the rows section', '{{#rows}}{{name}};{{/rows}}', 'Tea;Bun;'],
    ['reads the first row outside the rows section', '{{name}}', 'Tea'],
    ['ignores letter case', '{{NAME}}', 'Tea'],
    [
      'never falls back to the first row',
      '{{#rows}}[{{note}}]{{/rows}}',
      '[hot][]',
    ],
    [
      'never reads Object.prototype',
      '{{constructor}}{{name.constructor}}{{#toString}}x{{/toString}}',
      '',
    ],
    [
      'prints neither a row nor the rows',
      '{{rows}}{{.}}{{#rows}}{{.}}{{/rows}}{{rows.0}}',
      '',
    ],
    ['counts the rows', '{{rows.length}}', '2'],
    ['reads a row by index', '{{rows.1.name}}', 'Bun'],
    ['joins a set', '{{tags}}', 'vegan, new'],
    [
      'repeats a section for each value of a set',
      '{{#tags}}{{name}}:{{.}} {{/tags}}',
      'Tea:vegan Tea:new ',
    ],
    [
      'inverts a section for NULL',
      '{{#rows}}{{^note}}{{name}}{{/note}}{{/rows}}',
      'Bun',
    ],
    ['drops comments', 'a{{! secret }}b', 'ab'],
    ['changes delimiters', '{{=[[ ]]=}}[[name]] {{name}}', 'Tea {{name}}'],
  ])('%s', (_name, template, expected) => {
    expect(renderTemplate(template, dishes).html).toBe(expected);
  });

  it('renders the inverted rows section for an empty result', () => {
    expect(
      renderTemplate('{{name}}{{^rows}}Closed{{/rows}}', {
        ...dishes,
        rows: [],
      }).html,
    ).toBe('Closed');
  });

  it.each(['constructor', 'rows', 'Math.round(price)', 'unit price'])(
    'prints a column named %s',
    name => {
      expect(
        renderTemplate(
          `{{#rows}}{{${name}}}{{/rows}}`,
          buildResultSet([{ [name]: 'x' }]),
        ).html,
      ).toBe('x');
    },
  );

  it('reads properties of an object that JavaScript returned', () => {
    const resultSet = buildResultSet([{ size: { width: 3 } }], { size: null });

    expect(
      renderTemplate('{{size.width}}{{#size}}{{width}}{{/size}}', resultSet),
    ).toMatchObject({ html: '33', warnings: [] });
  });
});

describe('formatting', () => {
  it.each([
    [4.5, '4.50'],
    [0, '0.00'],
    [1.005, '1.01'],
    [-0.575, '-0.58'],
    [-0.001, '0.00'],
  ])('prints the currency value %d as %s', (price, expected) => {
    expect(
      renderTemplate(
        '{{price}}',
        buildResultSet([{ price }], { price: 'currency' }),
      ).html,
    ).toBe(expected);
  });

  it('treats a zero price as false', () => {
    const resultSet = buildResultSet([{ price: 0 }], { price: 'currency' });

    expect(renderTemplate('{{^price}}free{{/price}}', resultSet).html).toBe(
      'free',
    );
  });

  it("prints a datetime in the database's zone and locale", () => {
    const resultSet = buildResultSet([{ at: '2027-06-10T17:30:00Z' }], {
      at: 'datetime',
    });

    const { html } = renderTemplate('{{at}}', resultSet, {
      timeZone: 'Europe/Berlin',
      locale: 'de-DE',
    });

    expect(html).toBe('10.06.2027, 19:30');
  });

  it('prints a date without applying a time zone', () => {
    const resultSet = buildResultSet([{ day: '2027-03-01' }], { day: 'date' });

    expect(
      renderTemplate('{{day}}', resultSet, { timeZone: 'America/Los_Angeles' })
        .html,
    ).toBe('2027-03-01');
  });
});

describe('files', () => {
  const fileUrls = {
    '/img/tea.jpg': 'https://files/tea',
    '/private.pdf': 'https://files/private',
  };
  const resultSet = buildResultSet(
    [
      {
        name: 'tea',
        photo: '/img/tea.jpg',
        web: 'https://example.com/a.png',
        note: '/private.pdf',
      },
    ],
    { photo: 'fsimage', web: 'image' },
  );

  it.each([
    ['{{photo}}', 'https://files/tea'],
    ['{{web}}', 'https://example.com/a.png'],
    ['{{note}}', '/private.pdf'],
    ['{{#fileUrl}}/img/tea.jpg{{/fileUrl}}', 'https://files/tea'],
    ['{{#fileUrl}} img/{{name}}.jpg {{/fileUrl}}', 'https://files/tea'],
    ['{{#fileUrl}}{{photo}}{{/fileUrl}}', 'https://files/tea'],
  ])('prints %s as %s', (template, expected) => {
    expect(renderTemplate(template, resultSet, { fileUrls }).html).toBe(
      expected,
    );
  });

  it("keeps a cell from leaving the template's directory", () => {
    const template = '{{#fileUrl}}/img/{{name}}{{/fileUrl}}';

    expect(
      renderTemplate(template, buildResultSet([{ name: '../private.pdf' }]), {
        fileUrls,
      }).html,
    ).toBe('');
  });

  it('prefers the released file for a written path, and the current file for a cell', () => {
    const releasedFileUrls = { '/img/tea.jpg': 'https://files/released' };

    const { html } = renderTemplate(
      '{{#fileUrl}}/img/tea.jpg{{/fileUrl}} {{photo}}',
      resultSet,
      { fileUrls, releasedFileUrls },
    );

    expect(html).toBe('https://files/released https://files/tea');
  });
});

describe('problems', () => {
  it.each([
    ['\n{{nmae}}', 'Unknown name "nmae". Did you mean "name"?'],
    ['\n{{#allergens}}x{{/allergens}}', 'Unknown name "allergens".'],
    [
      '\n{{name.trim()}}',
      'A template cannot run "name.trim()". Compute it in the bound query and name it with AS.',
    ],
    ['\n{{rows.0.allergens}}', 'Unknown name "rows.0.allergens".'],
    ['\n{{{name}}}', 'Values are always inserted as text. Write {{name}}.'],
    [
      '{{#rows}}\n{{#fileUrl}}/a.png{{/fileUrl}}{{/rows}}',
      'Unknown file "/a.png".',
    ],
  ])('warns once of %j', (template, message) => {
    expect(renderTemplate(template, dishes).warnings).toMatchObject([
      { message, source: 'html', line: 2 },
    ]);
  });

  it.each([
    ['<p>\n{{name\n</p>', 'Unclosed tag.'],
    ['<p>\n{{/rows}}\n</p>', 'Unopened section "rows".'],
    ['<p>\n{{#rows}}\n{{#name}}{{/name}}</p>', 'Unclosed section "rows".'],
  ])('reports the syntax error in %j with its line', (template, message) => {
    expect(renderTemplate(template, dishes).errors).toEqual([
      {
        message,
        source: 'html',
        line: 2,
        componentId: 'menu',
        componentName: 'menu',
      },
    ]);
  });

  it.each([
    ['long output', `{{#rows}}${'x'.repeat(3000)}{{/rows}}`],
    [
      'output that is long only in bytes',
      `{{#rows}}${'€'.repeat(1000)}{{/rows}}`,
    ],
    [
      'nested sections that print nothing',
      '{{#rows}}{{#rows}}{{^rows}}{{/rows}}{{/rows}}{{/rows}}',
    ],
  ])('refuses %s at the 5 MB limit', (_name, template) => {
    const resultSet = buildResultSet(Array(2000).fill({ name: 'Tea' }));

    expect(renderTemplate(template, resultSet)).toMatchObject({
      html: '',
      errors: [{ message: 'The rendered page exceeds the limit of 5 MB.' }],
    });
  });
});
