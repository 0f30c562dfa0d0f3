import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardVisibility } from '../../hooks/useKeyboardVisibility';
import { spacing } from '../../theme/Theme';
import { Logo, Text } from '../ui';

const TOP_MARGIN_RATIO = 0.09;

interface SignInHeadingProps {
  title: string;
  message: string;
}

/** Drops the logo and the margin while the keyboard is open, so that the field stays visible on a small phone. */
export function SignInHeading({ title, message }: SignInHeadingProps) {
  const { height } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardVisibility();
  return (
    <View style={styles.heading}>
      {!isKeyboardVisible && (
        <View
          aria-hidden
          style={[styles.logo, { marginTop: height * TOP_MARGIN_RATIO }]}
        >
          <Logo size={64} />
        </View>
      )}
      <Text role="heading" variant="display">
        {title}
      </Text>
      <Text color="textMuted">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, marginBottom: spacing.sm },
  logo: { marginBottom: spacing.md },
});
