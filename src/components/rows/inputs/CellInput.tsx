import type { ComponentType, ReactElement } from 'react';
import type { ColumnType } from '../../../../engine/protocol/schema';
import { Field } from '../../ui';
import { BoolControl } from './BoolControl';
import type { CellControlProps } from './CellControlProps';
import { EnumControl, SetControl } from './ChoiceControls';
import { CustomHtmlControl } from './CustomHtmlControl';
import { DateControl } from './DateControl';
import { FileControl, ImageControl } from './FileControls';
import { NumberControl } from './NumberControl';
import { RangeControl } from './RangeControl';
import { ReferenceControl } from './ReferenceControl';
import { TextControl } from './TextControl';

const CONTROLS: Record<ColumnType, ComponentType<CellControlProps>> = {
  varchar: TextControl,
  text: TextControl,
  url: TextControl,
  email: TextControl,
  tel: TextControl,
  int: NumberControl,
  number: NumberControl,
  currency: NumberControl,
  range: RangeControl,
  date: DateControl,
  datetime: DateControl,
  bool: BoolControl,
  enum: EnumControl,
  set: SetControl,
  image: ImageControl,
  fsimage: FileControl,
  file: FileControl,
};

interface CellInputProps extends Omit<CellControlProps, 'label' | 'isInvalid'> {
  /** Defaults to the column's name. */
  label?: string;
  annotation?: string;
  hint?: string;
  error?: string;
  /** The saved table that has `column`. With it, a reference column gets a picker. */
  tableId?: string;
  /** The label of the row that a reference column's initial value points to. */
  initialValueLabel?: string;
  /** A custom datatype's input, which replaces the control of its base type. */
  inputHtml?: string;
}

/** A labelled input for one value of `column`. Convert `value` with `useCellDrafts`. */
export function CellInput({
  label,
  annotation,
  hint,
  error,
  tableId,
  initialValueLabel,
  inputHtml,
  ...props
}: CellInputProps) {
  const { column, disabled } = props;
  const controlProps = {
    ...props,
    label: label ?? column.name,
    isInvalid: Boolean(error),
  };

  function renderControl(): ReactElement {
    if (column.reference && column.id && tableId) {
      return (
        <ReferenceControl
          {...controlProps}
          tableId={tableId}
          columnId={column.id}
          initialValueLabel={initialValueLabel}
        />
      );
    }
    if (inputHtml && !disabled) {
      return <CustomHtmlControl {...controlProps} inputHtml={inputHtml} />;
    }
    const Control = CONTROLS[column.type];
    return <Control {...controlProps} />;
  }

  return (
    <Field
      label={controlProps.label}
      isLabelMonospace={label === undefined}
      annotation={annotation}
      hint={hint}
      error={error}
    >
      {renderControl()}
    </Field>
  );
}
