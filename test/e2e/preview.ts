import {test as baseTest, expect} from '@playwright/test';

function createPreviewDriver(page) {
  async function pressControl(role, name) {
    // `PressFilter` ignores a second press at the same position within 400 ms.
    await page.clock.fastForward(400);
    await page.getByRole(role, {name, exact: true}).click();
  }
  return {
    pressControl,
    pressButton: name => pressControl('button', name),

    /** Opens a fresh install and acknowledges the notice. */
    async openApp(queryString = '') {
      await page.clock.install({time: new Date('2027-01-07T07:30:00+01:00')});
      await page.goto(`/${queryString}`);
      await page.locator('main').getByRole('button').click();
    },

    // Unlike `runFor`, `fastForward` skips the intermediate animation frames.
    async advanceSeconds(durationSec) {
      for (let second = 0; second < durationSec; second++) {
        await page.clock.fastForward(1000);
      }
    },
  };
}

/** Fails a test that logs an error or sends a request to another origin. */
export const test = baseTest.extend({
  async preview({page, context, baseURL}, runTest) {
    const errors = [];
    const requestedUrls = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on(
      'console',
      message => message.type() === 'error' && errors.push(message.text()),
    );
    page.on('websocket', socket =>
      requestedUrls.push(socket.url().replace(/^ws/, 'http')),
    );
    context.on('request', request => requestedUrls.push(request.url()));

    await runTest(createPreviewDriver(page));

    expect(errors).toEqual([]);
    expect([...new Set(requestedUrls.map(url => new URL(url).origin))]).toEqual(
      [baseURL],
    );
  },
});
