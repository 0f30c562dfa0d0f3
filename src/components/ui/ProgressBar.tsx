import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radius, toneColors, type Tone } from '../../theme/Theme';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** A fraction from 0 to 1. */
  progress: number;
  tone?: Tone;
}

export function ProgressBar({
  label,
  progress,
  tone = 'primary',
}: ProgressBarProps) {
  const { colors } = useTheme();
  const percentage = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, { backgroundColor: colors.border }]}
    >
      <View
        style={[
          styles.bar,
          {
            width: `${percentage}%`,
            backgroundColor: colors[toneColors[tone].foreground],
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radius.pill, overflow: 'hidden' },
});
