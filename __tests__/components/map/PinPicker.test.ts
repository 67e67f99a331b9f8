import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { renderApp } from '@/__tests__/support/renderApp';
import { getMapProps } from '@/__tests__/support/TestMap';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  simulateEvent,
} from '@/__tests__/support/userActions';

const FIELD_LABEL = 'Coordinates';
const PIN = { lat: 18.5, lng: 98.5 };
const SAVED_LOCATION = { lat: 19.25, lng: 99.25, accuracyM: 8 };
const PLOT = { name: 'Rice terrace', ...SAVED_LOCATION };

async function openFromCapture(options = {}) {
  const device = await renderApp({ location: 'denied', ...options });
  await pressButton('Quick capture');
  await pressButton('Place pin');
  return device;
}

async function openFromPlotEdit(options = {}) {
  const device = await renderApp({ plots: [PLOT], ...options });
  await pressButton(/^Rice terrace/);
  await pressButton('Edit');
  await pressButton('Move pin');
  return device;
}

async function openFromPlotDetail() {
  const device = await renderApp({ plots: [{ name: 'Rice terrace' }] });
  await pressButton(/^Rice terrace/);
  await pressButton('Place pin');
  return device;
}

function tapMap() {
  return simulateEvent(() => getMapProps().onPress(PIN));
}

async function confirmAndSave() {
  await pressButton('Done');
  await pressButton('Save');
}

describe('saving', () => {
  it('saves a tapped pin with a capture when location is denied', async () => {
    const device = await openFromCapture();

    await tapMap();
    await confirmAndSave();

    expect(device.listRows('plots')).toMatchObject([{ ...PIN, accuracyM: null }]);
  });

  it('clears accuracyM when the pin is dragged', async () => {
    const device = await openFromPlotEdit();

    await simulateEvent(() => getMapProps().onMarkerDragEnd(PIN));
    await confirmAndSave();

    expect(device.listRows('plots')).toMatchObject([{ ...PIN, accuracyM: null }]);
  });

  it('keeps accuracyM when the pin is not moved', async () => {
    const device = await openFromPlotEdit();

    await confirmAndSave();

    expect(device.listRows('plots')).toMatchObject([SAVED_LOCATION]);
  });

  it("saves the user's position from Plot detail", async () => {
    const device = await openFromPlotDetail();

    await pressButton('Use my position');
    await pressButton('Done');

    expect(device.listRows('plots')).toMatchObject([{ lat: 18.88712, lng: 98.95645 }]);
  });

  it('cannot be confirmed before a pin is placed', async () => {
    await openFromPlotDetail();

    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });
});

describe('start region', () => {
  it('is around the initial pin', async () => {
    await openFromPlotEdit();

    expect(getMapProps().region.lng).toBe(99.25);
  });

  it('is around the user without a pin', async () => {
    await openFromPlotDetail();

    expect(getMapProps().region.lng).toBe(98.95645);
  });

  it('is around the saved plots without a position', async () => {
    await openFromCapture({ plots: [PLOT] });

    expect(getMapProps().region.lng).toBe(99.25);
  });

  it('is wide in an empty diary without a position', async () => {
    await openFromCapture();

    expect(getMapProps().region.lngDelta).toBe(60);
  });
});

describe('"Use my position"', () => {
  it('shows the permission banner when location is denied', async () => {
    await openFromCapture();

    await pressButton('Use my position');

    expect(screen.getByText('Location access is off.')).toBeVisible();
  });

  it('shows a message after the timeout', async () => {
    await openFromPlotEdit({ location: 'slow' });

    await pressButton('Use my position');
    await advanceTime(15_000);

    expect(screen.getByText(/^Could not find your position/)).toBeVisible();
  });

  it('does not move a pin that was placed while it waited', async () => {
    const device = await openFromPlotEdit({ location: 'slow' });
    await pressButton('Use my position');

    await tapMap();
    await simulateEvent(() => device.locationService.emitFix());

    expect(getMapProps().markers).toMatchObject([PIN]);
  });
});

describe('coordinates field', () => {
  it.each(['18.50000, 98.50000', '18.5, 98.5', 'https://www.google.com/maps?q=18.5,98.5'])(
    'moves the pin and the map to %s',
    async (text) => {
      await openFromCapture();

      await enterText(FIELD_LABEL, text);

      expect(getMapProps()).toMatchObject({ markers: [PIN], region: PIN });
    },
  );

  it('shows no error during typing', async () => {
    await openFromCapture();

    await enterText(FIELD_LABEL, '18.');

    expect(screen.queryByText(/^Could not read a location/)).toBeNull();
  });

  it('refuses to confirm unreadable text', async () => {
    await openFromCapture();
    await tapMap();

    await enterText(FIELD_LABEL, 'Mae Rim');
    await pressButton('Done');

    expect(screen.getByText(/^Could not read a location/)).toBeVisible();
  });

  it('explains a short link', async () => {
    await openFromCapture();

    await enterText(FIELD_LABEL, 'https://maps.app.goo.gl/AbCdEf123');

    expect(screen.getByText(/^A short link has no coordinates/)).toBeVisible();
  });

  it('removes a typed pin when the text is deleted', async () => {
    await openFromCapture();
    await enterText(FIELD_LABEL, '18.50000, 98.50000');

    await enterText(FIELD_LABEL, '');

    expect(getMapProps().markers).toEqual([]);
  });
});

it('switches to the satellite view', async () => {
  await openFromCapture();

  await pressControl('switch', 'Satellite view');

  expect(getMapProps().mapType).toBe('satellite');
});

it('hides the screen under it from screen readers', async () => {
  await openFromCapture();

  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

it('returns to the unchanged form on the hardware back button', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await openFromCapture();
  await tapMap();

  // Android calls the newest listener first, and stops at one that returns true.
  const handleBackPress = jest.fn(addEventListener.mock.lastCall[1]);
  await simulateEvent(handleBackPress);

  expect(handleBackPress).toHaveReturnedWith(true);
  expect(screen.getByRole('button', { name: 'Place pin' })).toBeVisible();
});
