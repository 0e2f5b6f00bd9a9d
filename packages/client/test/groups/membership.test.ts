import { DAY_MS, FREE_LIMITS, GROUP_LIMITS, groupRoutes } from "@ems/protocol";
import { seedMembers, signUp, withCard } from "@ems/server/testing";
import { expect, test } from "vitest";

import { copyOfDatabase, secretsOf } from "../channels/insider.ts";
import { expectTexts } from "../support/chatting.ts";
import { reachStage, signIn, whenReady } from "../support/people.ts";
import { createWorld } from "../support/world.ts";
import { groupOf, openLink, PROFILE, say, startGroup } from "./support.ts";

test(
    "the last of 10,000 places goes to exactly one of those who race for it",
    { timeout: 120_000 },
    async () => {
        const world = await createWorld();
        const [ann, ...others] = await Promise.all([
            world.person("ann"),
            world.person("bob"),
            world.person("cat"),
            world.person("dan"),
        ]);
        const [bob, cat, dan] = others;
        const { groups } = ann.messenger;
        const id = await groups.create({ ...PROFILE, visibility: "private" });
        const link = await openLink(ann, id);
        const [seeded] = seedMembers(
            world.server.dataDir,
            link,
            GROUP_LIMITS.members - 2,
        );
        await expect(
            groups.members.add(id, [bob.id, cat.id]),
        ).rejects.toMatchObject({ code: "group_full" });

        const results = await Promise.allSettled([
            bob.messenger.groups.join(link),
            cat.messenger.groups.join(link),
            groups.members.add(id, [dan.id]),
        ]);
        const refusal = {
            reason: { code: "group_full", message: "Group is full" },
        };
        expect(
            results.filter(({ status }) => status === "rejected"),
        ).toMatchObject([refusal, refusal]);
        expect(
            world.server.query(
                "select count(*) as count from members where standing = 'member'",
            ),
        ).toEqual([{ count: 10_000 }]);

        const page = await groups.members.list(id, { standing: "member" });
        expect(page.members).toHaveLength(100);
        expect(
            (
                await groups.members.list(id, {
                    after: page.next,
                    standing: "member",
                })
            ).members[0]?.profile.handle,
        ).toBe("member_100");
        expect(
            (
                await groups.members.list(id, {
                    query: " MEMBER_9876 ",
                    standing: "member",
                })
            ).members,
        ).toHaveLength(1);

        await groups.members.remove(id, seeded?.userId ?? "");
        const loser =
            others[results.findIndex(({ status }) => status === "rejected")];
        await groups.members.add(id, [loser?.id ?? ""]);
        expect((await groupOf(ann, id)).memberCount).toBe(10_000);
    },
);

test("a large group shows progress, and has no receipts", async () => {
    const { ann, bob, id, world } = await startGroup();
    seedMembers(world.server.dataDir, await openLink(ann, id), 600);
    await ann.messenger.groups.refresh(id);
    const progress: number[] = [];
    ann.messenger.groups.state.subscribe(({ byId }) =>
        progress.push(byId.get(id)?.handout?.done ?? Infinity),
    );
    const first = await say(ann, id, "hello all", [bob]);
    expect(progress.length).toBeGreaterThan(2);
    expect(progress).toEqual(progress.toSorted((a, b) => a - b));
    await bob.messenger.timeline.markRead(id);
    await bob.messenger.sendsSettled();

    await say(ann, id, "again", [bob]);
    await expect
        .poll(() => world.server.query("select count(*) as count from mailbox"))
        .toEqual([{ count: 600 }]);
    expect((await ann.messenger.timeline.find(id, first))?.state).toBe("sent");
});

test("a removal closes open links, and those who came by them stay", async () => {
    const { ann, bob, cat, id, world } = await startGroup();
    const { members } = ann.messenger.groups;
    const dan = await world.person("dan");
    const link = await openLink(ann, id);
    expect(await dan.messenger.channels.preview(link)).toMatchObject({
        memberCount: 3,
        needsApproval: false,
    });
    await dan.messenger.groups.join(link);
    await ann.messenger.groups.roles.appoint(id, cat.id, ["manage"]);
    await expect(
        bob.messenger.groups.members.remove(id, dan.id),
    ).rejects.toMatchObject({ code: "forbidden" });
    await members.remove(id, cat.id);
    await groupOf(cat, id, ({ standing }) => standing === "removed");
    await expect(cat.messenger.chats.sendText(id, "hi")).rejects.toMatchObject({
        code: "forbidden",
    });
    await say(bob, id, "still here?", [dan]);
    await say(dan, id, "yes", [bob]);

    expect(await cat.messenger.groups.join(link)).toEqual({
        id,
        standing: "requested",
    });
    await groupOf(ann, id, ({ requests }) => requests === 1);
    expect(
        (await members.list(id, { standing: "requested" })).members,
    ).toMatchObject([{ profile: { id: cat.id } }]);
    await members.approve(id, cat.id);
    await say(bob, id, "welcome back", [cat]);
    await expectTexts(cat, id, ["welcome back"]);
});

test("a public group is found and joined by anyone who is not banned", async () => {
    const world = await createWorld();
    const { ann, bob } = await world.pair();
    const id = await ann.messenger.groups.create({
        ...PROFILE,
        handle: "hikers",
        visibility: "public",
    });
    expect(
        (await bob.messenger.channels.discover("hik")).listings,
    ).toMatchObject([{ id, kind: "group" }]);
    await bob.messenger.groups.join(id);
    await say(bob, id, "hello", [ann]);
    await bob.messenger.groups.leave(id);
    await bob.messenger.groups.join(id);
    await say(ann, id, "back again", [bob]);
    await ann.messenger.groups.members.remove(id, bob.id, { ban: true });
    await expect(bob.messenger.groups.join(id)).rejects.toMatchObject({
        code: "banned",
    });
});

test("the owner hands over before leaving, and deleting leaves nothing on the relay", async () => {
    const { ann, bob, cat, id, world } = await startGroup();
    await expect(ann.messenger.groups.leave(id)).rejects.toMatchObject({
        code: "owner_cannot_leave",
    });
    await ann.messenger.groups.roles.offerOwnership(id, bob.id);
    await groupOf(bob, id, ({ ownership }) => ownership === "offered-to-you");
    await bob.messenger.groups.roles.acceptOwnership(id);
    await groupOf(ann, id, ({ role }) => role === "admin");
    expect(await ann.messenger.deletion.concerns()).toMatchObject([
        { blocks: false, id, kind: "admin-role" },
    ]);
    await ann.messenger.groups.leave(id);
    await say(cat, id, "she added us, and we stay", [bob]);

    await bob.messenger.groups.delete(id);
    await groupOf(cat, id, ({ standing }) => standing === "deleted");
    for (const table of [
        "groupMessages",
        "groupCursors",
        "groupJoins",
        "members",
    ])
        expect(world.server.query(`select * from ${table}`)).toEqual([]);
});

test("a new account key needs a manager's approval, and the group is told", async () => {
    const { ann, bob, cat, id, world } = await startGroup();
    await say(cat, id, "before", [bob]);
    const device = await world.device();
    await signIn(device, "bob");
    await reachStage(device, "needs-key");
    await device.messenger.account.startFresh();
    const fresh = await whenReady(device, "bob");
    await groupOf(ann, id, ({ requests }) => requests === 1);
    await say(cat, id, "meanwhile", [ann]);

    const { members } = ann.messenger.groups;
    await expect(members.approve(id, bob.id)).rejects.toMatchObject({
        code: "safety_number_changed",
    });
    await members.approve(id, bob.id, { acceptNewKey: true });
    await say(cat, id, "after", [fresh]);
    await expectTexts(fresh, id, ["after"]);
    await expectTexts(cat, id, [
        "before",
        "meanwhile",
        "after",
        "[safety-number-changed]",
    ]);
});

test("nobody is added by someone whom they have blocked", async () => {
    const { ann, id, world } = await startGroup();
    const dan = await world.person("dan");
    await dan.messenger.profile.setBlocked(ann.id, true);
    await ann.messenger.groups.members.add(id, [dan.id]);
    expect(
        (await ann.messenger.groups.members.list(id, { standing: "member" }))
            .members,
    ).toHaveLength(3);
});

test("without the promotion, a group grows past 1,000 only if its owner has premium", async () => {
    const world = await createWorld({
        settings: { EMS_PREMIUM_PROMOTION: "off" },
    });
    const { ann, bob } = await world.pair();
    const id = await ann.messenger.groups.create({
        ...PROFILE,
        visibility: "private",
    });
    const link = await openLink(ann, id);
    seedMembers(world.server.dataDir, link, FREE_LIMITS.groupMembers - 1);
    await expect(bob.messenger.groups.join(link)).rejects.toMatchObject({
        code: "premium_required",
    });

    world.server.query(
        "insert into subscriptions (receiptId, userId, plan, renewing, startsAt, expiresAt) values ('receipt', ?, 'month', 0, 0, ?)",
        ann.id,
        Date.now() + DAY_MS,
    );
    expect(await bob.messenger.groups.join(link)).toEqual({
        id,
        standing: "member",
    });
});

test("handing out keys carries on after a restart", async () => {
    const { ann, bob, id, world } = await startGroup();
    seedMembers(world.server.dataDir, await openLink(ann, id), 600);
    await ann.messenger.groups.members.remove(id, bob.id);
    await ann.messenger.groups.members.add(id, [bob.id]);
    // Bob is in the last batch, and the first two get through.
    const { promise: interrupted, resolve } =
        Promise.withResolvers<undefined>();
    let batches = 0;
    ann.onOutgoing = (event) => {
        if (event.type !== "group.keys" || (batches += 1) <= 2) return [event];
        resolve(undefined);
        return [];
    };
    await ann.messenger.chats.sendText(id, "hello all");
    await interrupted;
    ann.onOutgoing = undefined;
    await ann.restart();
    await expectTexts(bob, id, ["hello all"]);
    await expect
        .poll(() => world.server.query("select count(*) as count from mailbox"))
        .toEqual([{ count: 600 }]);
});

test("removing an admin who started fresh dismisses their old key, from a device that never saw it", async () => {
    const { ann, bob, id, world } = await startGroup();
    await ann.messenger.groups.roles.appoint(id, bob.id, ["manage"]);
    const device = await world.device();
    await signIn(device, "bob");
    await reachStage(device, "needs-key");
    await device.messenger.account.startFresh();
    await groupOf(ann, id, ({ requests }) => requests === 1);
    await ann.messenger.groups.members.approve(id, bob.id, {
        acceptNewKey: true,
    });

    const laptop = await world.addDevice(ann);
    await groupOf(laptop, id);
    await laptop.messenger.groups.members.remove(id, bob.id);
    expect(await laptop.messenger.groups.roles.admins(id)).toHaveLength(1);
});

test("someone who was added cannot hand in the key that an admin had before starting fresh", async () => {
    const { ann, bob, id, world } = await startGroup();
    await ann.messenger.groups.roles.appoint(id, bob.id, ["manage"]);
    const stolen = secretsOf(bob, copyOfDatabase(world.server, id).charter);
    const device = await world.device();
    await signIn(device, "bob");
    await reachStage(device, "needs-key");
    await device.messenger.account.startFresh();
    await groupOf(ann, id, ({ requests }) => requests === 1);

    const { call, card, userId } = withCard(
        await signUp(world.server.url),
        id,
        stolen,
    );
    await ann.messenger.groups.members.add(id, [userId]);
    await expect(
        call(groupRoutes.join, { card, conversationId: id }),
    ).rejects.toMatchObject({ code: "forbidden" });
});
