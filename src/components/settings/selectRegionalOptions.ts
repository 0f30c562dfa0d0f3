import type { RegionalOption } from '../../api/regionsApi';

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
  const words = searchText.toLowerCase().split(' ');
  return [...pinnedOptions, ...otherOptions].filter(({ name, value }) =>
    words.every(word => `${name} ${value}`.toLowerCase().includes(word)),
  );
}
