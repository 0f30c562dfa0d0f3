import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../hooks/useDialogs';
import type { PromptOptions } from '../../store/overlayStore';

type NamePromptOptions = Pick<
  PromptOptions,
  'title' | 'confirmLabel' | 'initialValue' | 'placeholder' | 'onSubmit'
>;

/** Returns a function that prompts for the name of a file or directory. */
export function useNamePrompt(): (
  options: NamePromptOptions,
) => Promise<string | null> {
  const { t } = useTranslation();
  const { prompt } = useDialogs();

  function validateName(name: string): string | undefined {
    if (name === '') {
      return t('common.nameRequired');
    }
    return name.includes('/') ? t('files.nameHasSlash') : undefined;
  }

  return options =>
    prompt({
      label: t('common.name'),
      isMonospace: true,
      validate: validateName,
      ...options,
    });
}
