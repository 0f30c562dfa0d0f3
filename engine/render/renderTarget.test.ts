import {
  buildComponent,
  buildResultSet,
  renderComponents,
  renderPage,
} from '../../test/support/renderRequests';

describe('pages', () => {
  it('renders a complete document with no script', () => {
    const page = {
      title: 'Tea & <cake>',
      html: '<h1>Hi</h1>',
      css: 'h1{color:red}',
      headHtml: '<meta name="robots">',
    };

    expect(renderPage(page).html.split('\n')).toEqual([
      '<!doctype html>',
      '<html lang="en-US">',
      '<head>',
      '<meta charset="utf-8">',
      '<meta name="viewport" content="width=device-width, initial-scale=1">',
      '<title>Tea &amp; &lt;cake&gt;</title>',
      '<meta name="robots">',
      '<style>h1{color:red}</style>',
      '</head>',
      '<body>',
      '<h1>Hi</h1>',
      '</body>',
      '</html>',
    ]);
  });

  it.each([
    ['/', '/menu', '/s/cafe/menu'],
    ['/', 'menu/', '/s/cafe/menu'],
    ['/about', '/', '/s/cafe/'],
    ['/about', './menu?day=1#tea', '/s/cafe/menu?day=1#tea'],
    ['/blog/first', 'second', '/s/cafe/blog/second'],
    ['/blog/first', '../../../menu', '/s/cafe/menu'],
    ['/about', '/s/cafe/menu', '/s/cafe/menu'],
    ['/about', '#team', '#team'],
    ['/about', '//example.com/a', '//example.com/a'],
    ['/about', 'tel:123', 'tel:123'],
  ])('on the page %s, links %s to %s', (path, href, expected) => {
    expect(
      renderPage({ path, html: `<a href="${href}">Go</a>` }).html,
    ).toContain(`<a href="${expected}">`);
  });

  it('resolves the links of an included component', () => {
    const navigation = buildComponent('navigation', {
      html: '<a href="/menu">Menu</a>',
    });

    expect(
      renderPage({ html: '{{> navigation}}' }, [navigation]).html,
    ).toContain('<a href="/s/cafe/menu">');
  });

  it('renders the head HTML as a template', () => {
    const headHtml = '<link href="{{#fileUrl}}/site.css{{/fileUrl}}">';

    const { html } = renderPage({ headHtml }, [], {
      fileUrls: { '/site.css': 'https://files/site?token=1' },
    });

    expect(html).toContain(
      '<link href="https://files/site?token=1&amp;scope=">',
    );
  });

  it('contains no column, file, query or component that the templates do not print', () => {
    const components = [
      buildComponent('menu', {
        html: '{{name}}',
        sql: 'SELECT * FROM secret_table',
      }),
      buildComponent('unused', {
        html: 'secret',
        css: '.secret {}',
        js: 'secret()',
      }),
    ];

    const { html } = renderPage({ html: '{{> menu}}' }, components, {
      queryOutcomes: {
        menu: buildResultSet([{ name: 'Tea', secret: 'secret value' }]),
      },
      fileUrls: { '/secret.pdf': 'https://files/secret' },
    });

    expect(html).toContain('Tea');
    expect(html).not.toContain('secret');
  });
});

describe('includes', () => {
  it('renders an included component with its own rows', () => {
    const components = [
      buildComponent('menu', { html: '{{name}} {{> Hours }}' }),
      buildComponent('hours', { html: '{{name}}' }),
    ];
    const queryOutcomes = {
      menu: buildResultSet([{ name: 'Tea' }]),
      hours: buildResultSet([{ name: '{{name}}' }]),
    };

    expect(renderComponents(components, { queryOutcomes }).html).toBe(
      '<div data-rowpress="menu">Tea <div data-rowpress="hours">{{name}}</div></div>',
    );
  });

  it("emits a repeated component's CSS and JS once", () => {
    const badge = buildComponent('badge', {
      html: 'New',
      css: 'b{color:teal}',
      js: 'startBadge()',
    });

    const { html } = renderPage({ html: '{{> badge}}{{> badge}}' }, [badge]);

    expect(html.match(/New|teal|startBadge/g)).toEqual([
      'teal',
      'New',
      'New',
      'startBadge',
    ]);
  });

  it('reports a cycle with its path', () => {
    const components = [
      buildComponent('a', { html: '{{> b}}' }),
      buildComponent('b', { html: '\n{{> a}}' }),
    ];

    expect(renderComponents(components).errors).toMatchObject([
      {
        message: 'A component cannot include itself: a > b > a.',
        componentName: 'b',
        line: 2,
      },
    ]);
  });

  it('reports an unknown component', () => {
    expect(renderPage({ html: '{{> constructor}}' }).errors).toMatchObject([
      {
        message: 'Unknown component "constructor".',
        componentId: null,
        line: 1,
      },
    ]);
  });

  it('stops includes that grow exponentially at the size limit', () => {
    const components = Array.from({ length: 9 }, (_item, index) =>
      buildComponent(`c${index}`, {
        html: index === 8 ? 'leaf' : `{{> c${index + 1}}}`.repeat(10),
      }),
    );

    expect(renderComponents(components).errors[0].message).toContain(
      'limit of 5 MB',
    );
  });
});

describe('a failing component', () => {
  const hours = buildComponent('hours', { html: 'Open daily' });
  const page = { html: '<h1>Cafe</h1>{{> menu}}{{> hours}}' };

  it('is left out of an otherwise intact page when its query fails', () => {
    const menu = buildComponent('menu', { html: 'Menu', js: 'startMenu()' });
    const error = {
      code: 'function_timeout',
      message: 'Function timed out',
      line: 3,
    } as const;

    const { html, errors } = renderPage(page, [menu, hours], {
      queryOutcomes: { menu: { error } },
    });

    expect(html).toContain(
      '<body>\n<h1>Cafe</h1><div data-rowpress="hours">Open daily</div>\n</body>',
    );
    expect(errors).toMatchObject([
      {
        message: 'Function timed out',
        source: 'query',
        componentName: 'menu',
        line: 3,
      },
    ]);
  });

  it.each([
    ['css', '\nfaulty {', 'Unclosed block.'],
    ['js', '\nfaulty(;', 'Unexpected token.'],
  ])(
    'keeps its HTML when only its %s has a syntax error',
    (source, text, message) => {
      const { html, errors } = renderPage(page, [
        buildComponent('menu', { html: 'Menu', [source]: text }),
        hours,
      ]);

      expect(html).toContain('Menu');
      expect(html).not.toContain('faulty');
      expect(errors).toMatchObject([{ message, source, line: 2 }]);
    },
  );
});

it.each([
  ['css', 'p::after { content: "</STYLE>" }', /<\/style/gi],
  ['js', 'root.title = "<!--<script></SCRIPT>";', /<\/script|<!--/gi],
])(
  'keeps an end tag in a %s string from closing its element',
  (source, text, endTagPattern) => {
    expect(
      renderComponents([buildComponent('menu', { [source]: text })]).html.match(
        endTagPattern,
      ),
    ).toHaveLength(1);
  },
);
