import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { vi } from "vitest";

import { messagesOf } from "../support/index.ts";

export const eventually = (check) =>
    vi.waitFor(check, { interval: 20, timeout: 60_000 });

/** The files under a folder, as paths. */
export async function filesUnder(...path) {
    const entries = await readdir(join(...path), {
        recursive: true,
        withFileTypes: true,
    }).catch((error) => {
        if (error.code === "ENOENT") return [];
        throw error;
    });
    return entries
        .filter((entry) => entry.isFile())
        .map((entry) => join(entry.parentPath, entry.name));
}

export function newFile(bytes, details = {}) {
    return {
        mime: "application/pdf",
        name: "plan.pdf",
        source: sourceOf(bytes),
        type: "file",
        ...details,
    };
}

export async function plaintextOf(device, attachment) {
    const viewing = device.messenger.media.open(attachment);
    const bytes = await readFile(new URL(await viewing.uri));
    viewing.close();
    return bytes;
}

export function received(device, conversationId, id) {
    return eventually(async () => {
        const message = (await messagesOf(device, conversationId)).find(
            (each) => each.id === id,
        );
        if (!message) throw new Error("Not here yet");
        return message;
    });
}

export async function sendFile(from, to, bytes, text = "") {
    const attachment = await from.messenger.media.attach(to.id, newFile(bytes));
    const id = await from.messenger.chats.send(to.id, {
        attachment,
        kind: "attachment",
        text,
    });
    return { attachment, id };
}

export function sourceOf(bytes) {
    return {
        read: async (offset, length) =>
            new Uint8Array(bytes.subarray(offset, offset + length)),
        size: bytes.length,
    };
}
