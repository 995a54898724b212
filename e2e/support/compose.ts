import { expect, type Page } from '@playwright/test';

import { choosePhotos, createPhotoFile } from './photos';

export const getMessageField = (page: Page) => page.getByRole('textbox', { name: 'Message' });

export const getPublishButton = (page: Page) =>
  page.getByRole('button', { name: 'Publish', exact: true });

export async function addPhotos(page: Page, colors: Parameters<typeof createPhotoFile>[0][]) {
  await page.getByRole('button', { name: 'Add photo' }).click();
  await choosePhotos(
    page,
    colors.map((color) => createPhotoFile(color)),
    () => page.getByRole('button', { name: 'Choose from library' }).click(),
  );
  await expect(page.getByText(`${colors.length} of 4`)).toBeVisible();
}

export async function chooseCover(page: Page, photoNumber: number) {
  await page.getByRole('button', { name: `Photo ${photoNumber}` }).click();
  await page.getByRole('button', { name: 'Use as cover' }).click();
}
