import { encode } from '@mapbox/polyline';
import { addWeeks } from 'date-fns/addWeeks';
import { nextSaturday } from 'date-fns/nextSaturday';
import { subDays } from 'date-fns/subDays';

import { createStartLeg } from '@/api/osrm/roadPath';
import { getLocalDate } from '@/core/calendar/localDate';
import type { RouteLeg } from '@/core/dependencies/routingService';
import { getRouteKey } from '@/core/plans/planDetail';
import { serialiseLeg, serialiseRoute } from '@/core/plans/routeFields';

import { buildPlanTables, type PlanOutline, type PlanTables } from './buildPlanTables';
import samplePlots from './samplePlots.json';
import { simulateRoad } from '../fakes/osrmStub/simulateRoad';

/** Equals `ageDays` of the sample visits in Lamphun, so those stops show as visited. */
const PAST_PLAN_AGE_DAYS = 27;

/** Adds a stored route from the first stop. Stops without a location must come last. */
function addSimulatedRoute(outline: PlanOutline): PlanOutline {
  const stops = outline.plotIds.flatMap((id) => {
    const { lat, lng } = samplePlots.find((plot) => plot.id === id)!;
    return lat === undefined ? [] : { id, lat, lng };
  });
  const roads = stops
    .slice(1)
    .map((stop, previousIndex) => simulateRoad(stops[previousIndex]!, stop));
  const roadLegs = roads.map(({ durationS, distanceM }): RouteLeg => ({
    kind: 'road',
    durationS,
    distanceM,
    snapDistanceM: null,
  }));
  const legs = [createStartLeg(null), ...roadLegs];
  const geometry = encode(roads.flatMap((road) => road.points).map(({ lat, lng }) => [lat, lng]));

  return {
    ...outline,
    ...serialiseRoute({ origin: null, legs, geometry }, getRouteKey(stops)),
    legs: legs.map(serialiseLeg),
  };
}

/** The dates are relative, so that two plans are always upcoming and one is past. */
export function createSamplePlanTables(): PlanTables {
  const now = new Date();
  return buildPlanTables([
    addSimulatedRoute({
      name: 'Saturday, north loop',
      plannedFor: getLocalDate(nextSaturday(now)),
      plotIds: ['mae-rim', 'san-sai', 'doi-saket', 'temple-corner'],
    }),
    {
      name: 'Second look, Hang Dong',
      plannedFor: getLocalDate(addWeeks(nextSaturday(now), 1)),
      plotIds: ['hang-dong', 'nam-phrae'],
    },
    addSimulatedRoute({
      name: 'Lamphun orchards',
      plannedFor: getLocalDate(subDays(now, PAST_PLAN_AGE_DAYS)),
      plotIds: ['saraphi', 'san-kamphaeng', 'ban-thi', 'umong', 'pa-sang'],
    }),
  ]);
}
