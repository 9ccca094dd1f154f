import { DEMO, EXTREME } from '@/tests/demo';
import * as steps from '@/tests/journeys/steps';
import { company } from '@/tests/samples';

import { expect, test } from './browserUser';

/** Text that is clipped, runs off the screen or lies on other text, and controls too small for a thumb. */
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
    if (isClipped || box.left < 0 || box.right > innerWidth) faults.push(`Cut off: ${text.textContent}`);
    for (const other of texts.slice(0, index).filter((each) => layerOf(each) === layerOf(text))) {
      const { left, right, top, bottom } = other.getBoundingClientRect();
      const overlap = Math.min(right - box.left, box.right - left, bottom - box.top, box.bottom - top);
      if (overlap > 1) faults.push(`Overlap: ${text.textContent} and ${other.textContent}`);
    }
  }
  for (const control of [
    ...document.querySelectorAll('button, input, textarea, [role="radio"], [role="tab"]'),
  ].filter(isShown)) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < 44) faults.push(`Small: ${control.ariaLabel ?? control.textContent}`);
  }
  return faults;
}

async function tourFull(user, look) {
  await look('register');
  await user.taps('View another date');
  await user.picksDate('Register date', '2020-01-01');
  await look('register-past');
  await user.taps('Capital Settings');
  await look('capital');
  await user.taps('Back');
  await user.opensTab('Shareholders');
  await look('shareholders');
  await user.tapsRow('Ada Okafor');
  await look('shareholder');
  await user.taps('Dividends, 1');
  await user.control('Dividends, 1').evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await look('shareholder-dividends');
  await user.taps('Edit');
  await look('shareholder-edit');
  await user.taps('Back');
  await user.taps('Transfer');
  await user.taps(/^To: /);
  await look('picker');
  await user.taps('Back');
  await user.taps('Save');
  await look('transaction-errors');
  await user.taps('Back');
  await user.taps('Back');
  await user.opensTab('Ledger');
  await look('ledger');
  await user.tapsRow('to Ada Okafor');
  await user.taps('Delete transaction');
  await look('dialog');
  await user.taps('Delete');
  await look('transaction-refused');
  await user.taps('Back');
  await user.opensTab('Dividends');
  await user.tapsRow('2025-12-31');
  await look('dividends');
  await steps.previews(user, '10,000');
  await look('distribution');
}

async function tourEmpty(user, look) {
  await look('first-run');
  await user.taps(/^Currency: /);
  await look('currency');
  await user.taps('Back');
  await steps.setsUpCapital(user, '1,000', '1');
  for (const tab of ['Register', 'Ledger', 'Dividends', 'Shareholders']) {
    await user.opensTab(tab);
    await look(tab.toLowerCase());
  }
  await user.taps('Add shareholder');
  await look('shareholder-form');
  await user.taps('Save');
  await look('shareholder-errors');
  await steps.fillsHolder(user, 'Sukarno', 'RN-1');
  await user.fillsDisk();
  await user.taps('Save');
  await user.page.waitForTimeout(500);
  await look('toast');
  await user.fillsDisk(false);
  await user.taps('Save');
  await user.tapsRow('Sukarno');
  await look('shareholder');
  await user.taps('Back');
  await steps.previews(user, '1');
  await look('distribution');
}

const TOURS = {
  full: [DEMO, tourFull],
  extreme: [EXTREME, tourFull],
  empty: [{}, tourEmpty],
  damaged: [{ ...company(), capital: [] }, (_user, look) => look('failure')],
};

for (const width of [320, 390]) {
  for (const [name, [collections, tour]] of Object.entries(TOURS)) {
    test(`the ${name} screens fit ${width} points and pass axe`, async ({ user }, testInfo) => {
      await user.starts(collections, { width, height: width === 320 ? 640 : 844 });
      await user.seesControl(/Capital Settings|Save|Retry/);
      await tour(user, async (screen) => {
        await test.step(screen, async () => {
          await user.findsNoViolation();
          await user.page.screenshot({
            path: `${testInfo.project.outputDir}/screens/${name}-${width}-${screen}.png`,
          });
          expect.soft(await user.page.evaluate(layoutFaults)).toEqual([]);
        });
      });
    });
  }
}
