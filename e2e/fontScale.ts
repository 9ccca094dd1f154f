// A browser has no font scale, so this stands in for the phone's.

/** Runs in the page. As on a phone, all text grows unless its props forbid or limit that. */
function growText(fontScale) {
  function scaleOf(element) {
    const key = Object.keys(element).find((name) => name.startsWith('__reactFiber$'));
    // The components between the element and its parent element hold the props.
    for (let fiber = element[key].return; typeof fiber.type !== 'string'; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  const grown = new WeakMap();
  new MutationObserver(() => {
    const texts = [...document.querySelectorAll('[dir="auto"], input')].filter(
      (element) => grown.get(element) !== element.style.fontSize,
    );
    const sizes = texts.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return [fontSize, lineHeight].map((length) => parseFloat(length) * scaleOf(element));
    });
    for (const [index, element] of texts.entries()) {
      const [fontSize, lineHeight] = sizes[index];
      element.style.fontSize = `${fontSize}px`;
      if (lineHeight) element.style.lineHeight = `${lineHeight}px`;
      grown.set(element, element.style.fontSize);
    }
  }).observe(document, { subtree: true, childList: true, characterData: true });
}

export async function scaleFonts(context, fontScale) {
  await context.addInitScript(growText, fontScale);
  // react-native-web reports a fixed scale to `useWindowDimensions`.
  await context.route('**/*.js', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale:1,', `fontScale:${fontScale},`);
    await route.fulfill({ response, body });
  });
}
