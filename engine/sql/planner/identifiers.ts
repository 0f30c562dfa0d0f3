import { findByName } from '../names';
import type { Identifier } from '../parser/statementNodes';
import { createUnknownNameError, SqlError } from '../SqlError';

/** Returns the item that `identifier` names, or throws an error that suggests the nearest name. */
export function getByName<Item extends { name: string }>(
  items: Item[],
  identifier: Identifier,
  subject: string,
): Item {
  const item = findByName(items, identifier.name);
  if (item === undefined) {
    throw createUnknownNameError(
      subject,
      identifier,
      items.map(({ name }) => name),
    );
  }
  return item;
}

export function validateUniqueNames(
  identifiers: Identifier[],
  subject: string,
): void {
  const seenNames = new Set<string>();
  for (const { name, offset } of identifiers) {
    if (seenNames.has(name.toLowerCase())) {
      throw new SqlError(
        'invalid_statement',
        `The ${subject} "${name}" is listed twice.`,
        offset,
      );
    }
    seenNames.add(name.toLowerCase());
  }
}
