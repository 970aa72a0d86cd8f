/** An in-memory expo-secure-store. */
export function createMemoryKeyStore() {
  const values = new Map();
  return {
    values,
    async getItemAsync(name) {
      return values.get(name) ?? null;
    },
    async setItemAsync(name, value) {
      values.set(name, value);
    },
    async deleteItemAsync(name) {
      values.delete(name);
    },
  };
}
