import {screen} from '@testing-library/react-native';

import {buildWeld} from '../../test/factories';
import {renderProject} from '../../test/renderProject';
import {createTestEnvironment} from '../../test/testEnvironment';
import {pressButton} from '../../test/userActions';

async function renderStatistics() {
  const marta = {welderId: 'marta', welderName: 'Marta Nowak'};
  const welds = [
    buildWeld({unitWeldNo: 7001}),
    buildWeld({unitWeldNo: 7002, status: 'invalid'}),
    buildWeld({...marta, unitWeldNo: 7003, startedAt: '2026-06-10T08:00:00Z'}),
    buildWeld({...marta, unitWeldNo: 7004, result: 'aborted'}),
  ];
  await renderProject(await createTestEnvironment({welds}));
  await pressButton(/Open statistics/);
}

const getListedNumbers = () =>
  screen.getAllByText(/^700\d$/).map(({props}) => props.children);

test('computes the ok rate from the valid welds', async () => {
  await renderStatistics();

  expect(await screen.findByText('66.6%')).toBeVisible();
});

test('pages the chart back to earlier welds', async () => {
  await renderStatistics();

  await pressButton('Earlier days');

  expect(
    screen.getByLabelText(/(10 Jun|Jun 10): 1 OK, 0 failed/),
  ).toBeVisible();
});

test('opens the welds of a group with their totals', async () => {
  await renderStatistics();

  await pressButton(/Marta Nowak/);

  expect(await screen.findByText('2 welds · 1 OK · 1 failed')).toBeVisible();
  expect(getListedNumbers()).toEqual([7004, 7003]);
});

test('reverses the welds of a group with the sort toggle', async () => {
  await renderStatistics();
  await pressButton(/Marta Nowak/);

  await pressButton('Show oldest first');

  await screen.findByText('7003');
  expect(getListedNumbers()).toEqual([7003, 7004]);
});
