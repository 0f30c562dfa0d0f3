import type { TFunction } from 'i18next';
import type { PromptOptions } from '../../store/overlayStore';
import { isValidComponentName } from '../../utils/componentName';

/** Returns the field of a prompt for a component's name. */
export function getComponentNameField(t: TFunction) {
  return {
    label: t('common.name'),
    placeholder: t('components.namePlaceholder'),
    isMonospace: true,
    validate: name =>
      isValidComponentName(name) ? undefined : t('components.invalidName'),
  } satisfies Partial<PromptOptions>;
}
