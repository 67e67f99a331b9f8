import { waitForFix } from '@/core/location/waitForFix';

import { createFixSource } from '../../support/createFixSource';

jest.useFakeTimers();

it('waits past an inaccurate fix for an accurate one', async () => {
  const { locationService } = createFixSource();
  const result = waitForFix(locationService, 5000);

  locationService.emitFix({ accuracyM: 800 });
  locationService.emitFix({ accuracyM: 20 });

  expect(await result).toMatchObject({ accuracyM: 20 });
});

it('returns the most accurate fix at the timeout', async () => {
  const { locationService } = createFixSource();
  const result = waitForFix(locationService, 5000);

  locationService.emitFix({ accuracyM: 300 });
  locationService.emitFix({ accuracyM: 800 });
  jest.advanceTimersByTime(5000);

  expect(await result).toMatchObject({ accuracyM: 300 });
});

it('returns null when no fix arrives', async () => {
  const result = waitForFix(createFixSource().locationService, 5000);

  jest.advanceTimersByTime(5000);

  expect(await result).toBeNull();
});
