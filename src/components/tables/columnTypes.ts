import type { TFunction } from 'i18next';
import type { ColumnType } from '../../../engine/protocol/schema';
import type { IconName, SelectOption } from '../ui';

/** The keys are in the order in which pickers list the types. */
export const COLUMN_TYPE_ICONS: Record<ColumnType, IconName> = {
  varchar: 'format-text',
  text: 'text-long',
  int: 'pound',
  number: 'decimal',
  currency: 'cash',
  bool: 'toggle-switch-outline',
  date: 'calendar-blank-outline',
  datetime: 'calendar-clock-outline',
  enum: 'format-list-bulleted',
  set: 'format-list-checks',
  range: 'tune-variant',
  email: 'email-outline',
  tel: 'phone-outline',
  url: 'link-variant',
  image: 'image-outline',
  fsimage: 'file-image-outline',
  file: 'paperclip',
};

export function isColumnType(name: string): name is ColumnType {
  return name in COLUMN_TYPE_ICONS;
}

export const COLUMN_TYPES = Object.keys(COLUMN_TYPE_ICONS).filter(isColumnType);

export function getColumnTypeOptions(t: TFunction): SelectOption<ColumnType>[] {
  return COLUMN_TYPES.map(type => ({
    value: type,
    label: type,
    description: t(`tables.types.${type}`),
    icon: COLUMN_TYPE_ICONS[type],
  }));
}
