import en from './en.json';
import backup from './english/backup.json';
import compare from './english/compare.json';
import links from './english/links.json';
import maps from './english/maps.json';
import plans from './english/plans.json';
import settings from './english/settings.json';

export const ENGLISH = { ...en, ...backup, ...compare, ...links, ...maps, ...plans, ...settings };
