import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import type {
  ConsoleLevel,
  RenderProblem,
} from '../../../engine/protocol/rendering';
import { useTheme } from '../../context/ThemeContext';
import { sizes, spacing, type ColorToken } from '../../theme/Theme';
import { Icon, Text, type IconName } from '../ui';

/** A render error, a warning or a line of console output. */
export interface Problem extends RenderProblem {
  /** Defaults to `error`. */
  level?: ConsoleLevel;
  pagePath?: string | null;
}

const LEVEL_ICONS: Record<ConsoleLevel, { name: IconName; color: ColorToken }> =
  {
    log: { name: 'chevron-right', color: 'textMuted' },
    info: { name: 'information-outline', color: 'textMuted' },
    warn: { name: 'alert-outline', color: 'warning' },
    error: { name: 'alert-circle-outline', color: 'danger' },
  };

function formatLocation(problem: Problem, t: TFunction): string {
  const { componentName, pagePath, line } = problem;
  const source = t(`editor.sources.${problem.source}`);
  const position =
    line === null ? source : t('editor.preview.position', { source, line });
  return [componentName ?? pagePath, position].filter(Boolean).join(' · ');
}

interface ProblemRowProps {
  problem: Problem;
  onPress: (problem: Problem) => void;
}

export function ProblemRow({ problem, onPress }: ProblemRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      accessibilityHint={t('editor.preview.showSource')}
      onPress={() => onPress(problem)}
      style={({ pressed }) => [
        styles.row,
        pressed && { backgroundColor: colors.surfaceMuted },
      ]}
    >
      <Icon {...LEVEL_ICONS[problem.level ?? 'error']} size={20} />
      <View style={styles.text}>
        <Text variant="cell" numberOfLines={12}>
          {problem.message}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatLocation(problem, t)}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
