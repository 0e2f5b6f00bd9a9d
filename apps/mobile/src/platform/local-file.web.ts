import type { openLocalFile as onPhones } from "./local-file";

export const openLocalFile: typeof onPhones = async ({ file, uri }) => {
    const blob = file ?? (await (await fetch(uri)).blob());
    return {
        mime: blob.type,
        read: async (offset, length) =>
            new Uint8Array(
                await blob.slice(offset, offset + length).arrayBuffer(),
            ),
        size: blob.size,
    };
};
