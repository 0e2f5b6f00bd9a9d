import { sqlite } from "../../src/platform/sqlite";
import { calls } from "../support/native-sqlite";

jest.mock("../../node_modules/expo-sqlite/build/ExpoSQLite", () =>
    require("../support/native-sqlite"),
);

const INSERT = "insert into notes values (?, ?)";

let connection;

beforeEach(async () => {
    await sqlite.erase();
    connection = await sqlite.open();
    await connection.query(
        "create table notes (id integer primary key, body)",
        [],
    );
    calls.length = 0;
});

test("every kind of value comes back as it went in", async () => {
    const values = [
        null,
        1.5,
        1_900_000_000_000,
        "ភាសា 👍",
        Uint8Array.of(0, 255),
    ];
    for (const [id, body] of values.entries())
        await connection.query(INSERT, [id, body]);

    const rows = await connection.query(
        "select body from notes order by id",
        [],
    );

    expect(rows).toEqual(values.map((body) => ({ body })));
});

test("a view stores its own bytes, not the buffer behind it", async () => {
    await connection.query(INSERT, [
        1,
        Uint8Array.of(1, 2, 3, 4).subarray(1, 3),
    ]);

    expect(await connection.query("select body from notes", [])).toEqual([
        { body: Uint8Array.of(2, 3) },
    ]);
});

test("a repeated write crosses the bridge once", async () => {
    await connection.query(INSERT, [1, "first"]);
    calls.length = 0;

    await connection.query(INSERT, [2, "second"]);

    expect(calls).toEqual(["run"]);
});

test("a write with RETURNING gives its rows", async () => {
    const sql = `${INSERT} on conflict do nothing returning id`;

    expect(await connection.query(sql, [7, "a"])).toEqual([{ id: 7 }]);
    expect(await connection.query(sql, [7, "b"])).toEqual([]);
});

test("a statement that failed reports why, and works again", async () => {
    await connection.query(INSERT, [1, "first"]);

    await expect(connection.query(INSERT, [1, "again"])).rejects.toThrow(
        "UNIQUE",
    );

    await connection.query(INSERT, [2, "second"]);
    expect(await connection.query("select count(*) n from notes", [])).toEqual([
        { n: 2 },
    ]);
});

test("one-off statements are let go while a busy one stays prepared", async () => {
    for (let id = 0; id < 300; id += 1) {
        await connection.query(`select ${id}`, []);
        await connection.query(INSERT, [id, null]);
    }

    const count = (name) => calls.filter((call) => call === name).length;
    expect(count("prepare")).toBe(301);
    expect(count("prepare") - count("finalize")).toBeLessThanOrEqual(200);
});

test("erasing leaves nothing, and can be repeated", async () => {
    await connection.close();

    await sqlite.erase();
    await sqlite.erase();

    const reopened = await sqlite.open();
    expect(await reopened.query("select name from sqlite_master", [])).toEqual(
        [],
    );
});
