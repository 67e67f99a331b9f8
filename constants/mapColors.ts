import { DARK_COLORS, LIGHT_COLORS } from './colors';

const LIGHT_MAP_COLORS = {
  land: '#ecf1ea',
  minorLine: '#e0e8de',
  majorLine: '#cbd7ca',
  intersection: '#93a795',
  label: '#566859',
  marker: LIGHT_COLORS.primary,
  draftMarker: LIGHT_COLORS.rating,
  onMarker: LIGHT_COLORS.onPrimary,
  shadow: '#16202a',
  route: LIGHT_COLORS.accent,
  user: LIGHT_COLORS.accent,
  userOutline: '#ffffff',
};

export type MapColors = typeof LIGHT_MAP_COLORS;

const DARK_MAP_COLORS: MapColors = {
  ...LIGHT_MAP_COLORS,
  land: '#1c2d2e',
  minorLine: '#243738',
  majorLine: '#334b4c',
  intersection: '#638183',
  label: '#9db4b5',
  marker: DARK_COLORS.primary,
  onMarker: DARK_COLORS.onPrimary,
  shadow: '#000000',
  route: DARK_COLORS.accent,
};

export function getMapColors(isDark: boolean): MapColors {
  return isDark ? DARK_MAP_COLORS : LIGHT_MAP_COLORS;
}

export const MAP_CONTROL_SHADOW = '0 2px 6px rgba(16, 24, 32, 0.25)';

/** The dark theme in the JSON style format of Google Maps. */
export const DARK_GOOGLE_MAP_STYLE = [
  { elementType: 'geometry', stylers: [{ color: DARK_MAP_COLORS.land }] },
  { elementType: 'labels.text.fill', stylers: [{ color: DARK_COLORS.onSurfaceVariant }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: DARK_COLORS.background }] },
  {
    featureType: 'administrative',
    elementType: 'geometry.stroke',
    stylers: [{ color: '#587383' }],
  },
  { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: '#1b3a2b' }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: '#34495e' }] },
  { featureType: 'road.highway', elementType: 'geometry', stylers: [{ color: '#4b6580' }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: '#12375c' }] },
];
