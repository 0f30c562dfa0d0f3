import { useTranslation } from 'react-i18next';
import type { GridQuery } from '../../../hooks/rows/useGridQuery';
import { EmptyState } from '../../ui';

interface GridEmptyStateProps {
  query: GridQuery;
  canEdit: boolean;
}

export function GridEmptyState({ query, canEdit }: GridEmptyStateProps) {
  const { t } = useTranslation();
  if (query.isNarrowed) {
    return (
      <EmptyState
        icon="magnify"
        tone="neutral"
        title={t('rows.grid.noMatchesTitle')}
        message={t('rows.grid.noMatchesMessage')}
        action={{
          label: t('rows.grid.showAll'),
          variant: 'secondary',
          onPress: query.resetQuery,
        }}
      />
    );
  }
  return (
    <EmptyState
      icon="table-row-plus-after"
      title={t('rows.grid.emptyTitle')}
      message={t(
        canEdit ? 'rows.grid.emptyMessage' : 'rows.grid.emptyViewerMessage',
      )}
    />
  );
}
