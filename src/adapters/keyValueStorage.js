import AsyncStorage from "@react-native-async-storage/async-storage";

// Android stores a value over 2 MiB, and then fails every read of it.
const MAX_VALUE_LENGTH = 2_000_000;

/** `value` is base64, so its length is its size in bytes. */
async function setItem(key, value) {
  if (value.length > MAX_VALUE_LENGTH) {
    throw new RangeError(
      `value.length ${value.length} of ${key} exceeds MAX_VALUE_LENGTH ${MAX_VALUE_LENGTH}`,
    );
  }
  await AsyncStorage.setItem(key, value);
}

export const keyValueStorage = {
  setItem,
  multiGet: (keys) => AsyncStorage.multiGet(keys),
  multiRemove: (keys) => AsyncStorage.multiRemove(keys),
  getAllKeys: () => AsyncStorage.getAllKeys(),
};
