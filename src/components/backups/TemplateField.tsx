import { useTranslation } from 'react-i18next';
import type { StarterTemplate } from '../../api/backupsApi';
import { Card, Field, OptionRow } from '../ui';

const OPTIONS = [
  { value: null, icon: 'database-outline' },
  { value: 'cafe', icon: 'coffee-outline' },
  { value: 'catalogue', icon: 'tag-outline' },
  { value: 'tutorial', icon: 'school-outline' },
] as const;

interface TemplateFieldProps {
  /** Null stands for a blank database. */
  template: StarterTemplate | null;
  onChange: (template: StarterTemplate | null) => void;
}

export function TemplateField({ template, onChange }: TemplateFieldProps) {
  const { t } = useTranslation();
  return (
    <Field label={t('backups.templates.label')}>
      <Card>
        {OPTIONS.map(({ value, icon }) => {
          const key = value ?? 'blank';
          return (
            <OptionRow
              key={key}
              icon={icon}
              label={t(`backups.templates.${key}.name`)}
              description={t(`backups.templates.${key}.description`)}
              isSelected={value === template}
              onPress={() => onChange(value)}
            />
          );
        })}
      </Card>
    </Field>
  );
}
