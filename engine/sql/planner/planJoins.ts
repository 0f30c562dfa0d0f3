import { createKey } from './BoundExpression';
import {
  addFilter,
  type Condition,
  findKeyPair,
  partitionConditions,
  readsAnySlot,
  readsOnlySlots,
} from './conditions';
import type { SourceNode } from './planNodes';

/** Inputs that can be joined in any order, and the conditions on their combined rows. */
export interface InnerJoin {
  inputs: JoinInput[];
  conditions: Condition[];
}

interface InputProperties {
  slots: number[];
  /** Whether the input's rows depend on the current row of an enclosing query. */
  isCorrelated: boolean;
}

export interface TableInput extends InputProperties {
  kind: 'table';
  source: SourceNode;
}

interface InnerJoinInput extends InputProperties {
  kind: 'innerJoin';
  join: InnerJoin;
}

interface LeftJoinInput extends InputProperties {
  kind: 'leftJoin';
  preserved: InnerJoinInput;
  optional: InnerJoinInput;
  conditions: Condition[];
}

type JoinInput = TableInput | InnerJoinInput | LeftJoinInput;

function getInputProperties({
  inputs,
  conditions,
}: InnerJoin): InputProperties {
  const slots = inputs.flatMap(input => input.slots);
  const isCorrelated =
    inputs.some(input => input.isCorrelated) ||
    !conditions.every(condition => readsOnlySlots(condition, slots));
  return { slots, isCorrelated };
}

export function createLeftJoin(
  preservedJoin: InnerJoin,
  optionalJoin: InnerJoin,
  conditions: Condition[],
): JoinInput {
  const inputs = [preservedJoin, optionalJoin].map((join): InnerJoinInput => ({
    kind: 'innerJoin',
    join,
    ...getInputProperties(join),
  }));
  const [preserved, optional] = inputs;
  return {
    kind: 'leftJoin',
    preserved,
    optional,
    conditions,
    ...getInputProperties({ inputs, conditions }),
  };
}

/** Orders the inputs of `join`, and applies each condition as soon as its tables are joined. */
export function planJoins(
  join: InnerJoin,
  whereConditions: Condition[],
): SourceNode {
  let remainingInputs = join.inputs;
  let remainingConditions = [...join.conditions, ...whereConditions];
  let source: SourceNode | null = null;
  while (remainingInputs.length > 0) {
    const input = chooseNextInput(remainingInputs, remainingConditions);
    remainingInputs = remainingInputs.filter(other => other !== input);
    const unjoinedSlots = remainingInputs.flatMap(other => other.slots);
    const [laterConditions, conditions] = partitionConditions(
      remainingConditions,
      condition => readsAnySlot(condition, unjoinedSlots),
    );
    remainingConditions = laterConditions;
    const right = planAccess(input, conditions, {
      isRepeated: source !== null,
    });
    source = source === null ? right : { kind: 'join', left: source, right };
  }
  return source ?? addFilter({ kind: 'singleRow' }, remainingConditions);
}

/**
 * Keeps the order of the FROM clause, with two exceptions. A correlated input comes first, because
 * it cannot be indexed. An input with an equality to known rows comes before a cross product.
 */
function chooseNextInput(
  inputs: JoinInput[],
  conditions: Condition[],
): JoinInput {
  const unjoinedSlots = new Set(inputs.flatMap(input => input.slots));
  const hasLookupKey = ({ slots }: JoinInput) =>
    conditions.some(
      condition =>
        condition.slots.every(
          slot => slots.includes(slot) || !unjoinedSlots.has(slot),
        ) && findKeyPair(condition, slots) !== null,
    );
  return (
    inputs.find(input => input.isCorrelated) ??
    inputs.find(hasLookupKey) ??
    inputs[0]
  );
}

/** Plans how to find the rows of `input` that satisfy `conditions`, given the rows in other slots. */
function planAccess(
  input: JoinInput,
  conditions: Condition[],
  { isRepeated }: { isRepeated: boolean },
): SourceNode {
  const { slots } = input;
  const [ownConditions, joinConditions] = partitionConditions(
    conditions,
    condition => readsOnlySlots(condition, slots),
  );
  const keyPairs = joinConditions.flatMap(
    condition => findKeyPair(condition, slots) ?? [],
  );
  const source = planInput(input, ownConditions);
  if (input.isCorrelated || (keyPairs.length === 0 && !isRepeated)) {
    return addFilter(source, joinConditions);
  }
  // With no keys, the lookup holds the filtered rows for a nested loop.
  const lookup: SourceNode = {
    kind: 'lookup',
    input: source,
    slots,
    buildKey: createKey(keyPairs.map(pair => pair.buildKey)),
    probeKey: createKey(keyPairs.map(pair => pair.probeKey)),
    keyLength: keyPairs.length,
  };
  return addFilter(
    lookup,
    joinConditions.filter(condition => findKeyPair(condition, slots) === null),
  );
}

/** Plans `input` with conditions that read only its own slots. */
function planInput(input: JoinInput, conditions: Condition[]): SourceNode {
  switch (input.kind) {
    case 'table':
      return addFilter(input.source, conditions);
    case 'innerJoin':
      return planJoins(input.join, conditions);
    case 'leftJoin':
      return planLeftJoin(input, conditions);
  }
}

function planLeftJoin(
  { preserved, optional, conditions }: LeftJoinInput,
  whereConditions: Condition[],
): SourceNode {
  // A WHERE condition on the optional side must see the NULL rows that the join adds.
  const [laterConditions, preservedConditions] = partitionConditions(
    whereConditions,
    condition => readsAnySlot(condition, optional.slots),
  );
  const left = planInput(preserved, preservedConditions);
  const right = planAccess(optional, conditions, { isRepeated: true });
  return addFilter(
    { kind: 'leftJoin', left, right, rightSlots: optional.slots },
    laterConditions,
  );
}
