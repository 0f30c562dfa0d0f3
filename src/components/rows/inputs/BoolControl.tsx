import { CellText, Toggle } from '../../ui';
import type { CellControlProps } from './CellControlProps';
import { ControlFrame } from './ControlFrame';

export function BoolControl(props: CellControlProps) {
  const { label, value, onChange, disabled } = props;
  return (
    <ControlFrame {...props}>
      <Toggle
        label={label}
        value={value === true}
        onChange={onChange}
        disabled={disabled}
      />
      <CellText text={value === null ? null : String(value)} isMonospace />
    </ControlFrame>
  );
}
