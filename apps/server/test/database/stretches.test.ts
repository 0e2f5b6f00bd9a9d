import { chunk, range } from "es-toolkit";
import { sql } from "kysely";
import { expect, test } from "vitest";

import {
    firstMatches,
    ROWS_PER_STRETCH,
    stretchesOf,
} from "../../src/database/stretches.ts";
import { open } from "./helpers.ts";

const nameOf = (index) => String(index).padStart(5, "0");

async function tableOf(count) {
    const { read, write } = await open();
    const rows = range(count).map((index) => ({
        name: nameOf(index),
        value: String(index % 3),
    }));
    await write(async (db) => {
        for (const some of chunk(rows, 1000))
            await db.insertInto("secrets").values(some).execute();
    });
    return { all: read.selectFrom("secrets").selectAll(), rows };
}

test.each([0, ROWS_PER_STRETCH, 2 * ROWS_PER_STRETCH + 1])(
    "the stretches of %i rows hold each one once and in order, and others get a turn between them",
    async (count) => {
        const { all, rows } = await tableOf(count);
        const order = { columns: ["value", "name"], direction: "desc" };
        const read = [];
        let hadTurn = true;
        for await (const stretch of stretchesOf(all, order)) {
            expect(hadTurn).toBe(true);
            read.push(await stretch.execute());
            expect(read.at(-1).length).toBeLessThanOrEqual(ROWS_PER_STRETCH);
            hadTurn = false;
            setImmediate(() => (hadTurn = true));
        }
        expect(read.flat()).toEqual(
            rows.toSorted((a, b) => a.value - b.value).toReversed(),
        );
    },
);

test("matches are gathered across stretches, from a given row and up to a count", async () => {
    const { all } = await tableOf(2 * ROWS_PER_STRETCH + 1);
    const find = async (after, count) =>
        (
            await firstMatches(
                all,
                { after: [nameOf(after)], columns: ["name"] },
                sql`name like '%000'`,
                count,
            )
        ).map(({ name }) => Number(name));
    expect(await find(0, 3)).toEqual([1000, 2000, 3000]);
    expect(await find(1000, 9)).toEqual([2000, 3000, 4000]);
});
