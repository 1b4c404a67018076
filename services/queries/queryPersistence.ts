import {
  type InfiniteData,
  partialMatchKey,
  type Query,
  type QueryClient,
} from '@tanstack/react-query';
import {z} from 'zod';

import type {Page, Weld} from '../../models/api';
import type {CancelTimer} from '../device/clock';
import type {Device} from '../device/Device';
import type {Unsubscribe} from '../device/subscription';
import {parseJson} from '../parseJson';
import {createTaskQueue} from '../taskQueue';
import {createChunkedStorage} from './chunkedStorage';
import {getScopeProjectId, isWeldDetailKey, queryKeys} from './queryKeys';

const KEY_PREFIX = 'queries/';
const FORMAT_VERSION = 1;
export const WRITE_DELAY_MS = 1_000;
/** A larger query waits longer, so that a run of uploads does not serialize all pins every second. */
const MAX_WRITTEN_LENGTH_PER_MS = 100;
const MAX_PERSISTED_WELD_COUNT = 200;
export const MAX_PERSISTED_QUERY_COUNT = 1_000;
const MAX_PERSISTED_LENGTH = 24_000_000;

const storedQuerySchema = z.object({
  version: z.literal(FORMAT_VERSION),
  queryKey: z.array(z.unknown()),
  updatedAt: z.number(),
  data: z.unknown(),
});

function keepNewestPages({pages, pageParams}: InfiniteData<Page<Weld>>) {
  let weldCount = 0;
  const keptPages = pages.filter(page => {
    const isKept = weldCount < MAX_PERSISTED_WELD_COUNT;
    weldCount += page.items.length;
    return isKept;
  });
  return {pages: keptPages, pageParams: pageParams.slice(0, keptPages.length)};
}

function serializeQuery({queryKey, state}: Query): string {
  const projectId = getScopeProjectId(queryKey);
  const isWeldList =
    projectId && partialMatchKey(queryKey, queryKeys.weldLists(projectId));
  return JSON.stringify({
    version: FORMAT_VERSION,
    queryKey,
    updatedAt: state.dataUpdatedAt,
    // Every query under `weldLists` is an infinite query of weld pages.
    data: isWeldList
      ? keepNewestPages(state.data as InfiniteData<Page<Weld>>)
      : state.data,
  });
}

export interface QueryPersistence {
  /** Loads the user's stored queries into the cache. Never rejects. */
  restoreQueries(userId: string): Promise<void>;
  /** Stores each changed query, unless it has `meta: {persist: false}`. */
  watchQueries(userId: string): Unsubscribe;
  /** Empties the cache and deletes the stored queries of all users. */
  clearQueries(): Promise<void>;
}

export function createQueryPersistence(
  queryClient: QueryClient,
  device: Pick<Device, 'clock' | 'crashReporter' | 'storage'>,
): QueryPersistence {
  const queryCache = queryClient.getQueryCache();
  const openStorage = (userId: string) =>
    createChunkedStorage(device.storage, `${KEY_PREFIX}${userId}/`);

  // One operation at a time, so that a write cannot outlive a sign-out.
  const enqueueTask = createTaskQueue();
  function runInOrder(failureCode: string, operation: () => Promise<void>) {
    return enqueueTask(operation).catch(() =>
      device.crashReporter.reportFailure('storage', failureCode),
    );
  }

  async function readQueries(userId: string) {
    const storage = openStorage(userId);
    const entries = await Promise.all(
      (
        await storage.listNames()
      ).map(async name => {
        const text = await storage.readText(name).catch(() => null);
        const query = parseJson(text, storedQuerySchema);
        const isWeldDetail = isWeldDetailKey(query?.queryKey ?? []);
        return {name, query, isWeldDetail, length: text?.length ?? 0};
      }),
    );
    // Weld details are evicted first, and the oldest of each kind before others.
    entries.sort(
      (a, b) =>
        Number(a.isWeldDetail) - Number(b.isWeldDetail) ||
        (b.query?.updatedAt ?? 0) - (a.query?.updatedAt ?? 0),
    );
    let totalLength = 0;
    for (const [index, {name, query, length}] of entries.entries()) {
      totalLength += length;
      const isWithinLimits =
        index < MAX_PERSISTED_QUERY_COUNT &&
        totalLength <= MAX_PERSISTED_LENGTH;
      if (query && isWithinLimits) {
        const {queryKey, data, updatedAt} = query;
        queryClient.setQueryData(queryKey, data, {updatedAt});
      } else {
        await storage.removeText(name);
      }
    }
    // The newest changes before a restart may not have been stored.
    await queryClient.invalidateQueries({refetchType: 'none'});
  }

  function watchQueries(userId: string) {
    const storage = openStorage(userId);
    const writeTimers = new Map<string, CancelTimer>();
    const writtenLengths = new Map<string, number>();

    function writeQuery(hash: string) {
      const query = queryCache.get(hash);
      if (query?.state.data === undefined) {
        return storage.removeText(hash);
      }
      const text = serializeQuery(query);
      writtenLengths.set(hash, text.length);
      return storage.writeText(hash, text);
    }

    function scheduleWrite(hash: string) {
      const delayMs = Math.max(
        WRITE_DELAY_MS,
        (writtenLengths.get(hash) ?? 0) / MAX_WRITTEN_LENGTH_PER_MS,
      );
      writeTimers.get(hash)?.();
      const cancelTimer = device.clock.setTimer(() => {
        writeTimers.delete(hash);
        void runInOrder('cache_write', () => writeQuery(hash));
      }, delayMs);
      writeTimers.set(hash, cancelTimer);
    }

    const unsubscribe = queryCache.subscribe(event => {
      const hasChanged =
        event.type === 'removed' ||
        (event.type === 'updated' &&
          ['success', 'setState'].includes(event.action.type));
      const {meta, queryHash, state} = event.query;
      if (!hasChanged || meta?.persist === false) {
        return;
      }
      // Data that the user has lost access to must not wait for a long delay.
      if (event.type === 'removed' || state.data === undefined) {
        writtenLengths.delete(queryHash);
        scheduleWrite(queryHash);
      } else if (!writeTimers.has(queryHash)) {
        scheduleWrite(queryHash);
      }
    });
    return () => {
      unsubscribe();
      writeTimers.forEach(cancelTimer => cancelTimer());
    };
  }

  return {
    restoreQueries: userId =>
      runInOrder('cache_read', () => readQueries(userId)),
    watchQueries,
    clearQueries() {
      queryClient.clear();
      return runInOrder('cache_clear', async () => {
        // A restore that was still running has filled the cache again.
        queryClient.clear();
        const keys = await device.storage.getAllKeys();
        for (const key of keys.filter(name => name.startsWith(KEY_PREFIX))) {
          await device.storage.removeItem(key);
        }
      });
    },
  };
}
