import { getDistanceMeters } from '@/core/geo';
import { ZERO_PADDING } from '@/platform';

import { getRequestBounds, getViewBounds, isStreetZoom } from './viewport';

const buildViewport = (zoom, lng = 11.3) => ({
  camera: { center: { lat: 48.2, lng }, zoom },
  size: { width: 390, height: 760 },
  padding: ZERO_PADDING,
});

it('starts street zoom when the view is narrower than about 1.5 km', () => {
  expect([14.5, 15].map((zoom) => isStreetZoom(buildViewport(zoom)))).toEqual([false, true]);
});

it('requests at most 1.5 km of width at street zoom', () => {
  const [west, , east] = getRequestBounds(buildViewport(15));

  expect(getDistanceMeters({ lat: 48.2, lng: west }, { lat: 48.2, lng: east })).toBeLessThan(1501);
});

it.each([12, 14.9, 15, 18])('requests everything that the view shows at zoom %d', (zoom) => {
  const [west, south, east, north] = getRequestBounds(buildViewport(zoom));
  const view = getViewBounds(buildViewport(zoom), 0);

  expect([west <= view[0], south <= view[1], east >= view[2], north >= view[3]]).not.toContain(
    false,
  );
});

it('keeps the request during a small pan', () => {
  expect(getRequestBounds(buildViewport(15, 11.30002))).toEqual(
    getRequestBounds(buildViewport(15)),
  );
});
