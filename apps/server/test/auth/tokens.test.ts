import {
    authRoutes,
    DAY_MS,
    MINUTE_MS,
    profileRoutes,
    SOCKET_CLOSE,
} from "@ems/protocol";
import { expect, test } from "vitest";

import { ownServer } from "../fixtures.ts";
import {
    caller,
    connect,
    outcomeOf,
    signIn,
    signUp,
} from "../support/index.ts";

const refresh = ({ url }, { refreshToken }) =>
    caller(url)(authRoutes.refresh, { refreshToken });
const use = ({ url }, { accessToken }) =>
    outcomeOf(caller(url, accessToken)(profileRoutes.me));

test("an access token lasts 15 minutes and a restart, and a refresh replaces both tokens", async () => {
    const server = await ownServer();
    const login = await signIn(server.url);
    await server.restart();
    expect(await use(server, login)).toBe("ok");
    server.advance(15 * MINUTE_MS);
    expect(await use(server, login)).toBe("unauthorized");

    const next = await refresh(server, login);
    expect(next.refreshToken).not.toBe(login.refreshToken);
    expect(await use(server, next)).toBe("ok");
});

test("a refresh whose reply was lost can be repeated", async () => {
    const server = await ownServer();
    const login = await signIn(server.url);
    await refresh(server, login);
    const repeated = await refresh(server, login);
    expect(await use(server, await refresh(server, repeated))).toBe("ok");
});

test("using a token again after its successor ends the login and its socket", async () => {
    const server = await ownServer();
    const device = await signUp(server.url);
    const socket = await connect(device);
    const latest = await refresh(server, await refresh(server, device));

    expect(await outcomeOf(refresh(server, device))).toBe("unauthorized");
    expect(await socket.closed).toBe(SOCKET_CLOSE.unauthorized);
    expect(await use(server, latest)).toBe("unauthorized");
    expect(await outcomeOf(refresh(server, latest))).toBe("unauthorized");
});

test("a made-up token is refused, and cannot end someone's login", async () => {
    const server = await ownServer();
    const login = await signIn(server.url);
    const latest = await refresh(server, await refresh(server, login));
    const altered = [
        `${login.loginId}.0.${"A".repeat(43)}`,
        login.refreshToken.replace(".0.", ".2."),
        "",
        "x",
    ];
    for (const refreshToken of altered) {
        expect(await outcomeOf(refresh(server, { refreshToken }))).toBe(
            "unauthorized",
        );
    }
    const unsigned = `${Buffer.from('{"alg":"none"}').toString("base64url")}.${latest.accessToken.split(".")[1]}.`;
    for (const accessToken of [
        unsigned,
        latest.refreshToken,
        `${latest.accessToken}A`,
    ]) {
        expect(await use(server, { accessToken })).toBe("unauthorized");
    }
    expect(await use(server, latest)).toBe("ok");
});

test("signing out counts at once", async () => {
    const server = await ownServer();
    const device = await signUp(server.url);
    const socket = await connect(device);
    await device.call(authRoutes.signOut);
    expect(await socket.closed).toBe(SOCKET_CLOSE.unauthorized);
    expect(await use(server, device)).toBe("unauthorized");
    expect(await outcomeOf(refresh(server, device))).toBe("unauthorized");
});

test("a login ends after 180 days unused", async () => {
    const server = await ownServer();
    const [used, unused] = [await signIn(server.url), await signIn(server.url)];
    server.advance(179 * DAY_MS);
    const renewed = await refresh(server, used);
    server.advance(DAY_MS);
    await server.sweep();
    expect(await outcomeOf(refresh(server, unused))).toBe("unauthorized");
    expect(await outcomeOf(refresh(server, renewed))).toBe("ok");
});

test("with EMS_SECRET, the database holds nothing to make tokens from", async () => {
    const server = await ownServer({
        settings: { EMS_SECRET: "s".repeat(32) },
    });
    expect(await use(server, await signIn(server.url))).toBe("ok");
    expect(await server.query("select * from secrets")).toEqual([]);
});
