import { rewriteStyleSheet } from './rewriteStyleSheet';

const request = {
  path: '/css/site.css',
  scope: '',
  fileUrls: { '/fonts/a.woff2': 'https://files/font' },
};

it("resolves a relative path against the style sheet's directory", () => {
  expect(
    rewriteStyleSheet({
      ...request,
      css: '@font-face{src:url(../fonts/a.woff2)}',
    }),
  ).toEqual({
    css: '@font-face{src:url(https://files/font)}',
    filePaths: ['/fonts/a.woff2'],
  });
});

it("scopes an imported style sheet's rules but keeps its keyframe names", () => {
  const { css } = rewriteStyleSheet({
    ...request,
    scope: 'a1',
    css: 'p{} @keyframes fade{}',
  });

  expect(css).toMatch(/^\[data-rowpress="a1"\] p:where.* @keyframes fade\{\}$/);
});

it('returns a style sheet with a syntax error unchanged', () => {
  expect(rewriteStyleSheet({ ...request, css: 'p { color: red' }).css).toBe(
    'p { color: red',
  );
});

it('leaves out a style sheet that a syntax error keeps from being scoped', () => {
  expect(
    rewriteStyleSheet({ ...request, scope: 'a1', css: 'p { color: red' }),
  ).toMatchObject({
    css: '',
    syntaxError: { message: 'Unclosed block.', line: 1 },
  });
});
