import {
    botRoutes,
    EXTRACTION_PATH,
    KIB,
    MIB,
    premiumRoutes,
    randomId,
    businessRoutes as routes,
} from "@ems/protocol";
import { expect, test } from "vitest";

import { ownServer } from "../fixtures.ts";
import { caller, outcomeOf, signUp, testCrypto } from "../support/index.ts";

const TOKEN = "t".repeat(32);
const BOT = {
    displayName: "Shop",
    enabled: true,
    escalateKeyword: "human",
    greeting: "Hi",
    handle: "shop",
};
const newId = () => randomId(testCrypto);

test("documents and rules are their owner's alone", async () => {
    const server = await ownServer();
    const [ann, bob] = [await signUp(server.url), await signUp(server.url)];
    const id = newId();
    await ann.call(routes.saveDocument, {
        id,
        text: "返品は30日以内です。Café",
        title: "Returns",
    });
    await ann.call(routes.saveRule, { id, keyword: "hours", reply: "9 to 5" });

    expect(await outcomeOf(bob.call(routes.document, { id }))).toBe(
        "not_found",
    );
    expect(await bob.call(routes.documents, { query: "返品" })).toEqual({
        documents: [],
    });
    expect(await bob.call(routes.rules)).toEqual({ rules: [] });
    await bob.call(routes.saveDocument, {
        id,
        text: "Mine now",
        title: "Bob's",
    });
    await bob.call(routes.deleteDocument, { id });
    await bob.call(routes.deleteRule, { id });

    const found = async (query) =>
        (await ann.call(routes.documents, { query })).documents.length;
    expect([
        await found("返品"),
        await found("ＣＡＦＥ returns"),
        await found("%"),
    ]).toEqual([1, 1, 0]);
    expect((await ann.call(routes.rules)).rules).toHaveLength(1);
});

test("the service's token signs in bots and nobody else", async () => {
    const server = await ownServer({ settings: { EMS_BOT_TOKEN: TOKEN } });
    const [ann, bob] = [await signUp(server.url), await signUp(server.url)];
    await ann.call(routes.saveBot, BOT);
    const { id } = (await ann.call(routes.bot)).bot;
    const signIn = (input) =>
        outcomeOf(caller(server.url)(botRoutes.signIn, input));

    expect(await signIn({ id, token: TOKEN })).toBe("ok");
    expect(await signIn({ id, token: "" })).toBe("forbidden");
    expect(await signIn({ id: ann.userId, token: TOKEN })).toBe("not_found");
    expect(await outcomeOf(bob.call(routes.saveBot, BOT))).toBe("handle_taken");
    expect(await outcomeOf(bob.call(botRoutes.orders))).toBe("not_found");
});

test("a server with no token runs no bots", async () => {
    const server = await ownServer();
    const ann = await signUp(server.url);
    expect(await outcomeOf(ann.call(routes.saveBot, BOT))).toBe("bots_off");
    expect(
        await outcomeOf(caller(server.url)(botRoutes.list, { token: "" })),
    ).toBe("forbidden");
});

test("a knowledge base over 1 MB needs premium", async () => {
    const server = await ownServer({
        settings: { EMS_PREMIUM_PROMOTION: "off" },
    });
    const ann = await signUp(server.url);
    const save = (bytes) =>
        outcomeOf(
            ann.call(routes.saveDocument, {
                id: newId(),
                text: "x".repeat(bytes),
                title: "Big",
            }),
        );
    for (let count = 0; count < 5; count += 1) await save(200 * KIB);
    expect([await save(24 * KIB), await save(1)]).toEqual([
        "ok",
        "premium_required",
    ]);

    await ann.call(premiumRoutes.purchase, {
        id: newId(),
        plan: "month",
        renewing: false,
    });
    expect(await save(1)).toBe("ok");
});

test("reading a file needs a sign-in, and at most 10 MiB", async () => {
    const server = await ownServer();
    const { accessToken } = await signUp(server.url);
    async function upload(token, body) {
        const headers = {
            authorization: `Bearer ${token}`,
            "content-type": "application/octet-stream",
        };
        return (
            await fetch(server.url + EXTRACTION_PATH, {
                body,
                headers,
                method: "POST",
            })
        ).json();
    }
    expect(await upload(accessToken, "Hours")).toEqual({ text: "Hours" });
    expect((await upload(accessToken, "")).error.code).toBe("document_empty");
    expect(
        (await upload(accessToken, Buffer.alloc(2 * MIB, "x"))).error.code,
    ).toBe("document_too_long");
    expect((await upload("nonsense", "Hours")).error.code).toBe("unauthorized");
});
