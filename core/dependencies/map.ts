import type { Coordinates } from '@/core/geo/coordinates';

/** A centre and the span that must be visible around it, in degrees. */
export interface MapRegion extends Coordinates {
  latDelta: number;
  lngDelta: number;
}

export interface MapMarker extends Coordinates {
  id: string;
  /** `plot` and `draft` are pins. `cluster` and `stop` are circles that contain `text`. */
  kind: 'plot' | 'draft' | 'cluster' | 'stop';
  /** Digits only. */
  text?: string;
  accessibilityLabel: string;
  isSelected?: boolean;
  isDraggable?: boolean;
}

export interface MapPolyline {
  points: Coordinates[];
  isDashed: boolean;
}

export type MapType = 'standard' | 'satellite';

/** The props of the Google map and of the grid map. Both fill their parent. */
export interface MapProps {
  /** The camera moves to this region whenever the prop is a new object. */
  region: MapRegion;
  markers: MapMarker[];
  polyline?: MapPolyline | null;
  userPosition?: Coordinates | null;
  mapType?: MapType;
  /** False for a map in a scroll view, from which an interactive map would take the touches. */
  isInteractive: boolean;
  /** The height that a card covers at the bottom. The map's logo or scale stays above it. */
  bottomInset?: number;
  /** Reports the visible region after each camera movement. */
  onRegionChange?: (region: MapRegion) => void;
  onPress?: (coordinates: Coordinates) => void;
  onMarkerPress?: (markerId: string) => void;
  onMarkerDragEnd?: (coordinates: Coordinates) => void;
}
