import {isHiddenFromAccessibility, screen} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {createDailyReadings, seedResonanceResult} from '../support/records';
import {createTestInstall, launchApp, renderApp} from '../support/renderApp';
import {SCREEN_STATES} from './screenStates';

// A control is any visible host element that responds to a tap, a drag or text.
function listControls() {
  return screen.root
    .findAll(
      ({type, props}) =>
        typeof type === 'string' &&
        (props.onClick || props.onChange || props.onChangeText),
    )
    .filter(element => !isHiddenFromAccessibility(element))
    .map(({type, props}) => ({
      type,
      role: type === 'TextInput' ? 'textbox' : props.role,
      label: props.accessibilityLabel ?? props['aria-label'],
      minHeight: StyleSheet.flatten(props.style).minHeight,
    }));
}

function expectRolesAndLabels() {
  const controls = listControls();

  expect(controls).not.toEqual([]);
  expect(controls.filter(({role, label}) => !role || !label)).toEqual([]);
}

it('labels the control of the first-launch notice', async () => {
  await renderApp({settings: {noticeAcked: false}});

  expectRolesAndLabels();
});

describe.each(Object.entries(SCREEN_STATES))('%s', (_, openScreen) => {
  beforeEach(async () => {
    const {services, store} = await createTestInstall({
      isPaired: true,
      settings: {reminderTime: '06:30'},
      readings: createDailyReadings([40, 45, 50, 55, 60, 50]),
      sessions: [{}],
    });
    await seedResonanceResult(store, 5.5);
    await launchApp(services);
    await openScreen();
  });

  it('has a role and a label on every control', () => {
    expectRolesAndLabels();
  });

  it('has no tappable view below 48 dp', () => {
    expect(
      listControls().filter(
        ({type, minHeight = 0}) => type === 'View' && minHeight < 48,
      ),
    ).toEqual([]);
  });
});
