// Walks the browser preview and saves a picture of each screen in screenshots/.
// With names as arguments, it walks only those phones.
import { rmSync } from 'node:fs';
import { launchChromium } from '../launchChromium.mjs';
import { openPhone } from './openPhone.mjs';
import { startPreview } from './startPreview.mjs';
import { WALKS } from './walks.mjs';

const USUAL = {
  width: 390,
  height: 844,
  locale: 'en-GB',
  colorScheme: 'light',
  family: {
    sample: 'sample family',
    member: 'Mia',
    activity: 'Violin',
    lowUse: { member: 'Leo', activity: 'Karate' },
  },
};
const LONGEST = { member: 'Maximiliane', activity: 'Synchronised' };

const PHONES = [
  { ...USUAL, name: 'light' },
  { ...USUAL, name: 'dark', colorScheme: 'dark' },
  { ...USUAL, name: 'german-320', locale: 'de-DE', width: 320, height: 640 },
  {
    ...USUAL,
    name: 'large-text-320',
    width: 320,
    textScale: 2,
    family: { sample: 'extremes', ...LONGEST, lowUse: LONGEST },
  },
];

async function walkOn(browser, url, options) {
  rmSync(`screenshots/${options.name}`, { recursive: true, force: true });
  const phone = await openPhone(browser, url, options);
  try {
    for (const walk of WALKS) await walk(phone, options.family);
  } catch (error) {
    phone.faults.push(error.message);
    await phone.shoot('stuck');
  }
  console.log(`screenshots/${options.name}: ${phone.faults.length} faults`);
  for (const fault of new Set(phone.faults)) console.error(`  ${fault}`);
  if (phone.faults.length > 0) process.exitCode = 1;
}

const asked = process.argv.slice(2);
const browser = await launchChromium();
const preview = await startPreview();
try {
  for (const phone of PHONES) {
    if (asked.length === 0 || asked.includes(phone.name)) await walkOn(browser, preview.url, phone);
  }
} finally {
  await browser.close();
  preview.stop();
}
