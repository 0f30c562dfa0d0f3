import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TableScope } from '../../../api/rowsApi';
import type { SchemaImpact, TableUpdate } from '../../../api/tablesApi';
import { Button, ListRow, Notice, Section, Sheet, Text } from '../../ui';
import { DependentList } from './DependentList';
import { FailingRowList } from './FailingRowList';
import { ImpactItem } from './ImpactItem';
import { isBlocked } from './schemaImpact';

const DATE_ORDERS = ['dmy', 'mdy'] as const;

interface MigrationReviewSheetProps {
  scope: TableScope;
  impact: SchemaImpact;
  newColumnNames: string[];
  isVisible: boolean;
  isPending: boolean;
  onChooseDateOrder: (dateOrder: TableUpdate['dateOrder']) => void;
  onConfirm: () => void;
  onClose: () => void;
}

export function MigrationReviewSheet({
  scope,
  impact,
  newColumnNames,
  isVisible,
  isPending,
  onChooseDateOrder,
  onConfirm,
  onClose,
}: MigrationReviewSheetProps) {
  const { t } = useTranslation();
  const canSave = !isBlocked(impact);
  const deletesValues = impact.droppedColumns.length > 0;

  function renderRowFailures(): ReactElement {
    if (impact.hasAmbiguousDates) {
      return (
        <Section title={t('tables.impact.ambiguousDates')}>
          {DATE_ORDERS.map(dateOrder => (
            <ListRow
              key={dateOrder}
              title={t(`tables.impact.${dateOrder}`)}
              disabled={isPending}
              onPress={() => onChooseDateOrder(dateOrder)}
            />
          ))}
        </Section>
      );
    }
    // The row form has no input for a column that has not been saved.
    const newColumnFailure = impact.failingRows.find(({ columnName }) =>
      newColumnNames.includes(columnName),
    );
    return newColumnFailure ? (
      <Notice
        tone="danger"
        title={newColumnFailure.message}
        message={t('tables.impact.newColumnHint')}
      />
    ) : (
      <FailingRowList {...impact} {...scope} onOpenRow={onClose} />
    );
  }

  return (
    <Sheet
      visible={isVisible}
      title={t(
        canSave ? 'tables.impact.reviewTitle' : 'tables.impact.blockedTitle',
      )}
      onClose={onClose}
      footer={
        canSave ? (
          <Button
            variant={deletesValues ? 'danger' : 'primary'}
            label={t(
              deletesValues
                ? 'tables.impact.deleteAndApply'
                : 'tables.impact.apply',
            )}
            isLoading={isPending}
            onPress={onConfirm}
          />
        ) : (
          <Button
            variant="secondary"
            label={t('common.unsavedChanges.keepEditing')}
            onPress={onClose}
          />
        )
      }
    >
      {impact.failingRowCount > 0 && renderRowFailures()}
      {canSave && <ValueChanges {...impact} />}
      <DependentList dependents={impact.dependents} />
    </Sheet>
  );
}

function ValueChanges({ droppedColumns, convertedColumns }: SchemaImpact) {
  const { t } = useTranslation();
  return (
    <>
      {droppedColumns.length > 0 && (
        <Section title={t('tables.impact.droppedColumns')}>
          {droppedColumns.map(({ name, valueCount, sampleValues }) => (
            <ImpactItem
              key={name}
              description={t('tables.impact.droppedValues', {
                count: valueCount,
                samples: sampleValues.join(' · '),
              })}
            >
              <Text color="danger" isMonospace>
                {name}
              </Text>
            </ImpactItem>
          ))}
        </Section>
      )}
      {convertedColumns.length > 0 && (
        <Section title={t('tables.impact.convertedColumns')}>
          {convertedColumns.map(({ name, previousType, type, samples }) => (
            <ImpactItem
              key={name}
              description={samples
                .map(({ before, after }) => `${before} → ${after}`)
                .join('\n')}
            >
              <Text isMonospace>{name}</Text>
              <Text variant="label">{`${previousType} → ${type}`}</Text>
            </ImpactItem>
          ))}
        </Section>
      )}
    </>
  );
}
