import type { Scenario } from './scenario';

export const BACKUP_SCENARIOS: Scenario[] = [];
