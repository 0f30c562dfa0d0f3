import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../theme/Theme';
import type {
  ScriptProgress,
  WriteProgress,
} from '../../usecases/queries/ScriptReport';
import { ProgressBar, Text } from '../ui';

interface RunProgressProps {
  progress: ScriptProgress;
  isCancelling: boolean;
}

export function RunProgress({ progress, isCancelling }: RunProgressProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { statement, statementCount, write } = progress;
  const runningLabel =
    statement && statementCount > 1
      ? t('queries.progress.statement', {
          number: statement.statementNumber,
          total: statementCount,
        })
      : t('queries.progress.running');

  return (
    <View style={styles.container}>
      <View style={styles.heading}>
        <ActivityIndicator color={colors.primary} />
        <Text variant="label" isNumeric>
          {isCancelling ? t('queries.progress.cancelling') : runningLabel}
        </Text>
      </View>
      {write && write.totalRowCount > 1 && <WriteProgressBar write={write} />}
    </View>
  );
}

function WriteProgressBar({ write }: { write: WriteProgress }) {
  const { t } = useTranslation();
  const { committedRowCount: committed, totalRowCount: total } = write;
  const label = t('queries.progress.saving', { committed, total });
  return (
    <>
      <ProgressBar label={label} progress={committed / total} />
      <Text variant="caption" color="textMuted" isNumeric>
        {label}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, padding: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
