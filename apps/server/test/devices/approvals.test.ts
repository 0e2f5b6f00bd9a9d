import { approvalRoutes, LIMITS } from "@ems/protocol";
import { expect, test } from "vitest";

import { ownServer } from "../fixtures.ts";
import { connect, outcomeOf, signIn, signUp } from "../support/index.ts";

const { answer, end, grant, pending, read, request, reveal } = approvalRoutes;
const key = (byte) => new Uint8Array(32).fill(byte);

async function waitingDevice() {
    const server = await ownServer();
    const phone = await signUp(server.url);
    const socket = await connect(phone);
    const laptop = await signIn(server.url, phone.email);
    const id = await laptop.call(request, {
        commitment: key(1),
        deviceName: "Laptop",
    });
    return { id, laptop, phone, server, socket };
}

test("the four steps carry the sealed key across, and the phone hears of them", async () => {
    const { id, laptop, phone, socket } = await waitingDevice();
    await expect.poll(() => socket.of("account.changed")).toHaveLength(1);
    expect((await phone.call(pending)).approvals).toMatchObject([
        { commitment: key(1), deviceName: "Laptop" },
    ]);
    await phone.call(answer, { ...id, approverKey: key(2) });
    await laptop.call(reveal, { ...id, requesterKey: key(3) });
    await phone.call(grant, { ...id, sealedAccountKey: key(4) });

    expect(await laptop.call(read, id)).toMatchObject({
        approverKey: key(2),
        requesterKey: key(3),
        sealedAccountKey: key(4),
    });
    expect(await phone.call(pending)).toEqual({ approvals: [] });
    await expect.poll(() => socket.of("account.changed")).toHaveLength(4);
});

test("each step is taken in order, by its own side, with one value", async () => {
    const { id, laptop, phone } = await waitingDevice();
    expect(
        await outcomeOf(laptop.call(reveal, { ...id, requesterKey: key(3) })),
    ).toBe("bad_request");
    expect(
        await outcomeOf(laptop.call(answer, { ...id, approverKey: key(2) })),
    ).toBe("device_required");
    expect(
        await outcomeOf(phone.call(answer, { ...id, approverKey: key(2) })),
    ).toBe("ok");
    expect(
        await outcomeOf(phone.call(answer, { ...id, approverKey: key(2) })),
    ).toBe("ok");
    expect(
        await outcomeOf(phone.call(answer, { ...id, approverKey: key(9) })),
    ).toBe("forbidden");
    expect(
        await outcomeOf(phone.call(reveal, { ...id, requesterKey: key(3) })),
    ).toBe("forbidden");
    expect(
        await outcomeOf(phone.call(grant, { ...id, sealedAccountKey: key(4) })),
    ).toBe("bad_request");
});

test("neither another account nor another waiting login can see or end a request", async () => {
    const { id, laptop, phone, server } = await waitingDevice();
    for (const { call } of [
        await signUp(server.url),
        await signIn(server.url, phone.email),
    ]) {
        expect(await outcomeOf(call(read, id))).toBe("approval_ended");
        await call(end, id);
    }
    expect(await outcomeOf(laptop.call(read, id))).toBe("ok");
});

test.each([
    ["refused", ({ id, phone }) => phone.call(end, id)],
    ["withdrawn", ({ id, laptop }) => laptop.call(end, id)],
    [
        "replaced",
        ({ laptop }) =>
            laptop.call(request, { commitment: key(5), deviceName: "Laptop" }),
    ],
    ["expired", ({ server }) => server.advance(LIMITS.approvalLifetimeMs)],
])("a request that was %s has ended", async (_, act) => {
    const scene = await waitingDevice();
    await act(scene);
    expect(await outcomeOf(scene.laptop.call(read, scene.id))).toBe(
        "approval_ended",
    );
});
