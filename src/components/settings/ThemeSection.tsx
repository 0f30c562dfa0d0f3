import { useTranslation } from 'react-i18next';
import { useSessionStore } from '../../context/AppContext';
import { OptionRow, Section } from '../ui';

const THEME_OPTIONS = [
  { preference: 'system', icon: 'circle-half-full' },
  { preference: 'light', icon: 'weather-sunny' },
  { preference: 'dark', icon: 'weather-night' },
] as const;

export function ThemeSection() {
  const { t } = useTranslation();
  const themePreference = useSessionStore(state => state.themePreference);
  const setThemePreference = useSessionStore(state => state.setThemePreference);
  return (
    <Section title={t('settings.account.theme')}>
      {THEME_OPTIONS.map(({ preference, icon }) => (
        <OptionRow
          key={preference}
          icon={icon}
          label={t(`settings.account.themes.${preference}`)}
          isSelected={preference === themePreference}
          onPress={() => setThemePreference(preference)}
        />
      ))}
    </Section>
  );
}
