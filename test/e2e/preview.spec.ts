import {Account} from './support/Account';
import {expect, test} from './support/fixtures';
import {captureInviteLink} from './support/mailbox';

test('the invite link leads to the landing page through the proxy', async ({
  page,
  manager,
  project,
}) => {
  const {email} = await Account.create();
  const link = await captureInviteLink(email, () =>
    manager.sendInvite(project, email, 'viewer'),
  );

  await page.goto(link);

  await expect(page.locator('a[href^="trenchlog://invite/"]')).toBeVisible();
});

test('the session survives a restart of the app', async ({phone, manager}) => {
  await phone.openAppAs(manager);

  await phone.openApp();

  await expect(phone.getText('No projects yet')).toBeVisible();
});

test('the app fills a phone-sized window', async ({page, phone}) => {
  const size = {width: 375, height: 667};
  await page.setViewportSize(size);

  await phone.openApp();

  await expect(phone.getButton('Send code')).toBeInViewport();
  expect(await page.getByTitle('Phone').boundingBox()).toEqual({
    x: 0,
    y: 0,
    ...size,
  });
});
