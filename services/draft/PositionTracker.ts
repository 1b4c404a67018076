import {createStore} from 'zustand/vanilla';

import type {Draft} from '../../models/draft';
import {
  applyFix,
  POSITION_TIMEOUT_MS,
  PRESENCE_WINDOW_MS,
  validateFix,
  type PositionSearch,
} from '../../models/draftPosition';
import {getWeldEndMs} from '../../models/draftRecord';
import type {CancelTimer} from '../device/clock';
import type {Device} from '../device/Device';
import type {LocationError, LocationFix} from '../device/location';
import type {Unsubscribe} from '../device/subscription';
import type {ServerClock} from '../serverClock';
import type {DraftStore} from './DraftStore';

export type LocationProblem = LocationError | 'approximate';

export type PositionState = {
  problem: LocationProblem | null;
  /** The running search of the position step. */
  search: PositionSearch | null;
  hasSearchTimedOut: boolean;
};

const INITIAL_STATE: PositionState = {
  problem: null,
  search: null,
  hasSearchTimedOut: false,
};

type Dependencies = {
  device: Pick<Device, 'appLifecycle' | 'clock' | 'location' | 'permissions'>;
  drafts: DraftStore;
  serverClock: ServerClock;
  isWeldRunning: (draft: Draft) => boolean;
};

/** Feeds GPS fixes to the draft while the wizard is open. */
export class PositionTracker {
  readonly store = createStore<PositionState>(() => INITIAL_STATE);

  private readonly dependencies: Dependencies;
  private stopWatching: Unsubscribe | null = null;
  private cancelTimeout: CancelTimer | null = null;
  private isStarted = false;

  constructor(dependencies: Dependencies) {
    this.dependencies = dependencies;
  }

  start(): Unsubscribe {
    const {device, drafts} = this.dependencies;
    this.isStarted = true;
    const subscriptions = [
      drafts.store.subscribe(() => this.handleDraftChange()),
      // The user may have changed the permission or the location switch.
      device.appLifecycle.watchForeground(isForeground => {
        if (isForeground) {
          void this.restartWatch(false);
        }
      }),
    ];
    void this.restartWatch(true);
    this.handleDraftChange();
    return () => {
      this.isStarted = false;
      subscriptions.forEach(unsubscribe => unsubscribe());
      this.stopWatching?.();
      this.stopWatching = null;
      this.cancelTimeout?.();
      this.store.setState(INITIAL_STATE);
    };
  }

  /** Looks for a fix that replaces the draft's position. */
  retry(): void {
    this.startSearch(true);
    void this.restartWatch(true);
  }

  private async restartWatch(canPrompt: boolean): Promise<void> {
    const {location, permissions} = this.dependencies.device;
    let status = await permissions.checkPermission('location');
    if (status === 'requestable' && canPrompt) {
      status = await permissions.requestPermission('location');
    }
    if (!this.isStarted) {
      return;
    }
    this.stopWatching?.();
    this.stopWatching = null;
    if (status !== 'granted' && status !== 'approximate') {
      this.store.setState({problem: 'denied'});
      return;
    }
    const permissionProblem = status === 'approximate' ? status : null;
    this.store.setState({problem: permissionProblem});
    this.stopWatching = location.watchLocation(
      fix => {
        this.store.setState({problem: permissionProblem});
        this.handleFix(fix);
      },
      problem => this.store.setState({problem}),
    );
  }

  private handleFix(rawFix: LocationFix): void {
    const {device, drafts, isWeldRunning, serverClock} = this.dependencies;
    const fix = validateFix(
      rawFix,
      device.clock.getTimeMs(),
      serverClock.getTimeMs(),
    );
    if (fix) {
      void drafts.update(draft =>
        applyFix(draft, fix, {
          isWelding: isWeldRunning(draft),
          search: this.store.getState().search,
        }),
      );
    }
  }

  private handleDraftChange(): void {
    const {drafts, serverClock} = this.dependencies;
    const draft = drafts.getDraft();
    const {search, hasSearchTimedOut} = this.store.getState();
    if (draft?.step !== 'position' || !draft.record) {
      this.cancelTimeout?.();
      this.store.setState({search: null, hasSearchTimedOut: false});
      return;
    }
    // Long after the weld, only the user can say that the phone is at the joint.
    const isWeldRecent =
      serverClock.getTimeMs() - getWeldEndMs(draft.record) <=
      PRESENCE_WINDOW_MS;
    if (
      isWeldRecent &&
      !draft.isPositionFrozen &&
      !search &&
      !hasSearchTimedOut
    ) {
      this.startSearch(false);
    }
  }

  private startSearch(isRetry: boolean): void {
    const {clock} = this.dependencies.device;
    this.cancelTimeout?.();
    this.cancelTimeout = clock.setTimer(
      () => this.store.setState({search: null, hasSearchTimedOut: true}),
      POSITION_TIMEOUT_MS,
    );
    this.store.setState({
      search: {startedAtMs: clock.getTimeMs(), isRetry},
      hasSearchTimedOut: false,
    });
  }
}
