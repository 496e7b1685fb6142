const SQLITE_VARIABLES = 999;

/** async-storage's native module, with the limit of Android 11's SQLite. */
export function createStorageModule() {
  const databases = {};
  const open = name => (databases[name] ??= new Map());

  return {
    getKeys: async name => [...open(name).keys()],
    async getValues(name, keys) {
      if (keys.length > SQLITE_VARIABLES) {
        throw new Error('too many SQL variables');
      }
      return keys.map(key => ({ key, value: open(name).get(key) ?? null }));
    },
    setValues: jest.fn(async (name, entries) => {
      entries.forEach(({ key, value }) => open(name).set(key, value));
    }),
  };
}
