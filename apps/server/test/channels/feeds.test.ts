import { charterRoutes, LIMITS } from "@ems/protocol";
import { range } from "es-toolkit";
import { describe, expect, test } from "vitest";

import { settle, sharedServer } from "../fixtures.ts";
import {
    addDevice,
    append,
    connect,
    draftRecord,
    foundChannel,
    joinChannel,
    outcomeOf,
    publish,
    setRole,
    signUp,
} from "../support/index.ts";
import {
    ask,
    bodiesOf,
    fetchFeed,
    liveBodies,
    publicChannel,
    stranger,
} from "./helpers.ts";

const server = sharedServer();
const RESTYLE = {
    settings: { reactions: "all", showAuthors: true },
    type: "settings",
};
const send = (channel, by, ...drafts) =>
    outcomeOf(
        ask(by, {
            channelId: channel.id,
            records: drafts.map(({ record }) => record),
            type: "channel.publish",
        }),
    );

describe("live delivery", () => {
    test("a post is stored once, and reaches every member's devices in order, naming no subscriber", async () => {
        const { channel, owner, subscribers } = await publicChannel(
            server.url,
            2,
        );
        const sockets = await Promise.all(
            [owner, ...subscribers].map((member) => member.socket()),
        );
        const outsider = await (await stranger(channel)).socket();
        for (const body of ["one", "two"])
            await publish(channel, owner, { body });
        await append(channel, owner, RESTYLE);

        for (const socket of sockets) {
            await expect
                .poll(() => socket.of("charter.entry"))
                .toMatchObject([{ version: 2 }]);
            expect(liveBodies(socket)).toEqual(["one", "two"]);
        }
        expect(liveBodies(outsider)).toEqual([]);
        expect(
            await server.query(
                "select seq from records where conversationId = ?",
                channel.id,
            ),
        ).toEqual([{ seq: 1 }, { seq: 2 }]);
        const seen = JSON.stringify([
            sockets[1].events,
            await fetchFeed(channel, subscribers[0]),
        ]);
        for (const id of [
            subscribers[1].userId,
            subscribers[1].memberKey,
            owner.userId,
        ])
            expect(seen).not.toContain(id);
    });

    test("starts with a join and stops with a leave, on a socket that is already open", async () => {
        const { channel, owner } = await publicChannel(server.url, 0);
        const visitor = await stranger(channel);
        const socket = await visitor.socket();
        await joinChannel(channel, visitor);
        await publish(channel, owner, { body: "inside" });
        await expect.poll(() => liveBodies(socket)).toEqual(["inside"]);

        await visitor.call(charterRoutes.leave, { conversationId: channel.id });
        await publish(channel, owner, { body: "outside" });
        await expect
            .poll(async () => liveBodies(await owner.socket()))
            .toHaveLength(2);
        expect(await fetchFeed(channel, visitor)).toMatchObject({
            ending: "left",
        });
        expect(liveBodies(socket)).toEqual(["inside"]);
        expect(socket.of("membership.changed")).toHaveLength(2);
    });

    test("stops for someone whose removal no signal announced", async () => {
        const { channel, owner, subscribers } = await publicChannel(
            server.url,
            2,
        );
        const [removed, kept] = await Promise.all(
            subscribers.map((member) => member.socket()),
        );
        await server.query(
            "update conversations set revision = 9 where id = ?",
            channel.id,
        );
        await server.query(
            "update members set standing = 'removed', revision = 9 where userId = ?",
            subscribers[0].userId,
        );
        await publish(channel, owner);
        await expect.poll(() => liveBodies(kept)).toHaveLength(1);
        await settle(removed);
        expect(liveBodies(removed)).toEqual([]);
    });

    test("a locked app is alerted to others' new posts, unless silent or muted", async () => {
        const { channel, owner, subscribers } = await publicChannel(
            server.url,
            3,
        );
        const [loud, muted, reader] = subscribers;
        const locked = await Promise.all(
            [loud, muted, await addDevice(owner)].map((device) =>
                connect(device, "locked"),
            ),
        );
        await muted.call(charterRoutes.setPreferences, {
            conversationId: channel.id,
            mutedUntil: 8e15,
        });
        const socket = await reader.socket();
        const about = await publish(channel, owner);
        await publish(channel, owner, { silent: true });
        await publish(channel, owner, { about, kind: "edit" });
        await expect.poll(() => liveBodies(socket)).toHaveLength(3);
        await settle(...locked);

        expect(locked.map(({ events }) => events)).toEqual([
            [{ conversationId: channel.id, hint: "notify", type: "alert" }],
            [],
            [],
        ]);
        expect(
            await outcomeOf(
                locked[0].request({ cursors: [], type: "channel.sync" }),
            ),
        ).toBe("bad_request");
    });
});

describe("catching up", () => {
    test.each([
        ["last-30-days", ["before", "after"], ["before", "after"]],
        ["new-posts", ["after"], []],
    ])(
        "with history %s, a late joiner gets %j and a preview %j",
        async (history, joined, previewed) => {
            const { channel, owner } = await publicChannel(server.url, 0, {
                history,
            });
            await publish(channel, owner, { body: "before" });
            const late = await joinChannel(channel, await signUp(server.url));
            await publish(channel, owner, { body: "after" });

            const page = await fetchFeed(channel, late);
            expect(bodiesOf(page.records)).toEqual(joined);
            expect(page).toMatchObject({
                membership: { memberCount: 2, owns: false, readSeq: 1 },
                more: false,
                seq: 2,
            });
            const preview = await ask(await stranger(channel), {
                channelId: channel.id,
                type: "channel.preview",
                version: 0,
            });
            expect([
                bodiesOf(preview.records),
                preview.entries.length,
                preview.membership,
            ]).toEqual([previewed, 1, null]);
        },
    );

    test("one sync answers for every channel within one budget, and fetches get the rest", async () => {
        const reader = await signUp(server.url);
        const channels = [
            await foundChannel(await signUp(server.url)),
            await foundChannel(await signUp(server.url)),
        ];
        const bodies = range(40).map((index) =>
            String(index).padEnd(LIMITS.ciphertextBytes),
        );
        let member;
        for (const channel of channels) {
            member = await joinChannel(channel, reader);
            for (const body of bodies)
                await publish(channel, channel.owner, { body });
        }
        const unknown = { channelId: "A".repeat(43), seq: 1, version: 1 };
        const { ended, pages } = await ask(member, {
            cursors: [unknown],
            type: "channel.sync",
        });
        expect(ended).toEqual([
            { channelId: unknown.channelId, ending: "left" },
        ]);
        expect(pages.map(({ records }) => records.length)).toEqual([16, 0]);

        for (let page of pages) {
            const records = [...page.records];
            let version = page.entries.length;
            while (page.more) {
                page = await fetchFeed({ id: page.channelId }, member, {
                    seq: page.seq,
                    version,
                });
                version += page.entries.length;
                records.push(...page.records);
            }
            expect(bodiesOf(records)).toEqual(bodies);
        }
        const preview = await ask(member, {
            channelId: channels[0].id,
            type: "channel.preview",
            version: 1,
        });
        expect(bodiesOf(preview.records)).toEqual(bodies.slice(-15));
    });

    test("the read mark only rises, and the account's other devices are told", async () => {
        const {
            channel,
            owner,
            subscribers: [phone],
        } = await publicChannel(server.url, 1);
        const laptop = await connect(await addDevice(phone));
        await publish(channel, owner);
        for (const readSeq of [99, 0])
            await phone.call(charterRoutes.setPreferences, {
                conversationId: channel.id,
                readSeq,
            });
        expect((await fetchFeed(channel, phone)).membership.readSeq).toBe(1);
        await expect
            .poll(() => laptop.of("membership.changed"))
            .toHaveLength(2);
    });
});

describe("publishing", () => {
    test("an edit or deletion drops the earlier bodies, and deletion is final", async () => {
        const { channel, owner } = await publicChannel(server.url, 0);
        const first = await publish(channel, owner, { body: "a-first-body" });
        const edited = await publish(channel, owner, {
            about: first,
            body: "a-second-body",
            kind: "edit",
        });
        expect(bodiesOf((await fetchFeed(channel, owner)).records)).toEqual([
            null,
            "a-second-body",
        ]);
        expect(
            await outcomeOf(
                publish(channel, owner, { about: first, kind: "edit" }),
            ),
        ).toBe("posts_changed");

        const deleted = await publish(channel, owner, {
            about: edited,
            kind: "delete",
        });
        expect(
            await outcomeOf(
                publish(channel, owner, { about: deleted, kind: "edit" }),
            ),
        ).toBe("post_deleted");
        await server.sweep();
        expect((await server.storedBytes()).toString("latin1")).not.toMatch(
            /a-(first|second)-body/,
        );
        const { deeds } = await owner.call(charterRoutes.deeds, {
            conversationId: channel.id,
        });
        expect(deeds).toMatchObject(
            ["delete", "edit"].map((type) => ({
                actor: owner.memberKey,
                postId: first.postId,
                type,
            })),
        );
    });

    test("a record must be the caller's own, whole, new, and for the present charter", async () => {
        const {
            channel,
            owner,
            subscribers: [subscriber],
        } = await publicChannel(server.url, 1);
        const draft = draftRecord(channel, owner);
        expect(await send(channel, subscriber, draft)).toBe("forbidden");
        expect(
            await send(channel, owner, {
                record: { ...draft.record, body: Buffer.from("other") },
            }),
        ).toBe("bad_signature");
        expect(
            await send(channel, owner, {
                record: { ...draft.record, body: null },
            }),
        ).toBe("bad_request");
        expect(await send(channel, owner, draft, draft)).toBe("posts_changed");
        await append(channel, owner, RESTYLE);
        expect(await send(channel, owner, draft)).toBe("charter_changed");
        expect(await fetchFeed(channel, owner)).toMatchObject({
            records: [],
            seq: 0,
        });
    });

    test("a demotion names the admin's last record, and ends their posting", async () => {
        const {
            channel,
            owner,
            subscribers: [admin],
        } = await publicChannel(server.url, 1);
        await setRole(channel, owner, admin, ["post"]);
        const asLastSeen = { ...admin };
        await publish(channel, admin);
        const queued = draftRecord(channel, admin);

        expect(await outcomeOf(setRole(channel, owner, asLastSeen, []))).toBe(
            "posts_changed",
        );
        await setRole(channel, owner, admin, []);
        expect(await send(channel, admin, queued)).toBe("forbidden");
        const { admins } = await owner.call(charterRoutes.admins, {
            conversationId: channel.id,
        });
        expect(admins).toContainEqual({
            lastRecord: admin.lastRecord,
            memberKey: admin.memberKey,
            profile: expect.objectContaining({ id: admin.userId }),
        });
    });
});
