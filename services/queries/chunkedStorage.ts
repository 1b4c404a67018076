import {v4 as createUuid} from 'uuid';
import {z} from 'zod';

import type {KeyValueStorage} from '../device/keyValueStorage';
import {parseJson} from '../parseJson';

// At three UTF-8 bytes per code unit, a chunk stays below Android's 2 MB limit.
const CHUNK_LENGTH = 500_000;

const chunkSchema = z.object({
  writeId: z.string(),
  chunkCount: z.number(),
  text: z.string(),
});

/** Stores texts of any length under `prefix`. A partly written text reads as null. */
export function createChunkedStorage(storage: KeyValueStorage, prefix: string) {
  const getKey = (name: string, index: number) => `${prefix}${index}/${name}`;

  async function readChunk(name: string, index: number) {
    return parseJson(await storage.getItem(getKey(name, index)), chunkSchema);
  }

  async function removeChunks(name: string, startIndex: number) {
    let index = startIndex;
    while ((await storage.getItem(getKey(name, index))) !== null) {
      await storage.removeItem(getKey(name, index++));
    }
  }

  return {
    async listNames(): Promise<string[]> {
      const firstChunkPrefix = getKey('', 0);
      return (await storage.getAllKeys())
        .filter(key => key.startsWith(firstChunkPrefix))
        .map(key => key.slice(firstChunkPrefix.length));
    },
    async readText(name: string): Promise<string | null> {
      const first = await readChunk(name, 0);
      if (!first) {
        return null;
      }
      let {text} = first;
      for (let index = 1; index < first.chunkCount; index++) {
        const chunk = await readChunk(name, index);
        if (chunk?.writeId !== first.writeId) {
          return null;
        }
        text += chunk.text;
      }
      return text;
    },
    async writeText(name: string, fullText: string): Promise<void> {
      const writeId = createUuid();
      const chunkCount = Math.ceil(fullText.length / CHUNK_LENGTH);
      for (let index = 0; index < chunkCount; index++) {
        const start = index * CHUNK_LENGTH;
        const text = fullText.slice(start, start + CHUNK_LENGTH);
        await storage.setItem(
          getKey(name, index),
          JSON.stringify({writeId, chunkCount, text}),
        );
      }
      await removeChunks(name, chunkCount);
    },
    removeText: (name: string) => removeChunks(name, 0),
  };
}
