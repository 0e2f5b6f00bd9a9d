import {
    authRoutes,
    DAY_MS,
    MINUTE_MS,
    randomId,
    SOCKET_CLOSE,
    walletRoutes,
} from "@ems/protocol";
import { countBy, range } from "es-toolkit";
import { describe, expect, onTestFinished, test } from "vitest";

import { openNatsBus } from "../../src/bus/nats.ts";
import { joinOf, seated } from "../calls/support.ts";
import { liveBodies, react, totals } from "../channels/helpers.ts";
import { silent } from "../database/helpers.ts";
import { envelopesOf, ownServer, settle, textsOf } from "../fixtures.ts";
import {
    caller,
    connect,
    foundChannel,
    joinChannel,
    outcomeOf,
    publish,
    signUp,
    startNats,
    testCrypto,
} from "../support/index.ts";
import {
    balanceOf,
    customer,
    openPayment,
    openShop,
    PIN,
} from "../wallet/support.ts";
import { twoNodes, via } from "./two-nodes.ts";

const latestTotal = (socket) =>
    socket
        .of("channel.tallies")
        .flatMap(({ tallies }) => tallies)
        .at(-1)?.reactions[0]?.count;

test("messages sent through both nodes at once arrive once, each sender's in order", async () => {
    const { east, west } = await twoNodes();
    const [ann, bob, cat] = await Promise.all(
        [east, west, west].map(({ url }) => signUp(url)),
    );
    const inbox = await connect(cat);
    const textsBy = (name) => range(150).map((index) => `${name} ${index}`);
    await Promise.all(
        Object.entries({ ann, bob }).map(async ([name, sender]) => {
            const socket = await connect(sender);
            await Promise.all(
                textsBy(name).map((text) =>
                    socket.request(envelopesOf(sender, cat, [text])),
                ),
            );
        }),
    );
    await expect.poll(() => textsOf(inbox)).toHaveLength(300);
    expect(Object.groupBy(textsOf(inbox), (text) => text.slice(0, 3))).toEqual({
        ann: textsBy("ann"),
        bob: textsBy("bob"),
    });

    await connect(via(east, cat));
    expect(await inbox.closed).toBe(SOCKET_CLOSE.replaced);
});

test("a channel's posts reach both nodes, and reactions from both add up", async () => {
    const { east, nodes } = await twoNodes();
    const channel = await foundChannel(await signUp(east.url));
    const subscribers = await Promise.all(
        range(6).map(async (index) =>
            joinChannel(channel, await signUp(nodes[index % 2].url)),
        ),
    );
    const sockets = await Promise.all(subscribers.map((one) => one.socket()));
    const post = await publish(channel, channel.owner, { body: "To all" });
    for (const socket of sockets)
        await expect.poll(() => liveBodies(socket)).toEqual(["To all"]);

    for (const one of subscribers) await totals(channel, one, post);
    await Promise.all(
        subscribers.flatMap((one) =>
            [1, 2, null, 3].map((byte) => react(channel, one, post, byte)),
        ),
    );
    const [{ counts }] = await totals(channel, channel.owner, post);
    expect(counts).toEqual([[3, 6]]);
    for (const socket of sockets)
        await expect.poll(() => latestTotal(socket)).toBe(6);
});

test("two people who call each other at once through different nodes meet in one call", async () => {
    const { nodes } = await twoNodes();
    const [ann, bob] = await Promise.all(
        nodes.map(async ({ url }) => seated(await signUp(url))),
    );
    const [one, other] = await Promise.all([
        ann.socket.request(joinOf(bob.userId, randomId(testCrypto), true)),
        bob.socket.request(joinOf(ann.userId, randomId(testCrypto), true)),
    ]);
    expect(other.id).toBe(one.id);
    const [first, second] = one.ringMs > 0 ? [bob, ann] : [ann, bob];
    await second.socket.request(joinOf(first.userId, one.id));

    const signal = Buffer.from("an offer");
    await first.socket.request({
        callId: one.id,
        signal,
        toDevice: second.deviceId,
        type: "call.relay",
    });
    await expect
        .poll(() => second.socket.of("call.relay"))
        .toMatchObject([{ fromDevice: first.deviceId, signal }]);
    expect(second.socket.of("call.changed")).toContainEqual({
        conversationId: first.userId,
        type: "call.changed",
    });
});

test("payments confirmed through both nodes at once are made once, and never overdraw", async () => {
    const { east, nodes } = await twoNodes();
    const { developer, miniAppId } = await openShop(east);
    const ann = await customer(east.url, 500);
    const payments = await Promise.all(
        range(8).map(() => openPayment(ann, miniAppId, 100)),
    );
    await Promise.allSettled(
        payments.flatMap(({ id: paymentId }) =>
            nodes.map((node) =>
                via(node, ann).call(walletRoutes.confirmPayment, {
                    paymentId,
                    pin: PIN,
                }),
            ),
        ),
    );
    expect([await balanceOf(ann), await balanceOf(developer)]).toEqual([
        0, 500,
    ]);
    const rows = await east.query(
        "select status from transfers where kind = 'payment'",
    );
    expect(countBy(rows, ({ status }) => status)).toEqual({
        failed: 3,
        succeeded: 5,
    });
});

test("an allowance is one for both nodes, comes back, and is then forgotten", async () => {
    const { east, nodes } = await twoNodes();
    const askFor = (index) =>
        outcomeOf(
            caller(nodes[index % 2].url)(authRoutes.requestCode, {
                email: "ann@example.com",
            }),
        );
    expect(countBy(await Promise.all(range(16).map(askFor)), String)).toEqual({
        ok: 10,
        rate_limited: 6,
    });
    east.advance(6 * MINUTE_MS);
    expect([await askFor(0), await askFor(1)]).toEqual(["ok", "rate_limited"]);

    east.advance(DAY_MS + 1);
    await Promise.all(nodes.map(({ sweep }) => sweep()));
    expect(await east.query("select * from allowances")).toEqual([]);
});

describe("what happens while the bus is down", () => {
    async function outage() {
        const { east, nats, west } = await twoNodes({ EMS_METRICS_PORT: "0" });
        const channel = await foundChannel(await signUp(east.url));
        const { owner } = channel;
        const bob = await joinChannel(channel, await signUp(west.url));
        const post = await publish(channel, owner, { body: "Before" });
        await totals(channel, bob, post);
        const [from, to] = [await owner.socket(), await bob.socket()];

        await nats.stop();
        await expect
            .poll(async () => (await fetch(west.metricsUrl)).text())
            .toContain("\nems_bus_connected 0");
        await from.request(envelopesOf(owner, bob, ["Late"]));
        await publish(channel, owner, { body: "During" });
        await react(channel, owner, post, 1);
        await from.request(joinOf(bob.userId, randomId(testCrypto), true));
        const heard = () => [
            textsOf(to).at(-1),
            liveBodies(to).at(-1),
            latestTotal(to),
            to.of("call.changed").length > 0,
        ];
        return { heard, nats, to, west };
    }

    test("arrives at the minute's check", async () => {
        const { heard, to, west } = await outage();
        for (let beat = 0; beat < 4; beat++) {
            await settle(to);
            await west.heartbeat();
        }
        await expect.poll(heard).toEqual(["Late", "During", 1, true]);
    });

    test("arrives as soon as it is back", async () => {
        const { heard, nats } = await outage();
        await nats.restart();
        await expect.poll(heard).toEqual(["Late", "During", 1, true]);
    });
});

test("a device that was signed out can do nothing more on a node that did not hear of it", async () => {
    const { east, nats, west } = await twoNodes();
    const channel = await foundChannel(await signUp(west.url));
    const { owner } = channel;
    const socket = await owner.socket();
    await publish(channel, owner, { body: "Before" });

    await nats.stop();
    await via(east, owner).call(authRoutes.signOut);
    await expect(publish(channel, owner, { body: "After" })).rejects.toThrow();
    expect(await socket.closed).toBe(SOCKET_CLOSE.unauthorized);
    expect(await east.query("select seq from records")).toHaveLength(1);
});

test.each(["tls:", "TLS:"])(
    "a node that asks for %s does not start on a bus without it",
    async (scheme) => {
        const nats = await startNats();
        onTestFinished(nats.close);
        const url = nats.url.replace("nats:", scheme);
        await expect(openNatsBus([url], silent)).rejects.toThrow(/tls/i);
    },
);

test("a node that the bus does not let in says so, and does not start", async () => {
    const { east, nats } = await twoNodes();
    const settings = {
        ...east.storage,
        EMS_NATS_URL: nats.url.replace("p%40", ""),
    };
    await expect(ownServer({ settings })).rejects.toThrow(
        "EMS_NATS_URL: Authorization Violation",
    );
});
