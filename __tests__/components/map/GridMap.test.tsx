import { fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createTestDevice } from '@/__tests__/support/createTestDevice';
import { advanceTime, pressButton, simulateEvent } from '@/__tests__/support/userActions';
import { GridMap } from '@/components/map/GridMap';
import { DependenciesContext } from '@/context/DependenciesContext';
import { LocaleProvider } from '@/context/LocaleContext';
import { SettingsProvider } from '@/context/SettingsContext';
import { ThemeProvider } from '@/context/ThemeContext';

/** One pixel is 0.0001°. */
const REGION = { lat: 0, lng: 99, latDelta: 0.04, lngDelta: 0.04 };
const LAYOUT = { width: 400, height: 600 };
const PIN = { id: 'pin', kind: 'plot', lat: 0, lng: 99, accessibilityLabel: 'Rice terrace' };

async function renderGridMap(props = {}, locale = 'en-TH') {
  const device = await createTestDevice({ locale });
  const handlers = {
    onRegionChange: jest.fn(),
    onPress: jest.fn(),
    onMarkerPress: jest.fn(),
    onMarkerDragEnd: jest.fn(),
  };

  function Providers({ children }) {
    return (
      <GestureHandlerRootView>
        <DependenciesContext value={device}>
          <SettingsProvider>
            <LocaleProvider>
              <ThemeProvider>{children}</ThemeProvider>
            </LocaleProvider>
          </SettingsProvider>
        </DependenciesContext>
      </GestureHandlerRootView>
    );
  }

  render(<GridMap region={REGION} markers={[PIN]} isInteractive {...handlers} {...props} />, {
    wrapper: Providers,
  });
  await advanceTime();
  await simulateEvent(() =>
    screen.getByTestId('grid-map').props.onLayout({ nativeEvent: { layout: LAYOUT } }),
  );
  return handlers;
}

function performGesture(testId, ...events) {
  return simulateEvent(() => fireGestureHandler(getByGestureTestId(testId), events));
}

function getLastArgument(handler) {
  return handler.mock.lastCall[0];
}

beforeEach(() => {
  jest.useFakeTimers();
});

it.each([
  ['Zoom in', 0.02],
  ['Zoom out', 0.08],
])('reports the new span after "%s"', async (label, expectedSpan) => {
  const { onRegionChange } = await renderGridMap();

  await pressButton(label);

  expect(getLastArgument(onRegionChange).lngDelta).toBeCloseTo(expectedSpan, 6);
});

it('zooms by the scale of a pinch', async () => {
  const { onRegionChange } = await renderGridMap();

  await performGesture(
    'map-pinch',
    { state: State.BEGAN },
    { state: State.ACTIVE, scale: 1 },
    { scale: 4, focalX: 200, focalY: 300 },
  );

  expect(getLastArgument(onRegionChange).lngDelta).toBeCloseTo(0.01, 6);
});

it('zooms in towards a double tap', async () => {
  const { onRegionChange } = await renderGridMap();

  await performGesture('map-double-tap', { state: State.ACTIVE, x: 300, y: 300 });

  expect(getLastArgument(onRegionChange)).toMatchObject({
    lng: expect.closeTo(99.005, 6),
    lngDelta: expect.closeTo(0.02, 6),
  });
});

it('moves to a new region', async () => {
  const handlers = await renderGridMap();

  screen.rerender(
    <GridMap region={{ ...REGION, lng: 100 }} markers={[]} isInteractive {...handlers} />,
  );
  await advanceTime();

  expect(getLastArgument(handlers.onRegionChange).lng).toBeCloseTo(100, 6);
});

it('reports the coordinates of a tap', async () => {
  const { onPress } = await renderGridMap();

  await performGesture('map-tap', { state: State.ACTIVE, x: 300, y: 200 });

  expect(onPress).toHaveBeenCalledWith({
    lat: expect.closeTo(0.01, 6),
    lng: expect.closeTo(99.01, 6),
  });
});

it('reports the coordinates of a dragged pin', async () => {
  const { onMarkerDragEnd } = await renderGridMap({ markers: [{ ...PIN, isDraggable: true }] });

  await performGesture('marker-drag', { translationX: -50, translationY: 100 });

  expect(onMarkerDragEnd).toHaveBeenCalledWith({
    lat: expect.closeTo(-0.01, 6),
    lng: expect.closeTo(98.995, 6),
  });
});

it('lets a screen reader press a marker', async () => {
  const { onMarkerPress } = await renderGridMap();

  fireEvent(screen.getByRole('button', { name: 'Rice terrace' }), 'accessibilityAction');

  expect(onMarkerPress).toHaveBeenCalledWith('pin');
});

it.each([
  ['en-TH', 'Map scale: 500 m'],
  ['en-US', 'Map scale: 0.5 mi'],
])('shows the scale in the units of %s', async (locale, expectedLabel) => {
  await renderGridMap({}, locale);

  expect(screen.getByLabelText(expectedLabel)).toBeVisible();
});

it('says that it has no satellite view', async () => {
  await renderGridMap({ mapType: 'satellite' });

  expect(screen.getByText('This version has no satellite view.')).toBeVisible();
});

it('takes no touches when it is not interactive', async () => {
  await renderGridMap({ isInteractive: false });

  expect(screen.getByTestId('grid-map')).toHaveStyle({ pointerEvents: 'none' });
  expect(screen.queryByRole('button')).toBeNull();
});

it('draws a dashed polyline', async () => {
  await renderGridMap({ polyline: { points: [PIN, { lat: 0, lng: 99.01 }], isDashed: true } });

  expect(screen.getByTestId('map-route', { includeHiddenElements: true })).toHaveProp(
    'strokeDasharray',
    [9, 7],
  );
});
