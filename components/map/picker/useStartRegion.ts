import { useMemo } from 'react';

import type { MapRegion } from '@/core/dependencies/map';
import type { Coordinates } from '@/core/geo/coordinates';
import { getBoundingRegion } from '@/core/geo/getBoundingRegion';
import { hasCoordinates } from '@/core/geo/hasCoordinates';
import { usePlots } from '@/hooks/usePlots';
import { usePosition } from '@/hooks/usePosition';

/** Returns the region around `initialPin`, else the user, else the saved plots, else a wide view. */
export function useStartRegion(initialPin: Coordinates | null): MapRegion {
  const position = usePosition();
  const plots = usePlots().data;
  const { lat, lng } = initialPin ?? position ?? { lat: null, lng: null };

  return useMemo(() => {
    const centre = { lat, lng };
    return getBoundingRegion(
      hasCoordinates(centre) ? [centre] : (plots ?? []).filter(hasCoordinates),
    );
  }, [lat, lng, plots]);
}
