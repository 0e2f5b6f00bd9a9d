import { join } from "node:path";
import { DatabaseSync } from "node:sqlite";
import { expect, test } from "vitest";

import { groupOf, PROFILE, say, startGroup } from "./support.ts";

function groupsWithKeys({ folder }) {
    const database = new DatabaseSync(join(folder, "messages.db"), {
        readOnly: true,
    });
    try {
        return database
            .prepare(
                "select distinct kind from records where kind like 'group-chains/%'",
            )
            .all()
            .map(({ kind }) => kind.split("/")[1]);
    } finally {
        database.close();
    }
}

test("a key that comes before its group is kept, and one to a group that you are not in is not", async () => {
    const { ann, bob, id: first } = await startGroup();
    const { chats, groups } = ann.messenger;
    bob.setOnline(false);
    const ids = [];
    for (const name of ["Left", "Joined"]) {
        const id = await groups.create({
            ...PROFILE,
            name,
            visibility: "private",
        });
        await groups.members.add(id, [bob.id]);
        await chats.sendText(id, name);
        await ann.messenger.sendsSettled();
        ids.push(id);
    }
    const [left, joined] = ids;
    await groups.members.remove(left, bob.id);

    bob.setOnline(true);

    await groupOf(bob, joined);
    await say(ann, first, "by now every key has come", [bob]);
    await expect
        .poll(() => groupsWithKeys(bob).toSorted())
        .toEqual([first, joined].toSorted());
});
