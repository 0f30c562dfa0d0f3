import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSessionStore } from '../../context/AppContext';
import { useCopyText } from '../../hooks/useCopyText';
import {
  buildRecordsetExample,
  type ExampleClient,
} from '../../utils/buildRecordsetExample';
import { Button, Section, SegmentedTabs, Text } from '../ui';

const CLIENT_OPTIONS = [
  { value: 'fetch', label: 'fetch' },
  { value: 'curl', label: 'curl' },
] as const;

interface RequestExampleProps {
  secret: string;
  tableName?: string;
}

export function RequestExample({
  secret,
  tableName = 'my_table',
}: RequestExampleProps) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const serverUrl = useSessionStore(state => state.session?.serverUrl ?? '');
  const [client, setClient] = useState<ExampleClient>('fetch');
  const example = buildRecordsetExample(client, {
    serverUrl,
    secret,
    tableName,
  });

  return (
    <Section title={t('keys.example')} isPadded>
      <SegmentedTabs
        options={CLIENT_OPTIONS}
        value={client}
        onChange={setClient}
      />
      <ScrollView horizontal>
        <Text variant="code" selectable>
          {example}
        </Text>
      </ScrollView>
      <Button
        label={t('keys.copyExample')}
        icon="content-copy"
        variant="secondary"
        onPress={() => copyText(example)}
      />
    </Section>
  );
}
