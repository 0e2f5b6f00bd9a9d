import { once } from "node:events";
import { createServer } from "node:http";
import { describe, expect, onTestFinished, test } from "vitest";

import { HOUR_MS, serverAddressSchema } from "../../src/index.ts";
import { reachStage, textsOf } from "../support/index.ts";
import { createWorld } from "../support/world.ts";

/** A device pointed at a server that answers with each of `replies` in turn. */
async function deviceFacing(replies) {
    const server = createServer((_, response) => replies.shift()(response));
    await once(server.listen(0, "127.0.0.1"), "listening");
    onTestFinished(() => {
        server.closeAllConnections();
        server.close();
    });
    const device = await (
        await createWorld()
    ).device({ requestTimeoutMs: 1000 });
    await device.client.signIn.chooseServer(
        `http://127.0.0.1:${server.address().port}`,
    );
    return device;
}

describe("a request", () => {
    const hang = () => undefined;

    test("is tried again after a timeout and after a proxy's error", async () => {
        const { client } = await deviceFacing([
            hang,
            (response) => response.writeHead(502).end("Bad gateway"),
            (response) => response.end('{"email":true,"phone":false}'),
        ]);
        expect(await client.signIn.methods()).toEqual({
            email: true,
            phone: false,
        });
    });

    test("says so when something else answers at the address", async () => {
        const { client } = await deviceFacing([
            (response) => response.end("<html>"),
        ]);
        await expect(client.signIn.methods()).rejects.toMatchObject({
            code: "untrusted_reply",
        });
    });
});

describe("a 401", () => {
    test("gets one refresh, however many requests met it", async () => {
        let offset = 0;
        let loginWrites = 0;
        const world = await createWorld({ now: () => Date.now() + offset });
        const ann = await world.person("ann", {
            adapt: (platform) => ({
                ...platform,
                secrets: {
                    ...platform.secrets,
                    set: (key, value) => (
                        (loginWrites += Number(key.startsWith("login"))),
                        platform.secrets.set(key, value)
                    ),
                },
            }),
        });
        loginWrites = 0;
        offset = HOUR_MS;
        const checks = Array.from({ length: 20 }, (_, n) =>
            ann.messenger.profile.isHandleFree(`name${n}`),
        );
        expect(await Promise.all(checks)).not.toContain(false);
        expect(loginWrites).toBe(1);
    });

    test("that a refresh does not cure signs out, and keeps the chats", async () => {
        const world = await createWorld();
        const { ann, bob } = await world.pair();
        await ann.messenger.chats.sendText(bob.id, "kept");
        await ann.messenger.sendsSettled();
        world.server.query("DELETE FROM logins");
        await world.server.restart();
        await reachStage(ann, "signed-out");
        expect(await textsOf(ann, bob.id)).toEqual(["kept"]);
    });
});

test.each([
    [" Chat.Example.COM/ ", "https://chat.example.com"],
    ["ｈｔｔｐ：／／ｌｏｃａｌｈｏｓｔ：８０８０", "http://localhost:8080"],
    ["https://good.example@evil.example", undefined],
    ["javascript://x", undefined],
])("the server address %j is read as %j", (typed, origin) => {
    expect(serverAddressSchema.safeParse(typed).data).toBe(origin);
});
