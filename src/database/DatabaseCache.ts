import type {Database} from './schema';

/** Keeps one value for each open database. Hold the database's connection during a call. */
export class DatabaseCache<Value> {
  private readonly entries = new WeakMap<Database, {key: string; value: Value}>();

  /** Calls `loadValue` unless `inputs` are equal, as JSON, to those of the last call. */
  async getValue(db: Database, inputs: unknown, loadValue: () => Promise<Value>): Promise<Value> {
    const key = JSON.stringify(inputs);
    const entry = this.entries.get(db);
    if (entry?.key === key) {
      return entry.value;
    }
    this.entries.delete(db);
    const value = await loadValue();
    this.entries.set(db, {key, value});
    return value;
  }
}
