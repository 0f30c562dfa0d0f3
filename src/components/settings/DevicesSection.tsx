import { useTranslation } from 'react-i18next';
import {
  devicesResource,
  signOutDevice,
  type Device,
} from '../../api/accountApi';
import { useDialogs } from '../../hooks/useDialogs';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMutation } from '../../hooks/useMutation';
import { useResource } from '../../hooks/useResource';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { Button, IconButton, ListRow, Section } from '../ui';

export function DevicesSection() {
  const { t } = useTranslation();
  const {
    data: devices,
    error,
    refresh,
    isRefreshing,
  } = useResource(devicesResource);

  function renderRows() {
    if (devices) {
      return [...devices]
        .sort((left, right) => Number(right.isCurrent) - Number(left.isCurrent))
        .map(device => <DeviceRow key={device.id} device={device} />);
    }
    if (error) {
      return (
        <ListRow
          title={t('common.loadFailed')}
          subtitle={getErrorMessage(error, t)}
          accessory={
            <Button
              label={t('common.retry')}
              variant="plain"
              isCompact
              isLoading={isRefreshing}
              onPress={refresh}
            />
          }
        />
      );
    }
    return <ListRow icon="cellphone" title={t('common.loading')} disabled />;
  }

  return (
    <Section title={t('settings.account.devices.title')}>
      {renderRows()}
    </Section>
  );
}

function DeviceRow({ device }: { device: Device }) {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const { formatRelativeTime } = useFormatters();
  const isOffline = useIsOffline();
  const name = device.name || t('settings.account.devices.unnamed');
  const signOut = useMutation(api => signOutDevice(api, device.id), {
    onSuccess: (_, resources) =>
      resources.removeItem(devicesResource, device.id),
  });

  async function confirmSignOut() {
    const isConfirmed = await confirm({
      title: t('settings.account.devices.signOutTitle', { name }),
      message: t('settings.account.devices.signOutMessage'),
      confirmLabel: t('settings.account.devices.signOutConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await signOut.mutate();
    }
  }

  if (device.isCurrent) {
    return (
      <ListRow
        icon="cellphone-check"
        title={name}
        subtitle={t('settings.account.devices.current')}
      />
    );
  }

  return (
    <ListRow
      icon="cellphone"
      title={name}
      subtitle={t('settings.account.devices.lastUsed', {
        time: formatRelativeTime(device.lastUsedAt),
      })}
      accessory={
        <IconButton
          icon="logout"
          color="danger"
          label={t('settings.account.devices.signOutLabel', { name })}
          disabled={isOffline || signOut.isPending}
          onPress={confirmSignOut}
        />
      }
    />
  );
}
