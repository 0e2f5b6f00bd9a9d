import { describe, expect, test } from "vitest";

import { DAY_MS, LIMITS } from "../../src/index.ts";
import {
    messagesOf,
    reachStage,
    signIn,
    textsOf,
    whenReady,
} from "../support/index.ts";
import { createWorld } from "../support/world.ts";

async function askForApproval(world, person) {
    const device = await newDeviceOf(world, person);
    const shown = Promise.withResolvers();
    const outcome = device.messenger.account.requestApproval(shown.resolve);
    await expect
        .poll(() => person.messenger.devices.pendingApprovals())
        .toHaveLength(1);
    const [{ id }] = await person.messenger.devices.pendingApprovals();
    return { code: shown.promise, device, id, outcome };
}

async function newDeviceOf(world, person) {
    const device = await world.device();
    await signIn(device, person.handle);
    await reachStage(device, "needs-key");
    return device;
}

describe("a second device", () => {
    test("is approved only with the code that it shows", async () => {
        const world = await createWorld();
        const { ann, bob } = await world.pair();
        const { code, device, id, outcome } = await askForApproval(world, bob);
        const approval = await bob.messenger.devices.approve(id);
        const wrong = (await code) === "111111" ? "222222" : "111111";
        await expect(approval.confirm(wrong)).rejects.toMatchObject({
            code: "approval_code_wrong",
        });
        await approval.confirm((await code).replace(/^.../, "$& "));
        await outcome;

        await ann.messenger.chats.sendText(bob.id, "to both");
        await expect.poll(() => textsOf(device, ann.id)).toEqual(["to both"]);
        await expect.poll(() => textsOf(bob, ann.id)).toEqual(["to both"]);
    });

    test("takes no key until its user has seen the other device accept the code", async () => {
        const world = await createWorld();
        const ann = await world.person("ann");
        const device = await newDeviceOf(world, ann);
        const shown = Promise.withResolvers();
        const seen = Promise.withResolvers();
        const outcome = device.messenger.account.requestApproval((code) => {
            shown.resolve(code);
            return seen.promise;
        });
        const { devices } = ann.messenger;
        await expect.poll(() => devices.pendingApprovals()).toHaveLength(1);
        const [{ id }] = await devices.pendingApprovals();

        // A relay can play the other device, and needs no code to do so.
        await (await devices.approve(id)).confirm(await shown.promise);
        await expect
            .poll(() => world.server.query("SELECT id FROM approvals"))
            .toEqual([]);
        seen.reject(new Error("It never asked for the code"));

        await expect(outcome).rejects.toThrow("It never asked");
        expect(await devices.list()).toHaveLength(1);
    });

    test("is told when it is refused", async () => {
        const world = await createWorld();
        const ann = await world.person("ann");
        const { id, outcome } = await askForApproval(world, ann);
        await Promise.all([
            expect(outcome).rejects.toMatchObject({ code: "approval_ended" }),
            ann.messenger.devices.refuse(id),
        ]);
    });

    test("tells a mistyped recovery code from someone else's", async () => {
        const world = await createWorld();
        const { ann, bob } = await world.pair();
        const { account } = (await newDeviceOf(world, ann)).messenger;
        const code = await bob.messenger.devices.recoveryCode();
        await expect(
            account.restoreWithRecoveryCode(code.slice(1)),
        ).rejects.toMatchObject({ code: "recovery_code_mistyped" });
        await expect(
            account.restoreWithRecoveryCode(code),
        ).rejects.toMatchObject({ code: "recovery_code_wrong" });
        expect(await ann.messenger.devices.list()).toHaveLength(1);
    });

    test("is signed out when removed, and what it sent before still opens", async () => {
        const world = await createWorld();
        const { ann, bob } = await world.pair();
        const tablet = await world.addDevice(ann);
        bob.setOnline(false);
        await tablet.messenger.chats.open(bob.id);
        await tablet.messenger.chats.sendText(bob.id, "last words");
        await expect.poll(() => textsOf(ann, bob.id)).toEqual(["last words"]);

        const devices = await ann.messenger.devices.list();
        await ann.messenger.devices.remove(
            devices.find((one) => !one.isThisDevice).id,
        );
        await reachStage(tablet, "signed-out");
        bob.setOnline(true);
        await expect.poll(() => textsOf(bob, ann.id)).toEqual(["last words"]);
    });
});

describe("signing out", () => {
    test("keeps the chats, and signing in again catches up", async () => {
        const { ann, bob } = await (await createWorld()).pair();
        await ann.messenger.chats.sendText(bob.id, "before");
        await expect.poll(() => textsOf(bob, ann.id)).toEqual(["before"]);
        await bob.client.signIn.signOut();
        expect(bob.messenger.account.state.getState()).toEqual({
            holdsChats: true,
            stage: "signed-out",
        });

        await ann.messenger.chats.sendText(bob.id, "while out");
        await signIn(bob, "bob");
        await expect
            .poll(() => textsOf(bob, ann.id))
            .toEqual(["before", "while out"]);
    });

    test("lets nobody else in until the device is erased", async () => {
        const { ann, bob } = await (await createWorld()).pair();
        await ann.client.signIn.signOut();
        await signIn(ann, "eve");
        await reachStage(ann, "other-account");
        await ann.client.erase();
        expect(ann.messenger.account.state.getState()).toEqual({
            holdsChats: false,
            stage: "signed-out",
        });
        expect((await ann.storedBytes()).includes(bob.id)).toBe(false);
    });

    test("of the last device makes messages fail with the reason", async () => {
        const { ann, bob } = await (await createWorld()).pair();
        const [only] = await bob.messenger.devices.list();
        await bob.messenger.devices.remove(only.id);
        await ann.messenger.chats.sendText(bob.id, "anyone?");
        await expect
            .poll(() => messagesOf(ann, bob.id))
            .toMatchObject([{ failure: "no_devices", state: "failed" }]);
    });
});

describe("prekeys", () => {
    const stock = (world) =>
        world.server.query("SELECT count(*) AS n FROM oneTimePreKeys")[0].n;

    test("stop nothing when they run out, and are refilled", async () => {
        const world = await createWorld();
        const { ann, bob } = await world.pair();
        bob.setOnline(false);
        world.server.query("DELETE FROM oneTimePreKeys");
        await ann.messenger.chats.sendText(bob.id, "no prekey left");
        await ann.messenger.sendsSettled();
        bob.setOnline(true);
        await expect
            .poll(() => textsOf(bob, ann.id))
            .toEqual(["no prekey left"]);
        await expect
            .poll(() => stock(world))
            .toBeGreaterThanOrEqual(LIMITS.oneTimePreKeys);
    });

    test("rotate, and a message made for the old one still opens", async () => {
        const world = await createWorld();
        const { ann, bob } = await world.pair();
        const published = () =>
            JSON.stringify(
                world.server.query(
                    "SELECT preKeyId AS id FROM devices ORDER BY 1",
                ),
            );
        bob.onIncoming = (event) =>
            event.type === "message.send" ? [] : [event];
        await ann.messenger.chats.sendText(bob.id, "old key");
        await ann.messenger.sendsSettled();

        bob.clockOffsetMs = 8 * DAY_MS;
        await bob.restart();
        await expect.poll(published).toBe('[{"id":1},{"id":2}]');
        bob.onIncoming = undefined;
        await bob.restart();
        await whenReady(bob, "bob");
        await expect.poll(() => textsOf(bob, ann.id)).toEqual(["old key"]);
    });
});
