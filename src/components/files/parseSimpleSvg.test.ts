import { parseSimpleSvg } from './parseSimpleSvg';

function parseContent(content) {
  return parseSimpleSvg(`<svg width="20" height="10">${content}</svg>`);
}

it.each([
  '<path d="M1 2l.5.5-1e2 3H4z"/>',
  '<path d="M0,0 a1 1 0 011 1"/>',
  '<title>Logo</title><g><polygon points="0,0 4,0 2,3"/></g>',
])('accepts %s', content => {
  expect(parseContent(content).children).toHaveLength(1);
});

it.each([
  '<path d="M1 2 L3"/>',
  '<path d="L1 2"/>',
  '<path d="M0 0 a1 1 0 2 1 1 1"/>',
  '<circle r="large"/>',
  '<g id="loop"><use href="#loop"/></g>',
  '<g>',
])('refuses %s', content => {
  expect(parseContent(content)).toBeNull();
});

it('applies inline styles', () => {
  const svg = parseContent('<rect style="fill: red"/>');

  expect(svg.children[0].props.fill).toBe('red');
});

it('drops an unknown attribute', () => {
  const svg = parseContent('<rect onPress="run"/>');

  expect(svg.children[0].props.onPress).toBeUndefined();
});

it('derives a missing viewBox from the size', () => {
  expect(parseContent('').props.viewBox).toBe('0 0 20 10');
});
