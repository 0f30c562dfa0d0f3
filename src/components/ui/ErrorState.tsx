import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { isConnectionError } from '../../api/ApiError';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  title?: string;
  onRetry?: () => void;
  isRetrying?: boolean;
  children?: ReactNode;
}

export function ErrorState({
  error,
  title,
  onRetry,
  isRetrying,
  children,
}: ErrorStateProps) {
  const { t } = useTranslation();
  const isUnreachable = isConnectionError(error);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <EmptyState
        icon={isUnreachable ? 'cloud-off-outline' : 'alert-circle-outline'}
        tone={isUnreachable ? 'warning' : 'danger'}
        title={
          title ?? t(isUnreachable ? 'common.notCached' : 'common.loadFailed')
        }
        message={getErrorMessage(error, t)}
        action={
          onRetry && {
            label: t('common.retry'),
            variant: 'secondary',
            onPress: onRetry,
            isLoading: isRetrying,
          }
        }
      >
        {children}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
