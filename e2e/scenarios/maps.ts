import type { Scenario } from './scenario';

export const MAP_SCENARIOS: Scenario[] = [];
