import {v4 as createUuid} from 'uuid';

import {
  addPhoto,
  buildWeldInput,
  createDraft,
  isDraftEmpty,
  moveToStep,
  removePhoto,
  type Draft,
  type DraftPhoto,
  type DraftProject,
  type DraftStep,
} from '../../models/draft';
import type {Device} from '../device/Device';
import type {Unsubscribe} from '../device/subscription';
import type {ServerClock} from '../serverClock';
import {getQueuedPhotoFile} from '../sync/photoFiles';
import type {SyncEngine} from '../sync/syncEngine';
import type {UnitDriver} from '../welding-unit/UnitDriver';
import {DraftStore, type DraftChange} from './DraftStore';
import {PositionTracker} from './PositionTracker';
import {RecordMatcher} from './RecordMatcher';

type Dependencies = {
  device: Device;
  serverClock: ServerClock;
  sync: Pick<SyncEngine, 'enqueueWeld' | 'hasWeld'>;
  unit: UnitDriver;
  userId: string;
};

/** One user's weld in progress, from the first tick to the sync queue. */
export class DraftService {
  readonly store: DraftStore['store'];
  readonly matcher: RecordMatcher;
  readonly position: PositionTracker;

  private readonly dependencies: Dependencies;
  private readonly drafts: DraftStore;

  constructor(dependencies: Dependencies) {
    const {device, serverClock, unit, userId} = dependencies;
    const drafts = new DraftStore(device, userId);
    this.dependencies = dependencies;
    this.drafts = drafts;
    this.store = drafts.store;
    this.matcher = new RecordMatcher({
      drafts,
      haptics: device.haptics,
      serverClock,
      unit,
    });
    this.position = new PositionTracker({
      device,
      drafts,
      serverClock,
      isWeldRunning: draft => this.matcher.getPhase(draft) === 'welding',
    });
  }

  /** Waits for the draft's record until the result is called. */
  start(): Unsubscribe {
    return this.matcher.start();
  }

  /** Restores the draft and completes an interrupted save. Load the queue first. */
  async load(): Promise<void> {
    await this.drafts.load();
    const draft = this.drafts.getDraft();
    if (draft && (draft.isSaving || this.dependencies.sync.hasWeld(draft.id))) {
      // After a failure the draft is still there, and the user saves it again.
      await this.save().catch(() => {});
    }
  }

  archiveUnreadable(): Promise<void> {
    return this.drafts.archiveUnreadable();
  }

  /** Keeps GPS warm and the unit connected until the result is called. */
  openWizard(): Unsubscribe {
    const stopTracking = this.position.start();
    this.matcher.setWizardOpen(true);
    return () => {
      stopTracking();
      this.matcher.setWizardOpen(false);
    };
  }

  /** Does nothing if a draft with any content exists. */
  create(project: DraftProject): Promise<void> {
    return this.drafts.create(createDraft(createUuid(), project), isDraftEmpty);
  }

  update(change: DraftChange): Promise<void> {
    return this.drafts.update(change);
  }

  retryWrite(): Promise<void> {
    return this.update(draft => ({...draft}));
  }

  /** Going back from the weld step stops the wait, unless the weld has begun. */
  goToStep(step: DraftStep): Promise<void> {
    return this.update(draft => {
      const phase = this.matcher.getPhase(draft);
      const hasWeldBegun = ['welding', 'reading', 'recorded'].includes(phase);
      const isWaitCancelled =
        draft.step === 'weld' && step === 'barcode' && !hasWeldBegun;
      return moveToStep(
        isWaitCancelled ? {...draft, baseline: null} : draft,
        step,
      );
    });
  }

  /** Waits for the next weld of the connected unit instead of the expected one. */
  resetBaseline(): Promise<void> {
    return this.update(draft =>
      draft.record ? draft : {...draft, baseline: null},
    );
  }

  /** Rejects if the capture at `temporaryUri` cannot be stored. */
  async addPhoto(temporaryUri: string): Promise<void> {
    const {device, serverClock} = this.dependencies;
    const id = createUuid();
    const fileName = `photo-${id}.jpg`;
    const takenAt = new Date(serverClock.getTimeMs()).toISOString();
    const byteCount = await device.files.importFile(temporaryUri, {
      directory: 'documents',
      name: fileName,
    });
    const photo = {id, fileName, takenAt, byteCount};
    await this.update(draft => addPhoto(draft, photo));
    if (!this.drafts.getDraft()?.photos.includes(photo)) {
      await this.deletePhotoFile(photo);
    }
  }

  /** The file goes last, so that a stored draft never names a missing file. */
  async removePhoto(photo: DraftPhoto): Promise<void> {
    await this.drafts.updateDurably(draft => removePhoto(draft, photo.id));
    const draft = this.drafts.getDraft();
    if (draft && !draft.photos.some(({id}) => id === photo.id)) {
      await this.deletePhotoFile(photo);
    }
  }

  /**
   * Discards `confirmedDraft`, the state that the user saw when confirming.
   * Resolves to false, and keeps the draft, if its record arrived since.
   */
  async discard(confirmedDraft: Draft): Promise<boolean> {
    const removed = await this.drafts.remove(
      draft =>
        draft.id === confirmedDraft.id &&
        (!draft.record || confirmedDraft.record !== null),
    );
    await Promise.all(
      removed?.photos.map(photo => this.deletePhotoFile(photo)) ?? [],
    );
    return removed !== null;
  }

  /** Moves the weld into the sync queue. A second call finds no draft and does nothing. */
  save(): Promise<void> {
    return this.drafts.transferAndRemove(async draft => {
      const input = buildWeldInput(draft);
      if (!input) {
        throw new Error(
          `Draft ${draft.id} lacks a checklist item, barcode, record or photo`,
        );
      }
      // Repeating an interrupted save is safe: the server accepts the same weld again.
      await this.dependencies.sync.enqueueWeld({
        id: draft.id,
        projectName: draft.project.name,
        timeZone: draft.project.timeZone,
        input,
        photos: draft.photos,
      });
    });
  }

  private deletePhotoFile(photo: DraftPhoto): Promise<void> {
    const {crashReporter, files} = this.dependencies.device;
    return files
      .deleteFile(getQueuedPhotoFile(photo))
      .catch(() => crashReporter.reportFailure('storage', 'photo_delete'));
  }
}
