import { useTranslation } from 'react-i18next';
import type { CsvLineProblem, CsvOptions, CsvPreview } from '../../api/csvApi';
import { Notice } from '../ui';
import { AmbiguityQuestion } from './AmbiguityQuestion';
import { LineProblems } from './LineProblems';

interface PreviewFindingsProps {
  preview: CsvPreview;
  options: CsvOptions;
  /** The failing lines of the last import attempt, such as duplicates, which a preview does not detect. */
  rejectedLines: CsvLineProblem[];
  onChange: (changes: CsvOptions) => void;
}

/** The errors, questions and warnings that the user should see before importing. */
export function PreviewFindings({
  preview,
  options,
  rejectedLines,
  onChange,
}: PreviewFindingsProps) {
  const { t } = useTranslation();
  const { skippedLines = [] } = options;

  function skipLines(lines: number[]): void {
    onChange({ skippedLines: [...new Set([...skippedLines, ...lines])] });
  }

  return (
    <>
      {preview.mappingErrors.length > 0 && (
        <Notice tone="danger" message={preview.mappingErrors.join('\n')} />
      )}
      <LineProblems
        tone="danger"
        title={t('csv.problems.rejectedTitle')}
        problems={rejectedLines}
        onSkipLines={skipLines}
      />
      <LineProblems
        tone="danger"
        title={t('csv.problems.errorTitle', {
          count: preview.failingLineCount,
        })}
        problems={preview.lineErrors}
        onSkipLines={skipLines}
      />
      {preview.ambiguities.map(ambiguity => (
        <AmbiguityQuestion
          key={ambiguity.option}
          ambiguity={ambiguity}
          answer={options[ambiguity.option]}
          onAnswer={answer => onChange({ [ambiguity.option]: answer })}
        />
      ))}
      <LineProblems
        tone="warning"
        title={t('csv.problems.warningTitle')}
        problems={preview.warnings}
        onSkipLines={skipLines}
      />
      {skippedLines.length > 0 && (
        <Notice
          message={t('csv.problems.skippedLines', {
            count: skippedLines.length,
            lines: skippedLines.join(', '),
          })}
          action={{
            label: t('csv.problems.restoreLines'),
            onPress: () => onChange({ skippedLines: [] }),
          }}
        />
      )}
    </>
  );
}
