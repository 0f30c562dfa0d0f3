/* eslint-disable no-script-url -- These URLs are the input under test. */
import fc from 'fast-check';
import { DomUtils, parseDocument } from 'htmlparser2';

import {
  buildResultSet,
  renderTemplate,
} from '../../../test/support/renderRequests';

function renderValue(template, value) {
  return renderTemplate(template, buildResultSet([{ value }])).html;
}

describe('cell text', () => {
  it.each([
    [
      'markup',
      '{{value}}',
      '<b>"A" & B</b>',
      '&lt;b&gt;&quot;A&quot; &amp; B&lt;/b&gt;',
    ],
    ['markup in triple braces', '{{{value}}}', '<b>', '&lt;b&gt;'],
    ['an include', '{{value}}', '{{> bookings}}', '{{&gt; bookings}}'],
    ['a replacement pattern', '{{value}}', '$& $1', '$&amp; $1'],
    ['a placeholder', '{{value}}', '\ufdd00\ufdd1', '\ufdd00\ufdd1'],
    ['a word after an angle bracket', '<{{value}}>', 'script', '&lt;script>'],
    [
      'a script URL in a paragraph',
      '{{value}}',
      'javascript: a guide',
      'javascript: a guide',
    ],
    [
      'spaces in an unquoted attribute',
      '<p id={{value}}></p>',
      'a onclick=b',
      '<p id="a onclick=b"></p>',
    ],
    [
      'a comment delimiter',
      '<!--{{value}}-->',
      '--><b>',
      '<!----&gt;&lt;b&gt;-->',
    ],
    [
      'markup in srcdoc',
      '<iframe srcdoc="{{value}}"></iframe>',
      '<b>',
      '<iframe srcdoc="&amp;lt;b&amp;gt;"></iframe>',
    ],
    [
      'a quote in an event handler',
      `<p onclick="f('{{value}}')"></p>`,
      "')",
      `<p onclick="f('\\u0027\\u0029')"></p>`,
    ],
    [
      'a quote in a framework attribute',
      `<p @click="f('{{value}}')"></p>`,
      "'",
      `<p @click="f('\\u0027')"></p>`,
    ],
    [
      'a second CSS declaration',
      '<p style="color:{{value}}"></p>',
      'red;top:0',
      '<p style="color:red\\3b top:0"></p>',
    ],
    [
      'parentheses in an unquoted CSS URL',
      '<p style="background:url({{value}})"></p>',
      'tea (1).jpg',
      '<p style="background:url(tea\\20 \\28 1\\29 .jpg)"></p>',
    ],
  ])('keeps %s as text', (_name, template, value, expected) => {
    expect(renderValue(template, value)).toBe(expected);
  });

  it('parses back unchanged from an element, an attribute and a script', () => {
    const template =
      '<p title="{{value}}">{{value}}</p><script>"{{value}}"</script>';
    fc.assert(
      fc.property(fc.string(), value => {
        const [paragraph, script] = DomUtils.findAll(
          () => true,
          parseDocument(renderValue(template, value)).children,
        );

        expect(paragraph.attribs.title).toBe(value);
        expect(DomUtils.textContent(paragraph)).toBe(value);
        expect(JSON.parse(DomUtils.textContent(script))).toBe(value);
      }),
      { seed: 1 },
    );
  });

  it.each([
    [
      '<a href=/{{value}}></a>',
      'a onclick=f()',
      '<a href="/a onclick=f()"></a>',
    ],
    ['<a href=&quot;{{value}}&quot;></a>', 'javascript:f()', '<a></a>'],
    ["<script>f('{{value}}')</script>", "'", "<script>f('\\u0027')</script>"],
  ])('escapes for its position in the srcdoc %s', (source, value, expected) => {
    const [frame] = parseDocument(
      renderValue(`<iframe srcdoc="${source}"></iframe>`, value),
    ).children;

    expect(frame.attribs.srcdoc).toBe(expected);
  });

  it('keeps a number a number in a script', () => {
    expect(renderValue('<script>f({{value}})</script>', -1.5)).toBe(
      '<script>f(-1.5)</script>',
    );
  });

  it.each([
    ['<input {{value}}>', 'checked', '<input checked>'],
    ['<input {{value}}>', 'onfocus=f()', '<input>'],
    ['<input {{value}}="f()">', 'onfocus', '<input>'],
  ])(
    'renders %s with the attribute name %s as %s',
    (template, value, expected) => {
      expect(renderValue(template, value)).toBe(expected);
    },
  );
});

describe('interpolated URLs', () => {
  it.each([
    ['<a href="&{{value}}"></a>', '#106;avascript:f()', '<a></a>'],
    ['<set to="{{value}}"></set>', 'javascript:f()', '<set></set>'],
    [
      '<animate values="{{value}}"></animate>',
      '/a;javascript:f()',
      '<animate></animate>',
    ],
  ])(
    'removes the attribute of %s for the value %s',
    (template, value, expected) => {
      expect(renderValue(template, value)).toBe(expected);
    },
  );

  it.each([
    'javascript:f()',
    ' JavaScript:f()',
    'java\nscript:f()',
    '\u0001javascript:f()',
    'data:text/html,<b>',
  ])('removes %j', url => {
    expect(renderValue('<a href="{{value}}">Go</a>', url)).toBe('<a>Go</a>');
  });

  it.each([
    [
      'mailto:?subject={{value}}',
      'Fish & Chips #2',
      'mailto:?subject=Fish%20%26%20Chips%20%232',
    ],
    [
      'https://example.com/?a=1&amp;tel={{value}}',
      '+49',
      'https://example.com/?a=1&amp;tel=%2B49',
    ],
    [
      '{{value}}?from={{value}}',
      'https://example.com/',
      'https://example.com/?from=https%3A%2F%2Fexample.com%2F',
    ],
    ['mailto:?subject={{value}}', '\ud83d', 'mailto:?subject=%EF%BF%BD'],
  ])(
    'keeps a value in the query of %s one parameter: %j',
    (url, value, expected) => {
      expect(renderValue(`<a href="${url}"></a>`, value)).toBe(
        `<a href="${expected}"></a>`,
      );
    },
  );

  it('removes a script URL that two cells form together', () => {
    const resultSet = buildResultSet([{ first: 'java', second: 'script:f()' }]);

    expect(
      renderTemplate('<a href="{{first}}{{second}}">Go</a>', resultSet).html,
    ).toBe('<a>Go</a>');
  });

  it.each([
    'https://example.com/javascript:',
    'mailto:owner@example.com',
    '/menu',
  ])('keeps %s', url => {
    expect(renderValue('<a href="{{value}}">Go</a>', url)).toBe(
      `<a href="${url}">Go</a>`,
    );
  });
});

describe("the template's own markup", () => {
  it.each([
    '<a href="javascript:history.back()">Back</a>',
    '<p title="a &amp; b">&copy;&nbsp;2027</p>',
    '<svg viewBox="0 0 1 1"><linearGradient id="g"/><path d="M0 0"/></svg>',
    '<svg><title/><desc/><path d="M0 0"/></svg>',
    '<script>if (a < b && c) f("</p>");</script>',
    '<style>p > b { color: red }</style>',
  ])('keeps %s', template => {
    expect(renderValue(template, '')).toBe(template);
  });

  it('balances tags, so that the root element encloses exactly the component', () => {
    expect(renderValue('</div><section><b>Open', '')).toBe(
      '<section><b>Open</b></section>',
    );
  });

  it('reports an element that is left open in every row', () => {
    const { errors } = renderTemplate(
      '{{#rows}}<div>{{/rows}}',
      buildResultSet(Array(10_000).fill({ value: 1 })),
    );

    expect(errors[0].message).toContain('nested too deeply');
  });
});
