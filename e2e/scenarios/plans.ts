import type { Scenario } from './scenario';

export const PLAN_SCENARIOS: Scenario[] = [];
