import type { HttpFetch } from '@/api/createHttpClient';
import { createOsrmRoutingService } from '@/api/osrm/createOsrmRoutingService';
import { buildPlanTables, type PlanOutline } from '@/dev/seeds/buildPlanTables';
import { buildSeed, type PlotOutline } from '@/dev/seeds/buildSeed';

/** The position of the fake location service. */
export const USER_POSITION = { lat: 18.88712, lng: 98.95645 };

/** In a line to the north of `USER_POSITION`. */
export const NEAR_PLOT = { id: 'near', name: 'Near', lat: 18.92, lng: 98.95 };
export const MIDDLE_PLOT = { id: 'middle', name: 'Middle', lat: 19, lng: 98.95 };
export const FAR_PLOT = { id: 'far', name: 'Far', lat: 19.1, lng: 98.95 };
const UNLOCATED_PLOT = { id: 'unlocated', name: 'Unlocated' };

/** By default, `plan-1` is "Plan A", with the stops Far, Near and Middle and no stored route. */
export function createPlanSeed(
  plan: Partial<PlanOutline> = {},
  plots: PlotOutline[] = [NEAR_PLOT, MIDDLE_PLOT, FAR_PLOT, UNLOCATED_PLOT],
) {
  const outline = { name: 'Plan A', plotIds: ['far', 'near', 'middle'], ...plan };
  return buildSeed(plots, buildPlanTables([outline]));
}

/** "Plan A" has `stopCount` untitled plots, and neither Near nor Middle. */
export function createLongPlanSeed(stopCount: number) {
  const plotIds = Array.from({ length: stopCount }, (_, index) => `stop-${index + 1}`);
  return createPlanSeed({ plotIds }, [...plotIds.map((id) => ({ id })), NEAR_PLOT, MIDDLE_PLOT]);
}

export function createRoutingService(fetch: HttpFetch) {
  return createOsrmRoutingService({
    fetch,
    baseUrl: 'http://localhost',
    userAgent: 'LandPlotDiary/test',
    requestIntervalMs: 0,
  });
}
