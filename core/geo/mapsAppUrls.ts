import type { Coordinates } from './coordinates';

/** The URLs carry coordinates only, never a name or a note. */
export type MapsApp = 'apple' | 'google';

function formatUrlCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(6)},${lng.toFixed(6)}`;
}

export function getPinUrl(coordinates: Coordinates, mapsApp: MapsApp): string {
  const position = formatUrlCoordinates(coordinates);
  return mapsApp === 'apple'
    ? `https://maps.apple.com/?ll=${position}&q=${position}`
    : `https://www.google.com/maps/search/?api=1&query=${position}`;
}

export function getDirectionsUrl(destination: Coordinates, mapsApp: MapsApp): string {
  const position = formatUrlCoordinates(destination);
  return mapsApp === 'apple'
    ? `https://maps.apple.com/?daddr=${position}&dirflg=d`
    : `https://www.google.com/maps/dir/?api=1&destination=${position}&travelmode=driving`;
}
