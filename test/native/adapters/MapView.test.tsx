import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { MapView } from '../../../src/platform/native/MapView';
import type { MapViewProps } from '../../../src/platform/types';
import { animateToRegion } from '../support/fakeMaps';

const REGION = { lat: 23.23, lng: 90.65, latDelta: 0.1, lngDelta: 0.2 };
const NATIVE_REGION = {
  latitude: 23.23,
  longitude: 90.65,
  latitudeDelta: 0.1,
  longitudeDelta: 0.2,
};
const COORDINATE = { latitude: 23.25, longitude: 90.85 };
const MARKER = {
  key: 'cluster-3',
  lat: 23.25,
  lng: 90.85,
  size: 44,
  accessibilityLabel: '3 services',
  view: <Text>3</Text>,
  onPress: jest.fn(),
};

function createMap(props: Partial<MapViewProps> = {}) {
  return (
    <MapView region={REGION} markers={[MARKER]} isInteractive {...props} />
  );
}

function getNativeMap() {
  return screen.getByLabelText('native map');
}

it('starts at region without an animation', () => {
  render(createMap());

  fireEvent(getNativeMap(), 'mapReady');

  expect(getNativeMap()).toHaveProp('initialRegion', NATIVE_REGION);
  expect(animateToRegion).not.toHaveBeenCalled();
});

it('animates to a new region object that has the same values', () => {
  render(createMap());
  fireEvent(getNativeMap(), 'mapReady');

  screen.rerender(createMap({ region: { ...REGION } }));

  expect(animateToRegion).toHaveBeenCalledWith(
    NATIVE_REGION,
    expect.any(Number),
  );
});

it('defers an animation until the map is ready', () => {
  render(createMap());
  screen.rerender(createMap({ region: { ...REGION, lat: 23.5 } }));
  expect(animateToRegion).not.toHaveBeenCalled();

  fireEvent(getNativeMap(), 'mapReady');

  expect(animateToRegion).toHaveBeenCalledWith(
    { ...NATIVE_REGION, latitude: 23.5 },
    expect.any(Number),
  );
});

it('reports the region after a gesture', () => {
  const onRegionChange = jest.fn();
  render(createMap({ onRegionChange }));

  fireEvent(getNativeMap(), 'regionChangeComplete', NATIVE_REGION);

  expect(onRegionChange).toHaveBeenCalledWith(REGION);
});

it("renders a marker's view at its coordinates", () => {
  render(createMap());

  const marker = screen.getByLabelText('3 services');
  expect(marker).toHaveProp('coordinate', COORDINATE);
  expect(marker).toHaveTextContent('3');
});

it('reports a press on a marker', () => {
  render(createMap());

  fireEvent.press(screen.getByLabelText('3 services'));

  expect(MARKER.onPress).toHaveBeenCalledTimes(1);
});

describe('onPress', () => {
  const onPress = jest.fn();

  function pressMap(action: string) {
    fireEvent.press(getNativeMap(), {
      nativeEvent: { action, coordinate: COORDINATE },
    });
  }

  it('receives the coordinates of a tap', () => {
    render(createMap({ onPress }));

    pressMap('press');

    expect(onPress).toHaveBeenCalledWith({ lat: 23.25, lng: 90.85 });
  });

  it('is not called for a tap on a marker', () => {
    render(createMap({ onPress }));

    pressMap('marker-press');

    expect(onPress).not.toHaveBeenCalled();
  });
});

it('blocks every touch when isInteractive is false', () => {
  render(createMap({ isInteractive: false }));

  expect(screen.root).toHaveProp('pointerEvents', 'none');
});
