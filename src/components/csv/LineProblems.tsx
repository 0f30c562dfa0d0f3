import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CsvLineProblem } from '../../api/csvApi';
import { spacing, type Tone } from '../../theme/Theme';
import { Notice, Text } from '../ui';

const MAX_LISTED_PROBLEM_COUNT = 10;

interface LineProblemsProps {
  tone: Tone;
  title: string;
  problems: CsvLineProblem[];
  onSkipLines: (lines: number[]) => void;
}

/** Lists `problems` and offers to skip the listed lines. */
export function LineProblems({
  tone,
  title,
  problems,
  onSkipLines,
}: LineProblemsProps) {
  const { t } = useTranslation();
  const listedProblems = problems.slice(0, MAX_LISTED_PROBLEM_COUNT);
  const lines = [...new Set(listedProblems.map(problem => problem.line))];

  if (problems.length === 0) {
    return null;
  }

  return (
    <Notice
      tone={tone}
      title={title}
      action={{
        label: t('csv.problems.skipLines', {
          count: lines.length,
          line: lines[0],
        }),
        onPress: () => onSkipLines(lines),
      }}
    >
      <View style={styles.problems}>
        {listedProblems.map(({ line, message }) => (
          <Text key={`${line} ${message}`} variant="cell">
            <Text variant="label">{t('csv.problems.line', { line })}</Text>{' '}
            {message}
          </Text>
        ))}
      </View>
    </Notice>
  );
}

const styles = StyleSheet.create({ problems: { gap: spacing.sm } });
