import type { ServiceContext } from './serviceContext';

export type PlanService = Pick<ServiceContext, 'generateId'>;

export function createPlanService({ generateId }: ServiceContext): PlanService {
  return { generateId };
}
