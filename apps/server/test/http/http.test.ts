import {
    approvalRoutes,
    authRoutes,
    callRoutes,
    channelRoutes,
    charterRoutes,
    contactRoutes,
    deletionRoutes,
    deviceRoutes,
    MIB,
    PATH_PARAMETER,
    profileRoutes,
} from "@ems/protocol";
import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { connect } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { text } from "node:stream/consumers";
import { afterAll, expect, test } from "vitest";

import { ownServer, sharedServer } from "../fixtures.ts";
import { outcomeOf, signIn } from "../support/index.ts";

const ROUTES = [
    callRoutes,
    channelRoutes,
    charterRoutes,
    approvalRoutes,
    authRoutes,
    contactRoutes,
    deletionRoutes,
    deviceRoutes,
    profileRoutes,
].flatMap(Object.values);
const BUNDLE = `index-${"0a".repeat(16)}.js`;
const AS_PAGE = { headers: { accept: "text/html,*/*" } };

const folder = await mkdtemp(join(tmpdir(), "ems-web-"));
await mkdir(join(folder, "dist"));
await writeFile(join(folder, "dist", "index.html"), "<p>The app</p>");
await writeFile(join(folder, "dist", BUNDLE), "run()");
afterAll(() => rm(folder, { recursive: true }));

const server = sharedServer({
    settings: { EMS_WEB_DIR: join(folder, "dist") },
});

async function refusal(path, init) {
    const response = await fetch(server.url + path, init);
    const { error } = await response.json();
    expect(error.message).toEqual(expect.any(String));
    return `${response.status} ${error.code}`;
}

test("every route checks access before it looks at the input", async () => {
    const { accessToken } = await signIn(server.url);
    for (const { access, method, path } of ROUTES.filter(
        (route) => route.access !== "anyone",
    )) {
        const url = path.replace(PATH_PARAMETER, "x");
        expect(await refusal(url, { method })).toBe("401 unauthorized");
        if (access === "login") continue;
        const headers = { authorization: `Bearer ${accessToken}` };
        expect(await refusal(url, { headers, method })).toBe(
            "403 device_required",
        );
    }
});

test.each([
    ["broken JSON", "{", "400 bad_request"],
    ["no JSON", "", "400 bad_request"],
    ["a list", "[]", "400 bad_request"],
    ["null", "null", "400 bad_request"],
    [
        "a prototype",
        '{"__proto__":{"email":"a@example.com"}}',
        "400 bad_request",
    ],
    [
        "deep nesting",
        `{"email":${"[".repeat(100_000)}${"]".repeat(100_000)}}`,
        "400 bad_request",
    ],
    [
        "both addresses",
        '{"email":"a@example.com","phone":"+85512345678"}',
        "400 bad_request",
    ],
    [
        "a header in an address",
        '{"email":"a@example.com\\r\\nBcc: b@example.com"}',
        "400 bad_request",
    ],
])("a body with %s is refused", async (_, body, expected) => {
    const headers = { "content-type": "application/json" };
    expect(await refusal("/auth/code", { body, headers, method: "POST" })).toBe(
        expected,
    );
});

test("a wrong path, method, encoding or content type gets the same kind of error", async () => {
    expect(await refusal("/nothing")).toBe("404 not_found");
    expect(await refusal("/health", { method: "POST" })).toBe("404 not_found");
    expect(await refusal("/avatars/%zz")).toBe("400 bad_request");
    expect(await refusal("/avatars/short")).toBe("400 bad_request");
    expect(
        await refusal("/auth/code", {
            body: new URLSearchParams({ a: "b" }),
            method: "POST",
        }),
    ).toBe("400 bad_request");
});

test.each([
    ["bad_request", "NOT HTTP\r\n\r\n"],
    [
        "too_large",
        `POST /auth/code HTTP/1.1\r\nHost: localhost\r\nContent-Type: application/json\r\nContent-Length: ${MIB + 1}\r\n\r\n`,
    ],
    [
        "not_found",
        "GET /other HTTP/1.1\r\nHost: localhost\r\nConnection: Upgrade\r\nUpgrade: websocket\r\n\r\n",
    ],
    [
        "bad_request",
        "GET /socket HTTP/1.1\r\nHost: localhost\r\nConnection: Upgrade\r\nUpgrade: websocket\r\n\r\n",
    ],
])("what is refused before any route is %s too", async (code, request) => {
    const socket = connect(server.port, "127.0.0.1");
    socket.write(request);
    const [, body] = (await text(socket)).split("\r\n\r\n");
    expect(JSON.parse(body).error.code).toBe(code);
});

test("a fault of the server's own is logged, and not described to the client", async () => {
    const own = await ownServer();
    const { call } = await signIn(own.url);
    await own.query("drop table handles");
    await expect(call(profileRoutes.me)).rejects.toMatchObject({
        code: "internal",
        message: "The server failed. Try again",
    });
    expect(own.logs()).toMatch(
        /no such table: handles|handles\S* does not exist/,
    );
});

test("requests without a token are limited by network, outside a local demo", async () => {
    const own = await ownServer({
        demo: false,
        settings: { EMS_REQUESTS_PER_IP_MINUTE: "1" },
    });
    expect(await (await fetch(`${own.url}/health`)).json()).toEqual({
        status: "ok",
    });
    const refused = await fetch(`${own.url}/health`);
    expect([refused.status, refused.headers.get("retry-after")]).toEqual([
        429,
        "60",
    ]);
    expect(await outcomeOf(signIn(own.url))).toBe("rate_limited");
});

test.each(["/", "/chats/any", "/me"])(
    "a browser that opens %s gets the app, under a strict policy",
    async (path) => {
        const response = await fetch(server.url + path, AS_PAGE);
        expect(await response.text()).toBe("<p>The app</p>");
        const headers = Object.fromEntries(response.headers);
        expect(headers["cache-control"]).toBe("no-cache");
        expect(headers["content-security-policy"]).toContain(
            "script-src 'self' 'wasm-unsafe-eval';",
        );
        expect(Object.keys(headers).join()).not.toMatch(/opener|embedder/);
    },
);

test("hashed files are cached for good, and a missing one is not the page", async () => {
    expect(
        (await fetch(`${server.url}/${BUNDLE}`)).headers.get("cache-control"),
    ).toContain("immutable");
    expect(await refusal("/index-missing.js")).toBe("404 not_found");
});

test("without a web build, the page says how to make one", async () => {
    const own = await ownServer({
        settings: { EMS_WEB_DIR: join(folder, "missing") },
    });
    expect(await (await fetch(own.url, AS_PAGE)).text()).toContain(
        "npm run build",
    );
});

test("the web app may reach Sentry only when a DSN is set", async () => {
    const reporting = await ownServer({
        settings: { EMS_SENTRY_DSN: "https://key@sentry.example.com/1" },
    });
    const policyOf = async ({ url }) =>
        (await fetch(`${url}/health`)).headers.get("content-security-policy");
    expect(await policyOf(server)).toContain("connect-src 'self' blob: data:;");
    expect(await policyOf(reporting)).toContain(
        "data: https://sentry.example.com;",
    );
});
