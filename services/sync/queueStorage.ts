import {z} from 'zod';

import type {Weld, WeldInput} from '../../models/api';
import {
  type CapturedWeld,
  createQueueEntry,
  getItems,
  mapUploads,
  type QueueEntry,
} from '../../models/syncQueue';
import type {KeyValueStorage} from '../device/keyValueStorage';
import {parseJson} from '../parseJson';

const FORMAT_VERSION = 1;

// The server validates captured values. A stricter check here could only make a
// saved weld unreadable.
const recordSchema = z.object({projectId: z.string(), barcode: z.string()});
const isRecord = (value: unknown) => recordSchema.safeParse(value).success;

const storedWeldSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  queuedAtMs: z.number(),
  weld: z.object({
    id: z.string(),
    projectName: z.string(),
    timeZone: z.string(),
    input: z.custom<WeldInput>(isRecord),
    photos: z.array(
      z.object({
        id: z.string(),
        fileName: z.string(),
        takenAt: z.string(),
        byteCount: z.number(),
      }),
    ),
  }),
});

const storedProgressSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  serverWeld: z.custom<Weld>(isRecord).nullable(),
  uploads: z.record(
    z.string(),
    z.union([
      z.object({state: z.literal('synced')}),
      z.object({state: z.literal('rejected'), code: z.string()}),
    ]),
  ),
});

/**
 * A weld is written once and deleted once. Its progress has a separate key, and
 * losing that only repeats idempotent requests.
 */
export function createQueueStorage(storage: KeyValueStorage, userId: string) {
  const weldPrefix = `queue/${userId}/weld/`;
  const progressPrefix = `queue/${userId}/progress/`;

  const readText = (key: string) => storage.getItem(key).catch(() => null);

  return {
    async listWeldIds(): Promise<string[]> {
      return (await storage.getAllKeys())
        .filter(key => key.startsWith(weldPrefix))
        .map(key => key.slice(weldPrefix.length));
    },

    readWeldText: (weldId: string) => readText(weldPrefix + weldId),

    /** Returns null if the entry cannot be read. */
    async readEntry(weldId: string): Promise<QueueEntry | null> {
      const [weldText, progressText] = await Promise.all([
        readText(weldPrefix + weldId),
        readText(progressPrefix + weldId),
      ]);
      const stored = parseJson(weldText, storedWeldSchema);
      if (stored?.weld.id !== weldId) {
        return null;
      }
      const progress = parseJson(progressText, storedProgressSchema);
      return {
        ...mapUploads(
          createQueueEntry(stored.weld, stored.queuedAtMs),
          (upload, itemId) => progress?.uploads[itemId] ?? upload,
        ),
        serverWeld: progress?.serverWeld ?? null,
      };
    },

    writeWeld(weld: CapturedWeld, queuedAtMs: number): Promise<void> {
      return storage.setItem(
        weldPrefix + weld.id,
        JSON.stringify({version: FORMAT_VERSION, queuedAtMs, weld}),
      );
    },

    writeProgress(entry: QueueEntry): Promise<void> {
      const settledUploads = getItems(entry)
        .filter(({upload}) => ['synced', 'rejected'].includes(upload.state))
        .map(({id, upload}) => [id, upload]);
      return storage.setItem(
        progressPrefix + entry.id,
        JSON.stringify({
          version: FORMAT_VERSION,
          serverWeld: entry.serverWeld,
          uploads: Object.fromEntries(settledUploads),
        }),
      );
    },

    async removeEntry(weldId: string): Promise<void> {
      await storage.removeItem(progressPrefix + weldId);
      await storage.removeItem(weldPrefix + weldId);
    },
  };
}

export type QueueStorage = ReturnType<typeof createQueueStorage>;
