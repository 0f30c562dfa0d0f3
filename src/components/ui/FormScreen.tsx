import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { spacing } from '../../theme/Theme';
import { ActionBar } from './ActionBar';
import { Button, type ButtonProps } from './Button';

interface FormScreenProps {
  /** The main action, pinned above the keyboard. */
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** A padded, scrolling screen body. */
export function FormScreen({
  action,
  secondaryAction,
  scrollRef,
  children,
}: FormScreenProps) {
  const bottomInset = useBottomInset();
  return (
    <View style={styles.fill}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          !action && { paddingBottom: spacing.xl + bottomInset },
        ]}
      >
        {children}
      </ScrollView>
      {action && (
        <ActionBar>
          {secondaryAction && (
            <Button variant="secondary" {...secondaryAction} />
          )}
          <Button style={styles.fill} {...action} />
        </ActionBar>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: spacing.lg, padding: spacing.lg, paddingBottom: spacing.xl },
});
