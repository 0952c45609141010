import {screen} from '@testing-library/react-native';
import {failNextWrite} from '../fakes/createInMemoryDatabase';
import {parseCsv} from '../support/parseCsv';
import {
  createDailyReadings,
  dumpTables,
  listStoredReadings,
} from '../support/records';
import {renderApp} from '../support/renderApp';
import {
  completeReading,
  getTab,
  pressButton,
  pressControl,
} from '../support/userActions';

describe('a reading of 33 ms after one of 9 ms', () => {
  let app;
  beforeEach(async () => {
    app = await renderApp({
      readings: [
        ...createDailyReadings([46, 50, 55, 60, 42, 58, 48, 9]),
        {rmssdMs: 33},
      ],
    });
  });

  async function toggleOutlier() {
    await pressButton('History');
    await pressButton(/^RMSSD 9 ms/);
    await pressControl('switch', 'Leave out of baseline');
  }

  it('is "Ready"', () => {
    expect(screen.getByText('Ready')).toBeOnTheScreen();
  });

  it('becomes "Rest" when the 9 is left out', async () => {
    await toggleOutlier();
    await pressButton('Back');
    await pressButton('Back');

    expect(screen.getByText('Rest')).toBeOnTheScreen();
  });

  it('changes only the flag and the later readiness', async () => {
    const expectedReadings = await listStoredReadings(app.store);
    expectedReadings[7].isExcludedFromBaseline = true;
    expectedReadings[8].readiness = 'red';
    await toggleOutlier();

    expect(await listStoredReadings(app.store)).toEqual(expectedReadings);
  });

  it('restores every row when the switch is turned off again', async () => {
    const expectedTables = await dumpTables(app.store);
    await toggleOutlier();
    await pressControl('switch', 'Leave out of baseline');

    expect(await dumpTables(app.store)).toEqual(expectedTables);
  });

  it('offers Retry after a failed write', async () => {
    failNextWrite(app.database);
    await toggleOutlier();
    await pressButton('Retry');

    expect(
      screen.getByRole('switch', {name: 'Leave out of baseline'}),
    ).toBeChecked();
  });
});

describe('an excluded reading', () => {
  let fileExporter;
  beforeEach(async () => {
    const {services} = await renderApp({
      readings: [
        ...createDailyReadings([50, 50, 50, 50, 50]),
        {rmssdMs: 9, isExcludedFromBaseline: true},
      ],
    });
    fileExporter = services.fileExporter;
  });

  async function exportFile(format) {
    await pressButton('History');
    await pressButton('Export');
    await pressControl('radio', format);
    await pressButton(`Export ${format}`);
    return fileExporter.sharedFiles[0].content;
  }

  it('gives Home no light', () => {
    expect(screen.getByText('Today’s reading is left out')).toBeOnTheScreen();
  });

  it('is marked in History', async () => {
    await pressButton('History');

    expect(
      screen.getByLabelText(
        'RMSSD 9 ms · Jan 4, 2027, 7:00 AM · Left out of baseline',
      ),
    ).toBeOnTheScreen();
  });

  it('keeps its grade beside the mark in the CSV file', async () => {
    expect(parseCsv(await exportFile('CSV')).at(-1)).toMatchObject({
      Quality: 'Good',
      'Left out of baseline': 'Yes',
    });
  });

  it('is marked in the PDF', async () => {
    expect(await exportFile('PDF')).toContain('<td>Left out of baseline</td>');
  });
});

describe('saving a reading at 60 bpm', () => {
  async function measureAfterBaseline(hrMean, readingCount = 5) {
    const readings = createDailyReadings(Array(readingCount).fill(50)).map(
      options => ({...options, hrMean}),
    );
    const {store} = await renderApp({isPaired: true, readings});
    await completeReading();
    return store;
  }

  it.each([
    ['Yes, include it', false],
    ['No, leave it out', true],
  ])(
    'after a baseline of 50 bpm stores the answer "%s"',
    async (answer, isExcludedFromBaseline) => {
      const store = await measureAfterBaseline(50);
      await pressButton('Save');
      await pressButton(answer);

      expect((await listStoredReadings(store))[5]).toMatchObject({
        isExcludedFromBaseline,
      });
    },
  );

  it('asks on the way out through Back too', async () => {
    await measureAfterBaseline(50);
    await pressButton('Close');
    await pressButton('Save reading');

    expect(screen.getByText('Were you at rest?')).toBeOnTheScreen();
  });

  it.each([
    [50.1, 5],
    [40, 4],
  ])(
    'asks nothing after a baseline of %f bpm from %i readings',
    async (hrMean, readingCount) => {
      await measureAfterBaseline(hrMean, readingCount);
      await pressButton('Save');

      expect(getTab('Home')).toBeSelected();
    },
  );

  it('asks nothing when the switch is already on', async () => {
    const store = await measureAfterBaseline(50);
    await pressControl('switch', 'Leave out of baseline');
    await pressButton('Save');

    expect((await listStoredReadings(store))[5].isExcludedFromBaseline).toBe(
      true,
    );
  });
});
