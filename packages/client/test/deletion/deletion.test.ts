import { readRecoveryCode } from "@ems/crypto";
import { deletionRoutes, signAccountDeletion } from "@ems/protocol";
import { expect, test } from "vitest";

import { vaultSlot } from "../../src/lock/vault.ts";
import { requestRoute } from "../../src/network/request.ts";
import { folderStore } from "../../src/node/folder-store.ts";
import { nodePrimitives } from "../../src/node/index.ts";
import {
    appoint,
    channelWith,
    post,
    refusal,
    whenView,
} from "../channels/support.ts";
import { filesUnder, sendFile } from "../media/support.ts";
import { deliver, expectTexts } from "../support/chatting.ts";
import { reachStage, signIn } from "../support/index.ts";
import { createWorld } from "../support/world.ts";

const PNG = Buffer.from("89504e470d0a1a0a0000", "hex");

const chatOf = (person, chatId) =>
    person.messenger.timeline.list.getState().byId.get(chatId);

/** The server's tables in which any value holds this text. */
function tablesWith(server, text) {
    return server
        .query(
            "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name",
        )
        .map(({ name }) => name)
        .filter((name) =>
            server
                .query(`SELECT * FROM "${name}"`)
                .some((row) =>
                    Object.values(row).some((value) =>
                        String(value).includes(text),
                    ),
                ),
        );
}

test("leaves only an id on the server, nothing on the device, and a marked chat for the other person", async () => {
    const world = await createWorld();
    const { ann, bob } = await world.pair();
    const { server } = world;
    const tablet = await world.addDevice(bob);
    await ann.messenger.contacts.add(
        await ann.messenger.contacts.findByHandle("bob"),
    );
    const avatarId = await bob.messenger.profile.uploadAvatar(PNG);
    await bob.messenger.profile.change({
        avatarId,
        displayName: "Bobby Tables",
    });
    await deliver(ann, bob, "hello");
    const regretted = await deliver(bob, ann, "regretted");
    ann.setOnline(false);
    await sendFile(bob, ann, new Uint8Array(100), "a file");
    await bob.messenger.chats.deleteForEveryone(ann.id, regretted);
    const vault = vaultSlot(folderStore(`${bob.folder}/secrets`));
    const keyBefore = await vault.read();

    await bob.messenger.deletion.deleteAccount();
    expect(bob.messenger.account.state.getState()).toEqual({
        holdsChats: false,
        stage: "signed-out",
    });
    expect(await vault.read()).not.toEqual(keyBefore);
    await reachStage(tablet, "signed-out");

    ann.setOnline(true);
    await expectTexts(ann, bob.id, ["hello", "[deleted]", "a file"]);
    await expect
        .poll(() => chatOf(ann, bob.id))
        .toMatchObject({ accountDeleted: true, handle: null, title: "" });
    expect(ann.messenger.contacts.state.getState().contacts).toEqual([]);
    expect(await refusal(ann.messenger.chats.sendText(bob.id, "hm"))).toBe(
        "account_deleted",
    );

    await server.sweep();
    await expect
        .poll(() => tablesWith(server, bob.id))
        .toEqual(["deletedAccounts"]);
    expect(tablesWith(server, avatarId)).toEqual([]);
    expect(await filesUnder(server.dataDir, "media")).toEqual([]);
    expect((await server.storedBytes()).toString("latin1")).not.toMatch(
        /Bobby Tables|bob@example/,
    );

    await signIn(bob, "bob");
    await reachStage(bob, "needs-profile");
    expect(await bob.messenger.profile.isHandleFree("bob")).toBe(true);
});

test("waits for an owner to give up their channel, and takes anyone else out of theirs", async () => {
    const { ann, bob, cat, id, world } = await channelWith(["bob", "cat"]);
    const name = "Harbour Ferries";
    const postId = await post(ann, id, "hello");
    await expect
        .poll(() => cat.messenger.timeline.find(id, postId))
        .toBeDefined();
    await cat.messenger.channels.posts.react(id, postId, "👍");
    await expect
        .poll(() => world.server.query("SELECT * FROM reactions"))
        .toHaveLength(1);
    await expect
        .poll(() =>
            world.server.query("SELECT * FROM members WHERE leaf IS NULL"),
        )
        .toEqual([]);
    await appoint(ann, id, bob, ["post"]);

    expect(await ann.messenger.deletion.concerns()).toEqual([
        { blocks: true, id, kind: "channel", name },
    ]);
    expect(await refusal(ann.messenger.deletion.deleteAccount())).toBe(
        "still_owner",
    );
    const { login } = ann.client.server.getState();
    const secretKey = readRecoveryCode(
        nodePrimitives,
        ann.messenger.devices.recoveryCode(),
    );
    const signature = signAccountDeletion(nodePrimitives, secretKey, ann.id);
    const direct = requestRoute(
        { ...login, timeoutMs: 60_000 },
        deletionRoutes.deleteAccount,
        { signature },
    );
    expect(await refusal(direct)).toBe("still_owner");
    expect(await bob.messenger.deletion.concerns()).toEqual([
        { blocks: false, id, kind: "admin-role", name },
    ]);

    await bob.messenger.deletion.deleteAccount();
    await cat.messenger.deletion.deleteAccount();
    await ann.messenger.channels.refresh(id);
    await whenView(
        ann,
        id,
        ({ adminCount, memberCount }) => adminCount === 1 && memberCount === 1,
    );
    // Ann's device vacates their seats. The signed log of seats keeps the bare ids.
    await expect
        .poll(async () => {
            await world.server.sweep();
            return tablesWith(world.server, cat.id);
        })
        .toEqual(["deletedAccounts", "seatEntries"]);
    await post(ann, id, "still sailing");

    await ann.messenger.deletion.deleteOwned(id);
    await ann.messenger.deletion.deleteAccount();
    expect(world.server.query("SELECT * FROM users")).toEqual([]);
});

test("needs the PIN, and a token alone cannot do it", async () => {
    const world = await createWorld();
    const ann = await world.person("ann");
    await ann.client.lock.setPasscode("pin", "2580");
    expect(await refusal(ann.messenger.deletion.deleteAccount())).toBe(
        "pin_required",
    );
    const { login } = ann.client.server.getState();
    const unsigned = requestRoute(
        { ...login, timeoutMs: 60_000 },
        deletionRoutes.deleteAccount,
        { signature: new Uint8Array(64) },
    );
    expect(await refusal(unsigned)).toBe("bad_signature");

    await ann.client.lock.confirm("2580");
    await ann.messenger.deletion.deleteAccount();
    expect(world.server.query("SELECT * FROM users")).toEqual([]);
    expect(ann.client.lock.state.getState().phase).toBe("off");
});
