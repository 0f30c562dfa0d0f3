import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { usePermissions } from '../../hooks/usePermissions';
import { useUndo } from '../../hooks/useUndo';
import { spacing } from '../../theme/Theme';
import type {
  ScriptReport,
  StatementOutcome,
} from '../../usecases/queries/ScriptReport';
import { Badge, Button, Notice, Text } from '../ui';
import {
  describePartialWrite,
  getFailureMessage,
  getFailureTitle,
  isCancellation,
} from './describeFailure';
import { StatementRow } from './StatementRow';

interface StatementLogProps {
  databaseId: string;
  report: ScriptReport;
  undoneOperationIds: string[];
  onUndone: (operationId: string) => void;
  onOpenResult: (outcome: StatementOutcome) => void;
}

/** Lists what each statement of a run did, below the error that ended it. */
export function StatementLog({
  databaseId,
  report,
  undoneOperationIds,
  onUndone,
  onOpenResult,
}: StatementLogProps) {
  const { t } = useTranslation();
  const { canWrite } = usePermissions(databaseId);
  const { undo, isUndoing } = useUndo(databaseId);
  const { completedStatements, failure, statementCount } = report;

  async function undoOperation(operationId: string) {
    if (await undo({ operationId })) {
      onUndone(operationId);
    }
  }

  function renderUndo(operationId: string) {
    return undoneOperationIds.includes(operationId) ? (
      <Badge label={t('queries.log.undone')} />
    ) : (
      <Button
        variant="secondary"
        isCompact
        label={t('common.undo')}
        disabled={!canWrite || isUndoing}
        onPress={() => undoOperation(operationId)}
      />
    );
  }

  const header = (
    <View style={styles.header}>
      {failure && (
        <Notice
          tone={isCancellation(failure) ? 'neutral' : 'danger'}
          title={getFailureTitle(failure, t)}
          message={getFailureMessage(failure, t)}
        >
          {describePartialWrite(failure, t).map(sentence => (
            <Text key={sentence} variant="cell">
              {sentence}
            </Text>
          ))}
          {failure.write && failure.write.committedRowCount > 0 && (
            <View style={styles.partialUndo}>
              {renderUndo(failure.write.operationId)}
            </View>
          )}
        </Notice>
      )}
      {statementCount > 1 && (
        <Text variant="label" color="textMuted">
          {t('queries.log.completed', {
            completed: completedStatements.length,
            total: statementCount,
          })}
        </Text>
      )}
    </View>
  );

  return (
    <FlatList
      data={completedStatements}
      keyExtractor={({ statement }) => String(statement.statementNumber)}
      contentContainerStyle={styles.content}
      ListHeaderComponent={failure || statementCount > 1 ? header : null}
      renderItem={({ item: { statement, outcome }, index }) => (
        <StatementRow
          statement={statement}
          outcome={outcome}
          isFirst={index === 0}
          isLast={index === completedStatements.length - 1}
          action={
            outcome.type === 'rowChanges' &&
            outcome.affectedRowCount > 0 &&
            renderUndo(outcome.operationId)
          }
          onOpenResult={() => onOpenResult(outcome)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  header: { gap: spacing.lg, marginBottom: spacing.sm },
  partialUndo: { alignSelf: 'flex-start', marginTop: spacing.sm },
});
