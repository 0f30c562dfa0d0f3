import { v4 as createUuid } from 'uuid';
import type {
  ColumnOptions,
  ColumnType,
} from '../../../../engine/protocol/schema';
import type { Column } from '../../../api/tablesApi';
import type { useCellDrafts } from '../../../hooks/useCellDrafts';
import type { CellDraft } from '../../../utils/cells/cellDrafts';
import { formatChoiceList, parseChoiceList } from '../choiceList';
import { getSavedDefault } from './valueRenames';

export type CellDraftConverter = ReturnType<typeof useCellDrafts>;

export const RANGE_OPTIONS = ['min', 'max', 'step'] as const;

/** A column as the designer's inputs hold it. */
export interface ColumnDraft extends Omit<Column, 'options' | 'defaultValue'> {
  /** The column as the server has it, or null for a new one. */
  savedColumn: Column | null;
  choiceList: string;
  /** True if rows follow the values that were replaced in `choiceList`. */
  renamesValues: boolean;
  range: Record<(typeof RANGE_OPTIONS)[number], string>;
  /** Undefined while the saved default applies, which the server converts if the type changes. */
  defaultValue: CellDraft | undefined;
}

export function createColumnDraft(): ColumnDraft {
  return {
    id: createUuid(),
    name: '',
    type: 'varchar',
    customTypeId: null,
    required: false,
    unique: false,
    defaultValue: null,
    defaultGenerator: null,
    reference: null,
    savedColumn: null,
    choiceList: '',
    renamesValues: false,
    range: { min: '0', max: '100', step: '1' },
  };
}

export function toColumnDraft(
  savedColumn: Column,
  { toDraft }: CellDraftConverter,
): ColumnDraft {
  const { options, ...fields } = savedColumn;
  const { values = [], min = 0, max = 100, step = 1 } = options;
  const toNumberDraft = (value: number) =>
    String(toDraft({ name: savedColumn.name, type: 'number' }, value));
  return {
    ...fields,
    savedColumn,
    defaultValue: undefined,
    choiceList: formatChoiceList(values),
    renamesValues: false,
    range: {
      min: toNumberDraft(min),
      max: toNumberDraft(max),
      step: toNumberDraft(step),
    },
  };
}

export function hasChoices(type: ColumnType): boolean {
  return type === 'enum' || type === 'set';
}

export function getSupportedGenerator({
  type,
  customTypeId,
}: Pick<Column, 'type' | 'customTypeId'>): Column['defaultGenerator'] {
  if (type === 'date' || type === 'datetime') {
    return 'currentTime';
  }
  return type === 'int' && !customTypeId ? 'autoIncrement' : null;
}

/** Changes the type, and clears the settings that the new type cannot keep. */
export function retypeColumnDraft(
  draft: ColumnDraft,
  type: ColumnType,
  customTypeId: string | null,
): ColumnDraft {
  const generator = getSupportedGenerator({ type, customTypeId });
  const retypedDraft = {
    ...draft,
    type,
    customTypeId,
    defaultGenerator: draft.defaultGenerator === generator ? generator : null,
  };
  if (type === draft.type) {
    return retypedDraft;
  }
  return {
    ...retypedDraft,
    unique: draft.unique && type !== 'set',
    defaultValue: draft.defaultValue === undefined ? undefined : null,
    reference:
      type === draft.savedColumn?.type ? draft.savedColumn.reference : null,
  };
}

export function parseOptions(
  draft: ColumnDraft,
  { parseDraft }: CellDraftConverter,
): { value: ColumnOptions } | { error: string } {
  if (draft.type !== 'range') {
    return {
      value: hasChoices(draft.type)
        ? { values: parseChoiceList(draft.choiceList) }
        : {},
    };
  }
  const options: ColumnOptions = {};
  for (const name of RANGE_OPTIONS) {
    const result = parseDraft({ name, type: 'number' }, draft.range[name]);
    if ('error' in result) {
      return result;
    }
    if (typeof result.value === 'number') {
      options[name] = result.value;
    }
  }
  return { value: options };
}

/** Converts the inputs of `draft` to values. Every other rule is the server's. */
export function parseColumnDraft(
  draft: ColumnDraft,
  converter: CellDraftConverter,
): { column: Column } | { field: keyof Column; error: string } {
  const options = parseOptions(draft, converter);
  if ('error' in options) {
    return { field: 'options', error: options.error };
  }
  const defaultValue =
    draft.defaultValue === undefined
      ? { value: getSavedDefault(draft) }
      : converter.parseDraft(draft, draft.defaultValue);
  if ('error' in defaultValue) {
    return { field: 'defaultValue', error: defaultValue.error };
  }
  return {
    column: {
      id: draft.id,
      name: draft.name.trim(),
      type: draft.type,
      customTypeId: draft.customTypeId,
      required: draft.required,
      unique: draft.unique,
      defaultValue: defaultValue.value,
      defaultGenerator: draft.defaultGenerator,
      options: options.value,
      reference: draft.reference,
    },
  };
}
