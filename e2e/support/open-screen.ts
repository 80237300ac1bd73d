import type { Page } from '@playwright/test';

/** Goes to an address of the app, and waits until its screen has what it asked the server for. */
export async function openScreen(page: Page, url: string): Promise<void> {
  await page.goto(url, { waitUntil: 'networkidle' });
  await page.getByRole('banner').last().waitFor();
  await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
}
