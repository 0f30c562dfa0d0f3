import { useTranslation } from 'react-i18next';
import type { CreatedApiKey } from '../../api/keysApi';
import { useCopyText } from '../../hooks/useCopyText';
import { Button, Card, FormScreen, Notice, Text } from '../ui';
import { RequestExample } from './RequestExample';
import { useKeyTableNames } from './useKeyTableNames';

interface CreatedKeyViewProps {
  apiKey: CreatedApiKey;
  onDone: () => void;
}

export function CreatedKeyView({ apiKey, onDone }: CreatedKeyViewProps) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const tableNames = useKeyTableNames(apiKey);
  return (
    <FormScreen
      action={{
        label: t('common.done'),
        variant: 'secondary',
        onPress: onDone,
      }}
    >
      <Notice
        tone="warning"
        title={t('keys.shownOnceTitle')}
        message={t('keys.shownOnceMessage')}
      />
      <Card isPadded>
        <Text variant="code" selectable>
          {apiKey.key}
        </Text>
        <Button
          label={t('keys.copyKey')}
          icon="content-copy"
          onPress={() => copyText(apiKey.key)}
        />
      </Card>
      <RequestExample secret={apiKey.key} tableName={tableNames?.[0]} />
    </FormScreen>
  );
}
