import { useTranslation } from 'react-i18next';
import type { ConfirmOptions } from '../../../store/overlayStore';
import { Button } from '../Button';
import { Text } from '../Text';
import { OfflineNotice } from './OfflineNotice';
import { SheetPanel } from './SheetPanel';
import { useCanConfirm } from './useCanConfirm';

interface ConfirmPanelProps {
  options: ConfirmOptions;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmPanel({
  options,
  onConfirm,
  onCancel,
}: ConfirmPanelProps) {
  const { t } = useTranslation();
  const canConfirm = useCanConfirm(options);
  return (
    <SheetPanel
      title={options.title}
      onClose={onCancel}
      footer={
        <>
          <Button
            label={options.confirmLabel}
            variant={options.isDestructive ? 'danger' : 'primary'}
            disabled={!canConfirm}
            onPress={onConfirm}
          />
          <Button
            label={options.cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={onCancel}
          />
        </>
      }
    >
      {options.message ? (
        <Text color="textMuted">{options.message}</Text>
      ) : null}
      {!canConfirm && <OfflineNotice />}
    </SheetPanel>
  );
}
