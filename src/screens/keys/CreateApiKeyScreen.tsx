import { useState } from 'react';
import type { CreatedApiKey } from '../../api/keysApi';
import { getTablesResource } from '../../api/tablesApi';
import { CreatedKeyView } from '../../components/keys/CreatedKeyView';
import { KeyForm } from '../../components/keys/KeyForm';
import { ResourceView } from '../../components/ui';
import { useResource } from '../../hooks/useResource';
import type { ScreenProps } from '../../navigation/types';

export function CreateApiKeyScreen({
  navigation,
  route,
}: ScreenProps<'CreateApiKey'>) {
  const { databaseId } = route.params;
  const tablesResource = useResource(getTablesResource(databaseId));
  const [createdKey, setCreatedKey] = useState<CreatedApiKey>();

  if (createdKey) {
    return (
      <CreatedKeyView apiKey={createdKey} onDone={() => navigation.goBack()} />
    );
  }
  return (
    <ResourceView resource={tablesResource}>
      {tables => (
        <KeyForm
          databaseId={databaseId}
          tables={tables}
          onCreated={setCreatedKey}
        />
      )}
    </ResourceView>
  );
}
