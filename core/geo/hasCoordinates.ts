import type { Coordinates, NullableCoordinates } from './coordinates';

export function hasCoordinates<Item extends NullableCoordinates>(
  item: Item,
): item is Item & Coordinates {
  return item.lat !== null && item.lng !== null;
}
