import {millisecondsInDay, millisecondsInMinute} from 'date-fns/constants';

import {buildWeldInput} from '../../models/draft';
import {
  POSITION_TIMEOUT_MS,
  PRESENCE_WINDOW_MS,
} from '../../models/draftPosition';
import {startAtWeldStep, startDraftFixture} from '../../test/draftFixture';
import {flushPromises} from '../../test/fakes/manualClock';

const JOINT = {lat: 48.5, lng: 9.1};
const VAN = {lat: 48.501, lng: 9.101};

async function startAtPositionStep() {
  const fixture = await startAtWeldStep();
  await fixture.finishWeld();
  return fixture;
}

it('watches the location only while the wizard is open', async () => {
  const {closeWizard, device} = await startAtWeldStep();
  expect(device.location.getWatcherCount()).toBe(1);

  closeWizard();

  expect(device.location.getWatcherCount()).toBe(0);
});

it('ignores a fix measured before the scan', async () => {
  const {clock, emitFix, getDraft} = await startAtWeldStep();

  await emitFix({timestampMs: clock.getTimeMs() - 1000});

  expect(getDraft().position).toBeNull();
});

it('ignores an accurate fix that is 20 minutes old', async () => {
  const {clock, emitFix, getDraft} = await startAtPositionStep();

  await emitFix({
    accuracyM: 3,
    timestampMs: clock.getTimeMs() - 20 * millisecondsInMinute,
  });

  expect(getDraft().position).toBeNull();
});

it('never stores the coordinate 0, 0', async () => {
  const {emitFix, getDraft} = await startAtPositionStep();

  await emitFix({lat: 0, lng: 0});

  expect(getDraft().position).toBeNull();
});

it("accepts a fix with satellite time when the phone's clock is a day ahead", async () => {
  const {clock, emitFix, getDraft, services} = await startAtWeldStep();
  const trueTimeMs = clock.getTimeMs() - millisecondsInDay;
  services.serverClock.recordServerTime(trueTimeMs);

  await emitFix({...JOINT, timestampMs: trueTimeMs});

  expect(getDraft().position).toMatchObject(JOINT);
});

it('freezes at the first good fix after the weld starts', async () => {
  const {emitFix, getDraft, unit} = await startAtWeldStep();
  await emitFix(VAN);
  unit.startWeld();

  await emitFix({...JOINT, accuracyM: 25});
  await emitFix({...VAN, accuracyM: 2});

  expect(getDraft().position).toMatchObject(JOINT);
});

it('keeps the good fix of the scan when none arrives during the weld', async () => {
  const {emitFix, finishWeld, getDraft} = await startAtWeldStep();
  await emitFix(JOINT);
  await finishWeld();

  await emitFix({...VAN, accuracyM: 2});

  expect(getDraft()).toMatchObject({step: 'photos', position: JOINT});
});

it('ignores a fix taken long after the scan while no weld is running', async () => {
  const {clock, emitFix, getDraft} = await startAtWeldStep();
  clock.setTimeMs(clock.getTimeMs() + PRESENCE_WINDOW_MS + 1);

  await emitFix(VAN);

  expect(getDraft().position).toBeNull();
});

it('does not search by itself when the draft is resumed long after the weld', async () => {
  const {clock, closeWizard, emitFix, getDraft, openWizard} =
    await startAtPositionStep();
  closeWizard();
  clock.setTimeMs(clock.getTimeMs() + 60 * millisecondsInMinute);
  await openWizard();

  await emitFix(VAN);

  expect(getDraft().position).toBeNull();
});

it('advances past the position step on a good fix', async () => {
  const {emitFix, getDraft} = await startAtPositionStep();

  await emitFix(JOINT);

  expect(getDraft().step).toBe('photos');
});

it('keeps the most accurate poor fix when the search times out after 30 s', async () => {
  const {clock, draftService, emitFix, getDraft} = await startAtPositionStep();
  await emitFix({accuracyM: 40});
  await emitFix({accuracyM: 90});

  await clock.advanceTime(POSITION_TIMEOUT_MS);

  expect(draftService.position.store.getState().search).toBeNull();
  expect(getDraft()).toMatchObject({
    step: 'position',
    position: {accuracyM: 40},
  });
});

it('replaces an accurate position on Retry, even with a less accurate one', async () => {
  const {clock, draftService, emitFix, getDraft} = await startAtPositionStep();
  await emitFix(VAN);
  await draftService.goToStep('position');
  await clock.advanceTime(1000);

  draftService.position.retry();
  await emitFix({...JOINT, accuracyM: 40});

  expect(getDraft().position).toMatchObject(JOINT);
});

it('explains approximate location and keeps its fix with the true accuracy', async () => {
  const {advanceToWeld, device, draftService, emitFix, getDraft} =
    await startDraftFixture();
  device.permissions.setStatus('location', 'approximate');
  await advanceToWeld();

  await emitFix({accuracyM: 2000});

  expect(draftService.position.store.getState().problem).toBe('approximate');
  expect(getDraft().position?.accuracyM).toBe(2000);
});

it('saves without a position when location services are off', async () => {
  const {device, draftService, getDraft} = await startAtPositionStep();
  device.location.emitError('unavailable');

  await draftService.addPhoto('file:///temporary/capture.jpg');

  expect(draftService.position.store.getState().problem).toBe('unavailable');
  expect(buildWeldInput(getDraft())).toMatchObject({
    lat: null,
    lng: null,
    gpsAccuracyM: null,
  });
});

it('starts watching when the permission is granted in the settings', async () => {
  const {advanceToWeld, device, emitFix, getDraft} = await startDraftFixture();
  device.permissions.setStatus('location', 'blocked');
  await advanceToWeld();

  device.appLifecycle.setForeground(false);
  device.permissions.setStatus('location', 'granted');
  device.appLifecycle.setForeground(true);
  await flushPromises();
  await emitFix(JOINT);

  expect(getDraft().position).toMatchObject(JOINT);
});

it('reports the location as denied when the user refuses the prompt', async () => {
  const {advanceToBarcode, device, draftService} = await startDraftFixture();
  device.permissions.setStatus('location', 'requestable');
  device.permissions.setPromptAnswer('blocked');

  await advanceToBarcode();

  expect(draftService.position.store.getState().problem).toBe('denied');
});
