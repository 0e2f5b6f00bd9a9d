import { PATH_PARAMETER } from "@ems/protocol";
import { subscribe, unsubscribe } from "node:diagnostics_channel";
import { afterAll, expect, test } from "vitest";

import { SAMPLES_PATH } from "../../src/mini-apps/samples.ts";
import { sharedServer } from "../fixtures.ts";

const served: string[] = [];

function noteRoutes({ fastify }) {
    fastify.addHook("onRoute", ({ method, url }) => {
        // Wildcards are folders of files, and preflights. The samples' fonts belong to their folder.
        if (
            method !== "HEAD" &&
            !url.endsWith("*") &&
            !url.startsWith(SAMPLES_PATH)
        )
            served.push(`${method} ${url.replace(PATH_PARAMETER, "{$1}")}`);
    });
}

subscribe("fastify.initialization", noteRoutes);
afterAll(() => unsubscribe("fastify.initialization", noteRoutes));

const server = sharedServer();

async function describedPaths() {
    return (await (await fetch(`${server.url}/openapi.json`)).json()).paths;
}

test("the description has every route that the server answers, and no other", async () => {
    const described = Object.entries(await describedPaths()).flatMap(
        ([path, methods]) =>
            Object.keys(methods).map((name) => `${name.toUpperCase()} ${path}`),
    );

    expect(served).toContain("POST /ai/chat");
    expect(described.sort()).toEqual(served.sort());
});

test("a route has its parameters and its body", async () => {
    const paths = await describedPaths();

    expect(paths["/users"].get.parameters).toMatchObject([
        { in: "query", name: "handle", required: true },
    ]);
    const { parameters, requestBody } =
        paths["/devices/{deviceId}/resume"].post;
    expect(parameters).toMatchObject([{ in: "path", name: "deviceId" }]);
    expect(requestBody.content["application/json"].schema).toEqual({
        properties: {
            loginProof: { contentEncoding: "base64url", type: "string" },
        },
        required: ["loginProof"],
        type: "object",
    });
});

test("a route that takes bytes or streams its answer says so", async () => {
    const paths = await describedPaths();
    const chat = paths["/ai/chat"].post;

    expect(paths["/business/extract"].post.requestBody.content).toEqual({
        "application/octet-stream": {},
    });
    expect(
        chat.requestBody.content["application/json"].schema.required,
    ).toContain("turns");
    expect(Object.keys(chat.responses[200].content)).toEqual([
        "application/x-ndjson",
    ]);
});
