import { readFileSync } from 'node:fs';
import { enlargeText, findCutAmounts } from './inPage.mjs';

const NOW = new Date('2027-01-21T16:05:00Z');
const DEV_STRIP_HEIGHT = 28;
const FIRST_BUNDLE_MS = 300_000;
const ANIMATION_MS = 450;

/** Opens the preview as one phone, and gives the few things that a walk does on it. */
export async function openPhone(
  browser,
  url,
  { name, width, height, colorScheme, locale, textScale },
) {
  const words = JSON.parse(readFileSync(`i18n/locales/${locale.slice(0, 2)}.json`, 'utf8'));
  const viewport = { width, height: height + DEV_STRIP_HEIGHT };
  const page = await browser.newPage({
    viewport,
    colorScheme,
    locale,
    timezoneId: 'Europe/London',
    deviceScaleFactor: 2,
  });
  const faults = [];
  page.on('pageerror', (error) => faults.push(error.message));
  page.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
  await page.clock.setSystemTime(NOW);
  await page.goto(url, { timeout: FIRST_BUNDLE_MS });

  const control = (label, role = 'button') =>
    page.getByRole(role, { name: label, exact: true }).last();
  let count = 0;

  return {
    faults,
    /** The text for a key of the locale file. */
    say: (key) => key.split('.').reduce((group, part) => group[part], words),
    tap: (label, role) => control(label, role).click(),
    hold: (label) => control(label).click({ delay: 700 }),
    type: (label, text) => control(label, 'textbox').fill(text),

    async scroll() {
      await page.mouse.move(width / 2, height * 0.7);
      await page.mouse.wheel(0, height - 200);
    },

    async useDevPanel(...labels) {
      for (const label of ['Dev panel', ...labels, 'Dev panel']) await control(label).click();
    },

    async shoot(screen) {
      await page.waitForTimeout(ANIMATION_MS);
      if (textScale) await page.evaluate(enlargeText, textScale);
      const cutAmounts = await page.evaluate(findCutAmounts);
      faults.push(...cutAmounts.map((text) => `An amount is cut on ${screen}: ${text}`));
      count += 1;
      const path = `screenshots/${name}/${String(count).padStart(2, '0')}-${screen}.png`;
      await page.screenshot({ path, clip: { x: 0, y: DEV_STRIP_HEIGHT, width, height } });
    },
  };
}
