import {expect, test} from './support/fixtures';
import {Wizard} from './support/Wizard';

const RED = 'rgb(194, 36, 36)';

test('acceptance 8: three welds with a position have pins, and a pin opens its weld', async ({
  phone,
  manager,
  project,
}) => {
  await manager.addWeld(project, {lat: 48.521, lng: 9.057});
  await manager.addWeld(project, {lat: 48.522, lng: 9.058});
  await manager.addWeld(project, {
    lat: 48.523,
    lng: 9.059,
    result: 'aborted',
    unitWeldNo: 77,
  });
  await manager.addWeld(project, {lat: null, lng: null, gpsAccuracyM: null});
  await phone.openAppAs(manager);
  await phone.openProject(project);

  await phone.openTab('Map');

  await expect(phone.getButton(/^(OK|Aborted) weld$/)).toHaveCount(3);
  await expect(phone.getButton('1 weld has no position')).toBeVisible();
  await phone.pressButton('Aborted weld');
  await expect(phone.app.getByRole('heading', {name: 'Weld 77'})).toBeVisible();
});

test('acceptance 9: a failed weld shows E21 and has a red pin', async ({
  phone,
  welder,
  project,
}) => {
  await phone.openAppAs(welder);
  await phone.openProject(project);

  await new Wizard(phone).recordWeld({result: 'failed', errorCode: 'E21'});

  await expect(phone.getText('Failed · E21')).toBeVisible();
  await phone.openTab('Map');
  await expect(
    phone.getButton('Failed weld').getByTestId('pin-face'),
  ).toHaveCSS('background-color', RED);
});

test('a tap on welds that share one coordinate lists them', async ({
  phone,
  manager,
  project,
}) => {
  for (const result of ['ok', 'failed', 'ok'] as const) {
    await manager.addWeld(project, {result});
  }
  await phone.openAppAs(manager);
  await phone.openProject(project);
  await phone.openTab('Map');

  await phone.pressButton('Group of 3 welds, 1 failed');

  await expect(phone.getButton(/Coupler d110/)).toHaveCount(3);
});
