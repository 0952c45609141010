import {screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';
import {pressButton} from '../support/userActions';

it.each([
  [1, true],
  [0, false],
])(
  'renders %i buttons under "Bluetooth is off" when canOpenSettings returns %s',
  async (expectedCount, canOpenSettings) => {
    const {services} = await renderApp({radio: {adapterState: 'poweredOff'}});
    services.systemSettings.canOpenSettings.mockReturnValue(canOpenSettings);
    await pressButton('Pair a strap');

    expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen();
    expect(
      screen.queryAllByRole('button', {name: 'Open settings'}),
    ).toHaveLength(expectedCount);
  },
);
