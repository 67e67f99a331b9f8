import type { Scenario } from './scenario';

export const LINK_SCENARIOS: Scenario[] = [];
