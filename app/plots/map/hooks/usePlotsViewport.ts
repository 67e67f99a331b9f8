import { useState } from 'react';

import type { MapRegion } from '@/core/dependencies/map';
import { getBoundingRegion } from '@/core/geo/getBoundingRegion';
import { usePlots } from '@/hooks/usePlots';

import type { LocatedPlot } from './usePlotMarkers';

interface PlotsViewport {
  /** The region that the camera was last sent to. */
  region: MapRegion;
  visibleRegion: MapRegion;
  setVisibleRegion: (region: MapRegion) => void;
  moveCamera: (region: MapRegion) => void;
}

function haveSameIds(plots: LocatedPlot[], otherPlots: LocatedPlot[]): boolean {
  const ids = new Set(plots.map(({ id }) => id));
  return plots.length === otherPlots.length && otherPlots.every(({ id }) => ids.has(id));
}

/** Fits `plots` at first, and again when a search or filter changes them. An edit does not. */
export function usePlotsViewport(plots: LocatedPlot[]): PlotsViewport {
  const allPlots = usePlots().data;
  const [region, setRegion] = useState(() => getBoundingRegion(plots));
  const [visibleRegion, setVisibleRegion] = useState(region);
  const [previous, setPrevious] = useState({ plots, allPlots });

  function moveCamera(nextRegion: MapRegion): void {
    setRegion(nextRegion);
    setVisibleRegion(nextRegion);
  }

  if (plots !== previous.plots || allPlots !== previous.allPlots) {
    setPrevious({ plots, allPlots });
    const isFilterChange = allPlots === previous.allPlots && !haveSameIds(plots, previous.plots);
    const needsFit = isFilterChange || previous.plots.length === 0;
    if (needsFit && plots.length > 0) moveCamera(getBoundingRegion(plots));
  }

  return { region, visibleRegion, setVisibleRegion, moveCamera };
}
