import { useTranslation } from 'react-i18next';
import type { Component } from '../../api/componentsApi';
import type { Site } from '../../api/sitesApi';
import { Badge } from '../ui';

/** The status of a component's or a site's live release. */
export function ReleaseBadge({ subject }: { subject: Component | Site }) {
  const { t } = useTranslation();
  if (subject.renderErrors.length > 0) {
    return <Badge tone="danger" label={t('components.status.failing')} />;
  }
  if (subject.hasUnpublishedChanges) {
    return <Badge tone="warning" label={t('components.status.changed')} />;
  }
  return (
    <Badge
      tone={subject.status === 'draft' ? 'neutral' : 'success'}
      label={t(`components.status.${subject.status}`)}
    />
  );
}
