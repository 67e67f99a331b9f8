import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStackNavigation } from '@/app/navigation/routes';
import { Button } from '@/components/Button';
import { LocationPermissionBanner } from '@/components/PermissionBanners';
import { ActionBar } from '@/components/screen/ActionBar';
import { PageContent } from '@/components/screen/PageContent';
import { Screen } from '@/components/screen/Screen';
import { StackHeader } from '@/components/screen/StackHeader';
import { MessageBlock } from '@/components/states/MessageView';
import { countStops, type PlanDetail } from '@/core/plans/planDetail';
import { useIsLargeText } from '@/hooks/useFontScale';

import { PlanMenuButton } from './PlanMenuButton';
import { PlanSettingsCard } from './PlanSettingsCard';
import { RouteBanner } from './RouteBanner';
import { RouteCard } from './RouteCard';
import { RoutingCredits } from './RoutingCredits';
import { StopList } from './StopList';
import { usePlanRouting } from '../hooks/usePlanRouting';
import { useStopOrder } from '../hooks/useStopOrder';

interface PlanDetailContentProps {
  storedPlan: PlanDetail;
}

export function PlanDetailContent({ storedPlan }: PlanDetailContentProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  // A key and not a flag, because a change of stops cancels a drag without an end event.
  const [draggedRouteKey, setDraggedRouteKey] = useState<string | null>(null);
  const { plan, handleMove } = useStopOrder(storedPlan);
  const isDragging = draggedRouteKey === plan.routeKey;
  const routing = usePlanRouting(plan, isDragging);
  const { route, orderFromHere } = routing;
  const hasRoute = plan.locatedStops.length > 0;
  // Two stacked buttons would leave little room for the stops.
  const isAddButtonInPage = useIsLargeText() && hasRoute;

  const header = (
    <StackHeader title={t('plan.title')} recordName={plan.name}>
      <PlanMenuButton plan={plan} />
    </StackHeader>
  );
  const addButton = (
    <Button
      variant={hasRoute ? 'outlined' : 'filled'}
      icon="plus"
      label={t('addStops.title')}
      onPress={() => navigation.navigate('AddStops', { planId: plan.id })}
    />
  );
  const footer = (
    <ActionBar>
      {!isAddButtonInPage && addButton}
      {hasRoute && (
        <Button
          icon="navigation-variant"
          label={t('planDetail.orderFromHere')}
          isBusy={orderFromHere.isPending}
          onPress={orderFromHere.run}
        />
      )}
    </ActionBar>
  );
  const banners = (
    <>
      {orderFromHere.isPositionMissing && <LocationPermissionBanner />}
      <RouteBanner routing={routing} />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <StopList
        plan={plan}
        legs={route.legs}
        header={banners}
        isDragging={isDragging}
        onMove={handleMove}
        onDraggingChange={(hasStarted) => setDraggedRouteKey(hasStarted ? plan.routeKey : null)}
      >
        <PageContent>
          {countStops(plan) === 0 && (
            <MessageBlock
              artwork="map-marker-plus-outline"
              title={t('planDetail.emptyTitle')}
              message={t('planDetail.emptyMessage')}
            />
          )}
          {isAddButtonInPage && addButton}
          {hasRoute && <RouteCard plan={plan} route={route} isLoading={routing.isLoading} />}
          <PlanSettingsCard plan={plan} />
          {hasRoute && <RoutingCredits />}
        </PageContent>
      </StopList>
    </Screen>
  );
}
