import { walletRoutes } from "@ems/protocol";
import Sqlite from "better-sqlite3";
import { countBy, noop } from "es-toolkit";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";

import { liveSamples } from "../../src/mini-apps/samples.ts";
import { outcomeOf, spawnTestServer } from "../support/index.ts";
import { balanceOf, customer, newId, openPayment, PIN } from "./support.ts";

const PAYMENTS = 200;
const PRICE = 700;
const BALANCE = 100_000;
const AFFORDABLE = Math.floor(BALANCE / PRICE);

test("200 concurrent and repeated payments, with the server killed among them, add up", async () => {
    const server = await spawnTestServer();
    onTestFinished(server.close);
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

    const database = new Sqlite(join(server.dataDir, "ems.sqlite"));
    onTestFinished(() => database.close());
    const column = (text) => database.prepare(text).pluck().all();
    const paid = () =>
        column(
            "select id from transfers where kind = 'payment' and status = 'succeeded'",
        );
    expect(paid()).toEqual(expect.arrayContaining([...acknowledged]));
    expect(await balanceOf(ann)).toBe(BALANCE - paid().length * PRICE);

    const outcomes = await Promise.all(
        orders.map((order) => outcomeOf(confirm(order))),
    );
    expect(countBy(outcomes, String)).toEqual({
        insufficient_funds: PAYMENTS - AFFORDABLE,
        ok: AFFORDABLE,
    });
    expect(paid()).toHaveLength(AFFORDABLE);
    expect(await balanceOf(ann)).toBe(BALANCE % PRICE);
    expect(column("select sum(amountMinor) from ledgerEntries")).toEqual([0]);
    expect(
        column(
            "select sum(amountMinor) from ledgerEntries join wallets on wallets.id = accountId",
        ),
    ).toEqual([BALANCE % PRICE]);
});
