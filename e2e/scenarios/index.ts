import { BACKUP_SCENARIOS } from './backup';
import { CAPTURE_SCENARIOS } from './capture';
import { COMPARE_SCENARIOS } from './compare';
import { LAUNCH_SCENARIOS } from './launch';
import { LINK_SCENARIOS } from './links';
import { MAP_SCENARIOS } from './maps';
import { PLAN_SCENARIOS } from './plans';
import { PLOT_SCENARIOS } from './plot';
import { PLOT_LIST_SCENARIOS } from './plotList';
import { SETTINGS_SCENARIOS } from './settings';

export const SCENARIOS = [
  ...LAUNCH_SCENARIOS,
  ...PLOT_LIST_SCENARIOS,
  ...MAP_SCENARIOS,
  ...CAPTURE_SCENARIOS,
  ...PLOT_SCENARIOS,
  ...LINK_SCENARIOS,
  ...PLAN_SCENARIOS,
  ...COMPARE_SCENARIOS,
  ...SETTINGS_SCENARIOS,
  ...BACKUP_SCENARIOS,
];
