import { readdir, readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { describe, expect, test } from "vitest";

import { createNodePlatform } from "../../src/node/index.ts";
import { textsOf, until } from "../support/index.ts";
import { createWorld } from "../support/world.ts";
import {
    createPhone,
    fail,
    lockOf,
    outcome,
    phoneWithPin,
    PIN,
    statusOf,
} from "./phone.ts";

const TEXT = "meet me by the lighthouse";
const NEW_PIN = "7305";

const secretFile = (device, name) => join(device.folder, "secrets", name);
const lastText = (device, id, text) =>
    until(
        device.messenger.timeline.list,
        ({ byId }) => byId.get(id)?.lastMessage?.content.text === text,
    );

/** Runs `act` with the power failing at its nth write. Returns whether it got that far. */
async function cutAt(phone, device, nth, act) {
    let writes = 0;
    phone.beforeWrite = () => ++writes >= nth && fail();
    await outcome(act);
    phone.beforeWrite = () => undefined;
    await device.restart();
    device.errors.length = 0;
    return writes >= nth;
}

/** Ann's phone, with no lock yet, holding one message from Bartholomew. */
async function withChat() {
    const world = await createWorld();
    const phone = createPhone();
    const [ann, bob] = await Promise.all([
        world.person("ann", { adapt: phone.adapt }),
        world.person("bartholomew"),
    ]);
    await bob.messenger.chats.open(ann.id);
    await bob.messenger.chats.sendText(ann.id, TEXT);
    await lastText(ann, bob.id, TEXT);
    return { ann, bob, phone, world };
}

describe("a locked app", () => {
    test("has stored no data key, name or message, even in its secure store", async () => {
        const { ann, bob } = await withChat();
        const { dataKey } = JSON.parse(
            await readFile(secretFile(ann, "vault.v1"), "utf8"),
        );
        const key = Buffer.from(dataKey, "base64url");
        await ann.messenger.timeline.saveDraft(bob.id, {
            text: "an unsent draft",
        });
        expect((await ann.storedBytes()).includes(dataKey)).toBe(true);

        await ann.client.lock.setPasscode("pin", PIN);
        await ann.client.lock.confirm(PIN);
        await ann.client.lock.enableBiometrics("prompt");
        ann.client.lock.lockNow();

        const stored = await ann.storedBytes();
        const needles = [
            key,
            dataKey,
            key.toString("base64"),
            key.toString("hex"),
            PIN,
            TEXT,
            "an unsent draft",
            "artholomew",
            "ann@example.com",
        ];
        expect(needles.filter((needle) => stored.includes(needle))).toEqual([]);
    });

    test("finishes the send in flight, drops the key, and catches up on unlock", async () => {
        const { ann, bob } = await withChat();
        await ann.client.lock.setPasscode("pin", PIN);
        const { chats, timeline } = ann.messenger;

        await chats.sendText(bob.id, "just before");
        ann.client.lock.lockNow();
        await lastText(bob, ann.id, "just before");
        await until(timeline.list, (list) => list.chats.length === 0);
        await bob.messenger.chats.sendText(ann.id, "meanwhile");
        await bob.messenger.sendsSettled();

        expect(await outcome(() => timeline.search("lighthouse"))).toBe(
            "closed",
        );
        await ann.client.lock.unlock(PIN);
        await lastText(ann, bob.id, "meanwhile");
        expect(await textsOf(ann, bob.id)).toEqual([
            TEXT,
            "just before",
            "meanwhile",
        ]);
    });

    test("deletes the media on show, keeps an attachment that was not yet sent, and erases it too", async () => {
        const { ann, bob } = await withChat();
        await ann.client.lock.setPasscode("pin", PIN);
        const words = Buffer.from("the minutes of the meeting");
        const source = {
            read: async (at, length) =>
                Buffer.from(words.subarray(at, at + length)),
            size: words.length,
        };
        const attachment = await ann.messenger.media.attach(bob.id, {
            mime: "text/plain",
            name: "minutes.txt",
            source,
            type: "file",
        });
        const isReadable = async () =>
            (await ann.storedBytes()).includes(words);
        const chunks = () =>
            createNodePlatform(ann.folder, "").files.listFolders();
        ann.messenger.media.open(attachment);
        await expect.poll(isReadable).toBe(true);

        ann.client.lock.lockNow();
        await expect.poll(isReadable).toBe(false);

        await ann.client.lock.unlock(PIN);
        expect(ann.messenger.media.drafts.getState().get(bob.id)).toMatchObject(
            { name: "minutes.txt" },
        );
        expect(await chunks()).toHaveLength(1);
        await ann.client.erase();
        await expect.poll(chunks).toEqual([]);
    });

    test("does not keep the key for a send that has stalled", async () => {
        const { ann, bob } = await withChat();
        await ann.client.lock.setPasscode("pin", PIN);
        const { chats, timeline } = ann.messenger;
        ann.setOnline(false);

        await chats.sendText(bob.id, "written offline");
        ann.client.lock.lockNow();
        await until(timeline.list, (list) => list.chats.length === 0);

        ann.setOnline(true);
        await ann.client.lock.unlock(PIN);
        await lastText(bob, ann.id, "written offline");
        expect(await textsOf(bob, ann.id)).toEqual([TEXT, "written offline"]);
    });
});

describe("a power cut at any write", () => {
    const confirmed = (act) => async (lock) => {
        await lock.confirm(PIN);
        await act(lock);
    };

    test.each([
        [
            "enabling the lock",
            undefined,
            NEW_PIN,
            (lock) => lock.setPasscode("pin", NEW_PIN),
        ],
        [
            "changing the PIN",
            PIN,
            NEW_PIN,
            confirmed((lock) => lock.setPasscode("pin", NEW_PIN)),
        ],
        [
            "adding biometrics",
            PIN,
            PIN,
            confirmed((lock) => lock.enableBiometrics("prompt")),
        ],
        [
            "removing the lock",
            PIN,
            undefined,
            confirmed((lock) => lock.remove()),
        ],
    ])(
        "of %s leaves the old or the new way in",
        async (_, oldPin, newPin, act) => {
            const { ann, bob, phone } = await withChat();
            if (oldPin) await ann.client.lock.setPasscode("pin", oldPin);

            async function wayIn() {
                for (const pin of statusOf(ann) === "locked"
                    ? [oldPin, newPin]
                    : []) {
                    if (
                        pin &&
                        (await outcome(() => ann.client.lock.unlock(pin))) ===
                            "ok"
                    )
                        return pin;
                }
            }

            for (let nth = 1; ; nth++) {
                const wasCut = await cutAt(phone, ann, nth, () =>
                    act(ann.client.lock),
                );
                const pin = await wayIn();

                expect(wasCut ? [oldPin, newPin] : [newPin]).toContain(pin);
                expect(await textsOf(ann, bob.id)).toEqual([TEXT]);
                if (!wasCut) return expect(nth).toBeGreaterThan(1);
                if (oldPin && !pin)
                    await ann.client.lock.setPasscode("pin", oldPin);
            }
        },
    );

    test("of an erase either never began, or is finished by the next start", async () => {
        for (let nth = 1, wasCut = true; wasCut; nth++) {
            const { device, phone } = await phoneWithPin({ biometrics: true });
            await device.restart();

            wasCut = await cutAt(phone, device, nth, () =>
                device.client.erase(),
            );

            expect([
                statusOf(device),
                lockOf(device).phase,
                !!phone.secret,
            ]).toEqual(
                nth === 1 ? ["locked", "locked", true] : ["open", "off", false],
            );
        }
    });
});

describe("recovery", () => {
    test("erases a locked device without waiting for the server, and leads to sign-in", async () => {
        const { ann, world } = await withChat();
        await ann.client.lock.setPasscode("pin", PIN);
        await ann.restart();
        await world.server.stop();

        await ann.client.erase();

        expect(ann.messenger.account.state.getState()).toEqual({
            holdsChats: false,
            stage: "signed-out",
        });
        expect(ann.messenger.timeline.list.getState().chats).toEqual([]);
        expect(await readdir(join(ann.folder, "secrets"))).toEqual([
            "vault.v1",
        ]);
    });

    test.each([
        [
            "cannot be read",
            "secure_store_failed",
            (phone) => (phone.beforeRead = fail),
        ],
        [
            "is garbled",
            "secure_store_failed",
            (_, file) => writeFile(file, "{}"),
        ],
        ["has lost the key", "data_key_missing", (_, file) => rm(file)],
    ])(
        "writes nothing when the secure store %s, and a retry works",
        async (_, reason, damage) => {
            const { ann, bob, phone } = await withChat();
            await ann.client.lock.setPasscode("pin", PIN);
            const file = secretFile(ann, "vault.v1");
            const vault = await readFile(file);
            const writes = [];
            await damage(phone, file);
            phone.beforeWrite = (name) => writes.push(name);

            await ann.restart();
            expect(ann.client.state.getState()).toEqual({
                reason,
                status: "failed",
            });
            expect(writes).toEqual([]);

            ann.errors.length = 0;
            phone.beforeRead = () => undefined;
            await writeFile(file, vault);
            await ann.client.start();
            await ann.client.lock.unlock(PIN);
            expect(await textsOf(ann, bob.id)).toEqual([TEXT]);
        },
    );

    test("clears the secrets that an earlier install left", async () => {
        const { ann, phone } = await withChat();
        await ann.client.lock.setPasscode("pin", PIN);
        await ann.client.lock.confirm(PIN);
        await ann.client.lock.enableBiometrics("prompt");
        await ann.client.close();
        for (const name of await readdir(ann.folder)) {
            if (name !== "secrets")
                await rm(join(ann.folder, name), { recursive: true });
        }

        await ann.restart();

        expect(ann.messenger.account.state.getState().stage).toBe("signed-out");
        expect([lockOf(ann).phase, phone.secret]).toEqual(["off", undefined]);
    });
});
