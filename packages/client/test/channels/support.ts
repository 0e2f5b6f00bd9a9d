import { expect } from "vitest";

import { failureCode, postReactions } from "../../src/index.ts";
import { messagesOf, signUp, textsOf, until } from "../support/index.ts";
import { createWorld } from "../support/world.ts";
import { startRelayProxy } from "./relay-proxy.ts";

export const OPEN = {
    approval: false,
    expiresAt: null,
    maxUses: null,
    name: "Everyone",
};

export const channelsOf = (device) => device.messenger.channels;
export const viewOf = (device, id) =>
    channelsOf(device).state.getState().byId.get(id);

export const expectTexts = (device, id, texts) =>
    expect.poll(() => textsOf(device, id)).toEqual(texts);

export const whenView = (device, id, holds) =>
    until(channelsOf(device).state, ({ byId }) => holds(byId.get(id)));

export async function appoint(owner, id, person, rights) {
    await channelsOf(owner).roles.appoint(id, person.id, rights);
    await whenView(person, id, (view) => view.rights.length === rights.length);
}

/** A world with Ann's channel in it, which the other people have joined. */
export async function channelWith(
    handles,
    { history = "last-30-days", visibility = "private" } = {},
    serverOptions = {},
) {
    const world = await createWorld(serverOptions);
    const relay = await startRelayProxy(world.server.url);
    const everyone = await Promise.all(
        ["ann", ...handles].map((handle) =>
            world.track(signUp(relay.url, handle)),
        ),
    );
    const [ann, ...others] = everyone;
    const id = await channelsOf(ann).create({
        avatarId: null,
        description: "Boats and times",
        handle: "ferries",
        history,
        name: "Harbour Ferries",
        visibility,
    });
    const invite =
        visibility === "private"
            ? await channelsOf(ann).invites.create(id, OPEN)
            : undefined;
    const link = invite?.url ?? viewOf(ann, id).shareUrl;
    for (const person of others) await channelsOf(person).join(link);
    const people = Object.fromEntries(
        everyone.map((person) => [person.handle, person]),
    );
    return { ...people, id, invite, link, relay, world };
}

export async function goOffline(device) {
    device.setOnline(false);
    await until(device.client.connection, ({ status }) => status === "offline");
}

export async function goOnline(device) {
    device.setOnline(true);
    await until(device.client.connection, ({ status }) => status === "online");
}

/** A post's pills, such as `👍2*`, where the star marks the device's own. */
export async function pillsOf(device, id, postId) {
    const message = await device.messenger.timeline.find(id, postId);
    return postReactions(message, viewOf(device, id).settings).map(
        ({ count, emoji, mine }) => `${emoji}${count}${mine ? "*" : ""}`,
    );
}

/** Posts, and waits until the relay has it. */
export async function post(device, id, text, options) {
    const postId = await channelsOf(device).posts.sendText(id, text, options);
    await expect
        .poll(
            async () =>
                (await device.messenger.timeline.find(id, postId)).state,
        )
        .toBe("sent");
    return postId;
}

export async function postsOf(device, id) {
    return (await messagesOf(device, id)).filter(
        ({ content }) => content.kind !== "deleted",
    );
}

/** The code that an action is refused with, if it is. */
export function refusal(action) {
    return action.then(() => undefined, failureCode);
}
