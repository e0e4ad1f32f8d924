// Versioned, validated records over KeyValueStore. Operations run one at a time, in order.
import type { GenericSchema } from 'valibot';
import { createStore } from 'zustand/vanilla';
import type { KeyValueStore } from '../ports/KeyValueStore';
import { decodeRecord, encodeRecord, type ReadProblem } from './recordFormat';

/** Older Android versions limit an SQLite statement to 999 parameters. */
const MAX_BATCH_KEY_COUNT = 500;
const UNREADABLE_KEY_PREFIX = 'unreadable/';

/** Maps a key to its new record, or to null to delete it. */
export type RecordChanges = Record<string, object | null>;

export interface StorageStatus {
  /** True while background changes await a successful write. */
  hasWriteFailure: boolean;
  readProblem: ReadProblem | null;
}

export class RecordStore {
  readonly store = createStore<StorageStatus>(() => ({
    hasWriteFailure: false,
    readProblem: null,
  }));
  private readonly pendingChanges = new Map<string, object | null>();
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(private readonly keyValueStore: KeyValueStore) {}

  /** Returns the readable records at `keys`, in order. Rejects when storage fails. */
  readMany<T>(keys: string[], schema: GenericSchema<unknown, T>): Promise<T[]> {
    return this.enqueue(async () => {
      const records: T[] = [];
      for (const batch of splitIntoBatches(keys)) {
        const storedTexts = await this.keyValueStore.getMany(batch);
        for (const key of batch) {
          const text = this.pendingChanges.has(key) ? this.getPendingText(key) : storedTexts[key];
          if (text === null || text === undefined) continue;
          const decoded = decodeRecord(text, schema);
          if (decoded.problem) this.quarantineRecord(key, text, decoded.problem);
          else records.push(decoded.record);
        }
      }
      return records;
    });
  }

  async read<T>(key: string, schema: GenericSchema<unknown, T>): Promise<T | null> {
    const [record] = await this.readMany([key], schema);
    return record ?? null;
  }

  /** Returns the keys that start with `prefix`, in ascending order. */
  listKeys(prefix: string): Promise<string[]> {
    return this.enqueue(async () => {
      const keys = [...(await this.keyValueStore.getAllKeys()), ...this.pendingChanges.keys()];
      const matchingKeys = new Set(keys.filter(key => key.startsWith(prefix)));
      return [...matchingKeys].filter(key => this.pendingChanges.get(key) !== null).sort();
    });
  }

  /** Resolves once `changes` are stored. On a rejection the caller reports the failure. */
  write(changes: RecordChanges): Promise<void> {
    return this.enqueue(async () => {
      await this.flushPendingChanges();
      await this.applyChanges(listChanges(changes));
    });
  }

  /** Never rejects: after a failure, reads still see `changes` and each later write retries them. */
  writeInBackground(changes: RecordChanges): Promise<void> {
    for (const [key, record] of listChanges(changes)) this.pendingChanges.set(key, record);
    return this.retryPendingChanges();
  }

  /** Stores the background changes that are not stored yet. Never rejects. */
  async retryPendingChanges(): Promise<void> {
    try {
      await this.enqueue(() => this.flushPendingChanges());
    } catch {
      this.store.setState({ hasWriteFailure: true });
    }
  }

  clear(): Promise<void> {
    return this.enqueue(async () => {
      await this.keyValueStore.clear();
      this.pendingChanges.clear();
      this.store.setState({ hasWriteFailure: false, readProblem: null });
    });
  }

  dismissReadProblem(): void {
    this.store.setState({ readProblem: null });
  }

  private enqueue<T>(operation: () => Promise<T>): Promise<T> {
    const result = this.lastOperation.then(operation);
    this.lastOperation = result.catch(() => undefined);
    return result;
  }

  private getPendingText(key: string): string | null {
    const record = this.pendingChanges.get(key);
    return record ? encodeRecord(record) : null;
  }

  private async flushPendingChanges(): Promise<void> {
    const changes = [...this.pendingChanges];
    await this.applyChanges(changes);
    for (const [key, record] of changes) {
      if (this.pendingChanges.get(key) === record) this.pendingChanges.delete(key);
    }
    if (this.store.getState().hasWriteFailure) this.store.setState({ hasWriteFailure: false });
  }

  private async applyChanges(changes: [string, object | null][]): Promise<void> {
    const entries = changes.flatMap(([key, record]) =>
      record ? [[key, encodeRecord(record)]] : [],
    );
    const deletedKeys = changes.filter(([, record]) => !record).map(([key]) => key);
    if (entries.length > 0) await this.keyValueStore.setMany(Object.fromEntries(entries));
    for (const batch of splitIntoBatches(deletedKeys)) await this.keyValueStore.removeMany(batch);
  }

  /**
   * Copies an unreadable record aside. The copy is a pending change, so no later write to `key` is
   * stored without it. A record of a newer version also stays at `key`, for that version to find.
   */
  private quarantineRecord(key: string, text: string, problem: ReadProblem): void {
    this.pendingChanges.set(UNREADABLE_KEY_PREFIX + key, { text });
    if (problem === 'corrupt') this.pendingChanges.set(key, null);
    void this.retryPendingChanges();
    this.store.setState({ readProblem: problem });
  }
}

/** A deletion also deletes the key's quarantined copy, which may hold a number or positions. */
function listChanges(changes: RecordChanges): [string, object | null][] {
  const entries = Object.entries(changes);
  const deletedKeys = entries.filter(([, record]) => !record).map(([key]) => key);
  return [
    ...entries,
    ...deletedKeys.map((key): [string, null] => [UNREADABLE_KEY_PREFIX + key, null]),
  ];
}

function splitIntoBatches(keys: string[]): string[][] {
  return Array.from({ length: Math.ceil(keys.length / MAX_BATCH_KEY_COUNT) }, (_, index) =>
    keys.slice(index * MAX_BATCH_KEY_COUNT, (index + 1) * MAX_BATCH_KEY_COUNT),
  );
}
