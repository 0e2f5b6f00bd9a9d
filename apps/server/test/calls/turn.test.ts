import { callRoutes, MINUTE_MS } from "@ems/protocol";
import { noop, snakeCase } from "es-toolkit";
import { createHmac } from "node:crypto";
import { createSocket } from "node:dgram";
import { once } from "node:events";
import { connect, wire } from "turn-server";
import { expect, onTestFinished, test } from "vitest";

import { startEmbeddedTurn } from "../../src/calls/embedded-turn.ts";
import { readSettings } from "../../src/index.ts";
import { ownServer } from "../fixtures.ts";
import { signIn, signUp } from "../support/index.ts";

/** A TURN client with an allocation, or a rejection with the server's refusal. */
async function allocate({ credential: password, urls: [url], username }) {
    const client = await new Promise((resolve) => {
        connect(url, { autoRefresh: false, password, username }, (_, socket) =>
            resolve(socket),
        );
    });
    onTestFinished(() => client.close());
    const ask = (what, ...inputs) =>
        new Promise((resolve, reject) => {
            const session = client.getSession();
            session.on(`${snakeCase(what)}:success`, resolve);
            session.on(`${snakeCase(what)}:error`, (_, error) => reject(error));
            client[what](...inputs);
        });
    const received = [];
    client.on("data", (_, data) => received.push(Buffer.from(data).toString()));
    const granted = await ask("allocate", {});
    const address = granted.getAttribute(wire.ATTR.XOR_RELAYED_ADDRESS);
    const send = (to, text) => client.send(to, Buffer.from(text));
    return { address, ask, received, send };
}

async function setUp() {
    const server = await ownServer();
    const device = await signUp(server.url);
    return { access: await device.call(callRoutes.turn, {}), device, server };
}

test("only an enrolled device gets a credential, and it does not name the device", async () => {
    const { access, device, server } = await setUp();
    const login = await signIn(server.url);

    await expect(login.call(callRoutes.turn, {})).rejects.toMatchObject({
        code: "device_required",
    });
    expect(access.urls).toEqual([
        expect.stringMatching(/^turn:127\.0\.0\.1:\d+/),
    ]);
    expect(access.username).not.toContain(device.deviceId);
});

test("a wrong password and a stretched expiry are refused", async () => {
    const { access } = await setUp();

    await expect(
        allocate({ ...access, credential: "wrong" }),
    ).rejects.toMatchObject({ code: 401 });
    await expect(
        allocate({ ...access, username: `9${access.username}` }),
    ).rejects.toMatchObject({ code: 401 });
});

test("an expired credential starts nothing, and does not end what it started", async () => {
    const { access, device, server } = await setUp();
    const [ann, bob] = [await allocate(access), await allocate(access)];
    server.advance(10 * MINUTE_MS);

    await expect(allocate(access)).rejects.toMatchObject({ code: 403 });
    await ann.ask("refresh", 600);
    await ann.ask("createPermission", [bob.address]);
    await bob.ask("createPermission", [ann.address]);
    ann.send(bob.address, "still here");
    await expect.poll(() => bob.received).toEqual(["still here"]);
    await allocate(await device.call(callRoutes.turn, {}));
});

test("it relays between its own allocations, and neither to nor from another socket", async () => {
    const { access } = await setUp();
    const [ann, bob] = [await allocate(access), await allocate(access)];
    const bystander = createSocket("udp4");
    onTestFinished(() => void bystander.close());
    await once(bystander.bind(0, "127.0.0.1"), "listening");
    const overheard = [];
    bystander.on("message", (data) => overheard.push(String(data)));
    const outside = { ip: "127.0.0.1", port: bystander.address().port };
    await ann.ask("createPermission", [bob.address]);
    await bob.ask("createPermission", [ann.address]);

    await expect(ann.ask("channelBind", 0x4000, outside)).rejects.toMatchObject(
        { code: 403 },
    );
    ann.send(outside, "out");
    await new Promise((sent) =>
        bystander.send("in", bob.address.port, "127.0.0.1", sent),
    );
    ann.send(bob.address, "between");

    await expect.poll(() => bob.received).toEqual(["between"]);
    expect(overheard).toEqual([]);
});

test("with coturn set, credentials are made with its secret", async () => {
    const secret = "s".repeat(32);
    const settings = {
        EMS_TURN_SECRET: secret,
        EMS_TURN_URLS: "turn:a.example , turns:a.example:5349",
    };
    const server = await ownServer({ settings });
    const { credential, urls, username } = await (
        await signUp(server.url)
    ).call(callRoutes.turn, {});

    expect(urls).toEqual(["turn:a.example", "turns:a.example:5349"]);
    expect(credential).toBe(
        createHmac("sha1", secret).update(username).digest("base64"),
    );
    expect(parseInt(username) * 1000).toBe(server.now() + 10 * MINUTE_MS);
});

test.each([
    [{ EMS_TURN_SECRET: "s".repeat(32) }, "EMS_TURN_URLS: Needed"],
    [{ EMS_TURN_URLS: "stun:a.example" }, "EMS_TURN_URLS: Not a turn:"],
    [{ EMS_TURN_HOST: "0.0.0.0" }, "EMS_TURN_HOST: Name one address"],
])("%o is refused by name", (environment, fault) => {
    expect(() => readSettings(environment)).toThrow(fault);
});

test("packets with no credential take no place from a call, begun or to come", async () => {
    const settings = { EMS_TURN_HOST: "127.0.0.1", EMS_TURN_PORT: 0 };
    const turn = await startEmbeddedTurn(
        { log: { debug: noop }, now: Date.now, settings },
        () => "password",
        { clients: 8, strangers: 4 },
    );
    onTestFinished(turn.stop);
    const access = {
        credential: "password",
        urls: [turn.url],
        username: "9999999999:ann",
    };
    const ann = await allocate(access);
    for (let count = 0; count < 12; count += 1) {
        await expect(
            allocate({ ...access, credential: "wrong" }),
        ).rejects.toMatchObject({ code: 401 });
    }

    const bob = await allocate(access);
    await ann.ask("createPermission", [bob.address]);
    await bob.ask("createPermission", [ann.address]);
    ann.send(bob.address, "hello");

    await expect.poll(() => bob.received).toEqual(["hello"]);
});
