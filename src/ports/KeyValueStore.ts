// Persistent string storage on the phone.

export interface KeyValueStore {
  /** A missing key maps to null. Callers pass fewer than 999 keys, as for `removeMany`. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Atomic: writes all entries or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
  clear(): Promise<void>;
}
