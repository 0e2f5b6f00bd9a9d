import { startNats } from "@ems/server/testing";
import { expect, onTestFinished, test } from "vitest";

import { createDatabase } from "../../../../apps/server/test/cluster/own-database.ts";
import { groupOf, openLink, PROFILE, say } from "../groups/support.ts";
import { createWorld } from "../support/world.ts";

test("a group lives, loses members and ends across two nodes, which then keep nothing of it", async () => {
    const [{ drop, query, url }, nats] = await Promise.all([
        createDatabase(),
        startNats(),
    ]);
    onTestFinished(() => Promise.all([drop(), nats.close()]));
    const settings = { EMS_DATABASE_URL: url, EMS_NATS_URL: nats.url };
    const east = await createWorld({ settings });
    const west = await createWorld({ settings });
    const [ann, bob, cat] = await Promise.all([
        east.person("ann"),
        west.person("bob"),
        west.person("cat"),
    ]);
    const sweep = () => Promise.all([east.server.sweep(), west.server.sweep()]);

    const { groups } = ann.messenger;
    const id = await groups.create({ ...PROFILE, visibility: "private" });
    await groups.members.add(id, [bob.id, cat.id]);
    for (const person of [bob, cat]) {
        await groupOf(person, id);
        await person.messenger.groups.refresh(id);
    }
    await openLink(ann, id);
    await say(ann, id, "from the east", [bob, cat]);
    await say(bob, id, "from the west", [ann, cat]);
    await expect.poll(() => query("select * from groupMessages")).toEqual([]);

    await groups.members.remove(id, cat.id, { ban: true });
    await groupOf(cat, id, ({ standing }) => standing !== "member");
    await say(ann, id, "just us", [bob]);
    await bob.messenger.deletion.deleteAccount();
    await sweep();
    await groups.refresh(id);
    await groupOf(ann, id, ({ memberCount }) => memberCount === 1);

    await groups.delete(id);
    await sweep();
    for (const table of ["groupCursors", "groupJoins", "members", "charters"])
        expect(await query(`select * from ${table}`), table).toEqual([]);
    expect(east.server.logs() + west.server.logs()).not.toContain('"level":50');
});
