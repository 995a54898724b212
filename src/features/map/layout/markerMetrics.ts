import type { MapMarker } from '@/services/map';

/** Sizes are in points. The phone rasterises markers, so each size is known before rendering. */
export const BUBBLE_HEIGHT = 42;
export const GLYPH_SIZE = 32;
export const GLYPH_INSET = (BUBBLE_HEIGHT - GLYPH_SIZE) / 2;
export const LABEL_GAP = 6;
export const LABEL_END_PADDING = 12;
export const TAIL_HEIGHT = 7;

const FULL_LINE_WIDTH = 124;
const COMPACT_LINE_WIDTH = 76;
/** Fits the second line of a group's label, "+8 more". */
const MIN_LINE_WIDTH = 52;
const SINGLE_LINE_WIDTH = 100;
/** Covers the difference between the estimate and the device's font. */
const WIDTH_TOLERANCE_RATIO = 1.06;

/** At least 12 characters, and not ending in a short word such as the abbreviation "St." */
const FIRST_SENTENCE_PATTERN = /^.{8,}?\S{4}[.!?](?= )/;

const HEAT_SPOT_TIERS = [
  { minimumCount: 100, diameter: 66 },
  { minimumCount: 50, diameter: 58 },
  { minimumCount: 10, diameter: 50 },
];
const SMALLEST_HEAT_SPOT_DIAMETER = 42;

export function getHeatSpotDiameter(count: number): number {
  return (
    HEAT_SPOT_TIERS.find((tier) => count >= tier.minimumCount)?.diameter ??
    SMALLEST_HEAT_SPOT_DIAMETER
  );
}

export interface MarkerLabel {
  /** One or two lines. The renderer truncates the last one. */
  lines: string[];
  bubbleWidth: number;
}

/** The approximate advance of `character` in the 12-point semibold system font. */
function estimateCharacterWidth(character: string): number {
  if (" .,:;'!iIjlftr".includes(character)) return 3.9;
  if ('mwMW'.includes(character)) return 10.8;
  if (character >= '\u2e80') return 14;
  return character >= 'a' && character <= 'z' ? 7.1 : 8.2;
}

function estimateTextWidth(text: string): number {
  let width = 0;
  for (const character of text) width += estimateCharacterWidth(character);
  return width;
}

/** Breaks at the space that best balances the two lines, or inside a word that fills a line. */
function breakIntoLines(text: string, maxLineWidth: number): string[] {
  const totalWidth = estimateTextWidth(text);
  if (totalWidth <= Math.min(SINGLE_LINE_WIDTH, maxLineWidth)) return [text];

  let [index, width] = [0, 0];
  let bestBreak = { index: 0, imbalance: Infinity };
  for (const character of text) {
    const imbalance = Math.abs(totalWidth - 2 * width);
    if (character === ' ' && imbalance < bestBreak.imbalance) bestBreak = { index, imbalance };
    width += estimateCharacterWidth(character);
    if (width > maxLineWidth) break;
    index += character.length;
  }
  const breakIndex = bestBreak.index || index;
  return [text.slice(0, breakIndex), text.slice(breakIndex).trim()].filter((line) => line !== '');
}

/** A whole first sentence reads better than the start of the second. */
function getHeadline(label: string): string {
  const text = label.replace(/\s+/g, ' ').trim();
  return (FIRST_SENTENCE_PATTERN.exec(text)?.[0] ?? text).replace(/([^.])\.$/, '$1');
}

function measureLabel(headline: string, maxLineWidth: number): MarkerLabel {
  const lines = breakIntoLines(headline, maxLineWidth);
  const lineWidth = Math.min(
    maxLineWidth,
    Math.max(MIN_LINE_WIDTH, ...lines.map(estimateTextWidth)),
  );
  const textWidth = Math.ceil(lineWidth * WIDTH_TOLERANCE_RATIO);
  return {
    lines,
    bubbleWidth: GLYPH_INSET + GLYPH_SIZE + LABEL_GAP + textWidth + LABEL_END_PADDING,
  };
}

const labelsByMarker = new WeakMap<MapMarker, MarkerLabel[]>();

/** Returns the full label of `marker`, then a compact one for a crowded view. */
export function measureLabels(marker: MapMarker): MarkerLabel[] {
  const cachedLabels = labelsByMarker.get(marker);
  if (cachedLabels) return cachedLabels;
  const headline = getHeadline(marker.label);
  const labels = [FULL_LINE_WIDTH, COMPACT_LINE_WIDTH].map((maxLineWidth) =>
    measureLabel(headline, maxLineWidth),
  );
  labelsByMarker.set(marker, labels);
  return labels;
}
