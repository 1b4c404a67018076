import {millisecondsInDay} from 'date-fns/constants';

import {SAMPLE_FITTINGS} from '../../dev/samples/fittings';
import {acceptSelectedRecord} from '../../models/draftRecord';
import {getCoolingEndMs} from '../../models/weld';
import {startAtWeldStep, startDraftFixture} from '../../test/draftFixture';
import {flushPromises} from '../../test/fakes/manualClock';

const DURATION_MS = 190_000;

describe('automatic matching', () => {
  it('accepts the next record of the unit', async () => {
    const {finishWeld, getDraft} = await startAtWeldStep();

    await finishWeld();

    expect(getDraft()).toMatchObject({
      isRecordSelected: false,
      record: {unitSerial: 'EF-20417', unitWeldNo: 1248, result: 'ok'},
    });
  });

  it.each(['failed', 'aborted'] as const)(
    'keeps the result %s with its error code',
    async result => {
      const {finishWeld, getDraft} = await startAtWeldStep();

      await finishWeld(result, 'E21');

      expect(getDraft().record).toMatchObject({result, errorCode: 'E21'});
    },
  );

  it('does not wait for the unit until the baseline is stored', async () => {
    const {advanceToBarcode, device, enterWeldStep, getPhase} =
      await startDraftFixture();
    await advanceToBarcode();
    device.storage.setFull(true);

    await enterWeldStep();

    expect(getPhase()).toBe('preparing');
  });

  it('keeps the first record when the unit makes another weld', async () => {
    const {finishWeld, getDraft} = await startAtWeldStep();
    await finishWeld('failed');

    await finishWeld('ok');

    expect(getDraft().record).toMatchObject({
      unitWeldNo: 1248,
      result: 'failed',
    });
  });

  it('locks the barcode with the record', async () => {
    const {finishWeld, getDraft, scanBarcode} = await startAtWeldStep();
    await finishWeld();

    await scanBarcode(SAMPLE_FITTINGS.elbow.barcode);

    expect(getDraft().barcode?.code).toBe(SAMPLE_FITTINGS.coupler.barcode);
  });

  it('ignores a weld made after the user went back to the barcode', async () => {
    const {draftService, finishWeld, getDraft} = await startAtWeldStep();
    await draftService.goToStep('barcode');

    await finishWeld();

    expect(getDraft().record).toBeNull();
  });

  it('keeps waiting for a running weld when the user goes back', async () => {
    const {draftService, finishWeld, getDraft, unit} = await startAtWeldStep();
    unit.startWeld();
    await draftService.goToStep('barcode');

    await finishWeld();

    expect(getDraft().record?.unitWeldNo).toBe(1248);
  });

  it('reads the record while the wizard is closed', async () => {
    const {closeWizard, finishWeld, getDraft} = await startAtWeldStep();
    closeWizard();

    await finishWeld();

    expect(getDraft().record?.unitWeldNo).toBe(1248);
  });

  it('reads the record on return to the foreground after the phone was locked', async () => {
    const {device, getDraft, unit} = await startAtWeldStep();
    device.appLifecycle.setForeground(false);
    device.bluetooth.dropLink();
    unit.finishWeld();

    device.appLifecycle.setForeground(true);
    await flushPromises();

    expect(getDraft().record?.unitWeldNo).toBe(1248);
  });

  it('reads the record of a weld that finished while the app was not running', async () => {
    const fixture = await startAtWeldStep();
    fixture.stopApp();
    fixture.unit.finishWeld();

    const {getDraft} = await startDraftFixture(fixture);

    expect(getDraft().record?.unitWeldNo).toBe(1248);
  });
});

describe('records that need a confirmation', () => {
  it('does not accept a weld that was already running at step 3', async () => {
    const {advanceToWeld, finishWeld, getDraft, unit} =
      await startDraftFixture();
    unit.startWeld();
    await advanceToWeld();

    await finishWeld();

    expect(getDraft().record).toBeNull();
  });

  it('lets the record of a weld started before step 3 be selected', async () => {
    const {advanceToWeld, draftService, finishWeld, getDraft} =
      await startDraftFixture();
    await finishWeld();
    await advanceToWeld();
    const records = await draftService.matcher.readRecentRecords();

    await draftService.update(draft =>
      records.reduce(acceptSelectedRecord, draft),
    );

    expect(getDraft()).toMatchObject({
      isRecordSelected: true,
      record: {unitWeldNo: 1248},
    });
  });

  it('accepts nothing after a counter reset, even when the expected number returns', async () => {
    const {advanceToWeld, finishWeld, getPhase, unit} =
      await startDraftFixture();
    unit.resetCounter();
    await finishWeld();
    await advanceToWeld();

    unit.resetCounter();
    await flushPromises();
    await finishWeld();
    await finishWeld();

    expect(getPhase()).toBe('counterReset');
  });
});

describe('wrong clocks', () => {
  it("derives the start from the record's age when the unit's clock says 2000-01-01", async () => {
    const {clock, finishWeld, getDraft, unit} = await startAtWeldStep();
    unit.setUnitTime(Date.parse('2000-01-01T00:03:10Z'));

    await finishWeld();

    expect(getDraft().record).toMatchObject({
      startedAt: new Date(clock.getTimeMs() - DURATION_MS).toISOString(),
      unitStartedAt: '2000-01-01T00:00:00.000Z',
    });
  });

  it("times the weld and its cooling by the server when the phone's clock is a day ahead", async () => {
    const {clock, finishWeld, getDraft, services} = await startAtWeldStep();
    const trueTimeMs = clock.getTimeMs();
    clock.setTimeMs(trueTimeMs + millisecondsInDay);
    services.serverClock.recordServerTime(trueTimeMs);

    await finishWeld();

    const {record} = getDraft();
    expect(record?.startedAt).toBe(
      new Date(trueTimeMs - DURATION_MS).toISOString(),
    );
    expect(record && getCoolingEndMs(record)).toBe(trueTimeMs + 900_000);
  });
});
