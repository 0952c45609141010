import {screen} from '@testing-library/react-native';
import {advanceSeconds, suspendAppUntil} from '../support/clock';
import {renderApp} from '../support/renderApp';
import {openTab, pressButton} from '../support/userActions';

beforeEach(async () => {
  await renderApp();
  await openTab('Training');
});

async function trainFiveMinutes() {
  await pressButton('Start training');
  await advanceSeconds(3 + 300);
  await pressButton('Done');
}

it('starts in week 1', () => {
  expect(screen.getByText('Week 1')).toBeOnTheScreen();
});

it('starts with a streak of 0', () => {
  expect(screen.getByLabelText('Training streak, 0 days')).toBeOnTheScreen();
});

it('has a streak of 1 after 5 training minutes', async () => {
  await trainFiveMinutes();

  expect(screen.getByLabelText('Training streak, 1 day')).toBeOnTheScreen();
});

it('resets the streak after a missed day', async () => {
  await trainFiveMinutes();
  await suspendAppUntil('2027-01-06T00:01');

  expect(screen.getByLabelText('Training streak, 0 days')).toBeOnTheScreen();
});
