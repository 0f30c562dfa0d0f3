import { useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../../api/ApiError';
import { useToast } from '../../../hooks/useToast';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import type { PromptOptions } from '../../../store/overlayStore';
import { Button } from '../Button';
import { FormField } from '../FormField';
import { Text } from '../Text';
import { OfflineNotice } from './OfflineNotice';
import { SheetPanel } from './SheetPanel';
import { useCanConfirm } from './useCanConfirm';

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
  const canConfirm = useCanConfirm(options);
  const { showError } = useToast();
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { text: options.initialValue ?? '' },
  });
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  const submitText = handleSubmit(async ({ text }) => {
    try {
      await options.onSubmit?.(text.trim());
      onConfirm(text.trim());
    } catch (error) {
      // The user can close the prompt while the request is pending.
      if (isMounted.current) {
        setError('text', {
          message: getFieldMessage(error) ?? getErrorMessage(error, t),
        });
      } else if (!hasErrorCode(error, 'unauthenticated')) {
        showError(error);
      }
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
          disabled={!canConfirm}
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
        onSubmitEditing={
          canConfirm && !formState.isSubmitting ? submitText : undefined
        }
      />
      {!canConfirm && <OfflineNotice />}
    </SheetPanel>
  );
}

/** Returns a validation message without the API's field name, with which `error.message` starts. */
function getFieldMessage(error: unknown): string | undefined {
  return hasErrorCode(error, 'invalid_request')
    ? error
        .getFieldErrors()
        .map(([, message]) => message)
        .at(0)
    : undefined;
}
