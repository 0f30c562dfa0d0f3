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

/** Converts `name` to a valid slug, or returns an empty string if too little of it is Latin. */
export function suggestSlug(name: string): string {
  const slug = name
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, '-')
    .slice(0, 30)
    .replace(/^-|-$/g, '');
  return SLUG_PATTERN.test(slug) ? slug : '';
}
