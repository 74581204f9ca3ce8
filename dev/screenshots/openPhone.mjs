import { readFileSync } from 'node:fs';

const NOW = new Date('2027-01-21T16:05:00Z');
const DEV_STRIP_HEIGHT = 28;
const FIRST_BUNDLE_MS = 300_000;
const ANIMATION_MS = 450;

/** A browser has no text-size setting that the app can read, so this enlarges the text in place. */
function enlargeText(scale) {
  const reactProps = (element) => {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    const props = {};
    for (let level = 0; fiber && level < 4; level += 1, fiber = fiber.return) {
      Object.assign(props, fiber.memoizedProps);
    }
    return props;
  };
  for (const element of document.querySelectorAll('[dir=auto]:not([data-enlarged])')) {
    const { allowFontScaling, maxFontSizeMultiplier = scale } = reactProps(element);
    const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
    if (allowFontScaling === false || !fontFamily.includes('Inter')) continue;
    const factor = Math.min(scale, maxFontSizeMultiplier);
    element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
    element.dataset.enlarged = 'yes';
  }
}

/** The amounts that are cut short, broken across lines or pushed off the screen. */
function findCutAmounts() {
  const cut = [];
  const texts = document.createTreeWalker(document.getElementById('root'), NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const node = texts.currentNode;
    if (node.parentElement.closest('[aria-hidden=true]')) continue;
    const box = node.parentElement.getBoundingClientRect();
    for (const { 0: amount, index } of node.data.matchAll(/£[\d,.]*\d|\d[\d,.]*\u00a0£/g)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + amount.length);
      const [first, ...others] = range.getClientRects();
      const isOutside =
        first.right > Math.min(box.right, innerWidth) + 1 || first.top >= box.bottom;
      if (isOutside || others.some(({ top }) => top !== first.top)) cut.push(node.data);
    }
  }
  return cut;
}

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
