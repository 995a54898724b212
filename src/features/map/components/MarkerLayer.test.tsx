import { render } from '@testing-library/react-native';

import { AdaptersProvider, ZERO_PADDING } from '@/platform';
import { buildHeatSpot, buildMarker } from '@test/builders/map';
import { createFakeAdapters, DEVICE_POSITION } from '@test/fakes/createFakeAdapters';

import { MarkerLayer } from './MarkerLayer';

const markers = [buildMarker()];
const heatSpots = [buildHeatSpot()];

function renderLayer() {
  const Marker = jest.fn(() => null);
  const adapters = { ...createFakeAdapters(), MapSurface: { Marker } };
  const buildLayer = ({ lat = DEVICE_POSITION.lat, ...props } = {}) => (
    <AdaptersProvider adapters={adapters}>
      <MarkerLayer
        markers={markers}
        heatSpots={heatSpots}
        viewport={{
          camera: { center: { ...DEVICE_POSITION, lat }, zoom: 15 },
          size: { width: 390, height: 760 },
          padding: ZERO_PADDING,
        }}
        ownPosition={null}
        onPress={jest.fn()}
        {...props}
      />
    </AdaptersProvider>
  );
  const view = render(buildLayer());
  return { Marker, updateLayer: (props) => view.rerender(buildLayer(props)) };
}

it('re-renders no marker after a pan that changes none', () => {
  const { Marker, updateLayer } = renderLayer();

  updateLayer({ lat: DEVICE_POSITION.lat + 0.001 });

  expect(Marker).toHaveBeenCalledTimes(2);
});

it('renders only the marker that a refetch adds', () => {
  const { Marker, updateLayer } = renderLayer();
  Marker.mockClear();

  updateLayer({
    markers: [...markers, buildMarker({ id: 'post-2', label: 'Hello', displayLat: 48.207 })],
  });

  expect(Marker.mock.calls.map(([props]) => props.accessibilityLabel)).toEqual(['Question: Hello']);
});

it('mounts fewer than 100 markers for 5,000 posts that fill the view', () => {
  const { Marker, updateLayer } = renderLayer();
  Marker.mockClear();

  updateLayer({
    heatSpots: [],
    markers: Array.from({ length: 5000 }, (_, index) =>
      buildMarker({
        id: `post-${index}`,
        isOwner: true,
        displayLat: DEVICE_POSITION.lat + (Math.floor(index / 50) - 50) * 0.0003,
        displayLng: DEVICE_POSITION.lng + ((index % 50) - 25) * 0.0006,
      }),
    ),
  });

  expect(Marker.mock.calls.length).toBeGreaterThan(50);
  expect(Marker.mock.calls.length).toBeLessThan(100);
});
