import { authRoutes, DAY_MS, SECOND_MS, walletRoutes } from "@ems/protocol";
import { countBy } from "es-toolkit";
import { expect, test } from "vitest";

import { ownServer } from "../fixtures.ts";
import { caller, outcomeOf, signUp } from "../support/index.ts";
import {
    balanceOf,
    customer,
    newId,
    openPayment,
    openShop,
    pay,
    PIN,
    setPin,
    topUp,
} from "./support.ts";

const OTHER_PIN = "314159";

/** Moves the clock, and renews the access token that this outlasts. */
async function wait(server, user, ms) {
    server.advance(ms);
    const tokens = await caller(server.url)(authRoutes.refresh, {
        refreshToken: user.refreshToken,
    });
    Object.assign(user, tokens, {
        call: caller(server.url, tokens.accessToken),
    });
}

test("30 guesses at once get five tries, and the wait then doubles", async () => {
    const server = await ownServer();
    const ann = await customer(server.url, 500);
    const { miniAppId } = await openShop(server);
    const { id: paymentId } = await openPayment(ann, miniAppId, 100);
    const confirm = (pin) =>
        ann.call(walletRoutes.confirmPayment, { paymentId, pin });

    const outcomes = await Promise.all(
        Array.from({ length: 30 }, (_, n) =>
            outcomeOf(confirm(String(100_000 + n))),
        ),
    );
    expect(countBy(outcomes, String)).toEqual({
        wallet_pin_wait: 26,
        wallet_pin_wrong: 4,
    });
    await server.restart();
    await expect(confirm(PIN)).rejects.toMatchObject({
        retryAfterMs: 30 * SECOND_MS,
    });
    server.advance(30 * SECOND_MS);
    await expect(confirm(OTHER_PIN)).rejects.toMatchObject({
        retryAfterMs: 60 * SECOND_MS,
    });
    expect(await balanceOf(ann)).toBe(500);
    server.advance(60 * SECOND_MS);
    await confirm("２７１８２８");
    expect(await balanceOf(ann)).toBe(400);
    expect(server.logs()).not.toContain(PIN);
});

test("nothing is paid before a PIN is set, and a token alone cannot set one", async () => {
    const server = await ownServer();
    const ann = await signUp(server.url);
    const { developer, miniAppId } = await openShop(server);
    await topUp(ann, 500);

    expect(await outcomeOf(pay(ann, miniAppId, 100))).toBe("wallet_pin_unset");
    expect(
        await outcomeOf(setPin({ ...ann, account: developer.account }, PIN)),
    ).toBe("bad_signature");
});

test("changing it needs the old one, and a repeat is no wrong try", async () => {
    const ann = await customer((await ownServer()).url);
    const id = newId();

    expect(await outcomeOf(setPin(ann, OTHER_PIN))).toBe("wallet_pin_wrong");
    await setPin(ann, OTHER_PIN, PIN, id);
    await setPin(ann, OTHER_PIN, PIN, id);
    expect(await outcomeOf(setPin(ann, PIN, PIN))).toBe("wallet_pin_wrong");
    expect(await outcomeOf(setPin(ann, PIN, OTHER_PIN))).toBe("ok");
});

test("a forgotten PIN can be replaced after a day, unless the old one is used", async () => {
    const server = await ownServer();
    const ann = await customer(server.url, 500);
    const { miniAppId } = await openShop(server);

    await ann.call(walletRoutes.resetPin);
    await pay(ann, miniAppId, 100);
    await wait(server, ann, DAY_MS);
    expect(await outcomeOf(setPin(ann, OTHER_PIN))).toBe("wallet_pin_wrong");

    await ann.call(walletRoutes.resetPin);
    await wait(server, ann, DAY_MS - 1);
    expect(await outcomeOf(setPin(ann, OTHER_PIN))).toBe("wallet_pin_wrong");
    server.advance(1);
    expect(await outcomeOf(setPin(ann, OTHER_PIN))).toBe("ok");
});
