export interface KeyValueStorage {
  readAll(): Promise<Record<string, string>>;
  /** One transaction: every entry is written, or none. */
  setMany(entries: Record<string, string>): Promise<void>;
}
