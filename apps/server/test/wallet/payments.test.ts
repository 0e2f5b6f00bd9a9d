import {
    deletionRoutes,
    MINUTE_MS,
    signAccountDeletion,
    walletRoutes,
} from "@ems/protocol";
import { describe, expect, test } from "vitest";

import { readSettings, startServer } from "../../src/index.ts";
import { ownServer } from "../fixtures.ts";
import { caller, outcomeOf, signUp, testCrypto } from "../support/index.ts";
import {
    balanceOf,
    customer,
    newId,
    openPayment,
    openShop,
    pay,
    PIN,
    topUp,
} from "./support.ts";

const confirm = (user, paymentId, pin = PIN) =>
    user.call(walletRoutes.confirmPayment, { paymentId, pin });
const refund = (user, paymentId, pin = PIN) =>
    user.call(walletRoutes.refund, { paymentId, pin });
const historyOf = async (user) => (await user.call(walletRoutes.history)).txns;

async function market(balanceMinor) {
    const server = await ownServer();
    const ann = await customer(server.url, balanceMinor);
    return { ann, server, ...(await openShop(server)) };
}

describe("top-up", () => {
    test("takes 1 to 1,000, and adds each request once", async () => {
        const ann = await signUp((await ownServer()).url);
        const id = newId();
        await Promise.all([topUp(ann, 100, id), topUp(ann, 100, id)]);
        await topUp(ann, 100_000);

        expect(await outcomeOf(topUp(ann, 99))).toBe("bad_request");
        expect(await outcomeOf(topUp(ann, 100_001))).toBe("bad_request");
        expect(await outcomeOf(topUp(ann, 200, id))).toBe("id_reused");
        expect(await balanceOf(ann)).toBe(100_100);
    });

    test("is refused with the stand-in off", async () => {
        const server = await ownServer({ settings: { EMS_TOP_UP: "off" } });
        const ann = await signUp(server.url);

        expect(await outcomeOf(topUp(ann, 500))).toBe("top_up_off");
    });

    test("follows the currency, which cannot change once there is money", async () => {
        const server = await ownServer({ settings: { EMS_CURRENCY: "jpy" } });
        const ann = await signUp(server.url);
        await topUp(ann, 1);
        expect(await outcomeOf(topUp(ann, 1001))).toBe("bad_request");
        await server.stop();

        await expect(
            startServer(readSettings({ ...server.storage, PORT: "0" })),
        ).rejects.toThrow("The wallets hold JPY");
    });

    test("pages through a long history without a gap or a repeat", async () => {
        const ann = await signUp((await ownServer()).url);
        await Promise.all(Array.from({ length: 60 }, () => topUp(ann, 100)));
        const first = await ann.call(walletRoutes.history);
        const second = await ann.call(walletRoutes.history, {
            before: first.next,
        });

        const ids = [...first.txns, ...second.txns].map(({ id }) => id);
        expect([ids.length, new Set(ids).size]).toEqual([60, 60]);
        expect(second.next).toBeNull();
    });
});

describe("a payment", () => {
    test("moves money once, and the developer's backend can verify it", async () => {
        const { ann, developer, miniAppId, server } = await market(1000);
        const { id } = await pay(ann, miniAppId, 800, { orderId: "tea-1" });
        await confirm(ann, id);
        const again = await pay(ann, miniAppId, 800, { orderId: "tea-1" });
        const verify = (app) =>
            caller(server.url)(walletRoutes.verifyPayment, {
                miniAppId: app,
                paymentId: id,
            });

        expect(again.id).toBe(id);
        expect(await balanceOf(ann)).toBe(200);
        expect(await balanceOf(developer)).toBe(800);
        expect(await verify(miniAppId)).toEqual({
            amountMinor: 800,
            currency: "USD",
            orderId: "tea-1",
            status: "succeeded",
        });
        expect(await outcomeOf(verify(newId()))).toBe("not_found");
    });

    test("of 8 from a balance of 5 is a 402, and nothing succeeds", async () => {
        const { ann, miniAppId, server } = await market(500);
        const response = await fetch(`${server.url}/wallet/payments`, {
            body: JSON.stringify({
                amountMinor: 800,
                currency: "USD",
                description: "Tea",
                id: newId(),
                miniAppId,
                orderId: "1",
            }),
            headers: {
                authorization: `Bearer ${ann.accessToken}`,
                "content-type": "application/json",
            },
            method: "POST",
        });

        expect(response.status).toBe(402);
        expect(await balanceOf(ann)).toBe(500);
        expect(
            (await historyOf(ann)).filter(({ kind }) => kind === "payment"),
        ).toMatchObject([{ failure: "insufficient_funds", status: "failed" }]);
    });

    test("expires after 15 minutes, and its order can be paid anew", async () => {
        const server = await ownServer();
        const ann = await customer(server.url, 500);
        const { miniAppId } = await openShop(server);
        const { id } = await openPayment(ann, miniAppId, 100, { orderId: "1" });
        const age = (ms) =>
            server.query(
                "update transfers set createdAt = ? where id = ?",
                server.now() - ms,
                id,
            );

        await age(15 * MINUTE_MS - 1);
        expect((await historyOf(ann)).at(-1).status).toBe("pending");
        server.advance(1);
        expect((await historyOf(ann)).at(-1).failure).toBe("expired");
        expect(await outcomeOf(confirm(ann, id))).toBe("payment_ended");
        await pay(ann, miniAppId, 100, { orderId: "1" });
        expect(await balanceOf(ann)).toBe(400);
    });

    test("is refused when cancelled, someone else's, in another currency or to an app taken down", async () => {
        const { ann, developer, miniAppId, server } = await market(500);
        const first = await openPayment(ann, miniAppId, 100);
        const second = await openPayment(ann, miniAppId, 100);
        await ann.call(walletRoutes.cancelPayment, { paymentId: first.id });

        expect(await outcomeOf(confirm(ann, first.id))).toBe("payment_ended");
        expect(await outcomeOf(confirm(developer, second.id))).toBe(
            "not_found",
        );
        expect(
            await outcomeOf(pay(ann, miniAppId, 100, { currency: "EUR" })),
        ).toBe("bad_request");
        await server.query("update miniApps set status = 'rejected'");
        expect(await outcomeOf(confirm(ann, second.id))).toBe(
            "mini_app_not_live",
        );
        expect(await balanceOf(ann)).toBe(500);
    });

    test("cannot overdraw even behind the server's back", async () => {
        const { server } = await market(500);

        await expect(
            server.query("update wallets set balanceMinor = -1"),
        ).rejects.toThrow("neverOverdrawn");
    });
});

describe("a refund", () => {
    test("is the developer's alone, needs their PIN, and happens once", async () => {
        const { ann, developer, miniAppId } = await market(1000);
        const { id } = await pay(ann, miniAppId, 300);
        await pay(ann, miniAppId, 400);

        expect(await outcomeOf(refund(ann, id))).toBe("not_found");
        expect(await outcomeOf(refund(developer, id, "000000"))).toBe(
            "wallet_pin_wrong",
        );
        await Promise.all([refund(developer, id), refund(developer, id)]);
        expect(await balanceOf(ann)).toBe(600);
        expect(await balanceOf(developer)).toBe(400);
        expect(
            await ann.call(walletRoutes.verifyPayment, {
                miniAppId,
                paymentId: id,
            }),
        ).toMatchObject({ status: "refunded" });
    });

    test("waits until the developer's balance covers it", async () => {
        const { ann, developer, miniAppId, server } = await market(300);
        const { id } = await pay(ann, miniAppId, 300);
        await pay(developer, (await openShop(server)).miniAppId, 100);

        expect(await outcomeOf(refund(developer, id))).toBe(
            "insufficient_funds",
        );
        await topUp(developer, 100);
        await refund(developer, id);
        expect(await balanceOf(ann)).toBe(300);
    });
});

test("a deleted account leaves its ledger rows, and nothing that names it", async () => {
    const { ann, developer, miniAppId, server } = await market(1000);
    const { id } = await pay(ann, miniAppId, 300, {
        description: "Credit for +85512345678",
    });
    await ann.call(deletionRoutes.deleteAccount, {
        signature: signAccountDeletion(
            testCrypto,
            ann.account.key.secretKey,
            ann.userId,
        ),
    });

    const rows = await Promise.all(
        ["wallets", "transfers", "ledgerEntries"].map((table) =>
            server.query(`select * from ${table}`),
        ),
    );
    expect(rows[2]).toHaveLength(4);
    expect(JSON.stringify(rows)).not.toContain(ann.userId);
    expect((await server.storedBytes()).includes("+85512345678")).toBe(false);
    expect(await outcomeOf(refund(developer, id))).toBe("account_deleted");
});
