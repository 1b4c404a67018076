import {screen} from '@testing-library/react-native';

import {
  SAMPLE_FITTINGS,
  SAMPLE_TRACEABILITY_CODE,
} from '../../../dev/samples/fittings';
import {formatBarcode} from '../../../models/barcode';
import {WRITE_DELAY_MS} from '../../../services/queries/queryPersistence';
import {buildWeld} from '../../../test/factories';
import {DEFAULT_FIX} from '../../../test/fakes/fakeLocation';
import {openPairedProject} from '../../../test/wizardPage';

const {coupler, elbow} = SAMPLE_FITTINGS;

async function openBarcodeStep() {
  const page = await openPairedProject();
  await page.advanceToBarcode();
  return page;
}

test('shows the decoded fitting and confirms the scan with a haptic', async () => {
  const {device, scanBarcode} = await openBarcodeStep();

  await scanBarcode(elbow.barcode);

  expect(screen.getByText('Elbow d63')).toBeOnTheScreen();
  expect(screen.getByText(/Manufacturer GF/)).toBeOnTheScreen();
  expect(device.haptics.triggeredKinds).toContain('success');
});

test('shows the traceability label in its own field', async () => {
  const {device, runAction} = await openBarcodeStep();

  await runAction(() =>
    device.camera.emitFrame([
      {symbology: 'other', value: SAMPLE_TRACEABILITY_CODE},
    ]),
  );

  expect(
    screen.getByText(formatBarcode(SAMPLE_TRACEABILITY_CODE)),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Next: weld'})).toBeDisabled();
});

test('replaces the barcode after Scan again', async () => {
  const {press, scanBarcode} = await openBarcodeStep();
  await scanBarcode(coupler.barcode);

  await press('Scan again');
  await scanBarcode(elbow.barcode);

  expect(screen.getByText('Elbow d63')).toBeOnTheScreen();
});

test('switches the torch on', async () => {
  const {device, press} = await openBarcodeStep();

  await press('Switch the light on');

  expect(device.camera.getIsTorchOn()).toBe(true);
});

test('gives the count of a typed code that is too short', async () => {
  const {typeBarcode} = await openBarcodeStep();

  await typeBarcode('9501 0732');

  expect(screen.getByText(/This one has 8\./)).toBeOnTheScreen();
});

test('lets a typed code with a wrong check digit be kept as unknown', async () => {
  const {press, typeBarcode} = await openBarcodeStep();
  await typeBarcode(`${coupler.barcode.slice(0, -1)}0`);
  expect(screen.getByText(/Check for a typo/)).toBeOnTheScreen();

  await press('Keep it as an unknown fitting');

  expect(screen.getByRole('button', {name: 'Next: weld'})).toBeEnabled();
});

test('accepts a typed code, and warns before the weld, when the camera is denied', async () => {
  const {advanceToBarcode, device, typeBarcode} = await openPairedProject();
  device.permissions.setStatus('camera', 'blocked');
  await advanceToBarcode();

  await typeBarcode(formatBarcode(coupler.barcode));

  expect(screen.getByText('Coupler d110')).toBeOnTheScreen();
  expect(
    screen.getByText(/Allow the camera before you weld/),
  ).toBeOnTheScreen();
});

test('says so when the camera does not start', async () => {
  const {advanceToBarcode, device} = await openPairedProject();
  device.camera.setAvailable(false);

  await advanceToBarcode();

  expect(screen.getByText(/The camera did not start/)).toBeOnTheScreen();
});

test('warns before the weld when storage is low', async () => {
  const {advanceToBarcode, device} = await openPairedProject();
  device.files.setFreeBytes(5_000_000);

  await advanceToBarcode();

  expect(screen.getByText('Storage is almost full')).toBeOnTheScreen();
});

test('warns about a repeat from the cached project after an offline restart', async () => {
  const earlierWeld = buildWeld({
    ...coupler,
    lat: DEFAULT_FIX.lat + 0.001,
    lng: DEFAULT_FIX.lng,
  });
  const page = await openPairedProject({welds: [earlierWeld]});
  await page.runAction(() => page.clock.advanceTime(WRITE_DELAY_MS));
  screen.unmount();
  page.setOnline(false);
  await page.openProject();
  await page.advanceToBarcode();

  await page.scanBarcode();

  expect(screen.getByText('1 OK weld with this barcode')).toBeOnTheScreen();
  expect(screen.getByText(/The nearest is 111 m away/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Next: weld'})).toBeNull();
});

test('gives no distance from a rough position', async () => {
  const page = await openPairedProject({
    welds: [
      buildWeld({...coupler, lat: DEFAULT_FIX.lat, lng: DEFAULT_FIX.lng}),
    ],
  });
  await page.advanceToBarcode();
  await page.typeBarcode(coupler.barcode);

  await page.runAction(() => page.device.location.emitFix({accuracyM: 2000}));

  expect(screen.getByText('1 OK weld with this barcode')).toBeOnTheScreen();
  expect(screen.queryByText(/m away/)).toBeNull();
});

test('calls a queued weld at the same position a probable repeat', async () => {
  const page = await openPairedProject();
  await page.runAction(() => page.setOnline(false));
  await page.recordWeld();
  await page.advanceToBarcode();

  await page.scanBarcode();

  expect(
    screen.getByText('This joint may be welded already'),
  ).toBeOnTheScreen();
});
