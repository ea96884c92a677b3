import type { Locator } from '@playwright/test';

import type { PhoneApp } from '../../support/PhoneApp';

type Rgb = { red: number; green: number; blue: number };

export function getOutcomeBanner(app: PhoneApp): Locator {
  return app.page.getByRole('status');
}

/** Names the mean colour of the rendered pixels, so that a gradient or an overlay counts too. */
export async function getColorName(locator: Locator): Promise<string> {
  const { red, green, blue } = await getMeanColor(locator);
  const maximum = Math.max(red, green, blue);

  if (maximum - Math.min(red, green, blue) < 32 && maximum > 64 && maximum < 192) {
    return 'grey';
  }
  if (green > 2 * red && green > blue) {
    return 'green';
  }
  if (red > 2 * green && red > 2 * blue) {
    return 'red';
  }
  if (red > green && green > 2 * blue) {
    return 'amber';
  }
  return `rgb(${red}, ${green}, ${blue})`;
}

async function getMeanColor(locator: Locator): Promise<Rgb> {
  const png = await locator.screenshot();

  return locator.page().evaluate(async (bytes) => {
    const image = await createImageBitmap(new Blob([bytes]));
    const context = new OffscreenCanvas(image.width, image.height).getContext('2d')!;
    context.drawImage(image, 0, 0);
    const { data } = context.getImageData(0, 0, image.width, image.height);

    const getChannelMean = (channelIndex: number) => {
      const values = data.filter((_, index) => index % 4 === channelIndex);
      return Math.round(values.reduce((sum, value) => sum + value, 0) / values.length);
    };
    return { red: getChannelMean(0), green: getChannelMean(1), blue: getChannelMean(2) };
  }, new Uint8Array(png));
}
