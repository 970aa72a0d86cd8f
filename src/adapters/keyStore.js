import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from "expo-secure-store";

export const keyStore = {
  getItemAsync,
  deleteItemAsync,

  setItemAsync(name, value) {
    // With the default accessibility, iOS restores the key to other devices.
    return setItemAsync(name, value, {
      keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    });
  },
};
