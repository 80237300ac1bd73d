import type { Locator, Page } from '@playwright/test';

export const figure = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
export const trackMap = (page: Page) => page.getByRole('region', { name: 'Map of the track' });
export const chart = (page: Page) => page.getByRole('img', { name: /^Speed( and heart rate)?$/ });

/** How many pixels of an element, as it is painted now, come close to one of the colours. */
export async function countPixels(element: Locator, colors: readonly string[]): Promise<number> {
  const png = [...(await element.screenshot())];
  return element.page().evaluate(
    async ({ png, colors }) => {
      const image = await createImageBitmap(new Blob([Uint8Array.from(png)]));
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
      context.drawImage(image, 0, 0);
      const { data } = context.getImageData(0, 0, image.width, image.height);
      const wanted = colors.map((color) => [1, 3, 5].map((at) => Number.parseInt(color.slice(at, at + 2), 16)));
      let count = 0;
      for (let at = 0; at < data.length; at += 4) {
        if (wanted.some((rgb) => rgb.every((value, channel) => Math.abs(data[at + channel] - value) < 16))) count++;
      }
      return count;
    },
    { png, colors },
  );
}
