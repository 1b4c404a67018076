import {getData} from './support/Account';
import {expect, test} from './support/fixtures';
import type {Phone} from './support/Phone';

const selectOption = (phone: Phone, name: string) =>
  phone.app.getByRole('radio', {name}).click();

test('acceptance 10: a DSV export with "|" has a header row and five rows', async ({
  phone,
  manager,
  project,
}) => {
  for (let unitWeldNo = 1; unitWeldNo <= 5; unitWeldNo += 1) {
    await manager.addWeld(project, {unitWeldNo});
  }
  await phone.openAppAs(manager);
  await phone.openProject(project);

  await phone.pressButton('Export');
  await selectOption(phone, 'DSV');
  await selectOption(phone, 'Bar |');
  const file = await phone.captureSharedFile(() =>
    phone.pressButton('Export 5 welds'),
  );

  const rows = new TextDecoder()
    .decode(file.content)
    .trimEnd()
    .split('\r\n')
    .map(line => line.split('|'));
  expect(file.name).toMatch(/^Bypass-Road-North_[\d_-]+\.dsv$/);
  expect(rows.map(row => row[0])).toEqual(['Weld no', '1', '2', '3', '4', '5']);
  expect(rows.map(row => row.length)).toEqual(Array(6).fill(15));
});

test('acceptance 11: a completed project has no New weld button and still exports', async ({
  phone,
  manager,
  project,
  welder,
}) => {
  await welder.addWeld(project);
  await getData(
    manager.client.POST('/projects/{projectId}/completion', {
      params: {path: {projectId: project.id}},
    }),
  );
  await phone.openAppAs(welder);

  await phone.openTab('Completed');
  await phone.openProject(project);

  await expect(phone.getButton('Export')).toBeVisible();
  await expect(phone.getButton('New weld')).toHaveCount(0);
  await phone.pressButton('Export');
  const file = await phone.captureSharedFile(() =>
    phone.pressButton('Export 1 weld'),
  );
  expect(file.content.toString('latin1')).toMatch(/^%PDF-.*%%EOF\s*$/s);
});
