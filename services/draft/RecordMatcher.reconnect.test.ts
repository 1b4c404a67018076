import {
  OTHER_UNIT,
  startAtWeldStep,
  startDraftFixture,
  type DraftFixture,
} from '../../test/draftFixture';
import {flushPromises} from '../../test/fakes/manualClock';
import {RESPONSE_TIMEOUT_MS} from '../welding-unit/UnitLink';

async function returnToRange({unit, waitForSupervision}: DraftFixture) {
  unit.setInRange(true);
  await waitForSupervision();
}

it('stores no partial record when the link drops in the middle of one', async () => {
  const {device, finishWeld, getDraft} = await startAtWeldStep();
  device.bluetooth.injectRecordFault('dropLink');

  await finishWeld();

  expect(getDraft().record).toBeNull();
});

it('reads the full record after a drop in the middle of it', async () => {
  const {device, finishWeld, getDraft, waitForSupervision} =
    await startAtWeldStep();
  device.bluetooth.injectRecordFault('dropLink');
  await finishWeld('failed', 'E21');

  await waitForSupervision();

  expect(getDraft().record).toMatchObject({
    unitWeldNo: 1248,
    durationS: 190,
    errorCode: 'E21',
  });
});

it('requests the record again after a corrupt frame', async () => {
  const {clock, device, finishWeld, getDraft} = await startAtWeldStep();
  device.bluetooth.injectRecordFault('corruptFrame');
  await finishWeld();

  await clock.advanceTime(RESPONSE_TIMEOUT_MS);

  expect(getDraft().record).toMatchObject({
    unitWeldNo: 1248,
    coolingTimeS: 900,
  });
});

it('keeps waiting when the latest record after a reconnect is the previous weld', async () => {
  const fixture = await startDraftFixture();
  await fixture.finishWeld();
  await fixture.advanceToWeld();
  fixture.unit.setInRange(false);

  await returnToRange(fixture);

  expect(fixture.getPhase()).toBe('waiting');
});

it("gets its own record when another crew's weld also finished meanwhile", async () => {
  const fixture = await startAtWeldStep();
  fixture.unit.setInRange(false);
  await fixture.finishWeld('failed');
  await fixture.finishWeld('ok');

  await returnToRange(fixture);

  expect(fixture.getDraft().record).toMatchObject({
    unitWeldNo: 1248,
    result: 'failed',
  });
});

it('never takes the record with the expected number from another unit', async () => {
  const {connectUnit, device, getPhase, waitForSupervision} =
    await startAtWeldStep();
  await connectUnit(OTHER_UNIT);

  device.bluetooth.getUnit(OTHER_UNIT.serial).finishWeld();
  await waitForSupervision();

  expect(getPhase()).toBe('otherUnit');
});

it('accepts the record of another unit once the user has chosen it', async () => {
  const {connectUnit, device, draftService, getDraft} = await startAtWeldStep();
  await connectUnit(OTHER_UNIT);
  await draftService.resetBaseline();
  await flushPromises();

  device.bluetooth.getUnit(OTHER_UNIT.serial).finishWeld();
  await flushPromises();

  expect(getDraft().record?.unitSerial).toBe(OTHER_UNIT.serial);
});

it('says so when the unit has overwritten the expected record', async () => {
  const fixture = await startAtWeldStep();
  fixture.unit.setInRange(false);
  await fixture.finishWeld();
  await fixture.finishWeld();
  fixture.unit.store.setState(({records}) => ({records: records.slice(1)}));

  await returnToRange(fixture);

  expect(fixture.getPhase()).toBe('recordMissing');
});

it('says so when the unit lost power mid-weld and stored no record', async () => {
  const fixture = await startAtWeldStep();
  fixture.unit.startWeld();
  fixture.unit.store.setState({isInRange: false, runningWeld: null});

  await returnToRange(fixture);

  expect(fixture.getPhase()).toBe('recordMissing');
});

it('says so when the expected record is malformed', async () => {
  const {finishWeld, getPhase} = await startAtWeldStep();

  await finishWeld('failed', 'E'.repeat(17));

  expect(getPhase()).toBe('recordMissing');
});
