import { File } from "expo-file-system";

/** Deletes the copy that a picker or an encoder left behind. */
export function discardTemporaryFile(uri: string): void {
    const file = new File(uri);
    if (file.exists) file.delete();
}
