/** Durable text storage. Android cannot read back a value larger than about 2 MB. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  /** Rejects when the value could not be written, for example on a full disk. */
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
}
