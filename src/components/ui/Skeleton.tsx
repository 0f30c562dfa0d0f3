import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radius, spacing } from '../../theme/Theme';
import { Card } from './Card';

const PULSE_DURATION_MS = 700;
const TITLE_WIDTHS = ['55%', '70%', '40%'] as const;

/** A card of placeholder rows, displayed while a screen's data loads. */
export function Skeleton({ rowCount = 3 }: { rowCount?: number }) {
  const { colors, isMotionReduced } = useTheme();
  const { t } = useTranslation();
  const [opacity] = useState(() => new Animated.Value(1));
  const fill = { backgroundColor: colors.surfaceMuted };

  useEffect(() => {
    if (isMotionReduced) {
      return;
    }
    const steps = [0.4, 1].map(toValue =>
      Animated.timing(opacity, {
        toValue,
        duration: PULSE_DURATION_MS,
        useNativeDriver: true,
      }),
    );
    const animation = Animated.loop(Animated.sequence(steps));
    animation.start();
    return () => animation.stop();
  }, [opacity, isMotionReduced]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.container}
    >
      <Card>
        {Array.from({ length: rowCount }, (_, index) => (
          <Animated.View key={index} style={[styles.row, { opacity }]}>
            <View style={[styles.tile, fill]} />
            <View style={styles.lines}>
              <View
                style={[
                  styles.line,
                  fill,
                  { width: TITLE_WIDTHS[index % TITLE_WIDTHS.length] },
                ]}
              />
              <View style={[styles.line, fill]} />
            </View>
          </Animated.View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { padding: spacing.lg },
  row: {
    height: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  tile: { width: 36, height: 36, borderRadius: radius.control },
  lines: { flex: 1, gap: spacing.sm },
  line: { width: '30%', height: 12, borderRadius: radius.pill },
});
