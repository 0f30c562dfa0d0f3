import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { databasesResource, updateDatabase } from '../../api/databasesApi';
import { getRegionalOptionsResource } from '../../api/regionsApi';
import { selectRegionalOptions } from '../../components/settings/selectRegionalOptions';
import {
  OptionRow,
  ResourceList,
  ScreenHeader,
  SearchField,
  Text,
} from '../../components/ui';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useDatabase } from '../../hooks/useDatabase';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMutation } from '../../hooks/useMutation';
import { useResource } from '../../hooks/useResource';
import { closeScreen } from '../../navigation/closeScreen';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/Theme';

export function RegionalSettingScreen({
  navigation,
  route,
}: ScreenProps<'RegionalSetting'>) {
  const { databaseId, setting } = route.params;
  const { t } = useTranslation();
  const { device } = useDeviceServices();
  const isOffline = useIsOffline();
  const [searchText, setSearchText] = useState('');
  const options = useResource(getRegionalOptionsResource(setting));
  const deviceValue =
    setting === 'timeZone' ? device.getTimeZone() : device.getLocale();
  const currentValue = useDatabase(databaseId).data?.[setting] ?? deviceValue;
  const visibleOptions =
    options.data &&
    selectRegionalOptions(
      options.data,
      [currentValue, deviceValue],
      searchText,
    );

  const update = useMutation(
    (api, value: string) =>
      updateDatabase(api, databaseId, { [setting]: value }),
    {
      successMessage: t('common.saved'),
      onSuccess: (database, resources) => {
        resources.upsertItem(databasesResource, database);
        closeScreen(navigation);
      },
    },
  );

  return (
    <>
      <ScreenHeader title={t(`settings.regional.${setting}.title`)} />
      <View style={styles.header}>
        <SearchField
          label={t(`settings.regional.${setting}.search`)}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <ResourceList
        resource={{ ...options, data: visibleOptions }}
        getKey={option => option.value}
        header={
          <Text variant="caption" color="textMuted">
            {t(`settings.regional.${setting}.hint`)}
          </Text>
        }
        renderItem={({ name, value }) => (
          <OptionRow
            label={name}
            description={
              value === deviceValue
                ? t('settings.regional.deviceValue', { value })
                : value
            }
            isSelected={value === currentValue}
            disabled={isOffline || update.isPending}
            onPress={() => update.mutate(value)}
          />
        )}
        emptyState={{
          icon: 'magnify',
          title: t('settings.regional.noMatches'),
          message: t('settings.regional.noMatchesMessage'),
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.lg, paddingBottom: spacing.xs },
});
