import { useTranslation } from 'react-i18next';
import { ApiError, isConnectionError } from '../../api/ApiError';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { Notice } from '../ui';

interface PreviewErrorProps {
  error: unknown;
  isRetrying: boolean;
  onRetry: () => void;
}

export function PreviewError({
  error,
  isRetrying,
  onRetry,
}: PreviewErrorProps) {
  const { t } = useTranslation();
  const isRetryable =
    isConnectionError(error) ||
    (error instanceof ApiError && error.status >= 500);
  const retryAction = {
    label: t('common.retry'),
    isLoading: isRetrying,
    onPress: onRetry,
  };

  return (
    <Notice
      tone="danger"
      title={t(isRetryable ? 'csv.previewUnavailable' : 'csv.previewFailed')}
      message={getErrorMessage(error, t)}
      action={isRetryable ? retryAction : undefined}
    />
  );
}
