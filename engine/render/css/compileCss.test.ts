import { compileCss } from './compileCss';

const BOUNDARY =
  ':where(:is(ROOT,ROOT *):not(ROOT [data-rowpress],ROOT [data-rowpress] *))';
const FILE_URLS = {
  '/img/logo.png': 'https://files/logo',
  '/img/my logo.png': 'https://files/spaced',
  '/theme.css': 'https://files/theme',
};

/** Abbreviates the root selector to ROOT and the boundary selector to §. */
function compileScopedCss(css, scope = 'a1') {
  return compileCss(css, {
    path: '/',
    scope,
    resolveFileUrl: path => FILE_URLS[path],
  })
    .replaceAll('[data-rowpress="a1"]', 'ROOT')
    .replaceAll(BOUNDARY, '§');
}

describe('selectors', () => {
  it.each([
    ['p', 'ROOT p§'],
    ['h1 ,\nh2 > a', 'ROOT h1§, ROOT h2 > a§'],
    ['*', 'ROOT *§'],
    ['a[href="x,y"]:is(.b, .c)', 'ROOT a[href="x,y"]:is(.b, .c)§'],
    ['p::before', 'ROOT p§::before'],
    ['p:hover:after', 'ROOT p:hover§:after'],
    ['::selection', 'ROOT §::selection'],
    [':root', 'ROOT§'],
    ['HTML', 'ROOT§'],
    ['&, :scope > p', 'ROOT§, ROOT > p§'],
    ['body > p', 'divROOT > p§'],
    ['html.dark body.wide p', 'divROOT.dark.wide p§'],
    [':where(html, .theme) p', ':where(ROOT, .theme) p§'],
    ['.body, tbody, #html', 'ROOT .body§, ROOT tbody§, ROOT #html§'],
    ['.md\\:flex', 'ROOT .md\\:flex§'],
  ])('scopes %j', (selector, expected) => {
    expect(compileScopedCss(`${selector} {}`)).toBe(`${expected} {}`);
  });

  it.each([
    '@media (width > 30em)',
    '@supports (display: grid)',
    '@container (width > 30em)',
    '@layer base',
  ])('scopes the rules inside %s', atRule => {
    expect(compileScopedCss(`${atRule} { p {} }`)).toBe(
      `${atRule} { ROOT p§ {} }`,
    );
  });

  it.each([
    ['ul { li {} &:hover {} }', 'ROOT ul§ { li§ {} &:hover§ {} }'],
    [
      'ul { @media print { > li {} } }',
      'ROOT ul§ { @media print { > li§ {} } }',
    ],
    ['html { body {} }', 'ROOT§ { divROOT&§ {} }'],
    ['p { body.dark & {} }', 'ROOT p§ { divROOT.dark &§ {} }'],
    ['@scope (.card) { img {} }', '@scope (ROOT .card§) { img§ {} }'],
  ])(
    'bounds the nested rules of %s without a second prefix',
    (css, expected) => {
      expect(compileScopedCss(css)).toBe(expected);
    },
  );

  it.each([
    ['(.card) to (.body)', '(ROOT .card§) to (.body)'],
    ['to (.body)', '(ROOT) to (.body)'],
  ])(
    'limits the declarations of @scope %s to the component',
    (params, expected) => {
      expect(compileScopedCss(`@scope ${params} { color: red }`)).toBe(
        `@scope ${expected} { color: red }`,
      );
    },
  );

  it('leaves selectors and keyframes alone without a scope', () => {
    const css = 'body { animation: enter 1s } @keyframes enter {}';

    expect(compileScopedCss(css, '')).toBe(css);
  });
});

describe('keyframes', () => {
  it('gives the steps no prefix', () => {
    expect(
      compileScopedCss(
        '@keyframes grow { from { width: 0 } 60% { width: 4em } }',
      ),
    ).toBe('@keyframes grow-a1 { from { width: 0 } 60% { width: 4em } }');
  });

  it.each([
    ['animation: 1s enter, host 2s', 'animation: 1s enter-a1, host 2s'],
    ['-webkit-animation-name: "enter"', '-webkit-animation-name: "enter-a1"'],
    [
      '--name: enter; --area: enter; animation: var(--name)',
      '--name: enter-a1; --area: enter;',
    ],
    ['--a: enter; --b: var(--a); animation: var(--b)', '--a: enter-a1;'],
    ['animation: var(--name, enter)', 'var(--name, enter-a1)'],
    ['grid-area: enter', 'grid-area: enter }'],
  ])('renames only the animation in "%s"', (declarations, expected) => {
    expect(
      compileScopedCss(`p { ${declarations} } @keyframes enter {}`),
    ).toContain(expected);
  });

  it.each([
    ['reverse', 'animation: spin 1s reverse'],
    ['end', 'animation: spin 1s steps(4, end)'],
  ])('keeps the keyword %s when keyframes have that name', (name, expected) => {
    expect(
      compileScopedCss(`p { ${expected} } @keyframes ${name} {}`),
    ).toContain(`{ ${expected} }`);
  });
});

describe('URLs', () => {
  it.each([
    ['url(/img/logo.png)', 'url(https://files/logo)'],
    ['URL( "img/logo.png?v=2#mark" )', 'URL( "https://files/logo#mark" )'],
    ['url(/img/my%20logo.png)', 'url(https://files/spaced)'],
    ['url(/img/my\\ logo.png)', 'url(https://files/spaced)'],
    ['image-set("/img/logo.png" 2x)', 'image-set("https://files/logo" 2x)'],
  ])('rewrites %s', (value, expected) => {
    expect(compileScopedCss(`p{background:${value}}`, '')).toBe(
      `p{background:${expected}}`,
    );
  });

  it.each([
    'url(https://example.com/img/logo.png)',
    'url(//img/logo.png)',
    'url(#mask)',
    'url(/100%.png)',
    'url()',
    '"url(/img/logo.png)"',
  ])('leaves %s', value => {
    expect(compileScopedCss(`p{content:${value}}`, '')).toBe(
      `p{content:${value}}`,
    );
  });

  it('asks for an imported style sheet in the same scope', () => {
    expect(compileScopedCss('@import "/theme.css" screen;')).toBe(
      '@import "https://files/theme?scope=a1" screen;',
    );
  });
});

it.each([
  ['a {}\np { color: red', 'Unclosed block.'],
  ['a {}\np[ {}', 'Unclosed bracket.'],
  ['a {}\n, p {}', 'Invalid selector ", p".'],
  ['a {}\np: {}', 'Invalid selector "p:".'],
])('reports the error in %j with its line', (css, message) => {
  expect(() => compileScopedCss(css)).toThrow(
    expect.objectContaining({ message, position: { line: 2 } }),
  );
});
