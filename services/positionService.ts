import {
  canReadLocation,
  type LocationAccess,
  type LocationFix,
} from '@/core/dependencies/locationService';
import { createObservable, type Observable } from '@/core/dependencies/observable';
import { LOCATION_TIMEOUT_MS } from '@/core/location/fixRules';
import { waitForFix } from '@/core/location/waitForFix';

import type { ServiceContext } from './serviceContext';

const MAX_LAST_KNOWN_AGE_MS = 60 * 60_000;
/** A passive refresh leaves the GPS off when the position is newer than this. */
const REFRESH_INTERVAL_MS = 60_000;

/** A cold GPS start without a network can take this much longer than `LOCATION_TIMEOUT_MS`. */
const COLD_START_TIMEOUT_MS = 45_000;

/** Where the user is, for distances and route origins. */
export interface PositionService {
  access: Observable<LocationAccess>;
  /** The newest known position. It can be old, so it is never stored as a plot's location. */
  position: Observable<LocationFix | null>;
  /** Reads the permission again, without a prompt. */
  refreshAccess: () => Promise<LocationAccess>;
  requestAccess: () => Promise<LocationAccess>;
  /** Publishes the last known position and then a fresh fix, without a prompt. */
  refreshPosition: () => Promise<void>;
  /** Prompts for permission if needed. Returns a fresh fix, or null after `timeoutMs`. */
  requestFix: (timeoutMs?: number) => Promise<LocationFix | null>;
}

export function createPositionService({ locationService }: ServiceContext): PositionService {
  const access = createObservable<LocationAccess>('undetermined');
  const position = createObservable<LocationFix | null>(null);

  function getPositionAgeMs(): number {
    return Date.now() - (position.getValue()?.timestampMs ?? 0);
  }

  async function refreshAccess(): Promise<LocationAccess> {
    access.setValue(await locationService.getAccess());
    return access.getValue();
  }

  async function requestAccess(): Promise<LocationAccess> {
    access.setValue(await locationService.requestAccess());
    return access.getValue();
  }

  async function publishFreshFix(timeoutMs: number): Promise<LocationFix | null> {
    const fix = await waitForFix(locationService, timeoutMs);
    if (fix) position.setValue(fix);
    return fix;
  }

  async function refreshPosition(): Promise<void> {
    const isReadable = canReadLocation(await refreshAccess());
    if (getPositionAgeMs() > MAX_LAST_KNOWN_AGE_MS) {
      position.setValue(await locationService.getLastKnownFix(MAX_LAST_KNOWN_AGE_MS));
    }
    if (isReadable && getPositionAgeMs() > REFRESH_INTERVAL_MS) {
      const fix = await publishFreshFix(LOCATION_TIMEOUT_MS);
      if (!fix) await publishFreshFix(COLD_START_TIMEOUT_MS);
    }
  }

  async function requestFix(timeoutMs = LOCATION_TIMEOUT_MS): Promise<LocationFix | null> {
    return canReadLocation(await requestAccess()) ? publishFreshFix(timeoutMs) : null;
  }

  return { access, position, refreshAccess, requestAccess, refreshPosition, requestFix };
}
