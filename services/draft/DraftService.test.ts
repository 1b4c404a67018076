import {
  restartApp,
  startDraftFixture,
  type DraftFixture,
} from '../../test/draftFixture';
import {buildProject, USER_ID} from '../../test/factories';
import {flushPromises} from '../../test/fakes/manualClock';
import {getQueuedPhotoFile} from '../sync/photoFiles';

const DRAFT_KEY = `draft/${USER_ID}`;
const CAPTURE_URI = 'file:///temporary/capture.jpg';

async function startAtReview() {
  const fixture = await startDraftFixture();
  await fixture.advanceToReview();
  return fixture;
}

async function uploadQueue(fixture: DraftFixture) {
  fixture.setOnline(true);
  await flushPromises();
  return fixture.backend.state.welds;
}

/** A promise that never settles stands for a process that died during the call. */
const hangForever = () => new Promise<never>(() => {});

describe('persistence', () => {
  it('resumes with record, position and photos after the process dies before Save', async () => {
    const fixture = await startAtReview();
    const draft = fixture.getDraft();

    const restarted = await restartApp(fixture);

    expect(restarted.getDraft()).toEqual(draft);
  });

  it('hides the draft from another user of the phone', async () => {
    const {draftService} = await restartApp(
      await startAtReview(),
      'other-user',
    );

    expect(draftService.store.getState().draft).toBeNull();
  });

  it('never replaces a draft with a new one', async () => {
    const {draftService, getDraft} = await startAtReview();
    const draft = getDraft();

    await draftService.create(buildProject({id: 'other-project'}));

    expect(getDraft()).toBe(draft);
  });

  it('keeps a record that arrives while storage is full, and says so', async () => {
    const {advanceToWeld, device, draftService, finishWeld} =
      await startDraftFixture();
    await advanceToWeld();
    device.storage.setFull(true);

    await finishWeld();

    expect(draftService.store.getState()).toMatchObject({
      isWriteFailing: true,
      draft: {record: {unitWeldNo: 1248}},
    });
  });

  it.each([
    ['corrupt', '{"version":1,"draft":{"id"'],
    ['of a later format', '{"version":2,"draft":{}}'],
  ])('does not overwrite a stored draft that is %s', async (_, text) => {
    const fixture = await startDraftFixture();
    fixture.device.storage.items.set(DRAFT_KEY, text);
    const {device, draftService} = await restartApp(fixture);

    await draftService.create(buildProject());

    expect(draftService.store.getState().status).toBe('unreadable');
    expect(device.storage.items.get(DRAFT_KEY)).toBe(text);
  });

  it('keeps a copy of an unreadable draft when the user starts over', async () => {
    const fixture = await startDraftFixture();
    fixture.device.storage.items.set(DRAFT_KEY, 'corrupt');
    const {device, draftService} = await restartApp(fixture);

    await draftService.archiveUnreadable();
    await draftService.create(buildProject());

    expect([...device.storage.items.values()]).toContain('corrupt');
  });
});

describe('photos', () => {
  it('rejects a photo and keeps the draft when storage is full', async () => {
    const {device, draftService, getDraft} = await startAtReview();
    const draft = getDraft();
    device.files.setFreeBytes(0);

    await expect(draftService.addPhoto(CAPTURE_URI)).rejects.toThrow('ENOSPC');

    expect(getDraft()).toBe(draft);
  });

  it('keeps neither the entry nor the file of a sixth photo', async () => {
    const {device, draftService, getDraft} = await startAtReview();

    await Promise.all(
      Array.from({length: 5}, () => draftService.addPhoto(CAPTURE_URI)),
    );

    expect(getDraft().photos).toHaveLength(5);
    expect(device.files.getPaths()).toHaveLength(5);
  });

  it('deletes the file of a removed photo', async () => {
    const {device, draftService, getDraft} = await startAtReview();

    await Promise.all(
      getDraft().photos.map(photo => draftService.removePhoto(photo)),
    );

    expect(device.files.getPaths()).toEqual([]);
  });
});

describe('discarding', () => {
  it('deletes the stored draft and its photo files', async () => {
    const {device, draftService, getDraft} = await startAtReview();

    await draftService.discard(getDraft());

    expect(device.storage.items.has(DRAFT_KEY)).toBe(false);
    expect(device.files.getPaths()).toEqual([]);
  });

  it('keeps a draft whose record arrived after the user chose to discard', async () => {
    const {advanceToWeld, draftService, finishWeld, getDraft} =
      await startDraftFixture();
    await advanceToWeld();
    const confirmedDraft = getDraft();
    await finishWeld();

    expect(await draftService.discard(confirmedDraft)).toBe(false);
    expect(getDraft().record).not.toBeNull();
  });
});

describe('saving', () => {
  it('sends the record with the decoded barcode, the position and the photo', async () => {
    const fixture = await startAtReview();

    await fixture.draftService.save();

    expect(await uploadQueue(fixture)).toMatchObject([
      {
        componentType: 'coupler',
        diameterMm: 110,
        manufacturerCode: 'AG',
        unitWeldNo: 1248,
        gpsAccuracyM: 4,
        receivedPhotoCount: 1,
      },
    ]);
  });

  it('queues one weld when Save is tapped twice', async () => {
    const {draftService, sync} = await startAtReview();

    await Promise.all([draftService.save(), draftService.save()]);

    expect(sync.store.getState().entries).toHaveLength(1);
  });

  it('saves after the unit was switched off', async () => {
    const {draftService, sync, unit} = await startAtReview();
    unit.setInRange(false);

    await draftService.save();

    expect(sync.store.getState().entries).toHaveLength(1);
  });

  it('refuses a draft without a photo', async () => {
    const {advanceToWeld, draftService, finishWeld} = await startDraftFixture();
    await advanceToWeld();
    await finishWeld();

    await expect(draftService.save()).rejects.toThrow('lacks');
  });

  it('rejects and keeps the draft when the queue cannot be written', async () => {
    const {draftService, getDraft, sync} = await startAtReview();
    const draft = getDraft();
    jest.spyOn(sync, 'enqueueWeld').mockRejectedValue(new Error('ENOSPC'));

    await expect(draftService.save()).rejects.toThrow('ENOSPC');

    expect(getDraft()).toEqual(draft);
  });

  it('uploads exactly one weld when the process dies before the queue is written', async () => {
    const fixture = await startAtReview();
    jest.spyOn(fixture.sync, 'enqueueWeld').mockImplementation(hangForever);
    void fixture.draftService.save();
    await flushPromises();

    const restarted = await restartApp(fixture);

    expect(await uploadQueue(restarted)).toMatchObject([
      {receivedPhotoCount: 1},
    ]);
    expect(restarted.draftService.store.getState().draft).toBeNull();
  });

  it('uploads exactly one weld when the process dies before the draft is removed', async () => {
    const fixture = await startAtReview();
    jest
      .spyOn(fixture.device.storage, 'removeItem')
      .mockImplementationOnce(hangForever);
    void fixture.draftService.save();
    await flushPromises();

    const restarted = await restartApp(fixture);

    expect(await uploadQueue(restarted)).toMatchObject([
      {receivedPhotoCount: 1},
    ]);
    expect(restarted.draftService.store.getState().draft).toBeNull();
  });

  it('offers no draft for discarding when an interrupted save resumes on full storage', async () => {
    const fixture = await startAtReview();
    jest
      .spyOn(fixture.device.storage, 'removeItem')
      .mockImplementationOnce(hangForever);
    void fixture.draftService.save();
    await flushPromises();
    fixture.device.storage.setFull(true);

    const {draftService} = await restartApp(fixture);

    expect(draftService.store.getState().draft).toBeNull();
  });

  it('uploads the record of an interrupted save whose photo file is missing', async () => {
    const fixture = await startAtReview();
    const [photo] = fixture.getDraft().photos;
    jest.spyOn(fixture.sync, 'enqueueWeld').mockImplementation(hangForever);
    void fixture.draftService.save();
    await flushPromises();
    await fixture.device.files.deleteFile(getQueuedPhotoFile(photo));

    const restarted = await restartApp(fixture);

    expect(await uploadQueue(restarted)).toMatchObject([
      {receivedPhotoCount: 0},
    ]);
  });

  it('leaves one weld and an empty queue when the draft of an uploaded weld could not be removed', async () => {
    const fixture = await startAtReview();
    jest
      .spyOn(fixture.device.storage, 'removeItem')
      .mockRejectedValueOnce(new Error('EIO'));
    await fixture.draftService.save();
    await uploadQueue(fixture);
    fixture.setOnline(false);

    const restarted = await restartApp(fixture);

    expect(await uploadQueue(restarted)).toHaveLength(1);
    expect(restarted.sync.store.getState().entries).toEqual([]);
    expect(restarted.draftService.store.getState().draft).toBeNull();
  });
});
