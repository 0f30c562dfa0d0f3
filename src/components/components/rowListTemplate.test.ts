import {
  buildResultSet,
  renderTemplate,
} from '../../../test/support/renderRequests';
import { buildRowListCss, buildRowListHtml } from './rowListTemplate';

it.each([
  ['int', null, '<span></span>'],
  ['int', 0, '<span>0</span>'],
  ['bool', false, '<span>false</span>'],
] as const)('prints the %s detail %s as %s', (type, value, expected) => {
  const resultSet = buildResultSet([{ stock: value }], { stock: type });

  const { html } = renderTemplate(
    buildRowListHtml(resultSet.columns),
    resultSet,
  );

  expect(html).toContain(`<p>stock: ${expected}</p>`);
});

it.each(['', 'p { color: red }'])(
  'adds the rule that hides an empty detail to the CSS %j',
  currentCss => {
    const css = buildRowListCss(currentCss);

    expect(css).toContain(currentCss);
    expect(css).toContain('article p:has(> span:empty)');
  },
);
