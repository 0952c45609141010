import {expect} from '@playwright/test';
import {test} from './preview';

test('dims the player to under 1% of white', async ({page, preview}) => {
  await preview.openApp();
  await preview.pressButton('Start breathing');
  await preview.pressButton('Start');
  await preview.advanceSeconds(7);
  await preview.pressButton('Dim screen');
  const meanPixelValue = await page.evaluate(
    async pngBytes => {
      const image = await createImageBitmap(
        new Blob([Uint8Array.from(pngBytes)]),
      );
      const context = new OffscreenCanvas(image.width, image.height).getContext(
        '2d',
      );
      context.drawImage(image, 0, 0);
      const colorValues = context
        .getImageData(0, 0, image.width, image.height)
        .data.filter((_, index) => index % 4 !== 3);
      return (
        colorValues.reduce((sum, value) => sum + value) / colorValues.length
      );
    },
    [...(await page.screenshot())],
  );

  expect(meanPixelValue).toBeLessThan(0.01 * 255);
});

test('shows all four tag rows of Result at 390 × 844', async ({
  page,
  preview,
}) => {
  await preview.openApp('?historyDayCount=10');
  await preview.pressButton('Measure HRV');
  await preview.pressButton(/^Polar H10/);
  await preview.pressControl('radio', '1 min');
  await preview.pressButton('Start');
  await preview.advanceSeconds(75);

  await expect(page.getByLabel('Stress: 5')).toBeInViewport({ratio: 1});
});

test.describe('at 360 × 640, less 72 dp of safe areas', () => {
  test.use({viewport: {width: 360, height: 568}});

  test('marks the content below the fold on Breathe', async ({
    page,
    preview,
  }) => {
    await preview.openApp();
    await preview.pressButton('Start breathing');

    await expect(page.getByTestId('scroll-cue')).toBeVisible();
  });

  test('shows the whole curve of Coherence Live', async ({page, preview}) => {
    await preview.openApp();
    await preview.pressControl('tab', 'Training');
    await preview.pressButton(/^Coherence Live/);
    await preview.pressButton(/^Polar H10/);
    await preview.pressButton('Start');
    await preview.advanceSeconds(30);

    await expect(page.getByLabel(/^Heart rate: from/)).toBeInViewport({
      ratio: 1,
    });
  });
});

test.describe('at 320 × 568 in German', () => {
  test.use({locale: 'de-DE', viewport: {width: 320, height: 568}});

  test("shows the empty Home's whole sentence", async ({page, preview}) => {
    await preview.openApp();

    await expect(page.getByText(/^Starte eine Atemübung/)).toBeInViewport({
      ratio: 1,
    });
  });
});
