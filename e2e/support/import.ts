import { expect, type Page } from '@playwright/test';

/** Presses "Import a file" and picks files, given as contents by name. */
export async function importFiles(page: Page, files: Record<string, Uint8Array | string>) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Import a file' }).click();
  const picked = Object.entries(files).map(([name, content]) => ({ name, mimeType: '', buffer: Buffer.from(content) }));
  await (await chooser).setFiles(picked);
}

/** Session Detail offers the export only of what the server has, and says that it waits until that is analysed. */
export async function expectAnalysed(page: Page) {
  await expect(page.getByRole('button', { name: 'Export as GPX' })).toBeVisible();
  await expect(page.getByText('Raw distance')).toBeHidden();
  await expect(page.getByRole('group', { name: 'Foiling distance' })).toBeVisible();
}
