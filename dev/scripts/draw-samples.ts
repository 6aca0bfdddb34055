// Redraws dev/public/samples, best with the Inter font installed: npx tsx dev/scripts/draw-samples.ts
// The pictures are committed, so that they look the same everywhere and cost a launch nothing.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { chromium, type Page } from '@playwright/test';
import { launchOptions } from '../../e2e/support/chromium';
import type { SampleName } from '../samples/samples';
import * as apps from '../samples/source/apps';
import * as chats from '../samples/source/chats';
import { trailGuide } from '../samples/source/trail-guide';

const SCALE = 3;
const SCREEN = { width: 1170, height: 2532 };

const PAGES: Record<SampleName, { html: string; height?: number }> = {
  'parcel-chat': { html: chats.parcelChat },
  'plumber-chat': { html: chats.plumberChat },
  'link-chat': { html: chats.linkChat },
  'trip-chat': { html: chats.tripChat, height: 5000 },
  'water-bill': { html: apps.waterBill },
  'concert-ticket': { html: apps.concertTicket },
  'pickup-code': { html: apps.pickupCode },
  'dentist-email': { html: apps.dentistEmail },
  flight: { html: apps.flight },
  place: { html: apps.place },
  sunset: { html: apps.sunset },
  'trail-guide': { html: trailGuide, height: 14_100 },
};

function toWebp(page: Page, png: Buffer, height: number): Promise<number[]> {
  return page.evaluate(
    async ([url, rows]) => {
      const picture = await createImageBitmap(await (await fetch(url)).blob());
      const canvas = new OffscreenCanvas(picture.width, rows);
      canvas.getContext('2d')?.drawImage(picture, 0, 0);
      const webp = await canvas.convertToBlob({ type: 'image/webp', quality: 0.8 });
      return [...new Uint8Array(await webp.arrayBuffer())];
    },
    [`data:image/png;base64,${png.toString('base64')}`, height] as const,
  );
}

async function drawSamples() {
  const browser = await chromium.launch(launchOptions());
  const page = await browser.newPage({ deviceScaleFactor: SCALE });
  for (const [name, { html, height = SCREEN.height }] of Object.entries(PAGES)) {
    await page.setViewportSize({ width: SCREEN.width / SCALE, height: Math.ceil(height / SCALE) });
    await page.setContent(`<!doctype html>${html}`);
    await page.addStyleTag({ path: join(__dirname, '../samples/source/style.css') });
    const overflow = await page.evaluate(() => document.body.scrollHeight - innerHeight);
    if (overflow > 0) console.warn(`${name} is cut off by ${overflow * SCALE} px`);
    const webp = await toWebp(page, await page.screenshot(), height);
    writeFileSync(join(__dirname, `../public/samples/${name}.webp`), Buffer.from(webp));
  }
  await browser.close();
}

void drawSamples();
