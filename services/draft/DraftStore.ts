import {z} from 'zod';
import {createStore} from 'zustand/vanilla';

import {draftSchema, type Draft} from '../../models/draft';
import type {Device} from '../device/Device';
import {parseJson} from '../parseJson';
import {createTaskQueue} from '../taskQueue';

const FORMAT_VERSION = 1;

const entrySchema = z.object({
  version: z.literal(FORMAT_VERSION),
  draft: draftSchema,
});

export type DraftState = {
  status: 'loading' | 'ready' | 'unreadable';
  draft: Draft | null;
  /** The last write failed, so `draft` may not survive a restart. */
  isWriteFailing: boolean;
};

/** Returns its argument to leave the draft as it is. */
export type DraftChange = (draft: Draft) => Draft;

type StoreDevice = Pick<Device, 'clock' | 'crashReporter' | 'storage'>;

/**
 * One user's draft. Operations run in call order, and each is written to
 * storage before it becomes visible in `store`.
 */
export class DraftStore {
  readonly store = createStore<DraftState>(() => ({
    status: 'loading',
    draft: null,
    isWriteFailing: false,
  }));

  private readonly device: StoreDevice;
  private readonly storageKey: string;
  private readonly enqueueTask = createTaskQueue();

  constructor(device: StoreDevice, userId: string) {
    this.device = device;
    this.storageKey = `draft/${userId}`;
  }

  getDraft(): Draft | null {
    return this.store.getState().draft;
  }

  load(): Promise<void> {
    return this.enqueueTask(async () => {
      const text = await this.device.storage
        .getItem(this.storageKey)
        .catch(() => undefined);
      const draft = parseJson(text ?? null, entrySchema)?.draft ?? null;
      const isUnreadable = text !== null && draft === null;
      if (isUnreadable) {
        this.device.crashReporter.reportFailure('storage', 'draft_read');
      }
      this.store.setState({
        status: isUnreadable ? 'unreadable' : 'ready',
        draft,
      });
    });
  }

  /** Makes room for a new draft, and keeps the unreadable text for support. */
  archiveUnreadable(): Promise<void> {
    return this.enqueueTask(async () => {
      const {clock, storage} = this.device;
      const text = await storage.getItem(this.storageKey).catch(() => null);
      if (text !== null) {
        await storage.setItem(
          `unreadable-${this.storageKey}/${clock.getTimeMs()}`,
          text,
        );
      }
      await storage.removeItem(this.storageKey);
      this.store.setState({status: 'ready'});
    });
  }

  /** Stores `draft` unless `canReplace` refuses the current one. */
  create(draft: Draft, canReplace: (current: Draft) => boolean): Promise<void> {
    return this.enqueueTask(async () => {
      const {status, draft: current} = this.store.getState();
      if (status === 'ready' && (!current || canReplace(current))) {
        await this.write(draft, false);
      }
    });
  }

  /** Keeps the change in memory even if the write fails, so nothing captured is lost. */
  update(change: DraftChange): Promise<void> {
    return this.applyChange(change, false);
  }

  /** Rejects, and drops the change, if the write fails. */
  updateDurably(change: DraftChange): Promise<void> {
    return this.applyChange(change, true);
  }

  /**
   * Marks the draft as saving, passes it to `transfer` and removes it. A draft
   * that is loaded with the mark was interrupted, and needs another transfer.
   */
  transferAndRemove(transfer: (draft: Draft) => Promise<void>): Promise<void> {
    return this.enqueueTask(async () => {
      const draft = this.getDraft();
      if (!draft) {
        return;
      }
      try {
        // Failing to repeat the mark would reopen a draft whose files the queue owns.
        if (!draft.isSaving) {
          await this.write({...draft, isSaving: true}, true);
        }
        await transfer(draft);
      } catch (error) {
        await this.write({...draft, isSaving: false}, false);
        throw error;
      }
      // An entry that stays behind has the mark, so the next start removes it.
      await this.device.storage
        .removeItem(this.storageKey)
        .catch(() =>
          this.device.crashReporter.reportFailure('storage', 'draft_remove'),
        );
      this.store.setState({draft: null});
    });
  }

  /** Resolves to the removed draft, or to null if `canRemove` refuses it. */
  remove(canRemove: (draft: Draft) => boolean): Promise<Draft | null> {
    return this.enqueueTask(async () => {
      const draft = this.getDraft();
      if (!draft || draft.isSaving || !canRemove(draft)) {
        return null;
      }
      await this.device.storage.removeItem(this.storageKey);
      this.store.setState({draft: null, isWriteFailing: false});
      return draft;
    });
  }

  private applyChange(
    change: DraftChange,
    isWriteRequired: boolean,
  ): Promise<void> {
    return this.enqueueTask(async () => {
      const draft = this.getDraft();
      const changedDraft = draft && !draft.isSaving ? change(draft) : draft;
      if (changedDraft && changedDraft !== draft) {
        await this.write(changedDraft, isWriteRequired);
      }
    });
  }

  private async write(draft: Draft, isWriteRequired: boolean): Promise<void> {
    try {
      await this.device.storage.setItem(
        this.storageKey,
        JSON.stringify({version: FORMAT_VERSION, draft}),
      );
    } catch (error) {
      if (!this.store.getState().isWriteFailing) {
        this.device.crashReporter.reportFailure('storage', 'draft_write');
      }
      if (isWriteRequired) {
        this.store.setState({isWriteFailing: true});
        throw error;
      }
      this.store.setState({draft, isWriteFailing: true});
      return;
    }
    this.store.setState({draft, isWriteFailing: false});
  }
}
