import { NavigationContext } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { hasErrorCode, isConnectionError } from '../../api/ApiError';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import type { ButtonProps } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  title?: string;
  /** Not offered for a deleted object, whose action is to go back. */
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
  const navigation = useContext(NavigationContext);
  const isUnreachable = isConnectionError(error);

  function getAction(): ButtonProps | undefined {
    if (
      hasErrorCode(error, 'not_found', 'row_not_found') &&
      navigation?.canGoBack()
    ) {
      return {
        label: t('common.goBack'),
        variant: 'secondary',
        onPress: () => navigation.goBack(),
      };
    }
    return (
      onRetry && {
        label: t('common.retry'),
        variant: 'secondary',
        onPress: onRetry,
        isLoading: isRetrying,
      }
    );
  }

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
        action={getAction()}
      >
        {children}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
