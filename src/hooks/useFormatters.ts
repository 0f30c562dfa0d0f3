import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../context/DeviceServicesContext';
import { createFormatters, type Formatters } from '../i18n/createFormatters';

/** Returns formatters for the phone's locale and time zone. */
export function useFormatters(): Formatters {
  const { device } = useDeviceServices();
  const { t } = useTranslation();
  return useMemo(() => createFormatters(device.getLocale(), t), [device, t]);
}
