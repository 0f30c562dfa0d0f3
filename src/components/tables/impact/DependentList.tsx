import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Dependent } from '../../../api/tablesApi';
import { spacing } from '../../../theme/Theme';
import { Badge, Section, Text } from '../../ui';
import { ImpactItem } from './ImpactItem';

/** Lists the objects that prevent a schema change, and then those that it breaks. */
export function DependentList({ dependents }: { dependents: Dependent[] }) {
  const { t } = useTranslation();
  return (
    <>
      <DependentSection
        title={t('tables.impact.blockingDependents')}
        dependents={dependents.filter(({ isBlocking }) => isBlocking)}
      />
      <DependentSection
        title={t('tables.impact.brokenDependents')}
        dependents={dependents.filter(({ isBlocking }) => !isBlocking)}
      />
    </>
  );
}

interface DependentSectionProps {
  title: string;
  dependents: Dependent[];
}

function DependentSection({ title, dependents }: DependentSectionProps) {
  const { t } = useTranslation();
  if (dependents.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      {dependents.map(({ kind, name, reason, isBlocking }, index) => (
        <ImpactItem key={index} description={reason}>
          <View style={styles.heading}>
            <Text numberOfLines={2} style={styles.name}>
              {name}
            </Text>
            <Badge
              label={t(`tables.impact.kinds.${kind}`)}
              tone={isBlocking ? 'danger' : 'warning'}
            />
          </View>
        </ImpactItem>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
});
