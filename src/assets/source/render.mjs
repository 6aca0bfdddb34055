// Draws the PNGs in src/assets from the SVGs here: node src/assets/source/render.mjs <chromium>
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';

const markAlone = scale => `
  #ground { display: none }
  #mark { transform: scale(${scale}); transform-origin: center }`;

// Only a circle of 61% of an adaptive icon's side is sure to show.
const ADAPTIVE = markAlone(0.64);
const SPLASH = markAlone(1);

const ONE_COLOUR = `
  #screenshot { mask: url(#text-holes) }
  #strip { mask: url(#task-holes) }
  .shape { fill: #fff; stroke: #fff; filter: none }
  .detail { display: none }
  #task path { stroke-opacity: 1 }`;

const DARK_PAPER = `
  #paper stop { stop-color: #2B2550 }
  #screenshot use { stroke: #5A5288 }`;

const PICTURES = [
  { name: 'icon' },
  { name: 'adaptive-foreground', css: ADAPTIVE },
  { name: 'adaptive-monochrome', css: ADAPTIVE + ONE_COLOUR },
  { name: 'splash-light', css: SPLASH + DARK_PAPER },
  { name: 'splash-dark', css: SPLASH },
  { name: 'widget-preview', from: 'widget-preview', width: 720, height: 480 },
];

const beside = path => fileURLToPath(new URL(path, import.meta.url));

const browser = await chromium.launch({ executablePath: process.argv[2] });
for (const { name, from = 'icon', css = '', width = 1024, height = 1024 } of PICTURES) {
  const page = await browser.newPage({ viewport: { width, height } });
  const svg = readFileSync(beside(`${from}.svg`), 'utf8');
  await page.setContent(`<style>body { margin: 0 } svg { display: block } ${css}</style>${svg}`);
  await page.screenshot({ path: beside(`../${name}.png`), omitBackground: true });
}
await browser.close();
