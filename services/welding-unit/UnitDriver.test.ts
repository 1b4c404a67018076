import {DEFAULT_UNIT, FakeBluetooth} from '../../test/fakes/FakeBluetooth';
import {createFakeDevice} from '../../test/fakes/fakeDevice';
import {flushPromises} from '../../test/fakes/manualClock';
import {SUPERVISION_INTERVAL_MS, UnitDriver} from './UnitDriver';
import {RESPONSE_TIMEOUT_MS} from './UnitLink';

const IDENTITY = {peripheralId: 'EF-20417', name: 'Van 2', serial: null};

function createDevice(unitOptions = DEFAULT_UNIT) {
  const device = createFakeDevice();
  return {...device, bluetooth: new FakeBluetooth(device.clock, [unitOptions])};
}

async function connectDriver(device = createDevice()) {
  const driver = new UnitDriver(device);
  const release = driver.acquire();
  await driver.connect(IDENTITY);
  return {
    ...device,
    device,
    driver,
    release,
    getConnection: () => driver.store.getState().connection,
  };
}

it('reads the serial and the status when it connects', async () => {
  const {getConnection} = await connectDriver();

  expect(getConnection()).toMatchObject({
    phase: 'connected',
    serial: 'EF-20417',
    status: {isWelding: false, weldNo: 1247},
  });
});

it('follows the live status of a weld', async () => {
  const {bluetooth, clock, getConnection} = await connectDriver();

  bluetooth.getUnit().startWeld();
  await clock.advanceTime(3000);

  expect(getConnection()).toMatchObject({
    status: {isWelding: true, elapsedS: 3, plannedDurationS: 190},
  });
});

it('leaves Bluetooth untouched until it is acquired', () => {
  const driver = new UnitDriver(createDevice());

  expect(driver.store.getState().bluetooth).toBeNull();
});

it('connects to the remembered unit after a restart', async () => {
  const {device} = await connectDriver();
  const driver = new UnitDriver(device);

  driver.acquire();
  await flushPromises();

  expect(driver.store.getState()).toMatchObject({
    unit: {name: 'Van 2'},
    connection: {phase: 'connected'},
  });
});

it('reconnects when the unit returns to range', async () => {
  const {bluetooth, clock, getConnection} = await connectDriver();
  bluetooth.getUnit().setInRange(false);
  await clock.advanceTime(5 * SUPERVISION_INTERVAL_MS);

  bluetooth.getUnit().setInRange(true);
  await clock.advanceTime(SUPERVISION_INTERVAL_MS);

  expect(getConnection().phase).toBe('connected');
});

it('reconnects when Bluetooth is switched on again', async () => {
  const {bluetooth, getConnection} = await connectDriver();
  bluetooth.setState('off');

  bluetooth.setState('on');
  await flushPromises();

  expect(getConnection().phase).toBe('connected');
});

it('does not reconnect without the Bluetooth permission', async () => {
  const {bluetooth, clock, getConnection, permissions} = await connectDriver();
  permissions.setStatus('bluetooth', 'requestable');

  bluetooth.dropLink();
  await clock.advanceTime(SUPERVISION_INTERVAL_MS);

  expect(getConnection().phase).toBe('reconnecting');
});

it('reports a drop once, with no data of the unit', async () => {
  const {bluetooth, clock, crashReporter} = await connectDriver();

  bluetooth.getUnit().setInRange(false);
  await clock.advanceTime(5 * SUPERVISION_INTERVAL_MS);

  expect(crashReporter.failures).toEqual([
    {area: 'bluetooth', code: 'link_lost'},
  ]);
});

it('drops a link whose unit no longer answers', async () => {
  const device = createDevice();
  const connection = await device.bluetooth.connect('EF-20417');
  jest.spyOn(device.bluetooth, 'connect').mockResolvedValueOnce(connection);
  await connectDriver(device);

  jest.spyOn(connection, 'write').mockResolvedValue();
  await device.clock.advanceTime(
    SUPERVISION_INTERVAL_MS + 3 * RESPONSE_TIMEOUT_MS,
  );

  expect(device.crashReporter.failures).toEqual([
    {area: 'bluetooth', code: 'response_timeout'},
  ]);
});

it('stays disconnected after the user disconnects', async () => {
  const {clock, driver, getConnection} = await connectDriver();

  driver.disconnect();
  await clock.advanceTime(SUPERVISION_INTERVAL_MS);

  expect(getConnection().phase).toBe('disconnected');
});

it('abandons an attempt that the user cancels', async () => {
  const driver = new UnitDriver(createDevice());

  const attempt = driver.connect(IDENTITY);
  driver.disconnect();
  await attempt;

  expect(driver.store.getState().connection.phase).toBe('disconnected');
});

it('runs no timer once it is released', async () => {
  const {clock, release} = await connectDriver();

  release();

  expect(clock.getTimerCount()).toBe(0);
});

it('ends in an error when the chosen unit does not answer', async () => {
  const device = createDevice();
  device.bluetooth.getUnit().setInRange(false);

  const {getConnection} = await connectDriver(device);

  expect(getConnection()).toEqual({phase: 'error', reason: 'unreachable'});
});

it('refuses a unit with another profile version', async () => {
  const {getConnection} = await connectDriver(
    createDevice({...DEFAULT_UNIT, profileVersion: 2}),
  );

  expect(getConnection()).toEqual({phase: 'error', reason: 'incompatible'});
});
