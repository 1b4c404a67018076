import {expect, test} from './support/fixtures';
import {Wizard} from './support/Wizard';

test('a weld that a completed project refused arrives after reopening and Retry', async ({
  phone: welderPhone,
  secondPhone: managerPhone,
  manager,
  project,
  welder,
}) => {
  await welderPhone.openAppAs(welder);
  await welderPhone.openProject(project);
  await welderPhone.panel.setNetwork('offline');
  await new Wizard(welderPhone).recordWeld({photoCount: 2});

  await managerPhone.openAppAs(manager);
  await managerPhone.openProject(project);
  await managerPhone.pressButton('More actions');
  await managerPhone.pressButton('Mark completed');
  await expect(managerPhone.getText(/has all its photos/)).toBeVisible();
  await managerPhone.pressButton('Mark completed');
  await expect(managerPhone.getButton('Reopen')).toBeVisible();

  await welderPhone.panel.setNetwork('online');
  await welderPhone.openApp();
  await welderPhone.pressButton('Sync queue, 1 to send');
  await expect(welderPhone.getText('Project is completed')).toBeVisible();

  await managerPhone.pressButton('Reopen');
  await managerPhone.pressButton('Reopen project');
  await expect(managerPhone.getButton('New weld')).toBeVisible();
  await welderPhone.pressButton('Retry weld 1248');

  await expect(welderPhone.getText('Nothing to send')).toBeVisible();
  await expect(managerPhone.getButton(/1248.*Coupler d110/)).toBeVisible();
  expect(await manager.listWelds(project)).toMatchObject([
    {unitWeldNo: 1248, receivedPhotoCount: 2},
  ]);
});
