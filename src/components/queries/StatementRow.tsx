import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radius, spacing } from '../../theme/Theme';
import type {
  CompletedStatement,
  StatementOutcome,
} from '../../usecases/queries/ScriptReport';
import { Icon, ListRow } from '../ui';
import { summarizeCode } from './summarizeCode';

interface StatementRowProps extends CompletedStatement {
  isFirst: boolean;
  isLast: boolean;
  action: ReactNode;
  onOpenResult: () => void;
}

function describeOutcome(outcome: StatementOutcome, t: TFunction): string {
  switch (outcome.type) {
    case 'rows':
      return t('common.rowCount', { count: outcome.resultSet.rows.length });
    case 'rowChanges':
      return t('queries.log.rowsAffected', { count: outcome.affectedRowCount });
    case 'schemaChange':
      return t(`queries.log.${outcome.operation}`);
  }
}

export function StatementRow({
  statement,
  outcome,
  isFirst,
  isLast,
  action,
  onOpenResult,
}: StatementRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.row,
        { backgroundColor: colors.surface, borderColor: colors.border },
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
      ]}
    >
      <ListRow
        leading={<Icon name="check-circle-outline" color="success" />}
        title={describeOutcome(outcome, t)}
        subtitle={summarizeCode(statement.sql)}
        isSubtitleMonospace
        accessory={action && <View style={styles.action}>{action}</View>}
        onPress={outcome.type === 'rows' ? onOpenResult : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  action: { paddingRight: spacing.sm },
});
