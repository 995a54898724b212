import type { Page } from '@playwright/test';

/** Presses "Continue with Google" on Sign-in, and returns the local provider's popup. */
export async function openAccountChooser(page: Page) {
  const [chooser] = await Promise.all([
    page.waitForEvent('popup'),
    page.getByRole('button', { name: 'Continue with Google' }).click(),
  ]);
  return chooser;
}

/** Signs in on one of the server's own pages, as the test login `name`. */
export async function signInOnWebPage(page: Page, name: string) {
  await page.getByRole('link', { name: 'Continue with Google' }).click();
  await page.getByLabel('Or any other name').fill(name);
  await page.getByRole('button', { name: 'Continue' }).click();
}
