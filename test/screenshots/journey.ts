import type {Locator} from '@playwright/test';

import type {MemoryState} from '../../dev/memory-api/memoryState';
import type {DemoPhone} from './DemoPhone';

/** Leads from the previous scene of its journey to the state to capture. */
export type Scene = (phone: DemoPhone) => Promise<unknown>;

/** Scenes that share one start of the app. */
export type Journey = {
  /** The signed-in account. The default is the sample manager; null starts signed out. */
  email?: string | null;
  /** Changes the sample data before the start. */
  arrange?: (state: MemoryState) => void;
  /** In order, by file name. */
  scenes: Record<string, Scene>;
  /** The element that a scene scrolls to the top at each size. */
  scrollTargets?: Record<string, (phone: DemoPhone) => Locator>;
};
