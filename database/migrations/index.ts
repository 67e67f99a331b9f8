import { CREATE_PLOTS } from './001-plots';

/** The script at index `n` upgrades schema version `n` to `n + 1`. Never edit a released one. */
export const MIGRATIONS = [CREATE_PLOTS];
