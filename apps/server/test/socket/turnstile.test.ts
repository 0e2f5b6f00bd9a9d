import { range } from "es-toolkit";
import { setImmediate as nextTurn } from "node:timers/promises";
import { expect, test } from "vitest";

import { createTurnstile } from "../../src/socket/turnstile.ts";
import { ownServer } from "../fixtures.ts";
import { connect, openSocket, outcomeOf, signUp } from "../support/index.ts";

test("a few run at once, the newest goes next, and a failure frees its place", async () => {
    const turnstile = createTurnstile(2);
    const tasks = range(5).map(() => Promise.withResolvers());
    const started = [];
    const outcomes = Promise.allSettled(
        tasks.map(({ promise }, index) =>
            turnstile(() => {
                started.push(index);
                return promise;
            }),
        ),
    );
    await nextTurn();
    expect(started).toEqual([0, 1]);

    tasks[0].reject(new Error("Refused"));
    await nextTurn();
    expect(started).toEqual([0, 1, 4]);

    for (const { resolve } of tasks) resolve();
    const failed = (await outcomes).filter(({ reason }) => reason);
    expect([started, failed.length]).toEqual([[0, 1, 4, 3, 2], 1]);
});

test("a crowd that is refused or hangs up leaves the way open", async () => {
    const server = await ownServer();
    const login = await signUp(server.url);
    const sockets = await Promise.all(
        range(300).map(() => openSocket(server.url)),
    );
    const hello = { accessToken: "wrong", type: "hello" };
    for (const socket of sockets.splice(150)) {
        socket.send({ ...hello, accessToken: login.accessToken });
        socket.raw.terminate();
    }
    const outcomes = await Promise.all(
        sockets.map((socket) => outcomeOf(socket.request(hello))),
    );
    expect(new Set(outcomes)).toEqual(new Set(["unauthorized"]));

    const socket = await connect(await signUp(server.url));
    expect(await outcomeOf(socket.request({ type: "ping" }))).toBe("ok");
});
