import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSessionStore } from '../../context/AppContext';
import { useToast } from '../../hooks/useToast';
import { applyFieldErrors } from '../../utils/applyFieldErrors';
import { FormField, FormScreen, Notice } from '../ui';
import { ServerAddressLink } from './ServerAddressLink';
import { SignInHeading } from './SignInHeading';

const emailSchema = z.email({ pattern: z.regexes.unicodeEmail });

interface EmailFormProps {
  initialEmail: string;
  onSubmit: (email: string) => Promise<void>;
}

export function EmailForm({ initialEmail, onSubmit }: EmailFormProps) {
  const { t } = useTranslation();
  const { showError, hideToast } = useToast();
  const hasSessionExpired = useSessionStore(state => state.hasSessionExpired);
  const form = useForm({ defaultValues: { email: initialEmail } });
  const { isSubmitting } = form.formState;

  const submitEmail: () => Promise<void> = form.handleSubmit(
    async ({ email }) => {
      hideToast();
      try {
        await onSubmit(email.trim());
      } catch (error) {
        if (!applyFieldErrors(error, form)) {
          showError(error, submitEmail);
        }
      }
    },
  );

  return (
    <FormScreen
      action={{
        label: t('auth.signIn'),
        isLoading: isSubmitting,
        onPress: submitEmail,
      }}
    >
      <SignInHeading title={t('common.appName')} message={t('auth.tagline')} />
      {hasSessionExpired && (
        <Notice tone="warning" message={t('auth.sessionExpired')} />
      )}
      <FormField
        control={form.control}
        name="email"
        rules={{
          validate: email =>
            emailSchema.safeParse(email.trim()).success ||
            t('auth.invalidEmail'),
        }}
        label={t('auth.email')}
        placeholder={t('auth.emailPlaceholder')}
        hint={t('auth.emailHint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={isSubmitting ? undefined : submitEmail}
      />
      <ServerAddressLink />
    </FormScreen>
  );
}
