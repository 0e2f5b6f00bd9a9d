import { shareAsync } from "expo-sharing";

import { onErrand } from "./presence";

/** Hands a file to the system's share sheet, from which it can also be saved. */
export function shareFile(uri: string, name: string): Promise<void> {
    return onErrand(() => shareAsync(uri, { dialogTitle: name }));
}
