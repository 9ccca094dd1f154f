import { test } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { palette } from '@/theme';

test.use({ viewport: { width: 1024, height: 1024 }, deviceScaleFactor: 1 });

test('draws the icon and the splash mark', async ({ page }) => {
  const mark = readFileSync('assets/mark.svg', 'utf8');
  await page.setContent(`<body style="margin: 0">${mark}</body>`);
  await page.screenshot({ path: 'assets/mark.png', omitBackground: true });
  await page.setContent(
    `<body style="margin: 0; background: ${palette.accent}"><div style="scale: 1.3">${mark}</div></body>`,
  );
  await page.screenshot({ path: 'assets/icon.png' });
});
