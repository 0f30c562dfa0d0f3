import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { useTheme } from '../../../context/ThemeContext';
import { spacing, typography } from '../../../theme/Theme';
import { Text } from '../../ui';
import { getValueDomain } from './chartData';
import type { ChartProps } from './ChartProps';
import { RowCaption } from './RowCaption';

const TICK_COUNT = 4;
/** Below this height, the plot has fewer ticks, so that their labels do not overlap. */
const COMPACT_PLOT_HEIGHT = 160;
const POINT_RADIUS = 5;
const AXIS_WIDTH = 48;
const VERTICAL_INSET = typography.caption.lineHeight / 2;

/** One line per series. Touching the plot selects a row, whose values appear above it. */
export function LineChart(props: ChartProps) {
  const { series, rowCount, formatLabel, formatValue } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const lastIndex = rowCount - 1;
  const [selectedIndex, setSelectedIndex] = useState(lastIndex);

  const toX = scaleLinear(
    [0, lastIndex],
    [AXIS_WIDTH + POINT_RADIUS, width - POINT_RADIUS],
  );
  const tickCount = height < COMPACT_PLOT_HEIGHT ? TICK_COUNT / 2 : TICK_COUNT;
  const toY = scaleLinear(getValueDomain(series), [
    height - VERTICAL_INSET,
    VERTICAL_INSET,
  ]).nice(TICK_COUNT);
  const hasThousands = toY.domain().some(limit => Math.abs(limit) >= 1000);
  const formatTick = toY.tickFormat(tickCount, hasThousands ? '~s' : '~f');
  const createPath = line<number | null>()
    .defined(value => value !== null)
    .x((_, rowIndex) => toX(rowIndex))
    .y(value => toY(value ?? 0));

  const selectRow = (rowIndex: number) =>
    setSelectedIndex(Math.min(Math.max(rowIndex, 0), lastIndex));
  const selectTouchedRow = ({ nativeEvent }: GestureResponderEvent) =>
    selectRow(Math.round(toX.invert(nativeEvent.locationX)));
  const selectedTexts = [
    formatLabel(selectedIndex),
    ...series.map(item => `${item.name} ${formatValue(item, selectedIndex)}`),
  ];

  return (
    <View style={styles.chart}>
      <RowCaption {...props} rowIndex={selectedIndex} />
      <View
        accessible
        role="slider"
        aria-label={t('queries.chart.lineLabel')}
        aria-valuetext={selectedTexts.join(', ')}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          selectRow(
            selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1),
          )
        }
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={selectTouchedRow}
        onResponderMove={selectTouchedRow}
        style={styles.plot}
      >
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          {toY.ticks(tickCount).map(tick => (
            <Line
              key={tick}
              x1={AXIS_WIDTH}
              x2={width}
              y1={toY(tick)}
              y2={toY(tick)}
              stroke={tick === 0 ? colors.borderStrong : colors.border}
            />
          ))}
          <Line
            x1={toX(selectedIndex)}
            x2={toX(selectedIndex)}
            y1={VERTICAL_INSET}
            y2={height - VERTICAL_INSET}
            stroke={colors.borderStrong}
            strokeDasharray="3 3"
          />
          {series.map(({ color, values }) => (
            <Fragment key={color}>
              <Path
                d={createPath(values) ?? ''}
                fill="none"
                stroke={colors[color]}
                strokeWidth={2.5}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
              {values[selectedIndex] !== null && (
                <Circle
                  cx={toX(selectedIndex)}
                  cy={toY(values[selectedIndex])}
                  r={POINT_RADIUS}
                  fill={colors[color]}
                />
              )}
            </Fragment>
          ))}
        </Svg>
        {toY.ticks(tickCount).map(tick => (
          <Text
            key={tick}
            variant="caption"
            color="textMuted"
            align="right"
            isNumeric
            allowFontScaling={false}
            style={[styles.tick, { top: toY(tick) - VERTICAL_INSET }]}
          >
            {tick === 0 ? 0 : formatTick(tick)}
          </Text>
        ))}
      </View>
      <View style={styles.labels}>
        {[...new Set([0, lastIndex])].map(rowIndex => (
          <Text
            key={rowIndex}
            variant="caption"
            color="textMuted"
            numberOfLines={1}
            style={styles.label}
          >
            {formatLabel(rowIndex)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    flex: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  plot: { flex: 1, maxHeight: 320, pointerEvents: 'box-only' },
  tick: { position: 'absolute', minWidth: AXIS_WIDTH - spacing.sm },
  labels: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.lg,
    paddingLeft: AXIS_WIDTH,
  },
  label: { flexShrink: 1 },
});
