import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/Theme';
import { ActionBar, Button, Text, Toggle } from '../ui';

interface RunBarProps {
  isScript: boolean;
  isRunning: boolean;
  onScriptChange: (isScript: boolean) => void;
  onRun: () => void;
  onCancel: () => void;
}

export function RunBar({
  isScript,
  isRunning,
  onScriptChange,
  onRun,
  onCancel,
}: RunBarProps) {
  const { t } = useTranslation();
  return (
    <ActionBar>
      <Toggle
        label={t('queries.scriptMode')}
        value={isScript}
        onChange={onScriptChange}
      />
      <Text variant="label" aria-hidden style={styles.label}>
        {t('queries.scriptMode')}
      </Text>
      {isRunning ? (
        <Button
          variant="secondary"
          icon="stop"
          label={t('common.cancel')}
          onPress={onCancel}
          style={styles.button}
        />
      ) : (
        <Button
          icon="play"
          label={t('queries.run')}
          onPress={onRun}
          style={styles.button}
        />
      )}
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1, marginRight: spacing.sm },
  button: { flexGrow: 1 },
});
