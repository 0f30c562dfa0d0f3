import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { sizes, spacing } from '../../theme/Theme';
import { Badge, Icon, IconButton, Text } from '../ui';
import { ProblemRow, type Problem } from './ProblemRow';

interface ConsolePanelProps {
  problems: Problem[];
  isCached: boolean;
  onProblemPress: (problem: Problem) => void;
  onReload: () => void;
}

export function ConsolePanel({
  problems,
  isCached,
  onProblemPress,
  onReload,
}: ConsolePanelProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const errorCount = problems.filter(({ level }) => level === 'error').length;
  const hasProblems = problems.length > 0;
  const isExpanded = hasProblems && !isCollapsed;

  return (
    <View
      style={[
        styles.panel,
        { backgroundColor: colors.background, borderColor: colors.border },
      ]}
    >
      <View style={styles.header}>
        <Pressable
          role="button"
          aria-expanded={isExpanded}
          disabled={!hasProblems}
          onPress={() => setIsCollapsed(!isCollapsed)}
          style={({ pressed }) => [
            styles.title,
            pressed && { backgroundColor: colors.surfaceMuted },
          ]}
        >
          {hasProblems ? (
            <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} size={20} />
          ) : (
            <Icon name="console" size={20} />
          )}
          <Text variant="label">{t('editor.preview.console')}</Text>
          {!hasProblems && (
            <Text variant="caption" color="textMuted">
              {t('editor.preview.noMessages')}
            </Text>
          )}
          <View style={styles.badges}>
            {errorCount > 0 && (
              <Badge
                tone="danger"
                label={t('editor.preview.errorCount', { count: errorCount })}
              />
            )}
            {isCached && (
              <Badge tone="warning" label={t('editor.preview.cached')} />
            )}
          </View>
        </Pressable>
        <IconButton
          icon="refresh"
          label={t('editor.preview.reload')}
          onPress={onReload}
        />
      </View>
      {isExpanded && (
        <ScrollView role="log">
          {problems.map((problem, index) => (
            <ProblemRow
              key={index}
              problem={problem}
              onPress={onProblemPress}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { maxHeight: '45%', borderTopWidth: 1 },
  header: { flexDirection: 'row', paddingRight: spacing.xs },
  title: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
  },
  badges: { flexDirection: 'row', gap: spacing.xs },
});
