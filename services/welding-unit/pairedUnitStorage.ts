import {z} from 'zod';

import type {KeyValueStorage} from '../device/keyValueStorage';

const STORAGE_KEY = 'paired-unit';
const FORMAT_VERSION = 1;

const pairedUnitSchema = z.object({
  peripheralId: z.string(),
  name: z.string().nullable(),
  serial: z.string(),
  lastConnectedAt: z.string(),
});
const entrySchema = z.object({
  version: z.literal(FORMAT_VERSION),
  unit: pairedUnitSchema,
});

export type PairedUnit = z.infer<typeof pairedUnitSchema>;

export async function readPairedUnit(
  storage: KeyValueStorage,
): Promise<PairedUnit | null> {
  const text = await storage.getItem(STORAGE_KEY);
  return text === null ? null : entrySchema.parse(JSON.parse(text)).unit;
}

export function writePairedUnit(
  storage: KeyValueStorage,
  unit: PairedUnit,
): Promise<void> {
  const entry = {version: FORMAT_VERSION, unit};
  return storage.setItem(STORAGE_KEY, JSON.stringify(entry));
}
