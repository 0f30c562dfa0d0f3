import {
  getExtension,
  getParentPath,
  isDescendantPath,
  joinPath,
} from './filePaths';

it.each([
  ['/tea.jpg', '/'],
  ['/img/old/tea.jpg', '/img/old'],
])('finds the parent of %s', (path, expectedPath) => {
  expect(getParentPath(path)).toBe(expectedPath);
});

it.each([
  ['/app.min.JS', 'js'],
  ['/v1.2/LICENSE', ''],
  ['/.htaccess', ''],
])('finds the extension of %s', (path, expectedExtension) => {
  expect(getExtension(path)).toBe(expectedExtension);
});

it('joins a name to the root with one slash', () => {
  expect(joinPath('/', 'tea.jpg')).toBe('/tea.jpg');
});

it('does not take a sibling with the same prefix for a descendant', () => {
  expect(isDescendantPath('/img2/tea.jpg', '/img')).toBe(false);
});
