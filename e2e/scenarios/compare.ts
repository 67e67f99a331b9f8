import type { Scenario } from './scenario';

export const COMPARE_SCENARIOS: Scenario[] = [];
