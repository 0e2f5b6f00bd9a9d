import { walletRoutes } from "@ems/protocol";
import { countBy, noop } from "es-toolkit";
import { expect, test } from "vitest";

import { liveSamples } from "../../src/mini-apps/samples.ts";
import { ownProcess } from "../fixtures.ts";
import { outcomeOf } from "../support/index.ts";
import { balanceOf, customer, newId, openPayment, PIN } from "./support.ts";

const PAYMENTS = 200;
const PRICE = 700;
const BALANCE = 100_000;
const AFFORDABLE = Math.floor(BALANCE / PRICE);

test("200 concurrent and repeated payments, with the server killed among them, add up", async () => {
    const server = await ownProcess();
    const [{ id: miniAppId }] = liveSamples({ demo: true });
    const ann = await customer(server.url, BALANCE);
    const orders = Array.from({ length: PAYMENTS }, () => ({
        id: newId(),
        orderId: newId(),
    }));
    const open = (order) => openPayment(ann, miniAppId, PRICE, order);
    const confirm = ({ id }) =>
        ann.call(walletRoutes.confirmPayment, { paymentId: id, pin: PIN });
    await Promise.all([...orders, ...orders].map(open));

    const acknowledged = new Set();
    let killing;
    await Promise.all(
        orders
            .flatMap((order, index) => (index % 4 ? [order] : [order, order]))
            .map((order) =>
                confirm(order).then(({ id }) => {
                    if (acknowledged.add(id).size === 20)
                        killing ??= server.kill();
                }, noop),
            ),
    );
    await killing;
    await server.restart();

    const column = async (text) =>
        (await server.query(text)).flatMap(Object.values);
    const paid = () =>
        column(
            "select id from transfers where kind = 'payment' and status = 'succeeded'",
        );
    expect(await paid()).toEqual(expect.arrayContaining([...acknowledged]));
    expect(await balanceOf(ann)).toBe(BALANCE - (await paid()).length * PRICE);

    const outcomes = await Promise.all(
        orders.map((order) => outcomeOf(confirm(order))),
    );
    expect(countBy(outcomes, String)).toEqual({
        insufficient_funds: PAYMENTS - AFFORDABLE,
        ok: AFFORDABLE,
    });
    expect(await paid()).toHaveLength(AFFORDABLE);
    expect(await balanceOf(ann)).toBe(BALANCE % PRICE);
    expect(await column("select sum(amountMinor) from ledgerEntries")).toEqual([
        0,
    ]);
    expect(
        await column(
            "select sum(amountMinor) from ledgerEntries join wallets on wallets.id = accountId",
        ),
    ).toEqual([BALANCE % PRICE]);
});
