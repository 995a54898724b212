import type { Locator } from '@playwright/test';

const THUMB_SIZE = 24;

/** Clicks the track at `fraction` of its range, from 0 to 1. */
export async function clickSlider(slider: Locator, fraction: number) {
  await slider.hover();
  const { width, height } = (await slider.boundingBox())!;
  await slider.click({
    position: { x: THUMB_SIZE / 2 + fraction * (width - THUMB_SIZE), y: height / 2 },
  });
}
