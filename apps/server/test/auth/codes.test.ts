import { authRoutes, HOUR_MS, MINUTE_MS, profileRoutes } from "@ems/protocol";
import { range } from "es-toolkit";
import { describe, expect, test } from "vitest";

import { ownServer } from "../fixtures.ts";
import { caller, outcomeOf, signIn } from "../support/index.ts";
import { post, startGateway, startMailServer } from "./outside.ts";

const { requestCode, signInMethods, verifyCode } = authRoutes;
const email = "ann@example.com";
const PROXIED = { "x-forwarded-for": "192.0.2.1" };

describe("outside a demo", () => {
    test("a code goes by mail, works once, and is in no file or log", async () => {
        const { mails, settings } = await startMailServer();
        const server = await ownServer({ demo: false, settings });
        const call = caller(server.url);
        expect(await call(signInMethods)).toEqual({
            email: true,
            phone: false,
        });
        expect(
            await post(server, "/auth/code", { email: " Ann@Example.COM " }),
        ).toMatchObject({ delivery: "sent" });
        expect(mails[0].to).toEqual([email]);
        const [, code] = /is (\d{6})\./.exec(mails[0].source);
        const stored = await server.storedBytes();
        expect([stored.includes(code), stored.includes(email)]).toEqual([
            false,
            false,
        ]);

        expect(
            await outcomeOf(call(verifyCode, { code: "000000", email })),
        ).toBe("code_wrong");
        const tokens = await call(verifyCode, { code, email });
        expect(await outcomeOf(call(verifyCode, { code, email }))).toBe(
            "code_expired",
        );
        expect(
            await caller(server.url, tokens.accessToken)(profileRoutes.me),
        ).toMatchObject({ email, handle: null });

        expect(server.logs()).toContain("/auth/verify");
        for (const secret of [
            code,
            email,
            tokens.accessToken,
            tokens.refreshToken,
            tokens.userId,
            "127.0.0.1",
        ]) {
            expect(server.logs() + server.printed()).not.toContain(secret);
        }
    });

    test("a code goes to the SMS gateway, and is taken as people type it", async () => {
        const { requests, settings } = await startGateway();
        const server = await ownServer({ demo: false, settings });
        await post(server, "/auth/code", { phone: "+855 12 345 678" });
        expect(requests).toEqual([
            {
                authorization: "Bearer gateway-secret",
                text: expect.stringMatching(/^\d{6} /),
                to: "+85512345678",
            },
        ]);
        const fullWidth = requests[0].text
            .slice(0, 6)
            .replace(/\d/g, (digit) => "０１２３４５６７８９"[digit]);
        const tokens = await post(server, "/auth/verify", {
            code: fullWidth,
            phone: "＋855-12-345-678",
        });
        expect(tokens).toHaveProperty("refreshToken");
        expect(
            await outcomeOf(caller(server.url)(requestCode, { email })),
        ).toBe("sign_in_method_off");
    });

    test("a refusal by the mail server or the gateway is reported, and logged without the address", async () => {
        const [mail, gateway] = await Promise.all([
            startMailServer(),
            startGateway(503),
        ]);
        const server = await ownServer({
            demo: false,
            settings: { ...mail.settings, ...gateway.settings },
        });
        for (const address of [
            { email: "nobody@example.com" },
            { phone: "+85512345678" },
        ]) {
            expect(
                await outcomeOf(caller(server.url)(requestCode, address)),
            ).toBe("code_not_sent");
        }
        expect(server.logs()).toMatch(/EENVELOPE.*HTTP 503/s);
        expect(server.logs()).not.toMatch(/nobody|85512345678|secret/);
    });
});

describe("the demo's code", () => {
    test.each([
        PROXIED,
        { forwarded: "for=192.0.2.1" },
        { "x-real-ip": "192.0.2.1" },
        { via: "1.1 proxy" },
        { host: "chat.example.com" },
        { host: "localhost.example.com" },
        { origin: "https://example.com" },
        { origin: "null" },
    ])(
        "does not work for a request with %o, which gets a random one in the console",
        async (headers) => {
            const server = await ownServer();
            expect(
                await post(server, "/auth/code", { email }, headers),
            ).toMatchObject({ delivery: "console" });
            const verify = (code) =>
                post(server, "/auth/verify", { code, email }, headers);
            expect(await verify("000000")).toMatchObject({
                error: { code: "code_wrong" },
            });
            expect(await verify(server.printed().slice(-6))).toHaveProperty(
                "accessToken",
            );
        },
    );

    test("cannot be redeemed from elsewhere after this machine asked for it", async () => {
        const server = await ownServer();
        expect(
            await post(server, "/auth/code", { email }, { origin: server.url }),
        ).toMatchObject({ delivery: "fixed" });
        const answer = await post(
            server,
            "/auth/verify",
            { code: "000000", email },
            PROXIED,
        );
        expect(answer).toMatchObject({ error: { code: "code_wrong" } });
    });
});

test("an address is one account, however often it signs in", async () => {
    const server = await ownServer();
    const [first, second] = [
        await signIn(server.url, email),
        await signIn(server.url, email),
    ];
    expect(second.userId).toBe(first.userId);
    expect(second.loginId).not.toBe(first.loginId);
});

test("a code expires after ten minutes, and is then swept", async () => {
    const server = await ownServer();
    await caller(server.url)(requestCode, { email });
    server.advance(10 * MINUTE_MS);
    expect(
        await outcomeOf(
            caller(server.url)(verifyCode, { code: "000000", email }),
        ),
    ).toBe("code_expired");
    await server.sweep();
    expect(await server.query("select * from signInCodes")).toEqual([]);
});

test("a code takes five guesses, even when they come at once", async () => {
    const call = caller((await ownServer()).url);
    await call(requestCode, { email });
    const outcomes = await Promise.all(
        range(8).map(() =>
            outcomeOf(call(verifyCode, { code: "123456", email })),
        ),
    );
    expect(outcomes.filter((outcome) => outcome === "code_wrong")).toHaveLength(
        5,
    );
    expect(await outcomeOf(call(verifyCode, { code: "000000", email }))).toBe(
        "too_many_attempts",
    );
    await call(requestCode, { email });
    expect(await outcomeOf(call(verifyCode, { code: "000000", email }))).toBe(
        "ok",
    );
});

test("an address gets ten codes an hour, and is told how long to wait", async () => {
    const server = await ownServer();
    const ask = () => caller(server.url)(requestCode, { email });
    await Promise.all(range(10).map(ask));
    await expect(ask()).rejects.toMatchObject({
        code: "rate_limited",
        retryAfterMs: HOUR_MS / 10,
    });
    server.advance(HOUR_MS / 10);
    expect(await outcomeOf(ask())).toBe("ok");
});

test.each([
    {
        from: ["192.0.2.1", "192.0.2.2"],
        proxies: "127.0.0.1",
        second: undefined,
    },
    { from: ["192.0.2.1", "192.0.2.2"], proxies: "", second: "rate_limited" },
    {
        from: ["2001:db8::1", "2001:db8:0:0:ffff::2"],
        proxies: "127.0.0.0/8",
        second: "rate_limited",
    },
    {
        from: ["2001:db8::1", "2001:db8:0:1::1"],
        proxies: "127.0.0.0/8",
        second: undefined,
    },
])(
    "codes are limited by network: $from behind '$proxies'",
    async ({ from, proxies, second }) => {
        const server = await ownServer({
            settings: {
                EMS_CODES_PER_IP_HOUR: "1",
                EMS_TRUSTED_PROXIES: proxies,
            },
        });
        const ask = (index) =>
            post(
                server,
                "/auth/code",
                { email: `p${index}@example.com` },
                { "x-forwarded-for": from[index] },
            );
        expect((await ask(0)).error).toBeUndefined();
        expect((await ask(1)).error?.code).toBe(second);
    },
);
