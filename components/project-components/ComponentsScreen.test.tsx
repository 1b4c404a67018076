import {fireEvent, screen} from '@testing-library/react-native';

import {PAGE_SIZE} from '../../services/queries/welds';
import {buildWeld} from '../../test/factories';
import {renderProject} from '../../test/renderProject';
import {
  createTestEnvironment,
  type TestEnvironment,
} from '../../test/testEnvironment';
import {pressButton, pressByRole, runAction} from '../../test/userActions';
import {SEARCH_DELAY_MS} from './useComponentSearch';

const TEE_BARCODE = '950107321103408521803377';
const tee = buildWeld({
  unitWeldNo: 7001,
  componentId: 'tee',
  componentType: 'tee',
  barcode: TEE_BARCODE,
  traceabilityCode: 'LOT-4711',
  startedAt: '2026-06-01T08:00:00Z',
});

async function renderComponents(welds = [buildWeld(), tee]) {
  const environment = await renderProject(await createTestEnvironment({welds}));
  await pressByRole('tab', 'Components');
  return environment;
}

async function enterSearch({clock}: TestEnvironment, text: string) {
  fireEvent.changeText(
    await screen.findByLabelText('Barcode, type or batch'),
    text,
  );
  await runAction(() => clock.advanceTime(SEARCH_DELAY_MS));
}

const getListedNames = () =>
  screen.queryAllByText(/ d110$/).map(({props}) => props.children);

test('the Failed filter finds one failure among 58 identical couplers', async () => {
  const failure = buildWeld({
    result: 'failed',
    startedAt: '2026-06-01T08:00:00Z',
  });
  await renderComponents([
    failure,
    tee,
    ...Array.from({length: 57}, () => buildWeld()),
  ]);

  await pressByRole('radio', 'Failed 1');

  expect(getListedNames()).toEqual(['Coupler d110']);
  expect(screen.getByRole('button', {name: '1 failed'})).toHaveTextContent(
    /57 OK/,
  );
});

test.each([
  '0732 1103-4085',
  'TEE',
  'tee 110',
  'tees Ø110',
  'tee 110 mm',
  'lot-4711',
])('finds a component offline by %j', async search => {
  const environment = await renderComponents();
  await runAction(() => environment.setOnline(false));

  await enterSearch(environment, search);

  expect(getListedNames()).toEqual(['Tee d110']);
});

test('finds a batch whose weld is not among the cached ones', async () => {
  const newerWelds = Array.from({length: PAGE_SIZE}, () => buildWeld());
  const environment = await renderComponents([tee, ...newerWelds]);
  await enterSearch(environment, '4711');

  await pressButton(/Welds of this batch/);

  expect(await screen.findByText('7001')).toBeVisible();
});

test('searches for a scanned barcode', async () => {
  const {device} = await renderComponents();
  await pressButton('Scan a label');

  await runAction(() =>
    device.camera.emitFrame([{symbology: 'other', value: TEE_BARCODE}]),
  );

  expect(getListedNames()).toEqual(['Tee d110']);
});

test('leads back to all components from a search without matches', async () => {
  await enterSearch(await renderComponents(), 'valve');

  await pressButton('Show all components');

  expect(getListedNames()).toEqual(['Coupler d110', 'Tee d110']);
});

test('opens the product and the cached welds of a component offline', async () => {
  const {setOnline} = await renderComponents();
  await runAction(() => setOnline(false));

  await pressButton(/Tee d110/);

  expect(
    await screen.findByText('9501 0732 1103 4085 2180 3377'),
  ).toBeVisible();
  expect(screen.getByText('7001')).toBeVisible();
});
