import { Section } from '../ui';
import { ProblemRow, type Problem } from './ProblemRow';

interface ProblemSectionProps {
  title: string;
  problems: Problem[];
  onProblemPress: (problem: Problem) => void;
}

/** Lists `problems` in a card, and renders nothing without any. */
export function ProblemSection({
  title,
  problems,
  onProblemPress,
}: ProblemSectionProps) {
  if (problems.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      {problems.map((problem, index) => (
        <ProblemRow key={index} problem={problem} onPress={onProblemPress} />
      ))}
    </Section>
  );
}
