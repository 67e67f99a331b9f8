import { useMutation } from '@tanstack/react-query';

import { useDependencies } from '@/context/DependenciesContext';
import { useServices } from '@/context/ServicesContext';
import type { LocationFix } from '@/core/dependencies/locationService';
import { watchLateFixes } from '@/core/location/watchLateFixes';

/** Returns the function that locates a plot saved without a precise fix, after the screen closes. */
export function useLateFixWatch(): (plotId: string, savedAtMs: number) => void {
  const { locationService } = useDependencies();
  const { captureService } = useServices();
  const { mutate: attachLateFix } = useMutation({
    mutationFn: ({ plotId, fix }: { plotId: string; fix: LocationFix }) =>
      captureService.attachLateFix(plotId, fix),
  });

  return (plotId, savedAtMs) =>
    watchLateFixes(locationService, savedAtMs, (fix) => attachLateFix({ plotId, fix }));
}
