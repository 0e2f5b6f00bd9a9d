import { once } from "node:events";
import { createServer } from "node:http";
import { connect } from "node:net";
import { text } from "node:stream/consumers";
import { onTestFinished } from "vitest";

/**
 * Stands on loopback between the test's devices and its server, and is honest until a test sets
 * `refuse` or `rewrite`. Sockets pass through: a device's `onIncoming` rewrites their events.
 */
export async function startRelayProxy(serverUrl: string) {
    const sockets = new Set();
    const relay = {
        /** Every JSON answer that it gave. */
        answers: [],
        /** The status and body of a refused request. */
        refusal: [500, { error: { code: "internal", message: "Refused" } }],
        /** Given a request, whether to refuse it. */
        refuse: undefined,
        /** Given a request and the true answer, what to answer instead. */
        rewrite: undefined,
        url: "",
    };

    async function answer(incoming) {
        const sent = await text(incoming);
        const { authorization, "content-type": type } = incoming.headers;
        const request = {
            authorization,
            body: sent ? JSON.parse(sent) : undefined,
            path: incoming.url.split("?")[0],
        };
        if (relay.refuse?.(request)) return relay.refusal;
        const response = await fetch(serverUrl + incoming.url, {
            body: sent || undefined,
            headers: {
                ...(authorization && { authorization }),
                ...(type && { "content-type": type }),
            },
            method: incoming.method,
        });
        const truth = await response.json();
        const told = response.ok && (await relay.rewrite?.(request, truth));
        relay.answers.push(told || truth);
        return [response.status, told || truth];
    }

    const server = createServer((incoming, outgoing) => {
        answer(incoming).then(
            ([status, body]) =>
                outgoing
                    .writeHead(status, { "content-type": "application/json" })
                    .end(JSON.stringify(body)),
            () => outgoing.destroy(),
        );
    });
    server.on("connection", (socket) => sockets.add(socket));
    server.on("upgrade", (incoming, socket) => {
        const { hostname, port } = new URL(serverUrl);
        const upstream = connect({
            host: hostname,
            noDelay: true,
            port: Number(port),
        });
        const headers = Object.entries(incoming.headers).map(
            ([name, value]) => `${name}: ${value}\r\n`,
        );
        upstream.write(
            `GET ${incoming.url} HTTP/1.1\r\n${headers.join("")}\r\n`,
        );
        for (const [from, to] of [
            [socket, upstream],
            [upstream, socket],
        ]) {
            from.pipe(to);
            from.on("error", () => to.destroy());
            from.on("close", () => to.destroy());
        }
    });
    await once(server.listen(0, "127.0.0.1"), "listening");
    onTestFinished(() => {
        for (const socket of sockets) socket.destroy();
        server.close();
    });
    relay.url = `http://127.0.0.1:${server.address().port}`;
    return relay;
}
