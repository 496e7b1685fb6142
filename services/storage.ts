export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** One transaction: every entry is written, or none. */
  setMany(entries: Record<string, string>): Promise<void>;
}
