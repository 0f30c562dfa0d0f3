import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Component } from '../../api/componentsApi';
import { usePermissions } from '../../hooks/usePermissions';
import { ActionBar, Button } from '../ui';
import { ReleaseBadge } from './ReleaseBadge';

interface DeployBarProps {
  component: Component;
  isDeploying: boolean;
  onDeploy: () => void;
  onShowEmbed: () => void;
}

export function DeployBar({
  component,
  isDeploying,
  onDeploy,
  onShowEmbed,
}: DeployBarProps) {
  const { t } = useTranslation();
  const { canEdit, canWrite } = usePermissions(component.databaseId);
  return (
    <ActionBar>
      <View style={styles.status}>
        <ReleaseBadge subject={component} />
      </View>
      {component.status === 'deployed' && (
        <Button
          label={t('components.embed.open')}
          variant="secondary"
          isCompact
          onPress={onShowEmbed}
        />
      )}
      {canEdit && (
        <Button
          label={t('components.deploy')}
          icon="rocket-launch-outline"
          isCompact
          disabled={!canWrite}
          isLoading={isDeploying}
          onPress={onDeploy}
        />
      )}
    </ActionBar>
  );
}

const styles = StyleSheet.create({ status: { flex: 1 } });
