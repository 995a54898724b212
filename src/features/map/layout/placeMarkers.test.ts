import { ZERO_PADDING } from '@/platform';
import { buildAlertMarker, buildHeatSpot, buildMarker } from '@test/builders/map';

import { buildMarkerIndex } from './markerIndex';
import { placeMarkers } from './placeMarkers';
import { isOverlapping } from './screenBoxes';

const CENTER = { lat: 48.2, lng: 11.3 };
const AT_CENTER = { displayLat: CENTER.lat, displayLng: CENTER.lng };
/** At zoom 15. */
const DEGREES_PER_POINT = 360 / (256 * 2 ** 15);

function computePlacements({ markers = [], heatSpots = [], zoom = 15, center = CENTER }) {
  const viewport = {
    camera: { center, zoom },
    size: { width: 390, height: 760 },
    padding: ZERO_PADDING,
  };
  return placeMarkers(buildMarkerIndex({ markers, heatSpots }), viewport);
}

function buildMarkerAtOffset(offsetPoints, overrides = {}) {
  return buildMarker({
    ...AT_CENTER,
    id: `post-${offsetPoints}`,
    displayLng: CENTER.lng + offsetPoints * DEGREES_PER_POINT,
    ...overrides,
  });
}

function buildScatteredMarkers(count, overrides = {}) {
  return Array.from({ length: count }, (_, index) =>
    buildMarker({
      id: `post-${index}`,
      displayLat: CENTER.lat + (((index * 0.754877) % 1) - 0.5) * 0.024,
      displayLng: CENTER.lng + (((index * 0.56984) % 1) - 0.5) * 0.022,
      ...overrides,
    }),
  );
}

const sumCounts = (placements) => placements.reduce((sum, { count = 1 }) => sum + count, 0);

it('labels a marker that has room', () => {
  expect(computePlacements({ markers: [buildMarkerAtOffset(0)] })).toMatchObject([
    { type: 'post', tail: 'center' },
  ]);
});

it('extends a label inwards at the edge of the view', () => {
  expect(computePlacements({ markers: [buildMarkerAtOffset(160)] })).toMatchObject([
    { tail: 'right' },
  ]);
});

it('shrinks a marker to its icon between two neighbours', () => {
  const placements = computePlacements({
    markers: [-60, 0, 60].map((offset) => buildMarkerAtOffset(offset)),
  });

  expect(placements.find(({ marker }) => marker.id === 'post-0').tail).toBeNull();
});

it('narrows a label between a neighbour and the edge of the view', () => {
  const label = 'Anyone know a good bike repair nearby?';
  const getWidth = (offsets) =>
    computePlacements({
      markers: offsets.map((offset) => buildMarkerAtOffset(offset, { label })),
    }).find(({ marker }) => marker.id === 'post--100').label.bubbleWidth;

  expect(getWidth([-100, 0])).toBeLessThan(getWidth([-100]));
});

it('labels a small group with its post of the highest priority', () => {
  const placements = computePlacements({
    markers: [buildMarkerAtOffset(0), buildAlertMarker({ ...AT_CENTER, label: 'Gas leak' })],
  });

  expect(placements).toMatchObject([{ type: 'group', label: { lines: ['Gas leak'] } }]);
});

it('merges markers whose icons would overlap into a count', () => {
  const placements = computePlacements({
    markers: [buildMarkerAtOffset(0), buildMarkerAtOffset(35)],
  });

  expect(placements).toMatchObject([{ type: 'group', count: 2 }]);
});

it.each([3, 250])('makes one marker that lists all %i posts at one point', (count) => {
  const [placement, ...others] = computePlacements({
    markers: buildScatteredMarkers(count, AT_CENTER),
    zoom: 19,
  });

  expect(others).toEqual([]);
  expect(new Set(placement.listMarkers().map(({ id }) => id)).size).toBe(count);
});

it('adds nearby posts to the count of a heat spot', () => {
  const placements = computePlacements({
    markers: [buildMarkerAtOffset(10)],
    heatSpots: [buildHeatSpot({ ...CENTER, count: 7 })],
  });

  expect(placements).toMatchObject([{ type: 'heat', count: 8 }]);
});

it.each([
  ['an urgent alert', buildAlertMarker({ ...AT_CENTER, isInHeatSpot: true })],
  ["the viewer's post", buildMarker({ ...AT_CENTER, isOwner: true, isInHeatSpot: true })],
])('keeps %s visible beside the heat spot that counts it', (_name, marker) => {
  const [post, heatSpot] = computePlacements({
    markers: [marker],
    heatSpots: [buildHeatSpot({ ...CENTER, count: 7 })],
  });

  expect([post, heatSpot]).toMatchObject([{ marker }, { type: 'heat', count: 7 }]);
  expect(isOverlapping(post.box, heatSpot.box)).toBe(false);
});

it('flags a count that contains an urgent alert', () => {
  const placements = computePlacements({
    markers: [buildMarkerAtOffset(5), buildAlertMarker(AT_CENTER)],
  });

  expect(placements).toMatchObject([{ type: 'group', hasUrgentAlert: true }]);
});

it.each([10, 50, 100])('grows a heat spot at %i posts', (count) => {
  const getDiameter = (postCount) =>
    computePlacements({ heatSpots: [buildHeatSpot({ count: postCount })] })[0].diameter;

  expect(getDiameter(count)).toBeGreaterThan(getDiameter(count - 1));
});

it.each([13, 14.6, 15.9, 17])('overlaps no two markers at zoom %d', (zoom) => {
  const placements = computePlacements({ markers: buildScatteredMarkers(300), zoom });

  const overlapping = placements.filter((first) =>
    placements.some((second) => first !== second && isOverlapping(first.box, second.box)),
  );
  expect(placements.length).toBeGreaterThan(5);
  expect(overlapping).toEqual([]);
});

it.each([
  ['ordinary posts', {}],
  ['own posts', { isOwner: true }],
])('counts 5,000 %s in fewer than 100 markers', (_name, overrides) => {
  const placements = computePlacements({ markers: buildScatteredMarkers(5000, overrides) });

  expect(placements.length).toBeLessThan(100);
  expect(sumCounts(placements)).toBe(5000);
});

it('gives the same result for any order of the response', () => {
  const markers = buildScatteredMarkers(200);
  const listBoxes = (orderedMarkers) =>
    computePlacements({ markers: orderedMarkers }).map(({ id, box }) => [id, box]);

  expect(listBoxes([...markers].reverse())).toEqual(listBoxes(markers));
});

it('leaves out markers far outside the view', () => {
  expect(computePlacements({ markers: [buildMarkerAtOffset(900)] })).toEqual([]);
});

it('places a marker across the antimeridian', () => {
  const markers = [buildMarker({ displayLat: -16.8, displayLng: -179.995 })];

  const [{ box }] = computePlacements({ markers, center: { lat: -16.8, lng: 179.995 }, zoom: 13 });

  expect((box.left + box.right) / 2).toBeCloseTo(58.25, 1);
});
