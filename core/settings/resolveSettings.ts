import type { DeviceLocale } from '@/core/dependencies/system';

import { matchDeviceLocale } from './matchDeviceLocale';
import { getRegionDefaults, isRegion } from './regions';
import { type Settings, settingsSchema } from './settings';

/** Keeps each valid value of `storedValues`, and takes the default for a missing or invalid one. */
export function resolveSettings(
  storedValues: Record<string, unknown>,
  deviceLocale: DeviceLocale,
): Settings {
  const { shape } = settingsSchema;
  const device = matchDeviceLocale(deviceLocale);
  const region = isRegion(storedValues.region) ? storedValues.region : device.region;
  const defaults = getRegionDefaults(region);

  return {
    language: shape.language.catch(device.language).parse(storedValues.language),
    region,
    currency: shape.currency.catch(defaults.currency).parse(storedValues.currency),
    unitSystem: shape.unitSystem.catch(defaults.unitSystem).parse(storedValues.unitSystem),
    calendar: shape.calendar.catch(defaults.calendar).parse(storedValues.calendar),
    sortOrder: shape.sortOrder.catch('newest').parse(storedValues.sortOrder),
    lastBackupAt: shape.lastBackupAt.catch(null).parse(storedValues.lastBackupAt),
  };
}
