import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useStackNavigation } from '@/app/navigation/routes';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Typography } from '@/components/Typography';
import { SPACING } from '@/constants/layout';
import { useDiaryTheme } from '@/context/ThemeContext';
import type { PlanDetail } from '@/core/plans/planDetail';
import type { PlotSummary } from '@/core/plots/plot';
import { joinDetails } from '@/core/text/joinDetails';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useIsLargeText } from '@/hooks/useFontScale';

import { RemoveStopDialog } from './RemoveStopDialog';
import { RowMenuButton } from './RowMenuButton';
import { usePlanTexts } from '../hooks/usePlanTexts';
import { createRemoveAction, getAccessibilityActionProps } from '../rowActions';

interface PlotPlanRowProps {
  plan: PlanDetail;
  plot: PlotSummary;
}

/** A swipe to the left asks whether to remove `plot` from `plan`. */
export function PlotPlanRow({ plan, plot }: PlotPlanRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useDiaryTheme();
  const navigation = useStackNavigation();
  const isLargeText = useIsLargeText();
  const { date } = usePlanTexts(plan);
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);
  const removeDialog = useDisclosure();
  const actions = [createRemoveAction(t, removeDialog.open)];
  const stopIndex = plan.locatedStops.findIndex((stop) => stop.plot.id === plot.id);
  const stopLabel = stopIndex >= 0 && t('stop.number', { number: stopIndex + 1 });

  function handlePress(): void {
    // The release that ends a swipe can also arrive as a press.
    if (!isSwiped) navigation.navigate('PlanDetail', { planId: plan.id });
  }

  function handleCloseDialog(): void {
    removeDialog.close();
    swipeableRef.current?.close();
  }

  function renderSwipeAction(): ReactElement {
    return (
      <View aria-hidden style={[styles.swipeAction, { backgroundColor: colors.error }]}>
        <Icon name="playlist-remove" color="onError" />
        {!isLargeText && (
          <Typography variant="caption" color="onError" isBold>
            {t('stop.remove')}
          </Typography>
        )}
      </View>
    );
  }

  return (
    <Card>
      <ReanimatedSwipeable
        ref={swipeableRef}
        overshootRight={false}
        renderRightActions={renderSwipeAction}
        onSwipeableOpenStartDrag={() => setIsSwiped(true)}
        onSwipeableWillOpen={removeDialog.open}
        onSwipeableClose={() => setIsSwiped(false)}
        childrenContainerStyle={[styles.row, { backgroundColor: colors.surface }]}
      >
        <View style={styles.fill}>
          <ListRow
            icon={isLargeText ? undefined : 'map-marker-path'}
            label={plan.name}
            description={joinDetails([date, stopLabel])}
            onPress={handlePress}
            {...getAccessibilityActionProps(actions)}
          />
        </View>
        <RowMenuButton name={plan.name} actions={actions} />
      </ReanimatedSwipeable>
      {removeDialog.isOpen && (
        <RemoveStopDialog plan={plan} plot={plot} onClose={handleCloseDialog} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  swipeAction: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.xl },
});
