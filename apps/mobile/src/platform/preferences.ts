import type { Platform } from "@ems/client/platform";

import AsyncStorage from "@react-native-async-storage/async-storage";

export const preferences: Platform["preferences"] = {
    // AsyncStorage.clear() throws on iOS when nothing was ever stored.
    clear: async () => {
        const keys = await AsyncStorage.getAllKeys();
        if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    },
    delete: (key) => AsyncStorage.removeItem(key),
    get: (key) => AsyncStorage.getItem(key),
    set: (key, value) => AsyncStorage.setItem(key, value),
};
