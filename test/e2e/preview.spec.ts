import {expect, test} from './support/fixtures';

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
