export const LIGHT_COLORS = {
  background: '#f5f6fa',
  surface: '#ffffff',
  surfaceVariant: '#e9ecef',
  onSurface: '#2c3e50',
  onSurfaceVariant: '#566573',
  primary: '#2468bd',
  onPrimary: '#ffffff',
  primaryContainer: '#e3f2fd',
  accent: '#4a90e2',
  outline: '#7d8b99',
  outlineVariant: '#e0e4ea',
  rating: '#f39c12',
  warning: '#8a5200',
  warningContainer: '#fff3e0',
  success: '#17703d',
  successContainer: '#e8f6ef',
  error: '#c0392b',
  onError: '#ffffff',
  errorContainer: '#ffeded',
  backdrop: '#16202a80',
  /** Behind and on the controls that lie over a photo. */
  overlay: '#16202acc',
  onOverlay: '#ffffff',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorToken = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#16202a',
  surface: '#22303c',
  surfaceVariant: '#2c3e50',
  onSurface: '#ecf0f1',
  onSurfaceVariant: '#a9b7c3',
  primary: '#7fb3f0',
  onPrimary: '#10202e',
  primaryContainer: '#203a56',
  accent: '#7fb3f0',
  outline: '#7d8b99',
  outlineVariant: '#34495e',
  rating: '#f39c12',
  warning: '#f7c46c',
  warningContainer: '#43351a',
  success: '#6fd89c',
  successContainer: '#1b3a2b',
  error: '#ff9a8f',
  onError: '#10202e',
  errorContainer: '#472624',
  backdrop: '#000000a6',
  overlay: '#16202acc',
  onOverlay: '#ffffff',
};

/** The first-run illustration. */
export const LANDSCAPE_COLORS = {
  sky: '#7fb5ee',
  haze: '#dcebf7',
  farHills: '#a3b8d0',
  nearHills: '#809bb8',
  trees: '#4b7a56',
  farField: '#94be58',
  nearField: '#55902b',
};
