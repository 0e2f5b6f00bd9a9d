import { profileRoutes } from "@ems/protocol";
import { range } from "es-toolkit";
import { describe, expect, test } from "vitest";

import { envelopesOf, settle, sharedServer, textsOf } from "../fixtures.ts";
import { addDevice, connect, outcomeOf, signUp } from "../support/index.ts";

const server = sharedServer();
const twoPeople = () => Promise.all([signUp(server.url), signUp(server.url)]);
const waitingFor = async ({ deviceId }) =>
    (await server.query("select seq from mailbox where deviceId = ?", deviceId))
        .length;

describe("a send", () => {
    test("reaches the recipient's devices and the sender's other ones", async () => {
        const [ann, bob] = await twoPeople();
        const others = [await addDevice(ann), bob, await addDevice(bob)];
        const sockets = await Promise.all(
            others.map((device) => connect(device)),
        );
        const send = envelopesOf(ann, bob, ["hello"]);
        await (await connect(ann)).request(send);

        for (const socket of sockets) {
            await expect.poll(() => textsOf(socket)).toEqual(["hello"]);
            expect(socket.of("message.send")[0]).toMatchObject({
                from: ann.userId,
                fromDevice: ann.deviceId,
                hint: "notify",
                id: send.envelopes[0].id,
                to: bob.userId,
            });
        }
    });

    test.each(["message.ack", "message.delete", "burn.started", "call.signal"])(
        "keeps the type %s",
        async (type) => {
            const [ann, bob] = await twoPeople();
            await (
                await connect(ann)
            ).request({ ...envelopesOf(ann, bob, ["x"]), type });
            const socket = await connect(bob);
            await expect.poll(() => socket.of(type)).toHaveLength(1);
        },
    );

    test("may go to the sender's own account", async () => {
        const ann = await signUp(server.url);
        const laptop = await connect(await addDevice(ann));
        await (await connect(ann)).request(envelopesOf(ann, ann, ["sync"]));
        await expect.poll(() => textsOf(laptop)).toEqual(["sync"]);
    });

    test("keeps its place among those that were not waited for", async () => {
        const [ann, bob] = await twoPeople();
        const [from, to] = await Promise.all([connect(ann), connect(bob)]);
        const texts = range(900).map(String);
        const sends = texts.map((text) => envelopesOf(ann, bob, [text]));
        from.send(...sends.slice(0, 400));
        for (const send of sends.slice(400)) from.send(send);

        await expect.poll(() => textsOf(to)).toEqual(texts);
        const seqs = to.of("message.send").map(({ seq }) => seq);
        expect(seqs).toEqual([...new Set(seqs)].sort((a, b) => a - b));
    });

    test.each(["recipient", "sender"])(
        "is refused if the %s's device list has changed",
        async (side) => {
            const [ann, bob] = await twoPeople();
            const send = envelopesOf(ann, bob, ["late"]);
            await addDevice(side === "sender" ? ann : bob);
            expect(await outcomeOf((await connect(ann)).request(send))).toBe(
                "devices_changed",
            );
            expect(await waitingFor(bob)).toBe(0);
        },
    );

    test("stores nothing if one copy is for a stranger, and spares its neighbours", async () => {
        const [ann, bob] = await twoPeople();
        const eve = await signUp(server.url);
        const bad = envelopesOf(ann, bob, ["a", "b"]);
        bad.envelopes[1].copies[0].deviceId = eve.deviceId;
        const from = await connect(ann);
        const sends = [
            envelopesOf(ann, bob, ["before"]),
            bad,
            envelopesOf(ann, bob, ["after"]),
        ];

        expect(
            await Promise.all(
                sends.map((send) => outcomeOf(from.request(send))),
            ),
        ).toEqual(["ok", "bad_request", "ok"]);
        const to = await connect(bob);
        await expect.poll(() => textsOf(to)).toEqual(["before", "after"]);
        expect(await waitingFor(eve)).toBe(0);
    });

    test("to nobody is not_found", async () => {
        const [ann, bob] = await twoPeople();
        const send = { ...envelopesOf(ann, bob, ["x"]), to: "A".repeat(22) };
        expect(await outcomeOf((await connect(ann)).request(send))).toBe(
            "not_found",
        );
    });
});

test("a blocked person's sends and typing are accepted and dropped, until unblocked", async () => {
    const [ann, bob] = await twoPeople();
    const laptop = await connect(await addDevice(ann));
    const [from, to] = await Promise.all([connect(ann), connect(bob)]);
    await bob.call(profileRoutes.block, { userId: ann.userId });
    await from.request(envelopesOf(ann, bob, ["dropped"]));
    await from.request({ to: bob.userId, type: "typing" });
    await settle(to);
    expect(to.of("typing")).toEqual([]);

    await bob.call(profileRoutes.unblock, { userId: ann.userId });
    await from.request(envelopesOf(ann, bob, ["kept"]));
    await from.request({ to: bob.userId, type: "typing" });
    await expect
        .poll(() => to.of("typing"))
        .toEqual([{ from: ann.userId, type: "typing" }]);
    expect(textsOf(to)).toEqual(["kept"]);
    await expect.poll(() => textsOf(laptop)).toEqual(["dropped", "kept"]);
});

test("a locked app gets alerts alone, and none for silent messages or its own", async () => {
    const [ann, bob] = await twoPeople();
    const laptop = await connect(await addDevice(ann), "locked");
    const [from, to] = await Promise.all([
        connect(ann),
        connect(bob, "locked"),
    ]);
    for (const hint of ["notify", "silent", "ring"])
        await from.request(envelopesOf(ann, bob, [hint], hint));
    await from.request({ to: bob.userId, type: "typing" });
    await settle(to, laptop);

    expect(to.events).toEqual(
        ["notify", "ring"].map((hint) => ({
            conversationId: ann.userId,
            hint,
            type: "alert",
        })),
    );
    expect(laptop.events).toEqual([]);
    expect(
        await outcomeOf(to.request({ seq: 2 ** 50, type: "mailbox.ack" })),
    ).toBe("bad_request");
    const unlocked = await connect(bob);
    await expect
        .poll(() => textsOf(unlocked))
        .toEqual(["notify", "silent", "ring"]);
});
