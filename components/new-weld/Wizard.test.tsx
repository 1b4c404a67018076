import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {SAMPLE_FITTINGS} from '../../dev/samples/fittings';
import {POSITION_TIMEOUT_MS} from '../../models/draftPosition';
import {openPairedProject} from '../../test/wizardPage';

describe('weld step', () => {
  test('shows the remaining time while the unit welds', async () => {
    const {advanceToWeld, clock, runAction, unit} = await openPairedProject();
    await advanceToWeld();

    await runAction(() => unit.startWeld());
    await runAction(() => clock.advanceTime(2000));

    expect(screen.getByText('3:08')).toBeOnTheScreen();
  });

  test('keeps the screen awake until the record arrives', async () => {
    const {advanceToWeld, device, runAction, unit} = await openPairedProject();
    await advanceToWeld();
    expect(device.screenLock.getIsAwake()).toBe(true);

    await runAction(() => unit.finishWeld());

    expect(device.screenLock.getIsAwake()).toBe(false);
  });

  test('offers no way forward without a connected unit', async () => {
    const {advanceToWeld, runAction, unit} = await openPairedProject();
    await runAction(() => unit.setInRange(false));

    await advanceToWeld();

    expect(
      screen.getByRole('button', {name: 'Connect unit'}),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /^Next/})).toBeNull();
  });

  test('shows a failed result with its code on the next step', async () => {
    const {advanceToWeld, runAction, unit} = await openPairedProject();
    await advanceToWeld();

    await runAction(() => unit.finishWeld('failed', 'E21'));

    expect(
      screen.getByText('Weld 1248 failed · Error code E21'),
    ).toBeOnTheScreen();
  });

  test.each([true, false])(
    'leaves a saved weld out of the unit’s records when online is %s',
    async isOnline => {
      const page = await openPairedProject();
      await page.runAction(() => page.setOnline(isOnline));
      await page.recordWeld();
      await page.runAction(() => page.unit.finishWeld());
      await page.advanceToWeld();

      await page.press('Use a record from the unit');

      expect(
        await screen.findByRole('button', {name: /Weld 1249/}),
      ).toBeOnTheScreen();
      expect(screen.queryByRole('button', {name: /Weld 1248/})).toBeNull();
    },
  );

  test('announces the result to the screen reader', async () => {
    const {advanceToWeld, runAction, unit} = await openPairedProject();
    await advanceToWeld();

    await runAction(() => unit.finishWeld('failed', 'E07'));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Weld 1248 failed · Error code E07',
    );
  });

  test('explains a counter reset and offers the unit’s records', async () => {
    const {advanceToWeld, runAction, unit} = await openPairedProject();
    await advanceToWeld();

    await runAction(() => unit.resetCounter());

    expect(screen.getByText(/weld counter was reset/)).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: 'Use a record from the unit'}),
    ).toBeEnabled();
  });

  test('saves a confirmed record of the unit as selected', async () => {
    const page = await openPairedProject();
    await page.runAction(() => page.unit.finishWeld());
    await page.advanceToWeld();
    await page.press('Use a record from the unit');

    await page.press(/Weld 1248/);
    await page.press('Use this record');
    await page.takePhoto();
    await page.press('Review and save');
    await page.press('Save weld');

    expect(page.backend.state.welds).toMatchObject([
      {unitWeldNo: 1248, isRecordSelected: true},
    ]);
  });
});

describe('position step', () => {
  test('explains denied location and saves without a position', async () => {
    const page = await openPairedProject();
    page.device.permissions.setStatus('location', 'blocked');
    await page.advanceToPhotos();
    expect(screen.getByText('Location access is off')).toBeOnTheScreen();

    await page.press('Continue without position');
    await page.takePhoto();
    await page.press('Review and save');
    await page.press('Save weld');

    expect(page.backend.state.welds).toMatchObject([{lat: null, lng: null}]);
  });

  test('offers to continue without a position only after 30 s', async () => {
    const page = await openPairedProject();
    await page.advanceToBarcode();
    await page.typeBarcode(SAMPLE_FITTINGS.coupler.barcode);
    await page.press('Next: weld');
    await page.runAction(() => page.unit.finishWeld());
    expect(screen.getByRole('button', {name: 'Searching…'})).toBeDisabled();

    await page.runAction(() => page.clock.advanceTime(POSITION_TIMEOUT_MS));

    expect(
      screen.getByRole('button', {name: 'Continue without position'}),
    ).toBeEnabled();
  });
});

describe('photo step', () => {
  test('counts the cooling time down', async () => {
    const {advanceToPhotos, clock, runAction} = await openPairedProject();
    await advanceToPhotos();

    await runAction(() => clock.advanceTime(1000));

    expect(screen.getByText('Cooling, 14:59 left')).toBeOnTheScreen();
  });

  test('is blocked with a link to the settings when the camera is denied', async () => {
    const {advanceToWeld, device, press, runAction, unit} =
      await openPairedProject();
    await advanceToWeld();
    device.permissions.setStatus('camera', 'blocked');
    await runAction(() => unit.finishWeld());

    await press('Open settings');

    expect(device.permissions.getOpenSettingsCount()).toBe(1);
    expect(screen.queryByRole('button', {name: 'Take photo'})).toBeNull();
  });

  test('says so when a photo cannot be stored', async () => {
    const {advanceToPhotos, device, takePhoto} = await openPairedProject();
    await advanceToPhotos();
    device.files.setFreeBytes(0);

    await takePhoto();

    expect(
      screen.getByText(/check that the phone has free storage/),
    ).toBeOnTheScreen();
  });

  test('offers no sixth photo', async () => {
    const {advanceToPhotos, takePhoto} = await openPairedProject();
    await advanceToPhotos();

    for (let count = 0; count < 5; count++) {
      await takePhoto();
    }

    expect(screen.queryByRole('button', {name: 'Take photo'})).toBeNull();
  });
});
