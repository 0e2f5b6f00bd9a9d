import type { KeyValueStore } from "@ems/client/platform";

import * as SecureStore from "expo-secure-store";

// Never in a backup, and readable with the screen off so that a ring can still be shown.
const OPTIONS: SecureStore.SecureStoreOptions = {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const secrets: KeyValueStore = {
    delete: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
    get: (key) => SecureStore.getItemAsync(key, OPTIONS),
    set: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
};
