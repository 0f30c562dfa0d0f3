import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getKeysResource, revokeKey, type ApiKey } from '../../api/keysApi';
import { useDialogs } from '../../hooks/useDialogs';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMutation } from '../../hooks/useMutation';
import { Badge, Button, Field, IconTile, ListRow, Sheet, Text } from '../ui';
import { RequestExample } from './RequestExample';
import { useKeyTableNames } from './useKeyTableNames';

interface KeyRowProps {
  apiKey: ApiKey;
}

/** A key in the list, and the sheet with its details. */
export function KeyRow({ apiKey }: KeyRowProps) {
  const { id, databaseId, label, scope, lastUsedAt } = apiKey;
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const { formatRelativeTime } = useFormatters();
  const isOffline = useIsOffline();
  const tableNames = useKeyTableNames(apiKey);
  const [isSheetVisible, setSheetVisible] = useState(false);

  const revocation = useMutation(api => revokeKey(api, id), {
    successMessage: t('keys.revoked'),
    onSuccess: (_, resources) =>
      resources.removeItem(getKeysResource(databaseId), id),
  });

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('keys.revokeTitle', { label }),
      message: t('keys.revokeMessage'),
      confirmLabel: t('keys.revoke'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await revocation.mutate();
    }
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon="key-outline" />}
        hasChevron={false}
        title={label}
        subtitle={
          lastUsedAt
            ? t('keys.lastUsed', { time: formatRelativeTime(lastUsedAt) })
            : t('keys.neverUsed')
        }
        trailing={
          <Badge
            label={t(`keys.scopeBadges.${scope}`)}
            tone={scope === 'read' ? 'neutral' : 'warning'}
          />
        }
        onPress={() => setSheetVisible(true)}
      />
      <Sheet
        visible={isSheetVisible}
        title={label}
        onClose={() => setSheetVisible(false)}
        footer={
          <Button
            label={t('keys.revokeKey')}
            variant="plainDanger"
            disabled={isOffline}
            isLoading={revocation.isPending}
            onPress={confirmRevocation}
          />
        }
      >
        <Field label={t('keys.prefix')}>
          <Text isMonospace>{apiKey.prefix}…</Text>
        </Field>
        <Field label={t('keys.tables')}>
          {apiKey.tableIds === null ? (
            <Text>{t('keys.allTables')}</Text>
          ) : (
            <Text isMonospace>
              {tableNames?.length === 0
                ? t('keys.noTablesLeft')
                : tableNames?.join(', ')}
            </Text>
          )}
        </Field>
        <RequestExample
          secret={t('keys.secretPlaceholder')}
          tableName={tableNames?.[0]}
        />
      </Sheet>
    </>
  );
}
