import { DAY_MS, HOUR_MS } from "@ems/protocol";
import { describe, expect, it } from "vitest";

import { RIGHTS, ROLE_PRESETS } from "../../src/index.ts";
import {
    reachStage,
    signIn,
    signUp,
    textsOf,
    whenReady,
} from "../support/people.ts";
import { copyOfDatabase, keysWithin, readWith, secretsOf } from "./insider.ts";
import {
    appoint,
    channelsOf,
    channelWith,
    expectTexts,
    goOffline,
    goOnline,
    OPEN,
    post,
    refusal,
    viewOf,
    whenView,
} from "./support.ts";

const namesIn = async (device, id, standing) =>
    (await channelsOf(device).subscribers.list(id, { standing })).members
        .map(({ profile }) => profile.handle)
        .sort();

const rekeysOf = async (device, id) =>
    (await channelsOf(device).roles.log(id)).lines.filter(
        ({ event }) => event.type === "rekey",
    ).length;

describe("invites", () => {
    it("work while every admin is offline, on all of the joiner's devices", async () => {
        const { ann, id, link, world } = await channelWith([]);
        await post(ann, id, "welcome");
        await ann.client.close();
        const bob = await world.person("bob");
        expect((await channelsOf(bob).discover("ferries")).listings).toEqual(
            [],
        );
        expect(await refusal(channelsOf(bob).preview(id))).toBe("not_found");
        expect(await channelsOf(bob).join(`Join us: ${link}\n`)).toEqual({
            id,
            standing: "member",
        });
        await expectTexts(bob, id, ["welcome"]);
        await expectTexts(await world.addDevice(bob), id, ["welcome"]);
    });

    it("survive the relay taking the grant away while the joiner asks for it", async () => {
        const { ann, id, link, relay, world } = await channelWith([]);
        await post(ann, id, "welcome");
        const bob = await world.track(signUp(relay.url, "bob"));
        relay.rewrite = ({ path }, truth) => {
            if (!path.endsWith("/keys")) return truth;
            relay.rewrite = undefined;
            return { ...truth, grant: null };
        };
        await channelsOf(bob).join(link);
        expect(await textsOf(bob, id)).toEqual(["welcome"]);
    });

    it("say whether they are expired, used up, revoked or not links at all", async () => {
        let offset = 0;
        const { ann, id, invite, link, world } = await channelWith(
            [],
            {},
            { now: () => Date.now() + offset },
        );
        const [bob, cat] = await Promise.all([
            world.person("bob"),
            world.person("cat"),
        ]);
        const { invites } = channelsOf(ann);
        const once = await invites.create(id, {
            ...OPEN,
            maxUses: 1,
            name: "For Bob",
        });
        const brief = await invites.create(id, {
            ...OPEN,
            expiresAt: Date.now() + HOUR_MS,
        });
        await invites.revoke(id, invite.key);
        await channelsOf(bob).join(once.url);
        offset = ann.clockOffsetMs = 2 * HOUR_MS;

        const elsewhere = link
            .replace(id, `${"A".repeat(43)}`)
            .replace(/server=.*/, "server=https%3A%2F%2Fother.example");
        const refusals = [];
        for (const text of [
            once.url,
            brief.url,
            link,
            link.slice(0, 60),
            elsewhere,
        ]) {
            refusals.push(await refusal(channelsOf(cat).join(text)));
        }
        expect(refusals).toEqual([
            "invite_used_up",
            "invite_expired",
            "invite_revoked",
            "link_invalid",
            "other_server",
        ]);
        expect(
            (await invites.list(id)).map(({ status }) => status).sort(),
        ).toEqual(["expired", "revoked", "used_up"]);
    });

    it("that need approval make a request, which is approved or declined", async () => {
        const { ann, id, world } = await channelWith([]);
        const [bob, cat] = await Promise.all([
            world.person("bob"),
            world.person("cat"),
        ]);
        const { url } = await channelsOf(ann).invites.create(id, {
            ...OPEN,
            approval: true,
        });
        await post(ann, id, "members only");
        expect((await channelsOf(bob).preview(url)).needsApproval).toBe(true);
        for (const person of [bob, cat])
            expect((await channelsOf(person).join(url)).standing).toBe(
                "requested",
            );
        await whenView(ann, id, (view) => view.requests === 2);
        expect(await namesIn(ann, id, "requested")).toEqual(["bob", "cat"]);
        expect(await textsOf(bob, id)).toEqual([]);

        await channelsOf(ann).subscribers.approve(id, bob.id);
        await channelsOf(ann).subscribers.decline(id, cat.id);
        await expectTexts(bob, id, ["members only"]);
        await whenView(cat, id, (view) => view.standing === "declined");
        await whenView(ann, id, (view) => view.requests === 0);
    });
});

describe("removal", () => {
    it("turns open links into ones that need approval, unless they are kept open", async () => {
        const { ann, bob, cat, id, link } = await channelWith(["bob", "cat"]);
        const { subscribers } = channelsOf(ann);
        await subscribers.remove(id, bob.id, { keepLinksOpen: true });
        await whenView(bob, id, (view) => view.standing === "removed");
        await post(ann, id, "first");
        expect((await channelsOf(bob).join(link)).standing).toBe("member");
        await expectTexts(bob, id, ["first"]);

        await subscribers.remove(id, bob.id);
        await post(ann, id, "second");
        expect((await channelsOf(bob).join(link)).standing).toBe("requested");
        await expectTexts(cat, id, ["first", "second"]);
        expect(await textsOf(bob, id)).toEqual(["first"]);
    });

    it.each(["new-posts", "last-30-days"])(
        "loses nothing for someone away through several re-keys (%s)",
        async (history) => {
            const { ann, bob, cat, dan, eve, id } = await channelWith(
                ["bob", "cat", "dan", "eve"],
                { history },
            );
            await appoint(ann, id, dan, RIGHTS);
            await goOffline(bob);
            await post(ann, id, "zero");
            for (const person of [cat, dan, eve]) {
                await channelsOf(ann).subscribers.remove(id, person.id);
                await post(ann, id, `without ${person.handle}`);
            }
            expect(await rekeysOf(ann, id)).toBe(3);
            await goOnline(bob);
            await expectTexts(bob, id, [
                "zero",
                "without cat",
                "without dan",
                "without eve",
            ]);
        },
    );

    it("of a manager reseeds, holds posts meanwhile, and is finished by any manager", async () => {
        const { ann, bob, cat, dan, eve, id, relay } = await channelWith([
            "bob",
            "cat",
            "dan",
            "eve",
        ]);
        await appoint(ann, id, bob, RIGHTS);
        await appoint(ann, id, cat, ["manage"]);
        await appoint(ann, id, dan, ROLE_PRESETS.poster);
        await goOffline(cat);
        // Ann's device is lost just after the removal, before any seat has its new keys.
        relay.refuse = ({ body, path }) =>
            path.endsWith("/seats") && body && !body.seatEntry;
        expect(
            await refusal(channelsOf(ann).subscribers.remove(id, bob.id)),
        ).toBe("internal");
        await ann.client.close();
        relay.refuse = undefined;

        await whenView(dan, id, (view) => view.rekeying);
        await channelsOf(dan).posts.sendText(id, "held");
        await dan.messenger.sendsSettled();
        expect(await textsOf(eve, id)).toEqual([]);

        const progress = whenView(
            cat,
            id,
            (view) => view.rekeying?.total === 4,
        );
        await goOnline(cat);
        await progress;
        await expectTexts(eve, id, ["held"]);
        expect(viewOf(eve, id).rekeying).toBeUndefined();
    });
});

describe("leavers and ended links", () => {
    it("lose the key once a day has passed, and no sooner", async () => {
        const { ann, bob, cat, id, link } = await channelWith(["bob", "cat"]);
        await channelsOf(ann).subscribers.remove(id, cat.id, {
            keepLinksOpen: true,
        });
        await channelsOf(bob).leave(id);
        await ann.restart();
        await post(ann, id, "same day");
        expect(await rekeysOf(ann, id)).toBe(1);

        ann.clockOffsetMs = DAY_MS;
        await ann.restart();
        await expect.poll(() => rekeysOf(ann, id)).toBe(2);
        expect((await channelsOf(cat).join(link)).standing).toBe("member");
        await expectTexts(cat, id, ["same day"]);
    });
});

describe("ownership", () => {
    it("moves when the heir accepts, and only then can the owner leave", async () => {
        const { ann, bob, cat, id } = await channelWith(["bob", "cat"]);
        expect(await refusal(channelsOf(ann).leave(id))).toBe(
            "owner_cannot_leave",
        );
        await channelsOf(ann).roles.offerOwnership(id, bob.id);
        await whenView(bob, id, (view) => view.ownership === "offered-to-you");
        expect(await refusal(channelsOf(ann).leave(id))).toBe(
            "owner_cannot_leave",
        );
        await channelsOf(bob).roles.acceptOwnership(id);
        await whenView(ann, id, (view) => view.role === "admin");
        await channelsOf(ann).leave(id);

        await channelsOf(bob).subscribers.remove(id, cat.id, { ban: true });
        expect(await namesIn(bob, id, "member")).toEqual(["bob"]);
        expect(await namesIn(bob, id, "banned")).toEqual(["cat"]);
        const { lines } = await channelsOf(bob).roles.log(id);
        expect(
            lines
                .map(({ actor, event }) => `${actor.handle} ${event.type}`)
                .sort(),
        ).toEqual([
            "ann found",
            "ann link",
            "ann offer",
            "ann role",
            "ann role",
            "bob accept",
            "bob ban",
            "bob rekey",
        ]);
    });
});

it("logs only what each change of details or settings changed", async () => {
    const { ann, id } = await channelWith([]);
    const channels = channelsOf(ann);
    await channels.setSettings(id, { showAuthors: true });
    await channels.setSettings(id, { reactions: ["👍"] });
    const { profile } = await whenView(ann, id, Boolean);
    await channels.setProfile(id, { ...profile, description: "Rotas" });
    await channels.setSettings(id, { reactions: ["👍"], showAuthors: false });

    const { lines } = await channels.roles.log(id);
    expect(lines.flatMap(({ event }) => event.changed ?? [])).toEqual([
        { showAuthors: false },
        { description: "Rotas" },
        { reactions: ["👍"] },
        { showAuthors: true },
    ]);
});

describe("starting fresh", () => {
    async function startFresh(world, person) {
        await person.client.close();
        const device = await world.device();
        await signIn(device, person.handle);
        await reachStage(device, "needs-key");
        await device.messenger.account.startFresh();
        return whenReady(device, person.handle);
    }

    it("asks to come back, and is let in only with the new key accepted", async () => {
        const { ann, bob, id, world } = await channelWith(["bob"]);
        await appoint(ann, id, bob, ROLE_PRESETS.poster);
        await post(bob, id, "before");
        const fresh = await startFresh(world, bob);
        await whenView(fresh, id, (view) => view?.standing === "requested");

        const { subscribers } = channelsOf(ann);
        expect(
            (await subscribers.list(id, { standing: "requested" })).members,
        ).toMatchObject([{ newKey: true }]);
        expect(await refusal(subscribers.approve(id, bob.id))).toBe(
            "safety_number_changed",
        );
        await subscribers.approve(id, bob.id, { acceptNewKey: true });
        await expectTexts(fresh, id, ["before"]);
        expect(viewOf(fresh, id).role).toBe("subscriber");
    });

    it("does not let a manager keep their old key's place when they are removed", async () => {
        const { ann, bob, id, world } = await channelWith(["bob"]);
        await appoint(ann, id, bob, RIGHTS);
        const old = secretsOf(bob, copyOfDatabase(world.server, id).charter);
        const fresh = await startFresh(world, bob);
        await whenView(fresh, id, (view) => view?.standing === "requested");

        await channelsOf(ann).subscribers.remove(id, bob.id);
        await post(ann, id, "later");
        const now = copyOfDatabase(world.server, id);
        expect(readWith(now, keysWithin([now], [old.sealing]))).toEqual([]);
        expect(viewOf(ann, id).adminCount).toBe(1);
    });

    it("takes the seed from a manager's old key within a day of its dismissal", async () => {
        const { ann, bob, id, world } = await channelWith(["bob"]);
        await appoint(ann, id, bob, RIGHTS);
        await expect
            .poll(() =>
                world.server.query(
                    "SELECT 1 FROM members WHERE leaf IS NOT NULL",
                ),
            )
            .toHaveLength(2);
        const old = secretsOf(bob, copyOfDatabase(world.server, id).charter);
        const fresh = await startFresh(world, bob);
        await whenView(fresh, id, (view) => view?.standing === "requested");
        async function nextDay(rekeys) {
            ann.clockOffsetMs = rekeys * (DAY_MS + HOUR_MS);
            await ann.restart();
            await expect.poll(() => rekeysOf(ann, id)).toBe(rekeys);
        }

        await nextDay(1);
        const admin = { memberKey: old.key, profile: null };
        await channelsOf(ann).roles.setRights(id, admin, []);
        await nextDay(2);
        await post(ann, id, "later");
        const now = copyOfDatabase(world.server, id);
        expect(readWith(now, keysWithin([now], [old.sealing]))).toEqual([]);
    });

    it.each(["public", "private"])(
        "leaves a %s channel's owner able to delete it, after the hold",
        async (visibility) => {
            const { ann, bob, id, world } = await channelWith(["bob"], {
                visibility,
            });
            const fresh = await startFresh(world, ann);
            const standing = visibility === "public" ? "member" : "requested";
            await whenView(fresh, id, (view) => view?.standing === standing);
            expect(viewOf(fresh, id).can({ type: "post" })).toBe(false);
            expect(viewOf(fresh, id).can({ type: "deleteConversation" })).toBe(
                true,
            );
            await world.server.query("update holds set until = 0");
            await channelsOf(fresh).delete(id);
            await whenView(bob, id, (view) => view.standing === "deleted");
        },
    );
});
