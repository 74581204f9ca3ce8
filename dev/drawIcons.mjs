// Draws every picture in assets/ from the one mark: a W whose second half is a tick.
import { launchChromium } from './launchChromium.mjs';

const mark = (scale) => `
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50)" fill="none" stroke="white"
     stroke-width="9.5" stroke-linecap="round" stroke-linejoin="round">
    <path d="M20 46 L32 69 L44 50" opacity="0.62" />
    <path d="M44 50 L56 69 L80 31" />
  </g>`;

const ground = (cornerRadius) => `
  <linearGradient id="violet" x2="1" y2="1">
    <stop stop-color="#9061F9" /><stop offset="1" stop-color="#6D28D9" />
  </linearGradient>
  <rect width="100" height="100" rx="${cornerRadius}" fill="url(#violet)" />`;

const PICTURES = [
  { name: 'icon', pixels: 1024, shapes: ground(0) + mark(0.95) },
  { name: 'badge', pixels: 512, shapes: ground(26) + mark(0.9) },
  // A launcher may crop all but the middle two thirds.
  { name: 'adaptive-icon', pixels: 1024, shapes: mark(0.62) },
  { name: 'notification-icon', pixels: 96, shapes: mark(1.3) },
];

const browser = await launchChromium();
for (const { name, pixels, shapes } of PICTURES) {
  const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
  await page.setContent(`<body style="margin: 0"><svg viewBox="0 0 100 100">${shapes}</svg>`);
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: name !== 'icon' });
}
await browser.close();
