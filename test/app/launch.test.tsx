import {screen} from '@testing-library/react-native';
import {InjectedError} from '../support/InjectedError';
import {
  createTestInstall,
  launchApp,
  relaunchApp,
  renderApp,
} from '../support/renderApp';
import {getTab, openTab, pressButton} from '../support/userActions';

it('shows the notice only until it is acknowledged', async () => {
  const {services} = await renderApp({settings: {noticeAcked: false}});
  await pressButton('I understand');
  await relaunchApp(services);

  expect(
    screen.getByText('Start breathing, or pair a strap to measure HRV'),
  ).toBeOnTheScreen();
});

describe('a database that fails to open', () => {
  beforeEach(async () => {
    const {services} = await createTestInstall({readings: [{rmssdMs: 61}]});
    services.openDatabase.mockRejectedValueOnce(
      new InjectedError('SQLITE_CANTOPEN'),
    );
    await launchApp(services);
  });

  it('shows an error screen', () => {
    expect(
      screen.getByText('Lullbeat couldn’t open your data'),
    ).toBeOnTheScreen();
  });

  it('shows the stored records after Retry', async () => {
    await pressButton('Retry');

    expect(screen.getByText('61 ms')).toBeOnTheScreen();
  });
});

describe('an uncaught component error', () => {
  beforeEach(async () => {
    // React logs each error that a boundary catches.
    const consoleError = jest
      .spyOn(console, 'error')
      .mockImplementation(() => {});
    const {services} = await renderApp();
    jest
      .spyOn(services.screenWakeLock, 'acquireLock')
      .mockImplementationOnce(() => {
        throw new Error('The native module is null');
      });
    await openTab('Breathe');
    await pressButton('Start');
    consoleError.mockRestore();
  });

  it('shows an error screen', () => {
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  it('returns to Home on Retry', async () => {
    await pressButton('Retry');

    expect(getTab('Home')).toBeSelected();
  });
});

it('offers Retry after a failed query', async () => {
  const {database} = await renderApp({sessions: [{}]});
  jest
    .spyOn(database, 'execute')
    .mockRejectedValueOnce(new InjectedError('SQLITE_IOERR'));
  await pressButton('History');
  await pressButton('Retry');

  expect(screen.getByText('Box 4-4-4-4 · 1:00')).toBeOnTheScreen();
});
