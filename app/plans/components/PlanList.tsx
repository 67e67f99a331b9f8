import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/Typography';
import { SPACING } from '@/constants/layout';
import type { PlanDetail } from '@/core/plans/planDetail';

import { PlanCard } from './PlanCard';

interface PlanListProps {
  upcomingPlans: PlanDetail[];
  pastPlans: PlanDetail[];
  onOpenPlan: (planId: string) => void;
}

export function PlanList({ upcomingPlans, pastPlans, onOpenPlan }: PlanListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FlashList
      data={[...upcomingPlans, ...pastPlans]}
      keyExtractor={(plan) => plan.id}
      renderItem={({ item: plan }) => (
        <View style={styles.item}>
          {plan === pastPlans[0] && (
            <Typography role="heading" variant="heading" style={styles.heading}>
              {t('planList.past')}
            </Typography>
          )}
          <PlanCard plan={plan} onPress={() => onOpenPlan(plan.id)} />
        </View>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  item: { paddingBottom: SPACING.sm + 2 },
  heading: { marginVertical: SPACING.sm },
});
