import {findAccessibilityViolations} from './support/accessibility';
import {expect, test} from './support/fixtures';
import type {Phone} from './support/Phone';
import {Wizard} from './support/Wizard';

async function expectNoViolations(phone: Phone, screenName: string) {
  expect.soft(await findAccessibilityViolations(phone), screenName).toEqual([]);
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(colorScheme, () => {
    test.use({colorScheme});

    test('a project has labels, contrast and large targets on each screen', async ({
      phone,
      manager,
      project,
    }) => {
      await manager.addWeld(project, {result: 'failed', errorCode: 'E21'});
      await phone.openAppAs(manager);
      await expect(phone.getText(project.name)).toBeVisible();
      await expectNoViolations(phone, 'Projects');

      await phone.openProject(project);
      const weldRow = phone.getButton(/E21/);
      await expect(weldRow).toBeVisible();
      for (const tabName of ['Components', 'Map', 'Team', 'Live']) {
        await phone.openTab(tabName);
        await expect(phone.app.getByRole('progressbar')).toHaveCount(0);
        await expectNoViolations(phone, tabName);
      }

      await weldRow.click();
      await expect(phone.getButton(/^Photo 1 of/)).toBeVisible();
      await expectNoViolations(phone, 'Weld detail');
    });

    test('the wizard has labels, contrast and large targets', async ({
      phone,
      manager,
      project,
    }) => {
      const wizard = new Wizard(phone);
      await phone.openAppAs(manager);
      await phone.openProject(project);

      await wizard.advanceToWeld();
      await expectNoViolations(phone, 'Weld');
      await phone.panel.finishWeld();
      await wizard.takePhotos(1);
      await expectNoViolations(phone, 'Photos');
      await wizard.openReview();
      await expectNoViolations(phone, 'Review');
    });
  });
}
