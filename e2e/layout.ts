import { expect, test } from './browserUser';

const PHONES = {
  '320 points': { width: 320, height: 640 },
  '375 points': { width: 375, height: 667 },
  'large text': { width: 375, height: 667, fontScale: 2 },
};

// Roles, names and contrast are the same at every size.
const AXE_PHONE = '375 points';

/** Text that is clipped without being marked as folded, runs off the screen or lies on other text, and controls too small for a thumb. */
function layoutFaults() {
  const faults = [];
  const isShown = (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]');
  const isLayer = (element) =>
    getComputedStyle(element).overflowY === 'auto' ||
    element.matches('[role="dialog"], [data-testid="toast"]');
  const layerOf = (element) => element && (isLayer(element) ? element : layerOf(element.parentElement));
  const texts = [...document.querySelectorAll('[dir="auto"]:not(input, textarea)')].filter(isShown);

  for (const [index, text] of texts.entries()) {
    const box = text.getBoundingClientRect();
    const isClipped =
      text.scrollWidth > text.clientWidth + 1 ||
      (getComputedStyle(text).overflowY === 'hidden' && text.scrollHeight > text.clientHeight + 1);
    if ((isClipped && text.dataset.testid !== 'folded') || box.left < 0 || box.right > innerWidth)
      faults.push(`Cut off: ${text.textContent}`);
    const words = text.lastChild;
    for (const date of words?.data?.matchAll(/\d\d?\s[A-Z][a-z]{2}\s\d{4}|[A-Z][a-z]{2}\s\d\d?,\s\d{4}/g) ??
      []) {
      const range = new Range();
      range.setStart(words, date.index);
      range.setEnd(words, date.index + date[0].length);
      if (range.getClientRects().length > 1 && text.dataset.testid !== 'folded')
        faults.push(`Broken date: ${text.textContent}`);
    }
    for (const other of texts.slice(0, index).filter((each) => layerOf(each) === layerOf(text))) {
      const { left, right, top, bottom } = other.getBoundingClientRect();
      const overlap = Math.min(right - box.left, box.right - left, bottom - box.top, box.bottom - top);
      if (overlap > 1) faults.push(`Overlap: ${text.textContent} and ${other.textContent}`);
    }
  }
  for (const control of [
    ...document.querySelectorAll('button, input, textarea, [role="radio"], [role="checkbox"], [role="tab"]'),
  ].filter(isShown)) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < 44) faults.push(`Small: ${control.ariaLabel ?? control.textContent}`);
  }
  return faults;
}

/**
 * Declares a test for each phone. `tour(user, look)` walks through screens and calls `look(screen)` on each,
 * which runs axe and the layout checks, and leaves a picture in test-results/screens.
 */
export function checksLayout(name, collections, tour, options) {
  for (const [phoneName, phone] of Object.entries(PHONES)) {
    test(`the ${name} screens fit ${phoneName}`, async ({ user }, { project }) => {
      await user.starts(collections, { ...options, ...phone });
      await expect(user.page.getByRole('button').first()).toBeVisible();
      await tour(user, (screen) =>
        test.step(screen, async () => {
          if (phoneName === AXE_PHONE) await user.findsNoViolation();
          const picture = `${name}-${phoneName.split(' ')[0]}-${screen}.png`;
          await user.page.screenshot({ path: `${project.outputDir}/screens/${picture}` });
          // A list takes a frame or two to place rows whose text has grown.
          await expect
            .configure({ soft: true })
            .poll(() => user.page.evaluate(layoutFaults), screen)
            .toEqual([]);
        }),
      );
    });
  }
}
