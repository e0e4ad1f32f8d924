// In-memory storage that can be made to fail or never answer.
import type { KeyValueStore } from '../../src/ports/KeyValueStore';

export class FakeKeyValueStore implements KeyValueStore {
  readonly entries = new Map<string, string>();
  failure: 'reads' | 'writes' | 'hang' | null = null;
  writtenCharacterCount = 0;

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    await this.applyFailure('reads');
    return Object.fromEntries(keys.map(key => [key, this.entries.get(key) ?? null]));
  }

  async getAllKeys(): Promise<string[]> {
    await this.applyFailure('reads');
    return [...this.entries.keys()];
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    await this.applyFailure('writes');
    for (const [key, value] of Object.entries(entries)) {
      this.entries.set(key, value);
      this.writtenCharacterCount += key.length + value.length;
    }
  }

  async removeMany(keys: string[]): Promise<void> {
    await this.applyFailure('writes');
    for (const key of keys) this.entries.delete(key);
  }

  async clear(): Promise<void> {
    await this.applyFailure('writes');
    this.entries.clear();
  }

  private async applyFailure(operationKind: 'reads' | 'writes'): Promise<void> {
    if (this.failure === 'hang') await new Promise(() => undefined);
    if (this.failure === operationKind)
      throw new Error(`Storage ${operationKind} are set to fail.`);
  }
}
