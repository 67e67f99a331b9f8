import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, useColorScheme } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { DARK_GOOGLE_MAP_STYLE } from '@/constants/mapColors';
import { GoogleMap } from '@/device/map/GoogleMap';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native/Libraries/Utilities/useColorScheme', () => ({
  __esModule: true,
  default: jest.fn(),
}));

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function NativeMap({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View testID="native-map" {...props} />;
  }
  return {
    __esModule: true,
    default: NativeMap,
    Marker: (props) => <View testID="marker" {...props} />,
    Polyline: (props) => <View testID="polyline" {...props} />,
    PROVIDER_GOOGLE: 'google',
  };
});

const REGION = { lat: 0, lng: 99, latDelta: 0.01, lngDelta: 0.036 };
const NEXT_REGION = { lat: 13, lng: 100, latDelta: 1, lngDelta: 2 };
const STOP = { id: 'stop-1', kind: 'stop', text: '1', lat: 0, lng: 99, accessibilityLabel: 'Stop' };
const COORDINATE = { latitude: 18.5, longitude: 98.5 };
const ROUTE_POINTS = [
  { lat: 0, lng: 99 },
  { lat: 0, lng: 99.01 },
];

function createMap(props = {}) {
  return <GoogleMap region={REGION} markers={[STOP]} isInteractive {...props} />;
}

function getNativeMap() {
  return screen.getByTestId('native-map');
}

function fireLayout(width = 400, height = 600) {
  fireEvent(screen.getByTestId('google-map'), 'layout', {
    nativeEvent: { layout: { width, height } },
  });
}

function renderReadyMap(props = {}) {
  render(createMap(props));
  fireLayout();
  act(() => getNativeMap().props.onMapReady());
}

function rasteriseMarker() {
  fireEvent(screen.UNSAFE_getByType(SvgXml), 'layout');
  act(() => jest.advanceTimersByTime(250));
}

beforeEach(() => {
  jest.useFakeTimers();
  mockAnimateToRegion.mockClear();
  jest.mocked(useColorScheme).mockReturnValue('light');
});

describe('map', () => {
  it('uses the Google provider', () => {
    renderReadyMap();

    expect(getNativeMap()).toHaveProp('provider', 'google');
  });

  it('disables the native reactions to a marker press', () => {
    renderReadyMap();

    expect(getNativeMap().props).toMatchObject({
      toolbarEnabled: false,
      moveOnMarkerPress: false,
    });
  });

  it('fills its parent', () => {
    renderReadyMap();

    expect(getNativeMap()).toHaveStyle({ position: 'absolute', top: 0, bottom: 0 });
  });

  it('takes no touches when it is not interactive', () => {
    render(createMap({ isInteractive: false }));

    expect(screen.getByTestId('google-map')).toHaveStyle({ pointerEvents: 'none' });
  });

  it('labels the satellite imagery', () => {
    renderReadyMap({ mapType: 'satellite' });

    expect(getNativeMap()).toHaveProp('mapType', 'hybrid');
  });

  it('follows a switch to the dark theme', () => {
    renderReadyMap();

    jest.mocked(useColorScheme).mockReturnValue('dark');
    screen.rerender(createMap());

    expect(getNativeMap()).toHaveProp('customMapStyle', DARK_GOOGLE_MAP_STYLE);
  });

  it('keeps the Google logo above a card', () => {
    renderReadyMap({ bottomInset: 120 });

    expect(getNativeMap().props.mapPadding.bottom).toBe(120);
  });

  it.each(['press', 'poiClick'])('reports the coordinates of a %s event', (eventName) => {
    const onPress = jest.fn();
    renderReadyMap({ onPress });

    fireEvent(getNativeMap(), eventName, { nativeEvent: { coordinate: COORDINATE } });

    expect(onPress).toHaveBeenCalledWith({ lat: 18.5, lng: 98.5 });
  });

  it('does not report a marker press as a map press', () => {
    const onPress = jest.fn();
    renderReadyMap({ onPress });

    fireEvent.press(getNativeMap(), {
      nativeEvent: { action: 'marker-press', coordinate: COORDINATE },
    });

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('camera', () => {
  it('starts at the region without an animation', () => {
    renderReadyMap();

    expect(getNativeMap()).toHaveProp('initialRegion', {
      latitude: 0,
      longitude: 99,
      latitudeDelta: 0.01,
      longitudeDelta: 0.036,
    });
    expect(mockAnimateToRegion).not.toHaveBeenCalled();
  });

  it('defers a new region until the map is ready', () => {
    render(createMap());
    fireLayout();
    screen.rerender(createMap({ region: NEXT_REGION }));
    expect(mockAnimateToRegion).not.toHaveBeenCalled();

    fireEvent(getNativeMap(), 'mapReady');

    expect(mockAnimateToRegion.mock.calls).toEqual([
      [{ latitude: 13, longitude: 100, latitudeDelta: 1, longitudeDelta: 2 }, 300],
    ]);
  });

  it('does not move in a view without height', () => {
    renderReadyMap();
    fireLayout(400, 0);

    screen.rerender(createMap({ region: NEXT_REGION }));

    expect(mockAnimateToRegion).not.toHaveBeenCalled();
  });

  it('reports a positive span across the antimeridian', () => {
    const onRegionChange = jest.fn();
    renderReadyMap({ onRegionChange });

    fireEvent(getNativeMap(), 'regionChangeComplete', {
      latitude: -17,
      longitude: 180,
      latitudeDelta: 3,
      longitudeDelta: -358,
    });

    expect(onRegionChange).toHaveBeenCalledWith({ lat: -17, lng: 180, latDelta: 3, lngDelta: 2 });
  });
});

describe('markers', () => {
  it('stops tracking view changes after layout', () => {
    renderReadyMap();

    rasteriseMarker();

    expect(screen.getByTestId('marker')).toHaveProp('tracksViewChanges', false);
  });

  it('redraws a stop whose number changes', () => {
    renderReadyMap();
    rasteriseMarker();

    screen.rerender(createMap({ markers: [{ ...STOP, text: '2' }] }));

    expect(screen.getByTestId('marker')).toHaveProp('tracksViewChanges', true);
  });

  it('reports the ID of a pressed marker', () => {
    const onMarkerPress = jest.fn();
    renderReadyMap({ onMarkerPress });

    fireEvent.press(screen.getByTestId('marker'));

    expect(onMarkerPress).toHaveBeenCalledWith('stop-1');
  });

  it("reports a press on the user's position as a map press", () => {
    const onPress = jest.fn();
    renderReadyMap({ onPress, markers: [], userPosition: { lat: 18.5, lng: 98.5 } });

    fireEvent.press(screen.getByTestId('marker'), {
      nativeEvent: { action: 'marker-press', coordinate: COORDINATE },
    });

    expect(onPress).toHaveBeenCalledWith({ lat: 18.5, lng: 98.5 });
  });

  it('reports the end of a drag', () => {
    const onMarkerDragEnd = jest.fn();
    renderReadyMap({ onMarkerDragEnd, markers: [{ ...STOP, isDraggable: true }] });

    fireEvent(screen.getByTestId('marker'), 'dragEnd', { nativeEvent: { coordinate: COORDINATE } });

    expect(onMarkerDragEnd).toHaveBeenCalledWith({ lat: 18.5, lng: 98.5 });
  });
});

describe('polyline', () => {
  it('has no dash pattern when it is solid', () => {
    renderReadyMap({ polyline: { points: ROUTE_POINTS, isDashed: false } });

    expect(screen.getByTestId('polyline').props.lineDashPattern).toBeUndefined();
  });

  it('measures dashes in metres on iOS and in physical pixels on Android', () => {
    renderReadyMap({ polyline: { points: ROUTE_POINTS, isDashed: true } });

    expect(screen.getByTestId('polyline').props.lineDashPattern.map(Math.round)).toEqual(
      Platform.select({ ios: [90, 70], android: [18, 14] }),
    );
  });

  it('lengthens the dashes of an 8,000 km line on iOS', () => {
    const points = [{ lat: 0, lng: 27 }, ...ROUTE_POINTS];
    renderReadyMap({ polyline: { points, isDashed: true } });

    expect(screen.getByTestId('polyline').props.lineDashPattern.map(Math.round)).toEqual(
      Platform.select({ ios: [1441, 1121], android: [18, 14] }),
    );
  });
});
