import {type Account, createUniqueEmail, getData} from './support/Account';
import {expect, test} from './support/fixtures';
import {captureInviteLink} from './support/mailbox';
import type {Phone} from './support/Phone';

async function openTeam(
  phone: Phone,
  account: Account,
  project: {name: string},
) {
  await phone.openAppAs(account);
  await phone.openProject(project);
  await phone.openTab('Team');
}

test('acceptance 3: an invited viewer has the project, without New weld and Edit', async ({
  phone,
  secondPhone,
  manager,
  project,
}) => {
  const email = createUniqueEmail();
  await openTeam(phone, manager, project);
  await expect(phone.getButton('New weld').first()).toBeVisible();
  await phone.pressButton('Invite member');
  await phone.getField('Email').fill(email.toUpperCase());
  await phone.app.getByRole('radio', {name: 'Viewer'}).click();
  const link = await captureInviteLink(email, () =>
    phone.pressButton('Send invite'),
  );

  await secondPhone.openLink(link);
  await secondPhone.signIn(email);
  await secondPhone.completeProfile('Ines Brandt');
  await secondPhone.pressButton('Accept invite');

  await expect(secondPhone.getButton('Export')).toBeVisible();
  await expect(secondPhone.getButton('New weld')).toHaveCount(0);
  await secondPhone.pressButton('More actions');
  await expect(secondPhone.getButton('Project details')).toBeVisible();
  await expect(secondPhone.getButton('Edit project')).toHaveCount(0);
  await secondPhone.pressButton('Cancel');
  await secondPhone.pressButton('Back');
  await expect(secondPhone.getText(project.name)).toBeVisible();
  await expect(secondPhone.getText('1 active project · 0 welds')).toBeVisible();
});

test('acceptance 12: a confirmed deletion request is open and signs the user out', async ({
  phone,
  welder,
}) => {
  await phone.openAppAs(welder);
  await phone.pressButton('Profile');
  await phone.pressButton(/^Request data deletion/);
  await phone.pressButton('Request deletion');
  const response = phone.page.waitForResponse('**/me/deletion-request');

  await phone.pressButton('Delete my data');

  expect(await (await response).json()).toMatchObject({state: 'open'});
  await expect(phone.getText('Sign in or sign up')).toBeVisible();
  expect((await welder.client.GET('/me')).response.status).toBe(401);
  await phone.signIn(welder.email);
  await expect(phone.getButton('Keep my account')).toBeVisible();
});

test('the emailed link opens a page that links to the app', async ({
  page,
  manager,
  project,
}) => {
  const email = createUniqueEmail();
  const link = await captureInviteLink(email, () =>
    manager.sendInvite(project, email, 'welder'),
  );

  await page.goto(link);

  await expect(
    page.getByRole('link', {name: 'Open in Trenchlog'}),
  ).toHaveAttribute('href', `trenchlog://invite/${link.split('/').at(-1)}`);
});

test('a role change reaches the open project', async ({
  phone,
  manager,
  project,
  welder,
}) => {
  await openTeam(phone, welder, project);
  await expect(phone.getButton('New weld').first()).toBeVisible();

  await getData(
    manager.client.PUT('/projects/{projectId}/members/{userId}', {
      params: {path: {projectId: project.id, userId: welder.user.id}},
      body: {role: 'viewer'},
    }),
  );

  await expect(phone.getButton('New weld')).toHaveCount(0);
});

test('a removal closes the open project of the removed member', async ({
  phone,
  secondPhone,
  manager,
  project,
  welder,
}) => {
  await openTeam(secondPhone, welder, project);
  await openTeam(phone, manager, project);

  await phone.pressButton(/Jonas Weber/);
  await phone.pressButton('Remove from project');
  await phone.pressButton('Remove');

  await expect(secondPhone.getText('No access')).toBeVisible();
});

test('a member who leaves returns to Projects', async ({
  phone,
  project,
  welder,
}) => {
  await openTeam(phone, welder, project);

  await phone.pressButton('Leave project');
  await phone.pressButton('Leave');

  await expect(phone.getText('No projects yet')).toBeVisible();
});

test('completing a project makes it read-only on an open phone', async ({
  phone,
  secondPhone,
  manager,
  project,
  welder,
}) => {
  await openTeam(secondPhone, welder, project);
  await openTeam(phone, manager, project);

  await phone.pressButton('More actions');
  await phone.pressButton('Mark completed');
  await phone.pressButton('Mark completed');

  await expect(secondPhone.getText(/Read-only/)).toBeVisible();
  await expect(secondPhone.getButton('New weld')).toHaveCount(0);
});
