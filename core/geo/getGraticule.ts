import { type Camera, getViewPoint, getVisibleRegion, type Size } from './camera';
import { floorToRoundNumber } from './floorToRoundNumber';
import { wrapLongitude } from './mercator';

const MAX_MAJOR_SPACING_PX = 190;
const CELLS_PER_MAJOR_LINE = 5;

export interface GridLine {
  /** Pixels from the left edge of the view for a meridian, from the top edge for a parallel. */
  offset: number;
  /** The angle of a major line, such as "18.91°". Null for a minor line. */
  label: string | null;
}

export interface Graticule {
  meridians: GridLine[];
  parallels: GridLine[];
}

/** Returns the index of each multiple of `step` within `span` around `centre`. */
function listStepIndexes(centre: number, span: number, step: number): number[] {
  const firstIndex = Math.ceil((centre - span / 2) / step);
  const lastIndex = Math.floor((centre + span / 2) / step);
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_line, index) => firstIndex + index);
}

/** Returns the lines at round longitudes and latitudes that cross the view. */
export function getGraticule(camera: Camera, size: Size): Graticule {
  const { lat, lng, latDelta, lngDelta } = getVisibleRegion(camera, size);
  const pixelsPerDegree = camera.worldSize / 360;
  const majorStep = floorToRoundNumber(MAX_MAJOR_SPACING_PX / pixelsPerDegree);
  const step = majorStep / CELLS_PER_MAJOR_LINE;
  const digitCount = Math.max(0, -Math.floor(Math.log10(majorStep)));

  function formatLabel(index: number, degrees: number): string | null {
    return index % CELLS_PER_MAJOR_LINE === 0 ? `${degrees.toFixed(digitCount)}°` : null;
  }

  return {
    meridians: listStepIndexes(lng, lngDelta, step).map((index) => ({
      offset: Math.round(size.width / 2 + (index * step - lng) * pixelsPerDegree),
      label: formatLabel(index, wrapLongitude(index * step)),
    })),
    parallels: listStepIndexes(lat, latDelta, step).map((index) => ({
      offset: Math.round(getViewPoint({ lat: index * step, lng }, camera, size).y),
      label: formatLabel(index, index * step),
    })),
  };
}
