import { AggregateState } from '../functions/aggregateFunctions';
import type { AggregateNode } from '../planner/planNodes';
import { compareValues } from '../values/comparison';
import type { Row, Value } from '../values/types';
import { ColumnKeyMap, findKeyColumn } from './ColumnKeyMap';
import {
  type ExecutionContext,
  NULL_ROW,
  type RowIterator,
  type SlotRow,
  validateIntermediateRowCount,
} from './ExecutionContext';
import { createKeyMap, type KeyMap } from './keyMaps';
import { openSource } from './openSource';
import { createRowComparator } from './sortRows';

interface Group {
  key: Value;
  /** One row for each input slot, which supplies the columns that are not aggregated. */
  rows: SlotRow[];
  states: AggregateState[];
}

function sortGroups(
  groups: Group[],
  keyLength: number,
  { progress }: ExecutionContext,
): Group[] {
  const sortKeys = Array.from({ length: keyLength }, (_, index) => ({
    index,
    isDescending: false,
    areNullsFirst: true,
  }));
  const compareTuples = createRowComparator(sortKeys, progress);
  return groups.sort(({ key: left }, { key: right }) => {
    progress.countStep();
    return keyLength === 1
      ? compareValues(left, right)
      : compareTuples(left as Row, right as Row);
  });
}

/** Returns a function that runs the input and returns its groups, ordered by key as in SQLite. */
function openGrouping(
  node: AggregateNode,
  context: ExecutionContext,
): () => Group[] {
  const { inputSlots, slot, keyLength } = node;
  const { currentRows } = context;
  const keyColumn = findKeyColumn(node.groupKey);
  const getInputRows = () =>
    inputSlots.map(inputSlot => currentRows[inputSlot]);
  let groups: Group[];
  let groupsByKey: KeyMap<Group>;
  let currentGroup: Group | undefined;

  function addGroup(key: Value, rows: SlotRow[]): Group {
    const group = {
      key,
      rows,
      states: node.steps.args.map(() => new AggregateState()),
    };
    groups.push(group);
    validateIntermediateRowCount(groups.length);
    groupsByKey.set(key, group);
    return group;
  }

  function selectGroup(key: Value): boolean {
    // Without GROUP BY, all rows belong to the first row's group.
    if (keyLength > 0 || currentGroup === undefined) {
      currentGroup = groupsByKey.get(key) ?? addGroup(key, getInputRows());
      currentRows[slot] = currentGroup.states;
    }
    return true;
  }

  function keepExtremeRow(isNewExtremum: Value): boolean {
    if (isNewExtremum === true && currentGroup !== undefined) {
      currentGroup.rows = getInputRows();
    }
    return true;
  }

  const runInput = openSource(
    node.input,
    context,
    { expression: node.groupKey, consume: selectGroup },
    { expression: node.steps, consume: keepExtremeRow },
  );

  return () => {
    groups = [];
    currentGroup = undefined;
    groupsByKey = keyColumn
      ? new ColumnKeyMap(keyColumn, context)
      : createKeyMap(keyLength);
    runInput();
    if (keyLength === 0 && groups.length === 0) {
      addGroup(
        null,
        inputSlots.map(() => NULL_ROW),
      );
    }
    return groups.length > 1 ? sortGroups(groups, keyLength, context) : groups;
  };
}

export function openAggregate(
  node: AggregateNode,
  context: ExecutionContext,
): RowIterator {
  const { currentRows, progress } = context;
  const collectGroups = openGrouping(node, context);
  return next =>
    collectGroups().every(group => {
      progress.countStep();
      node.inputSlots.forEach((slot, index) => {
        currentRows[slot] = group.rows[index];
      });
      currentRows[node.slot] = group.states;
      return next();
    });
}
