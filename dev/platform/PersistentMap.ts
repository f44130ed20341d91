import { createStore, del, entries, set, type UseStore } from 'idb-keyval';

/** A `Map` that also writes each `set` and `delete` to IndexedDB, and so survives a reload. */
export class PersistentMap<Key extends string, Value> extends Map<Key, Value> {
  static async load<Key extends string, Value>(name: string) {
    const store = createStore(`galpi-${name}`, 'entries');
    return new PersistentMap(store, await entries<Key, Value>(store));
  }

  private constructor(
    private readonly store: UseStore,
    storedEntries: [Key, Value][],
  ) {
    super();
    for (const [key, value] of storedEntries) super.set(key, value);
  }

  override set(key: Key, value: Value) {
    void set(key, value, this.store);
    return super.set(key, value);
  }

  override delete(key: Key) {
    void del(key, this.store);
    return super.delete(key);
  }
}
