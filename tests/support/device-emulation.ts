/** An iPhone with a notch and a home bar, in points. */
export const PORTRAIT_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
export const LANDSCAPE_INSETS = { top: 0, right: 47, bottom: 21, left: 47 };

/** Runs in the page: scales each text as a phone does, up to its `maxFontSizeMultiplier`. */
function scaleTextElements(fontScale) {
  function getMaxMultiplier(element) {
    const fiberKey = Object.keys(element).find(key =>
      key.startsWith('__reactFiber')
    );

    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } =
        fiber.memoizedProps ?? {};

      if (allowFontScaling === false) {
        return 1;
      }

      if (maxFontSizeMultiplier) {
        return maxFontSizeMultiplier;
      }
    }

    return fontScale;
  }

  function scaleNewElements() {
    const selector = ':is(#root [dir="auto"], #root span):not([data-scaled])';
    // All sizes are read first, since a nested text may inherit its parent's.
    const entries = [...document.querySelectorAll(selector)].map(element => {
      const { fontSize, lineHeight } = getComputedStyle(element);

      return { element, fontSize, lineHeight };
    });

    for (const { element, fontSize, lineHeight } of entries) {
      const scale = Math.min(fontScale, getMaxMultiplier(element));

      element.dataset.scaled = '';
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }

  new MutationObserver(scaleNewElements).observe(document, {
    childList: true,
    subtree: true
  });
}

/** Emulates large system text. Call it before the preview opens. */
export async function emulateFontScale(page, fontScale) {
  // react-native-web's Dimensions module has a constant `fontScale` of 1.
  await page.route(/\.bundle/, async route => {
    const response = await route.fetch({ timeout: 0 });
    const source = await response.text();

    await route.fulfill({
      response,
      body: source.replaceAll('fontScale: 1,', `fontScale: ${fontScale},`)
    });
  });
  await page.addInitScript(scaleTextElements, fontScale);
}

/** Returns a function that sets the page's safe-area insets. */
export async function createInsetsSetter(page) {
  const session = await page.context().newCDPSession(page);

  return insets =>
    session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}
