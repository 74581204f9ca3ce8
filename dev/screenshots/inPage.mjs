// These run inside the page, so each stands alone.

/** A browser has no text-size setting that the app can read, so this enlarges the text in place. */
export function enlargeText(scale) {
  // The preview drops a text's scaling limits before they reach the page. React still has them.
  function limitOf(element) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))].return;
    for (; typeof fiber.type !== 'string'; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  }

  for (const element of document.querySelectorAll('[dir=auto]:not([data-enlarged])')) {
    const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
    if (!fontFamily.includes('Inter')) continue;
    const factor = Math.min(scale, limitOf(element));
    element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
    element.dataset.enlarged = 'yes';
  }
}

/** The amounts that are cut short, broken across lines or pushed off the screen. */
export function findCutAmounts() {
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
