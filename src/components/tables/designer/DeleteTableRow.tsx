import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { databasesResource } from '../../../api/databasesApi';
import {
  deleteTable,
  getTablesResource,
  previewDeletion,
  type SchemaImpact,
  type Table,
} from '../../../api/tablesApi';
import { useMutation } from '../../../hooks/useMutation';
import { usePermissions } from '../../../hooks/usePermissions';
import { Button, Card, ListRow, Sheet, Text } from '../../ui';
import { DependentList } from '../impact/DependentList';
import { isBlocked } from '../impact/schemaImpact';

interface DeleteTableRowProps {
  table: Table;
  onDeleted: () => void;
}

export function DeleteTableRow({ table, onDeleted }: DeleteTableRowProps) {
  const { t } = useTranslation();
  const { canWrite } = usePermissions(table.databaseId);
  const [impact, setImpact] = useState<SchemaImpact>();
  const [isReviewing, setIsReviewing] = useState(false);

  const preview = useMutation(previewDeletion, {
    onSuccess: newImpact => {
      setImpact(newImpact);
      setIsReviewing(true);
    },
  });
  const deletion = useMutation(deleteTable, {
    successMessage: t('tables.designer.deleted'),
    invalidates: [databasesResource.key],
    onSuccess: (_, resources) => {
      setIsReviewing(false);
      onDeleted();
      resources.removeItem(getTablesResource(table.databaseId), table.id);
    },
  });

  return (
    <>
      <Card>
        <ListRow
          icon="trash-can-outline"
          title={t('tables.designer.deleteTable')}
          trailing={preview.isPending && <ActivityIndicator />}
          isDestructive
          disabled={!canWrite}
          onPress={() => preview.mutate(table.id)}
        />
      </Card>
      {impact && (
        <Sheet
          visible={isReviewing}
          title={t(
            isBlocked(impact)
              ? 'tables.impact.deleteBlockedTitle'
              : 'common.deleteTitle',
            {
              name: table.name,
            },
          )}
          onClose={() => setIsReviewing(false)}
          footer={
            !isBlocked(impact) && (
              <>
                <Button
                  variant="danger"
                  label={t('common.delete')}
                  isLoading={deletion.isPending}
                  onPress={() => deletion.mutate(table.id)}
                />
                <Button
                  variant="secondary"
                  label={t('common.cancel')}
                  onPress={() => setIsReviewing(false)}
                />
              </>
            )
          }
        >
          {!isBlocked(impact) && (
            <Text color="textMuted">
              {t('tables.impact.deleteMessage', { count: impact.rowCount })}
            </Text>
          )}
          <DependentList dependents={impact.dependents} />
        </Sheet>
      )}
    </>
  );
}
