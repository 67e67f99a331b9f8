import type { ServiceContext } from './serviceContext';

export type PlanRouteService = Pick<ServiceContext, 'generateId'>;

export function createPlanRouteService({ generateId }: ServiceContext): PlanRouteService {
  return { generateId };
}
