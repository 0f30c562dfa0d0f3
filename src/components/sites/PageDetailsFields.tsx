import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PageFields } from '../../api/sitesApi';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../theme/Theme';
import { Text, TextField } from '../ui';

interface PageDetailsFieldsProps {
  page: PageFields;
  error: string | undefined;
  disabled: boolean;
  onChange: (fields: Partial<PageFields>) => void;
}

export function PageDetailsFields({
  page,
  error,
  disabled,
  onChange,
}: PageDetailsFieldsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.container, { borderColor: colors.border }]}>
      <View style={styles.row}>
        <View style={styles.field}>
          <TextField
            label={t('sites.page.title')}
            value={page.title}
            disabled={disabled}
            onChangeText={title => onChange({ title })}
          />
        </View>
        <View style={styles.field}>
          <TextField
            label={t('sites.page.path')}
            value={page.path}
            keyboardType="url"
            isMonospace
            disabled={disabled}
            onChangeText={path => onChange({ path })}
          />
        </View>
      </View>
      {error ? (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, padding: spacing.sm, borderBottomWidth: 1 },
  row: { flexDirection: 'row', gap: spacing.sm },
  field: { flex: 1 },
});
