/** Maps a key to a set of values, and keeps no empty set. */
export class SetIndex<Value> {
  private readonly setsByKey = new Map<string, Set<Value>>();

  add(key: string, value: Value): void {
    this.setsByKey.set(key, (this.setsByKey.get(key) ?? new Set<Value>()).add(value));
  }

  delete(key: string, value: Value): void {
    const values = this.setsByKey.get(key);
    values?.delete(value);
    if (values?.size === 0) this.setsByKey.delete(key);
  }

  get(key: string): Value[] {
    return [...(this.setsByKey.get(key) ?? [])];
  }

  getAll(): Value[] {
    return [...this.setsByKey.values()].flatMap((values) => [...values]);
  }
}
