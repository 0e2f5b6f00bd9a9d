import {
    businessRoutes,
    charterRoutes,
    DAY_MS,
    deletionRoutes,
    HOLD_DAYS,
    holdRoutes,
    miniAppRoutes,
    PATH_PARAMETER,
    premiumRoutes,
    profileRoutes,
    signSuccession,
    walletRoutes,
} from "@ems/protocol";
import { once } from "node:events";
import { request } from "node:http";
import { expect, onTestFinished, test } from "vitest";

import { publicChannel, startFresh } from "../channels/helpers.ts";
import { privateChannel } from "../channels/private.ts";
import {
    addDevice,
    caller,
    outcomeOf,
    setRole,
    signUp,
    startAfresh,
    startTestServer,
    testCrypto,
} from "../support/index.ts";
import {
    balanceOf,
    customer,
    newId,
    PIN,
    setPin,
    topUp,
} from "../wallet/support.ts";

const HOLD_MS = HOLD_DAYS * DAY_MS;

const GUARDED = [
    ...Object.values(walletRoutes).filter(({ access }) => access !== "anyone"),
    ...Object.values(businessRoutes),
    miniAppRoutes.addOffer,
    miniAppRoutes.register,
    miniAppRoutes.registrations,
    miniAppRoutes.removeOffer,
    miniAppRoutes.unregister,
    premiumRoutes.cancel,
    premiumRoutes.purchase,
    charterRoutes.delete,
    deletionRoutes.deleteAccount,
];

const holdOn = async (device) => (await device.call(holdRoutes.hold)).hold;
const documentsOf = async (device) =>
    (await device.call(businessRoutes.documents, {})).documents;

function liftByKey(device, former, presentKey = device.account.key.publicKey) {
    const signature = signSuccession(testCrypto, former.account.key.secretKey, {
        presentKey,
        userId: device.userId,
    });
    return device.call(holdRoutes.liftByKey, { signature });
}

/** An owner with money, a PIN and a document, and then whoever has their sign-in code. */
async function takenOver() {
    const clock = { now: Date.now() };
    const server = await startTestServer({ now: () => clock.now });
    onTestFinished(() => server.close());
    const owner = await customer(server.url, 500);
    await owner.call(businessRoutes.saveDocument, {
        id: newId(),
        text: "We buy at 3",
        title: "Margins",
    });
    const pest = await signUp(server.url);
    await owner.call(profileRoutes.block, { userId: pest.userId });
    clock.now += 1;
    return { clock, fresh: await startAfresh(owner), owner, pest, server };
}

test("a sign-in code alone reaches no money, documents, mini-apps, blocks or handle, and deletes nothing", async () => {
    const { fresh, server } = await takenOver();
    for (const { method, path } of GUARDED) {
        const response = await fetch(
            server.url + path.replace(PATH_PARAMETER, "x"),
            {
                headers: { authorization: `Bearer ${fresh.accessToken}` },
                method,
            },
        );
        expect([path, (await response.json()).error.code]).toEqual([
            path,
            "account_held",
        ]);
    }
    expect(await fresh.call(profileRoutes.blocked)).toEqual({ profiles: [] });
    expect(
        await outcomeOf(
            fresh.call(profileRoutes.changeProfile, { handle: "gone_away" }),
        ),
    ).toBe("account_held");
});

test("the wallet PIN lifts the hold with nothing lost, and guessing it brings a wait", async () => {
    const { clock, fresh } = await takenOver();
    const tryPin = (pin) =>
        outcomeOf(fresh.call(holdRoutes.liftByPin, { pin }));
    for (let tries = 0; tries < 4; tries += 1)
        expect(await tryPin("314159")).toBe("wallet_pin_wrong");
    expect(await tryPin("314159")).toBe("wallet_pin_wait");
    expect(await tryPin(PIN)).toBe("wallet_pin_wait");

    clock.now += 30_000;
    await tryPin(PIN);

    expect(await balanceOf(fresh)).toBe(500);
    expect(await documentsOf(fresh)).toHaveLength(1);
    expect((await fresh.call(profileRoutes.blocked)).profiles).toHaveLength(1);
});

test("a wallet that never had a PIN is held too, and none can be chosen meanwhile", async () => {
    const { server } = await takenOver();
    const owner = await signUp(server.url);
    await topUp(owner, 500);
    const fresh = await startAfresh(owner);
    expect(await holdOn(fresh)).toMatchObject({ hasWalletPin: false });
    expect(await outcomeOf(setPin(fresh, PIN))).toBe("account_held");
    expect(
        await outcomeOf(fresh.call(holdRoutes.liftByPin, { pin: PIN })),
    ).toBe("wallet_pin_unset");
});

test("starting fresh twice restarts the wait, and only the owner's key vouches", async () => {
    const { clock, fresh, owner } = await takenOver();
    clock.now += DAY_MS;
    const again = await startAfresh(fresh);
    expect((await holdOn(again)).until).toBe(clock.now + HOLD_MS);
    expect(await outcomeOf(liftByKey(again, fresh))).toBe("bad_signature");
    expect(
        await outcomeOf(liftByKey(again, owner, fresh.account.key.publicKey)),
    ).toBe("bad_signature");

    await liftByKey(again, owner);

    expect(await balanceOf(again)).toBe(500);
});

test("the owner's signed-out device is told, and its key ends the hold", async () => {
    const { clock, fresh, owner, server } = await takenOver();
    const noticeFor = ({ account, userId }) =>
        caller(server.url)(holdRoutes.notice, {
            formerKey: account.key.publicKey,
            userId,
        });
    expect(await noticeFor(owner)).toEqual({ until: clock.now + HOLD_MS });
    expect(await noticeFor(fresh)).toEqual({ until: null });

    const back = await startAfresh(fresh, owner.account.key);

    expect(await holdOn(back)).toBeNull();
    expect(await documentsOf(back)).toHaveLength(1);
    expect(await outcomeOf(holdOn(fresh))).toBe("unauthorized");
});

test("waiting it out gives the balance, but no history and no documents", async () => {
    const { clock, fresh } = await takenOver();
    clock.now += HOLD_MS - 1;
    const device = await addDevice(fresh);
    expect(await outcomeOf(balanceOf(device))).toBe("account_held");

    clock.now += 1;

    expect(await documentsOf(device)).toEqual([]);
    expect(await device.call(walletRoutes.wallet)).toMatchObject({
        balanceMinor: 500,
        hasPin: false,
    });
    await topUp(device, 100);
    expect((await device.call(walletRoutes.history, {})).txns).toMatchObject([
        { amountMinor: 100 },
    ]);
});

test("once the hold is lifted, an owner's stolen key cannot let itself back into their channel", async () => {
    const { server } = await takenOver();
    const { channel, owner } = await privateChannel(server.url, 0);
    const rejoin = ({ call, card }) =>
        call(charterRoutes.join, {
            card,
            charterHead: channel.charter.head,
            conversationId: channel.id,
        });
    const fresh = await startFresh(channel, owner);
    await rejoin(fresh);
    await liftByKey(fresh, owner);

    const thief = await startFresh(channel, fresh, owner.account.key);

    expect(await rejoin(thief)).toEqual({ standing: "requested" });
});

test("a sign-in code ends no earlier block, even by blocking again first", async () => {
    const { fresh, owner, pest, server } = await takenOver();
    const other = await signUp(server.url);
    const blockedBy = async (device) =>
        (await device.call(profileRoutes.blocked)).profiles.map(({ id }) => id);
    await fresh.call(profileRoutes.unblock, { userId: pest.userId });
    for (const { userId } of [pest, other]) {
        await fresh.call(profileRoutes.block, { userId });
        expect(await blockedBy(fresh)).toEqual([userId]);
        await fresh.call(profileRoutes.unblock, { userId });
        expect(await blockedBy(fresh)).toEqual([]);
    }

    const back = await startAfresh(fresh, owner.account.key);

    expect(await blockedBy(back)).toEqual([pest.userId]);
    await back.call(profileRoutes.unblock, { userId: pest.userId });
    expect(await blockedBy(back)).toEqual([]);
});

test("a request that was begun during the hold gains nothing when the owner takes the account back", async () => {
    const { fresh, owner, server } = await takenOver();
    const { method, path } = profileRoutes.changeProfile;
    const slow = request(server.url + path, {
        headers: {
            authorization: `Bearer ${fresh.accessToken}`,
            "content-type": "application/json",
            expect: "100-continue",
        },
        method,
    });
    const answered = once(slow, "response");
    await once(slow, "continue");
    // By the time that a later request is answered, this one has been let in.
    await holdOn(fresh);

    const back = await startAfresh(fresh, owner.account.key);
    slow.end(JSON.stringify({ handle: "gone_away" }));

    const [response] = await answered;
    expect(response.resume().statusCode).toBe(401);
    expect((await back.call(profileRoutes.me)).handle).not.toBe("gone_away");
});

test("a sign-in code gives up no admin's place, but may leave as a subscriber", async () => {
    const { server } = await takenOver();
    const { channel, owner, subscribers } = await publicChannel(server.url, 2);
    await setRole(channel, owner, subscribers[0], ["manage"]);
    const [admin, subscriber] = await Promise.all(
        subscribers.map((member) => startAfresh(member)),
    );
    const leave = ({ call }) =>
        call(charterRoutes.leave, { conversationId: channel.id });

    await leave(subscriber);
    expect(await outcomeOf(leave(admin))).toBe("account_held");

    await liftByKey(admin, subscribers[0]);
    await leave(admin);
});
