import { fireEvent, render, screen } from '@testing-library/react-native';

import { createFakeAdapters } from '@test/fakes/createFakeAdapters';

import { AdaptersProvider } from './AdaptersProvider';
import { MapPreview } from './MapPreview';

const POINT = { lat: 48.2, lng: 11.3 };

function renderPreview(props = {}) {
  render(
    <AdaptersProvider adapters={createFakeAdapters()}>
      <MapPreview point={POINT} accessibilityLabel="Map" {...props} />
    </AdaptersProvider>,
  );
  fireEvent(screen.getByRole('img', { name: 'Map' }), 'layout', {
    nativeEvent: { layout: { width: 360, height: 120 } },
  });
  return screen.getByTestId('map-surface').props;
}

it('centres a static map on a single point', () => {
  expect(renderPreview()).toMatchObject({
    isInteractive: false,
    camera: { center: { lat: expect.closeTo(48.2), lng: expect.closeTo(11.3) }, zoom: 16 },
  });
});

it('draws an area without a dot that would suggest an exact point', () => {
  const { circles } = renderPreview({ radiusMeters: 300 });

  expect(circles).toMatchObject([{ center: POINT, radiusMeters: 300 }]);
  expect(screen.queryByTestId('map-marker')).not.toBeOnTheScreen();
});

it('zooms out one level for an area twice as wide', () => {
  const { camera } = renderPreview({ radiusMeters: 300 });

  expect(renderPreview({ radiusMeters: 600 }).camera.zoom).toBeCloseTo(camera.zoom - 1);
});

it('numbers the pins of a trail that starts at the point', () => {
  const trail = [
    { lat: 48.201, lng: 11.302 },
    { lat: 48.203, lng: 11.304 },
  ];

  const { polylines } = renderPreview({ trail });

  expect(polylines).toMatchObject([{ points: [POINT, ...trail], isDashed: true }]);
  expect(screen.getAllByText(/\d/).map(({ props }) => props.children)).toEqual([1, 2]);
});
