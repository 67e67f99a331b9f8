import type { Scenario } from './scenario';

export const LAUNCH_SCENARIOS: Scenario[] = [
  { name: 'launch-database-error', parameters: 'database=unopenable' },
  { name: 'launch-list-error', parameters: 'database=unreadable' },
  { name: 'launch-loading', parameters: 'database=slow', isBusy: true },
];
