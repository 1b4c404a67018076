import fc from 'fast-check';

import {
  OTHER_UNIT,
  restartApp,
  startAtWeldStep,
  type DraftFixture,
} from '../../test/draftFixture';
import {RESPONSE_TIMEOUT_MS} from '../welding-unit/UnitLink';

it('ends with its own record after any sequence of faults, restarts and other welds', async () => {
  const actions: Record<string, (fixture: DraftFixture) => unknown> = {
    finishWeld: ({unit}) => unit.finishWeld('ok'),
    finishOtherUnitWeld: ({device}) =>
      device.bluetooth.getUnit(OTHER_UNIT.serial).finishWeld('ok'),
    connectOtherUnit: ({connectUnit}) => connectUnit(OTHER_UNIT),
    leaveRange: ({unit}) => unit.setInRange(false),
    returnToRange({unit, waitForSupervision}) {
      unit.setInRange(true);
      return waitForSupervision();
    },
    dropInRecord: ({device}) => device.bluetooth.injectRecordFault('dropLink'),
    corruptFrame: ({device}) =>
      device.bluetooth.injectRecordFault('corruptFrame'),
    fillStorage: ({device}) => device.storage.setFull(true),
    closeWizard: ({closeWizard}) => closeWizard(),
  };
  const sequences = fc.array(
    fc.constantFrom('restart', ...Object.keys(actions)),
    {maxLength: 10},
  );

  await fc.assert(
    fc.asyncProperty(sequences, async names => {
      let fixture = await startAtWeldStep();
      for (const name of names) {
        fixture = name === 'restart' ? await restartApp(fixture) : fixture;
        await actions[name]?.(fixture);
      }
      fixture.unit.setInRange(true);
      await fixture.finishWeld();
      await fixture.connectUnit();
      await fixture.clock.advanceTime(4 * RESPONSE_TIMEOUT_MS);

      expect(fixture.getDraft().record).toMatchObject({
        unitSerial: 'EF-20417',
        unitWeldNo: 1248,
      });
      fixture.stopApp();
    }),
    {seed: 1248, numRuns: 100},
  );
});
