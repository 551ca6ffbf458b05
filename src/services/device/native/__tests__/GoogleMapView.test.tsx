import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GoogleMapView, UnavailableMapView } from '../GoogleMapView';

const mockMap = {
  fitToCoordinates: jest.fn(),
  animateToRegion: jest.fn(),
  getMapBoundaries: async () => ({
    southWest: { latitude: 37, longitude: 126 },
    northEast: { latitude: 38, longitude: 128 },
  }),
};

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => mockMap);
    return <View {...props} />;
  }
  return { __esModule: true, default: MapView, Marker: View };
});

const seoul = { id: 'seoul', lat: 37.5, lng: 127 };
const busan = { id: 'busan', lat: 35.1, lng: 129 };

async function renderReadyMap(props) {
  jest.clearAllMocks();
  render(<GoogleMapView accessibilityLabel="Map" {...props} />);
  await act(async () => fireEvent(screen.getByLabelText('Map'), 'mapReady'));
}

it('keeps the camera still for a visible pin', async () => {
  await renderReadyMap({ markers: [seoul] });
  expect(mockMap.animateToRegion).not.toHaveBeenCalled();
});

it('moves the camera to a pin out of view', async () => {
  await renderReadyMap({ markers: [busan] });
  expect(mockMap.animateToRegion).toHaveBeenCalledWith(
    expect.objectContaining({ latitude: 35.1 }),
  );
});

it('frames several markers', async () => {
  await renderReadyMap({ markers: [seoul, busan] });
  expect(mockMap.fitToCoordinates.mock.lastCall[0]).toHaveLength(2);
});

it('reports the coordinates of a tap', async () => {
  const onPress = jest.fn();
  await renderReadyMap({ markers: [seoul], onPress });
  fireEvent.press(screen.getByLabelText('Map'), {
    nativeEvent: { coordinate: { latitude: 37.6, longitude: 127.1 } },
  });
  expect(onPress).toHaveBeenCalledWith({ lat: 37.6, lng: 127.1 });
});

it('reports a map that never becomes ready', () => {
  const onUnavailable = jest.fn();
  render(
    <GoogleMapView
      accessibilityLabel="Map"
      markers={[]}
      onUnavailable={onUnavailable}
    />,
  );
  jest.advanceTimersByTime(10_000);
  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

it('reports a build without an API key', () => {
  const onUnavailable = jest.fn();
  render(
    <UnavailableMapView
      accessibilityLabel="Map"
      markers={[]}
      onUnavailable={onUnavailable}
    />,
  );
  expect(onUnavailable).toHaveBeenCalledTimes(1);
});
