import { groupRoutes } from "@ems/protocol";
import { newAccount, startAfresh } from "@ems/server/testing";
import { expect, test } from "vitest";

import { startRelayProxy } from "../channels/relay-proxy.ts";
import { appoint, channelWith, post, viewOf } from "../channels/support.ts";
import { groupOf, say, startGroup } from "../groups/support.ts";
import { deliver } from "../support/chatting.ts";
import {
    reachStage,
    signIn,
    signUp,
    textsOf,
    whenReady,
} from "../support/index.ts";
import { createWorld } from "../support/world.ts";

test("a device that comes back under the new key writes to none of the old key's devices", async () => {
    const world = await createWorld();
    const relay = await startRelayProxy(world.server.url);
    const ann = await world.track(signUp(relay.url, "ann"));
    const bob = await world.person("bob");
    await world.addDevice(ann);
    const devices = await ann.messenger.devices.list();
    const stolen = devices.find(({ isThisDevice }) => !isThisDevice);
    const fresh = await world.startFresh(ann);
    const addressed = [];
    relay.rewrite = ({ body, path }) => {
        if (path === "/prekeys/claim") addressed.push(...body.deviceIds);
    };

    await signIn(ann, "ann");
    await reachStage(ann, "needs-key");
    await ann.messenger.account.restoreWithRecoveryCode(
        fresh.messenger.devices.recoveryCode(),
    );
    await whenReady(ann, "ann");
    await ann.messenger.chats.open(bob.id);
    await deliver(ann, bob, "back again");

    expect(addressed).not.toEqual([]);
    expect(addressed).not.toContain(stolen.id);
});

async function rolesShownTo(world, { handle }) {
    const device = await world.device();
    await signIn(device, handle);
    await reachStage(device, "needs-key");
    return device.messenger.account.roles();
}

test("a device without the key can name the channel roles that would be lost", async () => {
    const { ann, bob, cat, id, world } = await channelWith(["bob", "cat"]);
    await appoint(ann, id, bob, ["post"]);
    const channel = { kind: "channel", name: "Harbour Ferries" };

    expect(await rolesShownTo(world, ann)).toEqual([
        { ...channel, role: "owner" },
    ]);
    expect(await rolesShownTo(world, bob)).toEqual([
        { ...channel, role: "admin" },
    ]);
    expect(await rolesShownTo(world, cat)).toEqual([]);
});

test("a group role is named until it has been lost", async () => {
    const { ann, world } = await startGroup();
    expect(await rolesShownTo(world, ann)).toMatchObject([
        { kind: "group", role: "owner" },
    ]);

    await world.startFresh(ann);

    expect(await rolesShownTo(world, ann)).toEqual([]);
});

test("the old recovery code lifts the hold, and the new one does not", async () => {
    const world = await createWorld();
    const ann = await world.person("ann");
    await ann.messenger.wallet.topUp(500);
    const code = ann.messenger.devices.recoveryCode();
    const { devices, holds, wallet } = (await world.startFresh(ann)).messenger;
    await expect(wallet.summary()).rejects.toMatchObject({
        code: "account_held",
    });
    await expect(
        holds.liftWithRecoveryCode(devices.recoveryCode()),
    ).rejects.toMatchObject({ code: "recovery_code_not_former" });

    await holds.liftWithRecoveryCode(code);

    expect(await wallet.summary()).toMatchObject({ balanceMinor: 500 });
});

test("a signed-out owner is told, takes the account back, and chats on", async () => {
    const world = await createWorld();
    const { ann, bob } = await world.pair();
    await deliver(ann, bob, "before");
    const thief = await world.startFresh(ann);
    expect(await ann.messenger.holds.notice()).toBeGreaterThan(Date.now());
    await signIn(ann, "ann");
    await reachStage(ann, "needs-key");
    expect(await ann.messenger.holds.current()).toMatchObject({
        hasFormerKey: true,
    });

    await ann.messenger.account.takeBack();

    await reachStage(thief, "signed-out");
    await whenReady(ann, "ann");
    expect(await ann.messenger.holds.current()).toBeNull();
    await deliver(ann, bob, "it's me again");
});

test("a new key cannot list a private group's members", async () => {
    const { bob, id, world } = await startGroup();
    const fresh = await startAfresh({
        account: newAccount(1),
        email: "bob@example.com",
        url: world.server.url,
    });
    expect(fresh.userId).toBe(bob.id);
    await expect(
        fresh.call(groupRoutes.members, { conversationId: id }),
    ).rejects.toMatchObject({ code: "forbidden" });
});

const requestsIn = ({ server }) =>
    server.query("select 1 from members where standing = 'requested'");

/** Signs the owner in again after a thief's "Start fresh", on their own device or with the code on a new one. */
async function takeBack(world, owner, code) {
    const device = code ? await world.device() : owner;
    await signIn(device, owner.handle);
    await reachStage(device, "needs-key");
    await device.messenger.account.takeBack(code);
    await expect.poll(() => requestsIn(world)).toEqual([]);
    return whenReady(device, owner.handle);
}

test("an owner who takes the account back has their private group again", async () => {
    const { ann, bob, id, world } = await startGroup();
    const thief = await world.startFresh(ann);
    await expect.poll(() => requestsIn(world)).toHaveLength(1);
    await groupOf(thief, id);

    const back = await takeBack(world, ann);

    await back.messenger.groups.refresh(id);
    expect(await groupOf(back, id)).toMatchObject({
        memberCount: 3,
        role: "owner",
    });
    await say(back, id, "it's me again", [bob]);
    await say(bob, id, "welcome back", [back]);
});

test("and their private channel, even on a new device", async () => {
    const { ann, bob, id, world } = await channelWith(["bob"], {
        visibility: "private",
    });
    const code = ann.messenger.devices.recoveryCode();
    await world.startFresh(ann);
    await expect.poll(() => requestsIn(world)).toHaveLength(1);

    const back = await takeBack(world, ann, code);

    await expect
        .poll(() => viewOf(back, id))
        .toMatchObject({ role: "owner", standing: "member" });
    await post(back, id, "it's me again");
    await expect.poll(() => textsOf(bob, id)).toContain("it's me again");
});
