import { useState } from 'react';
import type { CellValue, ColumnSchema } from '../../../engine/protocol/schema';
import type { FilterOperator, RowFilter, RowQuery } from '../../api/rowsApi';
import { getEndOfMinute } from '../../utils/cells/dateCells';
import { useDebouncedValue } from '../useDebouncedValue';

export interface GridFilter {
  column: ColumnSchema;
  operator: FilterOperator;
  value: CellValue;
  /** The label of the row that `value` references. */
  valueLabel?: string;
}

export interface GridSort {
  columnId: string;
  direction: 'ascending' | 'descending';
}

export interface GridQuery {
  rowQuery: RowQuery;
  searchText: string;
  sort: GridSort | null;
  filters: GridFilter[];
  /** True when a search or a filter hides rows. */
  isNarrowed: boolean;
  setPageIndex: (pageIndex: number) => void;
  setSearchText: (searchText: string) => void;
  /** Cycles through ascending, descending and insertion order. */
  toggleSort: (columnId: string) => void;
  setFilters: (filters: GridFilter[]) => void;
  resetQuery: () => void;
}

/** Holds the grid's search, sort, filters and page. They follow renamed columns and ignore dropped or retyped ones. */
export function useGridQuery(columns: ColumnSchema[]): GridQuery {
  const [searchText, setSearchText] = useState('');
  const [sort, setSort] = useState<GridSort | null>(null);
  const [storedFilters, setFilters] = useState<GridFilter[]>([]);
  const [position, setPosition] = useState({ criteriaKey: '', pageIndex: 0 });

  const search = useDebouncedValue(searchText.trim());
  const filters = storedFilters.flatMap(filter => {
    const column = columns.find(
      ({ id, type }) => id === filter.column.id && type === filter.column.type,
    );
    return column ? { ...filter, column } : [];
  });
  const sortColumn = columns.find(({ id }) => id === sort?.columnId);
  const criteria = {
    search,
    ordering:
      sortColumn &&
      `${sort?.direction === 'descending' ? '-' : ''}${sortColumn.name}`,
    filters: filters.flatMap(toRowFilters),
  };

  // New criteria start on the first page.
  const criteriaKey = JSON.stringify(criteria);
  if (position.criteriaKey !== criteriaKey) {
    setPosition({ criteriaKey, pageIndex: 0 });
  }

  function toggleSort(columnId: string): void {
    if (sort?.columnId !== columnId) {
      setSort({ columnId, direction: 'ascending' });
    } else {
      setSort(
        sort.direction === 'ascending'
          ? { columnId, direction: 'descending' }
          : null,
      );
    }
  }

  function resetQuery(): void {
    setSearchText('');
    setSort(null);
    setFilters([]);
  }

  return {
    rowQuery: { ...criteria, pageIndex: position.pageIndex },
    searchText,
    sort,
    filters,
    isNarrowed: search !== '' || filters.length > 0,
    setPageIndex: pageIndex => setPosition({ criteriaKey, pageIndex }),
    setSearchText,
    toggleSort,
    setFilters,
    resetQuery,
  };
}

/** A datetime is stored to the second but picked and displayed to the minute, so `value` stands for its whole minute. */
function toRowFilters({ column, operator, value }: GridFilter): RowFilter[] {
  const filter = { column: column.name, operator, value };
  if (column.type !== 'datetime' || typeof value !== 'string') {
    return [filter];
  }
  switch (operator) {
    case 'eq':
      return [
        { ...filter, operator: 'gte' },
        { ...filter, operator: 'lte', value: getEndOfMinute(value) },
      ];
    case 'lte':
    case 'gt':
      return [{ ...filter, value: getEndOfMinute(value) }];
    default:
      return [filter];
  }
}
