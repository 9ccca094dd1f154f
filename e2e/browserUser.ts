// A user of the web build. tests/phoneUser.tsx offers the same steps under Jest.
import { test as base, expect } from '@playwright/test';
import { source as axeSource } from 'axe-core';

import { diskWith, FakeStorage, repositoryOn } from '@/tests/fakeStorage';

import { scaleFonts } from './fontScale';

/** The texts of each element, top to bottom. FlashList recycles cells, so the DOM's order says nothing. */
function readLines(elements) {
  const textsIn = (node) =>
    node.ariaHidden === 'true'
      ? []
      : node.nodeType === Node.TEXT_NODE || node.dir === 'auto'
        ? [node.textContent.replace(/\u00a0/g, ' ')]
        : [...node.childNodes].flatMap(textsIn);
  const topOf = (element) => element.getBoundingClientRect().top;
  return elements.sort((a, b) => topOf(a) - topOf(b)).map((element) => textsIn(element).join(' | '));
}

/** Screens behind the top one stay in the DOM. */
export const onScreen = (locator) =>
  locator.and(locator.page().locator(':not([aria-hidden="true"] *)')).filter({ visible: true });

function createUser(browser, contextOptions, problems) {
  let page;
  // A date has no-break spaces, which Playwright evens out only for a plain text.
  const anySpace = (shown) =>
    shown.source ? new RegExp(shown.source.replaceAll(' ', '\\s'), shown.flags) : shown;
  const text = (shown) => onScreen(page.getByText(anySpace(shown), { exact: true }));
  const input = (label) => onScreen(page.getByLabel(label, { exact: true }));
  const list = () => onScreen(page.getByTestId('list'));
  const rows = () => onScreen(page.getByTestId('row'));
  const rowWith = (texts) =>
    texts
      .reduce((found, shown) => found.filter({ has: page.getByText(shown, { exact: true }) }), rows())
      .first();
  const lines = (testID) => onScreen(page.getByTestId(testID)).evaluateAll(readLines);
  const control = (name) =>
    page
      .getByRole('button', { name, exact: true })
      .or(page.getByRole('radio', { name, exact: true }))
      .or(page.getByRole('checkbox', { name, exact: true }))
      .last();

  return {
    expect,
    control,
    input,
    list,
    get page() {
      return page;
    },

    async starts(
      collections = {},
      {
        locale = 'en-US',
        timeZone = 'UTC',
        now = '2026-06-15T12:00:00Z',
        width = 390,
        height = 844,
        scale = 1,
        fontScale,
      } = {},
    ) {
      const context = await browser.newContext({
        ...contextOptions,
        locale,
        timezoneId: timeZone,
        viewport: { width, height },
        deviceScaleFactor: scale,
      });
      // Playwright's storageState fills the store from another page, and can lose its last values.
      await context.addInitScript(
        (disk) => {
          if (location.protocol === 'http:' && localStorage.length === 0) Object.assign(localStorage, disk);
        },
        Object.fromEntries(await diskWith(collections)),
      );
      if (fontScale) await scaleFonts(context, fontScale);
      context.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
      context.on('weberror', (error) => problems.push(String(error.error())));
      context.on('request', (request) => {
        const isOwnFile =
          request.method() === 'GET' && request.url().startsWith(`${contextOptions.baseURL}/`);
        if (!isOwnFile && !request.url().startsWith('data:')) problems.push(`Request to ${request.url()}`);
      });
      await context.clock.setSystemTime(new Date(now));
      page = await context.newPage();
      page.on('websocket', (socket) => problems.push(`Socket to ${socket.url()}`));
      await page.goto('/');
    },
    restarts: () => page.reload(),
    async stored(collection) {
      // A tap returns before the save that it starts has ended.
      await expect(page.getByText('Saving…', { exact: true })).toHaveCount(0);
      const disk = await page.evaluate(() => Object.entries(localStorage));
      return repositoryOn(new FakeStorage(disk)).load(collection);
    },
    fillsDisk: (full = true) =>
      page.evaluate((isFull) => {
        window.realSetItem ??= Storage.prototype.setItem;
        const refuse = () => {
          throw new DOMException('The quota has been exceeded', 'QuotaExceededError');
        };
        Storage.prototype.setItem = isFull ? refuse : window.realSetItem;
      }, full),
    losesValues: (pattern) =>
      page.evaluate(
        (lost) =>
          Object.keys(localStorage)
            .filter((key) => lost.test(key))
            .forEach((key) => localStorage.removeItem(key)),
        pattern,
      ),
    /** Makes saves wait, and gives the step that lets them finish. localStorage cannot wait, but digests can. */
    async holdsSaves() {
      await page.evaluate(() => {
        const digest = crypto.subtle.digest.bind(crypto.subtle);
        const held = new Promise((resolve) => (window.finishSaves = resolve));
        crypto.subtle.digest = (...input) => held.then(() => digest(...input));
      });
      return () => page.evaluate(() => window.finishSaves());
    },

    taps: (name) => control(name).click(),
    tapsTwice: (name) => control(name).evaluate((button) => [button, button].forEach((each) => each.click())),
    opensTab: (name) => page.getByTestId(`tab-${name}`).click(),
    tapsRow: (...shown) => rowWith(shown).click(),
    /** Scrolls a list down until it has drawn the row. */
    scrollsToRow: (...shown) =>
      expect(async () => {
        await list().evaluate((element) => element.scrollBy(0, 200));
        await expect(rowWith(shown)).toBeVisible({ timeout: 200 });
      }).toPass({ intervals: [0] }),
    scrollsToEnd: () => list().evaluate((element) => (element.scrollTop = element.scrollHeight)),
    types: (label, value) => input(label).fill(value),
    /** A field selects its text a tick after it gets the focus. */
    async typesOverSelection(label, value) {
      await expect
        .poll(() => input(label).evaluate((field) => field.selectionEnd - field.selectionStart))
        .toBeGreaterThan(0);
      await page.keyboard.type(value);
    },
    picksDate: (label, date) => input(label).fill(date),

    sees: (shown) => expect(text(shown).first()).toBeVisible(),
    missesText: (shown) => expect(text(shown)).toHaveCount(0),
    seesControl: (name) => expect(control(name)).toBeVisible(),
    missesControl: (name) => expect(control(name)).toHaveCount(0),
    seesDisabled: (name) => expect(control(name)).toBeDisabled(),
    seesChosen: (name) => expect(control(name)).toBeChecked(),
    seesValue: (label, value) => expect(input(label)).toHaveValue(value),
    seesDate: (label, date) => expect(input(label)).toHaveValue(date),
    seesRows: (expected) => expect.poll(() => lines('row')).toEqual(expected),
    seesTitles: (titles) =>
      expect.poll(async () => (await lines('row')).map((row) => row.split(' | ')[0])).toEqual(titles),
    seesFacts: (facts) =>
      expect
        .poll(async () => Object.fromEntries((await lines('fact')).map((fact) => fact.split(' | '))))
        .toMatchObject(facts),
    async findsNoViolation() {
      if (await page.evaluate(() => !window.axe)) await page.evaluate(axeSource);
      const violations = await page.evaluate(
        async () => (await window.axe.run({ resultTypes: ['violations'] })).violations,
      );
      expect
        .soft(violations.map(({ id, nodes }) => [id, nodes.map((node) => node.html.slice(0, 200))]))
        .toEqual([]);
    },
  };
}

/** Every test also fails on an error in the console, and on any request beyond the app's own files. */
export const test = base.extend({
  async user({ browser, baseURL }, runTest) {
    const problems = [];
    const user = createUser(browser, { baseURL }, problems);
    await runTest(user);
    await user.page?.context().close();
    expect(problems).toEqual([]);
  },
});

export { expect };

/** Declares a test for each journey. */
export function journeys(byName) {
  for (const [name, journey] of Object.entries(byName)) test(name, ({ user }) => journey(user));
}
