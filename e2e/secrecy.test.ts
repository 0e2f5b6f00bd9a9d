import type { Page } from "@playwright/test";

import { textsOf } from "@ems/client/testing";
import { readdir, readFile } from "node:fs/promises";
import path from "node:path";

import { message, reach, say, startChat, test, tick } from "./support/chats.ts";
import { launchOptions } from "./support/chromium.ts";
import { expect } from "./support/fixtures.ts";
import {
    accountFor,
    createAccount,
    field,
    openTab,
    press,
} from "./support/onboarding.ts";

const MARKER = "heliotrope-marker-4821";
const SITE_STORAGE = ["File System", "IndexedDB", "Local Storage"];

/** As UTF-8, UTF-16, hex, and base64 at each of its three alignments. */
function appearsIn(bytes: Buffer, text: string): boolean {
    const plain = Buffer.from(text);
    const base64 = [0, 1, 2].map((skip) =>
        plain.subarray(skip).toString("base64url").slice(0, -2),
    );
    return [
        plain,
        Buffer.from(text, "utf16le"),

        plain.toString("hex"),
        ...base64,
    ].some((form) => bytes.includes(form));
}

/** Chromium compresses these on disk, so they are also read as the page sees them. */
async function readDatabases(page: Page): Promise<Buffer> {
    const dump = await page.evaluate(async () => {
        const settled = (request) =>
            new Promise((resolve) => {
                request.onsuccess = () => resolve(request.result);
            });
        const entries: unknown[] = Object.entries(localStorage);
        for (const { name } of await indexedDB.databases()) {
            const database = await settled(indexedDB.open(name));
            for (const storeName of database.objectStoreNames) {
                const store = () =>
                    database.transaction(storeName).objectStore(storeName);
                entries.push(
                    await settled(store().getAllKeys()),
                    await settled(store().getAll()),
                );
            }
            database.close();
        }
        return JSON.stringify(entries, (_, value) =>
            value instanceof ArrayBuffer || ArrayBuffer.isView(value)
                ? new TextDecoder().decode(value)
                : value,
        );
    });
    return Buffer.from(dump);
}

async function readFolder(folder: string): Promise<Buffer> {
    const entries = await readdir(folder, {
        recursive: true,
        withFileTypes: true,
    });
    const files = entries
        .filter((entry) => entry.isFile())
        .map(({ name, parentPath }) => readFile(path.join(parentPath, name)));
    return Buffer.concat(await Promise.all(files));
}

test("what people write is nowhere in the browser's files, on the wire or on the server", async ({
    addPeer,
    playwright,
    server,
    watch,
}, testInfo) => {
    const profile = testInfo.outputPath("browser");
    const context = await playwright.chromium.launchPersistentContext(
        profile,
        launchOptions,
    );
    await watch(context);
    const page = await context.newPage();
    const wire: Buffer[] = [];
    page.on("request", (request) =>
        wire.push(Buffer.from(request.url() + request.postData())),
    );
    page.on("websocket", (socket) => {
        socket.on("framesent", ({ payload }) =>
            wire.push(Buffer.from(payload)),
        );
        socket.on("framereceived", ({ payload }) =>
            wire.push(Buffer.from(payload)),
        );
    });
    await page.goto(server.url);
    await createAccount(page, accountFor("Ann"));
    const bob = await addPeer("bob");
    const chat = await reach(bob, "ann");
    await bob.messenger.profile.change({ displayName: "Robert Quillfeather" });

    await startChat(page, "bob");
    await say(page, `sent ${MARKER}`);
    await expect.poll(() => textsOf(bob, chat)).toEqual([`sent ${MARKER}`]);
    await bob.messenger.chats.send(chat, {
        kind: "text",
        text: `received ${MARKER}`,
    });
    await expect(message(page, `received ${MARKER}`)).toBeVisible();
    // With Bob away, this one stays on the server.
    bob.setOnline(false);
    await say(page, `waiting ${MARKER}`);
    await expect(tick(page, `waiting ${MARKER}`)).toHaveAccessibleName("Sent");
    await field(page, "Message").fill(`draft ${MARKER}`);
    await press(page, "Back");
    await openTab(page, "Me");
    await press(page, /^Devices/);
    await press(page, /^Recovery code/);
    await press(page, "Show the code");
    const recoveryCode = await page.getByText(/^\w{4}-\w{4}-/).innerText();
    await page.reload();
    await expect(page.getByText(`draft ${MARKER}`)).toBeVisible();
    const databases = await readDatabases(page);
    await context.close();

    const files = await Promise.all(
        SITE_STORAGE.map((name) =>
            readFolder(path.join(profile, "Default", name)),
        ),
    );
    const stored = Buffer.concat([databases, ...files]);
    const onServer = Buffer.concat([
        await server.storedBytes(),
        Buffer.from(server.logs()),
    ]);
    const sent = Buffer.concat(wire);
    // These show that the search looks in the right places.
    for (const name of ["SQLite format 3", "cache.queries", "login.v1"])
        expect(appearsIn(stored, name), name).toBe(true);
    expect(appearsIn(sent, "message.send")).toBe(true);
    expect(appearsIn(onServer, "Quillfeather")).toBe(true);

    for (const secret of [MARKER, recoveryCode.slice(0, 19)]) {
        expect(
            [stored, sent, onServer].map((bytes) => appearsIn(bytes, secret)),
            secret,
        ).toEqual([false, false, false]);
    }
    for (const secret of ["Quillfeather", "ann@example.com", "refreshToken"])
        expect(appearsIn(stored, secret), secret).toBe(false);
});
