import { once } from "node:events";
import { request } from "node:http";
import { expect, test } from "vitest";

import { ownServer } from "../fixtures.ts";
import { connect, openSocket, signUp } from "../support/index.ts";

const readiness = async ({ url }) => {
    const response = await fetch(`${url}/ready`);
    return [response.status, (await response.json()).status];
};

test("a stopping server says so, and answers the request under way", async () => {
    const server = await ownServer();
    expect(await readiness(server)).toEqual([200, "ready"]);
    const slow = request(`${server.url}/auth/code`, {
        headers: { "content-type": "application/json", expect: "100-continue" },
        method: "POST",
    });
    await once(slow, "continue");

    const stopped = server.stop();
    await expect.poll(() => readiness(server)).toEqual([503, "stopping"]);
    slow.end(JSON.stringify({ email: "ann@example.com" }));
    const [response] = await once(slow, "response");
    expect(response.statusCode).toBe(200);
    await stopped;
});

test("metrics are off unless given a port, are served only there, and name nobody", async () => {
    expect((await ownServer()).metricsUrl).toBeUndefined();
    const server = await ownServer({ settings: { EMS_METRICS_PORT: "0" } });
    const ann = await signUp(server.url);
    await connect(ann);
    await fetch(`${server.url}/media/${ann.userId}/0?q=${ann.email}`);
    await fetch(`${server.url}/${ann.email}`);
    expect((await fetch(`${server.url}/metrics`)).status).toBe(404);

    const page = await (await fetch(server.metricsUrl)).text();
    expect(page).toContain("\nems_sockets 1\n");
    expect(page).toMatch(/\nems_write_wait_seconds \d/);
    expect(page).toContain(
        'ems_http_request_duration_seconds_count{method="POST",route="/auth/verify",status="200"} 1',
    );
    for (const secret of [ann.userId, ann.deviceId, ann.email, "127.0.0.1"])
        expect(page).not.toContain(secret);
});

test("a network may hold only so many sockets that have not said hello", async () => {
    const { url } = await ownServer({
        settings: {
            EMS_NEW_SOCKETS_PER_IP: "2",
            EMS_TRUSTED_PROXIES: "127.0.0.1",
        },
    });
    const from = (ip) => openSocket(url, { "x-forwarded-for": ip });
    const [first, second] = [await from("192.0.2.1"), await from("192.0.2.1")];
    await expect(from("192.0.2.1")).rejects.toThrow("429");
    await from("192.0.2.2");

    const { accessToken } = await signUp(url);
    await first.request({ accessToken, type: "hello" });
    await from("192.0.2.1");
    await expect(from("192.0.2.1")).rejects.toThrow("429");
    second.raw.terminate();
    await expect.poll(() => from("192.0.2.1").then(Boolean)).toBe(true);
});
