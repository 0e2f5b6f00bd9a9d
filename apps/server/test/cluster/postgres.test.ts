import { ProtocolError } from "@ems/protocol";
import { noop, range } from "es-toolkit";
import { sql } from "kysely";
import { expect, onTestFinished, test } from "vitest";

import { openPostgres } from "../../src/database/postgres.ts";
import { migrate } from "../../src/database/schema.ts";
import { names, open, put, silent } from "../database/helpers.ts";
import { envelopesOf, ownServer, textsOf } from "../fixtures.ts";
import { connect, signUp, startPostgres } from "../support/index.ts";
import { createDatabase } from "./own-database.ts";

const LOSE_CONNECTION = sql`select pg_terminate_backend(pg_backend_pid())`;

const statusesOf = async (writes) =>
    (await Promise.allSettled(writes)).map(({ status }) => status);

async function ownDatabase(options) {
    const database = await createDatabase(options);
    onTestFinished(database.drop);
    return database;
}

test("nodes that start together migrate once, and their jobs never overlap", async () => {
    const { url } = await ownDatabase("template template0");
    const nodes = await Promise.all(
        range(3).map(() => openPostgres(url, silent)),
    );
    onTestFinished(() => Promise.all(nodes.map(({ close }) => close())));
    await Promise.all(nodes.map(({ write }) => write(migrate)));

    const putNext = async (db) => put(db, `${(await names(db)).length}`);
    await Promise.all(
        nodes.map(async ({ write }) => {
            for (let turn = 0; turn < 30; turn++) await write(putNext);
        }),
    );
    expect(await names(nodes[0].read)).toHaveLength(90);
});

test.each([
    ["loses the connection", LOSE_CONNECTION],
    ["swallows an error", sql`select 1 / 0`],
])(
    "when a job %s, nothing before or behind it is stored or answered as done",
    async (_, fault) => {
        const { read, write } = await open();
        const statuses = await statusesOf([
            write((db) => put(db, "before")),
            write((db) => fault.execute(db).catch(noop)),
            ...range(100).map((n) => write((db) => put(db, `behind ${n}`))),
        ]);
        expect(statuses).not.toContain("fulfilled");
        await write((db) => put(db, "next"));
        expect(await names(read)).toEqual(["next"]);
    },
);

test("one job's refusal is not what the others are told when the connection is lost", async () => {
    const { write } = await open();
    const outcomes = await Promise.allSettled([
        write((db) => put(db, "before")),
        write(async (db) => {
            await LOSE_CONNECTION.execute(db).catch(noop);
            throw new ProtocolError("unauthorized", "For one person alone");
        }),
        write((db) => put(db, "behind")),
    ]);
    for (const { reason } of outcomes) {
        expect(reason).toBeInstanceOf(Error);
        expect(reason).not.toBeInstanceOf(ProtocolError);
    }
});

test("a commit that PostgreSQL turns into a rollback is not answered as done", async () => {
    const { read, write } = await open();
    const statuses = await statusesOf([
        write((db) => put(db, "before")),
        write(async (db) => void sql`select 1 / 0`.execute(db).catch(noop)),
    ]);
    expect(statuses).toEqual(["rejected", "rejected"]);
    expect(await names(read)).toEqual([]);
});

test("a node is not ready while its database is down, and carries on once it is back", async () => {
    const postgres = await startPostgres();
    onTestFinished(postgres.close);
    const { url } = await ownServer({
        settings: { EMS_DATABASE_URL: postgres.url },
    });
    const readiness = async () => (await fetch(`${url}/ready`)).status;
    const [ann, bob] = [await signUp(url), await signUp(url)];
    const socket = await connect(ann);
    await socket.request(envelopesOf(ann, bob, ["Before"]));

    await postgres.stop();
    await expect(
        socket.request(envelopesOf(ann, bob, ["During"])),
    ).rejects.toThrow();
    expect(await readiness()).toBe(503);

    await postgres.restart();
    expect(await readiness()).toBe(200);
    await (await connect(ann)).request(envelopesOf(ann, bob, ["After"]));
    const inbox = await connect(bob);
    await expect.poll(() => textsOf(inbox)).toEqual(["Before", "After"]);
});

test("text that PostgreSQL cannot hold is the request's fault, and spares the others", async () => {
    const { read, write } = await open();
    const [refused] = await Promise.allSettled([
        write((db) => put(db, "a\0b")),
        write((db) => put(db, "c")),
    ]);
    expect(refused.reason.code).toBe("bad_request");
    expect(await names(read)).toEqual(["c"]);
});

test("a database that sorts by language, or that answers before it flushes, is refused", async () => {
    const sorting = await ownDatabase(
        "template template0 locale_provider icu icu_locale 'en'",
    );
    await expect(openPostgres(sorting.url, silent)).rejects.toThrow(
        "--locale=C",
    );
    const { query, url } = await ownDatabase();
    const name = new URL(url).pathname.slice(1);
    await query(`alter database ${name} set synchronous_commit = off`);
    await expect(openPostgres(url, silent)).rejects.toThrow(
        "Turn synchronous_commit on",
    );
});

test("options in the address do not replace the timeout that frees a hung node's lock", async () => {
    const { url } = await ownDatabase();
    const { close, read } = await openPostgres(
        `${url}?options=-c%20work_mem%3D9MB`,
        silent,
    );
    onTestFinished(close);
    const { rows } = await sql`select current_setting('work_mem') as theirs,
        current_setting('idle_in_transaction_session_timeout') as ours`.execute(
        read,
    );
    expect(rows).toEqual([{ ours: "30s", theirs: "9MB" }]);
});
