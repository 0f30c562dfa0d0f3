import { renderTarget } from '../../../engine/render/renderTarget';
import {
  createCssFileSnippet,
  createHtmlFileSnippet,
  createLinkSnippet,
  createTableSnippet,
} from './snippets';

const FILE_URL = 'https://rowpress.example/file';

function renderSnippet(sources, { path = '', columns = [], rows = [] }) {
  return renderTarget({
    components: [
      { id: 'a1', name: 'menu', html: '', css: '', js: '', ...sources },
    ],
    target: { type: 'component', componentId: 'a1' },
    queryOutcomes: { a1: { columns, rows } },
    fileUrls: { [path]: FILE_URL },
    timeZone: 'UTC',
    locale: 'en-US',
    output: { type: 'embed', formUrl: '' },
  }).html;
}

it.each([
  ['unit price', 'currency', 2.5, '<td>2.50</td>'],
  ['name.toUpperCase()', null, 'TEA', '<td>TEA</td>'],
  ['stock < 5', 'int', 1, '<th>stock &lt; 5</th>'],
  ['photo', 'fsimage', '/tea.png', `<img src="${FILE_URL}"`],
  ['photo', 'fsimage', null, '<td></td>'],
])(
  'renders the column %s (%s) with the value %j',
  (name, type, value, expected) => {
    const columns = [{ name, type }];

    const html = renderSnippet(
      { html: createTableSnippet(columns) },
      { path: '/tea.png', columns, rows: [[value]] },
    );

    expect(html).toContain(expected);
  },
);

it.each([
  ['/img/tea & cake.png', true, `<img src="${FILE_URL}"`],
  ['/theme.css', false, `<link rel="stylesheet" href="${FILE_URL}`],
  ['/chart.js', false, `<script src="${FILE_URL}"`],
  ['/docs/menu.pdf', false, `<a href="${FILE_URL}">menu.pdf</a>`],
])('refers to the file %s in HTML', (path, isImage, expected) => {
  const html = createHtmlFileSnippet({ path, isImage });

  expect(renderSnippet({ html }, { path })).toContain(expected);
});

it('refers to a file with parentheses in its name in CSS', () => {
  const path = '/tea (1).png';
  const css = `p { background: ${createCssFileSnippet({ path })} }`;

  expect(renderSnippet({ css }, { path })).toContain(FILE_URL);
});

it("escapes a page's title in its link", () => {
  expect(createLinkSnippet({ path: '/menu', title: 'Tea & cake' })).toBe(
    '<a href="/menu">Tea &amp; cake</a>',
  );
});
