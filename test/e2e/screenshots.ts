import {expect} from '@playwright/test';
import de from '../../src/i18n/locales/de.json';
import en from '../../src/i18n/locales/en.json';
import {test} from './preview';

const VARIANTS = [
  {name: 'light', text: en, options: {colorScheme: 'light'}},
  {name: 'dark', text: en, options: {colorScheme: 'dark'}},
  {
    name: 'german-320',
    text: de,
    options: {locale: 'de-DE', viewport: {width: 320, height: 568}},
  },
];

for (const {name, text, options} of VARIANTS) {
  test.describe(name, () => {
    test.use(options);
    test.beforeEach(({preview}) => preview.openApp('?historyDayCount=45'));

    async function captureScreen(page, screenName, expectedText) {
      await expect(page.getByText(expectedText).last()).toBeVisible();
      // Charts draw after their first layout.
      await page.waitForTimeout(300);
      await page.screenshot({
        path: `build/screenshots/${screenName}-${name}.png`,
      });
    }

    test('captures the tabs', async ({page, preview}) => {
      for (const [tabName, expectedText] of [
        ['Home', text.training.title],
        ['Breathe', text.breathe.purposes.box],
        ['Training', text.training.start],
        ['Trends', text.trends.tagImpact],
        ['Settings', text.settings.theme],
      ]) {
        await preview.pressControl('tab', text.tabs[tabName]);
        await captureScreen(page, tabName.toLowerCase(), expectedText);
      }
    });

    test('captures a reading and a session', async ({page, preview}) => {
      await preview.pressButton(text.measure.title);
      await captureScreen(page, 'sensor', text.sensor.nearby);
      await preview.pressButton(/^Polar H10/);
      await preview.pressButton(text.common.start);
      await preview.advanceSeconds(85);
      await captureScreen(page, 'measure', text.measure.activeTitle);
      await preview.advanceSeconds(50);
      await captureScreen(page, 'result', text.result.heartRate);
      await preview.pressButton(text.result.save);

      await preview.pressControl('tab', text.tabs.Breathe);
      await preview.pressButton(text.common.start);
      await preview.advanceSeconds(36);
      await captureScreen(page, 'player', text.player.coherence);
      await preview.pressButton(text.player.stop);
      await captureScreen(page, 'summary', text.summary.breaths);
    });

    test('captures History and Export', async ({page, preview}) => {
      await preview.pressButton(text.history.title);
      await captureScreen(page, 'history', /^RMSSD \d/);
      await preview.pressButton(text.export.title);
      await captureScreen(page, 'export', text.export.format);
    });
  });
}
