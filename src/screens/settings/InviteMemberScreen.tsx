import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  getMembersResource,
  inviteMember,
  type AssignableRole,
} from '../../api/membersApi';
import { ROLE_ICONS } from '../../components/settings/roleIcons';
import {
  Card,
  Field,
  FormField,
  FormScreen,
  OptionRow,
} from '../../components/ui';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMutation } from '../../hooks/useMutation';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { closeScreen } from '../../navigation/closeScreen';
import type { ScreenProps } from '../../navigation/types';
import { applyFieldErrors } from '../../utils/applyFieldErrors';

const ASSIGNABLE_ROLES: AssignableRole[] = ['editor', 'viewer'];

interface InvitationFormValues {
  invitedEmail: string;
  role: AssignableRole;
}

export function InviteMemberScreen({
  navigation,
  route,
}: ScreenProps<'InviteMember'>) {
  const { databaseId } = route.params;
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const form = useForm<InvitationFormValues>({
    defaultValues: { invitedEmail: '', role: 'editor' },
  });
  const roleField = useController({
    control: form.control,
    name: 'role',
  }).field;
  const { allowRemoval } = useUnsavedChangesGuard(
    Boolean(form.formState.dirtyFields.invitedEmail),
  );

  const invitation = useMutation(
    (api, values: InvitationFormValues) =>
      inviteMember(api, { databaseId, ...values }),
    {
      successMessage: t('settings.sharing.sent'),
      onError: error => applyFieldErrors(error, form),
      onSuccess: (member, resources) => {
        resources.upsertItem(getMembersResource(databaseId), member);
        allowRemoval();
        closeScreen(navigation);
      },
    },
  );

  return (
    <FormScreen
      action={{
        label: t('settings.sharing.send'),
        disabled: isOffline,
        isLoading: invitation.isPending,
        onPress: form.handleSubmit(values => invitation.mutate(values)),
      }}
    >
      <FormField
        control={form.control}
        name="invitedEmail"
        rules={{ required: t('auth.invalidEmail') }}
        label={t('auth.email')}
        placeholder={t('settings.sharing.emailPlaceholder')}
        hint={t('settings.sharing.emailHint')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        enterKeyHint="done"
      />
      <Field label={t('settings.sharing.role')}>
        <Card>
          {ASSIGNABLE_ROLES.map(role => (
            <OptionRow
              key={role}
              icon={ROLE_ICONS[role]}
              label={t(`common.roles.${role}`)}
              description={t(`settings.roleDescriptions.${role}`)}
              isSelected={role === roleField.value}
              onPress={() => roleField.onChange(role)}
            />
          ))}
        </Card>
      </Field>
    </FormScreen>
  );
}
