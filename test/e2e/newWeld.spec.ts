import {
  SAMPLE_FITTINGS,
  SAMPLE_TRACEABILITY_CODE,
} from '../../dev/samples/fittings';
import {expect, test} from './support/fixtures';
import {Wizard} from './support/Wizard';

test.beforeEach(async ({phone, project, welder}) => {
  await phone.openAppAs(welder);
  await phone.openProject(project);
});

test('acceptance 4: a complete weld shows as synced, with its decoded type', async ({
  phone,
  project,
  welder,
}) => {
  await new Wizard(phone).recordWeld({label: 'Two labels', photoCount: 2});

  await phone.pressButton(/1248.*Coupler d110/);

  await expect(
    phone.app.getByRole('heading', {name: 'Coupler d110'}),
  ).toBeVisible();
  await expect(phone.getText('Synced')).toBeVisible();
  expect(await welder.listWelds(project)).toMatchObject([
    {
      ...SAMPLE_FITTINGS.coupler,
      traceabilityCode: SAMPLE_TRACEABILITY_CODE,
      unitSerial: 'EF-20417',
      unitWeldNo: 1248,
      result: 'ok',
      gpsAccuracyM: 4,
      receivedPhotoCount: 2,
    },
  ]);
});

test('acceptance 5: a weld without a photo cannot be saved', async ({
  phone,
  project,
  welder,
}) => {
  const wizard = new Wizard(phone);
  await wizard.advanceToPhotos();

  await phone.pressButton('Review and save');

  await expect(phone.getText('At least one photo required')).toBeVisible();
  await wizard.waitForStep(5);
  expect(await welder.listWelds(project)).toEqual([]);
});

test('acceptance 6: a weld saved offline is local, then syncs once', async ({
  phone,
  project,
  welder,
}) => {
  await phone.panel.setNetwork('offline');
  await new Wizard(phone).recordWeld();
  await expect(phone.getButton(/1248.*On this phone/)).toBeVisible();
  expect(await welder.listWelds(project)).toEqual([]);

  await phone.panel.setNetwork('online');

  await expect(
    phone.getButton(/1248.*(On this phone|Sending|Not sent)/),
  ).toBeHidden();
  await expect(phone.getButton(/1248/)).toHaveCount(1);
  await phone.pressButton(/1248/);
  await expect(phone.getText('Synced')).toBeVisible();
  expect(await welder.listWelds(project)).toMatchObject([
    {unitWeldNo: 1248, receivedPhotoCount: 1},
  ]);
});

test('a weld survives restarts during the fusion and after a photo', async ({
  phone,
  project,
  welder,
}) => {
  const wizard = new Wizard(phone);
  await wizard.advanceToWeld();
  await phone.panel.startWeld();
  await expect(phone.getText('Position found, ±4 m')).toBeVisible();

  await phone.openApp();
  await phone.panel.finishWeld();
  await phone.pressButton(/Weld 1248 is not saved yet/);
  await wizard.takePhotos(1);
  await phone.openApp();
  await phone.pressButton(/Unfinished weld/);
  await wizard.openReview();
  await wizard.saveWeld();

  await expect
    .poll(() => welder.listWelds(project))
    .toMatchObject([
      {
        unitWeldNo: 1248,
        isRecordSelected: false,
        gpsAccuracyM: 4,
        receivedPhotoCount: 1,
      },
    ]);
});
