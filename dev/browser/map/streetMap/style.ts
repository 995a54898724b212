import type {
  ExpressionSpecification,
  LayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';

import { mapColors } from '@/core/theme';

import { SHAPE_LAYERS, SHAPE_SOURCE_ID } from '../shapeLayers';
import type { AreaKind, LabelKind, LineKind } from './features';

export const STREET_SOURCE_ID = 'streets';

const METERS_PER_PIXEL_AT_ZOOM_18 = 0.2;
// A style without `glyphs` draws its labels with the browser's fonts.
const LABEL_FONTS = ['Inter', 'Helvetica'];

const matchKinds = (...kinds: string[]): ExpressionSpecification => [
  'in',
  ['get', 'kind'],
  ['literal', kinds],
];

/** True to scale at street level, and widened to `pixelsAtZoom12` in the overview. */
function scaleWidth(
  meters: number,
  pixelsAtZoom12: number,
  extraPixels = 0,
): ExpressionSpecification {
  return [
    'interpolate',
    ['exponential', 1.85],
    ['zoom'],
    9,
    pixelsAtZoom12 / 2.5,
    12,
    pixelsAtZoom12 + extraPixels,
    18,
    meters / METERS_PER_PIXEL_AT_ZOOM_18 + extraPixels,
  ];
}

function buildLineLayer(
  id: string,
  kinds: LineKind[],
  paint: LineLayerSpecification['paint'],
  minzoom = 0,
): LineLayerSpecification {
  const layout = {
    'line-join': 'round',
    'line-cap': paint?.['line-dasharray'] ? 'butt' : 'round',
  } as const;
  return {
    id,
    type: 'line',
    source: STREET_SOURCE_ID,
    filter: matchKinds(...kinds),
    minzoom,
    layout,
    paint,
  };
}

function buildAreaLayer(kind: AreaKind, color: string): LayerSpecification {
  return {
    id: kind,
    type: 'fill',
    source: STREET_SOURCE_ID,
    filter: matchKinds(kind),
    paint: { 'fill-color': color },
  };
}

export function buildStreetMapStyle(scheme: keyof typeof mapColors): StyleSpecification {
  const colors = mapColors[scheme];

  const buildLabelLayer = (
    kind: LineKind | `${LabelKind}-label`,
    minzoom: number,
    color: string,
    layout: SymbolLayerSpecification['layout'] = {},
  ): LayerSpecification => ({
    id: `${kind}-text`,
    type: 'symbol',
    source: STREET_SOURCE_ID,
    filter: matchKinds(kind),
    minzoom,
    layout: {
      'text-field': ['get', 'name'],
      'text-font': LABEL_FONTS,
      'text-size': 10.5,
      'text-max-width': 7,
      'text-padding': 8,
      ...layout,
    },
    paint: { 'text-color': color, 'text-halo-color': colors.land, 'text-halo-width': 1 },
  });
  const alongLine = { 'symbol-placement': 'line', 'symbol-spacing': 380 } as const;

  const buildRoadLayers = (
    kind: LineKind,
    meters: number,
    pixelsAtZoom12: number,
    color: string,
  ) => ({
    outline: buildLineLayer(`${kind}-outline`, [kind], {
      'line-color': colors.roadOutline,
      'line-width': scaleWidth(meters, pixelsAtZoom12, 1.5),
    }),
    fill: buildLineLayer(kind, [kind], {
      'line-color': color,
      'line-width': scaleWidth(meters, pixelsAtZoom12),
    }),
  });
  const secondary = buildRoadLayers('secondary', 13, 2.2, colors.majorRoad);
  const primary = buildRoadLayers('primary', 18, 3.4, colors.majorRoad);

  const emptySource = {
    type: 'geojson',
    data: { type: 'FeatureCollection', features: [] },
  } satisfies StyleSpecification['sources'][string];
  return {
    version: 8,
    sources: { [STREET_SOURCE_ID]: emptySource, [SHAPE_SOURCE_ID]: emptySource },
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': colors.land } },
      // A dashed band on both sides of each street stands for its rows of houses.
      buildLineLayer(
        'buildings',
        ['secondary', 'collector', 'minor'],
        {
          'line-color': colors.building,
          'line-width': scaleWidth(13, 0.9),
          'line-gap-width': scaleWidth(17, 1.4),
          'line-dasharray': [2.2, 0.25, 1.2, 0.25, 3.1, 0.7],
        },
        14,
      ),
      buildAreaLayer('park', colors.park),
      buildLineLayer('river-bank', ['river'], {
        'line-color': colors.park,
        'line-width': scaleWidth(115, 10),
      }),
      buildLineLayer(
        'footpath',
        ['footpath'],
        { 'line-color': colors.minorRoad, 'line-width': scaleWidth(2.5, 0.4), 'line-opacity': 0.7 },
        12,
      ),
      buildLineLayer(
        'track',
        ['track'],
        { 'line-color': colors.minorRoad, 'line-width': scaleWidth(5, 0.9) },
        10.8,
      ),
      buildAreaLayer('square', colors.minorRoad),
      buildLineLayer(
        'minor',
        ['minor'],
        { 'line-color': colors.minorRoad, 'line-width': scaleWidth(7, 0.9) },
        10.8,
      ),
      buildLineLayer('collector', ['collector'], {
        'line-color': colors.minorRoad,
        'line-width': scaleWidth(10, 1.5),
      }),
      buildAreaLayer('lake', colors.water),
      buildLineLayer('river', ['river'], {
        'line-color': colors.water,
        'line-width': scaleWidth(55, 5),
      }),
      buildLineLayer('railway', ['railway'], {
        'line-color': colors.railway,
        'line-width': scaleWidth(4, 1.4),
      }),
      secondary.outline,
      primary.outline,
      secondary.fill,
      primary.fill,
      ...SHAPE_LAYERS,
      buildLabelLayer('secondary', 13.6, colors.label, alongLine),
      buildLabelLayer('primary', 12.8, colors.label, alongLine),
      buildLabelLayer('river', 12, colors.waterLabel, alongLine),
      buildLabelLayer('square-label', 14.5, colors.label),
      buildLabelLayer('lake-label', 13.6, colors.waterLabel),
      buildLabelLayer('park-label', 12.8, colors.parkLabel),
      buildLabelLayer('district-label', 9.5, colors.label, {
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.12,
        'text-padding': 22,
      }),
    ],
  };
}
