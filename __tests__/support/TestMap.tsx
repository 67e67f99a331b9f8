import { screen } from '@testing-library/react-native';
import { View } from 'react-native';

import type { MapProps } from '@/core/dependencies/map';

import { simulateEvent } from './userActions';

/** Draws nothing. A test reads its props and calls its handlers through `getMapProps`. */
export function TestMap(mapProps: MapProps) {
  return <View testID="map" {...{ mapProps }} />;
}

/** Returns the props of the topmost map. */
export function getMapProps(): MapProps {
  return screen.getAllByTestId('map', { includeHiddenElements: true }).at(-1)!.props.mapProps;
}

export function findMarker(label: string) {
  return getMapProps().markers.find(({ accessibilityLabel }) => accessibilityLabel === label);
}

export function pressMarker(label: string) {
  return simulateEvent(() => getMapProps().onMarkerPress!(findMarker(label)!.id));
}
