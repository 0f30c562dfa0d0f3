import { useTranslation } from 'react-i18next';
import type { CsvAmbiguity } from '../../api/csvApi';
import { OptionRow, Section } from '../ui';

interface AmbiguityQuestionProps {
  ambiguity: CsvAmbiguity;
  answer: string | undefined;
  onAnswer: (answer: string) => void;
}

export function AmbiguityQuestion({
  ambiguity: { text, line, readings },
  answer,
  onAnswer,
}: AmbiguityQuestionProps) {
  const { t } = useTranslation();

  return (
    <Section
      title={t('csv.ambiguity.question', { text, line })}
      footer={t('csv.ambiguity.footer')}
    >
      {readings.map(reading => (
        <OptionRow
          key={reading.answer}
          label={reading.value}
          isSelected={reading.answer === answer}
          onPress={() => onAnswer(reading.answer)}
        />
      ))}
    </Section>
  );
}
