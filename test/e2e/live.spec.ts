import type {Project} from '../../models/api';
import type {Account} from './support/Account';
import {expect, test} from './support/fixtures';
import type {Phone} from './support/Phone';
import {Wizard} from './support/Wizard';

/** The longest delay from a sync to the Live tab of another device. */
const LIVE_UPDATE_TIMEOUT_MS = 5_000;

async function openLiveTab(phone: Phone, account: Account, project: Project) {
  await phone.openAppAs(account);
  await phone.openProject(project);
}

const getWeldRow = (phone: Phone, unitWeldNo: number) =>
  phone.getButton(new RegExp(`^${unitWeldNo} `));

async function selectWeldAction(phone: Phone, name: string) {
  await phone.pressButton('Weld actions');
  await phone.pressButton(name);
}

/** Fills the feed with 24 welds, and returns a row from its middle once that is in view. */
async function scrollIntoFeed(
  phone: Phone,
  manager: Account,
  project: Project,
) {
  for (let unitWeldNo = 1; unitWeldNo <= 24; unitWeldNo++) {
    await manager.addWeld(project, {unitWeldNo});
  }
  await openLiveTab(phone, manager, project);
  await getWeldRow(phone, 24).hover();
  await phone.page.mouse.wheel(0, 900);
  const row = getWeldRow(phone, 12);
  await expect(row).toBeInViewport();
  // Hovering waits until the row has stopped moving.
  await row.hover();
  return row;
}

test('acceptance 7: a saved weld appears on a second device within 5 s', async ({
  phone,
  secondPhone,
  manager,
  welder,
  project,
}) => {
  await openLiveTab(secondPhone, manager, project);
  await expect(secondPhone.getText('No welds yet')).toBeVisible();
  await openLiveTab(phone, welder, project);

  await new Wizard(phone).recordWeld();

  await expect(secondPhone.getButton(/Coupler d110 .*Jonas Weber/)).toBeVisible(
    {timeout: LIVE_UPDATE_TIMEOUT_MS},
  );
  await expect(secondPhone.getButton(/^Today: 1 OK, 0 failed/)).toBeVisible();
});

test('a new weld appears by polling when the socket is blocked', async ({
  phone,
  manager,
  welder,
  project,
}) => {
  await phone.page.routeWebSocket(/\/live$/, socket => socket.close());
  await openLiveTab(phone, manager, project);
  await expect(phone.getText('No welds yet')).toBeVisible();

  const weld = await welder.addWeld(project);

  await expect(getWeldRow(phone, weld.unitWeldNo)).toBeVisible();
});

test('a new weld does not move the row that is being read', async ({
  phone,
  manager,
  project,
}) => {
  const row = await scrollIntoFeed(phone, manager, project);
  const initialBox = await row.boundingBox();

  await manager.addWeld(project, {unitWeldNo: 25});

  await expect(phone.app.getByText('25 welds').last()).toBeVisible();
  await expect.poll(() => row.boundingBox()).toEqual(initialBox);
});

test('the feed keeps its position while a weld is open', async ({
  phone,
  manager,
  project,
}) => {
  const row = await scrollIntoFeed(phone, manager, project);
  const initialBox = await row.boundingBox();

  await row.click();
  await expect(phone.app.getByRole('heading', {name: 'Weld 12'})).toBeVisible();
  await phone.pressButton('Back');

  await expect.poll(() => row.boundingBox()).toEqual(initialBox);
});

test('a note and an invalidation reach the open weld on a second device', async ({
  phone,
  secondPhone,
  manager,
  welder,
  project,
}) => {
  const weld = await welder.addWeld(project);
  await openLiveTab(secondPhone, welder, project);
  await getWeldRow(secondPhone, weld.unitWeldNo).click();
  await openLiveTab(phone, manager, project);
  await getWeldRow(phone, weld.unitWeldNo).click();

  await selectWeldAction(phone, 'Add a note');
  await phone.getField('Note').fill('Check the <clamp> & depth');
  await phone.pressButton('Save note');
  await selectWeldAction(phone, 'Mark as invalid');
  await phone.getField('Reason').fill('Pipe was not peeled');
  await phone.pressButton('Mark invalid');

  await expect(secondPhone.getText('Invalid')).toBeVisible();
  await expect(secondPhone.getText(/^Katrin Vogel · /)).toHaveCount(2);
  expect(await manager.listWelds(project)).toMatchObject([
    {
      status: 'invalid',
      invalidReason: 'Pipe was not peeled',
      note: 'Check the <clamp> & depth',
    },
  ]);
});

test('a swipe moves to the next weld of the list', async ({
  phone,
  manager,
  project,
}) => {
  for (const unitWeldNo of [1, 2, 3]) {
    await manager.addWeld(project, {unitWeldNo});
  }
  await openLiveTab(phone, manager, project);
  await getWeldRow(phone, 2).click();
  await phone.getButton('Photo 1 of 1').hover();

  await phone.page.mouse.wheel(390, 0);

  await expect(phone.app.getByRole('heading', {name: 'Weld 1'})).toBeVisible();
  await expect(phone.getText('3 of 3')).toBeVisible();
});
