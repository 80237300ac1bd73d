import type { Locator, Page } from '@playwright/test';

type Area = Awaited<ReturnType<Locator['boundingBox']>>;

/** How many pixels of a picture, or of an area in it, come close to one of the colours. The page decodes it. */
export function countPngPixels(page: Page, png: Buffer, colors: readonly string[], area: Area = null): Promise<number> {
  return page.evaluate(
    async ({ base64, colors, area }) => {
      const image = await createImageBitmap(new Blob([Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0))]));
      const { x, y, width, height } = area ?? new DOMRect(0, 0, image.width, image.height);
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
      if (!context) throw new Error('The page has no canvas.');
      context.drawImage(image, 0, 0);
      const { data } = context.getImageData(x, y, width, height);
      const wanted = colors.map((color) => [1, 3, 5].map((at) => Number.parseInt(color.slice(at, at + 2), 16)));
      let count = 0;
      for (let at = 0; at < data.length; at += 4) {
        if (wanted.some((rgb) => rgb.every((value, channel) => Math.abs(data[at + channel] - value) < 16))) count++;
      }
      return count;
    },
    { base64: png.toString('base64'), colors, area },
  );
}
