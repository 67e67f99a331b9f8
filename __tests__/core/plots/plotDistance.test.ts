import { findNearbyPlot } from '@/core/plots/plotDistance';

import { createPlotFixture } from '../../support/createPlotFixture';

const POSITION = { lat: 18, lng: 99 };

function createDistantPlot(distanceM: number) {
  return createPlotFixture({ id: `${distanceM} m`, lat: 18 + distanceM / 111_195, lng: 99 });
}

it('finds the nearest of several plots within 150 m', () => {
  expect(findNearbyPlot([149, 30, 90].map(createDistantPlot), POSITION)?.plot.id).toBe('30 m');
});

it('does not find a plot 151 m away', () => {
  expect(findNearbyPlot([createDistantPlot(151)], POSITION)).toBeNull();
});
