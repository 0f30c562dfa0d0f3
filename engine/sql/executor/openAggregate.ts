import type { Accumulator } from '../functions/aggregateFunctions';
import type { AggregateNode } from '../planner/planNodes';
import type { Row } from '../values/types';
import { compileExpression, compileTuple } from './compileExpression';
import {
  type ExecutionContext,
  NULL_ROW,
  type Pipeline,
} from './ExecutionContext';
import { openSource } from './openSource';
import { createRowComparator } from './openSort';
import { TupleMap } from './TupleMap';

interface Group {
  key: Row;
  /** One row for each input slot, which supplies the columns that are not aggregated. */
  rows: Row[];
  accumulators: Accumulator[];
}

/** Returns a function that runs the input and returns its groups, ordered by key as in SQLite. */
function openGrouping(
  node: AggregateNode,
  context: ExecutionContext,
): () => Group[] {
  const { inputSlots, calls, keyLength } = node;
  const evaluateKey = compileTuple(node.groupKey, context);
  const evaluators = calls.map(({ argument, separator }) => ({
    evaluateArgument: compileExpression(argument, context),
    evaluateSeparator: separator && compileExpression(separator, context),
  }));
  const compareKeys = createRowComparator(
    Array.from({ length: keyLength }, (_, index) => ({
      index,
      isDescending: false,
      areNullsFirst: true,
    })),
    context.progress,
  );
  const getInputRows = () => inputSlots.map(slot => context.currentRows[slot]);
  let groups: Group[];
  let groupsByKey: TupleMap<Group>;

  function addGroup(key: Row, rows: Row[]): Group {
    const group = {
      key,
      rows,
      accumulators: calls.map(call => call.createAccumulator()),
    };
    groups.push(group);
    groupsByKey.add(key, group);
    return group;
  }

  const runInput = openSource(node.input, context, () => {
    const key = evaluateKey();
    const group = groupsByKey.get(key) ?? addGroup(key, getInputRows());
    for (let index = 0; index < evaluators.length; index++) {
      const { evaluateArgument, evaluateSeparator } = evaluators[index];
      const value = evaluateArgument();
      if (
        value !== null &&
        group.accumulators[index].addValue(value, evaluateSeparator?.())
      ) {
        group.rows = getInputRows();
      }
    }
    return true;
  });

  return () => {
    groups = [];
    groupsByKey = new TupleMap(keyLength);
    runInput();
    if (keyLength === 0 && groups.length === 0) {
      addGroup(
        [],
        inputSlots.map(() => NULL_ROW),
      );
    }
    return groups.sort((left, right) => compareKeys(left.key, right.key));
  };
}

export function openAggregate(
  node: AggregateNode,
  context: ExecutionContext,
  next: Pipeline,
): Pipeline {
  const { currentRows, progress } = context;
  const collectGroups = openGrouping(node, context);
  return () =>
    collectGroups().every(group => {
      progress.countStep();
      node.inputSlots.forEach((slot, index) => {
        currentRows[slot] = group.rows[index];
      });
      currentRows[node.slot] = group.accumulators.map(accumulator =>
        accumulator.getResult(),
      );
      return next();
    });
}
