import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import type { PromptOptions } from '../../../store/overlayStore';
import { Button } from '../Button';
import { FormField } from '../FormField';
import { Text } from '../Text';
import { SheetPanel } from './SheetPanel';

interface PromptPanelProps {
  options: PromptOptions;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

export function PromptPanel({
  options,
  onConfirm,
  onCancel,
}: PromptPanelProps) {
  const { t } = useTranslation();
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { text: options.initialValue ?? '' },
  });

  const submitText = handleSubmit(async ({ text }) => {
    try {
      await options.onSubmit?.(text.trim());
      onConfirm(text.trim());
    } catch (error) {
      setError('text', { message: getErrorMessage(error, t) });
    }
  });

  return (
    <SheetPanel
      title={options.title}
      onClose={onCancel}
      footer={
        <Button
          label={options.confirmLabel}
          variant={options.isDestructive ? 'danger' : 'primary'}
          isLoading={formState.isSubmitting}
          onPress={submitText}
        />
      }
    >
      {options.message ? (
        <Text color="textMuted">{options.message}</Text>
      ) : null}
      <FormField
        control={control}
        name="text"
        rules={{ validate: text => options.validate?.(text.trim()) }}
        label={options.label}
        placeholder={options.placeholder}
        isMonospace={options.isMonospace}
        keyboardType={options.keyboardType}
        multiline={options.isMultiline}
        autoFocus
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        onSubmitEditing={formState.isSubmitting ? undefined : submitText}
      />
    </SheetPanel>
  );
}
