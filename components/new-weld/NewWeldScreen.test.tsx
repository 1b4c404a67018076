import {screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';

import {SAMPLE_FITTINGS} from '../../dev/samples/fittings';
import {buildProject, buildWeld} from '../../test/factories';
import {renderApp} from '../../test/renderApp';
import {createTestEnvironment} from '../../test/testEnvironment';
import {createWizardPage, openPairedProject} from '../../test/wizardPage';

const OTHER_PROJECT = buildProject({
  id: '00000000-0000-4000-8000-000000000009',
  name: 'Mill Lane',
});

const queryStep = (number: number) =>
  screen.queryByRole('heading', {name: new RegExp(`^Step ${number} of 6`)});

afterEach(() => jest.restoreAllMocks());

describe('saving', () => {
  test('takes 9 taps from Live for an ok weld with one photo and a repeat confirmation', async () => {
    const page = await openPairedProject({
      welds: [buildWeld(SAMPLE_FITTINGS.coupler)],
    });

    await page.recordWeld();

    expect(page.backend.state.welds).toHaveLength(2);
    expect(page.getTapCount()).toBe(9);
  });

  test('returns to Live from another tab', async () => {
    const page = await openPairedProject();
    await page.press(/Team/, 'tab');

    await page.recordWeld();

    expect(screen.getByRole('tab', {name: /Live/})).toBeSelected();
  });

  test('shows the cause and no success message when storage is full', async () => {
    const page = await openPairedProject();
    await page.advanceToReview();
    page.device.storage.setFull(true);

    await page.press('Save weld');

    expect(
      screen.getByText(/^Not saved, because the phone’s storage is full/),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/^Weld 1248 saved|weld synced/)).toBeNull();
  });

  test('succeeds on a second tap once storage is free', async () => {
    const page = await openPairedProject();
    await page.advanceToReview();
    page.device.storage.setFull(true);
    await page.press('Save weld');
    page.device.storage.setFull(false);

    await page.press('Save weld');

    expect(page.backend.state.welds).toMatchObject([{unitWeldNo: 1248}]);
  });
});

describe('leaving', () => {
  test('closes an untouched wizard without a question or a draft', async () => {
    const page = await openPairedProject();
    await page.press('New weld');

    await page.press('Close');

    expect(queryStep(1)).toBeNull();
    expect(page.device.storage.items.has(`draft/${page.user.id}`)).toBe(false);
  });

  test('asks again before it discards a record', async () => {
    const page = await openPairedProject();
    await page.advanceToPhotos();
    await page.press('Close');

    await page.press('Discard this weld');

    expect(screen.getByText('Discard weld 1248?')).toBeOnTheScreen();
  });

  test('starts afresh after a confirmed discard', async () => {
    const page = await openPairedProject();
    await page.advanceToPhotos();
    await page.press('Close');
    await page.press('Discard this weld');
    await page.press('Discard for good');

    await page.press('New weld');

    expect(screen.getByRole('checkbox', {name: /Peel/})).not.toBeChecked();
  });

  test('goes one step back on the Android back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const page = await openPairedProject();
    await page.advanceToWeld();

    await page.runAction(() =>
      [...addListener.mock.calls]
        .reverse()
        .some(([, listener]) =>
          listener({type: 'hardwareBackPress', timeStamp: 0}),
        ),
    );

    expect(queryStep(2)).toBeOnTheScreen();
  });
});

describe('resuming', () => {
  test('continues at the same step when New weld is tapped again', async () => {
    const page = await openPairedProject();
    await page.advanceToPhotos();
    await page.press('Close');
    await page.press('Keep it for later');

    await page.press('New weld');

    expect(queryStep(5)).toBeOnTheScreen();
  });

  test('shows a weld that was kept for later on Live', async () => {
    const page = await openPairedProject();
    await page.advanceToPhotos();

    await page.press('Close');
    await page.press('Keep it for later');

    expect(screen.getByText('Weld 1248 is not saved yet')).toBeVisible();
  });

  test('opens Live after saving a draft that was resumed from Projects', async () => {
    const page = await openPairedProject();
    await page.advanceToReview();
    screen.unmount();
    await renderApp(page);
    await page.press(/Unfinished weld/);

    await page.press('Save weld');

    expect(await screen.findByRole('tab', {name: /Live/})).toBeSelected();
  });

  test('saves a draft locally after a restart, although the user was removed from the project', async () => {
    const page = await openPairedProject();
    await page.advanceToReview();
    screen.unmount();
    page.backend.state.memberships = [];
    await renderApp(page);

    await page.press(/Unfinished weld/);
    await page.press('Save weld');

    expect(queryStep(6)).toBeNull();
    expect(
      [...page.device.storage.items].filter(
        ([key, text]) =>
          !key.startsWith('draft') && text.includes('"unitWeldNo":1248'),
      ),
    ).toHaveLength(1);
  });

  test('finishes the draft of another project under that project’s name', async () => {
    const page = await openPairedProject({
      projects: [buildProject(), OTHER_PROJECT],
    });
    await page.advanceToReview();
    screen.unmount();
    await page.openProject(/Mill Lane/);
    await page.press('New weld');

    await page.press('Finish that weld');
    await page.press('Save weld');

    expect(page.backend.state.welds).toMatchObject([
      {projectId: buildProject().id},
    ]);
  });
});

test.each([{role: 'viewer'}, {status: 'completed'}] as const)(
  'offers no New weld action in a project with %j',
  async overrides => {
    const page = createWizardPage(
      await createTestEnvironment({projects: [buildProject(overrides)]}),
    );
    await renderApp(page);
    await page.press('status' in overrides ? /Completed/ : /Active/, 'tab');

    await page.press(/Bypass Road North/);

    expect(screen.getByRole('tab', {name: /Live/})).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'New weld'})).toBeNull();
  },
);
