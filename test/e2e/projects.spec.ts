import {createUniqueEmail} from './support/Account';
import {expect, test} from './support/fixtures';

test('acceptance 1: a new account sees the empty state with Create project', async ({
  phone,
}) => {
  await phone.openApp();

  await phone.signIn(createUniqueEmail());
  await phone.completeProfile('Katrin Vogel');

  await expect(phone.getText('No projects yet')).toBeVisible();
  await expect(phone.getButton('Create project')).toBeVisible();
});

test('acceptance 2: a created project is active and has its creator as manager', async ({
  phone,
  manager,
}) => {
  await phone.openAppAs(manager);

  await phone.pressButton('Create project');
  await phone.getField('Project name').fill('Bypass Road North');
  await phone.pressButton('Save project');

  await expect(phone.app.getByRole('tab', {selected: true})).toHaveText(
    'Active',
  );
  await phone.openProject({name: 'Bypass Road North'});
  await phone.openTab('Team');
  await expect(phone.getText('Katrin Vogel (you)')).toBeVisible();
  await expect(phone.getText('Manager')).toBeVisible();
});
