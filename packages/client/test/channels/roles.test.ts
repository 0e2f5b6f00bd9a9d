import { mapValues } from "es-toolkit";
import { expect, it } from "vitest";

import { ALLOWED, ROLES } from "../../../protocol/test/charters/role-table.ts";
import { RIGHTS } from "../../src/index.ts";
import { createWorld } from "../support/world.ts";
import { appoint, channelsOf, OPEN, post, refusal, viewOf } from "./support.ts";

const CAST = [
    "owner",
    "actor",
    "poster",
    "senior",
    "promoted",
    "removed",
    "banned",
    "approved",
    "declined",
];

/** In an order where no action takes away what a later one needs. */
function actionsFor(actor, { cast, id, invite, postId }) {
    const { invites, posts, roles, subscribers, ...channels } =
        channelsOf(actor);
    const demote = (person) =>
        roles.setRights(
            id,
            { memberKey: viewOf(person, id).memberKey, profile: null },
            [],
        );
    const queued = async (queue) => {
        await queue();
        await actor.messenger.sendsSettled();
    };
    return [
        ["post", () => post(actor, id, "Mine")],
        ["react", () => queued(() => posts.react(id, postId, "👍"))],
        ["editOthersPost", () => posts.edit(id, postId, "Edited")],
        ["pin", () => posts.pin(id, postId, true)],
        ["deleteOthersPost", () => posts.delete(id, postId)],
        ["changeProfile", () => channels.setProfile(id, { name: "Renamed" })],
        [
            "changeSettings",
            () => channels.setSettings(id, { showAuthors: true }),
        ],
        ["createLink", () => invites.create(id, OPEN)],
        ["listLinks", () => invites.list(id)],
        ["revokeLink", () => invites.revoke(id, invite.key)],
        ["listSubscribers", () => subscribers.list(id, { standing: "member" })],
        ["findMember", () => roles.findMember(id, "@Promoted")],
        ["readLog", () => roles.log(id)],
        ["approveRequest", () => subscribers.approve(id, cast.approved.id)],
        ["declineRequest", () => subscribers.decline(id, cast.declined.id)],
        ["appointPoster", () => roles.appoint(id, cast.promoted.id, ["post"])],
        [
            "appointWithEveryRight",
            () => roles.appoint(id, cast.promoted.id, RIGHTS),
        ],
        ["offerOwnership", () => roles.offerOwnership(id, cast.senior.id)],
        ["demoteOwner", () => demote(cast.owner)],
        ["demotePoster", () => demote(cast.poster)],
        ["demoteFullAdmin", () => demote(cast.senior)],
        ["remove", () => subscribers.remove(id, cast.removed.id)],
        ["ban", () => subscribers.remove(id, cast.banned.id, { ban: true })],
        ["unban", () => subscribers.unban(id, cast.banned.id)],
        ["deleteChannel", () => channels.delete(id)],
    ];
}

async function stage(cast) {
    const { approved, declined, owner, poster, senior, ...rest } = cast;
    const id = await channelsOf(owner).create({
        avatarId: null,
        description: "",
        handle: null,
        history: "last-30-days",
        name: "Crew",
        visibility: "private",
    });
    const invite = await channelsOf(owner).invites.create(id, OPEN);
    const asking = await channelsOf(owner).invites.create(id, {
        ...OPEN,
        approval: true,
    });
    await Promise.all([
        ...[poster, senior, ...Object.values(rest)].map((person) =>
            channelsOf(person).join(invite.url),
        ),
        ...[approved, declined].map((person) =>
            channelsOf(person).join(asking.url),
        ),
    ]);
    await appoint(owner, id, poster, ["post"]);
    await appoint(owner, id, senior, RIGHTS);
    return { cast, id, invite, postId: await post(poster, id, "Theirs") };
}

it("lets each role take exactly its own actions", async () => {
    const world = await createWorld();
    const people = await Promise.all(
        CAST.map((handle) => world.person(handle)),
    );
    const cast = Object.fromEntries(
        people.map((person) => [person.handle, person]),
    );

    for (const [role, rights] of Object.entries(ROLES)) {
        const scene = await stage(cast);
        const actor = role === "owner" ? cast.owner : cast.actor;
        if (role !== "owner")
            await appoint(cast.owner, scene.id, actor, rights);
        await channelsOf(actor).refresh(scene.id);

        const outcomes = {};
        for (const [name, act] of actionsFor(actor, scene)) {
            outcomes[name] = (await refusal(act())) ?? "done";
        }
        expect(outcomes, role).toEqual(
            mapValues(ALLOWED, (roles) =>
                roles.includes(role) ? "done" : "forbidden",
            ),
        );
    }
});
