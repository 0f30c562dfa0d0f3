import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PageFields } from '../../api/sitesApi';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../theme/Theme';
import { TextField } from '../ui';
import type { PageErrors } from './usePageEditor';

interface PageDetailsFieldsProps {
  page: PageFields;
  errors: PageErrors;
  disabled: boolean;
  onChange: (fields: Partial<PageFields>) => void;
}

export function PageDetailsFields({
  page,
  errors,
  disabled,
  onChange,
}: PageDetailsFieldsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.container, { borderColor: colors.border }]}>
      <View style={styles.field}>
        <TextField
          label={t('sites.page.title')}
          value={page.title}
          error={errors.title}
          disabled={disabled}
          onChangeText={title => onChange({ title })}
        />
      </View>
      <View style={styles.field}>
        <TextField
          label={t('sites.page.path')}
          value={page.path}
          error={errors.path}
          keyboardType="url"
          isMonospace
          disabled={disabled}
          onChangeText={path => onChange({ path })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.sm,
    borderBottomWidth: 1,
  },
  field: { flex: 1 },
});
