import { ClientError } from "@ems/client";
import * as Sentry from "@sentry/react-native";
import { createServer, request } from "node:http";
import { text } from "node:stream/consumers";

import { reportCrash } from "../../src/crash-reports/crashes";
import { startSentry } from "../../src/crash-reports/sentry";

const PRIVATE = /secret|Ann|ann@|Pixel|c0ffee|chat\.example/;

/** Stands in for Sentry on loopback, and for the phone's `fetch`. Gives its DSN and what it got. */
async function startMock() {
    const envelopes = [];
    const server = createServer(async (incoming, reply) => {
        envelopes.push(await text(incoming));
        reply.end("{}");
    });
    await new Promise((resolve) => server.listen(0, "127.0.0.1", resolve));
    globalThis.fetch = (url, { body, method }) =>
        new Promise((resolve) => {
            request(url, { agent: false, method }, (reply) => {
                reply.resume();
                resolve({ headers: new Map(), status: reply.statusCode });
            }).end(body);
        });
    return {
        dsn: `http://key@127.0.0.1:${server.address().port}/1`,
        envelopes,
        server,
    };
}

test("with no DSN, nothing is started", () => {
    reportCrash(new Error("unheard"));
    expect(Sentry.getClient()).toBeUndefined();
});

test("a report holds the kind of error and where it happened, and nothing private", async () => {
    const { dsn, envelopes, server } = await startMock();
    const report = startSentry(dsn);
    Sentry.setUser({ email: "ann@example.com", id: "c0ffee" });
    Sentry.setContext("device", { name: "Ann's Pixel" });
    Sentry.setExtra("draft", "secret");
    Sentry.addBreadcrumb({ message: "secret" });
    const error = new TypeError("a secret\n    at secret (secret.js:1:1)", {
        cause: new Error("secret"),
    });
    error.stack = `TypeError: ${error.message}
    at draw (https://chat.example/users/c0ffee/index.js?name=Ann:12:34)
    at page (https://chat.example/users/c0ffee:1:1)`;

    report(error);
    report(new ClientError("storage_too_new"));
    report({ text: "secret" });
    await Sentry.flush();
    server.close();

    expect(envelopes).toHaveLength(3);
    expect(envelopes.join()).not.toMatch(PRIVATE);
    const events = envelopes.map((envelope) =>
        JSON.parse(envelope.split("\n")[2]),
    );
    for (const event of events) {
        expect(Object.keys(event).sort()).toEqual([
            "event_id",
            "exception",
            "level",
            "platform",
            "release",
            "sdk",
            "tags",
            "timestamp",
        ]);
        expect(event.sdk.settings).toEqual({ infer_ip: "never" });
    }
    const errors = events.map(({ exception }) => exception.values[0]);
    expect(errors).toContainEqual({
        stacktrace: {
            frames: [
                {
                    colno: 34,
                    filename: "app:///index.js",
                    function: "draw",
                    lineno: 12,
                },
            ],
        },
        type: "TypeError",
        value: "",
    });
    expect(errors).toContainEqual(
        expect.objectContaining({
            type: "ClientError",
            value: "storage_too_new",
        }),
    );
});
