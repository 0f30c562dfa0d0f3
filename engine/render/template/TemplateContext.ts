import type { ColumnType, JsonValue } from '../../protocol/schema';
import type { ResultColumn, ResultSet } from '../../protocol/statements';

export interface CellBinding {
  kind: 'cell';
  value: JsonValue;
  type: ColumnType | null;
}

/** What a template name refers to. */
export type Binding =
  CellBinding | { kind: 'row'; cells: JsonValue[] } | { kind: 'rows' };

export const ROWS_NAME = 'rows';

function bindValue(value: JsonValue): CellBinding {
  return { kind: 'cell', value, type: null };
}

/** Names ignore case, as in SQL, but an exact match wins. Returns -1 for an unknown name. */
export function findColumnIndex(columns: ResultColumn[], name: string): number {
  const index = columns.findIndex(column => column.name === name);
  return index === -1
    ? columns.findIndex(
        column => column.name.toLowerCase() === name.toLowerCase(),
      )
    : index;
}

/**
 * Resolves template names in one section. It replaces Mustache's own context, which reads inherited
 * properties such as `constructor` and cannot print 0 as `0.00` while treating it as false.
 */
export class TemplateContext {
  private constructor(
    private readonly resultSet: ResultSet,
    private readonly binding: Binding,
    private readonly parent: TemplateContext | null,
  ) {}

  /** Returns the outermost context, in which a column name reads the first row. */
  static fromResultSet(resultSet: ResultSet): TemplateContext {
    return new TemplateContext(
      resultSet,
      { kind: 'row', cells: resultSet.rows[0] ?? [] },
      null,
    );
  }

  findBinding(name: string): Binding | undefined {
    if (name === '.') {
      return this.binding;
    }
    const [firstName, ...propertyNames] = name.split('.');
    // A result column's own name can contain dots, as `Math.round(price)` does.
    return (
      this.findInSections(name) ??
      propertyNames.reduce<Binding | undefined>(
        (owner, propertyName) => owner && this.getProperty(owner, propertyName),
        firstName === ROWS_NAME
          ? { kind: 'rows' }
          : this.findInSections(firstName),
      )
    );
  }

  /** Returns one context for each repetition of the section `name`. */
  getSectionContexts(name: string): TemplateContext[] {
    const binding =
      name === ROWS_NAME ? { kind: 'rows' as const } : this.findBinding(name);
    const items = binding ? this.getItems(binding) : [];
    return items.map(item => new TemplateContext(this.resultSet, item, this));
  }

  private getItems(binding: Binding): Binding[] {
    if (binding.kind === 'rows') {
      return this.resultSet.rows.map(cells => ({ kind: 'row', cells }));
    }
    if (binding.kind === 'row') {
      return [binding];
    }
    if (Array.isArray(binding.value)) {
      return binding.value.map(bindValue);
    }
    return binding.value ? [binding] : [];
  }

  /** Every row has every column, so a column name always stops at the innermost row. */
  private findInSections(name: string): Binding | undefined {
    return (
      this.getProperty(this.binding, name) ?? this.parent?.findInSections(name)
    );
  }

  private getProperty(owner: Binding, name: string): Binding | undefined {
    const { columns, rows } = this.resultSet;
    if (owner.kind === 'row') {
      const index = findColumnIndex(columns, name);
      return index === -1
        ? undefined
        : {
            kind: 'cell',
            value: owner.cells[index] ?? null,
            type: columns[index].type,
          };
    }
    if (owner.kind === 'rows') {
      if (name === 'length') {
        return bindValue(rows.length);
      }
      return Object.hasOwn(rows, name)
        ? { kind: 'row', cells: rows[Number(name)] }
        : undefined;
    }
    const { value } = owner;
    return typeof value === 'object' &&
      value !== null &&
      Object.hasOwn(value, name)
      ? bindValue(Reflect.get(value, name))
      : undefined;
  }
}
