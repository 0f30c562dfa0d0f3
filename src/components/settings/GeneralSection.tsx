import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  databasesResource,
  updateDatabase,
  type Database,
} from '../../api/databasesApi';
import type { RegionalSetting } from '../../api/regionsApi';
import { useSessionServices } from '../../context/SessionContext';
import { useDialogs } from '../../hooks/useDialogs';
import { useIsOffline } from '../../hooks/useIsOffline';
import { isValidDatabaseName } from '../../utils/databaseName';
import { ListRow, Section } from '../ui';

const REGIONAL_ROWS = [
  { setting: 'timeZone', icon: 'clock-outline' },
  { setting: 'locale', icon: 'translate' },
] as const;

export function GeneralSection({ database }: { database: Database }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api, resources } = useSessionServices();
  const { prompt } = useDialogs();
  const isOffline = useIsOffline();
  const isOwner = database.role === 'owner';
  const isEditable = isOwner && !isOffline;

  async function saveField(field: 'name' | 'description', text: string) {
    const savedDatabase = await updateDatabase(api, database.id, {
      [field]: text,
    });
    resources.upsertItem(databasesResource, savedDatabase);
  }

  function promptForName() {
    return prompt({
      title: t('settings.general.renameTitle'),
      label: t('common.name'),
      confirmLabel: t('common.rename'),
      initialValue: database.name,
      validate: name =>
        isValidDatabaseName(name)
          ? undefined
          : t('databases.create.invalidName'),
      onSubmit: name => saveField('name', name),
    });
  }

  function promptForDescription() {
    return prompt({
      title: t('settings.general.descriptionTitle'),
      label: t('settings.general.description'),
      confirmLabel: t('common.save'),
      initialValue: database.description,
      isMultiline: true,
      onSubmit: description => saveField('description', description),
    });
  }

  function openRegionalSetting(setting: RegionalSetting) {
    navigation.navigate('RegionalSetting', {
      databaseId: database.id,
      setting,
    });
  }

  return (
    <Section
      title={t('settings.general.title')}
      footer={isOwner ? undefined : t('settings.general.ownerOnly')}
    >
      <ListRow
        icon="database-outline"
        title={t('common.name')}
        subtitle={database.name}
        onPress={isEditable ? promptForName : undefined}
      />
      <ListRow
        icon="text"
        title={t('settings.general.description')}
        subtitle={database.description || t('settings.general.noDescription')}
        onPress={isEditable ? promptForDescription : undefined}
      />
      {REGIONAL_ROWS.map(({ setting, icon }) => (
        <ListRow
          key={setting}
          icon={icon}
          title={t(`settings.regional.${setting}.title`)}
          subtitle={database[setting]}
          onPress={isEditable ? () => openRegionalSetting(setting) : undefined}
        />
      ))}
    </Section>
  );
}
