import { useEffect, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { ApiError } from '../../api/ApiError';
import { useToast } from '../../hooks/useToast';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { spacing, typography } from '../../theme/Theme';
import { Button, FormScreen, TextField } from '../ui';
import { SignInHeading } from './SignInHeading';

const CODE_LENGTH = 6;

interface CodeFormProps {
  email: string;
  onSubmit: (code: string) => Promise<void>;
  onResend: () => Promise<void>;
  onBack: () => void;
}

export function CodeForm({ email, onSubmit, onResend, onBack }: CodeFormProps) {
  const { t } = useTranslation();
  const { showToast, showError, hideToast } = useToast();
  const [isResending, setIsResending] = useState(false);
  const form = useForm({
    defaultValues: { code: '' },
    reValidateMode: 'onSubmit',
  });
  const { isSubmitting } = form.formState;
  const { field, fieldState } = useController({
    control: form.control,
    name: 'code',
    rules: {
      validate: code => code.length === CODE_LENGTH || t('auth.invalidCode'),
    },
  });

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onBack]);

  const submitCode: () => Promise<void> = form.handleSubmit(
    async ({ code }) => {
      hideToast();
      try {
        await onSubmit(code);
      } catch (error) {
        if (error instanceof ApiError && error.status === 400) {
          form.setError('code', { message: getErrorMessage(error, t) });
        } else {
          showError(error, submitCode);
        }
      }
    },
  );

  function handleCodeChange(text: string): void {
    const code = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (code === field.value || isSubmitting) {
      return;
    }
    form.clearErrors();
    field.onChange(code);
    if (code.length === CODE_LENGTH) {
      submitCode();
    }
  }

  async function resendCode(): Promise<void> {
    setIsResending(true);
    try {
      await onResend();
      form.reset();
      showToast(t('auth.codeResent'));
    } catch (error) {
      showError(error, resendCode);
    } finally {
      setIsResending(false);
    }
  }

  return (
    <FormScreen
      action={{
        label: t('auth.signIn'),
        isLoading: isSubmitting,
        onPress: submitCode,
      }}
    >
      <SignInHeading
        title={t('auth.codeTitle')}
        message={t('auth.codeSentTo', { email })}
      />
      <TextField
        ref={field.ref}
        label={t('auth.code')}
        value={field.value}
        onChangeText={handleCodeChange}
        error={fieldState.error?.message}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        isMonospace
        style={styles.code}
      />
      <View style={styles.links}>
        <Button
          label={t('auth.resendCode')}
          variant="plain"
          isCompact
          isLoading={isResending}
          onPress={resendCode}
        />
        <Button
          label={t('auth.changeEmail')}
          variant="plain"
          isCompact
          onPress={onBack}
        />
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 60,
    fontSize: typography.display.fontSize,
    letterSpacing: spacing.md,
    textAlign: 'center',
  },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -spacing.md,
  },
});
