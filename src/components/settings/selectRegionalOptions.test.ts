import { selectRegionalOptions } from './selectRegionalOptions';

const OPTIONS = [
  { value: 'fr-CH', name: 'French (Switzerland)' },
  { value: 'de-DE', name: 'German (Germany)' },
  { value: 'de-CH', name: 'German (Switzerland)' },
];

function selectValues(pinnedValues: string[], searchText = '') {
  return selectRegionalOptions(OPTIONS, pinnedValues, searchText).map(
    option => option.value,
  );
}

it('lists each pinned value first, once', () => {
  expect(selectValues(['de-CH', 'de-CH'])).toEqual(['de-CH', 'fr-CH', 'de-DE']);
});

it('includes a pinned value that the options lack', () => {
  expect(selectValues(['en-BR'])[0]).toBe('en-BR');
});

it('matches every search word in any order and letter case', () => {
  expect(selectValues(['de-DE'], 'SWITZ german ')).toEqual(['de-CH']);
});

it.each([
  ['turkiye', { value: 'tr-TR', name: 'Turkish (Türkiye)' }],
  ['Zürich', { value: 'Europe/Zurich', name: 'Zurich' }],
])('ignores diacritics in a search for %s', (searchText, option) => {
  expect(selectRegionalOptions([option], [], searchText)).toEqual([option]);
});
