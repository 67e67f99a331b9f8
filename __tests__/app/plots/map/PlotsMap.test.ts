import { screen } from '@testing-library/react-native';

import { renderApp } from '@/__tests__/support/renderApp';
import { getMapProps, findMarker, pressMarker } from '@/__tests__/support/TestMap';
import {
  enterText,
  pressButton,
  pressControl,
  simulateEvent,
} from '@/__tests__/support/userActions';

const SEARCH_LABEL = 'Search names and notes';
const TERRACE = { name: 'Rice terrace', lat: 19, lng: 98 };
const HILLSIDE = { name: 'Hillside', status: 'draft', lat: 19, lng: 99 };

async function openMap(options = {}) {
  await renderApp({ plots: [TERRACE, HILLSIDE], ...options });
  await pressControl('radio', 'Map');
}

describe('pins', () => {
  it('distinguishes a draft from a visited plot', async () => {
    await openMap();

    expect(findMarker('Rice terrace').kind).toBe('plot');
    expect(findMarker('Hillside, Draft').kind).toBe('draft');
  });

  it.each([1, 3.1])('opens a plot from the card of its pin at font scale %d', async (fontScale) => {
    await openMap({ fontScale });

    await pressMarker('Rice terrace');
    await pressButton(/^Rice terrace/);

    expect(screen.getByRole('button', { name: 'Add visit' })).toBeVisible();
  });

  it('hides the card after a tap on the map', async () => {
    await openMap();
    await pressMarker('Rice terrace');

    await simulateEvent(() => getMapProps().onPress({ lat: 19, lng: 98.5 }));

    expect(screen.queryByRole('button', { name: /^Rice terrace/ })).toBeNull();
  });

  it('pans to a pin that its card would cover', async () => {
    await openMap();
    await simulateEvent(() =>
      getMapProps().onRegionChange({ lat: 19.45, lng: 98, latDelta: 1, lngDelta: 0.5 }),
    );

    await pressMarker('Rice terrace');

    expect(getMapProps().region).toMatchObject({ lat: 19, lngDelta: 0.5 });
  });

  it('mounts only the markers in view', async () => {
    await openMap();

    await simulateEvent(() =>
      getMapProps().onRegionChange({ lat: 19, lng: 98, latDelta: 0.1, lngDelta: 0.1 }),
    );

    expect(getMapProps().markers).toMatchObject([{ accessibilityLabel: 'Rice terrace' }]);
  });
});

describe('clusters', () => {
  it('zooms in to the pins of a pressed cluster', async () => {
    await openMap({ plots: [TERRACE, HILLSIDE, { name: 'Orchard', lat: 19, lng: 98.01 }] });

    await pressMarker('Group of 2 plots');

    expect(getMapProps().markers).toMatchObject([{ kind: 'plot' }, { kind: 'plot' }]);
  });

  it('lists the plots that share one position', async () => {
    await openMap({ plots: [TERRACE, { ...TERRACE, name: 'Orchard' }] });

    await pressMarker('Group of 2 plots');

    expect(screen.getAllByRole('button', { name: /^(Rice terrace|Orchard)/ })).toHaveLength(2);
  });
});

describe('camera', () => {
  it('fits the result of a search', async () => {
    await openMap();

    await enterText(SEARCH_LABEL, 'rice');

    expect(getMapProps().region.lng).toBe(98);
  });

  it('fits the result of a filter', async () => {
    await openMap();

    await pressControl('checkbox', 'Drafts');

    expect(getMapProps().region.lng).toBe(99);
  });

  it('stays still when the user archives a plot and returns', async () => {
    await openMap();
    await pressMarker('Rice terrace');
    const expectedRegion = getMapProps().region;

    await pressButton(/^Rice terrace/);
    await pressButton('More actions');
    await pressButton('Archive');
    await pressButton('Back');

    expect(findMarker('Rice terrace')).toBeUndefined();
    expect(getMapProps().region).toBe(expectedRegion);
  });

  it("moves to the user's position", async () => {
    await openMap();

    await pressButton('Show my position');

    expect(getMapProps().region).toMatchObject({ lat: 18.88712, lng: 98.95645 });
  });
});

describe('notices', () => {
  it('shows the permission banner when the locate button is refused', async () => {
    await openMap({ location: 'denied' });

    await pressButton('Show my position');

    expect(screen.getByText('Location access is off.')).toBeVisible();
  });

  it('counts the plots without a location', async () => {
    await openMap({ plots: [TERRACE, { name: 'Corner plot' }] });

    expect(screen.getByText('1 plot has no location.')).toBeVisible();
  });

  it('lists the plots without a location', async () => {
    await openMap({ plots: [TERRACE, { name: 'Corner plot' }] });

    await pressButton('Show');

    expect(screen.getByRole('button', { name: /^Corner plot/ })).toBeOnTheScreen();
  });

  it('says when a search has no result', async () => {
    await openMap();

    await enterText(SEARCH_LABEL, 'beach');

    expect(screen.getByText(/^No plots found/)).toBeVisible();
  });
});

it('switches to the satellite view', async () => {
  await openMap();

  await pressControl('switch', 'Satellite view');

  expect(getMapProps().mapType).toBe('satellite');
});
