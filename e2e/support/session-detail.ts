import type { Locator, Page } from '@playwright/test';
import { countPngPixels } from './pixels.ts';

export const figure = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
export const trackMap = (page: Page) => page.getByRole('region', { name: 'Map of the track' });
export const chart = (page: Page) => page.getByRole('img', { name: /^Speed( and heart rate)?$/ });

/** How many pixels of an element, as it is painted now, come close to one of the colours. */
export async function countPixels(element: Locator, colors: readonly string[]): Promise<number> {
  return countPngPixels(element.page(), await element.screenshot(), colors);
}
