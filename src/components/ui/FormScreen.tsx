import type { ReactNode, Ref } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { spacing } from '../../theme/Theme';
import { ActionBar } from './ActionBar';
import { Button, type ButtonProps } from './Button';
import { FormScrollView } from './FormScrollView';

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
      <FormScrollView
        ref={scrollRef}
        contentContainerStyle={[
          styles.content,
          !action && { paddingBottom: spacing.xl + bottomInset },
        ]}
      >
        {children}
      </FormScrollView>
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
