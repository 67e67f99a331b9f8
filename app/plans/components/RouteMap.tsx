import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/context/DependenciesContext';
import { useServices } from '@/context/ServicesContext';
import type { MapMarker, MapProps } from '@/core/dependencies/map';
import { getBoundingRegion } from '@/core/geo/getBoundingRegion';
import { listStopCoordinates, type PlanDetail } from '@/core/plans/planDetail';
import { getRoutePolyline, type PlanRoute } from '@/core/plans/planRoute';
import { joinDetails } from '@/core/text/joinDetails';
import { useObservable } from '@/hooks/useObservable';
import { formatPlotName } from '@/locales/formatPlotName';

/** A map that included a longer first leg would draw the stops on top of each other. */
const MAX_VISIBLE_FIRST_LEG_M = 100_000;

interface RouteMapProps extends Pick<MapProps, 'isInteractive' | 'onMarkerPress'> {
  plan: PlanDetail;
  route: PlanRoute;
}

/** The ID of a marker is its plot's ID. */
export function RouteMap({ plan, route, ...mapProps }: RouteMapProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useDependencies();
  const position = useObservable(useServices().positionService.position);

  const { polyline, region } = useMemo(() => {
    const stops = listStopCoordinates(plan);
    const polyline = getRoutePolyline(route, stops);
    const isOriginNear = (route.legs[0]?.distanceM ?? 0) <= MAX_VISIBLE_FIRST_LEG_M;
    const visiblePoints = polyline && isOriginNear ? stops.concat(polyline.points) : stops;
    return { polyline, region: getBoundingRegion(visiblePoints) };
  }, [plan, route]);

  const markers = plan.locatedStops.map(({ plot, coordinates }, stopIndex): MapMarker => {
    const number = stopIndex + 1;
    const labelParts = [t('stop.number', { number }), formatPlotName(t, plot.name)];
    return {
      ...coordinates,
      id: plot.id,
      kind: 'stop',
      text: String(number),
      accessibilityLabel: joinDetails(labelParts, ', '),
    };
  });

  return (
    <MapView
      {...mapProps}
      region={region}
      markers={markers}
      polyline={polyline}
      userPosition={position}
    />
  );
}
