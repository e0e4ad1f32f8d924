// A stored collection as a list, newest first. It reads one page of records at a time.
import { createStore } from 'zustand/vanilla';
import type { Collection } from '../storage/collections';
import type { RecordStore } from '../storage/RecordStore';

const PAGE_ITEM_COUNT = 20;

export interface ListState<T> {
  status: 'loading' | 'ready' | 'failed';
  items: T[];
}

export class PagedList<T> {
  readonly store = createStore<ListState<T>>(() => ({ status: 'loading', items: [] }));
  private unreadKeys: string[] = [];
  /** Increases with each reload, so that the reply to an earlier one is ignored. */
  private loadNumber = 0;
  private isLoadingPage = false;

  constructor(
    private readonly records: RecordStore,
    private readonly collection: Collection<T>,
  ) {}

  async reload(): Promise<void> {
    const loadNumber = ++this.loadNumber;
    this.store.setState(this.store.getInitialState());
    this.unreadKeys = [];
    try {
      const keys = await this.records.listKeys(this.collection.prefix);
      if (loadNumber !== this.loadNumber) return;
      this.unreadKeys = keys.reverse();
      await this.appendPage();
    } catch {
      this.reportFailure(loadNumber);
    }
  }

  async loadNextPage(): Promise<void> {
    if (this.isLoadingPage || this.store.getState().status !== 'ready') return;
    if (this.unreadKeys.length === 0) return;
    const { loadNumber } = this;
    this.isLoadingPage = true;
    await this.appendPage().catch(() => this.reportFailure(loadNumber));
    this.isLoadingPage = false;
  }

  /** Shows a stored change to `item` without reading the list again. */
  replaceItem(item: T): void {
    const items = this.store
      .getState()
      .items.map(other => (this.isSame(other, item) ? item : other));
    this.store.setState({ items });
  }

  removeItem(item: T): void {
    const items = this.store.getState().items.filter(other => !this.isSame(other, item));
    this.store.setState({ items });
    if (items.length < PAGE_ITEM_COUNT) void this.loadNextPage();
  }

  /** Releases the loaded items, when the list's screen closes. */
  unload(): void {
    this.loadNumber++;
    this.store.setState(this.store.getInitialState());
  }

  private async appendPage(): Promise<void> {
    const { loadNumber } = this;
    const pageKeys = this.unreadKeys.slice(0, PAGE_ITEM_COUNT);
    const page = await this.records.readMany(pageKeys, this.collection.schema);
    if (loadNumber !== this.loadNumber) return;

    this.unreadKeys = this.unreadKeys.slice(PAGE_ITEM_COUNT);
    // A page of only unreadable records would leave the list with nothing to scroll to.
    if (page.length === 0 && this.unreadKeys.length > 0) return this.appendPage();
    this.store.setState(({ items }) => ({ status: 'ready', items: [...items, ...page] }));
  }

  private reportFailure(loadNumber: number): void {
    if (loadNumber === this.loadNumber) this.store.setState({ status: 'failed' });
  }

  private isSame(left: T, right: T): boolean {
    return this.collection.getKey(left) === this.collection.getKey(right);
  }
}
