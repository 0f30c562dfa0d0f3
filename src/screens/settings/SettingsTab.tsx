import { AccessSection } from '../../components/settings/AccessSection';
import { AccountSection } from '../../components/settings/AccountSection';
import { DeleteDatabaseRow } from '../../components/settings/DeleteDatabaseRow';
import { GeneralSection } from '../../components/settings/GeneralSection';
import { LeaveDatabaseRow } from '../../components/settings/LeaveDatabaseRow';
import { ToolsSection } from '../../components/settings/ToolsSection';
import { UsageSection } from '../../components/settings/UsageSection';
import { Card, FormScreen, ResourceView } from '../../components/ui';
import { useDatabase } from '../../hooks/useDatabase';
import type { DatabaseTabProps } from '../../navigation/types';

export function SettingsTab({ databaseId }: DatabaseTabProps) {
  const resource = useDatabase(databaseId);
  return (
    <ResourceView resource={resource}>
      {database => (
        <FormScreen>
          <UsageSection database={database} />
          <AccessSection database={database} />
          <GeneralSection database={database} />
          <ToolsSection databaseId={databaseId} />
          <AccountSection />
          <Card>
            {database.role === 'owner' ? (
              <DeleteDatabaseRow database={database} />
            ) : (
              <LeaveDatabaseRow database={database} />
            )}
          </Card>
        </FormScreen>
      )}
    </ResourceView>
  );
}
