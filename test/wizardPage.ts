import {act, fireEvent, screen} from '@testing-library/react-native';

import {SAMPLE_FITTINGS} from '../dev/samples/fittings';
import {writePairedUnit} from '../services/welding-unit/pairedUnitStorage';
import {DEFAULT_UNIT} from './fakes/FakeBluetooth';
import {flushPromises} from './fakes/manualClock';
import {renderApp} from './renderApp';
import {
  createTestEnvironment,
  type TestEnvironment,
  type TestEnvironmentOptions,
} from './testEnvironment';
import {runAction} from './userActions';

/** Drives the wizard of the whole app in Jest, and counts the taps. */
export function createWizardPage(environment: TestEnvironment) {
  const {device} = environment;
  let tapCount = 0;

  const page = {
    ...environment,
    runAction,
    unit: device.bluetooth.getUnit(),
    getTapCount: () => tapCount,

    async press(name: string | RegExp, role = 'button') {
      // An empty Live tab repeats the header's New weld action.
      const [element] = await screen.findAllByRole(role, {name});
      tapCount += 1;
      fireEvent.press(element!); // findAllByRole rejects without a match.
      await act(flushPromises);
    },
    rememberUnit: ({name, serial} = DEFAULT_UNIT) =>
      writePairedUnit(device.storage, {
        peripheralId: serial,
        name,
        serial,
        lastConnectedAt: '2026-06-30T15:00:00Z',
      }),

    async openProject(name = /Bypass Road North/) {
      await renderApp(environment);
      await page.press(name);
      tapCount = 0;
    },
    async advanceToBarcode() {
      await page.press('New weld');
      for (const name of [/Peel/, /Clean/, /Install/]) {
        await page.press(name, 'checkbox');
      }
    },
    /** Holds the label in view for two frames, then delivers a good GPS fix. */
    async scanBarcode(value: string = SAMPLE_FITTINGS.coupler.barcode) {
      await runAction(() =>
        device.camera.emitFrame([{symbology: 'itf', value}]),
      );
      await runAction(() =>
        device.camera.emitFrame([{symbology: 'itf', value}]),
      );
      await runAction(() => device.location.emitFix());
    },
    async typeBarcode(text: string) {
      await page.press('Type it instead');
      fireEvent.changeText(screen.getByLabelText('Fitting barcode'), text);
      await page.press('Use this code');
    },
    async advanceToWeld() {
      await page.advanceToBarcode();
      await page.scanBarcode();
      await page.press(/^(Next: weld|Confirm new joint|Weld anyway)$/);
    },
    async advanceToPhotos() {
      await page.advanceToWeld();
      await runAction(() => page.unit.finishWeld());
    },
    async takePhoto() {
      await page.press('Take photo');
      await page.press('Capture');
    },
    async advanceToReview() {
      await page.advanceToPhotos();
      await page.takePhoto();
      await page.press('Review and save');
    },
    async recordWeld() {
      await page.advanceToReview();
      await page.press('Save weld');
    },
  };
  return page;
}

/** Starts at Live, on a phone that remembers the default unit. */
export async function openPairedProject(options?: TestEnvironmentOptions) {
  const page = createWizardPage(await createTestEnvironment(options));
  await page.rememberUnit();
  await page.openProject();
  return page;
}
