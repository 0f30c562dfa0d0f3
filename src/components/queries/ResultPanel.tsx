import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ResultSet } from '../../../engine/protocol/statements';
import { useTheme } from '../../context/ThemeContext';
import { useCsvExport } from '../../hooks/useCsvExport';
import { useIsOffline } from '../../hooks/useIsOffline';
import { spacing } from '../../theme/Theme';
import { Badge, IconButton, Text } from '../ui';
import { buildChartData } from './charts/chartData';
import { ResultChart } from './charts/ResultChart';
import { ResultGrid } from './ResultGrid';

interface ResultPanelProps {
  databaseId: string;
  name: string;
  resultSet: ResultSet;
  isCached: boolean;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
  onShowLog?: () => void;
}

/** The rows of a SELECT as a grid or a chart, below their toolbar. */
export function ResultPanel({
  databaseId,
  name,
  resultSet,
  isCached,
  isExpanded,
  onExpandedChange,
  onShowLog,
}: ResultPanelProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { exportResult, isExporting } = useCsvExport(databaseId);
  const isOffline = useIsOffline();
  const [isChartVisible, setIsChartVisible] = useState(false);
  const chartData = useMemo(() => buildChartData(resultSet), [resultSet]);

  function toggleChart() {
    setIsChartVisible(!isChartVisible);
    onExpandedChange(!isChartVisible);
  }

  // A chart does not fit below the editor on a small screen.
  function toggleExpansion() {
    setIsChartVisible(false);
    onExpandedChange(!isExpanded);
  }

  return (
    <View style={[styles.panel, { backgroundColor: colors.surface }]}>
      <View style={[styles.toolbar, { borderColor: colors.border }]}>
        <View style={styles.summary}>
          <View accessible aria-live="polite">
            <Text variant="label" isNumeric>
              {t('common.rowCount', { count: resultSet.rows.length })}
            </Text>
            <Text variant="caption" color="textMuted">
              {t('common.columnCount', {
                count: resultSet.columns.length,
              })}
            </Text>
          </View>
          {isCached && (
            <View>
              <Badge tone="warning" label={t('queries.result.cached')} />
            </View>
          )}
        </View>
        {onShowLog && (
          <IconButton
            icon="format-list-checks"
            label={t('queries.log.title')}
            onPress={onShowLog}
          />
        )}
        {chartData && (
          <IconButton
            icon={isChartVisible ? 'table' : 'chart-bar'}
            label={t(
              isChartVisible
                ? 'queries.result.showGrid'
                : 'queries.result.showChart',
            )}
            onPress={toggleChart}
          />
        )}
        <IconButton
          icon="tray-arrow-down"
          label={t('csv.export')}
          disabled={isExporting || isOffline}
          onPress={() => exportResult(name, resultSet)}
        />
        <IconButton
          icon={isExpanded ? 'arrow-collapse' : 'arrow-expand'}
          label={t(
            isExpanded ? 'queries.result.collapse' : 'queries.result.expand',
          )}
          onPress={toggleExpansion}
        />
      </View>
      {chartData && isChartVisible ? (
        <ResultChart data={chartData} />
      ) : (
        <ResultGrid resultSet={resultSet} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
