import {expect} from '@playwright/test';
import {readFileSync} from 'node:fs';
import {test} from './preview';

async function pairStrap(preview) {
  await preview.pressButton('Pair a strap');
  await preview.pressButton(/^Polar H10/);
}

async function recordOneMinute(preview) {
  await preview.pressButton('Measure HRV');
  await preview.pressControl('radio', '1 min');
  await preview.pressButton('Start');
  await preview.advanceSeconds(75);
}

test('keeps a Box session in History after a reload', async ({
  page,
  preview,
}) => {
  await preview.openApp('?bluetoothState=off');
  await preview.pressButton('Start breathing');
  await preview.pressControl('radio', /^Box/);
  await preview.pressButton('Start');
  await preview.advanceSeconds(304);
  await preview.pressButton('Done');
  await page.reload();
  await preview.pressButton('History');

  await expect(page.getByText('Box 4-4-4-4 · 5:00')).toBeVisible();
});

test('keeps a reading in History after a reload', async ({page, preview}) => {
  await preview.openApp();
  await pairStrap(preview);
  await recordOneMinute(preview);
  await preview.pressButton('Save');
  await page.getByText(/RMSSD · today/).waitFor();
  await page.reload();
  await preview.pressButton('History');

  await expect(page.getByText(/^RMSSD \d+ ms$/)).toBeVisible();
});

test('analyzes an RR file from the dev panel', async ({page, preview}) => {
  await page.setViewportSize({width: 1100, height: 900});
  await preview.openApp();
  await pairStrap(preview);
  await page.getByLabel('Replay RR file').setInputFiles({
    name: 'rr.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('800\r\n850\r\n'.repeat(200)),
  });
  await recordOneMinute(preview);

  await expect(page.getByLabel('RMSSD, 50 ms')).toBeVisible();
});

test('downloads a CSV file with one row per reading', async ({
  page,
  preview,
}) => {
  await preview.openApp('?historyDayCount=6');
  await preview.pressButton('History');
  await preview.pressButton('Export');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    preview.pressButton('Export CSV'),
  ]);

  expect(
    readFileSync(await download.path(), 'utf8').match(/^2027-/gm),
  ).toHaveLength(6);
});

test('loads older records as History scrolls', async ({page, preview}) => {
  await preview.openApp('?historyDayCount=3650');
  await preview.pressButton('History');
  await page.getByTestId('history-list').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    expect(await page.getByText(/^Oct \d+, 2026/).count()).toBeGreaterThan(0);
  }).toPass({intervals: [200], timeout: 60_000});
});

test('draws the two trend charts', async ({page, preview}) => {
  await preview.openApp('?historyDayCount=30');
  await preview.pressControl('tab', 'Trends');

  await expect(
    page.getByRole('img', {name: /: from /}).locator('svg'),
  ).toHaveCount(2);
});

test('restores a renamed backup after "Delete all data"', async ({
  page,
  preview,
}) => {
  await preview.openApp('?historyDayCount=40');
  await preview.pressControl('tab', 'Settings');
  await preview.pressButton(/^Back up and restore/);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    preview.pressButton('Back up'),
  ]);
  await preview.pressButton('Back');
  await preview.pressButton('Delete all data');
  await page.getByRole('textbox').fill('DELETE');
  await preview.pressButton('Delete everything');
  await page.getByText('Start breathing, or pair a strap').waitFor();

  await preview.pressControl('tab', 'Settings');
  await preview.pressButton(/^Back up and restore/);
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    preview.pressButton('Restore'),
  ]);
  await fileChooser.setFiles(await download.path());
  await preview.pressButton('Add records');
  await preview.pressButton('Done');
  await page.goto('/');

  await expect(page.getByLabel('Training streak, 39 days')).toBeVisible();
});
