import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Problem } from '../preview/ProblemRow';
import { ProblemSection } from '../preview/ProblemSection';
import { Sheet } from '../ui';

interface RefusedReleaseSheetProps {
  title: string;
  /** The sheet opens for each new array that is not empty. */
  errors: Problem[];
  onProblemPress: (problem: Problem) => void;
}

/** Lists the errors for which a deploy or a publish was refused. */
export function RefusedReleaseSheet({
  title,
  errors,
  onProblemPress,
}: RefusedReleaseSheetProps) {
  const { t } = useTranslation();
  const [dismissedErrors, setDismissedErrors] = useState<Problem[]>();
  return (
    <Sheet
      visible={errors.length > 0 && errors !== dismissedErrors}
      title={title}
      onClose={() => setDismissedErrors(errors)}
    >
      <ProblemSection
        title={t('components.fixErrors', { count: errors.length })}
        problems={errors}
        onProblemPress={problem => {
          setDismissedErrors(errors);
          onProblemPress(problem);
        }}
      />
    </Sheet>
  );
}
