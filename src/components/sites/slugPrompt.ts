import type { TFunction } from 'i18next';
import type { PromptOptions } from '../../store/overlayStore';

const SLUG_PATTERN = /^[a-z0-9-]{3,30}$/;

/** Returns the field of a prompt for a site's slug. */
export function getSlugField(t: TFunction) {
  return {
    label: t('sites.slug.label'),
    placeholder: t('sites.slug.placeholder'),
    keyboardType: 'url',
    isMonospace: true,
    validate: slug =>
      SLUG_PATTERN.test(slug) ? undefined : t('sites.slug.invalid'),
  } satisfies Partial<PromptOptions>;
}
