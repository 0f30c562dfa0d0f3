import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Table } from '../../../api/tablesApi';
import type { RootNavigation } from '../../../navigation/types';
import { ListRow, Section, Text } from '../../ui';
import { CUSTOM_VIEW_SOURCES } from '../customView/customViewSources';

export function CustomViewSection({ table }: { table: Table }) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();

  const describeSource = (source: string) =>
    source.trim()
      ? t('tables.customView.lineCount', {
          count: source.trim().split('\n').length,
        })
      : t('tables.customView.empty');

  return (
    <Section
      title={t('tables.customView.title')}
      footer={t('tables.customView.footer')}
    >
      {CUSTOM_VIEW_SOURCES.map(({ field, icon }) => (
        <ListRow
          key={field}
          icon={icon}
          title={t(`tables.customView.${field}`)}
          trailing={
            <Text variant="caption" color="textMuted">
              {describeSource(table[field])}
            </Text>
          }
          onPress={() =>
            navigation.navigate('CustomViewEditor', {
              databaseId: table.databaseId,
              tableId: table.id,
              initialField: field,
            })
          }
        />
      ))}
    </Section>
  );
}
