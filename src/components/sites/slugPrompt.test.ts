import { suggestSlug } from './slugPrompt';

it.each([
  ['Corner café', 'corner-cafe'],
  ['  Tea & Co.  ', 'tea-co'],
  [`${'a'.repeat(29)} shop`, 'a'.repeat(29)],
  ['喫茶店', ''],
])('suggests a slug for %s', (name, expected) => {
  expect(suggestSlug(name)).toBe(expected);
});
