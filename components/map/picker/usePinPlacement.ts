import { useState } from 'react';

import type { MapRegion } from '@/core/dependencies/map';
import { type Coordinates, formatCoordinates, getCoordinates } from '@/core/geo/coordinates';
import { getBoundingRegion } from '@/core/geo/getBoundingRegion';
import { parseMapLink } from '@/core/links/parseMapLink';

import { type FixRequestStatus, useFixRequest } from '../useFixRequest';

interface CoordinatesInput {
  text: string;
  pin: Coordinates | null;
  error: 'shortLink' | 'unparseable' | null;
}

export interface PinPlacement {
  /** The pin on the map: `userPin`, or else the initial pin. */
  pin: Coordinates | null;
  /** Null until the user places a pin. */
  userPin: Coordinates | null;
  region: MapRegion;
  text: string;
  textError: CoordinatesInput['error'];
  fixStatus: FixRequestStatus;
  placePin: (pin: Coordinates) => void;
  placePinAtPosition: () => void;
  setText: (text: string) => void;
  /** Stops following `startRegion`, so that a late fix does not move the map under the user. */
  lockRegion: () => void;
}

function parseInput(text: string): CoordinatesInput {
  const result = parseMapLink(text);
  if (result.kind === 'location') return { text, pin: getCoordinates(result), error: null };
  return { text, pin: null, error: text.trim() === '' ? null : result.kind };
}

export function usePinPlacement(
  initialPin: Coordinates | null,
  startRegion: MapRegion,
): PinPlacement {
  const [placedPin, setPlacedPin] = useState<Coordinates | null>(null);
  // Separate from `placedPin`, so that half-deleted coordinates leave no pin behind.
  const [input, setInput] = useState<CoordinatesInput | null>(null);
  const [lockedRegion, setLockedRegion] = useState<MapRegion | null>(null);
  const fixRequest = useFixRequest((fix) => {
    setPlacedPin(getCoordinates(fix));
    setInput(null);
    setLockedRegion(getBoundingRegion([fix]));
  });
  const userPin = input?.pin ?? placedPin;
  const pin = userPin ?? initialPin;
  const region = lockedRegion ?? startRegion;

  function lockRegion(): void {
    setLockedRegion(region);
  }

  function placePin(nextPin: Coordinates): void {
    fixRequest.resetRequest();
    setPlacedPin(nextPin);
    setInput(null);
    lockRegion();
  }

  function setText(text: string): void {
    const nextInput = parseInput(text);
    const nextPin = nextInput.pin ?? placedPin ?? initialPin;
    fixRequest.resetRequest();
    setInput(nextInput);
    if (nextPin && nextPin !== pin) setLockedRegion(getBoundingRegion([nextPin]));
  }

  return {
    pin,
    userPin,
    region,
    text: input?.text ?? (pin ? formatCoordinates(pin) : ''),
    textError: input?.error ?? null,
    fixStatus: fixRequest.status,
    placePin,
    placePinAtPosition: fixRequest.requestFix,
    setText,
    lockRegion,
  };
}
