import type {
  ColumnSchema,
  ColumnType,
} from '../../../../engine/protocol/schema';
import type { FilterOperator } from '../../../api/rowsApi';

export const NULL_OPERATORS: FilterOperator[] = ['isNull', 'isNotNull'];

const EQUALITY_OPERATORS: FilterOperator[] = ['eq', 'ne'];
const ORDER_OPERATORS: FilterOperator[] = [
  ...EQUALITY_OPERATORS,
  'lt',
  'lte',
  'gt',
  'gte',
];
const TEXT_OPERATORS: FilterOperator[] = [
  'contains',
  'startsWith',
  ...EQUALITY_OPERATORS,
];

const OPERATORS_BY_TYPE: Record<ColumnType, FilterOperator[]> = {
  varchar: TEXT_OPERATORS,
  text: TEXT_OPERATORS,
  url: TEXT_OPERATORS,
  email: TEXT_OPERATORS,
  tel: TEXT_OPERATORS,
  int: ORDER_OPERATORS,
  number: ORDER_OPERATORS,
  currency: ORDER_OPERATORS,
  range: ORDER_OPERATORS,
  date: ORDER_OPERATORS,
  // Excluding a whole minute would need filters joined by OR.
  datetime: ORDER_OPERATORS.filter(operator => operator !== 'ne'),
  bool: ['eq'],
  enum: EQUALITY_OPERATORS,
  set: ['contains', ...EQUALITY_OPERATORS],
  image: EQUALITY_OPERATORS,
  fsimage: EQUALITY_OPERATORS,
  file: EQUALITY_OPERATORS,
};

/** Returns the operators offered for `column`, the default first. */
export function getFilterOperators(column: ColumnSchema): FilterOperator[] {
  const valueOperators = column.reference
    ? EQUALITY_OPERATORS
    : OPERATORS_BY_TYPE[column.type];
  return column.required
    ? valueOperators
    : [...valueOperators, ...NULL_OPERATORS];
}
