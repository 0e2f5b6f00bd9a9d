import { signingKeyPair } from "@ems/crypto";
import {
    CHARTER_LIMITS,
    charterRoutes,
    MINUTE_MS,
    profileRoutes,
    RIGHTS,
    signVoucher,
} from "@ems/protocol";
import { range } from "es-toolkit";
import { describe, expect, test } from "vitest";

import {
    ask,
    fetchFeed,
    publicChannel,
    startFresh,
    stranger,
} from "../channels/helpers.ts";
import { privateChannel, rekey, seat } from "../channels/private.ts";
import { ownServer, sharedServer } from "../fixtures.ts";
import {
    addLink,
    append,
    draftChannel,
    foundChannel,
    joinChannel,
    outcomeOf,
    publish,
    setRole,
    signUp,
    testCrypto,
    withCard,
} from "../support/index.ts";

const { charter, create, deeds, dismiss, join, leave, links, members, unban } =
    charterRoutes;
const server = sharedServer();
const on = (channel, input) => ({ conversationId: channel.id, ...input });
const tryJoin = async (channel, link, device) =>
    outcomeOf(joinChannel(channel, device ?? (await stranger(channel)), link));
const passFor = (channel, link, { userId }) =>
    signVoucher(
        testCrypto,
        link.signing,
        on(channel, { subject: userId, type: "pass" }),
    );

describe("founding", () => {
    test("can be repeated by the founder, and by nobody else", async () => {
        const { channel, request } = draftChannel(await signUp(server.url));
        const thief = await stranger(channel);
        expect(await outcomeOf(thief.call(create, request))).toBe(
            "bad_signature",
        );
        expect(
            await outcomeOf(
                thief.call(create, { ...request, card: thief.card }),
            ),
        ).toBe("forbidden");
        await channel.owner.call(create, request);
        await channel.owner.call(create, request);
        expect(
            (await fetchFeed(channel, channel.owner)).membership,
        ).toMatchObject({ memberCount: 1, owns: true });
    });

    test("shares one namespace of handles with people", async () => {
        const ann = await signUp(server.url);
        await ann.call(profileRoutes.changeProfile, { handle: "ann" });
        expect(await outcomeOf(foundChannel(ann, { handle: "ann" }))).toBe(
            "handle_taken",
        );
        const channel = await foundChannel(ann, { handle: "news" });
        expect(
            await outcomeOf(
                ann.call(profileRoutes.changeProfile, { handle: "news" }),
            ),
        ).toBe("handle_taken");
        expect(
            await outcomeOf(
                ann.call(profileRoutes.findByHandle, { handle: "news" }),
            ),
        ).toBe("not_found");

        await append(channel, channel.owner, {
            profile: { ...channel.charter.profile, handle: "daily" },
            type: "profile",
        });
        expect(
            await ann.call(profileRoutes.checkHandle, { handle: "news" }),
        ).toEqual({ available: true });
    });
});

describe("an invite", () => {
    test("says whether it is expired, revoked or used up, to a reader and to a joiner", async () => {
        const own = await ownServer();
        const {
            channel,
            link: revoked,
            owner,
        } = await privateChannel(own.url, 0);
        const expired = await addLink(channel, owner, {
            expiresAt: own.now() + MINUTE_MS,
        });
        const usedUp = await addLink(channel, owner, { maxUses: 2 });
        await append(channel, owner, { keys: [revoked.key], type: "revoke" });
        own.advance(MINUTE_MS);
        const race = await Promise.all(
            range(4).map(() => tryJoin(channel, usedUp)),
        );
        expect(race.toSorted()).toEqual([
            "invite_used_up",
            "invite_used_up",
            "ok",
            "ok",
        ]);

        const visitor = await stranger(channel);
        for (const [code, link] of Object.entries({
            invite_expired: expired,
            invite_revoked: revoked,
            invite_used_up: usedUp,
        })) {
            expect(await tryJoin(channel, link, visitor)).toBe(code);
            expect(
                await outcomeOf(
                    visitor.call(
                        charter,
                        on(channel, {
                            after: 0,
                            pass: passFor(channel, link, visitor),
                        }),
                    ),
                ),
            ).toBe(code);
        }
        const listed = (await owner.call(links, on(channel))).links;
        expect(listed.find(({ key }) => key === usedUp.key)).toMatchObject({
            name: "A link",
            uses: 2,
        });
        expect(listed.at(-1)).toMatchObject({
            key: revoked.key,
            revokedAt: own.now() - MINUTE_MS,
        });
    });

    test("is the only way to learn that a private channel exists", async () => {
        const { channel, link, owner } = await privateChannel(server.url, 0);
        const visitor = await stranger(channel);
        const read = (pass) =>
            visitor.call(charter, on(channel, { after: 0, pass }));
        const madeUp = { signing: signingKeyPair(testCrypto) };
        expect(await outcomeOf(read())).toBe("not_found");
        expect(await outcomeOf(read(passFor(channel, madeUp, visitor)))).toBe(
            "not_found",
        );
        expect(await outcomeOf(read(passFor(channel, link, owner)))).toBe(
            "bad_signature",
        );
        expect([
            await tryJoin(channel),
            await tryJoin(channel, madeUp),
        ]).toEqual(["not_found", "not_found"]);
        expect(
            await outcomeOf(
                ask(visitor, {
                    channelId: channel.id,
                    type: "channel.preview",
                    version: 0,
                }),
            ),
        ).toBe("not_found");
        expect(
            (await read(passFor(channel, link, visitor))).entries,
        ).toHaveLength(2);
    });

    test("that needs approval makes one request, of which only managers hear", async () => {
        const {
            channel,
            owner,
            subscribers: [bystander],
        } = await privateChannel(server.url, 1);
        const link = await addLink(channel, owner, {
            approval: true,
            maxUses: 1,
        });
        const [managing, reading] = [
            await owner.socket(),
            await bystander.socket(),
        ];
        const asker = await joinChannel(
            channel,
            await signUp(server.url),
            link,
        );
        await joinChannel(channel, asker, link);
        await expect.poll(() => managing.of("members.changed")).not.toEqual([]);
        expect(
            (await owner.call(members, on(channel, { standing: "requested" })))
                .members,
        ).toMatchObject([{ profile: { id: asker.userId } }]);

        await owner.call(
            dismiss,
            on(channel, { ban: false, userId: asker.userId }),
        );
        expect(await fetchFeed(channel, asker)).toMatchObject({
            ending: "declined",
        });
        expect((await fetchFeed(channel, owner)).membership).toMatchObject({
            memberCount: 2,
            requests: 0,
        });
        expect(reading.of("members.changed")).toEqual([]);
    });

    test("ends when its maker is demoted", async () => {
        const {
            channel,
            owner,
            subscribers: [manager],
        } = await privateChannel(server.url, 1);
        await setRole(channel, owner, manager, ["manage"]);
        const link = await addLink(channel, manager);
        await setRole(channel, owner, manager, []);
        expect(await tryJoin(channel, link)).toBe("invite_revoked");
    });

    test("no longer lets a removed person straight back in", async () => {
        const {
            channel,
            link,
            owner,
            subscribers: [removed],
        } = await privateChannel(server.url, 1);
        await rekey(channel, owner, { remove: removed });
        expect(
            (
                await fetchFeed(
                    channel,
                    await joinChannel(channel, removed, link),
                )
            ).membership.standing,
        ).toBe("requested");
    });
});

test("a ban holds until it is lifted, and only managers see whom the log names", async () => {
    const {
        channel,
        owner,
        subscribers: [poster, pest],
    } = await publicChannel(server.url, 2);
    await setRole(channel, owner, poster, ["post"]);
    const target = on(channel, { userId: pest.userId });
    await owner.call(dismiss, { ...target, ban: false });
    expect(await tryJoin(channel, undefined, pest)).toBe("ok");
    await owner.call(dismiss, { ...target, ban: true });
    await pest.call(leave, on(channel));
    expect(await tryJoin(channel, undefined, pest)).toBe("banned");
    await owner.call(unban, target);
    expect(await tryJoin(channel, undefined, pest)).toBe("ok");

    expect((await fetchFeed(channel, owner)).membership.memberCount).toBe(3);
    const logOf = async (admin) =>
        (await admin.call(deeds, on(channel))).deeds.map(
            ({ subject, type }) => [type, subject?.id],
        );
    expect(await logOf(owner)).toEqual(
        ["unban", "ban", "remove"].map((type) => [type, pest.userId]),
    );
    expect(await logOf(poster)).toEqual(
        ["unban", "ban", "remove"].map((type) => [type, undefined]),
    );
    expect(
        await outcomeOf(
            owner.call(
                dismiss,
                on(channel, { ban: true, userId: poster.userId }),
            ),
        ),
    ).toBe("forbidden");
});

test("an owner leaves only after the heir accepts, and an admin only after resigning", async () => {
    const {
        channel,
        owner,
        subscribers: [heir],
    } = await publicChannel(server.url, 1);
    const tryLeave = () => outcomeOf(owner.call(leave, on(channel)));
    expect(
        await outcomeOf(
            setRole(channel, owner, await stranger(channel), ["post"]),
        ),
    ).toBe("not_found");
    await setRole(channel, owner, heir, RIGHTS);
    await append(channel, owner, { heir: heir.memberKey, type: "offer" });
    expect(await tryLeave()).toBe("owner_cannot_leave");
    await append(channel, heir, { type: "accept" });
    expect(await tryLeave()).toBe("forbidden");
    expect(await outcomeOf(owner.call(charterRoutes.delete, on(channel)))).toBe(
        "forbidden",
    );

    await setRole(channel, owner, owner, []);
    expect([await tryLeave(), await tryLeave()]).toEqual(["ok", "ok"]);
    expect((await fetchFeed(channel, heir)).membership).toMatchObject({
        memberCount: 1,
        owns: true,
    });
});

test("after starting fresh, a member asks to join again, and an owner can delete once the hold is over", async () => {
    const {
        channel,
        owner,
        subscribers: [member],
    } = await privateChannel(server.url, 1);
    const renewed = await startFresh(channel, member);
    const rejoin = ({ call, card }) =>
        call(join, on(channel, { card, charterHead: channel.charter.head }));
    expect(await outcomeOf(rejoin({ ...renewed, card: member.card }))).toBe(
        "bad_signature",
    );
    expect(await rejoin(renewed)).toEqual({ standing: "requested" });
    await seat(channel, owner, [renewed]);
    expect((await fetchFeed(channel, renewed)).membership).toMatchObject({
        memberCount: 2,
        memberKey: renewed.memberKey,
    });

    const { call, userId } = await startFresh(channel, owner);
    expect(await outcomeOf(call(charterRoutes.delete, on(channel)))).toBe(
        "account_held",
    );
    await server.query(`update holds set until = 0 where "userId" = ?`, userId);
    await call(charterRoutes.delete, on(channel));
    expect(await fetchFeed(channel, renewed)).toMatchObject({
        ending: "deleted",
    });
});

test("one member key is on one account's card", async () => {
    const { channel, owner } = await publicChannel(server.url, 0);
    const twin = withCard(await signUp(server.url), channel.id, owner.keys);
    expect(
        await outcomeOf(
            twin.call(
                join,
                on(channel, {
                    card: twin.card,
                    charterHead: channel.charter.head,
                }),
            ),
        ),
    ).toBe("forbidden");
});

test("members are listed in pages, and searched by name or handle", async () => {
    const { channel, owner, subscribers } = await publicChannel(
        server.url,
        CHARTER_LIMITS.page + 1,
    );
    await subscribers[100].call(profileRoutes.changeProfile, {
        displayName: "Nguyễn Đức",
        handle: "duc_88",
    });
    const list = (input) =>
        owner.call(members, on(channel, { standing: "member", ...input }));
    const ids = (page) => page.members.map(({ profile }) => profile.id);
    const first = await list();
    const second = await list({ after: first.next });
    expect([...ids(first), ...ids(second), second.next]).toEqual([
        ...[owner, ...subscribers].map(({ userId }) => userId),
        null,
    ]);
    for (const query of ["nguyen duc", "@DUC_８"])
        expect(ids(await list({ query }))).toEqual([subscribers[100].userId]);
});

test("deleting a channel tells its members, frees its handle, and leaves nothing of it", async () => {
    const own = await ownServer();
    const { channel, request } = draftChannel(await signUp(own.url), {
        handle: "soon_gone",
        name: "A marked name",
    });
    const { owner } = channel;
    await owner.call(create, request);
    const socket = await (
        await joinChannel(channel, await signUp(own.url))
    ).socket();
    await publish(channel, owner, { body: "A marked post" });
    await owner.call(charterRoutes.delete, on(channel));

    await expect.poll(() => socket.of("membership.changed")).toHaveLength(1);
    expect(await outcomeOf(owner.call(create, request))).toBe("not_found");
    await own.sweep();
    expect((await own.storedBytes()).toString("latin1")).not.toMatch(
        /A marked|soon_gone/i,
    );
    expect(await own.query("select * from members")).toEqual([]);
});
