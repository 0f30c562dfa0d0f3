import { act, renderHook } from '@testing-library/react-native';
import { buildColumn } from '../../../test/support/rowFixtures';
import { useGridQuery } from './useGridQuery';

const FIRST_SECOND = '2027-06-10T19:30:00Z';
const LAST_SECOND = '2027-06-10T19:30:59Z';

it.each([
  [
    'eq',
    [
      { operator: 'gte', value: FIRST_SECOND },
      { operator: 'lte', value: LAST_SECOND },
    ],
  ],
  ['lt', [{ operator: 'lt', value: FIRST_SECOND }]],
  ['lte', [{ operator: 'lte', value: LAST_SECOND }]],
  ['gt', [{ operator: 'gt', value: LAST_SECOND }]],
])(
  'applies the datetime operator %s to the whole minute',
  (operator, expectedFilters) => {
    const column = buildColumn('served', 'datetime');
    const { result } = renderHook(() => useGridQuery([column]));

    act(() =>
      result.current.setFilters([{ column, operator, value: FIRST_SECOND }]),
    );

    expect(result.current.rowQuery.filters).toMatchObject(expectedFilters);
  },
);
