import {FAKE_STRAP, FakeStrapSource} from '../../../dev/strap/FakeStrapSource';
import {STRAP_SCENARIOS} from '../../../dev/strap/strapScenarios';
import {createStrapConnection} from '../../support/createStrapConnection';
import {createRepeatingScenario} from '../../support/createRepeatingScenario';

let connection;
let source;

beforeEach(() => {
  source = new FakeStrapSource(STRAP_SCENARIOS.constant);
  jest.spyOn(source, 'connectStrap');
  connection = createStrapConnection(source, FAKE_STRAP.id);
});

async function acquireLease() {
  const releaseLease = connection.acquireLease();
  await jest.advanceTimersByTimeAsync(2000);
  return releaseLease;
}

it('leaves an established link open after the last lease is released', async () => {
  const releaseLease = await acquireLease();
  releaseLease();

  expect(source.isConnected()).toBe(true);
});

it('cancels a pending attempt when the last lease is released', async () => {
  source.updateRadio({isInRange: false});
  const releaseLease = await acquireLease();
  releaseLease();

  expect(jest.getTimerCount()).toBe(0);
});

it('reconnects a lost strap while a lease is held', async () => {
  await acquireLease();
  source.updateRadio({isInRange: false});
  await jest.advanceTimersByTimeAsync(40_000);
  source.updateRadio({isInRange: true});
  await jest.advanceTimersByTimeAsync(2000);

  expect(connection.getState().status).toBe('connected');
});

it('does not reconnect without a lease', async () => {
  const releaseLease = await acquireLease();
  releaseLease();
  source.updateRadio({isInRange: false});
  await jest.advanceTimersByTimeAsync(5000);

  expect(source.connectStrap).toHaveBeenCalledTimes(1);
});

it('does not reconnect after an RR timeout on an open link', async () => {
  await acquireLease();
  source.setScenario(createRepeatingScenario([null]));
  await jest.advanceTimersByTimeAsync(20_000);

  expect(source.connectStrap).toHaveBeenCalledTimes(1);
});

it('reconnects when Bluetooth is switched on again', async () => {
  await acquireLease();
  source.updateRadio({adapterState: 'poweredOff'});
  await jest.advanceTimersByTimeAsync(5000);
  source.updateRadio({adapterState: 'poweredOn'});
  await jest.advanceTimersByTimeAsync(1000);

  expect(source.isConnected()).toBe(true);
});

it('stops a scan on entering the background, where timers may not run', async () => {
  source.updateRadio({isInRange: false});
  await acquireLease();
  await jest.advanceTimersByTimeAsync(15_000);
  connection.handleBackground();

  expect(jest.getTimerCount()).toBe(0);
});

it('reconnects on foreground while a lease is held', async () => {
  await acquireLease();
  connection.handleBackground();
  connection.handleForeground();
  await jest.advanceTimersByTimeAsync(1000);

  expect(source.isConnected()).toBe(true);
});

it('continues a first connection across an AppState change', async () => {
  connection = createStrapConnection(source, null);
  source.updateRadio({isInRange: false});
  await acquireLease();
  connection.pairStrap(FAKE_STRAP);
  connection.handleBackground();
  await jest.advanceTimersByTimeAsync(10_000);
  connection.handleForeground();
  source.updateRadio({isInRange: true});
  await jest.advanceTimersByTimeAsync(500);

  expect(connection.getState().status).toBe('connected');
});

it('closes a link that opens in the background at its first packet', async () => {
  source.updateRadio({isInRange: false});
  await acquireLease();
  connection.handleBackground();
  source.updateRadio({isInRange: true});
  await jest.advanceTimersByTimeAsync(1500);

  expect(source.isConnected()).toBe(false);
});
