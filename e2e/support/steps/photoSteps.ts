import { expect, type Locator, type Page } from '@playwright/test';
import { button } from './screenParts';

export type LibraryFile = { name: string; mimeType: string; buffer: Buffer };

// Each step takes the page or, where a screen has two captures, `page.getByRole('group', { name: label })`.
type Scope = Page | Locator;

/** Presses the shutter and waits until the photo is kept. */
export async function takePhoto(scope: Scope): Promise<void> {
  await button(scope, 'Take photo').click();
  await expect(button(scope, 'Retake')).toBeVisible();
}

/** Hands the picker a file, a path or a picture's bytes, and does not wait for the outcome. */
export async function offerFile(scope: Scope, file: Buffer | LibraryFile | string): Promise<void> {
  const library = button(scope, 'Choose from library');
  const [chooser] = await Promise.all([library.page().waitForEvent('filechooser'), library.click()]);
  await chooser.setFiles(Buffer.isBuffer(file) ? { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: file } : file);
}

/** Picks a photo and waits until it is kept. */
export async function chooseFromLibrary(
  scope: Scope,
  file: Buffer | Promise<Buffer> | LibraryFile | string,
): Promise<void> {
  await offerFile(scope, await file);
  await expect(button(scope, 'Retake')).toBeVisible();
}

/** Hands the document picker a PDF, and does not wait for the outcome. */
export async function offerPdf(page: Page, buffer: Buffer): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Choose a PDF').click()]);
  await chooser.setFiles({ name: 'receipt.pdf', mimeType: 'application/pdf', buffer });
}
