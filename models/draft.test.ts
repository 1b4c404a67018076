import {buildProject} from '../test/factories';
import {
  addScannedLabels,
  CHECKLIST_ITEMS,
  createDraft,
  moveToStep,
  replaceLabels,
  toggleChecklistItem,
} from './draft';

const COUPLER = '950107321103408521803377';
const ELBOW = '920706310633403104065539';
const RAW_CODE = 'PE100-SDR11-D110-COUPLER-7';

const emptyDraft = createDraft('draft-id', buildProject());
const preparedDraft = CHECKLIST_ITEMS.reduce(toggleChecklistItem, emptyDraft);
const scannedDraft = addScannedLabels(
  preparedDraft,
  {barcode: COUPLER, traceabilityCode: null},
  0,
);

it('advances to the barcode after the third tick', () => {
  expect(preparedDraft.step).toBe('barcode');
});

it('stays at the checklist while an item is open', () => {
  expect(
    moveToStep(toggleChecklistItem(emptyDraft, 'peel'), 'barcode').step,
  ).toBe('prepare');
});

it('does not pass the weld step without a record', () => {
  expect(moveToStep(scannedDraft, 'photos')).toBe(scannedDraft);
});

it('ignores the labels of another fitting that passes the camera', () => {
  expect(
    addScannedLabels(
      scannedDraft,
      {barcode: ELBOW, traceabilityCode: 'batch 7'},
      0,
    ),
  ).toBe(scannedDraft);
});

it('adds a traceability label that is read after the barcode', () => {
  const draft = addScannedLabels(
    scannedDraft,
    {barcode: null, traceabilityCode: 'batch 7'},
    0,
  );

  expect(draft).toMatchObject({
    barcode: {code: COUPLER},
    traceabilityCode: 'batch 7',
  });
});

it('moves a raw code to the traceability field when the fitting code appears beside it', () => {
  const rawDraft = addScannedLabels(
    preparedDraft,
    {barcode: RAW_CODE, traceabilityCode: null},
    0,
  );

  const draft = addScannedLabels(
    rawDraft,
    {barcode: COUPLER, traceabilityCode: RAW_CODE},
    0,
  );

  expect(draft).toMatchObject({
    barcode: {code: COUPLER},
    traceabilityCode: RAW_CODE,
  });
});

it('drops the traceability code of a fitting that is replaced', () => {
  const draft = replaceLabels(
    {...scannedDraft, traceabilityCode: 'batch 7'},
    ELBOW,
    null,
    0,
  );

  expect(draft).toMatchObject({barcode: {code: ELBOW}, traceabilityCode: null});
});
