import { CREATE_PLOTS } from './001-plots';
import { CREATE_PLANS } from './002-plans';

/** The script at index `n` upgrades schema version `n` to `n + 1`. Never edit a released one. */
export const MIGRATIONS = [CREATE_PLOTS, CREATE_PLANS];
