import type { LatLng, Region } from 'react-native-maps';

import type { MapRegion } from '@/core/dependencies/map';
import type { Coordinates } from '@/core/geo/coordinates';

export function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function convertFromLatLng({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lng: longitude };
}

export function convertToNativeRegion(region: MapRegion): Region {
  return {
    ...convertToLatLng(region),
    latitudeDelta: region.latDelta,
    longitudeDelta: region.lngDelta,
  };
}

export function convertFromNativeRegion(region: Region): MapRegion {
  const { latitudeDelta, longitudeDelta } = region;
  return {
    ...convertFromLatLng(region),
    latDelta: latitudeDelta,
    // `longitudeDelta` is east minus west, which is negative across the antimeridian.
    lngDelta: longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta,
  };
}
