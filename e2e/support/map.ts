import { expect, type Page } from '@playwright/test';

import { clickSlider } from './slider';

const DRAG_DISTANCE = 300;
const RADIUS_STEPS_KM = [0.5, 1, 1.5, 2, 3, 4, 5, 6, 7, 8, 9, 10];

export async function waitForMap(page: Page) {
  await expect(page.locator('[data-testid=map-surface][aria-busy=false]').last()).toBeAttached();
}

/** Taps the radius slider at `radiusKm`. */
export async function selectRadius(page: Page, radiusKm: number) {
  const slider = page.getByRole('slider', { name: 'Radius' }).last();
  await clickSlider(slider, RADIUS_STEPS_KM.indexOf(radiusKm) / (RADIUS_STEPS_KM.length - 1));
  await expect(slider).toHaveAttribute('aria-valuetext', `${radiusKm} km`);
}

/** Pans east by at least `distanceKm`, at the opening zoom of a 2 km radius. */
export async function panMapEast(page: Page, distanceKm: number) {
  await waitForMap(page);
  const kilometersPerDrag = (2 * DRAG_DISTANCE) / page.viewportSize()!.width;
  for (let dragIndex = 0; dragIndex < distanceKm / kilometersPerDrag; dragIndex++) {
    await page.mouse.move(40 + DRAG_DISTANCE, 400);
    await page.mouse.down();
    await page.mouse.move(40, 400, { steps: 2 });
    await page.mouse.up();
  }
}

/** Leaves requests to `url` unanswered, and disables their timeout, to hold a loading state. */
export async function suspendRequests(page: Page, url: string) {
  await page.addInitScript(() =>
    Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} }),
  );
  await page.route(url, () => {});
}
