import {screen} from '@testing-library/react-native';
import {version} from '../../app.json';
import {renderApp} from '../support/renderApp';
import {openTab, pressButton} from '../support/userActions';

beforeEach(async () => {
  await renderApp();
  await openTab('Settings');
  await pressButton(/^About · Wellness notice/);
});

it.each([
  ['version', `Lullbeat ${version}`],
  ['wellness notice', /^Lullbeat is not a medical device/],
  ['privacy policy', /It contains health data and is not encrypted/],
])('shows the %s', (_, expectedText) => {
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  [/^MIT License/, 'i18next'],
  [/^MIT License/, 'Hermes'],
  [/^Apache License/, 'RxAndroidBle'],
])('expands %s to a list with %s', async (licenseName, libraryName) => {
  await pressButton(licenseName);

  expect(screen.getByText(libraryName)).toBeOnTheScreen();
});

it('shows the text of an expanded license', async () => {
  await pressButton(/^MIT License/);

  expect(screen.getByText(/^Permission is hereby granted/)).toBeOnTheScreen();
});

it('collapses a license on a second tap', async () => {
  await pressButton(/^MIT License/);
  await pressButton(/^MIT License/);

  expect(screen.queryByText('Hermes')).toBeNull();
});
