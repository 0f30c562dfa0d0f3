import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { useDeviceServices } from '../../../context/DeviceServicesContext';
import { useControlAppearance } from '../../../hooks/useControlAppearance';
import { useFormatters } from '../../../hooks/useFormatters';
import { formatCell } from '../../../i18n/formatCell';
import { toDateCell, toPickerDate } from '../../../utils/cells/dateCells';
import { Button, PickerButton } from '../../ui';
import type { CellControlProps } from './CellControlProps';

export function DateControl({
  column,
  label,
  value,
  onChange,
  placeholder,
  isInvalid,
  disabled,
}: CellControlProps) {
  const { t } = useTranslation();
  const { DatePicker } = useDeviceServices().controls;
  const appearance = useControlAppearance();
  const formatters = useFormatters();
  /** The time at which the picker opened, which it displays while the value is empty. Null while it is closed. */
  const [openedAt, setOpenedAt] = useState<Date | null>(null);
  const type = column.type === 'date' ? 'date' : 'datetime';
  const pickerDate =
    openedAt &&
    (typeof value === 'string' ? toPickerDate(type, value) : openedAt);

  function togglePicker(): void {
    Keyboard.dismiss();
    setOpenedAt(openedAt ? null : new Date());
  }

  function closeWithValue(cell: string | null): void {
    setOpenedAt(null);
    onChange(cell);
  }

  return (
    <>
      <PickerButton
        label={label}
        valueText={formatCell(type, value, formatters) ?? undefined}
        placeholder={placeholder}
        icon={type === 'date' ? 'calendar-outline' : 'calendar-clock-outline'}
        onPress={togglePicker}
        onClear={() => closeWithValue(null)}
        isInvalid={isInvalid}
        disabled={disabled}
      />
      {pickerDate && (
        <DatePicker
          mode={type}
          value={pickerDate}
          onChange={date => onChange(toDateCell(type, date))}
          onClose={() => setOpenedAt(null)}
          accessibilityLabel={t('rows.input.picker', { name: label })}
          appearance={appearance}
        />
      )}
      {/* Android's dialog has its own buttons. The inline calendar reports nothing for the day that it opens on. */}
      {pickerDate && Platform.OS !== 'android' && (
        <Button
          label={t('common.done')}
          variant="secondary"
          isCompact
          onPress={() =>
            closeWithValue(
              typeof value === 'string' ? value : toDateCell(type, pickerDate),
            )
          }
        />
      )}
    </>
  );
}
