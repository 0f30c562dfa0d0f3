import type { RegionalOption } from '../../api/regionsApi';

const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Returns the options that contain every word of `searchText`, with `pinnedValues` first. */
export function selectRegionalOptions(
  options: RegionalOption[],
  pinnedValues: string[],
  searchText: string,
): RegionalOption[] {
  const pinnedOptions = [...new Set(pinnedValues)].map(
    value =>
      options.find(option => option.value === value) ?? { value, name: value },
  );
  const otherOptions = options.filter(
    ({ value }) => !pinnedValues.includes(value),
  );
  const words = normalizeForSearch(searchText).split(' ');
  return [...pinnedOptions, ...otherOptions].filter(({ name, value }) => {
    const optionText = normalizeForSearch(`${name} ${value}`);
    return words.every(word => optionText.includes(word));
  });
}

function normalizeForSearch(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase();
}
