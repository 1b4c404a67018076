import type {CapturedRecord, Draft, UnitBaseline} from '../../models/draft';
import {
  acceptExpectedRecord,
  captureRecord,
  createBaseline,
  getWeldPhase,
  type WeldPhase,
} from '../../models/draftRecord';
import type {Haptics} from '../device/feedback';
import type {Unsubscribe} from '../device/subscription';
import type {ServerClock} from '../serverClock';
import {
  getConnectedUnit,
  type ConnectedLink,
  type UnitDriver,
} from '../welding-unit/UnitDriver';
import {isIncompatibleError, UnitLinkError} from '../welding-unit/UnitLink';
import type {DraftStore} from './DraftStore';

const RECENT_RECORD_COUNT = 20;

type Dependencies = {
  drafts: DraftStore;
  haptics: Haptics;
  serverClock: ServerClock;
  unit: UnitDriver;
};

/** Reads the draft's record from the unit, whether or not the wizard is on screen. */
export class RecordMatcher {
  private readonly dependencies: Dependencies;
  private releaseUnit: Unsubscribe | null = null;
  private isStarted = false;
  private isWizardOpen = false;
  private isBusy = false;

  constructor(dependencies: Dependencies) {
    this.dependencies = dependencies;
  }

  start(): Unsubscribe {
    const {drafts, unit} = this.dependencies;
    const subscriptions = [
      drafts.store.subscribe(
        (state, previous) =>
          state.draft !== previous.draft && this.handleDraftChange(),
      ),
      unit.store.subscribe(() => this.reconcile()),
    ];
    this.isStarted = true;
    this.handleDraftChange();
    return () => {
      this.isStarted = false;
      subscriptions.forEach(unsubscribe => unsubscribe());
      this.setUnitNeeded(false);
    };
  }

  /** A baseline is only taken while the user can see that the app is waiting. */
  setWizardOpen(isWizardOpen: boolean): void {
    this.isWizardOpen = isWizardOpen;
    this.handleDraftChange();
  }

  getPhase(draft: Draft): WeldPhase {
    return getWeldPhase(
      draft,
      getConnectedUnit(this.dependencies.unit.store.getState()),
    );
  }

  /** Resolves to the connected unit's newest records, newest first. */
  async readRecentRecords(): Promise<CapturedRecord[]> {
    const {serverClock, unit} = this.dependencies;
    const connected = getConnectedUnit(unit.store.getState());
    if (!connected) {
      throw new UnitLinkError('link_lost');
    }
    const records: CapturedRecord[] = [];
    let record = await connected.link.readLatestRecord();
    while (record) {
      records.push(
        captureRecord(connected.serial, record, serverClock.getTimeMs()),
      );
      const hasMore = record.weldNo > 1 && records.length < RECENT_RECORD_COUNT;
      record = hasMore
        ? await connected.link.readRecord(record.weldNo - 1)
        : null;
    }
    return records;
  }

  private handleDraftChange(): void {
    if (!this.isStarted) {
      return;
    }
    const draft = this.dependencies.drafts.getDraft();
    this.setUnitNeeded(
      this.isWizardOpen || Boolean(draft?.baseline && !draft.record),
    );
    void this.reconcile();
  }

  private setUnitNeeded(isNeeded: boolean): void {
    if (isNeeded) {
      this.releaseUnit ??= this.dependencies.unit.acquire();
    } else {
      this.releaseUnit?.();
      this.releaseUnit = null;
    }
  }

  /** Runs after every status, so a failed or skipped run is repeated with the next poll. */
  private async reconcile(): Promise<void> {
    const {drafts, unit} = this.dependencies;
    const draft = drafts.getDraft();
    const connected = getConnectedUnit(unit.store.getState());
    if (this.isBusy || !draft || !connected) {
      return;
    }
    const task = this.findTask(draft, connected);
    if (task) {
      this.isBusy = true;
      // The driver reports link failures, and the draft store write failures.
      await task().catch(() => {});
      this.isBusy = false;
    }
  }

  private findTask(
    draft: Draft,
    connected: ConnectedLink,
  ): (() => Promise<void>) | null {
    const {baseline, step} = draft;
    const phase = getWeldPhase(draft, connected);
    if (phase === 'preparing' && step === 'weld' && this.isWizardOpen) {
      return () => this.storeBaseline(connected);
    }
    if (phase === 'counterReset' && baseline && !baseline.problem) {
      return () => this.storeProblem(baseline, 'counterReset');
    }
    if (phase === 'reading' && baseline) {
      return () =>
        this.readExpectedRecord(baseline, connected).catch(error =>
          // Reading a malformed record again would give the same bytes.
          isIncompatibleError(error)
            ? this.storeProblem(baseline, 'recordMissing')
            : Promise.reject(error),
        );
    }
    return null;
  }

  private async storeBaseline({link, serial}: ConnectedLink): Promise<void> {
    // The driver's last status may predate a weld whose notification was lost.
    const baseline = createBaseline({serial, status: await link.readStatus()});
    await this.dependencies.drafts.updateDurably(draft =>
      draft.step === 'weld' && !draft.baseline ? {...draft, baseline} : draft,
    );
  }

  private storeProblem(
    baseline: UnitBaseline,
    problem: UnitBaseline['problem'],
  ): Promise<void> {
    return this.dependencies.drafts.update(draft =>
      draft.baseline === baseline
        ? {...draft, baseline: {...baseline, problem}}
        : draft,
    );
  }

  private async readExpectedRecord(
    baseline: UnitBaseline,
    {link, serial}: ConnectedLink,
  ): Promise<void> {
    const {drafts, haptics, serverClock} = this.dependencies;
    const expectedWeldNo = baseline.weldNo + 1;
    const latest = await link.readLatestRecord();
    const record =
      latest?.weldNo === expectedWeldNo
        ? latest
        : await link.readRecord(expectedWeldNo);
    if (!record) {
      return this.storeProblem(baseline, 'recordMissing');
    }
    const captured = captureRecord(serial, record, serverClock.getTimeMs());
    await drafts.update(draft => acceptExpectedRecord(draft, captured));
    haptics.triggerHaptic(record.result === 'ok' ? 'success' : 'error');
  }
}
