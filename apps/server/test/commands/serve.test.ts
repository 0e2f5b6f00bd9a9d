import { range } from "es-toolkit";
import { expect, test } from "vitest";

import { readSettings } from "../../src/index.ts";
import {
    envelopesOf,
    ownProcess,
    runCli,
    sharedServer,
    textsOf,
} from "../fixtures.ts";
import { connect, signUp } from "../support/index.ts";

const other = sharedServer();

test("whatever was answered before a SIGKILL is delivered after it, in order", async () => {
    const server = await ownProcess();
    const [ann, bob] = [await signUp(server.url), await signUp(server.url)];
    const from = await connect(ann);
    const texts = range(900).map(String);
    const sends = texts.map((text) =>
        from.request(envelopesOf(ann, bob, [text])),
    );
    const outcomes = Promise.allSettled(sends);
    await sends[100];
    await server.restart();
    const answered =
        (await outcomes).findLastIndex(({ status }) => status === "fulfilled") +
        1;

    const to = await connect(bob);
    await expect
        .poll(() => textsOf(to).slice(0, answered))
        .toEqual(texts.slice(0, answered));
    await server.kill("SIGTERM");
    expect(await to.closed).toBe(1001);
});

test.each([
    [["serve"], () => ({}), "Set EMS_SMTP_URL or EMS_SMS_URL, or pass --demo"],
    [
        ["serve", "--demo"],
        () => ({ EMS_DATA_DIR: other.dataDir, PORT: String(other.port) }),
        "is in use. Set PORT",
    ],
    [
        ["serve"],
        () => ({ EMS_NATS_URL: "nats://127.0.0.1:1" }),
        "Set EMS_DATABASE_URL, EMS_S3_URL, EMS_TURN_SECRET too.",
    ],
    [["serve", "--dmeo"], () => ({}), "Unknown option '--dmeo'"],
    [["srve"], () => ({}), "ems serve [--demo]"],
])("ems %j fails with a reason", async (args, environment, reason) => {
    const { code, output } = await runCli(args, environment());
    expect(code).toBe(1);
    expect(output).toContain(reason);
});

test("settings default to loopback, and every wrong one is named", () => {
    expect(readSettings({ PORT: " " })).toMatchObject({
        demo: false,
        EMS_DATA_DIR: "./data",
        EMS_HOST: "127.0.0.1",
        PORT: 8080,
    });
    const wrong = {
        EMS_SMS_URL: "ftp://example.com",
        EMS_TRUSTED_PROXIES: "true",
        PORT: "eighty",
    };
    expect(() => readSettings(wrong)).toThrow(
        /EMS_SMS_URL: .*\nEMS_TRUSTED_PROXIES: .*\nPORT: /,
    );
    expect(() => readSettings({ EMS_SMTP_URL: "smtp://localhost" })).toThrow(
        "EMS_MAIL_FROM",
    );
});
