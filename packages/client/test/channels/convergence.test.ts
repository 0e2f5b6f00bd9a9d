import * as fc from "fast-check";
import { expect, it, vi } from "vitest";

import { RIGHTS, textOf } from "../../src/index.ts";
import { messagesOf } from "../support/index.ts";
import { createWorld } from "../support/world.ts";
import {
    appoint,
    channelsOf,
    goOffline,
    goOnline,
    OPEN,
    postsOf,
    viewOf,
} from "./support.ts";

/** What an action may meet when someone else has just changed things. */
const FAIR_REFUSALS = [
    "banned",
    "forbidden",
    "not_found",
    "offline",
    "post_deleted",
    "rekey_pending",
];

const whom = fc.nat(2);
const byAdmin = fc.record({
    rights: fc.constantFrom([], ["post"], ["post", "edit", "delete"], RIGHTS),
    type: fc.constantFrom(
        "post",
        "post",
        "edit",
        "pin",
        "delete",
        "appoint",
        "appoint",
        "remove",
        "ban",
        "unban",
        "approve",
        "rename",
    ),
    whom,
});
const bySubscriber = fc.record({
    type: fc.constantFrom(
        "join",
        "join",
        "leave",
        "post",
        "post",
        "away",
        "restart",
    ),
    whom,
});
const rounds = fc.array(fc.tuple(byAdmin, byAdmin, bySubscriber), {
    maxLength: 14,
    minLength: 14,
});

it("ends with every device agreeing, while two admins and the subscribers act at once", async () => {
    const world = await createWorld();
    const [ann, bob, ...crowd] = await Promise.all(
        ["ann", "bob", "cat", "dan", "eve"].map((handle) =>
            world.person(handle),
        ),
    );
    const devices = [ann, bob, ...crowd, await world.addDevice(crowd[0])];
    let counter = 0;

    async function act(actor, { id, link, sent }, { rights, type, whom }) {
        const { posts, roles, subscribers, ...channels } = channelsOf(actor);
        const target = crowd[whom].id;
        const postId = sent.at(-1 - whom)?.postId ?? "none";
        const text = `text ${(counter += 1)}`;
        const actions = {
            appoint: () => roles.appoint(id, target, rights),
            approve: () => subscribers.approve(id, target),
            away: () => goOffline(actor),
            ban: () => subscribers.remove(id, target, { ban: true }),
            delete: () => posts.delete(id, postId),
            edit: () => posts.edit(id, postId, text),
            join: () => goOnline(actor).then(() => channels.join(link)),
            leave: () => channels.leave(id),
            pin: () => posts.pin(id, postId, true),
            post: async () =>
                sent.push({ actor, postId: await posts.sendText(id, text) }),
            remove: () =>
                subscribers.remove(id, target, { keepLinksOpen: true }),
            rename: () => channels.setProfile(id, { name: text }),
            restart: () => actor.restart(),
            unban: () => subscribers.unban(id, target),
        };
        await actions[type]().catch((error) => {
            if (!FAIR_REFUSALS.includes(error.code)) throw error;
        });
    }

    async function seenBy(device, id) {
        const view = viewOf(device, id);
        if (view?.standing !== "member") return "outside";
        const { adminCount, pinnedIds, profile, rekeying, rights } = view;
        const posts = (await postsOf(device, id))
            .filter(({ state }) => state !== "failed")
            .map(({ content, id, state }) => [
                id,
                textOf(content),
                state === "sending",
            ]);
        return {
            rights,
            shared: { adminCount, pinnedIds, posts, profile, rekeying },
        };
    }

    const property = fc.asyncProperty(
        fc.constantFrom("private", "private", "public"),
        rounds,
        async (visibility, script) => {
            const profile = {
                avatarId: null,
                description: "",
                handle: `news_${(counter += 1)}`,
                name: "News",
            };
            const id = await channelsOf(ann).create({
                ...profile,
                history: "last-30-days",
                visibility,
            });
            const link =
                viewOf(ann, id).shareUrl ??
                (await channelsOf(ann).invites.create(id, OPEN)).url;
            for (const person of [bob, ...crowd])
                await channelsOf(person).join(link);
            await appoint(ann, id, bob, RIGHTS);

            const scene = { id, link, sent: [] };
            for (const [first, second, third] of script) {
                await Promise.all([
                    act(ann, scene, first),
                    act(bob, scene, second),
                    act(crowd[third.whom], scene, third),
                ]);
            }
            await Promise.all(crowd.map(goOnline));

            await vi.waitFor(
                async () => {
                    const { members } = await channelsOf(ann).subscribers.list(
                        id,
                        { standing: "member" },
                    );
                    const { shared } = await seenBy(ann, id);
                    for (const device of devices) {
                        const member = members.find(
                            ({ profile }) => profile.id === device.id,
                        );
                        expect(await seenBy(device, id), device.handle).toEqual(
                            member
                                ? { rights: member.rights, shared }
                                : "outside",
                        );
                    }
                    expect(shared.rekeying).toBeUndefined();
                    expect(
                        shared.posts.filter(
                            ([, text, isSending]) => isSending || !text,
                        ),
                    ).toEqual([]);
                },
                { timeout: 30_000 },
            );
            for (const { actor, postId } of scene.sent.filter(
                ({ actor }) => actor === ann || actor === bob,
            )) {
                expect(
                    (await messagesOf(actor, id)).find(
                        (message) => message.id === postId,
                    ).state,
                ).toBe("sent");
            }
        },
    );
    await fc.assert(property, {
        endOnFailure: true,
        numRuns: 4,
        seed: 2027,
    });
});
